import AxeBuilder from '@axe-core/playwright';
import { expect, test } from '../support/browser/test';
import { tour } from '../support/browser/tour';
import { wordyYard } from '../support/yards';

/** Whatever sticks out of the window sideways, or is cut off below it, with nothing to scroll. */
function outOfReach() {
  const scrolls = (element, axis) =>
    element &&
    (/auto|scroll/.test(getComputedStyle(element)[axis]) || scrolls(element.parentElement, axis));
  return [...document.querySelectorAll('[aria-label]')]
    .filter((element) => element.checkVisibility())
    .filter((element) => {
      const { right, bottom } = element.getBoundingClientRect();
      return (
        (right > innerWidth + 1 && !scrolls(element, 'overflowX')) ||
        (bottom > innerHeight + 1 && !scrolls(element, 'overflowY'))
      );
    })
    .map((element) => `out of reach: ${element.ariaLabel}`);
}

const SETTINGS = {
  'light, on the smallest phone at 200% text': {
    colorScheme: 'light',
    width: 320,
    height: 568,
    text: 32,
  },
  'dark, in landscape': { colorScheme: 'dark', width: 844, height: 390, text: 16 },
};

for (const [title, { colorScheme, text, ...viewport }] of Object.entries(SETTINGS)) {
  test(`every screen and dialog passes axe and is within reach: ${title}`, async ({
    page,
    user,
  }) => {
    test.slow();
    await page.setViewportSize(viewport);
    await page.emulateMedia({ colorScheme, reducedMotion: 'reduce' });
    const session = await page.context().newCDPSession(page);
    await session.send('Page.setFontSizes', { fontSizes: { standard: text } });
    const found = [];
    await tour(page, user, wordyYard(3, 3), async (name) => {
      // A pressed button stays dimmed for a moment.
      await page.waitForTimeout(250);
      const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
      const faults = violations.map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 120)}`);
      faults.push(...(await page.evaluate(outOfReach)));
      found.push(...faults.map((fault) => `${name}, ${fault}`));
    });
    expect(found).toEqual([]);
    await expect(page.getByText('Done, next')).toHaveCSS(
      'font-size',
      text === 16 ? '19px' : '28.5px',
    );
  });
}
