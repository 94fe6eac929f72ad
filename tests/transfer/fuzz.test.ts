import fc from 'fast-check';
import { unzipSync, zipSync } from 'fflate';
import { readFileSync } from 'node:fs';
import { writeBackup } from '@/transfer/backup/backup';
import { readFiles } from '@/transfer/files';
import { jmriYard } from '@/transfer/jmri/yard';
import { describeRefusal } from '@/transfer/refusal';
import { outcomeOf } from '@/transfer/roster/outcome';
import { saved, workbookOf } from '../support/files';
import { ALDER } from '../support/jmri';
import { makeLayout, makePlan } from '../support/yards';
import { sourceOf } from './read';

const ROSTER =
  'Cars\nRoad;Number;Länge (in);Gap\nSP;4522;5 1/2;0,5\n"B&O";7;6;\nUP;1;7;1\nTotal;;18,5';
const WORKBOOK = workbookOf({ A: ROSTER.split('\n').map((row) => row.split(';')) });
const alone = (text, encoding) => [saved({ text, encoding })];
const asParts = (zip) => Object.entries(unzipSync(zip)).map(([name, bytes]) => ({ name, bytes }));
const zipped = (parts) =>
  alone(zipSync(Object.fromEntries(parts.map(({ name, bytes }) => [name, bytes]))));

/** Each with what makes files of it once it is edited. */
const SAMPLES = [
  [
    'a backup',
    alone(readFileSync(require.resolve('./backup-1.json'), 'utf8').replace(/\s+/g, ' ')),
  ],
  ['a roster', alone(ROSTER)],
  ['a roster in UTF-16', alone(ROSTER, 'utf-16')],
  ['a roster with no headings', alone('Southern Pacific,4522,40,2\nSouthern Pacific,452,50,1')],
  ['a workbook', alone(WORKBOOK)],
  ['a workbook’s XML', asParts(WORKBOOK), zipped],
  ['a JMRI roster', alone('1,SP,Box,40,,,,,Yard,-,A\n2,UP,Tank,50,,,,,Yard,-,B\n3,GN,Box,40')],
  ['JMRI’s XML', ALDER.map(saved)],
].map(([name, files, pack = (same) => same]) => ({ name, files, pack }));

const SCRAPS = [
  ...'"\',;<>&/{}[]-.09 \n\t\0XA',
  '',
  'null',
  '1e99',
  '99999999',
  '__proto__',
  '<car/>',
  '🚂',
];
const scrap = fc.oneof(
  fc.constantFrom(...SCRAPS).map((text) => Buffer.from(text)),
  fc.uint8Array({ maxLength: 3 }),
);
const place = fc.noBias(fc.nat());
const edits = fc.array(fc.tuple(place, place, fc.nat(6), scrap), { minLength: 1, maxLength: 3 });

/** Gives any of the replies on offer, and fails if the questions do not end. */
function carsIn(sheets, choice) {
  let answers = { lengths: { 'length ': '12' } };
  for (let asked = 0; asked < 10; asked++) {
    const { question, added, table } = outcomeOf(sheets, answers);
    if (!question) return table.settled.subject === 'car' ? added : [];
    expect(question.replies).not.toEqual([]);
    answers = {
      ...answers,
      ...question.replies[(choice >> asked) % question.replies.length].answers,
    };
  }
  throw new Error('The questions never end');
}

/** All that each importer would store. */
function imported(found, choice) {
  if (found.kind === 'backup') return found.items;
  if (found.kind === 'roster') {
    const cars = carsIn(found.sheets, choice).map((car, at) => ({ ...car, id: `car${at}` }));
    return [{ layout: { ...makeLayout(), cars }, plans: [] }];
  }
  return found.railway.locations.flatMap((location, at) => {
    const { value: yard } = jmriYard(found.railway, location, { unit: 'ft', scale: 'HO' });
    if (!yard) return [];
    const tracks = yard.tracks.map((track) => ({ ...track, length: track.length ?? 500 }));
    const layout = { ...makeLayout(), id: `layout${at}`, tracks, cars: yard.cars };
    const { start, targets } = yard;
    return { layout, plans: [makePlan({ id: `plan${at}`, layoutId: layout.id, start, targets })] };
  });
}

test.each(SAMPLES)('damaged, $name is refused in words or is sound', async ({ files, pack }) => {
  const outcomes = new Set();
  const property = fc.asyncProperty(edits, place, async (changes, choice) => {
    const edited = files.map((file) => ({ ...file }));
    for (const [which, where, removed, added] of changes) {
      const file = edited[which % edited.length];
      const at = where % (file.bytes.length + 1);
      const pieces = [file.bytes.subarray(0, at), added, file.bytes.subarray(at + removed)];
      file.bytes = new Uint8Array(Buffer.concat(pieces));
    }
    const found = await readFiles(pack(edited).map(sourceOf));
    outcomes.add(found.ok);
    if (found.ok) return expect(writeBackup(imported(found.value, choice)).fault).toBeUndefined();
    // That is what an exception would be reported as.
    expect(found.fault.kind).not.toBe('unreadable');
    expect(describeRefusal(found.fault)).toMatch(/^[A-Z“].{10,}\.$/s);
  });
  await fc.assert(property, { seed: 9, numRuns: Number(process.env.RUNS ?? 120) });
  expect(outcomes.size).toBe(2);
});
