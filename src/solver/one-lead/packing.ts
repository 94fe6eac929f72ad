import type { Millimetres } from '@/yard/length';
import type { Obstacle } from '@/yard/rules';
import { carsOn, type YardState } from '@/yard/state';
import { endsSlice, type WorkCounter } from '../searches/work-counter';
import { sum, type Yard } from './yard';
import { makePileStore } from './pile-store';
import { positionAfter } from './position';

/** A larger yard has too many arrangements to rule out. */
const MOST_PLACES = 12;
const MOST_ARRANGEMENTS = 100_000;

const longestFirst = (a: Millimetres, b: Millimetres): number => b - a;

/** False only when no way of sharing the cars among the rooms fits. */
function* mayHold(
  empty: Millimetres[],
  cars: Millimetres[],
  counter: WorkCounter,
): Generator<void, boolean> {
  cars.sort(longestFirst);
  const shortest = cars[cars.length - 1]!;
  const seen = new Set<string>();
  const pending = [{ placed: 0, rooms: empty }];
  for (let next = pending.pop(); next; next = pending.pop()) {
    const { placed, rooms } = next;
    const length = cars[placed];
    if (length === undefined || seen.size > MOST_ARRANGEMENTS) return true;
    const stillToPlace = sum(cars.slice(placed + 1));
    rooms.forEach((room, chosen) => {
      if (room < length) return;
      const left = rooms
        .map((each, index) => (index === chosen ? each - length : each))
        .filter((each) => each >= shortest)
        .sort(longestFirst);
      const key = `${placed} ${left.join()}`;
      if (!seen.has(key) && sum(left) >= stillToPlace)
        pending.push({ placed: placed + 1, rooms: left });
      seen.add(key);
      counter.work += 10 * rooms.length;
    });
    if (endsSlice(counter)) yield;
  }
  return false;
}

/**
 * Finds cars that can never be dug out, though the yard may have enough room in total. When the
 * deepest car that must leave a track has just left it, all but those behind it stand elsewhere.
 */
export function* findBoxedIn(yard: Yard, state: YardState): Generator<void, Obstacle[]> {
  const { places, lead, holdOnLead } = yard;
  if (places.length > MOST_PLACES) return [];
  const store = makePileStore(yard);
  const { piles } = yield* positionAfter(yard, store, []);
  for (const track of places.slice(0, -1)) {
    let leaving = 0;
    for (let pile = piles[track.index]!; pile.runs > 0; pile = pile.below!) leaving++;
    if (leaving === 0) continue;
    const others = places.filter((place) => place !== track && (holdOnLead || place !== lead));
    const rooms = others.map(({ capacity, index }) => Math.max(capacity, piles[index]!.length));
    const cars = [...track.start.slice(-leaving), ...others.flatMap(({ start }) => start)];
    const lengths = cars.map(({ length }) => length);
    if (yield* mayHold(rooms, lengths, store.counter)) continue;
    const carIds = carsOn(state, track.id).slice(0, leaving);
    const free = sum(rooms) - sum(others.map(({ index }) => piles[index]!.length));
    return [{ kind: 'no-room', trackId: track.id, carIds, free }];
  }
  return [];
}
