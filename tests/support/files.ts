/** Rosters saved as people's programs save them. */
import { TextDecoder } from '@exodus/bytes/encoding.js';
import { strToU8, zipSync } from 'fflate';

const WINDOWS_1252 = new TextDecoder('windows-1252').decode(Uint8Array.from(Array(256).keys()));

export const ENCODINGS: Record<string, (text: string) => Buffer> = {
  'utf-8': (text) => Buffer.from(text),
  'utf-8 with a mark': (text) => Buffer.from(`\uFEFF${text}`),
  'utf-16': (text) => Buffer.from(`\uFEFF${text}`, 'utf16le'),
  'utf-16be': (text) => Buffer.from(`\uFEFF${text}`, 'utf16le').swap16(),
  'windows-1252': (text) => Buffer.from([...text].map((sign) => WINDOWS_1252.indexOf(sign))),
};

export interface FileToSave {
  name?: string;
  /** It may be bytes already. */
  text: string | Uint8Array;
  encoding?: string;
}

export const saved = ({ name = 'cars.csv', text, encoding = 'utf-8' }: FileToSave) => ({
  name,
  bytes: new Uint8Array(typeof text === 'string' ? ENCODINGS[encoding]!(text) : text),
});

/** As JSON can carry it into the Hermes VM. */
export const forHermes = ({ name, bytes }: ReturnType<typeof saved>) => ({
  name,
  latin1: Buffer.from(bytes).toString('latin1'),
});

export const zipOf = (parts: Record<string, string>) =>
  zipSync(Object.fromEntries(Object.entries(parts).map(([name, text]) => [name, strToU8(text)])));

const escape = (text: string) => text.replace(/&/g, '&amp;').replace(/</g, '&lt;');
const letters = (at: number): string =>
  (at < 26 ? '' : letters(Math.floor(at / 26) - 1)) + (10 + (at % 26)).toString(36).toUpperCase();
const MAIN = 'xmlns="http://schemas.openxmlformats.org/spreadsheetml/2006/main"';
const RELATIONS = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';

export type Cell = string | number;

/**
 * An `.xlsx` of `{ Freight: [['SP 1', 14.5]] }`. A null sheet is a chart. `more` is XML for the end
 * of each sheet's rows.
 */
export function workbookOf(sheets: Record<string, Cell[][] | null>, more = '') {
  const strings = new Map();
  function cell(value: Cell, address: string) {
    if (value === '') return `<c r="${address}" s="0"/>`;
    if (typeof value === 'number') return `<c r="${address}"><v>${value}</v></c>`;
    if (!strings.has(value)) strings.set(value, strings.size);
    return `<c r="${address}" t="s"><v>${strings.get(value)}</v></c>`;
  }
  const row = (cells: Cell[], at: number) =>
    `<row r="${at + 1}">${cells.map((value, n) => cell(value, `${letters(n)}${at + 1}`)).join('')}</row>`;
  const each = <Part>(write: (name: string, n: number) => Part) =>
    Object.keys(sheets).map((name, at) => write(name, at + 1));
  const worksheets = each((name, n) => [
    `xl/worksheets/sheet${n}.xml`,
    `<worksheet ${MAIN}><sheetData>${(sheets[name] ?? []).map(row).join('')}${more}</sheetData></worksheet>`,
  ]);
  return zipOf({
    'xl/workbook.xml': `<workbook ${MAIN} xmlns:r="${RELATIONS}"><sheets>${each((name, n) => `<sheet name="${name}" sheetId="${n}" r:id="rId${n}"/>`).join('')}</sheets></workbook>`,
    'xl/_rels/workbook.xml.rels': `<Relationships>${each((name, n) => `<Relationship Id="rId${n}" Type="${RELATIONS}/${sheets[name] ? 'work' : 'chart'}sheet" Target="worksheets/sheet${n}.xml"/>`).join('')}</Relationships>`,
    'xl/sharedStrings.xml': `<sst ${MAIN}>${[...strings.keys()].map((text) => `<si><t>${escape(text)}</t></si>`).join('')}</sst>`,
    ...Object.fromEntries(worksheets),
  });
}
