import { LIMITS } from '@/yard/limits';
import { fail, succeed } from '@/yard/result';
import { isJmriExport, isJmriTable, JMRI_HEADINGS } from '../jmri/csv';
import { isCloneNumber } from '../jmri/railway';
import type { Reading } from '../refusal';
import type { ColumnUnit, Role } from './answers';
import { columnsOf, type Column } from './columns';
import { frameOf, type Frame } from './frame';
import { readHeading } from './headings';
import { findLooksColumns, type LooksColumns } from './looks-columns';
import type { Row } from './table';

/** A table of cars, and all that it says about itself. */
export interface Roster extends Frame {
  rows: readonly Row[];
  columns: readonly Column[];
  looksColumns: LooksColumns;
  /** Where the table may be JMRI's: the columns with which it is, and so leaves out the couplers. */
  jmriColumns?: Partial<Record<Role, number>>;
  /** Where the kind of file allows only some. */
  possibleUnits?: readonly ColumnUnit[];
}

/** Room for titles and headings. */
export const MAX_ROWS = LIMITS.cars + 200;

/** A number or a label, as against a sentence that mentions one. */
const isFigure = (cell: string): boolean =>
  /\d/.test(cell) && cell.length <= 40 && (cell.match(/\b[a-z]{2,}/g) ?? []).length <= 2;

/** JMRI's own export is known by its form, whatever language its headings are in. */
function byPosition(column: Column): Column {
  const { topic = 'other', tells } = readHeading(JMRI_HEADINGS[column.index] ?? '');
  return { ...column, isQualified: false, topic, tells };
}

export function readRoster(rows: readonly Row[]): Reading<Roster> {
  const isJmri = isJmriTable(rows);
  const frame = frameOf(rows.slice(0, MAX_ROWS));
  if (isJmri) frame.body = frame.body.filter(({ cells }) => !isCloneNumber(cells[0]!));
  const { header, body } = frame;
  if (body.length === 0) return fail({ kind: 'no-cars' });
  const columns = columnsOf(frame);
  if (columns.every(({ topic }) => topic === 'length')) return fail({ kind: 'no-cars' });
  const isHeaded = header && columns.some(({ topic }) => topic && topic !== 'other');
  const withFigures = body.filter(({ cells }) => cells.some(isFigure));
  if (!isHeaded && withFigures.length * 2 <= body.length) return fail({ kind: 'prose' });
  if (body.length > LIMITS.cars || rows.length > MAX_ROWS) {
    return fail({ kind: 'too-many', what: 'cars' });
  }
  const known = isJmri && isJmriExport(rows) ? columns.map(byPosition) : columns;
  const jmriColumns = isJmri ? { number: 0, label: 1, length: 3 } : undefined;
  return succeed({
    ...frame,
    rows,
    jmriColumns,
    columns: known,
    looksColumns: findLooksColumns(known),
  });
}
