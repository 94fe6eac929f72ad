import { READY_MADE_TRACK_PLANS } from '@/puzzles/ready-made';
import { packSteps } from '@/storage/documents/packed-steps';
import { planArrivals } from '@/transfer/arrivals';
import { readBackup, writeBackup } from '@/transfer/backup/backup';
import { describeRefusal } from '@/transfer/refusal';
import { LOCO } from '@/yard/layout';
import { LIMITS } from '@/yard/limits';
import { duplicatePlan } from '@/yard/plan';
import { replayPlan } from '@/yard/replay';
import { setupOf, withinLayout } from '@/yard/setup/setup';
import { cleanUp, open, openWith, relaunch, storedContents } from '../storage/harness';
import { drive, runRound, standing } from '../support/track-plans';
import { makeLayout, makePlan, move, NOW, target } from '../support/yards';

jest.mock('expo-sqlite', () => require('../storage/expo-sqlite'));
afterEach(cleanUp);

const DOORS = [1, 2].map((door) => ({ id: `door${door}`, name: `Door ${door}` }));
const DETAILS = { Main: { keepClear: true }, Loop: { spots: DOORS, takes: ['tank', 'flat'] } };
const plain = runRound({ isFlipped: true });
const layout = { ...plain, tracks: plain.tracks.map((each) => ({ ...each, ...DETAILS[each.id] })) };
const plan = makePlan({
  start: standing({ West: 'X *', East: 'Y' }),
  moves: [drive('right', 'West Loop East', { Loop: 1 }), drive('left', 'East Main West')],
  targets: [
    { ...target('X', 'Loop'), spotId: 'door2' },
    { ...target('Y', 'West'), block: 1, fromRight: true },
    target(LOCO, 'West', 1),
  ],
});
const station = { layout, plans: [plan] };

const restored = (items) => readBackup(writeBackup(items).value).value;
const fateOf = (item, items) =>
  planArrivals([item], { items, damagedIds: [] }, () => 'new')[0].fate;

test('track plans come whole through a backup and the database', async () => {
  const copy = duplicatePlan(plan, { id: 'plan2', now: NOW });
  const readyMade = READY_MADE_TRACK_PLANS.map((yard, index) => {
    let count = 0;
    const built = yard.build(() => ({ id: `ready${index}-${count++}`, now: NOW }));
    return { layout: built.layout, plans: [built.plan] };
  });
  const items = [{ layout, plans: [plan, copy] }, ...readyMade];
  expect(replayPlan(layout, plan).fault).toBeNull();
  await (await open()).addAll(restored(items));
  expect(await storedContents()).toEqual(items);
});

test('a plan of the most drives takes under 20 bytes a step, and opens whole', async () => {
  const ids = { West: 'w'.repeat(36), Loop: 'l'.repeat(36), East: 'e'.repeat(36) };
  const there = drive('right', 'West Loop East', { Loop: 1 });
  const back = drive('left', 'East Loop West', { East: 0 });
  const moves = Array.from({ length: LIMITS.steps }, (_, at) => (at % 2 ? back : there));
  const text = JSON.stringify({ ...plan, moves, start: standing({ West: 'X *' }), targets: [] });
  const long = JSON.parse(text.replace(/West|Loop|East/g, (name) => ids[name]));
  expect(packSteps(long.moves).length).toBeLessThan(20 * LIMITS.steps);
  const item = { layout, plans: [JSON.parse(text)] };
  await openWith(item);
  expect(await storedContents()).toEqual([item]);
});

test('a plan over a join that has gone is restored, and needs review', () => {
  const [item] = restored([{ layout: { ...layout, joins: layout.joins.slice(1) }, plans: [plan] }]);
  expect(replayPlan(item.layout, item.plans[0]).fault).toMatchObject({
    step: 2,
    cause: { kind: 'not-joined' },
  });
});

test('a track plan is already there only with the same joins, drives and spots', () => {
  const renumbered = JSON.stringify(station)
    .replace(/(?<!"name":)"(West|Main|Loop|East)"/g, '"id-$1"')
    .replaceAll('door', 'gate');
  expect(fateOf(JSON.parse(renumbered), [station])).toBe('skipped');
  const withPlan = (change) => ({ layout, plans: [{ ...plan, ...change }] });
  const others = [
    { ...station, layout: { ...layout, joins: layout.joins.slice(1) } },
    { ...station, layout: { ...layout, isFlipped: undefined } },
    withPlan({ moves: [plan.moves[0], drive('left', 'East Loop West')] }),
    withPlan({ moves: [drive('right', 'West Loop East', { West: 1 }), plan.moves[1]] }),
    withPlan({ targets: plan.targets.with(0, { ...plan.targets[0], spotId: 'door1' }) }),
  ];
  expect(others.map((item) => fateOf(item, [station]))).toEqual(others.map(() => 'copied'));
});

