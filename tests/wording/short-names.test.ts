import fc from 'fast-check';
import { badgesOf, markOfPlace } from '@/wording/badges';
import { shortLabelsOf } from '@/wording/short-labels';
import { LOCO } from '@/yard/layout';

const endings = (...labels) => {
  const short = shortLabelsOf(labels.map((label) => ({ id: label, label })));
  return labels.map((label) => short.get(label));
};
const badges = (...names) => {
  const marks = badgesOf(names.map((name) => ({ id: name, name })));
  return names.map((name) => marks.get(name));
};
const distinct = (pattern) =>
  fc.uniqueArray(fc.stringMatching(pattern), { selector: (text) => text.toLowerCase() });

test.each([
  [
    ['ATSF 604112', 'UTLX 77412', 'X'],
    ['112', '412', 'X'],
  ],
  [
    ['ATSF 604112', 'PRR 5112'],
    ['4112', '5112'],
  ],
  [
    ['ATSF 12', 'BN 112', 'UP 7'],
    ['12', '112', '7'],
  ],
  [
    ['1234', 'SP 1234'],
    ['234', 'S·234'],
  ],
  [
    ['N&W 8120', 'ATSF 148120'],
    ['8120', '48120'],
  ],
  [
    ['N&W 8120', 'CNW 8120', 'CP 8120'],
    ['N·120', 'CN·120', 'CP·120'],
  ],
])('the endings of %j are %j', (labels, expected) => {
  expect(endings(...labels)).toEqual(expected);
});

test('no two cars share a short label, and each ends as its label does', () => {
  fc.assert(
    fc.property(distinct(/^[aB1]([aAb1 ]{0,4}[ab1])?$/), (labels) => {
      const short = endings(...labels);
      expect(new Set(short.map((each) => each.toLowerCase())).size).toBe(labels.length);
      short.forEach((each, at) => expect(labels[at].endsWith(each.split('·').pop())).toBe(true));
    }),
    { seed: 1 },
  );
});

test.each([
  [
    ['Freight 1', 'Freight 2', 'Fuel'],
    ['F1', 'F2', 'Fu'],
  ],
  [
    ['Mine', 'Mill'],
    ['Mn', 'Ml'],
  ],
  [
    ['Arrival', 'Track 2', '12', 'B'],
    ['A', '2', '12', 'B'],
  ],
  [
    ['East spur', 'Engine house', 'Freight 1', 'F1', '🚂 shed'],
    ['ES', 'EH', 'Fr', 'F1', '🚂'],
  ],
])('the badges of %j are %j', (names, expected) => {
  expect(badges(...names)).toEqual(expected);
});

test('no two tracks share a badge', () => {
  fc.assert(
    fc.property(distinct(/^(Track )?[aA1#.]([ab12 -]{0,4}[ab1])?$/), (names) => {
      const marks = badges(...names).map((mark) => mark.toLowerCase());
      expect(new Set(marks).size).toBe(names.length);
    }),
    { seed: 1 },
  );
});

test.each([
  [{}, ''],
  [{ order: 2 }, '·2'],
  [{ block: 2 }, '(2)'],
  [{ spotId: 'Door 2' }, '·D2'],
  [{ spotId: 'Coal' }, '·C'],
  [{ carId: LOCO, order: 1 }, ''],
])('the target %j is marked “%s”', (fields, mark) => {
  const spots = ['Door 1', 'Door 2', 'Coal'].map((name) => ({ id: name, name }));
  const target = { carId: 'X', trackId: 'A', order: null, ...fields };
  expect(markOfPlace({ tracks: [{ id: 'A', spots }] }, target)).toBe(mark);
});
