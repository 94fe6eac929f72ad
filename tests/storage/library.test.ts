import fc from 'fast-check';
import { openLibrary } from '@/storage/open-library';
import { LIMITS } from '@/yard/limits';
import { branchPlan } from '@/yard/plan';
import { makeLayout, makePlan, move, NOW, target } from '../support/yards';
import { onStatement } from './expo-sqlite';
import { cleanUp, countRows, open, openWith, relaunch, storedContents, withFile } from './harness';
import { layout, otherYard, plan, shuttle, without, yard } from './samples';

jest.mock('expo-sqlite', () => require('./expo-sqlite'));
afterEach(cleanUp);

function recordWrites() {
  const collections = [];
  onStatement((sql, [collection]) => sql.startsWith('REPLACE') && collections.push(collection));
  return collections;
}

test('saves show at once, keep their identity, and outlast a relaunch', async () => {
  const library = await open();
  library.saveLayout(layout);
  library.savePlan(plan);
  expect(library.state().plans.get(plan.id)).toBe(plan);
  await library.flush();
  expect(library.state().layouts.get(layout.id)).toBe(layout);
  expect((await library.loadPlans([plan.id]))[0]).toBe(plan);
  expect(await storedContents()).toEqual([yard]);
});

test('a launch lists plans without loading them, and loading leaves out the missing', async () => {
  await openWith(yard);
  const library = await relaunch();
  expect([...library.state().planEntries.values()]).toEqual([
    { id: 'plan', layoutId: 'layout', name: 'Morning local', createdAt: NOW },
  ]);
  expect(library.state().plans.size).toBe(0);
  expect(await library.loadPlans(['nothing', 'plan'])).toEqual([plan]);
});

test('any text and any length come back exactly', async () => {
  const text = fc.oneof(fc.string({ unit: 'binary' }), fc.constantFrom('\0', "'); --", '\ud83d'));
  const length = fc.integer({ min: 1, max: 100_000 });
  const samples = fc.sample(fc.tuple(text, length), { seed: 1, numRuns: 200 });
  const cars = samples.map(([label, mm], n) => ({
    id: `|${n}${label}`,
    label,
    length: mm,
    clearance: mm % 1001,
  }));
  const carIds = cars.map(({ id }) => id);
  const odd = {
    layout: makeLayout({ id: 'a|b "🚂"', tracks: { __a: 1, '|b.c': 2, 7: 3 } }),
    plans: [
      makePlan({
        layoutId: 'a|b "🚂"',
        start: { __a: carIds, 7: [] },
        moves: [move('__a', '|b.c', ...carIds)],
        targets: carIds.map((id, n) => target(id, '7', n % 3 || null)).reverse(),
        par: { moves: 3, proven: true },
        stepsRun: 1,
      }),
    ],
  };
  odd.layout.cars = cars;
  await (await open()).addAll([odd]);
  expect(await storedContents()).toEqual([odd]);
});

test('a move, or a step run, writes the plan alone and leaves the lists as they were', async () => {
  const library = await openWith(yard);
  const { planEntries, layouts, plans } = library.state();
  const written = recordWrites();
  const moved = shuttle(plans.get('plan'));
  library.savePlan(moved);
  await library.flush();
  library.savePlan({ ...moved, stepsRun: 1 });
  await library.flush();
  expect(written).toEqual(['plans-0', 'plans-0']);
  expect(library.state().planEntries).toBe(planEntries);
  expect(library.state().layouts).toBe(layouts);
});

test('fast taps coalesce, and the last one is what is stored', async () => {
  const library = await openWith(yard);
  const written = recordWrites();
  let latest = library.state().plans.get('plan');
  for (let tap = 0; tap < 50; tap++) library.savePlan((latest = shuttle(latest)));
  await library.flush();
  expect(written).toHaveLength(2);
  expect(await storedContents()).toEqual([{ layout, plans: [latest] }]);
});

test('layout and plan edits that depend on each other are written in order', async () => {
  const library = await openWith(yard);
  const wider = { ...layout, cars: [...layout.cars, { ...layout.cars[0], id: 'V' }] };
  const swapped = { ...plan, start: { A: ['X', 'V', 'Z'] } };
  library.savePlan(shuttle(plan));
  library.saveLayout(wider);
  library.savePlan(swapped);
  library.saveLayout(without(wider, 'Y'));
  expect(await storedContents()).toEqual([{ layout: without(wider, 'Y'), plans: [swapped] }]);
  expect(library.notices).toEqual([]);
});

test('a cleared target stays cleared, and a branch outlives its parent', async () => {
  const library = await openWith(yard);
  const branch = branchPlan(plan, 1, { id: 'branch', now: NOW });
  library.savePlan(branch);
  await library.flush();
  library.savePlan({ ...branch, targets: [] });
  library.deletePlan('plan');
  expect(await storedContents()).toEqual([{ layout, plans: [{ ...branch, targets: [] }] }]);
});

test('a late save brings back neither a deleted plan nor a deleted layout', async () => {
  const other = otherYard('other');
  const library = await openWith(yard, other);
  library.deletePlan('plan');
  library.deleteLayout('other');
  await library.flush();
  library.savePlan(shuttle(plan));
  library.savePlan(other.plans[0]);
  library.saveLayout(other.layout);
  expect([...library.state().planEntries.keys()]).toEqual([]);
  expect(await storedContents()).toEqual([{ layout, plans: [] }]);
});

