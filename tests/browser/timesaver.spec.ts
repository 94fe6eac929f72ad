import { LIGHT } from '@/ui/palette';
import { LOCO } from '@/yard/layout';
import { expect, test } from '../support/browser/test';
import { importPlan } from '../support/drivers';
import { runRound, standing } from '../support/track-plans';
import { makePlan, target } from '../support/yards';

test('the Timesaver is begun by a hint, solved in the fewest moves, and run', async ({
  page,
  user,
}) => {
  await page.goto('/');
  await user.tap('Timesaver and other track plans');
  await user.tap(/^Add Timesaver/);
  // The second hint is remembered from the first, and has its way marked just the same.
  const way = page
    .getByRole('group', { name: 'Yard diagram' })
    .locator(`path[fill=none][stroke="${LIGHT.signal}"]`);
  for (const step of [1, 2]) {
    await user.tap('Hint');
    await expect(way).not.toHaveCount(0);
    await user.tap('Move as hinted');
    await user.sees(new RegExp(`^Step ${step} · `));
    await expect(way).toHaveCount(0);
  }
  await user.tap('Undo');
  await user.tap('Undo');
  await user.sees(/^Step 0 · /);

  await user.tap('Solve');
  await user.sees('Shortest possible');
  const moves = parseInt(await page.getByRole('heading', { name: /more moves$/ }).textContent());
  await user.tap(/^Step 3: /);
  await user.sees(/^Preview of step 3 · /);
  await user.tap('Add to this plan');
  await user.sees(new RegExp(`^All targets met in ${moves} moves`));

  await user.tap('Run');
  for (let step = 1; step <= moves; step++) {
    await page.getByRole('button', { name: 'Done, next' }).press('Enter');
    await user.sees(`Step ${step} of ${moves}`);
  }
  await page.getByRole('button', { name: 'Done, next' }).press('Enter');
  await expect(page.getByText('Finished', { exact: true }).first()).toBeVisible();
});

test('a remedy that needs no length opens its track with no keyboard', async ({ page, user }) => {
  await page.goto('/');
  await importPlan(user, {
    layout: runRound({ keepClear: ['Main', 'Loop'] }),
    plans: [
      makePlan({
        start: standing({ West: 'X *' }),
        targets: [target('X', 'Loop'), target(LOCO, 'West')],
      }),
    ],
  });
  await user.tap('Solve');
  await user.tap('Edit layout: Turn off Keep clear on Loop');
  await user.readsField('Track name', 'Loop');
  await expect(page.locator('input:focus')).toHaveCount(0);
  await user.tap('Keep clear', 'switch');
  await user.tap('Save');
  await user.sees('Shortest possible');
});