const join = (leftTrackId, rightTrackId) => ({ leftTrackId, rightTrackId });

test.each([
  [({ joins }) => joins.push(join('East', 'Q')), 'A join leads to “Q”, and no track has that id'],
  [({ joins }) => joins.push(join('lead', 'West')), 'A join leads to “lead”'],
  [({ joins }) => joins.push(join('West', 'Loop')), 'West is joined to Loop twice'],
  [({ joins }) => joins.push(join('East', 'East')), 'East is joined to itself'],
  [(it) => (it.joins = Array(401).fill(it.joins[0])), 'A layout holds 400 joins at most'],
  [(it) => (it.tracks = []), 'A track plan needs at least one track'],
  [(it) => (it.leadLengthCm = 60), 'A layout with joins has no lead'],
  [(it) => delete it.joins, 'leadLengthCm: Must be from 0.1 to 10000'],
  [(it) => Object.assign(it, { joins: undefined, leadLengthCm: 9 }), 'Only a layout with joins'],
  [({ tracks }) => (tracks[2].spots[1].id = 'door1'), 'Two spots on Loop have the id “door1”'],
  [({ tracks }) => (tracks[2].spots[1].name = 'door 1'), 'spots on Loop have the name “door 1”'],
  [({ tracks }) => (tracks[2].spots = Array(21).fill(DOORS[0])), 'A track holds 20 spots at most'],
  [({ tracks }) => (tracks[2].takes = ['crane']), 'takes 1: This must be "boxcar" or'],
  [(_, { targets }) => (targets[0].spotId = 'door3'), 'Car X is sent to a spot that its target'],
  [(_, { targets }) => (targets[0].block = 1), 'Car X may have only one of an order, a block'],
  [(_, { targets }) => (targets[2].targetOrder = 2), 'The locomotive’s target may have order 1'],
  [(_, { initialState }) => initialState.East.push(LOCO), 'The locomotive stands in two places'],
  [(_, { initialState }) => initialState.West.pop(), 'The locomotive has a target but is not in'],
  [(_, { steps }) => (steps[0].leave = { Loop: 2 }), 'Step 1 cannot be made'],
  [(_, { steps }) => (steps[1].line = ['East', 'Q']), 'no track with the id “Q”'],
  [(_, { steps }) => (steps[1].line = []), 'A move runs over two tracks or more'],
  [
    (_, { steps }) => (steps[0] = { fromTrackId: 'West', toTrackId: 'East', carIds: ['X'] }),
    'Step 1 cannot be made',
  ],
])('bad track plan %# is refused with its cause', (spoil, cause) => {
  const file = JSON.parse(writeBackup([station]).value);
  spoil(file.layouts[0], file.layouts[0].plans[0]);
  expect(describeRefusal(readBackup(JSON.stringify(file)).fault)).toContain(cause);
});

test.each([
  ['no tracks', { tracks: [], joins: [] }],
  ['a join to nowhere', { joins: [{ left: 'West', right: 'Q' }] }],
  ['a track joined to itself', { joins: [{ left: 'West', right: 'West' }] }],
])('a stored track plan with %s is reported, and hides nothing else', async (_, change) => {
  const other = { layout: makeLayout({ id: 'other' }), plans: [] };
  (await openWith(other)).saveLayout({ ...layout, ...change });
  expect([...(await relaunch()).state().damaged.values()]).toMatchObject([{ id: 'layout' }]);
  expect(await storedContents()).toEqual([other]);
});

describe('a spot that a plan uses', () => {
  const yard = makeLayout();
  const withSpots = (spots) => ({
    ...yard,
    tracks: yard.tracks.with(1, { ...yard.tracks[1], spots }),
  });
  const targets = [{ ...target('X', 'B'), spotId: 'door2' }];
  const item = {
    layout: withSpots(DOORS),
    plans: [makePlan({ targets, moves: [move('A', 'B', 'X')] })],
  };

  test('stays, and a save without it becomes a copy', async () => {
    (await openWith(item)).saveLayout(withSpots(DOORS.slice(0, 1)));
    const stored = await storedContents();
    expect(stored).toContainEqual(item);
    expect(stored.map((each) => each.layout.name).sort()).toEqual([
      'Mill Yard',
      'Mill Yard (copy)',
    ]);
  });

  test('gives way to its track in an unsaved setup, once it has gone', () => {
    const setup = setupOf(item.layout, item.plans[0]);
    expect(withinLayout(yard, setup).targets).toEqual([target('X', 'B')]);
    expect(withinLayout(item.layout, setup).targets).toEqual(targets);
  });
});
