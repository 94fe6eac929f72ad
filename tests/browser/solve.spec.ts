import { expect, test } from '../support/browser/test';
import { car, importPlan, move, seeCars, track } from '../support/drivers';
import { crowdedYard, makeLayout, makePlan } from '../support/yards';

// Jest's clock stands still, so a search that cannot finish is tested here alone.
test('a search is stopped, resumed, previewed, added and undone', async ({ page, user }) => {
  await page.goto('/');
  await importPlan(user, crowdedYard());
  await user.tap('Solve');
  await user.sees(/^\d+ moves; no plan is shorter than \d+$/);
  await user.tap('Stop');
  await user.tap('Keep looking');
  await user.tap('Stop');
  await user.tap(/^Step 2:/);
  await user.tap('Add to this plan');
  await user.sees('48/48 met');
  await user.tap('Remove');
  await user.sees(/^Step 0 ·/);
});

test('a preview stays where it is when a shorter plan arrives', async ({ page, user }) => {
  await page.goto('/');
  // This yard's plan goes on getting shorter, whenever the preview begins.
  await importPlan(user, crowdedYard(40, 6));
  await user.tap('Solve');
  await user.tap(/^Step 2:/);
  const previewed = page.getByRole('button', { name: /^Step 2:/, pressed: true });
  const words = await previewed.textContent();
  await page.getByRole('button', { name: /^Show a shorter plan/ }).waitFor({ timeout: 30_000 });
  await expect(previewed).toHaveText(words);
  await user.tap(/^Show a shorter plan/);
  await expect(previewed).toBeHidden();
});

test('there is no Redo once the setup has changed', async ({ page, user }) => {
  await page.goto('/');
  await importPlan(user, {
    layout: makeLayout({ tracks: { A: 100, B: 20 } }),
    plans: [makePlan()],
  });
  const redo = page.getByRole('button', { name: 'Redo' });
  await move(user, 'X', 'B');
  await user.tap('Undo');
  await expect(redo).toBeEnabled();
  await user.tap('More');
  await user.tap('Edit setup and targets');
  await user.tap('Cars', 'radio');
  await user.tap(car('Z'));
  await user.tap(track('B'));
  await user.tap('Start');
  await seeCars(user, { A: 'XY', B: 'Z' });
  await expect(redo).toBeDisabled();
});
