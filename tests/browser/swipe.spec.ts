import { test } from '../support/browser/test';
import { drag } from '../support/browser/touch';

test('swiping a layout left deletes it, after naming its plans', async ({ page, user }) => {
  await page.goto('/');
  await user.tap('Try an example');
  await user.tap('Back');
  const row = page.getByRole('button', { name: /^Mill Yard, / });
  await row.waitFor();
  await drag(page, row, { x: 10, y: (await row.boundingBox()).y + 42 });
  await user.sees('Its 1 plan will be lost: “Morning local”.');
  await user.tap('Delete');
  await user.sees('No layouts yet');
});
