import { test } from '../support/browser/test';
import { doMainJob } from '../support/drivers';

test('a new user enters a yard, plans its moves and takes the sheet', async ({ page, user }) => {
  await page.goto('/');
  await doMainJob(user);
});
