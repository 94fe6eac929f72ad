import fc from 'fast-check';
import { solve } from '@/solver/solve';
import { applyMoves } from '@/yard/rules';
import { placedCars } from '@/yard/state';
import { allMet } from '@/yard/target';
import { finish } from '../support/search';
import { makeLayout } from '../support/yards';
import { dealJob } from '@/puzzles/deal';
import { spreadCars } from '@/puzzles/spread';

const seeded = (seed) => () => (seed = (seed * 48271) % 2147483647) / 2147483647;
const carsOf = (labels, length) =>
  Object.fromEntries([...labels].map((label) => [label, [length, 0]]));
const yardOf = (layout, holdOnLead = false, state = spreadCars(layout)) => ({
  layout,
  state,
  rules: { countLocoOnLead: true, holdOnLead },
});

test('a dealt job is unsolved, and can be solved in its par', () => {
  const request = fc.tuple(
    fc.constantFrom('train', 'sort'),
    fc.constantFrom('easy', 'medium', 'hard'),
    fc.boolean(),
    fc.integer({ min: 30, max: 60 }),
    fc.integer({ min: 1, max: 1e9 }),
  );
  fc.assert(
    fc.property(request, ([kind, level, holdOnLead, lead, seed]) => {
      const layout = makeLayout({
        lead,
        tracks: { A: 40, B: 30, C: 30 },
        cars: carsOf('VWXYZ', 10),
      });
      const yard = yardOf(layout, holdOnLead);
      const { targets, par } = finish(dealJob(yard, kind, level, seeded(seed))).value;
      expect(allMet({ ...yard, targets })).toBe(false);
      const { moves } = finish(solve({ ...yard, targets }));
      expect(
        allMet({
          layout,
          state: applyMoves(layout, yard.rules, yard.state, moves).pop().after,
          targets,
        }),
      ).toBe(true);
      expect(par.proven ? par.moves === moves.length : par.moves >= moves.length).toBe(true);
    }),
    { seed: 5, numRuns: 30 },
  );
});

test.each(['easy', 'hard'])('an Inglenook deals five cars from eight at %s', (level) => {
  const layout = makeLayout({
    lead: 45,
    tracks: { Main: 50, B: 30, C: 30 },
    cars: carsOf('STUVWXYZ', 10),
  });
  const yard = yardOf(layout, true, { Main: [...'STUVW'], B: [...'XYZ'] });
  const { targets } = finish(dealJob(yard, 'train', level, seeded(7))).value;
  expect(targets.map(({ trackId, order }) => trackId + order)).toEqual(
    [1, 2, 3, 4, 5].map((order) => `Main${order}`),
  );
});

test.each([
  [{ A: 40, B: 40, C: 30 }, 11, 6],
  [{ A: 40, B: 40, C: 30 }, 6, 6],
  [{ A: 26, B: 13 }, 2, 2],
  [{ A: 13, B: 13 }, 5, 1],
])('tracks of %j with %i cars get a job with %i of them', (tracks, count, placed) => {
  const yard = yardOf(makeLayout({ tracks, cars: carsOf('KLMNOPQRSTU'.slice(0, count), 13) }));
  expect(placedCars(yard.state)).toHaveLength(placed);
  for (const kind of ['train', 'sort']) {
    expect(finish(dealJob(yard, kind, 'medium', seeded(3))).ok).toBe(true);
  }
});

test('whatever the cars measure, the spread ones leave room for a job', () => {
  const lengths = (min, max, minLength, maxLength) =>
    fc.array(fc.integer({ min, max }), { minLength, maxLength, size: 'max' });
  fc.assert(
    fc.property(lengths(25, 70, 2, 4), lengths(7, 25, 1, 16), (tracks, cars) => {
      const layout = makeLayout({
        tracks: Object.fromEntries(tracks.map((length, at) => [`T${at}`, length])),
        cars: Object.fromEntries(cars.map((length, at) => [`C${at}`, [length, 0]])),
      });
      expect(finish(dealJob(yardOf(layout), 'sort', 'easy', seeded(3))).ok).toBe(true);
    }),
    { seed: 6, numRuns: 60 },
  );
});

test.each([
  ['no-cars', { cars: {} }],
  ['too-few-tracks', { disconnected: ['B'] }],
  ['no-room', { lead: 20 }],
])('a yard that allows no job says %s', (fault, fields) => {
  expect(finish(dealJob(yardOf(makeLayout(fields)), 'sort', 'easy', seeded(1)))).toEqual({
    ok: false,
    fault,
  });
});
