import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { makePlan, move, target } from '../support/yards';
import { cleanUp, storedContents, withFile } from './harness';
import { layout, plan } from './samples';

jest.mock('expo-sqlite', () => require('./expo-sqlite'));
afterEach(cleanUp);

const waiting = makePlan({
  id: 'waiting',
  holdOnLead: true,
  start: { A: ['X', 'Y'], lead: ['Z'] },
  moves: [move('A', 'lead', 'X'), move('lead', 'B', 'X')],
  targets: [target('X', 'B', 1)],
  par: { moves: 2, proven: true },
  stepsRun: 1,
});

// The dump is what that version wrote. It never changes: a new format gets a new file.
test('a database of format version 1 opens whole', async () => {
  withFile((file) => file.exec(readFileSync(join(__dirname, 'format-1.sql'), 'utf8')));
  expect(await storedContents()).toEqual([{ layout, plans: [plan, waiting] }]);
});
