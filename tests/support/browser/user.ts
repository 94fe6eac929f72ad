/** Someone using the web app by touch. Jest has the same user, so that drivers work in both. */
import { expect } from '@playwright/test';
import { readFileSync } from 'node:fs';
import { printedSheet } from './sheet';
import { drag, tap } from './touch';

export function userOf(page) {
  // Screens lower in the stack stay in the page, hidden.
  const shown = (locator) => locator.filter({ visible: true });
  const control = (name, role = 'button') => page.getByRole(role, { name, exact: true });
  const labelled = (name) => shown(page.getByLabel(name, { exact: true }));
  return {
    tap: (name, role) => tap(control(name, role)),
    fill: (label, text) => control(label, 'textbox').fill(text),
    dragCar: (carName, trackName) => drag(page, control(carName), control(trackName)),
    sees: (text) => expect(shown(page.getByText(text, { exact: true })).first()).toBeVisible(),
    hears: (name) => expect(labelled(name).first()).toBeVisible(),
    hearsOnly: (pattern, expected, { selected } = {}) =>
      expect
        .poll(async () => {
          const matches = labelled(pattern).and(
            page.locator(selected ? '[aria-pressed=true]' : '*'),
          );
          const names = await matches.evaluateAll((all) => all.map((each) => each.ariaLabel));
          return names.map((name) => name.match(pattern)[0]);
        })
        .toEqual(expected),

    async choosesFiles(button, files) {
      const chooser = page.waitForEvent('filechooser');
      await tap(control(button));
      await (
        await chooser
      ).setFiles(
        files.map(({ name, text }) => ({
          name,
          mimeType: 'text/plain',
          buffer: Buffer.from(text),
        })),
      );
    },

    async takesFile(button) {
      const started = page.waitForEvent('download');
      await tap(control(button));
      const download = await started;
      return {
        name: download.suggestedFilename(),
        text: readFileSync(await download.path(), 'utf8'),
      };
    },

    async reinstalls() {
      await saved(page);
      const { origin } = new URL(page.url());
      await page.goto('about:blank');
      const session = await page.context().newCDPSession(page);
      await session.send('Storage.clearDataForOrigin', { origin, storageTypes: 'all' });
      await page.goto('/');
    },

    readsField: (label, text) => expect(control(label, 'textbox')).toHaveValue(text),

    async readsSheet(patterns) {
      const { text } = await printedSheet(page);
      for (const pattern of patterns) expect(text).toMatch(pattern);
    },

    async relaunch(url = '/') {
      await saved(page);
      // A tap that goes back steps through the browser's history, which can overtake this load.
      await expect(async () => {
        await page.goto(url);
        await page.getByRole('main').first().waitFor();
        expect(new URL(page.url()).pathname).toBe(new URL(url, page.url()).pathname);
      }).toPass({ timeout: 30_000 });
    },
  };
}

/** Waits for pending writes, during which the app asks before the page is left. */
const saved = (page) =>
  expect
    .poll(() => page.evaluate(() => dispatchEvent(new Event('beforeunload', { cancelable: true }))))
    .toBe(true);
