import { ACCEPTANCE_CHECKS } from '../support/acceptance';
import { test } from '../support/browser/test';

for (const { title, run } of ACCEPTANCE_CHECKS) {
  test(title, async ({ page, user }) => {
    await page.goto('/');
    await run(user);
  });
}
