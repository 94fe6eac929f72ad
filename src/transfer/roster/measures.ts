import { toMillimetres, type Amount } from '@/yard/convert';
import { fail, succeed, type Result } from '@/yard/result';
import { COLUMN_UNITS, type ColumnUnit, type Subject } from './answers';
import { about, onlyOne, type Column } from './columns';
import { areLikely, needsScale } from './lengths';

/** The column, or null where the file has none. A failure lists those to ask about. */
type Finding = Result<Column | null, Column[]>;

/** In millimetres: what people allow for a car. */
const USUAL_CLEARANCE = { min: 2, max: 25 };

const unitOfCells = ({ amounts }: Column): Amount['unit'] =>
  onlyOne([...new Set(amounts.map(({ unit }) => unit))]);

/** The unit that the heading gives, or else every cell. */
export function statedUnit(column: Column): ColumnUnit | undefined {
  const unit = column.unit ?? unitOfCells(column);
  return column.isPrototype && unit === 'mm' ? 'prototype mm' : unit;
}

const isOfModel = (column: Column): boolean => {
  const unit = statedUnit(column);
  return !column.isPrototype && unit !== undefined && !needsScale(unit);
};

/** The same lengths, given twice in different units. */
function agree(a: Column, b: Column): boolean {
  const sizes = (column: Column): number[] =>
    column.amounts.map(({ value, unit }) => toMillimetres(value, unit ?? column.unit ?? 'mm', 1));
  const [first, second] = [sizes(a), sizes(b)];
  return first.length >= second.length && second.every((n, at) => Math.abs(n - first[at]!) <= 1);
}

function mayBeLength(column: Column, subject: Subject): boolean {
  const { isNumeric, isRowNumber, amounts } = column;
  const units = COLUMN_UNITS.filter((unit) => unit !== 'prototype mm' || column.unit === 'mm');
  return isNumeric && !isRowNumber && units.some((unit) => areLikely(amounts, unit, subject));
}

export function findLength(all: readonly Column[], subject: Subject, isHeaded: boolean): Finding {
  if (all.length === 1) return succeed(null);
  const columns = all.filter(({ isOfTrack }) => !isOfTrack || subject === 'track');
  const named = about(columns, 'length');
  const unnamed = about(columns, undefined).filter((column) => mayBeLength(column, subject));
  const measured = unnamed.filter(statedUnit);
  // A length taken from the model beats one of the prototype, and any column that is no length.
  const ofModel = named.filter((column) => column.isNumeric && isOfModel(column));
  const best = ofModel.find(({ unit }) => unit !== 'in') ?? ofModel[0] ?? onlyOne(named);
  if (best && !best.isQualified) {
    const rivals = isOfModel(best)
      ? named.filter((other) => (isOfModel(other) ? !agree(best, other) : isVague(other)))
      : measured;
    if (rivals.length === 0) return succeed(best);
  }
  const inCells = onlyOne(measured);
  if (!isHeaded && inCells) return succeed(inCells);
  const candidates = [...new Set([...named, ...measured, ...unnamed])];
  return candidates.length > 0 ? fail(candidates) : succeed(null);
}

/** A length that may be the model's or the prototype's. */
const isVague = (column: Column): boolean =>
  column.isNumeric && !column.isPrototype && !statedUnit(column);

const largest = ({ amounts }: Column): number => Math.max(...amounts.map(({ value }) => value));

export function findClearance(columns: readonly Column[], length: Column | null): Finding {
  const named = about(columns, 'clearance');
  const only = onlyOne(named);
  if (only && !only.isQualified) return succeed(only);
  // Where the length's heading is understood, an unknown one competes only if it names a unit.
  const unnamed = about(columns, undefined).filter(
    (column) =>
      length &&
      column.isNumeric &&
      largest(column) <= USUAL_CLEARANCE.max &&
      (statedUnit(column) || (!length.topic && !column.isRowNumber)),
  );
  const candidates = [...named, ...unnamed];
  return candidates.length > 0 ? fail(candidates) : succeed(null);
}

/** A bare clearance is in the length's unit, unless it would make as much sense in another. */
export function clearanceUnit(column: Column, ofLength: ColumnUnit | null): ColumnUnit | undefined {
  if (column.unit) return column.unit;
  if (column.amounts.every(({ value, unit }) => unit || value === 0)) return ofLength ?? 'cm';
  const isUsual = (unit: 'cm' | 'mm' | 'in'): boolean => {
    const size = toMillimetres(largest(column), unit, 1);
    return size >= USUAL_CLEARANCE.min && size <= USUAL_CLEARANCE.max;
  };
  if (ofLength !== 'cm' && ofLength !== 'mm' && ofLength !== 'in') return undefined;
  return isUsual(ofLength) && !isUsual(ofLength === 'mm' ? 'cm' : 'mm') ? ofLength : undefined;
}
