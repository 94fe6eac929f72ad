import { parseAmount } from '@/yard/convert';
import { plainText, SCALE_NAME, unitCalled } from '../words';
import { readHeading } from './headings';
import type { Row } from './table';

/** A table's rows, sorted into the cars and what surrounds them. */
export interface Frame {
  header?: Row;
  /** A row under the header that holds the units. */
  unitsRow?: Row;
  body: readonly Row[];
  totals: readonly Row[];
  /** The header, its units and its repeats. Titles and totals are neither this nor body. */
  headings: ReadonlySet<Row>;
}

const HEADER_WITHIN = 20;
const TOTAL =
  /^((grand |sub-?)?totals?|totale|totaal|sum|summa|(zwischen|gesamt)?summe|gesamt(länge)?)( [a-z]+)?:?$/i;
const AVERAGE = /^(average|mean|durchschnitt|moyenne):?$/i;

const isAmount = (cell: string): boolean => parseAmount(cell) !== null;
const hasDigit = (cell: string): boolean => /\d/.test(cell);
const filledCells = ({ cells }: Row): string[] => cells.filter(Boolean);
const isWide = (row: Row): boolean => filledCells(row).length > 1;
/** "SP 12, abc" is a car with a bad length. The digits of "H0" and "1:87" may be a heading's. */
const hasFigures = ({ cells }: Row): boolean =>
  cells.some((cell) => hasDigit(cell) && hasDigit(plainText(cell).replace(SCALE_NAME, '')));

export const unitUnder = (cell = ''): ReturnType<typeof unitCalled> =>
  unitCalled(cell.replace(/[()[\]]/g, ''));

const isUnitsRow = (row: Row): boolean =>
  !hasFigures(row) &&
  row.cells.some(unitUnder) &&
  filledCells(row).every((cell) => unitUnder(cell) || cell.length <= 5);

/** How many kinds of column the row names. A car may well hold one such word, such as "Wagon". */
function headingCount(row: Row): number {
  const headings = row.cells.filter((cell) => !isAmount(cell)).map(readHeading);
  const count = new Set(headings.flatMap(({ topic }) => (topic === 'other' ? [] : (topic ?? []))))
    .size;
  const amounts = row.cells.length - headings.length;
  return hasFigures(row) && count < 2 + amounts ? 0 : count;
}

/** Over a single column: a known heading, or the one word above labels that all have numbers. */
function headingOfList(top: readonly Row[]): Row | undefined {
  const wordy = top.filter((row) => !hasFigures(row));
  const isAtTop = (row: Row): boolean => top.indexOf(row) < Math.min(2, top.length - 1);
  return wordy.find(headingCount) ?? (wordy.every(isAtTop) ? wordy.pop() : undefined);
}

function findHeader(rows: readonly Row[]): Row | undefined {
  const top = rows.slice(0, HEADER_WITHIN);
  if (!top.some(isWide)) return headingOfList(top);
  const firstCar = top.findIndex((row) => isWide(row) && hasFigures(row));
  const counts = top.map((row, at) => {
    const count = isWide(row) ? headingCount(row) : 0;
    return count > 1 || firstCar < 0 || at < firstCar ? count : 0;
  });
  const best = Math.max(...counts);
  if (best > 0) return top[counts.indexOf(best)];
  // Headings in another language are the widest row of words above the cars.
  const above = top.slice(0, Math.max(firstCar, 0)).filter((row) => !isUnitsRow(row));
  const widest = Math.max(2, ...above.map((row) => filledCells(row).length));
  return above.find((row) => filledCells(row).length === widest);
}

export const isCalledTotal = (row: Row): boolean =>
  [TOTAL, AVERAGE].some((words) => words.test(filledCells(row)[0] ?? ''));

