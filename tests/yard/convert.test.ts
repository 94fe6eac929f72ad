import { convertLength, convertTyped, SCALES } from '@/yard/convert';

test.each([
  ['36 1/2', 'in', 927],
  ['36-1/2"', 'cm', 927],
  ['36½', 'in', 927],
  ['3/4', 'in', 19],
  ['5.125', 'in', 130],
  ['5,5', 'in', 140],
  ['145', 'mm', 145],
  ['145 mm', 'in', 145],
  ['14 cm', 'mm', 140],
  ['1.45E+01', 'cm', 145],
  ['40', 'ft', 140],
  [`40' 6"`, 'cm', 142],
  ['14,020', 'm', 161],
])('%s, where bare numbers are %s, is %i mm in HO', (text, unit, value) => {
  expect(convertLength(text, { unit, scale: 'HO' })).toEqual({ ok: true, value });
});

test.each([
  [`3' 6"`, 'in', 1067],
  ['1.2 m', 'mm', 1200],
  ['14 cm', 'in', 140],
  ['480 in', 'ft', 76],
  ['1219 cm', 'm', 76],
  ['40', 'ft', 76],
])('%s, typed with %s chosen, is %i mm: N applies only where it shows', (text, unit, value) => {
  expect(convertTyped(text, { unit, scale: 'N' })).toEqual({ ok: true, value });
});

test('40 ft in every scale', () => {
  const lengths = Object.keys(SCALES).map(
    (scale) => convertLength('40', { unit: 'ft', scale }).value,
  );
  expect(lengths).toEqual([55, 76, 82, 102, 140, 160, 191, 254, 271, 280, 381, 508, 542]);
});

test.each([
  ['12.55', 'cm', 'too-precise'],
  ['1,200', 'cm', 'thousands-separator'],
  ['1,200', 'mm', 'thousands-separator'],
  ['1/0', 'in', 'not-a-number'],
  ['14 yards', 'mm', 'not-a-number'],
  ['-3', 'in', 'out-of-range'],
  ['0.2', 'mm', 'out-of-range'],
  ['40', 'ft', 'needs-scale'],
  ['40', null, 'needs-unit'],
])('%s in %s is refused as %s', (text, unit, kind) => {
  expect(convertLength(text, { unit, scale: null }).fault.kind).toBe(kind);
});
