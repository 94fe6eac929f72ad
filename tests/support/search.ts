import fc from 'fast-check';
import { LEAD } from '@/yard/one-lead/places';
import { applyMove } from '@/yard/rules';
import { carsOn } from '@/yard/state';
import { isSolved } from '@/yard/target';
import { makeLayout } from './yards';

export function finish(work) {
  for (;;) {
    const { done, value } = work.next();
    if (done) return value;
  }
}

const placesOf = (layout) => [...layout.tracks.map(({ id }) => id), LEAD];

/** Every step that the rules allow. */
export const stepsFrom = (layout, rules, state) =>
  placesOf(layout).flatMap((from) =>
    carsOn(state, from).flatMap((_, index, cars) => {
      const carIds = from === LEAD ? cars.slice(index) : cars.slice(0, index + 1);
      return placesOf(layout)
        .filter((to) => rules.holdOnLead === (from === LEAD || to === LEAD))
        .map((to) => applyMove(layout, rules, state, { from, to, carIds }))
        .filter(({ blocked }) => !blocked);
    }),
  );

/** Plain breadth-first search: each position that can be reached, nearest first. */
export function* walk({ layout, rules, state }) {
  const keyOf = (each) =>
    placesOf(layout)
      .map((id) => carsOn(each, id).join(''))
      .join();
  const found = new Map([[keyOf(state), { state, depth: 0, carsMoved: 0 }]]);
  for (const position of found.values()) {
    yield position;
    for (const { after, carIds } of stepsFrom(layout, rules, position.state)) {
      const key = keyOf(after);
      const [depth, carsMoved] = [position.depth + 1, position.carsMoved + carIds.length];
      const known = found.get(key);
      if (!known) found.set(key, { state: after, depth, carsMoved });
      else if (known.depth === depth) known.carsMoved = Math.min(known.carsMoved, carsMoved);
    }
  }
}

/** The fewest moves that meet every target, or Infinity. */
export function shortestLength(job) {
  for (const { state, depth } of walk(job)) {
    if (isSolved({ ...job, state })) return depth;
  }
  return Infinity;
}

/** The fewest cars that a shortest plan moves. */
export function fewestCarsMoved(job) {
  let best = { depth: Infinity, carsMoved: Infinity };
  for (const position of walk(job)) {
    if (position.depth > best.depth) break;
    const isFinished = isSolved({ ...job, state: position.state });
    if (isFinished && position.carsMoved < best.carsMoved) best = position;
  }
  return best.carsMoved;
}

const TRACKS = ['A', 'B', 'C'];
const smallCar = fc.record({
  length: fc.constantFrom(10, 10, 12.3),
  clearance: fc.constantFrom(0, 0, 1),
  on: fc.constantFrom(...TRACKS),
  trackId: fc.constantFrom(null, 'A', 'A', 'B'),
  order: fc.constantFrom(null, null, null, 1, 2, 3),
});

/** Small jobs with gaps in orders, exact fits, short leads and disconnected tracks. */
export const smallJobs = fc
  .record({
    cars: fc.array(smallCar, { minLength: 1, maxLength: 5, size: 'max' }),
    spare: fc.tuple(...TRACKS.map(() => fc.constantFrom(0, 10, 13.3, 20, 30, 40))),
    lead: fc.constantFrom(12, 28.3, 28.3, 35, 35, 60, 60),
    disconnected: fc.constantFrom([], [], [], [], ['C'], ['B']),
    rules: fc.record({ countLocoOnLead: fc.boolean(), holdOnLead: fc.boolean() }),
  })
  .map(({ cars, spare, lead, disconnected, rules }) => {
    const named = cars.map((car, index) => ({ ...car, carId: 'VWXYZ'[index] }));
    const on = (track) => named.filter((car) => car.on === track);
    const lengthOf = (track, index) =>
      on(track).reduce((sum, car) => sum + car.length + car.clearance, spare[index]) || 5;
    return {
      rules,
      layout: makeLayout({
        lead,
        disconnected,
        tracks: Object.fromEntries(TRACKS.map((track, index) => [track, lengthOf(track, index)])),
        cars: Object.fromEntries(named.map((car) => [car.carId, [car.length, car.clearance]])),
      }),
      state: Object.fromEntries(TRACKS.map((track) => [track, on(track).map((car) => car.carId)])),
      targets: named
        .filter((car) => car.trackId)
        .map(({ carId, trackId, order }) => ({ carId, trackId, order })),
    };
  });

const SPOTS = ['door', 'dock', 'coal'].map((id) => ({ id, name: id }));
const wish = fc.oneof(
  fc.constant({}),
  fc.record({ block: fc.constantFrom(1, 2, 4) }),
  fc.record({ spotId: fc.constantFrom('door', 'dock', 'coal', 'removed') }),
  fc.record({ order: fc.constantFrom(1, 2, 3) }),
);
const wishes = (each) => fc.array(each, { minLength: 5, maxLength: 5 });
const blocks = fc.record({ block: fc.constantFrom(1, 2, 3) });

/** The same with blocks, spots, orders from either end, and the lead as a target. */
export const evenings = fc
  .record({
    job: smallJobs,
    wished: fc.oneof(wishes(wish), wishes(wish), wishes(blocks)),
    turned: fc.oneof(fc.constantFrom([], [...'VWXYZ']), fc.subarray([...'VWXYZ'])),
    toLead: fc.constantFrom(null, null, 'A', 'B'),
    mayWait: fc.constantFrom(true, true, true, true, false),
  })
  .map(({ job, wished, turned, toLead, mayWait }) => ({
    ...job,
    rules: { ...job.rules, holdOnLead: toLead ? mayWait : job.rules.holdOnLead },
    layout: { ...job.layout, tracks: job.layout.tracks.map((each) => ({ ...each, spots: SPOTS })) },
    targets: job.targets.map(({ carId, trackId }, index) => ({
      carId,
      trackId: trackId === toLead ? LEAD : trackId,
      order: null,
      ...wished[index],
      ...(turned.includes(carId) && { fromRight: true }),
    })),
  }));
