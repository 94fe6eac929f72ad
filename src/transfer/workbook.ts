import { strFromU8, strToU8, unzipSync, zipSync, type Unzipped } from 'fflate';
import readXlsxFile from 'read-excel-file/universal';
import { LIMITS } from '@/yard/limits';
import { fail, succeed } from '@/yard/result';
import type { Reading, Refusal } from './refusal';

export interface Worksheet {
  name: string;
  cells: string[][];
}

/** What holds the cells. Pictures and charts stay packed. */
const PARTS = /^xl\/(_rels\/workbook\.xml\.rels|[^/]+\.xml|worksheets\/[^/]+\.xml)$/;
const WORKSHEET = /^xl\/worksheets\//;
/** The part that gives away each other kind of archive. */
const OTHER_KINDS: [RegExp, Refusal][] = [
  [/^xl\/workbook\.bin$/, { kind: 'other-workbook', format: '.xlsb' }],
  [/^content\.xml$/, { kind: 'other-workbook', format: '.ods' }],
  [/\.iwa$|(^|\/)Index\.zip$/, { kind: 'other-workbook', format: '.numbers' }],
  [/^(word|ppt)\//, { kind: 'document' }],
];

/** A grid that was once formatted is saved with every blank cell and row. */
const BLANK_CELL = /<c [^<>]*\/>/g;
const BLANK_ROW = /<row [^<>]*(\/>|><\/row>)/g;
const ADDRESS = /\sr=["']([A-Z]*)(\d+)/g;
/** Enough for 1,000 cars in 100 columns, and quick to read on a phone. */
const MAX_TAGS = 450_000;
/** The reader fills in the blanks up to the farthest cell. */
const MAX_GRID = 2_000_000;

function unpack(bytes: Uint8Array): Reading<Unzipped> {
  const names: string[] = [];
  let size = 0;
  const parts = unzipSync(bytes, {
    filter({ name, originalSize }) {
      names.push(name);
      return PARTS.test(name) && (size += originalSize) <= LIMITS.rosterBytes;
    },
  });
  if (size > LIMITS.rosterBytes) return fail({ kind: 'unpacks-too-large' });
  if (parts['xl/workbook.xml']) return succeed(parts);
  const other = OTHER_KINDS.find(([part]) => names.some((name) => part.test(name)));
  return fail(other?.[1] ?? { kind: 'archive' });
}

function gridOf(sheet: string): number {
  let [rows, columns] = [0, 1];
  for (const [, letters, row] of sheet.matchAll(ADDRESS)) {
    let column = 0;
    for (const letter of letters!) column = column * 26 + parseInt(letter, 36) - 9;
    rows = Math.max(rows, Number(row));
    columns = Math.max(columns, column);
  }
  return rows * columns;
}

/**
 * The same workbook without its blanks, or null when it is too much to read. It is not compressed,
 * since the reader unpacks large parts in a web worker, which phones lack.
 */
function repack(parts: Unzipped): Uint8Array | null {
  let [tags, grid] = [0, 0];
  for (const [name, part] of Object.entries(parts)) {
    const isSheet = WORKSHEET.test(name);
    const whole = strFromU8(part);
    const xml = isSheet ? whole.replace(BLANK_CELL, '').replace(BLANK_ROW, '') : whole;
    tags += xml.split('<', MAX_TAGS + 1).length;
    if (tags > MAX_TAGS || (isSheet && (grid += gridOf(xml)) > MAX_GRID)) return null;
    if (xml.length < whole.length) parts[name] = strToU8(xml);
  }
  return zipSync(parts, { level: 0 });
}

/** Numbers lose the noise of binary fractions, as they do on a spreadsheet's screen. */
function textOf(value: unknown): string {
  if (typeof value === 'number') return String(Number(value.toPrecision(15)));
  return value instanceof Date ? (value.toJSON()?.slice(0, 10) ?? '') : String(value ?? '');
}

/** Reads a zip archive that may be an `.xlsx` workbook. */
export async function readWorkbook(bytes: Uint8Array): Promise<Reading<Worksheet[]>> {
  try {
    const parts = unpack(bytes);
    if (!parts.ok) return parts;
    const workbook = repack(parts.value);
    if (!workbook) return fail({ kind: 'too-many-cells' });
    const sheets = await readXlsxFile(workbook);
    // A sheet that is all chart comes with no data.
    return succeed(
      sheets.map(({ sheet, data = [] }) => ({
        name: sheet,
        cells: data.map((row) => row.map(textOf)),
      })),
    );
  } catch {
    return fail({ kind: 'cut-short' });
  }
}
