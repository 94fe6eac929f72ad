import { LIMITS } from '@/yard/limits';
import type { Result } from '@/yard/result';

type Limited = 'tracks' | 'cars' | 'steps';

/** Why a file cannot be imported, or a backup written. */
export type Refusal =
  | { kind: 'empty' | 'not-utf8' | 'workbook' | 'other-kind' | 'no-cars' | 'own-entities' }
  | {
      kind: 'needs-locations' | 'no-locations' | 'mixed-kinds' | 'same-twice' | 'not-a-spreadsheet';
    }
  | { kind: 'too-large'; bytes: number }
  | { kind: 'too-many'; what: Limited; where?: string }
  | { kind: 'cut-short'; detail?: string }
  | { kind: 'newer-version'; version: number }
  | { kind: 'invalid'; where: string; cause: string };

export type Reading<Value> = Result<Value, Refusal>;

const HOLDER: Record<Limited, string> = { tracks: 'layout', cars: 'layout', steps: 'plan' };
const megabytes = (bytes: number): string => `${bytes / 2 ** 20} MB`;

export function describeRefusal(refusal: Refusal): string {
  switch (refusal.kind) {
    case 'empty':
      return 'The file is empty.';
    case 'not-utf8':
      return 'The file is not UTF-8 text. Save it again as “CSV UTF-8”, or with the encoding UTF-8.';
    case 'workbook':
      return 'This is a workbook or a zip archive. Save the sheet as “CSV UTF-8”, or unpack the archive.';
    case 'other-kind':
      return 'This is not a Shunting Planner backup, a spreadsheet of cars or a JMRI operations file.';
    case 'not-a-spreadsheet':
      return 'This is not a spreadsheet. Backups and JMRI’s XML files go through Import, on the home screen.';
    case 'no-cars':
      return 'No cars were found. Each row needs a label and a length, separated by a comma, a semicolon or a tab.';
    case 'own-entities':
      return 'The file declares XML entities of its own, which JMRI never does.';
    case 'needs-locations':
      return 'The tracks are in OperationsLocationRoster.xml. Choose that file too.';
    case 'no-locations':
      return 'JMRI has no location with tracks in this file.';
    case 'mixed-kinds':
      return 'Only the files of one JMRI railway can be imported together. Choose a backup or a spreadsheet by itself.';
    case 'same-twice':
      return 'Two of the files hold JMRI’s cars, or two its locations. Choose one of each.';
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
  }
}
