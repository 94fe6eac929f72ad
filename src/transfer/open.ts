import type { LayoutWithPlans } from '@/yard/plan';
import { fail, succeed } from '@/yard/result';
import { fitBackup, readBackup } from './backup/backup';
import type { Reading, Refusal } from './refusal';
import type { Worksheet } from './workbook';

/** What a file holds. It goes by the contents, since files get renamed on their way to a phone. */
export type Contents =
  | { kind: 'backup'; items: LayoutWithPlans[] }
  | { kind: 'workbook'; sheets: Worksheet[] }
  | { kind: 'xml' | 'table'; text: string };

const START = 600;
const ZIP = /^PK\x03\x04/;
const SIGNATURES: [RegExp, Refusal][] = [
  [/^\xD0\xCF\x11\xE0/, { kind: 'other-workbook', format: '.xls' }],
  [/^(\xFF\xD8\xFF|\x89PNG|GIF8[79]a|RIFF[^]{4}WEBP|[^]{4}ftyp(hei|mif|avi))/, { kind: 'picture' }],
  [/^(%PDF|\{\\rtf)/, { kind: 'document' }],
];
const JSON_START = /^(\xEF\xBB\xBF)?\s*(\{\s*("|}|$)|\[\s*([{["]|]\s*$)|$)/;
const BACKUP_WITHIN = /\{\s*"format"\s*:/;
const XML_START = /^<(\?xml|!|operations-config|html|svg)/i;
const CONTROL = /[\0-\x08\x0E-\x19]/;

export function kindOfText(text: string): Reading<'json' | 'xml' | 'table'> {
  const start = text.trimStart().slice(0, START);
  if (!start) return fail({ kind: 'empty' });
  if (JSON_START.test(start)) return succeed('json');
  if (BACKUP_WITHIN.test(start)) return fail({ kind: 'text-before-backup' });
  if (CONTROL.test(start)) return fail({ kind: 'other-kind' });
  if (text.includes('\0')) return fail({ kind: 'cut-short' });
  return succeed(XML_START.test(start) ? 'xml' : 'table');
}

/** A backup counts only as the UTF-8 that it was written in. Any other reading just finds a cause. */
export async function openFile(whole: Uint8Array): Promise<Reading<Contents>> {
  const fitted = fitBackup(whole);
  if (!fitted.ok) return fitted;
  const bytes = fitted.value;
  const start = String.fromCharCode(...bytes.subarray(0, START));
  if (!start) return fail({ kind: 'empty' });
  const signature = SIGNATURES.find(([pattern]) => pattern.test(start));
  if (signature) return fail(signature[1]);
  // The libraries behind these two are large, and a launch needs neither.
  if (ZIP.test(start)) {
    const sheets = await (await import('./workbook')).readWorkbook(bytes);
    return sheets.ok ? succeed({ kind: 'workbook', sheets: sheets.value }) : sheets;
  }
  const { decodeText, decodeUtf8 } = await import('./text');
  const asWritten = JSON_START.test(start) ? decodeUtf8(bytes) : null;
  const text = asWritten ?? decodeText(bytes);
  if (text === null) return fail({ kind: 'other-kind' });
  const kind = kindOfText(text);
  if (!kind.ok) return kind;
  if (kind.value !== 'json') return succeed({ kind: kind.value, text });
  const backup = readBackup(text.trimStart());
  if (!backup.ok) return backup;
  return asWritten ? succeed({ kind: 'backup', items: backup.value }) : fail({ kind: 'not-utf8' });
}
