import { fileName } from '@/wording/file-name';
import { makeLayout, makePlan, move } from '../support/yards';
import { sheetHtml } from '@/sheet/sheet';

const plan = makePlan({ moves: [move('A', 'B', 'X', 'Y')] });

describe.each(['full', 'compact'])('the %s sheet', (kind) => {
  test('keeps names as text', () => {
    const layout = makeLayout({ name: '<b>1 B&O' });
    expect(sheetHtml(layout, plan, kind, 'A4')).toContain('&#60;b&#62;1 B&#38;O');
  });

  test('uses no outside font or resource', () => {
    expect(sheetHtml(makeLayout(), plan, kind, 'Letter')).not.toMatch(
      /https?:|url\(|@import|@font-face|src=|href=|<script/,
    );
  });

  test('marks a tight fit, and a plan that needs review', () => {
    const sheetFor = (B) => sheetHtml(makeLayout({ tracks: { A: 100, B } }), plan, kind, 'A4');
    expect(sheetFor(27)).not.toContain('Tight fit');
    expect(sheetFor(26.9)).toMatch(/Tight fit:\s0.9 cm/);
    expect(sheetFor(20)).toContain('Needs review. Step 1: Track B lacks 6 cm');
  });
});

test('the compact sheet names a long cut by its ends', () => {
  const labels = Array.from({ length: 9 }, (_, at) => `ATSF 100${at}`);
  const cars = Object.fromEntries(labels.map((label) => [label, [4, 0]]));
  const long = makePlan({ start: { A: labels }, moves: [move('A', 'B', ...labels)] });
  expect(sheetHtml(makeLayout({ cars }), long, 'compact', 'A4')).toContain(
    '9 cars: ATSF 1000 to ATSF 1008',
  );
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
