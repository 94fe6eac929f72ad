import type { Millimetres } from '@/yard/length';
import { NO_CARS, tallyWith, type Tally } from '@/yard/one-lead/wishes';
import { targetFreeCars } from './free-cars';
import type { Place } from './place';
import { mayStandAt } from './runs';
import { lengthOf, type CarClass, type Yard } from './yard';

/** The finished yard that a recipe works towards. */
export interface Ending {
  /** The cars where they stand, each with a target. */
  standing: CarClass[][];
  /** How many cars each track gets. */
  sizes: number[];
  /** The lead's cars wait at the tracks' open ends till the last. Their tracks, in the order of pulling. */
  lastPulls: number[];
  /** The tally of a track with one more car, or null if that car does not go on next. */
  follow(track: number, tally: Tally, car: CarClass | undefined): Tally | null;
}

function followOn(place: Place, size: number, tally: Tally, car: CarClass): Tally | null {
  if (car.target !== place.index) return null;
  const isInOrder = mayStandAt(place.isClaimed, car.order, size - tally.height);
  return isInOrder ? tallyWith(tally, car, place.isHeightClaimed) : null;
}

/** The lead's cars from the locomotive outwards, or null if no order suits them all. */
function lineUp(lead: Place, cars: CarClass[]): CarClass[] | null {
  const size = cars.length;
  const train: CarClass[] = [];
  for (let tally = NO_CARS; train.length < size;) {
    const next = cars.findIndex((car) => followOn(lead, size, tally, car));
    if (next < 0) return null;
    tally = followOn(lead, size, tally, cars[next]!)!;
    train.push(...cars.splice(next, 1));
  }
  return train;
}

/** Null when the cars cannot easily be shared out. */
export function chooseEnding(yard: Yard, standings: CarClass[][]): Ending | null {
  const { places, lead } = yard;
  const standing = targetFreeCars(yard, standings);
  if (!standing) return null;
  const own = places.map((): CarClass[] => []);
  standing.forEach((cars) => cars.forEach((car) => own[car.target]!.push(car)));
  const train = lineUp(lead, own.pop()!);
  if (!train) return null;

  const waiting = own.map((): CarClass[] => []);
  const rooms: Millimetres[] = own.map((cars, track) => places[track]!.capacity - lengthOf(cars));
  const lastPulls: number[] = [];
  for (const car of train) {
    let track = lastPulls[lastPulls.length - 1];
    if (track === undefined || rooms[track]! < car.length)
      track = rooms.indexOf(Math.max(...rooms));
    if (track < 0 || (rooms[track]! -= car.length) < 0) return null;
    waiting[track]!.unshift(car);
    lastPulls.push(track);
  }

  function follow(track: number, tally: Tally, car: CarClass | undefined): Tally | null {
    const size = own[track]!.length;
    if (!car) return null;
    if (tally.height < size) return followOn(places[track]!, size, tally, car);
    const isNext = car === waiting[track]![tally.height - size];
    return isNext ? { ...tally, height: tally.height + 1 } : null;
  }

  const sizes = own.map((cars, track) => cars.length + waiting[track]!.length);
  return { standing, sizes, lastPulls, follow };
}
