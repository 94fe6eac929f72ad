import {
  convertLength,
  isPrototype,
  parseAmount,
  toMillimetres,
  type Amount,
  type ConversionFault,
} from '@/yard/convert';
import { LENGTH_RANGE, type LengthRange, type Millimetres } from '@/yard/length';
import type { Result } from '@/yard/result';
import type { Answers, ColumnUnit, Subject } from './answers';

/** How to read a column's cells. A unit in the cell wins. */
export interface CellMeasure extends Pick<Answers, 'scale' | 'rounds'> {
  unit: ColumnUnit | null;
}

/** From a tipper in Z to a coach in Gauge 1, and from a loco spur to a garden line. */
const LIKELY: Record<Subject, LengthRange> = {
  car: { min: 20, max: 1000 },
  track: { min: 80, max: 30_000 },
};
/** The ratios of the largest scale and the smallest, where none is chosen yet. */
const RATIOS = [22.5, 87.1, 220];

export const isLikely = (length: Millimetres, subject: Subject): boolean =>
  length >= LIKELY[subject].min && length <= LIKELY[subject].max;

export const needsScale = (unit: ColumnUnit | null): boolean =>
  unit === 'prototype mm' || isPrototype(unit);

export const unitOf = (amount: Amount | null, unit: ColumnUnit | null): ColumnUnit | null =>
  unit === 'prototype mm' && amount?.unit === 'mm' ? unit : (amount?.unit ?? unit);

/** No real wagon is 10.58 mm long, so there "10.580" has a thousands separator. */
const valueIn = ({ value, digits }: Amount, unit: ColumnUnit): number =>
  unit === 'prototype mm' && /^\d\d?[.,]\d{3}$/.test(digits) ? value * 1000 : value;

/** Whether most of these would be likely lengths in that unit, at some scale. */
export function areLikely(amounts: readonly Amount[], unit: ColumnUnit, subject: Subject): boolean {
  const likely = amounts.filter((amount) => {
    const own = unitOf(amount, unit)!;
    const isTrackSized = subject === 'track' && own !== 'prototype mm';
    const ratios = needsScale(own) ? [...RATIOS, ...(isTrackSized ? [1] : [])] : [1];
    return ratios.some((ratio) =>
      isLikely(
        toMillimetres(valueIn(amount, own), own === 'prototype mm' ? 'mm' : own, ratio),
        subject,
      ),
    );
  });
  return likely.length * 2 > amounts.length;
}

export function readLength(
  text: string,
  { scale, rounds, ...column }: CellMeasure,
  range = LENGTH_RANGE,
): Result<Millimetres, ConversionFault> {
  const amount = parseAmount(text);
  const unit = unitOf(amount, column.unit);
  const convert = (written: string | number, as: typeof unit) =>
    convertLength(
      String(written),
      { unit: as === 'prototype mm' ? 'm' : as, scale: scale === 'model' ? null : (scale ?? null) },
      range,
    );
  if (!amount || !unit) return convert(text, unit);
  if (unit === 'prototype mm') return convert(valueIn(amount, unit) / 1000, unit);
  const isExact = needsScale(unit) ? scale !== 'model' : !rounds;
  return isExact ? convert(text, unit) : convert(toMillimetres(amount.value, unit, 1), 'mm');
}
