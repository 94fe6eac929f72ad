import { copyFileSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { UPGRADES } from '@/records/upgrades';
import { readBackup, writeBackup } from '@/transfer/backup/backup';
import { makePlan, move, target } from '../support/yards';
import { RELEASED } from '../transfer/format-1';
import { failWrites, onStatement, pathOf } from './expo-sqlite';
import { FORMAT_2 } from './format-2';
import { cleanUp, countRows, open, openWith, storedContents, withFile } from './harness';
import { contentsOf, layout, plan, yard } from './samples';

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

// These files are what version 1.0.0 wrote. They never change: a new format gets a new folder.
const released = (name) => join(__dirname, 'format-1', name);
const install = () => copyFileSync(released('sqlite.db'), pathOf());

const countUnsealed = () =>
  withFile((file) =>
    file
      .prepare(
        `SELECT count(*) FROM documents WHERE collection NOT GLOB '_*' AND data ->> 'checksum' IS NULL`,
      )
      .pluck()
      .get(),
  );

test('a dump of format 1 opens whole', async () => {
  withFile((file) => file.exec(readFileSync(released('dump.sql'), 'utf8')));
  expect(await storedContents()).toEqual([{ layout, plans: [plan, waiting] }]);
});

test('a file of format 1 opens whole, gains checksums once, and keeps the older app out', async () => {
  install();
  const library = await open();
  expect(await contentsOf(library)).toEqual(RELEASED);
  expect(library.state().damaged.size).toBe(0);
  await library.close();
  expect([countRows(), countUnsealed()]).toEqual([14, 0]);
  expect(withFile((file) => file.pragma('user_version', { simple: true }))).toBe(2);
  const upgraded = readFileSync(pathOf());
  expect(await storedContents()).toEqual(RELEASED);
  expect(readFileSync(pathOf()).equals(upgraded)).toBe(true);
});

test('a file of format 1 opens when the upgrade cannot be written, and can be worked on', async () => {
  install();
  failWrites();
  const library = await open();
  const [first, twin] = await contentsOf(library);
  expect([first, twin]).toEqual(RELEASED);
  onStatement(() => {});
  const renamed = { ...twin.plans[0], name: 'Renamed' };
  library.savePlan(renamed);
  expect(await storedContents()).toEqual([first, { ...twin, plans: [renamed, twin.plans[1]] }]);
});

test('one upgrade reaches the records of a database and of a backup alike', async () => {
  const mark = (record) => ({ ...record, name: `Old ${record.name}` });
  const [step] = UPGRADES.splice(0, 1, { layout: mark, plan: mark });
  try {
    const marked = RELEASED.map((item) => ({
      layout: mark(item.layout),
      plans: item.plans.map(mark),
    }));
    install();
    expect(await storedContents()).toEqual(marked);
    expect(await storedContents()).toEqual(marked);
    expect(readBackup(readFileSync(released('backup.json'), 'utf8')).value).toEqual(marked);
    expect(readBackup(writeBackup(marked).value).value).toEqual(marked);
  } finally {
    UPGRADES[0] = step;
  }
});

test('a file and a backup of format 2 open whole', async () => {
  const written = (name) => join(__dirname, 'format-2', name);
  copyFileSync(written('sqlite.db'), pathOf());
  expect(await storedContents()).toEqual(FORMAT_2);
  expect(readBackup(readFileSync(written('backup.json'), 'utf8')).value).toEqual(FORMAT_2);
});

test('the fields of format 2 outlast a relaunch and a backup', async () => {
  await openWith(...FORMAT_2);
  expect(await storedContents()).toEqual(FORMAT_2);
  expect(readBackup(writeBackup(FORMAT_2).value).value).toEqual(FORMAT_2);
});

test('a field declared later needs no other change, and the database still opens', async () => {
  await (await openWith(yard)).close();
  // The same app, with `note` declared on every record.
  const sqlite = require('./expo-sqlite');
  jest.doMock('expo-sqlite', () => sqlite);
  jest.doMock('@/records/field', () => {
    const fields = jest.requireActual('@/records/field');
    const note = fields.optional(fields.plain(require('valibot').string()));
    return { ...fields, recordOf: () => (declared) => fields.recordOf()({ ...declared, note }) };
  });
  jest.resetModules();
  const later = { ...require('@/storage/open-library'), ...require('@/transfer/backup/backup') };
  const noted = (record) => ({ ...record, note: 'Kept' });
  const item = {
    layout: noted({ ...layout, tracks: layout.tracks.map(noted), cars: layout.cars.map(noted) }),
    plans: [noted({ ...plan, moves: plan.moves.map(noted), targets: plan.targets.map(noted) })],
  };
  const first = await later.openLibrary();
  expect(await contentsOf(first)).toEqual([yard]);
  first.saveLayout(item.layout);
  first.savePlan(item.plans[0]);
  await first.close();
  const second = await later.openLibrary();
  expect(await contentsOf(second)).toEqual([item]);
  await second.close();
  expect(later.readBackup(later.writeBackup([item]).value).value).toEqual([item]);
});
