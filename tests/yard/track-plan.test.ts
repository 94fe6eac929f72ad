import { describeBlocked, describePlanFault } from '@/wording/faults';
import { findInconsistency } from '@/yard/consistency';
import { LOCO } from '@/yard/layout';
import { measurePlan } from '@/yard/metrics';
import { replayPlan } from '@/yard/replay';
import { applyMoves, DEFAULT_RULES, firstEndOf, freeOn, isInReach } from '@/yard/rules';
import { sameState, straddledTracks } from '@/yard/state';
import { allMet, isMet } from '@/yard/target';
import { drive, makeTrackPlan, runRound, standing } from '../support/track-plans';
import { makeLayout, makePlan, move, target } from '../support/yards';

const play = (layout, rows, ...moves) => applyMoves(layout, DEFAULT_RULES, standing(rows), moves);
const last = (...args) => play(...args).pop();
const ends = (step, rows) => expect(sameState(step.after, standing(rows))).toBe(true);

const RUN_ROUND = [
  drive('right', 'West Loop East'),
  drive('left', 'East Main West'),
  drive('right', 'West Main East', { West: 1 }),
];

test('the locomotive runs round a car and pushes it to the far end', () => {
  const steps = play(runRound(), { West: '*', Main: 'X' }, ...RUN_ROUND);
  expect(steps.map(({ blocked }) => blocked)).toEqual([null, null, null]);
  ends(steps[0], { Main: 'X', East: '*' });
  ends(steps[1], { West: 'X *' });
  ends(steps[2], { West: 'X', East: '*' });
  expect(steps.map(({ carIds }) => carIds)).toEqual([[], ['X'], []]);
  expect(steps.map(({ trainLength }) => trainLength)).toEqual([150, 280, 150]);
  expect(steps[1].legs[0].pickUps).toEqual([{ from: 'Main', carIds: ['X'] }]);
  expect(steps[2].legs[0].uncouplings).toEqual([{ near: null, far: 'X', trackId: 'West' }]);
});

test('a train too long for its last track stands on the turnout, and meets no target', () => {
  const layout = runRound();
  const step = last(layout, { West: 'X *', Main: 'Y' }, drive('right', 'West Main East'));
  ends(step, { Main: 'X', East: '* Y' });
  const yard = { layout, state: step.after };
  expect(straddledTracks(step.after)).toEqual(['Main', 'East']);
  expect([freeOn(yard, 'Main'), freeOn(yard, 'East')]).toEqual([290, 0]);
  expect(isMet(yard, target('Y', 'East'))).toBe(false);
  expect(allMet({ ...yard, targets: [target('Y', 'East')] })).toBe(false);
});

test('cars that the train only stops beside are neither moved nor uncoupled', () => {
  const moves = [drive('right', 'West Main'), drive('left', 'Main West', { Main: 1 })];
  for (const { legs, carIds } of play(runRound(), { West: '*', Main: 'X' }, ...moves)) {
    expect(carIds).toEqual([]);
    expect(legs[0]).toMatchObject({ carIds: [LOCO], pickUps: [], setOuts: [], uncouplings: [] });
  }
});

test('taking part of a standing cut says where to part it', () => {
  const moves = [drive('right', 'West Main'), drive('left', 'Main West', { Main: 1 })];
  const layout = runRound({ tracks: { West: 30, Main: 41, Loop: 40, East: 30 } });
  expect(last(layout, { West: '*', Main: 'X Y' }, ...moves).legs[0]).toMatchObject({
    carIds: [LOCO, 'X'],
    pickUps: [{ from: 'Main', carIds: ['X'] }],
    uncouplings: [{ near: 'X', far: 'Y', trackId: 'Main' }],
  });
});

test.each([
  ['West is not joined to East', { West: '*' }, [drive('right', 'West East')]],
  ['West is not joined to Main', { West: '*' }, [drive('left', 'West Main')]],
  ['Loop must be kept clear', { West: 'X *' }, [drive('right', 'West Loop East', { Loop: 1 })]],
  ['West lacks 9 cm', { Main: '* X Y Z' }, [drive('left', 'Main West Far', { West: 3 })]],
  [
    'East lacks 11 cm to clear the turnout',
    { West: 'X *', Main: 'Y Z' },
    [drive('right', 'West Main East', { Main: 1 })],
  ],
  [
    'The train stands on the turnout of Main',
    { West: 'X *', Main: 'Y' },
    [drive('right', 'West Main East'), drive('left', 'East Loop West')],
  ],
  [
    'Those cars are not within reach on West',
    { West: '* X' },
    [drive('right', 'West Main', { West: 1 })],
  ],
  [
    'That is not a move on this layout',
    { West: 'X *' },
    [drive('right', 'West Main', { Main: 1 })],
  ],
  ['That is not a move on this layout', { West: 'X *' }, [move('West', 'Main', 'X')]],
])('a refusal says: %s', (words, rows, moves) => {
  const layout = runRound({
    tracks: { Far: 30, West: 30, Main: 40, Loop: 40, East: 30 },
    joins: 'Far-West West-Main West-Loop Main-East Loop-East',
    keepClear: ['Loop'],
  });
  expect(describeBlocked(layout, last(layout, rows, ...moves).blocked)).toBe(words);
});

