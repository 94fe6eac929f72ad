import { NO_CARS, type Tally } from '@/yard/one-lead/wishes';
import type { Move } from '../searches/model';
import { endsSlice } from '../searches/slices';
import { chooseEnding } from './ending';
import { carsAfter } from './position';
import { makeShunter } from './shunter';
import { lengthOf, type CarClass, type Yard } from './yard';

/** Whether the lower car goes into a train straight after the upper one. */
const isNextAfter = (upper: CarClass | undefined, lower: CarClass): boolean =>
  upper?.target === lower.target && lower.rank > 0 && upper.rank === lower.rank + 1;

/**
 * Finishes a plan as a patient operator would: clear a track, then dig out each car that goes on it
 * next. Its plans are long, but it never searches, so it gives one at once in any yard with room.
 */
export function* finishByRecipe(
  yard: Yard,
  opening: readonly Move[],
  toBeat: number,
): Generator<void, Move[] | null> {
  const { places, lead } = yard;
  const counter = { work: 0 };
  const ending = chooseEnding(yard, yield* carsAfter(yard, counter, opening));
  if (!ending) return null;
  const { standing, sizes, lastPulls, follow } = ending;
  const { moves, rooms, countFitting, shift } = makeShunter(yard, standing, opening);
  const tracks = places.slice(0, -1).map(({ index }) => index);

  /** Counts the cars from `start` outwards, for as long as each goes on the track next. */
  function tallyOf(track: number, tally: Tally, cars: CarClass[], start: number): Tally {
    for (let next; (next = follow(track, tally, cars[start++]));) tally = next;
    return tally;
  }

  const roomiestOf = (choice: number[]): number =>
    choice.reduce((a, b) => (rooms[b]! > rooms[a]! ? b : a));
  const tracksBut = (...busy: number[]): number[] => tracks.filter((each) => !busy.includes(each));

  /**
   * Moves all but `keep` cars of a place to the roomiest of some tracks, and says whether all fitted.
   * Cars that are needed one after another stay in one cut if they can.
   */
  function park(from: number, keep: number, choice: number[]): boolean {
    const cars = standing[from]!;
    while (cars.length > keep && choice.length > 0) {
      const to = roomiestOf(choice);
      const most = countFitting(from, to, cars.length - keep);
      if (most === 0) break;
      let left = cars.length - most;
      while (left > keep && isNextAfter(cars[left], cars[left - 1]!)) left++;
      shift(from, to, cars.length - left || most);
      counter.work += 20 + choice.length;
    }
    return cars.length === keep;
  }

  /**
   * Moving cars in cuts puts the last cut on top, and moving them again restores their order. So a
   * train that stands back to front is sent by way of a third track, to leave its first car on top.
   */
  function parkInOrder(from: number, keep: number): void {
    const cars = standing[from]!;
    const inTurn = cars.filter((car, at) => at >= keep && isNextAfter(cars[at + 1], car));
    const isLong = lengthOf(inTurn) > lead.capacity && 2 * inTurn.length > cars.length - keep;
    if (!isLong || tracks.length < 3) return;
    const via = roomiestOf(tracksBut(from));
    const to = roomiestOf(tracksBut(from, via));
    while (lengthOf(cars.slice(keep)) > Math.max(0, rooms[to]!)) keep++;
    const there = standing[via]!.length;
    park(from, keep, [via]);
    park(via, there, [to]);
  }

  /** Takes all but `keep` cars off `track`, by slipping them in behind the outermost car of `from`. */
  function slipBehind(from: number, track: number, keep: number): boolean {
    const cars = standing[track]!;
    while (cars.length > keep) {
      if (countFitting(from, track, 1) === 0) return false;
      shift(from, track, 1);
      const count = countFitting(track, from, cars.length - keep);
      if (count < 2) return false;
      shift(track, from, count);
      counter.work += 40;
    }
    return true;
  }

  /** With no room elsewhere, the cars in the way wait on the very track that is being built. */
  function digOutThrough(track: number, from: number, keep: number): boolean {
    const height = standing[track]!.length;
    const count = standing[from]!.length - keep;
    if (countFitting(from, track, count) === count) {
      shift(from, track, count);
      return park(track, height + 1, tracksBut(track));
    }
    const isOut = park(from, keep + 1, [track]) && slipBehind(from, track, height);
    return isOut && park(from, standing[from]!.length - 1, [track]);
  }

  /** Fetches the least buried car that goes on next, with the cars above it that follow it. */
  function fetchNext(track: number, tally: Tally): boolean {
    for (let depth = 1; depth <= yard.carCount; depth++) {
      counter.work += 2 * tracks.length;
      const from = standing.findIndex(
        (cars, index) => index !== track && follow(track, tally, cars[cars.length - depth]),
      );
      if (from < 0) continue;
      const cars = standing[from]!;
      const keep = cars.length - depth;
      const longest = Math.min(lead.capacity, rooms[track]!);
      let count = tallyOf(track, tally, cars, keep).height - tally.height;
      while (count > 1 && lengthOf(cars.slice(keep, keep + count)) > longest) count--;
      const isOut = park(from, keep + count, tracksBut(from, track));
      if (!isOut) return digOutThrough(track, from, keep);
      if (countFitting(from, track, count) < count) return false;
      shift(from, track, count);
      return true;
    }
    return false;
  }

  if (!park(lead.index, 0, tracks)) return null;
  for (const track of tracks) {
    const cars = standing[track]!;
    let tally = tallyOf(track, NO_CARS, cars, 0);
    parkInOrder(track, tally.height);
    if (!park(track, tally.height, tracksBut(track))) return null;
    while (cars.length < sizes[track]!) {
      if (moves.length >= toBeat || !fetchNext(track, tally)) return null;
      tally = tallyOf(track, tally, cars, tally.height);
      if (endsSlice(counter, 50 + 4 * tracks.length)) yield;
    }
  }
  for (const track of lastPulls) {
    if (countFitting(track, lead.index, 1) === 0) return null;
    shift(track, lead.index, 1);
  }
  return moves.length < toBeat ? moves : null;
}
