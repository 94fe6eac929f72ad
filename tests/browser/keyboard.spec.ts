import { expect, test } from '../support/browser/test';
import { move, seeSteps, startPlan } from '../support/drivers';

const MOST_TABS = 80;

/** The same user, with nothing but Tab, Enter and the letter keys. */
function typistOf(page, user) {
  async function tabTo(name, role) {
    const control = page.getByRole(role, { name, exact: true });
    await control.waitFor();
    for (let tabs = 0; tabs < MOST_TABS; tabs++) {
      if (await control.evaluate((element) => element === document.activeElement)) return;
      await page.keyboard.press('Tab');
    }
    throw new Error(`Tab never reaches ${name}`);
  }
  return {
    ...user,
    async tap(name, role = 'button') {
      await tabTo(name, role);
      await page.keyboard.press(role === 'button' ? 'Enter' : 'Space');
    },
    async fill(label, text) {
      await tabTo(label, 'textbox');
      await page.keyboard.press('ControlOrMeta+A');
      await page.keyboard.type(text);
    },
  };
}

test.use({ hasTouch: false, isMobile: false });

test('a whole plan is made by keyboard alone', async ({ page, user }) => {
  const typist = typistOf(page, user);
  await page.goto('/');
  await startPlan(typist, { targets: [['Z', 'B', 1]] });
  await move(typist, 'Y', 'B');
  await move(typist, 'Z', 'B');
  await typist.sees('1/1 met');
  await seeSteps(typist, ['cars X,Y from Track A to Track B', 'car Z from Track A to Track B']);
  await typist.tap('More');
  await page.keyboard.press('Escape');
  await expect(page.getByRole('button', { name: 'More', exact: true })).toBeFocused();
});

test('typing after Next replaces the lengths that a new car came with', async ({ page, user }) => {
  await page.goto('/');
  await page.getByRole('button', { name: 'New layout' }).press('Enter');
  for (const keys of ['X\n14\n1', 'Y\n16\n']) {
    await page.getByRole('button', { name: 'Add car' }).press('Enter');
    await expect(page.getByRole('textbox', { name: /label$/ }).last()).toBeFocused();
    await page.keyboard.type(keys);
  }
  await user.readsField('Car 2 label', 'Y');
  await user.readsField('Car 2 length', '16');
  await user.readsField('Car 2 clearance', '1');
});

test('a mouse dims a button while it is down, and its double click is one press', async ({
  page,
}) => {
  await page.goto('/layout');
  await page.getByRole('button', { name: 'Add track' }).press('Enter');
  const toggle = page.getByRole('switch');
  await toggle.dblclick();
  await expect(toggle).not.toBeChecked();
  await page.mouse.down();
  await expect(toggle).toHaveCSS('opacity', '0.65');
  await page.mouse.up();
  await expect(toggle).toHaveCSS('opacity', '1');
});

test('no key is lost at any speed, on a screen or in a dialog', async ({ page, user }) => {
  const text = 'Cajon Junction and Western';
  async function typeInto(name, delay) {
    await page.getByRole('textbox', { name, exact: true }).fill('');
    await page.keyboard.type(text, { delay });
    await user.readsField(name, text);
  }
  const delays = [0, 2, 5];
  await page.goto('/layout');
  for (const delay of delays) await typeInto('Layout name', delay);
  await page.getByRole('button', { name: 'Add car' }).press('Enter');
  await page.getByRole('button', { name: /^Car 1 kind/ }).press('Enter');
  for (const delay of delays) await typeInto('Note', delay);
});
