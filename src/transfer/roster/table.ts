import { parse } from 'papaparse';
import { parseAmount } from '@/yard/convert';
import { fail, succeed } from '@/yard/result';
import type { Reading } from '../refusal';
import { unguard } from './formulas';

/** A row that is not empty. `number` counts from 1, as a spreadsheet does. */
export interface Row {
  number: number;
  cells: readonly string[];
}

/** A comma comes last, since it is also the decimal separator in files that use the others. */
const DELIMITERS = ['\t', ';', '|', ','];
const SAMPLE_ROWS = 60;
/** Columns past this are not looked at. */
const MAX_COLUMNS = 100;

/** After a space, a quote does not open a field, so it is still there. */
const cleanCell = (cell: string): string => unguard(cell.replace(/^ +"(.*)" *$/, '$1').trim());

function splitRows(
  text: string,
  delimiter: string,
  maxRows: number,
): { rows: Row[]; badQuoteAt?: number } {
  const rows: Row[] = [];
  let badQuoteAt: number | undefined;
  let number = 0;
  parse<string[]>(text, {
    delimiter,
    newline: '\n',
    fastMode: false,
    step({ data, errors }, parser) {
      number++;
      if (errors.length > 0) badQuoteAt ??= number;
      const cells = data.slice(0, MAX_COLUMNS).map(cleanCell);
      while (cells[cells.length - 1] === '') cells.pop();
      if (cells.length > 0) rows.push({ number, cells });
      if (rows.length >= maxRows) parser.abort();
    },
  });
  return { rows, badQuoteAt };
}

/** The delimiter that sets a number apart in the most rows. */
function guessDelimiter(text: string): string {
  const scores = DELIMITERS.map((delimiter) => {
    const { rows } = splitRows(text, delimiter, SAMPLE_ROWS);
    const split = rows.filter(({ cells }) => cells.length > 1);
    return split.filter(({ cells }) => cells.some(parseAmount)).length + split.length / 100;
  });
  const best = Math.max(...scores);
  return DELIMITERS[scores.findIndex((score) => score >= best * 0.45)]!;
}

/** A spreadsheet that once had its whole grid formatted saves a million empty rows. */
function withoutEmptyEnd(text: string): string {
  let end = text.length;
  while (end > 0 && ' \t\r\n,;'.includes(text[end - 1]!)) end--;
  return text.slice(0, end);
}

/** Reads CSV, TSV or pasted rows, and stops after `maxRows`. */
export function readTable(text: string, maxRows: number): Reading<Row[]> {
  const lines = withoutEmptyEnd(text).replace(/\r\n?/g, '\n');
  const { rows, badQuoteAt } = splitRows(lines, guessDelimiter(lines.slice(0, 50_000)), maxRows);
  if (badQuoteAt) {
    const cause = 'A quotation mark is not closed, so the file may be cut short';
    return fail({ kind: 'invalid', where: `Row ${badQuoteAt}`, cause });
  }
  return rows.some(({ cells }) => cells.length > 1) ? succeed(rows) : fail({ kind: 'no-cars' });
}
