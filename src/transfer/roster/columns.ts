import { parseAmount, unitNamed, type Unit } from '@/yard/convert';
import { JMRI_COLUMNS, isJmriTable } from '../jmri/csv';
import { readHeading, type Role } from './headings';
import type { Row } from './table';

/** Which column is which. A number is written after the label, as in "SP 4522". */
export type Columns = Record<'label' | 'number' | 'length' | 'clearance', number | null>;

export interface Shape {
  columns: Columns;
  /** The row that names the columns, where they have names that we know. */
  header?: Row;
  /** A row under the header that holds the units. */
  unitsRow?: Row;
  /** Null where nothing says, and centimetres would be a poor guess. */
  unit: Unit | null;
  /** Where the clearance's heading names a unit of its own. */
  clearanceUnit?: Unit;
  isJmri: boolean;
}

const HEADER_WITHIN = 20;
/** In millimetres, few cars are longer. A road number usually is. */
const LONGEST_CAR = 300;
/** Bare lengths from here up are more often feet or millimetres than centimetres. */
const DOUBTFUL = 36;

const isHeader = ({ cells }: Row): boolean =>
  cells.length > 1 &&
  !cells.some(parseAmount) &&
  cells.some((cell) => readHeading(cell)?.role === 'length');

function shapeFromHeader(header: Row): Omit<Shape, 'isJmri'> {
  const headings = header.cells.map(readHeading);
  const find = (role: Role, unit?: Unit): number | null => {
    const index = headings.findIndex((h) => h?.role === role && (!unit || h.unit === unit));
    return index < 0 ? null : index;
  };
  const [label, road, number] = [find('label'), find('road'), find('number')];
  const length = find('length', 'cm') ?? find('length');
  const clearance = find('clearance');
  const isCalledLabel = label !== null && /label/i.test(header.cells[label]!);
  const unknown = headings.flatMap((heading, index) => (heading ? [] : index));
  const other = unknown.find((index) => header.cells[index]) ?? unknown[0] ?? null;
  const naming =
    road !== null && number !== null && !isCalledLabel
      ? { label: road, number }
      : { label: label ?? number ?? road ?? other, number: null };
  return {
    header,
    columns: { ...naming, length, clearance },
    unit: headings[length ?? -1]?.unit ?? null,
    clearanceUnit: headings[clearance ?? -1]?.unit,
  };
}

/** Without headings, goes by what the cells hold: a label, perhaps a number, and then lengths. */
function columnsFromCells(rows: readonly Row[]): Columns {
  const width = Math.max(...rows.map(({ cells }) => cells.length));
  const columns = Array.from({ length: width }, (_, index) => {
    const cells = rows.map((row) => row.cells[index] ?? '').filter(Boolean);
    const numbers = cells.filter(parseAmount);
    const serials = numbers.filter((cell) => /^0\d+$/.test(cell) || Number(cell) > LONGEST_CAR);
    return {
      index,
      isText: numbers.length * 2 < cells.length,
      isNumeric: numbers.length > 0 && numbers.length * 2 >= cells.length,
      isSerial: serials.length * 2 > numbers.length,
      repeats: new Set(cells).size * 1.5 <= cells.length,
    };
  });
  const numeric = columns.filter(({ isNumeric }) => isNumeric);
  const label = columns.find(({ isText }) => isText) ?? numeric[0];
  const others = numeric.filter((column) => column !== label);
  const [first] = others;
  const isNumbered = others.length > 1 && label?.isText && (first?.isSerial || label.repeats);
  const number = isNumbered ? others.shift() : undefined;
  const after = others.filter(({ index }) => index > (label?.index ?? 0));
  const [length, next] = after.length > 0 ? after : others;
  return {
    label: label?.index ?? null,
    number: number?.index ?? null,
    length: length?.index ?? null,
    clearance: length && next?.index === length.index + 1 ? next.index : null,
  };
}

function unitFromSizes(rows: readonly Row[], { length }: Columns): Unit | null {
  const amounts = rows.flatMap(({ cells }) => parseAmount(cells[length ?? -1] ?? '') ?? []);
  const doubtful = amounts.filter(({ value, unit }) => !unit && value >= DOUBTFUL);
  return doubtful.length * 2 > amounts.length ? null : 'cm';
}

function withUnitsRow(shape: Omit<Shape, 'isJmri'>, row: Row | undefined): Omit<Shape, 'isJmri'> {
  const unitIn = (column: number | null): Unit | undefined =>
    unitNamed(row?.cells[column ?? -1]?.replace(/[()[\]]/g, '') ?? '');
  const unit = unitIn(shape.columns.length);
  if (!unit) return shape;
  return { ...shape, unitsRow: row, unit, clearanceUnit: unitIn(shape.columns.clearance) };
}

export function guessShape(rows: readonly Row[]): Shape {
  const header = rows.slice(0, HEADER_WITHIN).find(isHeader);
  if (isJmriTable(rows)) {
    const { road, number, length } = JMRI_COLUMNS;
    const columns = { label: road, number, length, clearance: null };
    return { header, columns, unit: null, isJmri: true };
  }
  const shape = header
    ? withUnitsRow(shapeFromHeader(header), rows[rows.indexOf(header) + 1])
    : { columns: columnsFromCells(rows.filter(({ cells }) => cells.length > 1)), unit: null };
  return { ...shape, unit: shape.unit ?? unitFromSizes(rows, shape.columns), isJmri: false };
}
