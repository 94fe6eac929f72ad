import type { Random } from '../../searches/random';
import { endsSlice, type WorkCounter } from '../../searches/slices';
import type { Yard } from '../yard';
import type { Car, Pass, Standing } from './passes';

/** A way for a car to reach a position, as its own passes from the last back. */
export interface Way {
  /** The steps that it adds to the plan, and a little chance, which breaks ties. */
  cost: number;
  /** How many of the other cars' passes go before this one. */
  at: number;
  track: number;
  isPull: boolean;
  before: Way | null;
}

/** For each place, by the number of cars under the car there. The last of each is the outermost. */
export type Ways = (Way | null)[][];

const NO_TRACK = -1;
const NO_PASSES: Way = { cost: 0, at: 0, track: NO_TRACK, isPull: false, before: null };
const CHANCE = 0.2;

/**
 * The cheapest way for one car to every position, while the others make their passes. It can move
 * only while it is outermost, and for nothing where the locomotive calls at that track anyway.
 */
export function* findWays(
  { places, lead: { index: lead } }: Yard,
  start: Standing,
  passes: readonly Pass[],
  car: Car,
  random: Random,
  counter: WorkCounter,
): Generator<void, Ways> {
  /** What each place would have to spare with the car on it. */
  const rooms = places.map(({ capacity }) => capacity - car.length);
  const ways: Ways = start.map((cars, place) => {
    const row: Ways[number] = [null];
    for (const each of cars) {
      if (each === car) row[row.length - 1] = NO_PASSES;
      if (each.isLifted) continue;
      row.push(null);
      rooms[place]! -= each.length;
    }
    return row;
  });
  const onLead = ways[lead]!;

  /** Lets the car move between two of the others' passes, at the tracks `last` and `next`. */
  function moveBetween(at: number, last: number, next: number): void {
    const onward = next === NO_TRACK ? 0 : 1;
    const saved = last === next ? 0 : onward;
    const held = onLead[onLead.length - 1];
    let pulled: Way | null = null;
    for (let track = 0; track < lead; track++) {
      const row = ways[track]!;
      const before = row[row.length - 1];
      if (!before) continue;
      const cost = before.cost + (track === last ? 0 : 1) + CHANCE * random();
      if (!pulled || cost < pulled.cost) pulled = { cost, at, track, isPull: true, before };
      const whole = cost + (track === next ? 0 : onward) - saved;
      if (whole < (onLead[onLead.length - 1]?.cost ?? Infinity))
        onLead[onLead.length - 1] = { cost: whole, at, track, isPull: true, before };
    }
    if (!held && !pulled) return;
    const fetching = pulled ? pulled.cost + 1 : Infinity;
    const chance = CHANCE * random();
    for (let track = 0; track < lead; track++) {
      if (rooms[track]! < 0) continue;
      const row = ways[track]!;
      const direct = held ? held.cost + (track === last ? 0 : 1) : Infinity;
      const cost = Math.min(direct, fetching) + (track === next ? 0 : onward) - saved + chance;
      if (cost >= (row[row.length - 1]?.cost ?? Infinity)) continue;
      const before = direct <= fetching ? held! : pulled;
      row[row.length - 1] = { cost, at, track, isPull: false, before };
    }
    counter.work += lead;
  }

  let last = NO_TRACK;
  for (let at = 0; ; at++) {
    const pass = passes[at];
    if (rooms[lead]! >= 0) moveBetween(at, last, pass ? pass.track : NO_TRACK);
    if (!pass) return ways;
    last = pass.track;
    const from = pass.isPull ? last : lead;
    const to = pass.isPull ? lead : last;
    ways[from]!.pop();
    ways[to]!.push(null);
    rooms[from]! += pass.car.length;
    if ((rooms[to]! -= pass.car.length) < 0) ways[to]!.fill(null);
    if (endsSlice(counter, 4 + lead)) yield;
  }
}

/** The others' passes with the car's own among them. */
export function withWay(passes: readonly Pass[], car: Car, way: Way): Pass[] {
  const all = passes.slice();
  for (let rest = way; rest.before; rest = rest.before)
    all.splice(rest.at, 0, { car, track: rest.track, isPull: rest.isPull });
  return all;
}
