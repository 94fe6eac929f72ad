/** The track-plan model, held against plain breadth-first search through the yard's own rules. */
import fc from 'fast-check';
import { READY_MADE_TRACK_PLANS } from '@/puzzles/ready-made';
import { findRemedies } from '@/solver/remedies/find-remedies';
import { searchBestFirst } from '@/solver/searches/best-first';
import { searchFromBothEnds } from '@/solver/searches/both-ends';
import { solve } from '@/solver/solve';
import { makeModel } from '@/solver/track-plan/model';
import { describeObstacle } from '@/wording/obstacles';
import { describeRemedy } from '@/wording/remedies';
import { LOCO } from '@/yard/layout';
import { applyChanges, applyMoves, findObstacles } from '@/yard/rules';
import { straddledTracks } from '@/yard/state';
import { isSolved } from '@/yard/target';
import { makeDice } from '../../bench/solver/dice';
import { doubleEnded, ovalOfLoops } from '../../bench/solver/track-plans';
import { toJob } from '../../tools/solve-problem';
import { fewestDrives, smallTrackPlans } from '../support/drive-search';
import { finish } from '../support/search';
import { drive, makeTrackPlan, runRound, yardOf } from '../support/track-plans';

const RUNS = 160;
const JOBS = fc
  .sample(smallTrackPlans, { seed: 15, numRuns: RUNS, unbiased: true })
  .map((job) => ({ job, fewest: fewestDrives(job) }));
const modelled = JOBS.filter(({ job }) => findObstacles(job).length === 0);

const stepsOf = ({ layout, rules, state }, moves) => applyMoves(layout, rules, state, moves);
const to = (carId, trackId, more = {}) => ({ carId, trackId, order: null, ...more });
const jobOf = (layout, rows, ...targets) => ({ ...yardOf(layout, rows), targets });

describe('on small random track plans', () => {
  test('there are long plans, hidden impossibilities, trains across turnouts and steps under way', () => {
    const count = (isOne) => modelled.filter(isOne).length;
    const isPossible = ({ fewest }) => fewest > 0 && fewest < Infinity;
    expect(count(({ fewest }) => fewest >= 5 && fewest < Infinity)).toBeGreaterThan(5);
    expect(count(({ fewest }) => fewest === Infinity)).toBeGreaterThan(5);
    expect(count((each) => isPossible(each) && each.job.runningOn)).toBeGreaterThan(5);
    expect(
      count((each) => isPossible(each) && straddledTracks(each.job.state).length > 0),
    ).toBeGreaterThan(3);
  });

  test('the verdict and the number of steps are those of breadth-first search', () => {
    for (const { job, fewest } of JOBS) {
      const { status, moves, lowerBound } = finish(solve(job));
      expect(status).toBe(fewest === Infinity ? 'impossible' : 'shortest');
      if (fewest === Infinity) continue;
      expect(lowerBound).toBe(fewest);
      const mayExtend = job.runningOn && moves[0]?.go === job.runningOn.go;
      expect(mayExtend ? [fewest, fewest + 1] : [fewest]).toContain(moves.length);
      expect(isSolved({ ...job, state: stepsOf(job, moves).at(-1)?.after ?? job.state })).toBe(
        true,
      );
    }
  });

  test.each([
    ['A*', searchBestFirst],
    ['the search from both ends', searchFromBothEnds],
  ])('%s proves the same with no help from the beams', (_, prove) => {
    let proven = 0;
    for (const { job, fewest } of modelled.filter(({ job }) => !isSolved(job))) {
      const model = finish(makeModel(job));
      const progress = { plan: [], upperBound: Infinity, lowerBound: 0 };
      finish(prove(model, progress));
      expect(model.bound).toBeLessThanOrEqual(fewest + model.freeMoves);
      if (progress.lowerBound < progress.upperBound) continue;
      expect(progress.upperBound).toBe(fewest + model.freeMoves);
      proven++;
    }
    expect(proven).toBeGreaterThan(15);
  });

  test('every remedy gives a plan, and no length could be a millimetre less', () => {
    const impossible = JOBS.filter(({ fewest }) => fewest === Infinity).slice(0, RUNS / 20);
    const kinds = new Set();
    for (const { job } of impossible) {
      for (const remedy of finish(findRemedies(job))) {
        remedy.forEach(({ kind }) => kinds.add(kind));
        expect(fewestDrives(applyChanges(job, remedy))).toBeLessThan(Infinity);
        const [change] = remedy;
        if (remedy.length > 1 || change.kind !== 'lengthen') continue;
        const shorter = { ...change, length: change.length - 1 };
        expect(fewestDrives(applyChanges(job, [shorter]))).toBe(Infinity);
      }
    }
    expect([...kinds]).toEqual(expect.arrayContaining(['lengthen', 'drop-target']));
  });
});

test('a run-round takes three moves', () => {
  const job = jobOf(runRound(), { West: '*', Main: 'X' }, to('X', 'West'), to(LOCO, 'East'));
  expect(finish(solve(job)).moves.slice(0, 2)).toEqual([
    drive('right', 'West Loop East'),
    drive('left', 'East Main West'),
  ]);
});

test('the train turns back as soon as it is clear of the turnout', () => {
  const layout = makeTrackPlan({
    tracks: { A: 60, B: 60, Neck: 60, Far: 60, End: 60 },
    joins: 'A-Neck B-Neck Neck-Far Far-End',
  });
  const job = jobOf(layout, { A: 'X *', Far: 'Y' }, to('X', 'B'), to('Y', 'Far'));
  expect(finish(solve(job)).moves).toEqual([drive('right', 'A Neck'), drive('left', 'Neck B')]);
});

