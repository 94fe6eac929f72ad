import { carOf, spaceFor, withoutLoco, type CarId } from '@/yard/layout';
import { carsOn } from '@/yard/state';
import { spotIndexOf, targetsByCar, type Job, type Target } from '@/yard/target';
import { scramble } from '../searches/random';
import type { Errand } from './errand';
import { LEFT, NONE, RIGHT, type CarClass, type Place, type Yard } from './yard';

const CARS_A_SLICE = 100;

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

/** Gives each car its class. Classes are numbered in the order of their first cars. */
export function* classifyCars(
  job: Job,
  errand: Errand,
  placeOf: Yard['placeOf'],
): Generator<void, Yard['classOf']> {
  const targetOf = targetsByCar(job.targets);
  const byKey = new Map<string, CarClass>();
  const classOf = new Map<CarId, CarClass>();
  for (const place of placeOf.values()) {
    for (const carId of withoutLoco(carsOn(job.state, place.id))) {
      const { trackId, order, block, spotId, fromRight } = targetOf.get(carId) ?? {};
      const length = spaceFor(carOf(job.layout, carId));
      const track = trackId === undefined ? NONE : placeOf.get(trackId)!.index;
      const fondness = errand.fondnessOf(carId);
      const home = track === NONE && fondness > 0 ? place.index : track;
      const key = [length, track, order, block, spotId, fromRight, home, fondness].join();
      const car = byKey.get(key) ?? {
        index: byKey.size,
        hash: scramble(byKey.size + 1),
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
      if (classOf.set(carId, car).size % CARS_A_SLICE === 0) yield;
    }
  }
  placeOf.forEach((place) => rankCars(job, place, classOf));
  return classOf;
}
