import { expect, test } from '../support/browser/test';
import { car, importPlan, move, seeCars, track } from '../support/drivers';
import { crowdedYard, makeLayout, makePlan, move as step } from '../support/yards';

const RESTORED = 'Your unsaved changes are back.';

test.beforeEach(async ({ page }) => {
  page.on('dialog', (leaving) => leaving.accept());
  await page.goto('/');
});

/** With no wait for anything to be written. */
async function restart(page) {
  await page.goto('/');
  await page.getByRole('heading', { name: 'Layouts', exact: true }).waitFor();
}

test('a half-typed layout survives a restart, until it is discarded', async ({ page, user }) => {
  await user.tap('New layout');
  await user.fill('Layout name', 'Cranwich');
  await user.tap('Add car');
  await user.fill('Car 1 label', 'MILW 624500W');
  await restart(page);
  await user.sees('No layouts yet');
  await user.tap('Continue');
  await user.sees(RESTORED);
  await user.readsField('Car 1 label', 'MILW 624500W');
  const label = page.getByRole('textbox', { name: 'Car 1 label' });
  expect(await label.evaluate((field) => field.scrollWidth - field.clientWidth)).toBe(0);

  await user.tap('Back');
  await user.tap('Discard');
  await user.relaunch();
  await user.tap('New layout');
  await user.readsField('Layout name', '');
});

test('a setup survives a restart, and leaves the plan alone until it is saved', async ({
  page,
  user,
}) => {
  const editSetup = async () => {
    await user.tap('More');
    await user.tap('Edit setup and targets');
  };
  const plans = [makePlan({ moves: [step('A', 'B', 'X')] })];
  await importPlan(user, { layout: makeLayout(), plans });
  await editSetup();
  await user.tap('Cars', 'radio');
  await user.tap(car('Z'));
  await user.tap(track('B'));
  await user.tap('Options', 'radio');
  await user.fill('Plan name', 'Evening local');
  await restart(page);
  await user.tap('Plans for Mill Yard');
  await user.tap(/^Morning local, /);
  await seeCars(user, { A: 'YZ', B: 'X' });
  await move(user, 'Y', 'B');

  await editSetup();
  await user.sees(RESTORED);
  await seeCars(user, { A: 'XY', B: 'Z' });
  await user.tap('Save');
  await user.tap('Save as a copy');
  await user.sees('Evening local');
  await user.relaunch();
  await user.tap('Plans for Mill Yard');
  await user.tap(/^Morning local, 2 steps/);
  await editSetup();
  await seeCars(user, { A: 'XYZ' });
});

test('a refused Save brings the field and its error into sight', async ({ page, user }) => {
  await importPlan(user, crowdedYard(3, 10));
  await user.relaunch();
  await user.tap(/^Mill Yard, /);
  await user.fill('Car 20 length', '12.555');
  await page
    .getByRole('textbox', { name: 'Car 20 length' })
    .evaluate((field) => field.scrollIntoView({ block: 'end' }));
  await user.tap('Save');
  const error = page.getByText('Length: Use one decimal place at most');
  await expect(error).toBeInViewport({ ratio: 1 });
  expect((await error.boundingBox()).width).toBeGreaterThan(250);
});
