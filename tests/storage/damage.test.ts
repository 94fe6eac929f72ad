import fc from 'fast-check';
import { copyFileSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { DamagedFileError, NewerFormatError } from '@/storage/open-failures';
import { writeBackup } from '@/transfer/backup/backup';
import { RELEASED } from '../transfer/format-1';
import { pathOf } from './expo-sqlite';
import { cleanUp, countRows, open, openWith, relaunch, storedContents, withFile } from './harness';
import { contentsOf, layout, otherYard, plan, yard } from './samples';

jest.mock('expo-sqlite', () => require('./expo-sqlite'));
afterEach(cleanUp);

const other = otherYard('other');
const LAYOUT = { what: 'layout', id: 'layout', name: 'Mill Yard' };
const PLAN = { what: 'plan', id: 'plan', name: 'Morning local', layoutId: 'layout' };

const damagedIn = (library) => [...library.state().damaged.values()];

function spoil(collection, change) {
  const id = /plans|targets/.test(collection) ? 'plan*' : 'layout*';
  const sql = `UPDATE documents SET ${change} WHERE collection = ? AND id GLOB ? AND NOT deleted`;
  expect(withFile((file) => file.prepare(sql).run(`${collection}-0`, id).changes)).toBe(1);
}

const set = (path, value) => `data = json_set(data, '$.${path}', ${value})`;
const CUT_SHORT = 'data = substr(data, 1, 90)';

async function openSpoilt(collection, change) {
  await (await openWith(yard, other)).close();
  spoil(collection, change);
  return relaunch();
}

test.each([
  ['layouts', set('locoLengthCm', 16), LAYOUT],
  ['layouts', set('createdAt', "'yesterday'"), LAYOUT],
  ['layouts', set('generation', "'lost'"), LAYOUT],
  ['layouts', set('id', "'layoux'"), LAYOUT],
  ['layouts', `id = 'layoux', ${set('id', "'layoux'")}`, { ...LAYOUT, id: 'layoux' }, PLAN],
  ['layouts', `data = json_remove(data, '$.checksum')`, LAYOUT],
  ['layouts', CUT_SHORT, LAYOUT],
  ['layouts', 'deleted = 1', { ...LAYOUT, name: null }, PLAN],
  ['tracks', set('records[1].lengthCm', 101), LAYOUT],
  ['cars', CUT_SHORT, LAYOUT],
  ['plans', CUT_SHORT, PLAN],
  ['plans', set('name', 7), { ...PLAN, name: null }],
  ['plans', set('steps', `'{"ids":[],"steps":[]}'`), PLAN],
  ['plans', `layout_id = 'x', ${set('layoutId', "'x'")}`, { ...PLAN, layoutId: 'x' }],
  ['plans', `collection = 'plcns-0'`, { ...PLAN, name: null, layoutId: null }],
  ['targets', CUT_SHORT, PLAN],
  ['targets', set('records[1].targetOrder', 2), PLAN],
])('damage in %s (%s) is named, kept, and hides nothing else', async (where, change, ...named) => {
  const library = await openSpoilt(where, change);
  await library.checkPlans();
  expect(damagedIn(library)).toMatchObject(named);
  const rest = named[0].what === 'plan' ? [{ layout, plans: [] }, other] : [other];
  expect(await contentsOf(library)).toEqual(rest);
  expect(writeBackup(rest).ok).toBe(true);
  await library.close();
  expect(countRows()).toBe(12);
});

test.each([
  ['layouts', set('locoLengthCm', "'long'"), 'layout'],
  ['layouts', `id = 'layoux', ${set('id', "'layoux'")}`, 'layoux', 'plan', 'waiting'],
  ['tracks', set('records[0].id', "'not the lead'"), 'layout'],
  ['cars', set('records[1].id', "'X'"), 'layout'],
  ['plans', set('steps', `'{"ids":["A","B"],"steps":[[0,1,9]]}'`), 'plan'],
  ['plans', set('initialState', `'{"A":["Y","X","Z"]}'`), 'plan'],
  ['targets', CUT_SHORT, 'plan'],
])('damage in %s of format 1 (%s) is found with no checksum', async (where, change, ...ids) => {
  copyFileSync(join(__dirname, 'format-1/sqlite.db'), pathOf());
  spoil(where, change);
  const library = await open();
  expect(await contentsOf(library)).toContainEqual(RELEASED[1]);
  expect([...library.state().damaged.keys()]).toEqual(ids);
  await library.close();
  expect(countRows()).toBe(14);
});

test('a column whose stored name has changed case is still read', async () => {
  await (await openWith(yard)).close();
  writeFileSync(
    pathOf(),
    readFileSync(pathOf(), 'latin1').replace('layout_id', 'layoUt_id'),
    'latin1',
  );
  expect(await storedContents()).toEqual([yard]);
});

test('a damaged plan outlasts the delete of its layout, and so its undo', async () => {
  const library = await openSpoilt('targets', CUT_SHORT);
  library.deleteLayout('layout');
  expect(await storedContents()).toEqual([other]);
  expect(damagedIn(await relaunch())).toMatchObject([PLAN]);
});

test.each([
  ['layouts', CUT_SHORT],
  ['layouts', 'deleted = 1'],
  ['cars', CUT_SHORT],
])('damage in %s (%s) goes when discarded, and frees its ids', async (where, change) => {
  const library = await openSpoilt(where, change);
  await library.discardDamaged(damagedIn(library));
  expect(damagedIn(library)).toEqual([]);
  const next = await relaunch();
  expect([damagedIn(next), countRows()]).toEqual([[], 7]);
  await next.addAll([yard]);
  expect(await storedContents()).toEqual([yard, other]);
});

test.each([
  ['cut to nothing', () => writeFileSync(pathOf(), '')],
  ['deleted', () => rmSync(pathOf())],
  ['cleared of rows', () => withFile((file) => file.exec('DELETE FROM documents'))],
])('a file that was %s is reported until that is dismissed, and can be used', async (_, empty) => {
  await (await openWith(yard)).close();
  empty();
  expect((await relaunch()).state().wasEmptied).toBe(true);
  const library = await relaunch();
  expect(library.state().wasEmptied).toBe(true);
  await library.discardDamaged(damagedIn(library));
  const next = await relaunch();
  expect(next.state().wasEmptied).toBe(false);
  await next.addAll([yard]);
  expect(await storedContents()).toEqual([yard]);
});

test('a new install, or one whose last layout was deleted, is not taken for emptied', async () => {
  const library = await open();
  expect(library.state().wasEmptied).toBe(false);
  await library.addAll([{ layout, plans: [plan] }]);
  library.deleteLayout('layout');
  expect((await relaunch()).state().wasEmptied).toBe(false);
});

test('one bit flipped at each of 300 places loses and changes nothing in silence', async () => {
  await (await openWith(...RELEASED)).close();
  const whole = readFileSync(pathOf());
  // Most of a small file is empty space, where a flip would show nothing.
  const places = [...whole.keys()].filter((at) => whole[at] || whole[at - 1]);
  const flips = fc.tuple(fc.nat(places.length - 1), fc.nat(7));
  const outcomes = { whole: 0, named: 0, refused: 0 };
  for (const [place, bit] of fc.sample(flips, { seed: 10, numRuns: 300, unbiased: true })) {
    const bytes = Buffer.from(whole);
    bytes[places[place]] ^= 1 << bit;
    writeFileSync(pathOf(), bytes);
    const library = await open().catch((error) => {
      expect([DamagedFileError, NewerFormatError]).toContain(error.constructor);
      expect(readFileSync(pathOf()).equals(bytes)).toBe(true);
    });
    if (!library) {
      outcomes.refused++;
      continue;
    }
    const contents = await contentsOf(library);
    const shown = contents.flatMap((item) => [item.layout, ...item.plans]);
    const { damaged } = library.state();
    // The item that was hit is named, and nothing else is missing but a layout's own plans.
    const missing = RELEASED.flatMap((item) =>
      shown.some(({ id }) => id === item.layout.id) ? item.plans : [item.layout],
    ).filter((item) => !shown.some(({ id }) => id === item.id));
    expect(missing.length).toBeLessThanOrEqual(1);
    expect(damaged.size > 0).toBe(missing.length > 0);
    expect(RELEASED.flatMap((item) => [item.layout, ...item.plans])).toEqual(
      expect.arrayContaining(shown),
    );
    expect(writeBackup(contents).ok).toBe(true);
    await library.close();
    expect(withFile((file) => file.prepare('SELECT count(*) FROM documents').pluck().get())).toBe(
      14,
    );
    outcomes[damaged.size > 0 ? 'named' : 'whole']++;
  }
  expect(outcomes.named).toBeGreaterThan(outcomes.refused * 3);
}, 120_000);
