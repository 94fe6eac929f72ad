import { test } from '../support/browser/test';
import { importPlan } from '../support/drivers';
import { crowdedYard } from '../support/yards';

// Jest's clock stands still, so a search that cannot finish is tested here alone.
test('a search is stopped, resumed, previewed, added and undone', async ({ page, user }) => {
  await page.goto('/');
  await importPlan(user, crowdedYard());
  await user.tap('Solve');
  await user.sees(/^\d+ moves; no plan is shorter than \d+$/);
  await user.tap('Stop');
  await user.tap('Keep looking');
  await user.tap('Stop');
  await user.tap(/^Step 2:/);
  await user.tap('Add to this plan');
  await user.sees('48/48 met');
  await user.tap('Remove');
  await user.sees(/^Step 0 ·/);
});
