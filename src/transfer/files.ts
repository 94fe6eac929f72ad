import { LIMITS } from '@/yard/limits';
import type { LayoutWithPlans } from '@/yard/plan';
import { fail, succeed, type Result } from '@/yard/result';
import { readBackup } from './backup/backup';
import { isJmriTable, readJmriTable } from './jmri/csv';
import type { Railway } from './jmri/railway';
import { readJmriXml } from './jmri/xml';
import type { Reading, Refusal } from './refusal';
import { readRoster, type Roster } from './roster/roster';
import { readTable, type Row } from './roster/table';

/** Decoded as UTF-8, with U+FFFD for whatever is not. */
export interface TextFile {
  name: string;
  text: string;
}

export type Found =
  | { kind: 'backup'; items: LayoutWithPlans[] }
  | { kind: 'roster'; roster: Roster }
  | { kind: 'jmri'; railway: Railway };

export type FileRefusal = Refusal & { fileName?: string };

type Kind = 'json' | 'xml' | 'table';

/** Asked before a file is read. Only a backup may be large. */
export function checkSize(name: string, size: number): Refusal | null {
  const bytes = /\.json$/i.test(name) ? LIMITS.backupBytes : LIMITS.rosterBytes;
  return size > bytes ? { kind: 'too-large', bytes } : null;
}

/** Goes by the contents, since files get renamed on their way to a phone. */
function kindOf(text: string): Reading<Kind> {
  const start = text.trimStart().slice(0, 200);
  if (!start) return fail({ kind: 'empty' });
  if (start.startsWith('PK\u0003\u0004')) return fail({ kind: 'workbook' });
  if (/^(%PDF|\{\\rtf|\uFFFDPNG|GIF8|\uFFFD{4}\u0000)/.test(start))
    return fail({ kind: 'other-kind' });
  if (/[\uFFFD\u0000]/.test(text)) return fail({ kind: 'not-utf8' });
  if (/^(\{\s*("|}|$)|\[\s*([{["]|]\s*$))/.test(start)) return succeed('json');
  return succeed(/^<(\?xml|!|operations-config|html|svg)/i.test(start) ? 'xml' : 'table');
}

function readJmriRows(text: string): Reading<Row[] | null> {
  const sample = readTable(text, 100);
  if (!sample.ok) return sample;
  return isJmriTable(sample.value) ? readTable(text, Infinity) : succeed(null);
}

function readRailway(files: readonly (TextFile & { kind: Kind })[]): Result<Railway, FileRefusal> {
  const parts: Partial<Railway> = {};
  let table: Row[] | undefined;
  for (const { name: fileName, text, kind } of files) {
    if (kind === 'json') return fail({ kind: 'mixed-kinds' });
    const reading = kind === 'xml' ? readJmriXml(text.trimStart()) : readJmriRows(text);
    if (!reading.ok) return fail({ ...reading.fault, fileName });
    const { value } = reading;
    if (!value) return fail({ kind: 'mixed-kinds' });
    if (Array.isArray(value)) table = value;
    const part = Array.isArray(value) ? { cars: [] } : value;
    if (Object.keys(part).some((key) => key in parts)) return fail({ kind: 'same-twice' });
    Object.assign(parts, part);
  }
  if (table) Object.assign(parts, readJmriTable(table, parts.locations ?? []));
  if (!parts.locations) return fail({ kind: 'needs-locations' });
  const locations = parts.locations.filter(({ tracks }) => tracks.length > 0);
  if (locations.length === 0) return fail({ kind: 'no-locations' });
  return succeed({ cars: null, unit: null, scale: null, ...parts, locations });
}

function readAlone(file: TextFile & { kind: Kind }): Result<Found, FileRefusal> {
  if (file.kind === 'json') {
    const backup = readBackup(file.text.trimStart());
    return backup.ok ? succeed({ kind: 'backup', items: backup.value }) : backup;
  }
  const railway = readRailway([file]);
  if (railway.ok) return succeed({ kind: 'jmri', railway: railway.value });
  if (file.kind === 'xml') return railway;
  // A JMRI roster whose cars are on no track is a spreadsheet like any other.
  const roster = readSpreadsheet(file);
  return roster.ok ? succeed({ kind: 'roster', roster: roster.value }) : roster;
}

/** For the Layout editor, which takes only cars. Pasted rows have no name. */
export function readSpreadsheet({ name, text }: TextFile): Result<Roster, FileRefusal> {
  const refuse = (refusal: Refusal) => fail({ ...refusal, fileName: name });
  if (text.length > LIMITS.rosterBytes)
    return refuse({ kind: 'too-large', bytes: LIMITS.rosterBytes });
  const kind = kindOf(text);
  if (!kind.ok) return refuse(kind.fault);
  if (kind.value !== 'table') return refuse({ kind: 'not-a-spreadsheet' });
  const roster = readRoster(text);
  return roster.ok ? roster : refuse(roster.fault);
}

/** Works out what the chosen files are, and reads them. */
export function readFiles(files: readonly TextFile[]): Result<Found, FileRefusal> {
  const known: (TextFile & { kind: Kind })[] = [];
  for (const file of files) {
    const kind = kindOf(file.text);
    if (!kind.ok) return fail({ ...kind.fault, fileName: file.name });
    known.push({ ...file, kind: kind.value });
  }
  const [first] = known;
  if (first && known.length === 1) {
    const found = readAlone(first);
    return found.ok ? found : fail({ fileName: first.name, ...found.fault });
  }
  const railway = readRailway(known);
  return railway.ok ? succeed({ kind: 'jmri', railway: railway.value }) : railway;
}
