import type { Obstacle } from '@/yard/rules';
import { carsOn, type YardState } from '@/yard/state';
import type { WorkCounter } from '../searches/slices';
import { lengthOf, sum, type CarClass, type Yard } from './yard';
import type { Place } from './place';
import { findPacking, MOST_PLACES } from './packing';
import { carsOf, settledPartOf } from './pile';
import { makePileStore } from './pile-store';
import { positionAfter } from './position';

const fitLead = ({ lead }: Yard, cars: CarClass[]): boolean =>
  cars.every(({ length }) => length <= lead.capacity);

/** Where the cars from a track may stand. */
const placesBeside = ({ places, lead, holdOnLead }: Yard, track: Place): Place[] =>
  places.filter((place) => place !== track && (holdOnLead || place !== lead));

/**
 * How many cars against each buffer can never move. When a car first leaves its track, the cars that
 * have not moved yet are still in place, and all the others must fit around them on the other tracks.
 * So it starts with every car fixed, and frees them for as long as it can.
 */
function* countFixed(yard: Yard, counter: WorkCounter): Generator<void, number[]> {
  const { places, lead } = yard;
  const fixed = places.map((place) => (place === lead ? 0 : place.start.length));

  function* mayClear(track: Place, keep: number): Generator<void, boolean> {
    if (!fitLead(yard, track.start.slice(keep))) return false;
    const others = placesBeside(yard, track);
    const rooms = others.map(
      ({ capacity, start, index }) =>
        Math.max(capacity, lengthOf(start)) - lengthOf(start.slice(0, fixed[index])),
    );
    const cars = others.flatMap(({ start, index }) => start.slice(fixed[index]));
    const lengths = cars.concat(track.start.slice(keep)).map(({ length }) => length);
    return (yield* findPacking(rooms, lengths, counter)) !== 'impossible';
  }

  for (let before = Infinity; sum(fixed) < before;) {
    before = sum(fixed);
    for (const track of places) {
      const { index } = track;
      if (fixed[index]! > 0 && (yield* mayClear(track, 0))) fixed[index] = 0;
      while (fixed[index]! > 1 && (yield* mayClear(track, fixed[index]! - 1))) fixed[index]!--;
    }
  }
  return fixed;
}

/** Finds a car that must leave its track and can never be dug out, though the yard has room in total. */
export function* findBoxedIn(yard: Yard, state: YardState): Generator<void, Obstacle[]> {
  const { places } = yard;
  if (places.length > MOST_PLACES) return [];
  const store = makePileStore(yard);
  const { piles } = yield* positionAfter(yard, store, []);
  const fixed = yield* countFixed(yard, store.counter);
  for (const track of places.slice(0, -1)) {
    const staying = carsOf(settledPartOf(piles[track.index]!)).length;
    // A car that is too long for the lead is stuck for another reason.
    if (staying >= fixed[track.index]! || !fitLead(yard, track.start.slice(staying))) continue;
    const others = placesBeside(yard, track);
    const free = sum(others.map(({ capacity, start }) => Math.max(0, capacity - lengthOf(start))));
    const carIds = carsOn(state, track.id).slice(0, track.start.length - staying);
    return [{ kind: 'no-room', trackId: track.id, carIds, free }];
  }
  return [];
}
