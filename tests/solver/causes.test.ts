/** What each stated cause claims, checked against every position and every arrangement of a yard. */
import fc from 'fast-check';
import { solve } from '@/solver/solve';
import { lengthOfCars, trackOf } from '@/yard/layout';
import { LEAD, leadUseOf } from '@/yard/one-lead/places';
import { applyMove } from '@/yard/rules';
import { carsOn, freeLength, placedCars, positionOf, sameCars, usedLength } from '@/yard/state';
import { isMet } from '@/yard/target';
import { evenings, finish, shortestLength, smallJobs, walk } from '../support/search';

const connected = ({ layout }) => layout.tracks.filter((track) => track.connected);
const placesOf = (job) => [
  ...connected(job).map(({ id }) => id),
  ...(job.rules.holdOnLead ? [LEAD] : []),
];
const freeCarsOf = (job) =>
  placesOf(job)
    .flatMap((id) => carsOn(job.state, id))
    .filter((carId) => !job.targets.some((target) => target.carId === carId));

const lengthOf = ({ layout, rules }, id) =>
  id === LEAD ? layout.leadLength - leadUseOf(layout, rules, {}) : trackOf(layout, id).length;

/** Every row of some of these cars. */
const rowsOf = (carIds) => [
  [],
  ...carIds.flatMap((carId) =>
    rowsOf(carIds.filter((other) => other !== carId)).map((rest) => [carId, ...rest]),
  ),
];

/** Every way in which a track could stand in the end, whatever its length and the moves. */
function endingsOf(job, trackId, free = freeCarsOf(job)) {
  const wanted = job.targets.filter((target) => target.trackId === trackId);
  return rowsOf([...wanted.map(({ carId }) => carId), ...free]).filter((row) =>
    wanted.every((target) => isMet({ ...job, state: { [trackId]: row } }, target)),
  );
}

/** Whether these tracks could all be finished at once, each within its length and as `allows` says. */
function mayFinish(job, [track, ...others], free, allows) {
  if (!track) return true;
  const room = Math.max(track.length, usedLength(job.layout, job.state, track.id));
  return endingsOf(job, track.id, free).some((row) => {
    const left = free.filter((carId) => !row.includes(carId));
    const fits = lengthOfCars(job.layout, row) <= room;
    return fits && allows(track.id, row) && mayFinish(job, others, left, allows);
  });
}

/** The car must move for the targets to be met, and no sequence of moves ever moves it. */
function expectStuck(job, carId) {
  const { state } = job;
  const { trackId, index } = positionOf(state, carId);
  const base = carsOn(state, trackId).slice(index);
  const isUnmoved = (row) => sameCars(row.slice(-base.length), base);
  const leavesIt = (id, row) => id !== trackId || isUnmoved(row);
  expect(mayFinish(job, connected(job), freeCarsOf(job), leavesIt)).toBe(false);
  expect([...walk(job)].every((each) => isUnmoved(carsOn(each.state, trackId)))).toBe(true);
}

const freeOn = ({ layout, rules, state }, id) =>
  Math.max(
    0,
    id === LEAD
      ? layout.leadLength - leadUseOf(layout, rules, state)
      : freeLength(layout, state, id),
  );

const roomOffTrack = (job, trackId) =>
  placesOf(job).reduce((sum, id) => sum + (id === trackId ? 0 : freeOn(job, id)), 0);

/** However these cars and the others that ever move are shared among the other places, one is overfull. */
function expectNoPacking(job, trackId, carIds) {
  const others = placesOf(job).filter((id) => id !== trackId);
  const fits = ([carId, ...rest], rooms) =>
    carId === undefined ||
    rooms.some((room, chosen) => {
      const left = room - lengthOfCars(job.layout, [carId]);
      return left >= 0 && fits(rest, rooms.with(chosen, left));
    });
  const states = [...walk(job)].map(({ state }) => state);
  const movingOn = (id) =>
    carsOn(job.state, id).filter((car) => states.some((state) => !carsOn(state, id).includes(car)));
  const rooms = others.map((id) => freeOn(job, id) + lengthOfCars(job.layout, movingOn(id)));
  expect(fits([...carIds, ...others.flatMap(movingOn)], rooms)).toBe(false);
}

