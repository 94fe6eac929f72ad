import { extractText } from 'unpdf';
import { previewHtml, sheetHtml } from '../../src/sheet/sheet';
import { expect, test } from '../support/browser/test';
import { freightYard } from '../support/freight-yard';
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

/** A real-looking yard, in which a car goes to and fro between Arrival and `trackId`. */
function shuttle(counts, trackId, steps) {
  const { layout, plans } = freightYard(counts);
  const tracks = layout.tracks.map((track) =>
    track.name === 'Fuel' ? { ...track, name: 'Consolidated Grain Elevator #2' } : track,
  );
  const moves = Array.from({ length: steps }, (_, step) =>
    step % 2 ? move(trackId, 't0', 'c0') : move('t0', trackId, 'c0'),
  );
  return [
    { ...layout, tracks },
    { ...plans[0], moves },
  ];
}

/** Words, with any number after them, that are split over lines or lie outside the page or a drawing. */
function spoiltWords() {
  const spoilt = [];
  const texts = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  while (texts.nextNode()) {
    const node = texts.currentNode;
    const room = node.parentElement.closest('svg, td, body').getBoundingClientRect();
    for (const { 0: word, index } of node.textContent.matchAll(
      /(Freight|Elevator|ATSF)\s#?\d+|\w+/g,
    )) {
      const range = new Range();
      range.setStart(node, index);
      range.setEnd(node, index + word.length);
      const boxes = [...range.getClientRects()];
      const right = Math.min(room.right, innerWidth);
      if (boxes.some((box) => box.top !== boxes[0].top || box.right > right)) spoilt.push(word);
    }
  }
  return spoilt;
}

test.describe('with no phone to shrink a page that is too wide', () => {
  test.use({ isMobile: false });

  test('every word is whole and in sight, on a phone and at the width of paper', async ({
    page,
  }) => {
    for (const trackId of ['t3', 't4']) {
      const yard = shuttle([12, 0, 6, 5, 4, 3], trackId, 2);
      for (const width of [320, 390, 710]) {
        await page.setViewportSize({ width, height: 800 });
        for (const kind of ['full', 'compact', 'work-order']) {
          await page.setContent(previewHtml(...yard, kind, width));
          expect(await page.evaluate(spoiltWords), `${kind} at ${width}`).toEqual([]);
        }
      }
    }
  });
});

test('a yard of four tracks has four steps to a page', async ({ page }) => {
  await page.setContent(sheetHtml(...shuttle([4, 2, 3, 3], 't3', 8), 'full', 'Letter'));
  const pdf = await page.pdf({ preferCSSPageSize: true });
  const { text: pages } = await extractText(new Uint8Array(pdf));
  expect(count(pages[1], /Step\s\d+:/g)).toBe(4);
});
