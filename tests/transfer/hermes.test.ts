import { readFileSync } from 'node:fs';
import { runOn } from '../../tools/hermes';
import { ALDER } from '../support/jmri';

test('every importer runs on the Hermes VM', () => {
  const sets = [
    [{ name: 'backup', text: readFileSync(require.resolve('./backup-1.json'), 'utf8') }],
    [{ name: 'roster', text: 'Wagen;Länge (in)\n"ÖBB 1";5½' }],
    ALDER,
  ];
  expect(
    runOn('hermes', require.resolve('./on-hermes'), sets).map((l) => JSON.parse(l).cars),
  ).toEqual([
    ['X: 123', 'Y: 120', 'Z: 120', 'W: 99'],
    ['ÖBB 1: 140'],
    ['B&O 000001: 140', 'STL&SF126873: 175', 'SP 4522: 140'],
  ]);
});
