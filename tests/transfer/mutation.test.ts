import fc from 'fast-check';
import { readFileSync } from 'node:fs';
import { writeBackup } from '@/transfer/backup/backup';
import { readFiles } from '@/transfer/files';
import { jmriYard } from '@/transfer/jmri/yard';
import { describeRefusal } from '@/transfer/refusal';
import { firstChoices, previewRoster } from '@/transfer/roster/preview';
import { ALDER } from '../support/jmri';
import { makeLayout, makePlan } from '../support/yards';

const alone = (text) => [{ name: 'file', text }];
const SAMPLES = {
  'a backup': alone(readFileSync(require.resolve('./backup-1.json'), 'utf8').replace(/\s+/g, ' ')),
  'a roster': alone('Cars\nRoad;Number;Length (in);Gap\nSP;4522;5 1/2;0,5\n"B&O";7;6;\nUP;1;7;1'),
  'a JMRI roster': alone('1,SP,Box,40,,,,,Yard,-,A\n2,UP,Tank,50,,,,,Yard,-,B\n3,GN,Box,40'),
  'JMRI’s XML': ALDER,
};
const SCRAPS = [...'"\',;<>&/{}[]-.09 \nXA', '', 'null', '1e99', '__proto__', '<car/>', '🚂'];

const edit = fc.tuple(fc.nat(), fc.nat(), fc.nat(6), fc.constantFrom(...SCRAPS));

/** All that each importer would store. */
function imported(found) {
  if (found.kind === 'backup') return found.items;
  if (found.kind === 'roster') {
    const rows = previewRoster(found.roster, { ...firstChoices(found.roster), scale: 'N' }, []);
    const cars = rows.flatMap(({ car }, at) => (car ? { ...car, id: `car${at}` } : []));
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

test.each(Object.entries(SAMPLES))('mutated, %s is refused in words or sound', (_, sample) => {
  const outcomes = new Set();
  const property = fc.property(fc.array(edit, { minLength: 1, maxLength: 3 }), (edits) => {
    const files = sample.map((file) => ({ ...file }));
    for (const [which, where, removed, scrap] of edits) {
      const file = files[which % files.length];
      const at = where % (file.text.length + 1);
      file.text = file.text.slice(0, at) + scrap + file.text.slice(at + removed);
    }
    const found = readFiles(files);
    outcomes.add(found.ok);
    if (found.ok) expect(writeBackup(imported(found.value)).fault).toBeUndefined();
    else expect(describeRefusal(found.fault)).toMatch(/^[A-Z“].{10,}\.$/s);
  });
  fc.assert(property, { seed: 9, numRuns: Number(process.env.RUNS ?? 500) });
  expect(outcomes.size).toBe(2);
});
