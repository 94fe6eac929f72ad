import { parse } from 'papaparse';
import { parseAmount } from '@/yard/convert';
import { fail, succeed } from '@/yard/result';
import type { Reading, Refusal } from '../refusal';
import { unguard } from './formulas';

/** A row that is not empty. `number` counts from 1, as a spreadsheet does. */
export interface Row {
  number: number;
  cells: readonly string[];
  /** Two stray quotation marks seem to have made one cell of the rows between them. */
  swallowsRows?: boolean;
}

interface Line {
  number: number;
  text: string;
}

const DELIMITERS = ['\t', ';', '|', ','];
const SAMPLE_LINES = 60;
/** Columns past this are not looked at. */
const MAX_COLUMNS = 100;
const MAX_CELLS = 1_000_000;
const LONGEST_LINE = 200_000;
/** Notes may run over several lines. */
const MAX_LINES = 50_000;

/** After a space, a quote does not open a field, so it is still there. */
const cleanCell = (cell: string): string => unguard(cell.replace(/^ +"(.*)" *$/, '$1').trim());

function cleanCells(all: readonly string[]): string[] {
  const cells = all.slice(0, MAX_COLUMNS).map(cleanCell);
  while (cells[cells.length - 1] === '') cells.pop();
  return cells;
}

/** The rows of a worksheet. */
export const rowsOf = (grid: readonly string[][]): Row[] =>
  grid
    .map((cells, at) => ({ number: at + 1, cells: cleanCells(cells) }))
    .filter(({ cells }) => cells.length > 0);

/** A spreadsheet that once had its whole grid formatted saves millions of empty rows and cells. */
function filledLines(text: string): Line[] {
  const lines: Line[] = [];
  let [number, start, at] = [1, 0, 0];
  for (const match of text.matchAll(/[^\s,;|][^\r\n]*/g)) {
    for (; at < match.index; at++) {
      const code = text.charCodeAt(at);
      if (code !== 10 && code !== 13) continue;
      if (code === 13 || text.charCodeAt(at - 1) !== 13) number++;
      start = at + 1;
    }
    at += match[0].length;
    let end = at;
    while (/^[,;\t]{20}$/.test(text.slice(end - 20, end))) end -= 19;
    if (lines.push({ number, text: text.slice(start, end) }) === MAX_LINES) break;
  }
  return lines;
}

/** `"Overnight" scheme` begins with a quote, but is no quoted cell. */
function quoteStrays(line: string, delimiter: string): string {
  const d = `[${delimiter}]`;
  const stray = new RegExp(`(^|${d})("[^"${delimiter}]*"(?!"| *(${d}|$))[^${delimiter}]*)`, 'g');
  return line.replace(stray, (_, before, cell) => `${before}"${cell.replace(/"/g, '""')}"`);
}

interface Split {
  rows: Row[];
  refusal?: Refusal;
}

function splitRows(lines: readonly Line[], delimiter: string, maxRows: number): Split {
  const split: Split = { rows: [] };
  let [line, innerLines, cellCount] = [0, 0, 0];
  parse<string[]>(lines.map(({ text }) => text).join('\n'), {
    delimiter,
    newline: '\n',
    fastMode: false,
    step({ data, errors }, parser) {
      const first = lines[line]?.number ?? 0;
      const number = first - innerLines;
      const inner = data.flatMap((cell) => (cell.includes('\n') ? cell.split('\n').slice(1) : []));
      line += 1 + inner.length;
      innerLines += (lines[line - 1]?.number ?? first) - first;
      const cells = cleanCells(data);
      const isRow = (text: string): boolean => text.split(delimiter).length >= data.length;
      if (cells.length > 0) split.rows.push({ number, cells, swallowsRows: inner.some(isRow) });
      if (errors.length > 0) {
        const cause = 'A quotation mark is not closed, so the file may be cut short';
        split.refusal ??= { kind: 'invalid', where: `Row ${number}`, cause };
      }
      if ((cellCount += data.length) > MAX_CELLS) split.refusal = { kind: 'too-many-cells' };
      if (split.rows.length >= maxRows || cellCount > MAX_CELLS) parser.abort();
    },
  });
  return split;
}

function splitLoosely(lines: readonly Line[], delimiter: string, maxRows: number): Split {
  const split = splitRows(lines, delimiter, maxRows);
  if (split.refusal?.kind !== 'invalid') return split;
  const quoted = lines.map((line) => ({ ...line, text: quoteStrays(line.text, delimiter) }));
  return splitRows(quoted, delimiter, maxRows);
}

/** The one that splits most rows and sets numbers apart. With a space after it, it may be prose. */
function guessDelimiter(lines: readonly Line[]): string {
  const sample = lines
    .slice(0, SAMPLE_LINES)
    .map((line) => ({ ...line, text: line.text.slice(0, 1000) }));
  function scoreOf(delimiter: string): number {
    const split = splitLoosely(sample, delimiter, Infinity).rows.filter(
      ({ cells }) => cells.length > 1,
    );
    const isTight = sample.some(({ text }) => new RegExp(`[${delimiter}][^ ]`).test(text));
    return (
      split.length * (isTight ? 1 : 0.2) +
      split.filter(({ cells }) => cells.some(parseAmount)).length
    );
  }
  // A comma counts for less, since it is also the decimal separator in files that use the others.
  const scores = DELIMITERS.map((each) => scoreOf(each) * (each === ',' ? 0.45 : 1));
  return DELIMITERS[scores.indexOf(Math.max(...scores))]!;
}

/** Reads CSV, TSV or pasted rows, and stops after `maxRows`. */
export function readTable(text: string, maxRows: number): Reading<Row[]> {
  const lines = filledLines(text);
  if (lines.some((line) => line.text.length > LONGEST_LINE)) return fail({ kind: 'other-kind' });
  const { rows, refusal } = splitLoosely(lines, guessDelimiter(lines), maxRows);
  if (refusal) return fail(refusal);
  const isUnfinished = lines.length === MAX_LINES && rows.length < maxRows;
  return isUnfinished ? fail({ kind: 'too-many-cells' }) : succeed(rows);
}
