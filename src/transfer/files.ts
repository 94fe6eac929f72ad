import { LIMITS } from '@/yard/limits';
import type { LayoutWithPlans } from '@/yard/plan';
import { fail, succeed, type Result } from '@/yard/result';
import { isJmriTable } from './jmri/csv';
import { gatherRailway, type OpenFile } from './jmri/folder';
import type { Railway } from './jmri/railway';
import { rosterOfRailway } from './jmri/roster';
import { kindOfText, openFile, type Contents } from './open';
import type { FileRefusal, Reading, Refusal } from './refusal';
import { MAX_ROWS, readRoster, type Roster } from './roster/roster';
import { readTable, rowsOf, type Row } from './roster/table';

/** It is read only if its size allows. */
export interface SourceFile {
  name: string;
  size: number;
  bytes(): Promise<Uint8Array>;
}

/** A table that holds cars, if perhaps too many. Only a workbook has several, or names them. */
export interface Sheet {
  name: string;
  roster: Reading<Roster>;
}

export type Found =
  | { kind: 'backup'; items: LayoutWithPlans[] }
  | { kind: 'roster'; sheets: Sheet[]; isFromJmri?: boolean }
  | { kind: 'jmri'; railway: Railway; passedOver: string[] };

/** Only a backup may be large. */
function checkSize(name: string, size: number): Refusal | null {
  const isBackup = /\.json$/i.test(name);
  if (size <= (isBackup ? LIMITS.format1BackupBytes : LIMITS.rosterBytes)) return null;
  return { kind: 'too-large', bytes: isBackup ? LIMITS.backupBytes : LIMITS.rosterBytes };
}

function withCars(all: readonly Sheet[]): Reading<Sheet[]> {
  const sheets = all.filter(({ roster }) => roster.ok || roster.fault.kind === 'too-many');
  if (sheets.some(({ roster }) => roster.ok)) return succeed(sheets);
  const roster = (sheets[0] ?? all[0])?.roster;
  return roster?.ok === false ? roster : fail({ kind: 'no-cars' });
}

const sheetsOf = (tables: readonly { name: string; rows: readonly Row[] }[]): Reading<Sheet[]> =>
  withCars(tables.map(({ name, rows }) => ({ name, roster: readRoster(rows) })));

const asRoster = (sheets: Reading<Sheet[]>, isFromJmri?: boolean): Reading<Found> =>
  sheets.ok ? succeed({ kind: 'roster', sheets: sheets.value, isFromJmri }) : sheets;

function readJmri(files: readonly OpenFile[]): Result<Found, FileRefusal> {
  const gathered = gatherRailway(files);
  if (!gathered.ok) return gathered;
  const { railway } = gathered.value;
  if (railway.locations.length > 0) return succeed({ kind: 'jmri', ...gathered.value });
  if (!railway.cars) return fail({ kind: 'no-locations' });
  return asRoster(withCars([{ name: '', roster: rosterOfRailway(railway) }]), true);
}

function readAlone(file: OpenFile, isForRoster: boolean): Result<Found, FileRefusal> {
  if (!file.contents.ok) return file.contents;
  const contents = file.contents.value;
  if (contents.kind === 'backup') return succeed(contents);
  if (contents.kind === 'xml') return readJmri([file]);
  if (contents.kind === 'workbook') {
    return asRoster(
      sheetsOf(contents.sheets.map(({ name, cells }) => ({ name, rows: rowsOf(cells) }))),
    );
  }
  const rows = readTable(contents.text, MAX_ROWS + 1);
  if (!rows.ok) return rows;
  // JMRI's cars are a spreadsheet like any other, unless they stand on tracks.
  const jmri = !isForRoster && isJmriTable(rows.value) ? readJmri([file]) : null;
  if (jmri?.ok && jmri.value.kind === 'jmri') return jmri;
  return asRoster(sheetsOf([{ name: '', rows: rows.value }]));
}

async function contentsOf({ name, size, bytes }: SourceFile): Promise<Reading<Contents>> {
  const tooLarge = checkSize(name, size);
  if (tooLarge) return fail(tooLarge);
  const read = await bytes();
  // Some of Android's providers give no size beforehand.
  const refusal = checkSize(name, read.length);
  return refusal ? fail(refusal) : openFile(read);
}

const open = async (file: SourceFile): Promise<OpenFile> => ({
  name: file.name,
  contents: await contentsOf(file).catch(() => fail({ kind: 'unreadable' } as const)),
});

/** Works out what the chosen files are, and reads them. */
export async function readFiles(files: readonly SourceFile[]): Promise<Result<Found, FileRefusal>> {
  const opened: OpenFile[] = [];
  for (const file of files) opened.push(await open(file));
  const [first] = opened;
  if (!first || opened.length > 1) return readJmri(opened);
  const found = readAlone(first, false);
  return found.ok ? found : fail({ ...found.fault, fileName: first.name });
}

/** For the Layout editor, which takes only rows. */
export async function readSpreadsheet(file: SourceFile): Promise<Result<Sheet[], FileRefusal>> {
  const found = readAlone(await open(file), true);
  if (found.ok && found.value.kind === 'roster') return succeed(found.value.sheets);
  return fail({ ...(found.ok ? { kind: 'not-a-spreadsheet' } : found.fault), fileName: file.name });
}

export function readPasted(text: string): Reading<Sheet[]> {
  const refusal = checkSize('', text.length);
  const kind = refusal ? fail(refusal) : kindOfText(text);
  if (!kind.ok) return kind;
  if (kind.value !== 'table') return fail({ kind: 'not-a-spreadsheet' });
  const rows = readTable(text, MAX_ROWS + 1);
  return rows.ok ? sheetsOf([{ name: '', rows: rows.value }]) : rows;
}
