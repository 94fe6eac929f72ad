import AxeBuilder from '@axe-core/playwright';
import { expect, test } from '../support/browser/test';

const TOUR = [
  'Try an example',
  'Solve',
  'Add to this plan',
  'History',
  'Back',
  'Run',
  'Close',
  'More',
  'All plans',
  'New plan',
  'Back',
  'Edit layout',
];

for (const colorScheme of ['light', 'dark']) {
  test(`axe finds no violation on a tour of the screens in ${colorScheme}`, async ({
    page,
    user,
  }) => {
    await page.emulateMedia({ colorScheme, reducedMotion: 'reduce' });
    await page.goto('/');
    const found = [];
    for (const name of TOUR) {
      await user.tap(name);
      // A pressed button stays dimmed for a moment.
      await page.waitForTimeout(400);
      const { violations } = await new AxeBuilder({ page })
        .withTags(['wcag2a', 'wcag2aa', 'wcag21aa'])
        .analyze();
      found.push(
        ...violations.map(({ id, nodes }) => `${name}: ${id} ${nodes[0].html.slice(0, 120)}`),
      );
    }
    expect(found).toEqual([]);
  });
}
