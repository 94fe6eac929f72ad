import { extractText } from 'unpdf';
import { sheetHtml } from '../../src/sheet/sheet';
import { expect, test } from '../support/browser/test';
import { makeLayout, makePlan, move } from '../support/yards';

const [A, B] = ['W'.repeat(30), 'M'.repeat(30)];
const labels = ['B&O 12', '<b>1', 'W'.repeat(12), 'M'.repeat(12)];
const layout = makeLayout({
  name: 'W'.repeat(60),
  lead: 67.5,
  tracks: { [A]: 100, [B]: 80 },
  cars: Object.fromEntries(labels.map((label) => [label, [12, 1]])),
});
const moves = Array.from({ length: 40 }, (_, step) =>
  step % 2 ? move(B, A, ...labels) : move(A, B, ...labels),
);
const plan = makePlan({ name: 'M'.repeat(60), start: { [A]: labels }, moves });
const count = (text, pattern) => text.match(pattern)?.length ?? 0;

for (const paper of ['A4', 'Letter']) {
  test(`40 steps with the longest names print whole on ${paper}`, async ({ page }, testInfo) => {
    await page.setViewportSize({ width: 680, height: 900 });
    await page.setContent(sheetHtml(layout, plan, 'full', paper));
    expect(await page.evaluate(() => document.body.scrollWidth)).toBeLessThanOrEqual(680);
    const pdf = await page.pdf({ preferCSSPageSize: true, path: testInfo.outputPath('sheet.pdf') });
    const { text: pages } = await extractText(new Uint8Array(pdf));
    expect(count(pages.join(), /Step \d+: cars\sB&O\s12,\s?<b>1/g)).toBe(40);
    for (const text of pages) expect(count(text, /Tight fit/g)).toBe(count(text, /Step \d+:/g));
  });

  test(`the compact sheet has 30 of them to a page on ${paper}`, async ({ page }, testInfo) => {
    await page.setContent(sheetHtml(layout, plan, 'compact', paper));
    const pdf = await page.pdf({ preferCSSPageSize: true, path: testInfo.outputPath('sheet.pdf') });
    const { text: pages } = await extractText(new Uint8Array(pdf));
    expect(pages.map((text) => count(text, /B&O\s12, <b>1/g))).toEqual([30, 10]);
  });
}
