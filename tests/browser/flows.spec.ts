import { FLOWS } from '../support/flows';
import { test } from '../support/browser/test';

for (const { title, run } of FLOWS) {
  test(title, async ({ page, user }) => {
    await page.goto('/');
    await run(user);
  });
}
