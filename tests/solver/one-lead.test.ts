/** The parts of the one-lead model, each alone, against plain breadth-first search. */
import fc from 'fast-check';
import { BLOCK_FAMILIES, FAMILIES } from '../../bench/solver/families';
import { drawYards } from '../../bench/solver/yards';
import { toJob } from '../../tools/solve-problem';
import { evenings, finish, shortestLength, smallJobs } from '../support/search';
import { makeModel } from '@/solver/one-lead/model';
import { findPacking } from '@/solver/one-lead/packing';
import { searchBestFirst } from '@/solver/searches/best-first';
import { makeRandom } from '@/solver/searches/random';
import { applyMove, findObstacles } from '@/yard/rules';
import { countMet } from '@/yard/target';

const smallYards = (name, shape, count) =>
  drawYards(
    name,
    { shape: { ...(FAMILIES[name] ?? BLOCK_FAMILIES[name]).shape, ...shape }, count },
    8,
  ).map(toJob);
const isOpen = (job) => findObstacles(job).length === 0;
const jobs = [
  ...fc.sample(smallJobs, { seed: 13, numRuns: 150 }),
  ...fc.sample(evenings, { seed: 15, numRuns: 300 }),
  ...smallYards('hold-small', { cars: [4, 5], tracks: [2, 3], fill: [0.4, 0.7] }, 48),
  ...smallYards('small', { cars: [4, 5], tracks: [2, 3] }, 16),
  ...smallYards('club-blocks', { cars: [4, 5], tracks: [3, 3], train: [2, 3] }, 16),
  ...smallYards('hold-blocks', { cars: [4, 5], tracks: [2, 3], train: [2, 3] }, 24),
].filter(isOpen);

/** The moves from a position that come under a ceiling, and the bound and key after each. */
function movesFrom(model) {
  let found = [];
  let key;
  const visit = (move, hash, bound) => found.push({ move, bound, key: [...key] });
  const visitor = { costCeiling: Infinity, visit };
  const space = model.makeProofSpace(visitor);
  const expand = (from, ceiling) => {
    [found, key, visitor.boundCeiling] = [[], from, ceiling];
    finish(space.expand(key, 0));
    return found;
  };
  return { start: finish(space.start()), expand };
}

test('best-first search alone finds the shortest length, and its bound starts under it', () => {
  for (const job of jobs) {
    const length = shortestLength(job);
    const model = finish(makeModel(job));
    expect(model.bound).toBeLessThanOrEqual(length);
    if (length === 0) continue;
    // A plan to beat by one move makes the pruning as keen as it gets.
    const progress = { plan: [], upperBound: length + 1, lowerBound: model.bound };
    finish(searchBestFirst(model, progress));
    expect([progress.lowerBound, progress.upperBound]).toEqual([length, length]);
  }
});

test('no move lowers the bound by more than one, and a ceiling hides only the moves that reach it', () => {
  const random = makeRandom(1);
  for (const job of jobs) {
    const model = finish(makeModel(job));
    const { start, expand } = movesFrom(model);
    let here = { key: start, bound: model.bound };
    for (let steps = 0; here && steps < 8; steps++) {
      const all = expand(here.key, Infinity);
      for (const ceiling of [here.bound, here.bound + 1]) {
        expect(expand(here.key, ceiling)).toEqual(all.filter(({ bound }) => bound < ceiling));
      }
      expect(all.filter(({ bound }) => bound < here.bound - 1)).toEqual([]);
      here = all[Math.floor(random() * all.length)];
    }
  }
});

function expectFinished(job, model, plan) {
  let { state } = job;
  for (const move of plan) {
    const step = applyMove(job.layout, job.rules, state, model.readMove(move, state));
    expect(step.blocked).toBeNull();
    state = step.after;
  }
  expect(countMet({ ...job, state })).toBe(job.targets.length);
}

test('the recipe’s plans are legal and finish the job, from any opening', () => {
  const random = makeRandom(2);
  const longTrains = drawYards('long-train', { shape: 'long-train', count: 12 }, 8).map(toJob);
  let finished = 0;
  for (const job of [...jobs, ...longTrains]) {
    const model = finish(makeModel(job));
    const { start, expand } = movesFrom(model);
    const opening = [];
    for (let here = { key: start }; here && opening.length < 3;) {
      const all = expand(here.key, Infinity);
      here = all[Math.floor(random() * all.length)];
      if (here) opening.push(here.move);
    }
    const plan = finish(model.recipe(opening, Infinity));
    if (!plan) continue;
    expectFinished(job, model, plan);
    finished++;
  }
  expect(finished).toBeGreaterThan(60);
});

test('rerouting shortens the recipe’s plans, and each that it offers is legal and finishes the job', () => {
  const lengths = { before: 0, after: 0 };
  const larger = [
    ...smallYards('hold-club', { cars: [10, 12] }, 4),
    ...smallYards('hold-blocks', { cars: [10, 12] }, 4),
  ];
  for (const job of [...jobs.filter(({ rules }) => rules.holdOnLead), ...larger.filter(isOpen)]) {
    const model = finish(makeModel(job));
    const plan = finish(model.recipe([], Infinity));
    if (!plan?.length) continue;
    const progress = { plan, upperBound: plan.length, lowerBound: 0 };
    finish(model.polish(progress));
    expectFinished(job, model, progress.plan);
    lengths.before += plan.length;
    lengths.after += progress.plan.length;
  }
  expect(lengths.after).toBeLessThan(0.85 * lengths.before);
});

test('a packing is found exactly when there is one', () => {
  const fits = ([car, ...rest], rooms) =>
    !car || rooms.some((room, at) => room >= car && fits(rest, rooms.with(at, room - car)));
  const lengths = (max, maxLength) => fc.array(fc.integer({ min: 2, max }), { maxLength });
  fc.assert(
    fc.property(lengths(16, 4), lengths(7, 7), (rooms, cars) => {
      const packing = finish(findPacking(rooms, cars, { work: 0 }, makeRandom(cars.length)));
      if (!fits(cars, rooms)) return expect(packing).toBe('impossible');
      expect(packing.flat().sort()).toEqual([...cars].sort());
      expect(packing.every((held, at) => fits(held, [rooms[at]]))).toBe(true);
    }),
    { seed: 14, numRuns: 400 },
  );
});
