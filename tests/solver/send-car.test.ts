import fc from 'fast-check';
import { sendCar } from '@/solver/send-car';
import { findGetaway } from '@/solver/track-plan/getaway';
import { describeObstacle } from '@/wording/obstacles';
import { LOCO, trackOf } from '@/yard/layout';
import { applyMoves } from '@/yard/rules';
import { carsOn, positionOf, straddledTracks } from '@/yard/state';
import { fewestDrives, smallTrackPlans } from '../support/drive-search';
import { finish } from '../support/search';
import { drive, makeTrackPlan, runRound, standing, yardOf } from '../support/track-plans';

function send(yard, carId, trackId) {
  const answer = finish(sendCar(yard, carId, trackId));
  const steps = applyMoves(yard.layout, yard.rules, yard.state, answer.moves);
  return { ...answer, end: steps.at(-1)?.after ?? yard.state };
}

const station = makeTrackPlan({
  tracks: { West: 70, Main: 60, Loop: 60, East: 60, Mill: 45, Dock: 45, Quay: 45 },
  joins: 'West-Main West-Loop Main-East Loop-East West-Mill West-Dock Dock-Quay',
});

test('it takes the fewest moves that breadth-first search finds', () => {
  const lengths = new Set();
  const trackIds = fc.constantFrom(...'ABCDE');
  fc.assert(
    fc.property(smallTrackPlans, trackIds, (job, trackId) => {
      fc.pre(!trackOf(job.layout, trackId).keepClear);
      const { mayEndOn, frontOn } = findGetaway(job, trackId);
      const fewest = fewestDrives(job, (state) => {
        const [car, loco] = ['X', LOCO].map((id) => positionOf(state, id));
        const side = car.index < loco.index ? 'left' : 'right';
        const isFree = mayEndOn(loco.trackId) && frontOn(loco.trackId) !== side;
        return car.trackId === trackId && isFree && straddledTracks(state).length === 0;
      });
      const { status, lowerBound } = send(job, 'X', trackId);
      expect(status === 'impossible' ? Infinity : lowerBound).toBe(fewest);
      lengths.add(fewest);
    }),
    { seed: 14, numRuns: 120, unbiased: true },
  );
  expect([...lengths]).toEqual(expect.arrayContaining([0, 1, 2, 3, 4, 5, Infinity]));
});

test('a car for a facing spur is run round, so that the locomotive is not shut in', () => {
  const { moves, end } = send(yardOf(station, { West: 'X *' }), 'X', 'Mill');
  expect(moves).toHaveLength(5);
  expect(carsOn(end, 'Mill')).toEqual([LOCO, 'X']);
});

test('plain track beyond the car shuts the locomotive in too', () => {
  const { moves, end } = send(yardOf(station, { West: 'X *' }), 'X', 'Dock');
  expect(moves).toHaveLength(5);
  expect(carsOn(end, 'Dock')).toEqual([LOCO, 'X']);
});

test('a car that is already there takes no move', () => {
  const answer = send(yardOf(station, { West: '*', Mill: 'X' }), 'X', 'Mill');
  expect(answer).toMatchObject({ status: 'shortest', moves: [] });
});

test('other cars are left where they stand', () => {
  const { moves } = send(yardOf(station, { West: 'Y * X', Main: 'Z' }), 'X', 'East');
  expect(moves).toEqual([drive('right', 'West Loop East', { West: 1 })]);
});

test.each([
  ['Y', 'Main'],
  ['Z', 'Loop'],
])('when one of two cars must be disturbed, the settled %s is spared', (carId, trackId) => {
  const yard = yardOf(station, { West: '* X', Main: 'Y', Loop: 'Z' });
  const { end } = send({ ...yard, targets: [{ carId, trackId, order: null }] }, 'X', 'East');
  expect(end).toMatchObject(standing({ [trackId]: carId }));
});

test('no other car is left on the track with it', () => {
  const layout = makeTrackPlan({
    loco: 18,
    tracks: { Approach: 90, Platform: 70, Loop: 70, Release: 35, Coal: 45 },
    joins: 'Approach-Platform Approach-Loop Platform-Release Loop-Release Approach-Coal',
    keepClear: ['Approach'],
    cars: { W: [15, 0], X: [15, 0], Y: [15, 0], Z: [15, 0] },
  });
  const { moves, end } = send(yardOf(layout, { Platform: '* Y Z X', Coal: 'W' }), 'X', 'Coal');
  expect(moves).toHaveLength(3);
  expect(carsOn(end, 'Coal')).toEqual(['X', 'W']);
});

test('the locomotive itself can be sent', () => {
  const { moves } = send(yardOf(station, { Mill: '*', Main: 'X' }), LOCO, 'East');
  expect(moves).toEqual([drive('left', 'Mill West'), drive('right', 'West Loop East')]);
});

test.each([
  [{ keepClear: ['Loop'] }, 'Car X cannot be left on Loop, which must be kept clear'],
  [{ joins: 'West-Main' }, 'No joins lead from the locomotive to Loop'],
  [
    { tracks: { West: 30, Main: 40, Loop: 10, East: 30 } },
    'Loop is 3 cm too short for the cars that must end there',
  ],
  [
    { joins: 'West-Main West-Loop' },
    'The locomotive has no way to run round car X, so it cannot put it on Loop and get away',
  ],
])('a refusal has its cause: %j', (fields, words) => {
  const layout = runRound(fields);
  const { status, obstacles } = send(yardOf(layout, { West: 'X *' }), 'X', 'Loop');
  expect(status).toBe('impossible');
  expect(obstacles.map((obstacle) => describeObstacle(layout, obstacle))).toEqual([words]);
});
