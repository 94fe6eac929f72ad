import type { Millimetres } from '@/yard/length';
import { offerPlan, type Hop, type Progress } from '../searches/progress';
import { WORK_A_SLICE } from '../work-counter';
import { mayStandAt } from './bound';
import { giveHomes } from './homes';
import type { Kind, Model, Place } from './model';
import { standingsAfter } from './position';

const lengthOf = (cars: Kind[]): Millimetres => cars.reduce((sum, { length }) => sum + length, 0);

/**
 * Finishes a plan as a patient operator would: clear a track, then dig out each car that goes on it
 * next. Its plans are long, but it never searches, so it gives one at once in any yard with room.
 */
export function* finishTrackByTrack(
  model: Model,
  progress: Progress,
  opening: readonly Hop[],
): Generator<void, void> {
  const { places, lead, holdOnLead } = model;
  const counter = { work: 0 };
  const housed = giveHomes(model, yield* standingsAfter(model, counter, opening));
  if (!housed) return;
  const yard: Kind[][] = housed;
  const tracks = places.slice(0, -1);
  const rooms = places.map(({ capacity, index }) => capacity - lengthOf(yard[index]!));
  const totals = places.map(() => 0);
  yard.forEach((cars) => cars.forEach(({ target }) => totals[target]!++));
  const hops = opening.slice();

  /** Whether the car can end on the track with `height` cars between it and the buffer. */
  const belongs = (car: Kind | undefined, track: Place, height: number): boolean =>
    car?.target === track.index && mayStandAt(track, car.order, totals[track.index]! - height);

  /** Moves as many cars as fit, up to `most`, and says whether any did. */
  function shift(from: number, to: number, most: number): boolean {
    const cars = yard[from]!;
    let count = 0;
    let room = Math.min(lead.capacity, rooms[to]!);
    while (count < most && (room -= cars[cars.length - 1 - count]!.length) >= 0) count++;
    if (count === 0) return false;
    const cut = cars.splice(-count);
    yard[to]!.push(...cut);
    rooms[from]! += lengthOf(cut);
    rooms[to]! -= lengthOf(cut);
    if (!holdOnLead || from === lead.index) hops.push({ from, to, count });
    else hops.push({ from, to: lead.index, count }, { from: lead.index, to, count });
    return true;
  }

  /** Parks all but `keep` cars of a place on the roomiest tracks, other than the one being built. */
  function clear(from: number, keep: number, building: Place): boolean {
    const others = tracks.filter((track) => track !== building && track.index !== from);
    while (yard[from]!.length > keep) {
      if (others.length === 0) return false;
      const to = others.reduce((a, b) => (rooms[b.index]! > rooms[a.index]! ? b : a)).index;
      if (!shift(from, to, from === lead.index ? 1 : yard[from]!.length - keep)) return false;
    }
    return true;
  }

  /** Fetches the least buried car that goes on next, with the cars above it that follow it. */
  function fetchNext(track: Place): boolean {
    const height = yard[track.index]!.length;
    for (let depth = 1; depth <= model.carCount; depth++) {
      counter.work += 2 * tracks.length;
      const from = yard.findIndex(
        (cars, index) => index !== track.index && belongs(cars[cars.length - depth], track, height),
      );
      if (from < 0) continue;
      const above = yard[from]!.slice(-depth);
      let count = 1;
      while (
        belongs(above[count], track, height + count) &&
        lengthOf(above.slice(0, count + 1)) <= Math.min(lead.capacity, rooms[track.index]!)
      )
        count++;
      const keep = yard[from]!.length - depth + count;
      return clear(from, keep, track) && shift(from, track.index, count);
    }
    return false;
  }

  if (!clear(lead.index, 0, lead)) return;
  for (const track of tracks) {
    const cars = yard[track.index]!;
    let settled = 0;
    while (belongs(cars[settled], track, settled)) settled++;
    if (!clear(track.index, settled, track)) return;
    while (cars.length < totals[track.index]!) {
      if (hops.length >= progress.upperBound || !fetchNext(track)) return;
      if ((counter.work += 50 + 4 * tracks.length) < WORK_A_SLICE) continue;
      counter.work = 0;
      yield;
    }
  }
  offerPlan(progress, hops);
}
