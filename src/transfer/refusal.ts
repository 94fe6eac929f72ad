import { quoted } from '@/wording/names';
import { LIMITS } from '@/yard/limits';
import type { Result } from '@/yard/result';

const HOLDER = { tracks: 'layout', joins: 'layout', spots: 'track', cars: 'layout', steps: 'plan' };

const megabytes = (bytes: number): string => `${bytes / 2 ** 20} MB`;

/** A railway may have more cars than any one of its yards. */
export const MOST_JMRI_RECORDS = 10_000;

const WANTED = 'a Shunting Planner backup, a spreadsheet of cars or a JMRI operations file';
const CAUSES = {
  empty: 'The file is empty.',
  unreadable: 'The file could not be opened. Choose it again.',
  'other-kind': `This is not ${WANTED}.`,
  picture: `This is a picture, not ${WANTED}.`,
  document: `This is a document, not ${WANTED}.`,
  archive: 'This is a zip archive. Unpack it, and choose the files in it.',
  prose: 'This is text, not a table of cars. A roster has a row for each car, with its label.',
  'no-cars': 'No cars were found. A roster has a row for each car, with its label.',
  'not-a-spreadsheet':
    'This is not a spreadsheet. Backups and JMRI’s tracks go through Import, on the home screen.',
  'not-utf8':
    'This backup was saved again in another encoding, which may have changed its names. Choose the original, or save it as UTF-8.',
  'text-before-backup':
    'Some text stands before the backup’s first “{”. Take it out, or choose the original.',
  'unpacks-too-large': `A workbook holds ${megabytes(LIMITS.rosterBytes)} at most once it is unpacked. Save the sheet of cars by itself.`,
  'too-many-cells': `It has far more rows or cells than ${LIMITS.cars} cars need. Copy the cars to a spreadsheet of their own.`,
  'too-large-a-railway': `A JMRI file holds ${MOST_JMRI_RECORDS} cars or tracks at most.`,
  'own-entities': 'The file declares XML entities of its own, which JMRI never does.',
  'no-locations':
    'No cars or tracks were found. JMRI keeps them in OperationsCarRoster.xml and OperationsLocationRoster.xml.',
  'mixed-kinds':
    'Only the files of one JMRI railway can be imported together. Choose a backup or a spreadsheet by itself.',
};
const WAYS_TO_SAVE = {
  '.ods': 'In LibreOffice, choose Save As, and save it as .xlsx or CSV.',
  '.xls': 'In Excel, choose Save As, and save it as .xlsx or CSV, with no password.',
  '.xlsb': 'In Excel, choose Save As, and save it as .xlsx or CSV.',
  '.numbers': 'In Numbers, choose Export, and save it as Excel (.xlsx) or CSV.',
};

/** Why a file cannot be imported, or a backup written. */
export type Refusal =
  | { kind: keyof typeof CAUSES }
  | { kind: 'other-workbook'; format: keyof typeof WAYS_TO_SAVE }
  | { kind: 'same-twice'; names: [string, string] }
  | { kind: 'too-large'; bytes: number }
  | { kind: 'too-many'; what: keyof typeof HOLDER; where?: string }
  | { kind: 'cut-short'; detail?: string }
  | { kind: 'newer-version'; version: number }
  | { kind: 'invalid'; where: string; cause: string };

export type FileRefusal = Refusal & { fileName?: string };

export type Reading<Value> = Result<Value, Refusal>;

export function describeRefusal(refusal: Refusal): string {
  switch (refusal.kind) {
    case 'other-workbook':
      return `The app cannot read ${refusal.format} files. ${WAYS_TO_SAVE[refusal.format]}`;
    case 'same-twice':
      return `${refusal.names.map(quoted).join(' and ')} hold the same part of a JMRI railway. Choose one of them.`;
    case 'too-large':
      return refusal.bytes === LIMITS.backupBytes
        ? `A backup holds ${megabytes(refusal.bytes)} at most.`
        : `A roster or a JMRI file holds ${megabytes(refusal.bytes)} at most.`;
    case 'too-many': {
      const { what, where = 'This' } = refusal;
      return `${where} has too many ${what}. A ${HOLDER[what]} holds ${LIMITS[what]} ${what} at most.`;
    }
    case 'cut-short':
      return `The file is cut short or damaged${refusal.detail ? `: ${refusal.detail}` : ''}.`;
    case 'newer-version':
      return `A newer version of the app wrote this backup (format ${refusal.version}). Update the app to open it.`;
    case 'invalid':
      return `${refusal.where}: ${refusal.cause}.`;
    default:
      return CAUSES[refusal.kind];
  }
}
