import { test } from '../support/browser/test';

test('what is typed into an import is back with the same file after a restart', async ({
  page,
  user,
}) => {
  const roster = { name: 'Stock.csv', text: 'Road,Number\nATSF,142857' };
  await user.relaunch();
  await user.choosesFiles('Import', [roster]);
  await user.fill('One length for all', '12');
  await user.fill('Lead length', '60');
  page.on('dialog', (dialog) => dialog.accept());
  await page.goto('/');
  await user.choosesFiles('Import', [roster]);
  await user.hears('First lengths: ATSF 142857, 12 cm');
  await user.readsField('Lead length', '60');
});
