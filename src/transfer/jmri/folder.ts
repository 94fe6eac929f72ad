import { fail, succeed, type Result } from '@/yard/result';
import type { Contents } from '../open';
import { MOST_JMRI_RECORDS, type FileRefusal, type Reading } from '../refusal';
import { readTable, type Row } from '../roster/table';
import { isJmriTable, readJmriTable } from './csv';
import type { Railway } from './railway';
import { readJmriXml } from './xml';

export interface OpenFile {
  name: string;
  contents: Reading<Contents>;
}

/** The cars of a CSV wait as rows, since they name their tracks and the XML may list those. */
type Part = Partial<Railway> & { rows?: Row[] };

const NEEDED = /^Operations(CarRoster|LocationRoster)?\.xml$/i;
const HOLDS_A_PART = /<(cars|locations|settings)[\s/>]/;
const SAMPLE_ROWS = 100;
const COPY = /\.bak$/i;

function readCarRows(text: string): Reading<Part> {
  const sample = readTable(text, SAMPLE_ROWS);
  if (!sample.ok || !isJmriTable(sample.value)) return succeed({});
  const rows = readTable(text, MOST_JMRI_RECORDS + 2);
  if (!rows.ok) return rows;
  const isTooLarge = rows.value.length > MOST_JMRI_RECORDS + 1;
  return isTooLarge
    ? fail({ kind: 'too-large-a-railway' })
    : succeed({ cars: [], rows: rows.value });
}

/** Only a file that the railway needs can fail. Any other just gives nothing. */
function readPart({ name, contents }: OpenFile, isAlone: boolean): Reading<Part> {
  const isNeeded = isAlone || NEEDED.test(name);
  if (!contents.ok) return isNeeded ? contents : succeed({});
  const { value } = contents;
  if (value.kind === 'table') return readCarRows(value.text);
  if (value.kind !== 'xml') return succeed({});
  const isOurs = value.text.includes('<operations-config') && HOLDS_A_PART.test(value.text);
  return isNeeded || isOurs ? readJmriXml(value.text) : succeed({});
}

/** JMRI's own files come first. Its `.bak` copies and exports only stand in for what is missing. */
function rankOf({ name, contents }: OpenFile): number {
  if (COPY.test(name)) return 2;
  return contents.ok && contents.value.kind === 'table' ? 1 : 0;
}

/** Makes one railway of the files of an `operations` folder, and names those that it had no use for. */
export function gatherRailway(
  files: readonly OpenFile[],
): Result<{ railway: Railway; passedOver: string[] }, FileRefusal> {
  const parts: Part = {};
  const sources = new Map<string, OpenFile>();
  for (const file of [...files].sort((a, b) => rankOf(a) - rankOf(b))) {
    const isCopy = COPY.test(file.name);
    if (isCopy && files.some(({ name }) => name === file.name.replace(COPY, ''))) continue;
    const part = readPart(file, files.length === 1);
    if (!part.ok && isCopy && files.length > 1) continue;
    if (!part.ok) return fail({ ...part.fault, fileName: file.name });
    const keys = Object.keys(part.value);
    const [rival] = keys.flatMap((key) => sources.get(key) ?? []);
    if (rival && rankOf(rival) < rankOf(file)) continue;
    if (rival) return fail({ kind: 'same-twice', names: [rival.name, file.name] });
    for (const key of keys) sources.set(key, file);
    Object.assign(parts, part.value);
  }
  if (sources.size === 0 && files.length > 1) return fail({ kind: 'mixed-kinds' });
  const { rows, locations: listed = [], ...stated } = parts;
  const { locations, ...fromRows } = rows ? readJmriTable(rows, listed) : { locations: listed };
  const used = new Set(sources.values());
  return succeed({
    railway: {
      ...{ cars: null, unit: null, scale: null, ...stated, ...fromRows },
      locations: locations.filter(({ tracks }) => tracks.length > 0),
    },
    passedOver: files.filter((file) => !used.has(file)).map(({ name }) => name),
  });
}
