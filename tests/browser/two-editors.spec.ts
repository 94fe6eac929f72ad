import { test } from '../support/browser/test';
import { userOf } from '../support/browser/user';
import { enterLayout } from '../support/drivers';

test('a draft that another tab has overtaken is kept as a copy', async ({
  page,
  user,
  context,
}) => {
  await page.goto('/');
  await enterLayout(user, { cars: '' });
  await user.relaunch();
  await user.tap(/^Mill Yard, /);
  await user.fill('Lead length', '61');

  const other = userOf(await context.newPage());
  await other.relaunch();
  await other.tap(/^Mill Yard, /);
  await other.fill('Lead length', '62');
  await other.tap('Save');
  await other.relaunch();

  await page.bringToFront();
  await user.tap('Save');
  await user.sees('Another tab changed this layout. Yours is kept as “Mill Yard (copy)”.');
  for (const [name, lead] of [
    [/^Mill Yard, /, '62'],
    [/^Mill Yard \(copy\), /, '61'],
  ]) {
    await user.relaunch();
    await user.tap(name);
    await user.readsField('Lead length', lead);
  }
});
