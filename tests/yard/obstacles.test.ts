import { describeObstacle } from '@/wording/obstacles';
import { makeLayout, target } from '../support/yards';
import { findObstacles } from '@/yard/rules';

/** X, Y and Z take 13 cm each, and stand in that order on A unless `state` says otherwise. */
function causes(targets, { state = { A: ['X', 'Y', 'Z'] }, rules = {}, ...yard } = {}) {
  const layout = makeLayout(yard);
  const job = { layout, state, targets, rules: { countLocoOnLead: true, ...rules } };
  return findObstacles(job).map((obstacle) => describeObstacle(layout, obstacle));
}

test('a short track is named with what it lacks, and an exact fit is no obstacle', () => {
  const targets = [target('X', 'B'), target('Y', 'B')];
  const yard = (length) => ({ tracks: { A: 100, B: length, C: 100 } });
  expect(causes(targets, yard(20))).toEqual([
    'Track B is 6 cm too short for the cars that must end there',
  ]);
  expect(causes(targets, yard(25.9))).toEqual([
    'Track B is 0.1 cm too short for the cars that must end there',
  ]);
  expect(causes(targets, yard(26))).toEqual([]);
});

test('the shortest spare cars are counted for the gaps in an order', () => {
  const yard = { tracks: { A: 100, B: 20, C: 100 }, cars: { X: [12, 1], Y: [20, 1], Z: [9, 1] } };
  expect(causes([target('X', 'B', 2)], yard)).toEqual([
    'Track B is 3 cm too short for the cars that must end there',
  ]);
});

test('a short lead is named for each car that must pass it', () => {
  const cars = { X: [16, 1], Y: [12, 1], Z: [30, 1] };
  const targets = [target('Y', 'B')];
  expect(causes(targets, { cars, lead: 31.9 })).toEqual([
    'Car X and the locomotive need 32 cm of lead',
  ]);
  expect(causes(targets, { cars, lead: 32 })).toEqual([]);
  expect(causes(targets, { cars, lead: 14, rules: { countLocoOnLead: false } })).toEqual([
    'Car X needs 17 cm of lead',
  ]);
});

test('a buried car is named, unless the lead may hold the cars in its way', () => {
  const yard = { tracks: { A: 100, B: 13, C: 13 } };
  expect(causes([target('Z', 'B')], yard)).toEqual([
    'Car Z and the 2 cars in front of it must come off Track A: that takes 39 cm, and only 26 cm is free within reach',
  ]);
  expect(causes([target('Z', 'B')], { ...yard, rules: { holdOnLead: true } })).toEqual([]);
});

test('a car that stands alone is not said to be buried', () => {
  const yard = {
    tracks: { A: 20, B: 35 },
    cars: { X: [15, 0], Y: [10, 0] },
    state: { A: ['X'], B: ['Y'] },
  };
  expect(causes([target('Y', 'B', 1), target('X', 'B', 2)], yard)).toEqual([
    'Car Y must come off Track B: that takes 10 cm, and only 5 cm is free within reach',
  ]);
});

test('cars that share an order are named together', () => {
  expect(causes([target('X', 'B', 1), target('Y', 'B', 1)])).toEqual([
    'Cars X and Y cannot both be in position 1 on Track B',
  ]);
  expect(causes([target('X', 'B', 1), target('Y', 'A', 1)])).toEqual([]);
});

test('orders that the yard has too few cars for are named', () => {
  expect(causes([target('X', 'B', 4)])).toEqual([
    'Car X cannot be in position 4 on Track B: at most 3 cars can end there',
  ]);
  expect(causes([target('X', 'B', 2), target('Y', 'A', 2)])).toEqual([
    'The gaps in the orders need 2 cars with no target, and the yard has 1 within reach',
  ]);
});

test('a disconnected track is an obstacle only when something must change there', () => {
  const yard = { disconnected: ['B'], state: { A: ['X'], B: ['Y'] } };
  const cause = ['Track B is not connected to the lead'];
  expect(causes([target('X', 'B')], yard)).toEqual(cause);
  expect(causes([target('Y', 'A')], yard)).toEqual(cause);
  expect(causes([target('Y', 'B', 1)], yard)).toEqual([]);
});

test('a car with a target that stands nowhere is named', () => {
  expect(causes([target('Z', 'B')], { state: { A: ['X'] } })).toEqual([
    'Car Z has a target but is not in the yard',
  ]);
});