test('a removed join leaves a plan whole, and in need of review', () => {
  const plan = makePlan({ start: standing({ West: '*', Main: 'X' }), moves: RUN_ROUND });
  const layout = runRound({ joins: 'West-Main West-Loop Main-East' });
  const { fault, steps } = replayPlan(layout, plan);
  expect(describePlanFault(layout, fault)).toBe('Step 1: Loop is not joined to East');
  ends(steps[2], { West: 'X', East: '*' });
  expect(findInconsistency(layout, plan)).toBeNull();
  expect(measurePlan(runRound(), plan)).toMatchObject({ carsMoved: 1, longestTrain: 280 });
});

test('a start needs its locomotive, and only on a track plan', () => {
  const kindOfFault = (layout, rows) =>
    findInconsistency(layout, makePlan({ start: standing(rows) }))?.kind;
  expect(kindOfFault(runRound(), { Main: 'X' })).toBe('impossible-start');
  expect(kindOfFault(runRound(), { Main: '* X', West: '*' })).toBe('car-placed-twice');
  expect(kindOfFault(makeLayout(), { A: '* X' })).toBe('unknown-car');
});

test('cars that start on a track to be kept clear need review, unless the locomotive has them', () => {
  const layout = runRound({ keepClear: ['Main'] });
  const faultAt = (rows) => replayPlan(layout, makePlan({ start: standing(rows) })).fault;
  expect(faultAt({ Main: 'X *' })).toBeNull();
  expect(faultAt({ Main: 'X', West: '*' }).cause).toEqual({ kind: 'keep-clear', trackId: 'Main' });
});

test('orders count from an open end, or else from the left as it is seen', () => {
  const firstEnds = (layout) => ['West', 'Main', 'East'].map((id) => firstEndOf(layout, id));
  expect(firstEnds(runRound())).toEqual(['right', 'left', 'left']);
  expect(firstEnds(runRound({ isFlipped: true }))).toEqual(['right', 'right', 'left']);
});

test('a track that is joined to none of the rest is out of reach', () => {
  const layout = makeTrackPlan({ tracks: { A: 30, B: 30, C: 30 }, joins: 'B-C' });
  expect(['A', 'B', 'C'].map((id) => isInReach(layout, id))).toEqual([false, true, true]);
});

describe('targets', () => {
  const layout = runRound();
  layout.tracks[1].spots = ['Door 1', 'Door 2'].map((name) => ({ id: name, name }));
  const metOn = (row, targets) =>
    targets.map((each) => isMet({ layout, state: standing({ Main: row }), targets }, each));
  const on = (carId, fields) => ({ ...target(carId, 'Main'), ...fields });

  test('an order counts cars alone, from its own end', () => {
    const targets = [on('X', { order: 1 }), on('Y', { order: 1, fromRight: true })];
    expect(metOn('* X Y', targets)).toEqual([true, true]);
    expect(metOn('Y X *', targets)).toEqual([false, false]);
    const atFront = [on(LOCO, { order: 1 })];
    expect([metOn('* X', atFront), metOn('X *', atFront)]).toEqual([[true], [false]]);
  });

  test('blocks never fall, and have the track to themselves', () => {
    const targets = [on('X', { block: 1 }), on('Y', { block: 1 }), on('Z', { block: 2 })];
    expect(metOn('* Y X Z', targets)).toEqual([true, true, true]);
    expect(metOn('X Z Y', targets)).toEqual([true, false, false]);
    expect(metOn('X Y Z', targets.slice(0, 2))).toEqual([false, false]);
  });

  test('spots keep their order, and other cars may stand between', () => {
    const targets = [on('X', { spotId: 'Door 1' }), on('Y', { spotId: 'Door 2' })];
    expect(metOn('X Z Y', targets)).toEqual([true, true]);
    expect(metOn('Y X', targets)).toEqual([false, false]);
  });
});

test('a plan’s figures leave out a lead that is not there, and room that must stay clear', () => {
  const plan = makePlan({ start: standing({ West: '*', Main: 'X' }), moves: RUN_ROUND });
  expect(measurePlan(runRound({ keepClear: ['Loop'] }), plan)).toMatchObject({
    longestTrainPct: null,
    crowdingPct: 13,
    isIdle: false,
  });
  expect(measurePlan(runRound(), { ...plan, moves: RUN_ROUND.slice(0, 1) }).isIdle).toBe(true);
});