const CLAIMS = {
  'not-in-yard': (job, { carId }) => expect(placedCars(job.state)).not.toContain(carId),
  'not-connected'({ layout, state, targets }, { trackId }) {
    expect(trackOf(layout, trackId).connected).toBe(false);
    const unmet = targets.filter((target) => !isMet({ layout, state, targets }, target));
    const ends = unmet.flatMap((each) => [each.trackId, positionOf(state, each.carId)?.trackId]);
    expect(ends).toContain(trackId);
  },
  'same-order'({ targets }, { trackId, order, carIds }) {
    expect(carIds.length).toBeGreaterThan(1);
    const rivals = targets.filter(({ carId }) => carIds.includes(carId));
    expect(rivals).toMatchObject(carIds.map(() => ({ trackId, order })));
    expect(new Set(rivals.map(({ fromRight }) => fromRight)).size).toBe(1);
  },
  'same-spot'(job, { trackId, spotId, carIds }) {
    const targets = job.targets.filter(({ carId }) => carIds.includes(carId));
    expect(targets).toMatchObject(carIds.map(() => ({ trackId, spotId })));
    expect(endingsOf({ ...job, targets }, trackId, [])).toEqual([]);
  },
  'blocks-both-ways'(job, { trackId, carIds }) {
    const targets = job.targets.filter(({ carId }) => carIds.includes(carId));
    expect(endingsOf({ ...job, targets }, trackId, [])).toEqual([]);
  },
  'may-not-wait'({ rules, targets }, { carIds }) {
    expect(rules.holdOnLead).toBe(false);
    expect(targets.filter(({ trackId }) => trackId === LEAD).map(({ carId }) => carId)).toEqual(
      carIds,
    );
  },
  'no-room-for-others'(job, { lacks }) {
    const wantedOn = (id) => job.targets.filter(({ trackId }) => trackId === id);
    const open = placesOf(job).filter((id) => wantedOn(id).every(({ block }) => !block));
    const roomOn = (id) =>
      Math.max(lengthOf(job, id), usedLength(job.layout, job.state, id)) -
      lengthOfCars(
        job.layout,
        wantedOn(id).map(({ carId }) => carId),
      );
    const room = open.reduce((sum, id) => sum + Math.max(0, roomOn(id)), 0);
    expect(lacks).toBe(lengthOfCars(job.layout, freeCarsOf(job)) - room);
  },
  'order-too-high'(job, { trackId, carId, order, cars }) {
    expect(job.targets).toContainEqual(expect.objectContaining({ carId, trackId, order }));
    const loosened = ({ carId, trackId, block }) => ({
      carId,
      trackId,
      order: null,
      block: block && 1,
    });
    const anyOrder = { ...job, targets: job.targets.map(loosened) };
    expect(Math.max(...endingsOf(anyOrder, trackId).map((row) => row.length))).toBe(cars);
    expect(cars).toBeLessThan(order);
  },
  'too-few-spare-cars'(job, { gaps, spare }) {
    const free = freeCarsOf(job);
    const fewestFree = (id) =>
      Math.min(...endingsOf(job, id).map((row) => row.filter((car) => free.includes(car)).length));
    expect(spare).toBe(free.length);
    expect(gaps).toBeGreaterThan(spare);
    expect(gaps).toBeLessThanOrEqual(
      placesOf(job).reduce((sum, each) => sum + fewestFree(each), 0),
    );
  },
  'track-too-short'(job, { trackId, lacks }) {
    const lengths = endingsOf(job, trackId).map((row) => lengthOfCars(job.layout, row));
    const excess = Math.min(...lengths) - lengthOf(job, trackId);
    // With clashing orders there is no ending to measure.
    expect([lacks, Infinity]).toContain(excess);
  },
  'lead-too-short'(job, { carId, needs }) {
    const { trackId: from } = positionOf(job.state, carId);
    const pull = { from, to: LEAD, carIds: [carId] };
    const step = applyMove(
      job.layout,
      { ...job.rules, holdOnLead: true },
      { [from]: [carId] },
      pull,
    );
    expect(step.blocked).toMatchObject({ kind: 'lead-too-short', needs });
    expectStuck(job, carId);
  },
  'no-room'(job, { trackId, carIds, free }) {
    expect(carIds).toEqual(carsOn(job.state, trackId).slice(0, carIds.length));
    expectStuck(job, carIds.at(-1));
    expect(free).toBe(roomOffTrack(job, trackId));
    if (free >= lengthOfCars(job.layout, carIds)) expectNoPacking(job, trackId, carIds);
  },
};

/** Plan setup also warns while a track is overfull or a car is in the tray. */
const roughJobs = fc
  .tuple(fc.oneof(smallJobs, evenings), fc.constantFrom(0, 0, 0, 30, 120), fc.nat(40))
  .map(([job, shortening, lifted]) => {
    const tracks = job.layout.tracks.map((track) => ({
      ...track,
      length: Math.max(1, track.length - shortening),
    }));
    const state = { ...job.state, C: job.state.C.slice(lifted === 40 ? 1 : 0) };
    return { ...job, state, layout: { ...job.layout, tracks } };
  });

test('every cause that is stated is true of its yard', () => {
  const stated = new Set();
  fc.assert(
    fc.property(roughJobs, (job) => {
      const { obstacles } = finish(solve(job));
      if (obstacles.length > 0) expect(shortestLength(job)).toBe(Infinity);
      for (const cause of obstacles) {
        CLAIMS[cause.kind](job, cause);
        stated.add(cause.kind);
      }
    }),
    { seed: 12, numRuns: 1000 },
  );
  expect([...stated].sort()).toEqual(Object.keys(CLAIMS).sort());
});
