import { expect, test } from '../support/browser/test';
import { doubleTap, drag, slip, tap } from '../support/browser/touch';
import { printedSheet } from '../support/browser/sheet';
import { backupOf, car, importPlan, move, seeCars, track } from '../support/drivers';
import { crowdedYard, makeLayout, makePlan, move as step, target } from '../support/yards';

const button = (page, name) => page.getByRole('button', { name, exact: true });
const MILL = {
  layout: makeLayout({ cars: { X: [12, 1], Y: [12, 1], Z: [12, 1], V: [12, 1], W: [12, 1] } }),
  plans: [makePlan({ targets: [target('Z', 'B', 1), target('X', 'B', 2)] })],
};

/** The toast before may still be on its way out. */
const undoByToast = (page, message) =>
  tap(page.getByText(message).locator('..').getByRole('button', { name: 'Undo' }).last());

async function editSetup(user) {
  await user.tap('More');
  await user.tap('Edit setup and targets');
}

test.beforeEach(({ page }) => page.goto('/'));

test('a double tap deletes nothing unasked, and Undo brings back what was deleted', async ({
  page,
  user,
}) => {
  async function deleteByMenu(name) {
    await user.tap(`More for ${name}`);
    const { x, y, width, height } = await button(page, 'Delete').boundingBox();
    await doubleTap(page, { x: x + width * 0.75, y: y + height / 2 });
    await user.sees(`Delete “${name}”?`);
    await user.tap('Delete');
    await user.sees(`Deleted “${name}”`);
    await user.tap('Undo');
  }
  await user.choosesFiles('Import', [backupOf(MILL)]);
  await user.tap('Add');
  await deleteByMenu('Mill Yard');
  await user.tap('Plans for Mill Yard');
  await deleteByMenu('Morning local');
  await user.hears(/^Morning local, /);
  await user.relaunch();

  await user.tap('Mill Yard, 2 tracks · 1 plan');
  await doubleTap(page, button(page, 'Delete car 4'));
  await user.sees('Deleted car “V”');
  await user.readsField('Car 4 label', 'W');
  await user.tap('Delete car 4');
  await user.sees('Deleted car “W”');
  await undoByToast(page, 'Deleted car “W”');
  await undoByToast(page, 'Deleted car “V”');
  await user.readsField('Car 4 label', 'V');
  await user.readsField('Car 5 label', 'W');
});

test('a double tap is one action, except on Undo', async ({ page, user }) => {
  const twice = (name) => doubleTap(page, button(page, name));
  await importPlan(user, MILL);
  await twice('Export PDF');
  expect((await printedSheet(page)).text).toMatch(/Starting positions/i);
  await twice('Hint');
  await user.sees(/^Hint: /);
  await twice('Move as hinted');
  await user.sees(/^Step 1 · /);
  await user.tap('Undo');
  await twice('Solve');
  await user.sees('Shortest possible');
  await twice('Save as branch');
  await user.sees(/^Step 2 · /);
  await twice('Undo');
  await user.sees(/^Step 0 · /);
  await user.tap('Solve');
  await user.sees('Shortest possible');
  await twice('Add to this plan');
  await user.sees('2/2 met');
  await user.tap('Run');
  await twice('Done, next');
  await user.sees('Step 1 of 2');
  await user.tap('More');
  await user.tap('Run from the start');
  await user.tap('Undo');
  await user.sees('Step 1 of 2');

  await user.relaunch();
  await user.tap('Plans for Mill Yard');
  await twice('New plan');
  await user.hears('Not in the yard, 5 cars');
  await expect(page.getByText(/^Place at least one car/)).toHaveCount(0);
  await user.tap('Start');
  await user.sees('Place at least one car on a track first');
  await user.tap('Back');
  await user.tap('Edit layout');
  await user.tap('Convert Car 5 length');
  await user.fill('Amount', '5');
  await twice('Use as length');
  await user.readsField('Car 5 length', '12.7');
  await twice('Save');
  await user.hears('Select Morning local');
});

