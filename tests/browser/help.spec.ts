import { expect, test } from '../support/browser/test';

const reads = (page, title) =>
  expect(page.getByRole('heading', { name: title, level: 2 })).toBeVisible();

test('Help opens over unsaved changes, and either Back returns to them', async ({ page, user }) => {
  await user.relaunch('/layout');
  await user.fill('Layout name', 'Mill Yard');
  for (const goBack of [() => user.tap('Back'), () => page.goBack()]) {
    await user.tap('Help');
    await reads(page, 'Measure a layout');
    await user.tap('Next: Build a track plan');
    await reads(page, 'Build a track plan');
    await goBack();
    await user.readsField('Layout name', 'Mill Yard');
    await expect(page.getByRole('dialog')).toHaveCount(0);
  }
});

test('an unknown topic opens the first, and a menu opens its screen’s', async ({ page, user }) => {
  await user.relaunch('/help?topic=constructor');
  await reads(page, 'Getting started');
  for (const name of ['Back', 'Try an example', 'More', 'Help']) await user.tap(name);
  await reads(page, 'Move the cars');
});