test('a plan deleted while it loads stays deleted', async () => {
  await openWith(yard);
  const library = await relaunch();
  onStatement((sql, [collection]) => collection === 'targets-0' && library.deletePlan('plan'));
  expect(await library.loadPlans(['plan'])).toEqual([]);
  await library.flush();
  expect(library.state().planEntries.size).toBe(0);
});

test('a deleted layout can be imported again, without the plans it once had', async () => {
  const library = await openWith(yard);
  onStatement((sql, [collection]) => {
    if (sql.startsWith('REPLACE') && collection === 'plans-0') throw new Error('disk I/O error');
  });
  library.deleteLayout('layout');
  await library.flush();
  onStatement(() => {});
  await library.addAll([{ layout, plans: [] }]);
  library.saveLayout({ ...layout, name: 'Back again' });
  expect(await storedContents()).toEqual([
    { layout: { ...layout, name: 'Back again' }, plans: [] },
  ]);
});

test.each([
  ['a stored layout’s id', [otherYard('new'), yard]],
  ['a stored plan’s id', [{ ...otherYard('new'), plans: [{ ...plan, layoutId: 'new' }] }]],
  ['one id twice', [otherYard('new'), otherYard('new')]],
  [
    'an inconsistent plan',
    [{ ...otherYard('new'), layout: without(otherYard('new').layout, 'X') }],
  ],
])('an import with %s is refused whole', async (_, items) => {
  const library = await openWith(yard);
  await expect(library.addAll(items)).rejects.toThrow();
  expect([...library.state().layouts.keys()]).toEqual(['layout']);
  expect(await storedContents()).toEqual([yard]);
  expect(countRows()).toBe(5);
});

test('a plan that makes no sense on its layout is refused', async () => {
  const library = await openWith(yard);
  expect(() => library.savePlan({ ...plan, start: { A: ['Q'] } })).toThrow('not consistent');
  expect(await storedContents()).toEqual([yard]);
});

test('the file does not grow over repeated moves, edits and deletes', async () => {
  await openWith(yard);
  const pages = [];
  for (let round = 0; round < 6; round++) {
    const library = await relaunch();
    pages.push(withFile((file) => file.pragma('page_count', { simple: true })));
    expect(countRows()).toBe(5);
    for (let turn = 0; turn < 8; turn++) {
      await library.addAll([otherYard(`other-${round}-${turn}`)]);
      library.saveLayout({ ...layout, name: `Name ${turn}` });
      library.savePlan({ ...shuttle(plan), targets: [...plan.targets] });
      library.deleteLayout(`other-${round}-${turn}`);
    }
  }
  expect(pages[5]).toBeLessThanOrEqual(pages[2] + 2);
});

test('old generations are swept away while the app stays open', async () => {
  await (await openWith(yard)).close();
  jest.useFakeTimers();
  const library = await open();
  await jest.advanceTimersByTimeAsync(60_000);
  library.saveLayout({ ...layout });
  await library.flush();
  const rows = [countRows()];
  await jest.advanceTimersByTimeAsync(60_000);
  jest.useRealTimers();
  expect([...rows, countRows()]).toEqual([7, 5]);
});

test('no statement reads through a whole collection to find one layout’s or one id’s rows', async () => {
  await openWith(yard);
  const statements = new Map();
  onStatement((sql, values) => /(id IN|layout_id =)/.test(sql) && statements.set(sql, values));
  await storedContents();
  expect(statements.size).toBeGreaterThan(1);
  for (const [sql, values] of statements) {
    const [{ detail }] = withFile((file) => file.prepare(`EXPLAIN QUERY PLAN ${sql}`).all(values));
    expect(detail).toMatch(/^SEARCH documents .*id=\?/);
  }
});

test('a layout and a plan at the limits come back whole', async () => {
  const names = (prefix, count) => Array.from({ length: count }, (_, n) => `${prefix}${n}`);
  const carIds = ['X', ...names('car', LIMITS.cars - 1)];
  const trackIds = ['A', 'B', ...names('track', LIMITS.tracks - 2)];
  const big = {
    layout: makeLayout({
      tracks: Object.fromEntries(trackIds.map((id) => [id, 10_000])),
      cars: Object.fromEntries(carIds.map((id) => [id, [5, 1]])),
    }),
    plans: [
      makePlan({
        start: { A: carIds },
        moves: names('', LIMITS.steps).map((n) =>
          n % 2 ? move('B', 'A', 'X') : move('A', 'B', 'X'),
        ),
        targets: carIds.map((id) => target(id, 'B')),
      }),
    ],
  };
  await (await open()).addAll([big]);
  expect(await storedContents()).toEqual([big]);
});

test('a process has one library until it is closed, since RxDB refuses a second', async () => {
  const [first, second] = await Promise.all([openLibrary(), openLibrary()]);
  expect(second).toBe(first);
  await expect(open()).rejects.toMatchObject({ code: 'DB8' });
  first.saveLayout(layout);
  await first.close();
  const third = await openLibrary();
  expect(third).not.toBe(first);
  expect(third.store.getState().layouts.size).toBe(1);
  await third.close();
});

test('the platform hears of pending work, and once of the first data', async () => {
  const hooks = { onPendingChange: jest.fn(), onFirstData: jest.fn() };
  const library = await open(hooks);
  expect(hooks.onFirstData).not.toHaveBeenCalled();
  library.saveLayout(layout);
  library.savePlan(plan);
  expect(hooks.onPendingChange.mock.calls).toEqual([[true]]);
  await library.flush();
  expect(hooks.onPendingChange.mock.calls).toEqual([[true], [false]]);
  expect(hooks.onFirstData).toHaveBeenCalledTimes(1);
});
