import { fileName } from '@/wording/file-name';
import { freightYard } from '../support/freight-yard';
import { drive, runRound, standing } from '../support/track-plans';
import { makeLayout, makePlan, move } from '../support/yards';
import { previewHtml, sheetHtml } from '@/sheet/sheet';

const plan = makePlan({ moves: [move('A', 'B', 'X', 'Y')] });

describe.each(['full', 'compact', 'work-order'])('the %s sheet', (kind) => {
  test('keeps names as text', () => {
    const { tracks, cars, ...layout } = makeLayout({ name: '<q>1 B&O' });
    const named = {
      ...layout,
      tracks: tracks.map((track) => ({
        ...track,
        name: `<q>${track.id}`,
        spots: [{ id: 'door', name: '<q>' }],
      })),
      cars: cars.map((car) => ({ ...car, label: `${car.id}<q>`, note: '<q>' })),
    };
    const html = sheetHtml(
      named,
      { ...plan, targets: [{ carId: 'X', trackId: 'B', order: null, spotId: 'door' }] },
      kind,
      'A4',
    );
    expect(html).toContain('&#60;q&#62;1 B&#38;O');
    expect(html).not.toContain('<q>');
  });

  test('uses no outside font or resource', () => {
    expect(sheetHtml(makeLayout(), plan, kind, 'Letter')).not.toMatch(
      /https?:|url\(|@import|@font-face|src=|href=(?!"#)|<script/,
    );
  });
});

describe.each(['full', 'compact'])('the %s sheet', (kind) => {
  test('marks a tight fit, and a plan that needs review', () => {
    const sheetFor = (B) => sheetHtml(makeLayout({ tracks: { A: 100, B } }), plan, kind, 'A4');
    expect(sheetFor(27)).not.toContain('Tight fit');
    expect(sheetFor(26.9)).toMatch(/Tight fit:\s0.9\scm/);
    expect(sheetFor(20)).toContain('Needs review. Step 1: Track B lacks 6 cm');
  });
});

const textOf = (html) =>
  html
    .replace(/<[^>]*>/g, ' ')
    .replace(/&#38;/g, '&')
    .replace(/\s+/g, ' ');

/** The sheet of a real-looking yard, whose one step takes `count` cars from Arrival to Departure. */
function freightSheet(kind, counts, count) {
  const { layout, plans } = freightYard(counts);
  const cars = layout.cars.map((car, at) => (at === 1 ? { ...car, note: 'Stiff coupler' } : car));
  const moves = [move('t0', 't1', ...plans[0].start.t0.slice(0, count))];
  return sheetHtml({ ...layout, cars }, { ...plans[0], moves }, kind, 'A4');
}

test('orders name cars by their looks, and a step’s line by their labels', () => {
  const text = textOf(freightSheet('full', [3, 0], 1));
  expect(text).toContain('Step 1: car ATSF 604112 from Arrival to Departure');
  expect(text).toContain(
    'Uncouple between black boxcar ATSF 604112 and orange open hopper UTLX 612031',
  );
});

test('the measurements give each car’s whole label, looks and note in words', () => {
  expect(textOf(freightSheet('full', [3, 0], 1))).toContain(
    'Arrival ATSF 604112 10.5 + 1 cm black boxcar UTLX 612031 14.2 + 1 cm orange open hopper Stiff coupler',
  );
});

test('the compact sheet lists a short cut, and names a long one by its ends', () => {
  expect(textOf(freightSheet('compact', [9, 0], 2))).toContain(
    'black boxcar ATSF 604112, orange open hopper UTLX 612031',
  );
  expect(textOf(freightSheet('compact', [9, 0], 7))).toContain(
    '7 cars: black boxcar ATSF 604112 to red tank GATX 651626',
  );
});

test.each([[[3, 0]], [[70, 0, ...Array(20).fill(4)]]])(
  'the starting positions of %j show one locomotive and each car once, within the page',
  (counts) => {
    const html = freightSheet('full', counts, 1);
    const start = html.slice(html.indexOf('Starting positions'), html.indexOf('<h2>Steps'));
    const places = [...start.matchAll(/viewBox="(\S+) (\S+) (\S+) (\S+)"(.*?)<\/svg>/g)].flatMap(
      ([, left, top, width, height, strip]) =>
        [...strip.matchAll(/<use href="#(\w+)" x="(\S+)" y="(\S+)"/g)].map(([, id, x, y]) => {
          expect(html).toContain(`<g id="${id}">`);
          expect(x - left >= 0 && x - left < width - 24 && y - top > 0 && y - top < height).toBe(
            true,
          );
          return `${x} ${y}`;
        }),
    );
    const vehicles = counts.reduce((sum, count) => sum + count, 1);
    expect([places.length, new Set(places).size]).toEqual([vehicles, vehicles]);
  },
);

test('a long track is continued directly below itself', () => {
  const html = freightSheet('full', [20, 0], 1);
  const step = html.slice(html.indexOf('<h2>Steps'), html.indexOf('Final positions'));
  const plates = [...step.matchAll(/class="plate" x="\S+" y="(\S+)"><tspan[^>]*>([^<]*)/g)];
  expect(plates.map(([, y, name]) => [name, y - plates[0][1]])).toEqual([
    ['Lead', 0],
    ['Arrival', 0],
    ['Arrival, continued', expect.any(Number)],
    ['Departure', 2 * (plates[2][1] - plates[0][1])],
  ]);
  expect(plates[2][1] - plates[0][1]).toBeGreaterThan(40);
});

test('a phone’s preview draws the cars that the paper does', () => {
  const { layout, plans } = freightYard([40, 0, 6]);
  const moved = { ...plans[0], moves: [move('t0', 't1', 'c0')] };
  const carsIn = (html) => html.match(/<use /g).length;
  expect(carsIn(previewHtml(layout, moved, 'full', 320))).toBe(
    carsIn(sheetHtml(layout, moved, 'full', 'A4')),
  );
});

test('a step counts the cars at the far end of a very long track', () => {
  const html = freightSheet('full', [70, 0], 1);
  const step = html.slice(html.indexOf('<h2>Steps'), html.indexOf('Final positions'));
  const counted = Number(/with (\d+) more cars beyond/.exec(step)[1]);
  expect(counted + step.match(/<use /g).length).toBe(71);
});

test('more steps add no shapes to the sheet', () => {
  const shapesFor = (count) => {
    const moves = Array.from({ length: count }, (_, at) =>
      at % 2 ? move('B', 'A', 'X') : move('A', 'B', 'X'),
    );
    return sheetHtml(makeLayout(), makePlan({ moves }), 'full', 'A4').match(/<g id=/g).length;
  };
  expect(shapesFor(50)).toBe(shapesFor(2));
});

test('a plan that needs review is not said to meet its targets', () => {
  const aimed = { ...plan, targets: [{ carId: 'X', trackId: 'B', order: null }] };
  const sheetFor = (B) => sheetHtml(makeLayout({ tracks: { A: 100, B } }), aimed, 'full', 'A4');
  expect(sheetFor(80)).toMatch(/1\/1 met[^]*>Met</);
  expect(sheetFor(20)).not.toMatch(/\bmet\b/i);
  expect(sheetFor(20)).toContain('Not reached');
});

test.each(['W', 'Ж', '貨', '🚂'])(
  'plans named alike in %s get file names of their own',
  (letter) => {
    const long = letter.repeat(59);
    const names = ['1', '2'].map((end) => fileName([long, long + end, 'list'], 'pdf'));
    expect(names[0]).not.toBe(names[1]);
    expect(Buffer.byteLength(names[0])).toBeLessThanOrEqual(255);
    expect(names[0]).toContain(letter.repeat(25));
  },
);

test('a file name cannot name a folder', () => {
  expect(fileName(['../Mill: Yard', 'a/b?'], 'pdf')).toBe('Mill Yard - a b.pdf');
});

test.each(['full', 'compact'])('the %s sheet names a join that has been removed', (kind) => {
  const layout = runRound({ joins: 'West-Main West-Loop Main-East' });
  const moves = [drive('right', 'West Loop East'), drive('left', 'East Main')];
  const driven = makePlan({ start: standing({ West: '*' }), moves });
  const text = textOf(sheetHtml(layout, driven, kind, 'A4'));
  expect(text).toContain('Needs review. Step 1: Loop is not joined to East');
  expect(text).toContain('Left to Main');
  expect(text).not.toMatch(/\blead\b/i);
});
