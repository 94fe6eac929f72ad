import { diagram, sizesFor } from '@/sheet/diagram';
import { makeStencils } from '@/sheet/stencils';
import { BESIDE_ORDERS, WHOLE_WIDTH } from '@/sheet/style';
import { ladders, READY_MADE, wander } from '../support/drawn-plans';

function partsOf(yard, room, step) {
  const parts = diagram(yard, sizesFor([yard], room), makeStencils(), step);
  return parts.map(({ markup }) => markup).filter((markup) => markup.startsWith('<svg'));
}
const widthOf = (svg) => Number(/width="([\d.]+)"/.exec(svg)[1]);

/** The words that begin within the part's own view. */
function wordsIn(svg) {
  const [left, , width] = /viewBox="([^"]+)"/.exec(svg)[1].split(' ').map(Number);
  const texts = [...svg.matchAll(/<text[^>]* x="([\d.]+)"[^>]*>([^<]*)</g)];
  return texts.filter(([, x]) => x >= left && x < left + width).map(([, , text]) => text);
}

test.each(READY_MADE)('$name is one picture beside each step, with every track named', (yard) => {
  for (const step of wander(yard, 8)) {
    const parts = partsOf(
      { ...yard, state: step.after, only: step.legs[0].tracks },
      BESIDE_ORDERS,
      step,
    );
    expect(parts.map(widthOf)).toEqual([BESIDE_ORDERS.width]);
    expect(wordsIn(parts[0])).toEqual(
      expect.arrayContaining(yard.layout.tracks.map(({ name }) => name)),
    );
  }
});

test('a plan too wide for the page goes on below, with each name and each car shown once', () => {
  const yard = ladders(41, 90);
  const parts = partsOf(yard, WHOLE_WIDTH);
  expect(Math.max(...parts.map(widthOf))).toBeLessThanOrEqual(WHOLE_WIDTH.width + 1);
  const words = parts.flatMap(wordsIn).filter((text) => !text.endsWith('free'));
  const expected = [
    ...yard.layout.tracks.map(({ name }) => name),
    ...yard.layout.cars.map(({ label }) => label.slice(-3)),
  ];
  expect(words.map((text) => text.replace(/^C(?=\d)/, '')).sort()).toEqual(expected.sort());
});
