import { parseAmount } from '@/yard/convert';
import { scaleCalled } from '../words';
import { isCalledTotal } from './frame';
import { needsScale, unitOf } from './lengths';
import type { Roster } from './roster';
import { cellOf, type Settled } from './settle';
import type { Row } from './table';

/** A row wider than this has probably been split at a decimal comma. */
function usualWidth({ body, header, jmriColumns }: Roster, { columns }: Settled): number {
  if (jmriColumns) return Infinity;
  const widths = body.map(({ cells }) => cells.length).sort((a, b) => a - b);
  const used = Object.values(columns).map((column) => (column?.index ?? 0) + 1);
  return Math.max(header?.cells.length ?? widths[widths.length >> 1]!, ...used);
}

/** The rows that may sum up the others, though the table's form alone does not show it. */
function possibleTotals(roster: Roster, { columns }: Settled): Set<Row> {
  const { body, totals } = roster;
  const isNumbered = (row: Row): boolean =>
    /\d\S*$/.test(cellOf(row, columns.number ?? columns.label));
  const lengthOf = (row: Row): number => parseAmount(cellOf(row, columns.length))?.value ?? 0;
  const [last, others] = [body[body.length - 1]!, body.slice(0, -1)];
  const sum = others.reduce((total, row) => total + lengthOf(row), 0);
  // One car is often as long as two others, and then its name is like theirs.
  const isOdd = others.length > 2 || (others.length === 2 && others.every(isNumbered));
  const sumsUp = isOdd && sum > 0 && Math.abs(sum - lengthOf(last)) < 0.06;
  const lastTotal = totals[totals.length - 1]?.number ?? Infinity;
  const isSuspect = (row: Row): boolean =>
    isCalledTotal(row) || row.number > lastTotal || (row === last && sumsUp);
  const isPlainlyACar = (row: Row): boolean =>
    isNumbered(row) || cellOf(row, columns.clearance) !== '';
  return new Set(body.filter((row) => isSuspect(row) && !isPlainlyACar(row)));
}

/** Makes the function that says why a row, though it can be read, is not to be added unseen. */
export function rowDoubts(roster: Roster, settled: Settled): (row: Row) => string | undefined {
  const { columns, units } = settled;
  const width = usualWidth(roster, settled);
  const totals = possibleTotals(roster, settled);
  return (row) => {
    if (row.swallowsRows) return 'A stray quotation mark may have joined the next rows to it';
    if (/^\d/.test(row.cells[width] ?? ''))
      return 'It has more cells than the others, so a comma may have split a number';
    if (totals.has(row)) return `It may be a total, not a ${settled.subject}`;
    const scale = cellOf(row, columns.mixedScales);
    const isScaled = needsScale(unitOf(parseAmount(cellOf(row, columns.length)), units.length));
    return isScaled && scale && !scaleCalled(scale)
      ? 'Its scale is not one that the app knows, so check its length'
      : undefined;
  };
}
