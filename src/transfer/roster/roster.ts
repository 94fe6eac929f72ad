import { parseAmount } from '@/yard/convert';
import { LIMITS } from '@/yard/limits';
import { fail, succeed } from '@/yard/result';
import type { Reading } from '../refusal';
import { guessShape, type Shape } from './columns';
import { readTable, type Row } from './table';

/** A spreadsheet of cars, and our guess at how to read it. */
export interface Roster {
  rows: readonly Row[];
  shape: Shape;
  /** The numbers of the rows that seem to be titles, headings or a total. */
  notCars: ReadonlySet<number>;
}

/** Room for titles and headings. */
const MAX_ROWS = LIMITS.cars + 100;

const isAmount = (cell = ''): boolean => parseAmount(cell) !== null;

/** Above the first car. "SP 12, abc" is a car with a bad length, and not a heading. */
function leadingRows(rows: readonly Row[], { header, unitsRow, columns }: Shape): readonly Row[] {
  if (header) return rows.slice(0, rows.indexOf(unitsRow ?? header) + 1);
  const isCar = ({ cells }: Row): boolean =>
    cells.length > 1 && (isAmount(cells[columns.length ?? -1]) || /\d/.test(cells.join()));
  return rows.slice(0, Math.max(rows.findIndex(isCar), 0));
}

function isTotal(row: Row, above: readonly Row[], column: number): boolean {
  const valueOf = ({ cells }: Row): number => parseAmount(cells[column] ?? '')?.value ?? 0;
  if (above.length < 2 || !row.cells.some((cell) => /^(total|sum|gesamt)/i.test(cell)))
    return false;
  const sum = above.reduce((total, each) => total + valueOf(each), 0);
  return !isAmount(row.cells[column]) || Math.abs(sum - valueOf(row)) < 0.05;
}

export function readRoster(text: string): Reading<Roster> {
  const table = readTable(text, MAX_ROWS + 1);
  if (!table.ok) return table;
  const rows = table.value;
  const shape = guessShape(rows);
  const leading = leadingRows(rows, shape);
  const heading = shape.header?.cells.join();
  const body = rows.slice(leading.length).filter(({ cells }) => cells.join() !== heading);
  const last = body[body.length - 1];
  if (last && isTotal(last, body.slice(0, -1), shape.columns.length ?? -1)) body.pop();
  if (body.length === 0) return fail({ kind: 'no-cars' });
  if (body.length > LIMITS.cars || rows.length > MAX_ROWS) {
    return fail({ kind: 'too-many', what: 'cars' });
  }
  const cars = new Set(body);
  const notCars = new Set(rows.filter((row) => !cars.has(row)).map(({ number }) => number));
  return succeed({ rows, shape, notCars });
}
