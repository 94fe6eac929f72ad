import { CLEARANCE_RANGE, parseLength } from '@/yard/length';

test.each([
  ['12.5', 125],
  ['12,5', 125],
  [' 14 cm ', 140],
  ['14CM', 140],
  ['.5', 5],
  ['12.', 120],
  ['12.50', 125],
  ['0.1', 1],
  ['10000', 100_000],
])('%j is %i mm', (text, length) => {
  expect(parseLength(text)).toEqual({ ok: true, value: length });
});

test.each([
  ['', 'not-a-length'],
  ['cm', 'not-a-length'],
  ['abc', 'not-a-length'],
  ['1e3', 'not-a-length'],
  ['12 in', 'not-a-length'],
  ['1,200', 'thousands-separator'],
  ['1.200,5', 'thousands-separator'],
  ['1 200', 'thousands-separator'],
  ['12.55', 'too-precise'],
  ['12.555', 'too-precise'],
  ['12,000', 'too-precise'],
  ['0', 'out-of-range'],
  ['-3', 'out-of-range'],
  ['10000.1', 'out-of-range'],
])('%j is refused as %s', (text, kind) => {
  expect(parseLength(text)).toMatchObject({ ok: false, fault: { kind } });
});

test('clearance runs from 0 to 100 cm', () => {
  expect(parseLength('0', CLEARANCE_RANGE)).toEqual({ ok: true, value: 0 });
  expect(parseLength('100', CLEARANCE_RANGE)).toEqual({ ok: true, value: 1000 });
  expect(parseLength('100.1', CLEARANCE_RANGE).ok).toBe(false);
});
