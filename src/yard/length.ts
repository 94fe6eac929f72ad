import { fail, succeed, type Result } from './result';

/** Always a whole number, so that sums are exact. */
export type Millimetres = number;

export interface LengthRange {
  min: Millimetres;
  max: Millimetres;
}

export const LENGTH_RANGE: LengthRange = { min: 1, max: 100_000 };
export const CLEARANCE_RANGE: LengthRange = { min: 0, max: 1000 };

export type LengthFault =
  | { kind: 'not-a-length' }
  | { kind: 'thousands-separator' }
  | { kind: 'too-precise' }
  | { kind: 'out-of-range'; range: LengthRange };

export const toCentimetres = (length: Millimetres): number => length / 10;
export const fromCentimetres = (centimetres: number): Millimetres => Math.round(centimetres * 10);

export const withinRange = (length: Millimetres, { min, max }: LengthRange): boolean =>
  length >= min && length <= max;

const GROUPED = /^[1-9]\d{0,2}([.,'\s]\d{3})+([.,]\d+)?$/;
const DECIMAL = /^(-?)(?=[.,]?\d)(\d*)(?:[.,](\d*))?$/;

/** Reads centimetres as people type them, with either decimal separator. Never rounds. */
export function parseLength(text: string, range = LENGTH_RANGE): Result<Millimetres, LengthFault> {
  const number = text.trim().replace(/cm$/i, '').trim();
  const match = DECIMAL.exec(number);
  if (GROUPED.test(number)) {
    // "1,200" may be twelve metres, but "12.555" is far too long to be anything but a fraction.
    const isFraction = match && fromCentimetres(Number(number.replace(/\D/, ''))) > range.max;
    return fail({ kind: isFraction ? 'too-precise' : 'thousands-separator' });
  }
  if (!match) return fail({ kind: 'not-a-length' });
  const [, minus, whole, fraction = ''] = match;
  if (/[1-9]/.test(fraction.slice(1))) return fail({ kind: 'too-precise' });
  const length = Number(whole) * 10 + Number(fraction.slice(0, 1));
  const isOutside = (minus && length > 0) || !withinRange(length, range);
  return isOutside ? fail({ kind: 'out-of-range', range }) : succeed(length);
}
