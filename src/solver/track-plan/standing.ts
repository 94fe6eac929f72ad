import { isMet } from '@/yard/target';
import { scramble } from '../searches/random';
import type { WorkCounter } from '../searches/slices';
import { carsOf, type Row } from './rows';
import { LEFT, NONE, RIGHT, type CarClass, type End, type Place, type Yard } from './yard';

/**
 * A tally packs four counts, so that one addition sums them all: the unfinished tracks, the visits
 * owed to dead ends on the left and on the right, and the layer of the tables of distances.
 */
export const UNFINISHED = 0x7f;
export const VISITS = 0xff;
export const shiftOfVisits = (side: End): number => 7 + 8 * side;
export const SHIFT_OF_LAYER = 23;

/** A row on a track. A position's tally, hash and cost are sums of these, so a move changes few terms. */
export interface Standing {
  row: Row;
  place: Place;
  hash: number;
  tally: number;
  /** What the tally loses when this row is at the train's end, and can be left there with no visit. */
  relief: number;
  cost: number;
}

/** The cars at one end of a track that might stay for good, and whether more must come. */
export interface Settled {
  count: number;
  isWhole: boolean;
}

/** `cars` are listed from that end. When in doubt it lets a car stay, since bounds rest on it. */
export function findSettled(place: Place, cars: readonly CarClass[], end: End): Settled {
  const { targets } = place;
  const isTaken = (order: number, from: End): boolean =>
    targets.some((each) => each.order === order && (each.fromRight ? RIGHT : LEFT) === from);
  let spare = targets.some(({ block }) => block !== undefined) ? 0 : place.spare;
  let count = 0;
  let wanted = 0;
  let ranked = 0;
  /** An order from the far end decides how many cars the track must end with. */
  let total = 0;
  for (; count < cars.length; count++) {
    const car = cars[count]!;
    if (car.track === NONE ? (spare -= car.length) < 0 : car.track !== place.index) break;
    if (car.firstSlot !== NONE) {
      const slot = end === LEFT ? ranked : place.ranked - 1 - ranked;
      if (slot < car.firstSlot || slot > car.lastSlot) break;
      ranked++;
    }
    if (total > 0 && count >= total) break;
    if (car.order === 0) {
      if (isTaken(count + 1, end) || (total > 0 && isTaken(total - count, 1 - end))) break;
    } else if (car.orderFrom === end) {
      if (car.order !== count + 1) break;
    } else {
      const implied = count + car.order;
      if (total > 0 ? implied !== total : car.order < targets.length - wanted) break;
      total = implied;
    }
    if (car.track !== NONE) wanted++;
  }
  return { count, isWhole: wanted === targets.length && count >= total };
}

/** Whether these cars, from the left, are all that the track needs, and none belongs elsewhere. */
export function isFinished({ job }: Yard, place: Place, cars: readonly CarClass[]): boolean {
  const { targets } = place;
  let wanted = 0;
  for (const { track } of cars) {
    if (track === place.index) wanted++;
    else if (track !== NONE) return false;
  }
  if (wanted < targets.length) return false;
  if (place.ranked === 0) return true;
  if (findSettled(place, cars, LEFT).count < cars.length) return false;
  const used = new Map<CarClass, number>();
  const carIds = cars.map((car) => car.carIds[used.set(car, (used.get(car) ?? -1) + 1).get(car)!]!);
  const aim = { layout: job.layout, state: { [place.id]: carIds }, targets };
  return targets.every((target) => isMet(aim, target));
}

export type StandingOf = (row: Row, place: Place) => Standing;
export type CostOf = (place: Place, cars: CarClass[], settled: Settled | null) => number;

/** `cars` are listed from the left. */
export const findSettledAtBuffer = (place: Place, cars: readonly CarClass[]): Settled =>
  findSettled(place, place.buffer === LEFT ? cars : cars.slice().reverse(), place.buffer);

/** A visit to a dead end takes cars out or leaves cars there, never both: those there stay deepest. */
export const visitsOwed = ({ count, isWhole }: Settled, cars: number): number =>
  Number(count < cars) + Number(!isWhole);

export function makeStandings(yard: Yard, counter: WorkCounter, costOf?: CostOf): StandingOf {
  const tallyOf = ({ buffer, mostVisits, layersAVisit }: Place, visits: number): number =>
    (visits << shiftOfVisits(buffer)) +
    ((Math.min(visits, mostVisits) * layersAVisit) << SHIFT_OF_LAYER);

  function makeStanding(row: Row, place: Place): Standing {
    const cars = carsOf(row);
    const settled = place.buffer === NONE ? null : findSettledAtBuffer(place, cars);
    let tally = isFinished(yard, place, cars) ? 0 : 1;
    let relief = 0;
    if (settled) {
      // The locomotive's own arrival at its target may be the visit that brings cars.
      const isLast = settled.isWhole && place === yard.terminus;
      tally += tallyOf(place, visitsOwed(settled, row.count) + Number(isLast));
      if (settled.isWhole && !isLast && place.targets.length > 0) relief = tallyOf(place, 1);
    }
    counter.work += 25 + 6 * row.count + (costOf ? 25 + 6 * row.count : 0);
    const hash = row.count > 0 ? scramble(row.hash + place.index + 1) : 0;
    return { row, place, hash, tally, relief, cost: costOf ? costOf(place, cars, settled) : 0 };
  }

  return (row, place) => ((row.standings ??= [])[place.index] ??= makeStanding(row, place));
}
