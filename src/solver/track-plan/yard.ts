import { carOf, LOCO, spaceFor, type CarId, type Side, type TrackId } from '@/yard/layout';
import type { Millimetres } from '@/yard/length';
import { isDrive } from '@/yard/rules';
import { carsOn } from '@/yard/state';
import { spotIndexOf, targetsByCar, type Job, type Target } from '@/yard/target';
import type { Drive } from '@/yard/track-plan/drive';
import { joinedAt } from '@/yard/track-plan/joins';
import { scramble } from '../searches/random';
import type { Errand } from './errand';

/** A side as a number, so that `1 - end` is the other one. */
export type End = number;
export const LEFT = 0;
export const RIGHT = 1;
export const SIDES: readonly Side[] = ['left', 'right'];
/** Neither end, or no track. */
export const NONE = -1;

/** Cars that are alike in all of this are interchangeable. Tracks are given by their index. */
export interface CarClass {
  index: number;
  hash: number;
  carIds: CarId[];
  length: Millimetres;
  track: number;
  /** 0 without one. */
  order: number;
  orderFrom: End;
  /** Where it may end among the ranked cars of its track, from the left. `NONE` if it has no rank. */
  firstSlot: number;
  lastSlot: number;
  /** It is not to be taken off this track lightly, and `fondness` says how much that matters. */
  home: number;
  fondness: number;
}

export interface Place {
  index: number;
  id: TrackId;
  length: Millimetres;
  keepClear: boolean;
  /** The places that each end leads to. */
  joined: Place[][];
  /** Which end of a dead end is closed. */
  buffer: End;
  /** Those of the cars that must end here. */
  targets: Target[];
  /** How many of them have an order, a block or a spot that ranks them against each other. */
  ranked: number;
  /** The length left in the end for cars with no target. */
  spare: Millimetres;
  /** Whether the locomotive may end here, and at which end of the cars it must then be. */
  mayEnd: boolean;
  front: End;
  /** For the tables of distances: how many visits owed here they tell apart, and the layers that each adds. */
  mostVisits: number;
  layersAVisit: number;
}

/** A job in numbers. */
export interface Yard {
  job: Job;
  errand: Errand;
  places: Place[];
  placeOf: ReadonlyMap<TrackId, Place>;
  classes: CarClass[];
  classOf: ReadonlyMap<CarId, CarClass>;
  locoLength: Millimetres;
  /** The one place where the locomotive may end, if there is only one. */
  terminus: Place | null;
  hasOval: boolean;
  runningOn: Drive | null;
}

export const lengthOf = (cars: readonly CarClass[]): Millimetres =>
  cars.reduce((sum, { length }) => sum + length, 0);

function makePlaces({ layout, state, targets }: Job, errand: Errand): Map<TrackId, Place> {
  const placeOf = new Map<TrackId, Place>();
  layout.tracks.forEach(({ id, length, keepClear = false }, index) => {
    // An overfull track may stay so, if no train goes there.
    const used = carsOn(state, id).reduce((sum, car) => sum + spaceFor(carOf(layout, car)), 0);
    const front = errand.frontOn(id);
    placeOf.set(id, {
      index,
      id,
      length,
      keepClear,
      joined: [],
      buffer: NONE,
      targets: [],
      ranked: 0,
      spare: Math.max(length, used),
      mayEnd: errand.mayEndOn(id),
      front: front ? SIDES.indexOf(front) : NONE,
      mostVisits: 0,
      layersAVisit: 0,
    });
  });
  placeOf.forEach((place, id) => {
    const others = (side: Side) => joinedAt(layout, id, side).filter((other) => other !== id);
    place.joined = SIDES.map((side) => others(side).map((other) => placeOf.get(other)!));
    const [left, right] = place.joined.map(({ length }) => length > 0);
    if (left !== right) place.buffer = left ? RIGHT : LEFT;
  });
  for (const target of targets) {
    const place = placeOf.get(target.trackId)!;
    place.spare -= spaceFor(carOf(layout, target.carId));
    if (target.carId !== LOCO) place.targets.push(target);
  }
  return placeOf;
}

/** Only targets of one series can be compared. Their ranks rise from left to right. */
function rankOf({ layout }: Job, target: Target): { series: string; rank: number } | null {
  const { order, block, fromRight } = target;
  const number = order ?? block;
  if (number !== undefined)
    return { series: `${order === null} ${!fromRight}`, rank: fromRight ? -number : number };
  const rank = spotIndexOf(layout, target);
  return rank < 0 ? null : { series: 'spots', rank };
}

/** Ranks the track's first series. Any other counts only when a row is judged finished. */
function rankCars(job: Job, place: Place, classOf: Yard['classOf']): void {
  const all = place.targets.flatMap((target) => {
    const ranking = rankOf(job, target);
    return ranking ? [{ ...ranking, car: classOf.get(target.carId)! }] : [];
  });
  const ranked = all.filter(({ series }) => series === all[0]!.series);
  place.ranked = ranked.length;
  ranked.sort((a, b) => a.rank - b.rank);
  for (let first = 0, next = 1; first < ranked.length; next++) {
    if (ranked[next]?.rank === ranked[first]!.rank) continue;
    for (const { car } of ranked.slice(first, next))
      Object.assign(car, { firstSlot: first, lastSlot: next - 1 });
    first = next;
  }
}

/** Strips away tracks that nothing leads into from the left. Only an oval survives that. */
function findOval(places: Place[]): boolean {
  const waysIn = places.map(({ joined }) => joined[LEFT]!.length);
  const stripped = places.filter(({ index }) => waysIn[index] === 0);
  for (const { joined } of stripped)
    for (const next of joined[RIGHT]!) if (--waysIn[next.index]! === 0) stripped.push(next);
  return stripped.length < places.length;
}

export function* reduceJob(job: Job, errand: Errand): Generator<void, Yard> {
  const { layout, state } = job;
  const placeOf = makePlaces(job, errand);
  const places = [...placeOf.values()];
  const targetOf = targetsByCar(job.targets);
  const byKey = new Map<string, CarClass>();
  const classOf = new Map<CarId, CarClass>();
  for (const place of places) {
    for (const carId of carsOn(state, place.id)) {
      if (carId === LOCO) continue;
      const { trackId, order, block, spotId, fromRight } = targetOf.get(carId) ?? {};
      const length = spaceFor(carOf(layout, carId));
      const track = trackId === undefined ? NONE : placeOf.get(trackId)!.index;
      const fondness = errand.fondnessOf(carId);
      const home = track === NONE && fondness > 0 ? place.index : track;
      const key = [length, track, order, block, spotId, fromRight, home, fondness].join();
      const index = byKey.size;
      const car = byKey.get(key) ?? {
        index,
        hash: scramble(index + 1),
        carIds: [],
        length,
        track,
        order: order ?? 0,
        orderFrom: fromRight ? RIGHT : LEFT,
        firstSlot: NONE,
        lastSlot: NONE,
        home,
        fondness,
      };
      car.carIds.push(carId);
      byKey.set(key, car);
      classOf.set(carId, car);
    }
    if (place.index % 10 === 9) yield;
  }
  for (const place of places) rankCars(job, place, classOf);
  const endings = places.filter(({ mayEnd }) => mayEnd);
  return {
    job,
    errand,
    places,
    placeOf,
    classes: [...byKey.values()],
    classOf,
    locoLength: layout.locoLength,
    terminus: endings.length === 1 ? endings[0]! : null,
    hasOval: findOval(places),
    runningOn: job.runningOn && isDrive(job.runningOn) ? job.runningOn : null,
  };
}
