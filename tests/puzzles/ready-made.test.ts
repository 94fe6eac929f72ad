import { solve } from '@/solver/solve';
import { replayPlan } from '@/yard/replay';
import { carsOn } from '@/yard/state';
import { countMet, isSolved } from '@/yard/target';
import { stepsFrom, walk } from '../support/search';
import { NOW } from '../support/yards';
import { EXAMPLE_YARD, READY_MADE_TRACK_PLANS, READY_MADE_YARDS } from '@/puzzles/ready-made';

const build = (yard) => yard.build(() => ({ id: 'id', now: NOW }));

test.each([...READY_MADE_YARDS, ...READY_MADE_TRACK_PLANS])(
  '$name fits, has work to do, and can be solved',
  (yard) => {
    const { layout, plan } = build(yard);
    const isSolvedAt = (state) => isSolved({ layout, state, targets: plan.targets });
    const search = solve({ layout, rules: plan, state: plan.start, targets: plan.targets });
    let answer = search.next().value;
    while (answer.status === 'unknown') answer = search.next().value;
    const { fault, end } = replayPlan(layout, { ...plan, moves: answer.moves });
    expect([fault, isSolvedAt(plan.start), isSolvedAt(end)]).toEqual([null, false, true]);
  },
);

test.each([...READY_MADE_YARDS, ...READY_MADE_TRACK_PLANS])(
  'no two cars of $name look alike',
  (yard) => {
    const { cars } = build(yard).layout;
    expect(new Set(cars.map(({ colour, kind }) => `${colour} ${kind}`)).size).toBe(cars.length);
  },
);

test('the example has six targets, none yet met', () => {
  const { plan } = build(EXAMPLE_YARD);
  expect([plan.targets.length, countMet({ state: plan.start, targets: plan.targets })]).toEqual([
    6, 0,
  ]);
});

/** The fewest steps to each five-car train, over every position of the Inglenook. */
function emptiedLeadTrains() {
  const { layout, plan } = build(READY_MADE_YARDS.find(({ name }) => name === 'Inglenook 5-3-3'));
  const trains = new Map();
  for (const { state, depth } of walk({
    layout,
    rules: { ...plan, holdOnLead: false },
    state: plan.start,
  })) {
    const train = carsOn(state, 'Main').join('');
    if (train.length === 5 && !trains.has(train)) trains.set(train, depth);
  }
  return trains;
}

test('an Inglenook with an emptied lead makes 120 trains', () => {
  expect(emptiedLeadTrains().size).toBe(120);
});

test('an Inglenook with cars waiting on the lead makes all 6,720 trains, in 17 steps at most', () => {
  const { layout, plan } = build(READY_MADE_YARDS.find(({ name }) => name === 'Inglenook 5-3-3'));
  // The cars are equally long, so the moves allowed depend only on how many stand on each place.
  // The rules are asked once for each such shape, and give each move as a reordering of the cars.
  const places = ['Main', 'Middle', 'Back', 'lead'];
  const keyOf = (state) => places.map((id) => carsOn(state, id).join('')).join();
  const reorderings = new Map();
  function movesAt(key) {
    const shape = key.replace(/\w/g, 'x');
    if (!reorderings.has(shape)) {
      const state = Object.fromEntries(
        key.split(',').map((cars, index) => [places[index], [...cars]]),
      );
      const steps = stepsFrom(layout, plan, state);
      reorderings.set(
        shape,
        steps.map(({ after }) => [...keyOf(after)].map((character) => key.indexOf(character))),
      );
    }
    return reorderings.get(shape);
  }
  const depths = new Map([[keyOf(plan.start), 0]]);
  const trains = new Map();
  for (const [key, depth] of depths) {
    if (key.indexOf(',') === 5 && !trains.has(key.slice(0, 5))) trains.set(key.slice(0, 5), depth);
    for (const order of movesAt(key)) {
      const next = order.map((index) => key[index]).join('');
      if (!depths.has(next)) depths.set(next, depth + 1);
    }
  }
  expect([trains.size, Math.max(...trains.values())]).toEqual([6720, 17]);
});
