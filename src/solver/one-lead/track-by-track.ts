import type { Millimetres } from '@/yard/length';
import type { Move } from '../searches/model';
import { endsSlice } from '../searches/work-counter';
import { mayStandAt } from './bound';
import { targetFreeCars } from './free-cars';
import type { CarClass, Yard, Place } from './yard';
import { makeMove } from './move';
import { carsAfter } from './position';

const lengthOf = (cars: CarClass[]): Millimetres =>
  cars.reduce((sum, { length }) => sum + length, 0);

/**
 * Finishes a plan as a patient operator would: clear a track, then dig out each car that goes on it
 * next. Its plans are long, but it never searches, so it gives one at once in any yard with room.
 */
export function* finishTrackByTrack(
  yard: Yard,
  opening: readonly Move[],
  toBeat: number,
): Generator<void, Move[] | null> {
  const { places, lead, holdOnLead } = yard;
  const counter = { work: 0 };
  const housed = targetFreeCars(yard, yield* carsAfter(yard, counter, opening));
  if (!housed) return null;
  const standing: CarClass[][] = housed;
  const tracks = places.slice(0, -1);
  const rooms = places.map(({ capacity, index }) => capacity - lengthOf(standing[index]!));
  const totals = places.map(() => 0);
  standing.forEach((cars) => cars.forEach(({ target }) => totals[target]!++));
  const moves = opening.slice();

  /** Whether the car can end on the track with `height` cars between it and the buffer. */
  const belongs = (car: CarClass | undefined, track: Place, height: number): boolean =>
    car?.target === track.index && mayStandAt(track, car.order, totals[track.index]! - height);

  /** Moves as many cars as fit, up to `most`, and says whether any did. */
  function shift(from: number, to: number, most: number): boolean {
    const cars = standing[from]!;
    let count = 0;
    let room = Math.min(lead.capacity, rooms[to]!);
    while (count < most && (room -= cars[cars.length - 1 - count]!.length) >= 0) count++;
    if (count === 0) return false;
    const cut = cars.splice(-count);
    standing[to]!.push(...cut);
    rooms[from]! += lengthOf(cut);
    rooms[to]! -= lengthOf(cut);
    if (!holdOnLead || from === lead.index) moves.push(makeMove(from, to, count));
    else moves.push(makeMove(from, lead.index, count), makeMove(lead.index, to, count));
    return true;
  }

  /** Parks all but `keep` cars of a place on the roomiest tracks, other than the one being built. */
  function clear(from: number, keep: number, building: Place): boolean {
    const others = tracks.filter((track) => track !== building && track.index !== from);
    while (standing[from]!.length > keep) {
      if (others.length === 0) return false;
      const to = others.reduce((a, b) => (rooms[b.index]! > rooms[a.index]! ? b : a)).index;
      if (!shift(from, to, from === lead.index ? 1 : standing[from]!.length - keep)) return false;
    }
    return true;
  }

  /** Fetches the least buried car that goes on next, with the cars above it that follow it. */
  function fetchNext(track: Place): boolean {
    const height = standing[track.index]!.length;
    for (let depth = 1; depth <= yard.carCount; depth++) {
      counter.work += 2 * tracks.length;
      const from = standing.findIndex(
        (cars, index) => index !== track.index && belongs(cars[cars.length - depth], track, height),
      );
      if (from < 0) continue;
      const above = standing[from]!.slice(-depth);
      let count = 1;
      while (
        belongs(above[count], track, height + count) &&
        lengthOf(above.slice(0, count + 1)) <= Math.min(lead.capacity, rooms[track.index]!)
      )
        count++;
      const keep = standing[from]!.length - depth + count;
      return clear(from, keep, track) && shift(from, track.index, count);
    }
    return false;
  }

  if (!clear(lead.index, 0, lead)) return null;
  for (const track of tracks) {
    const cars = standing[track.index]!;
    let settled = 0;
    while (belongs(cars[settled], track, settled)) settled++;
    if (!clear(track.index, settled, track)) return null;
    while (cars.length < totals[track.index]!) {
      if (moves.length >= toBeat || !fetchNext(track)) return null;
      if (endsSlice(counter, 50 + 4 * tracks.length)) yield;
    }
  }
  return moves.length < toBeat ? moves : null;
}