test('a press that slips is a tap, on a car and on a button', async ({ page, user }) => {
  await user.tap(/^Add Inglenook 5-3-3/);
  await slip(page, button(page, 'More'), { x: -18, y: 10 });
  await user.tap('Edit setup and targets');
  const name = await button(page, car('G')).getAttribute('aria-label');
  await slip(page, button(page, car('G')), { x: 0, y: 8 });
  await user.sees('Target for G');
  await user.tap('Close');
  await user.hears(name);
});

test('a dragged target keeps or gets its order, is said, and can be undone', async ({
  page,
  user,
}) => {
  await importPlan(user, MILL);
  await editSetup(user);
  await user.dragCar(car('Z'), track('B'));
  await user.hears(/^Car Z, .*target Track B, position 1$/);
  await expect(button(page, 'Undo last change')).toBeDisabled();

  await user.dragCar(car('X'), track('A'));
  await user.sees('Target set: X to Track A');
  await user.tap('Undo last change');
  await user.hears(/^Car X, .*target Track B, position 2$/);

  await user.tap(track('B'));
  await user.tap('In order', 'radio');
  await user.dragCar(car('Y'), track('B'));
  await user.hears(/^Car Y, .*target Track B, position 3$/);
  await user.tap('Done with Track B');
  await user.tap('Cars', 'radio');
  await user.dragCar(car('X'), car('Z'));
  await user.sees(/^X placed on Track A, position/);
  await user.tap('Undo last change');
  await move(user, 'Y', 'B');
  await user.tap('Undo last change');
  await seeCars(user, { A: 'XYZ' });
  await user.tap('Undo last change');
  await user.hears(/^Car Y, .*no target$/);
});

test('arrows reach every car of a full tray, and one is dragged out aslant', async ({
  page,
  user,
}) => {
  await user.choosesFiles('Import', [backupOf({ ...crowdedYard(4, 10), plans: [] })]);
  await user.tap('Add');
  await user.tap('Plans for Mill Yard');
  await user.tap('New plan');
  await user.hears(/^Car C1, not in the yard/);
  const inTray = () =>
    button(page, /^Car /).evaluateAll((all) => all.map((each) => each.ariaLabel));
  const seen = await inTray();
  while (await button(page, 'More cars in the tray').isEnabled()) {
    await user.tap('More cars in the tray');
    seen.push(...(await inTray()));
  }
  expect([seen.length, new Set(seen).size]).toEqual([40, 40]);
  const { y } = await button(page, track('T1')).boundingBox();
  await user.dragCar(car('C40'), /^Lead,/);
  await user.sees('Cars may not wait on the lead in this plan');
  await drag(page, button(page, car('C40')), { x: 200, y: y + 20 });
  await user.hears(/^Car C40, Track T1 position 1,/);
  await user.dragCar(car('C40'), /^Not in the yard/);
  await user.hears('Not in the yard, 40 cars');
});

test('a car dropped beside the board stays where it is', async ({ page, user }) => {
  await page.setViewportSize({ width: 844, height: 390 });
  await importPlan(user, MILL);
  const { y } = await button(page, track('B')).boundingBox();
  await drag(page, button(page, car('X')), { x: 780, y: y + 20 });
  await user.hears('Cancel');
  await seeCars(user, { A: 'XYZ' });
});

test('History shows the cars that moved, and its return can be undone', async ({ page, user }) => {
  const { layout, plans } = crowdedYard(12, 2);
  const moves = [step('T1', 'T12', 'C1'), step('T2', 'T1', 'C3')];
  await importPlan(user, { layout, plans: [{ ...plans[0], moves }] });
  await user.tap('History');
  await user.tap(/^Step 1:/);
  await expect(page.getByRole('img', { name: /^Car C1, Track T12 / })).toBeInViewport();
  await user.tap('Return here');
  await user.sees('This removes step 2. To keep it, branch instead.');
  await user.tap('Remove steps');
  await user.sees('Returned to step 1');
  await undoByToast(page, 'Returned to step 1');
  await user.sees(/^Step 2 · /);
});
