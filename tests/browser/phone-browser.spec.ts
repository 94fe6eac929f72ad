/** What a phone's browser does to the page: notches, the keyboard, printing and erasing data. */
import { printedSheet } from '../support/browser/sheet';
import { expect, test } from '../support/browser/test';
import { doubleTap } from '../support/browser/touch';
import { importPlan, move } from '../support/drivers';
import { makeLayout, makePlan } from '../support/yards';

const button = (page, name) => page.getByRole('button', { name, exact: true });

async function edgesOf(locator) {
  const { x, y, width, height } = await locator.boundingBox();
  return { left: x, top: y, right: x + width, bottom: y + height };
}
/** Turning the phone draws a button afresh, so for a moment it has no edges. */
const edge = (locator, side) =>
  expect.poll(() =>
    edgesOf(locator).then(
      (edges) => edges[side],
      () => NaN,
    ),
  );

const raiseIosKeyboard = (page, top) =>
  page.evaluate((value) => {
    Object.defineProperty(visualViewport, 'height', { value, configurable: true });
    visualViewport.dispatchEvent(new Event('resize'));
  }, top);

async function openPlanner(page, user, layout = makeLayout()) {
  await page.goto('/');
  await importPlan(user, { layout, plans: [makePlan()] });
}

test('buttons keep clear of the status bar and the home bar', async ({ page, context, user }) => {
  const session = await context.newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets: { top: 59, bottom: 34 } });
  await page.goto('/');
  await edge(button(page, 'Help'), 'top').toBeGreaterThanOrEqual(59);
  await edge(button(page, 'New layout'), 'bottom').toBeLessThanOrEqual(844 - 34);
  await user.tap('New layout');
  await user.tap('Convert Lead length');
  await edge(button(page, 'Fill in'), 'bottom').toBeLessThanOrEqual(844 - 34);
});

test('Save, Undo and a dialog stay above a keyboard that covers the page', async ({
  page,
  user,
}) => {
  await page.goto('/layout');
  await user.tap('Add car');
  await user.tap('Add car');
  await user.tap('Delete car 1');
  await raiseIosKeyboard(page, 500);
  await edge(button(page, 'Save'), 'bottom').toBeLessThanOrEqual(500);
  const { top } = await edgesOf(button(page, 'Save'));
  await edge(button(page, 'Undo'), 'bottom').toBeLessThan(top);
  await user.tap('Undo');
  await user.hears('Car 2 label');
  await user.tap('Convert Lead length');
  await edge(button(page, 'Fill in'), 'bottom').toBeLessThanOrEqual(500);
});

test('a toast covers no main action, upright or sideways', async ({ page, user }) => {
  await openPlanner(page, user, makeLayout({ tracks: { A: 100, B: 20 } }));
  const toast = page.getByText('Track B lacks 6 cm', { exact: true });
  await move(user, 'Y', 'B');
  const { top } = await edgesOf(button(page, 'Cancel'));
  await edge(toast, 'bottom').toBeLessThan(top);
  await page.setViewportSize({ width: 844, height: 390 });
  await edge(button(page, 'Undo'), 'left').toBeGreaterThan(422);
  const { left } = await edgesOf(button(page, 'Undo'));
  await edge(toast, 'right').toBeLessThan(left);
});

test('a dialog outlasts the double tap that opened it, and its Undo the dialog', async ({
  page,
  user,
}) => {
  await page.goto('/');
  await user.tap('Try an example');
  await user.tap('Back');
  await doubleTap(page, button(page, 'More for Mill Yard'));
  await user.tap('Delete');
  await user.sees('Its 1 plan will be lost: “Morning local”.');
  await user.tap('Delete');
  await user.sees('No layouts yet');
  await user.tap('Undo');
  await user.hears(/^Mill Yard, /);
});

test('the page prints as the sheet alone, until it is touched again', async ({ page, user }) => {
  await page.emulateMedia({ colorScheme: 'dark' });
  await openPlanner(page, user);
  await user.tap('Export PDF');
  const { title, text } = await printedSheet(page);
  expect(title).toBe('Mill Yard - Morning local');
  expect(text).toContain('Morning local Mill Yard · 0 steps Measurements');
  expect(text).not.toContain('Export PDF');
  await expect(page.getByText('Measurements')).toBeHidden();
  // A touch that comes sooner is the second of a double tap.
  await page.waitForTimeout(500);
  await move(user, 'X', 'B');
  await expect(page).toHaveTitle('Shunting Planner');
  await expect(page.getByText('Measurements')).toHaveCount(0);
});

test('work that the browser may erase leads to a backup and to installing', async ({
  page,
  user,
}) => {
  const notice = page.getByRole('button', { name: /^This browser may erase/ });
  await page.goto('/');
  await user.sees('No layouts yet');
  await expect(notice).toBeHidden();
  await user.tap('Try an example');
  await user.tap('Back');
  await user.tap(/^This browser may erase/);
  await user.sees(/Add to Home Screen/);
  expect((await user.takesFile('Back up now')).text).toContain('Mill Yard');

  await page.addInitScript(() => (navigator.storage.persisted = async () => true));
  await user.relaunch();
  await user.hears(/^Mill Yard, /);
  await expect(notice).toBeHidden();
});
