/** Runs inside the Hermes VM: reads each set of files as far as its preview. */
import { readFiles } from '@/transfer/files';
import { jmriYard } from '@/transfer/jmri/yard';
import { firstChoices, previewRoster } from '@/transfer/roster/preview';

function carsIn(files) {
  const found = readFiles(files).value;
  if (found.kind === 'backup') return found.items[0].layout.cars;
  if (found.kind === 'roster') {
    const rows = previewRoster(found.roster, firstChoices(found.roster), []);
    return rows.flatMap(({ car }) => car ?? []);
  }
  const measure = { unit: 'ft', scale: 'HO' };
  return jmriYard(found.railway, found.railway.locations[0], measure).value.cars;
}

export function main(sets, print) {
  for (const files of sets) {
    const began = Date.now();
    const cars = carsIn(files).map(({ label, length }) => `${label}: ${length}`);
    print(JSON.stringify({ cars, ms: Date.now() - began }));
  }
}