/** `clearanceAt` is that column's index. A row that fills it lacks no more than a car may. */
function isTotal(row: Row, above: readonly Row[], isLast: boolean, clearanceAt: number): boolean {
  const isAverage = AVERAGE.test(filledCells(row)[0] ?? '');
  const isCalledSo = isCalledTotal(row);
  if (above.length < 2 || !(isCalledSo || isLast)) return false;
  const isNamed = ({ cells }: Row): boolean => cells.some((c) => hasDigit(c) && !isAmount(c));
  const isBare =
    !row.cells[clearanceAt] &&
    filledCells(row).length < Math.min(...above.map((r) => filledCells(r).length));
  if (!isCalledSo && (isNamed(row) || !(isBare || above.every(isNamed)))) return false;
  const valueAt = ({ cells }: Row, at: number): number => parseAmount(cells[at] ?? '')?.value ?? 0;
  function sumsUp(at: number): boolean {
    const sum = above.reduce((total, each) => total + valueAt(each, at), 0);
    return sum > 0 && Math.abs(sum / (isAverage ? above.length : 1) - valueAt(row, at)) < 0.06;
  }
  const figures = row.cells.flatMap((cell, at) => (isAmount(cell) ? at : []));
  if (figures.length > 0 && (isCalledSo ? figures.some(sumsUp) : figures.every(sumsUp)))
    return true;
  return isCalledSo && !isNamed(row) && (isBare || !row.cells.some(isAmount));
}

/** A subtotal sums the rows since the last one. */
function partTotals(rows: readonly Row[], header?: Row): Pick<Frame, 'body' | 'totals'> {
  const clearanceAt = (header?.cells ?? []).findIndex(
    (cell) => readHeading(cell).topic === 'clearance',
  );
  const totals: Row[] = [];
  const cars: Row[] = [];
  let group: Row[] = [];
  rows.forEach((row, at) => {
    const sumsUp = (above: readonly Row[]): boolean =>
      isTotal(row, above, at === rows.length - 1, clearanceAt);
    if (sumsUp(group) || (group.length < cars.length && sumsUp(cars))) {
      totals.push(row);
      group = [];
    } else {
      cars.push(row);
      group.push(row);
    }
  });
  return { body: cars, totals };
}

const isSubheading = (row: Row): boolean =>
  !hasFigures(row) && row.cells.some((cell) => readHeading(cell).topic === 'length');

/** "Model" over "Length" and "Weight" is written once, and heads them both. */
function joinHeadings(upper: Row, lower: Row): Row {
  let above = '';
  const width = Math.max(upper.cells.length, lower.cells.length);
  const cells = Array.from({ length: width }, (_, at) => {
    above = upper.cells[at] || (lower.cells[at] ? above : '');
    return `${above} ${lower.cells[at] ?? ''}`.trim();
  });
  return { ...upper, cells };
}

export function frameOf(rows: readonly Row[]): Frame {
  const header = findHeader(rows);
  const below = rows.slice(header ? rows.indexOf(header) + 1 : 0);
  const unitsRow = header && below[0] && isUnitsRow(below[0]) ? below[0] : undefined;
  const subheading = header && below[0] && isSubheading(below[0]) ? below[0] : undefined;
  const texts = [header, subheading].map((row) => row?.cells.join());
  const headings = new Set(
    rows.filter((row) => row === unitsRow || texts.includes(row.cells.join())),
  );
  const rest = below.filter((row) => !headings.has(row));
  const firstWide = header ? 0 : rest.findIndex(isWide);
  const isTable = rest.filter(isWide).length * 2 >= rest.length;
  const standsApart = ({ number, cells }: Row): boolean =>
    /[a-z]{2} /.test(cells.join()) && number + 1 < (rest[1]?.number ?? 0) && !header;
  // A title, a ruled line, or a word such as "Boxcars" between the groups.
  const isCaption = (row: Row, at: number): boolean =>
    row.cells.every((cell) => /^[-=_*:\\ ]*$/.test(cell)) ||
    (at === 0 && !isWide(row) && standsApart(row)) ||
    (isTable && !isWide(row) && (at < firstWide || !hasFigures(row)));
  const parts = partTotals(
    rest.filter((row, at) => !isCaption(row, at)),
    header,
  );
  return {
    header: header && subheading ? joinHeadings(header, subheading) : header,
    unitsRow,
    headings,
    ...parts,
  };
}