test('of two roads that take equally few moves, the one with a settled car is left alone', () => {
  for (const [taken, clear] of [
    ['Main', 'Loop'],
    ['Loop', 'Main'],
  ]) {
    const layout = runRound({ tracks: { West: 45, Main: 40, Loop: 40, East: 45 } });
    const job = jobOf(
      layout,
      { West: '*', [taken]: 'Y', East: 'X' },
      to('X', 'West'),
      to('Y', taken),
    );
    expect(finish(solve(job)).moves).toEqual([
      drive('right', `West ${clear} East`),
      drive('left', `East ${clear} West`),
    ]);
  }
});

test.each(READY_MADE_TRACK_PLANS.map((each) => [each.name, each]))(
  'the ready-made %s gets a plan',
  (_, { build }) => {
    const { layout, plan } = build(() => ({ id: 'id', now: '' }));
    const search = solve({ layout, rules: plan, state: plan.start, targets: plan.targets });
    let slices = 0;
    while (search.next().value.status === 'unknown' && slices < 1000) slices++;
    expect(slices).toBeLessThan(1000);
  },
);

test.each([
  ['a double-ended yard', doubleEnded([30, 30], [6, 6])],
  ['an oval', ovalOfLoops(4)],
])('%s gets a plan in which no two moves could be one', (name, draw) => {
  const job = toJob(draw(name, makeDice(1), 0));
  const search = solve(job);
  let moves = [];
  for (let slices = 0; moves.length === 0 && slices < 20_000; slices++)
    ({ moves } = search.next().value);
  expect(moves).not.toEqual([]);
  stepsOf(job, moves).forEach(({ move, before }, index) => {
    if (move.go !== moves[index - 1]?.go) return;
    const onward = move.line.slice(Math.max(1, straddledTracks(before).length));
    expect(onward.some((id) => moves[index - 1].line.includes(id))).toBe(true);
  });
});

test.each([
  ['sorted', 60, (_, at) => to(`C${at}`, (at * 7) & 4 ? 'B' : 'C')],
  ['put in order', 16, (_, at) => to(`C${at}`, 'B', { order: ((at * 7) % 16) + 1 })],
])('a long train can be %s', (_, length, targetOf) => {
  const targets = Array.from({ length }, targetOf);
  const train = targets.map(({ carId }) => carId);
  const layout = makeTrackPlan({
    tracks: { A: 900, B: 900, C: 900, D: 900 },
    joins: 'A-B A-C A-D',
    cars: Object.fromEntries(train.map((carId) => [carId, [12, 1]])),
  });
  const search = solve(jobOf(layout, { A: `* ${train.join(' ')}` }, ...targets));
  let slices = 0;
  while (search.next().value.status === 'unknown' && slices < 2000) slices++;
  expect(slices).toBeLessThan(2000);
});

describe('an impossible job', () => {
  const causesOf = (job) =>
    finish(solve(job)).obstacles.map((obstacle) => describeObstacle(job.layout, obstacle));
  const remediesOf = (job) =>
    finish(findRemedies(job)).map((remedy) => describeRemedy(job.layout, remedy));

  test('may ask for a track that is kept clear', () => {
    const layout = runRound({ keepClear: ['Loop'] });
    const job = jobOf(layout, { West: '*', Main: 'X' }, to('X', 'Loop'), to(LOCO, 'East'));
    expect(causesOf(job)).toEqual(['Car X cannot be left on Loop, which must be kept clear']);
    expect(remediesOf(job)).toEqual([
      'Turn off Keep clear on Loop',
      'Let the locomotive end anywhere',
    ]);
  });

  test('may leave the locomotive no room beside its cars', () => {
    const targets = [to('X', 'East'), to('Y', 'East'), to(LOCO, 'East')];
    const job = jobOf(runRound(), { West: '*', Main: 'X Y' }, ...targets);
    expect(causesOf(job)).toEqual([
      'East is 11 cm too short for the locomotive and any cars that must end there',
    ]);
    expect(remediesOf(job)[0]).toBe('Make East 11 cm longer (41 cm)');
  });

  test('may name a track that nothing joins', () => {
    const layout = runRound({ joins: 'West-Main Main-East' });
    expect(causesOf(jobOf(layout, { West: '* X' }, to('X', 'Loop')))).toEqual([
      'No joins lead from the locomotive to Loop',
    ]);
  });

  test('may need a run-round where there is none', () => {
    const layout = runRound({ joins: 'West-Main West-Loop' });
    const job = jobOf(layout, { West: 'X *' }, to('X', 'Loop'), to(LOCO, 'West'));
    expect(causesOf(job)).toEqual([
      'The locomotive has no way to run round car X, so it cannot put it on Loop and end on West',
    ]);
  });

  test('may be mended by the join that makes a run-round', () => {
    const layout = runRound({ joins: 'West-Main West-Loop Main-East' });
    const job = jobOf(layout, { West: 'X *' }, to('X', 'Loop'), to(LOCO, 'West'));
    expect(remediesOf(job)[0]).toBe('Make a run-round by joining the right end of Loop to East');
  });

  test('may have a run-round that is too short', () => {
    const layout = runRound({ tracks: { West: 30, Main: 40, Loop: 40, East: 12 } });
    const job = jobOf(layout, { West: 'X *' }, to('X', 'Loop'), to(LOCO, 'West'));
    expect(causesOf(job)).toEqual([
      'The tracks are too short for the locomotive to put car X on Loop and end on West, even with no other cars about',
    ]);
    expect(remediesOf(job)[0]).toBe('Make East 3 cm longer (15 cm)');
  });
});
