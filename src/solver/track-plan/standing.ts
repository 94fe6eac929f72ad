import { isMet } from '@/yard/target';
import { scramble } from '../searches/random';
import type { WorkCounter } from '../searches/slices';
import { carsOf, type Row } from './rows';
import { LEFT, NONE, RIGHT, type CarClass, type End, type Place, type Yard } from './yard';

/** A tally packs three counts, so that one addition sums them all: a byte for each. */
export const BYTE = 0xff;
/** The lowest counts unfinished tracks. The others count the visits owed to dead ends on one side. */
export const shiftOfVisits = (side: End): number => 8 + 8 * side;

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
interface Settled {
  count: number;
  isWhole: boolean;
}

/** `cars` are listed from that end. When in doubt it lets a car stay, since bounds rest on it. */
export function findSettled(place: Place, cars: readonly CarClass[], end: End): Settled {
  const { targets } = place;
  const isTaken = (order: number, from: End): boolean =>
    targets.some((each) => each.order === order && (each.fromRight ? RIGHT : LEFT) === from);
  let spare = targets.some(({ block }) => block !== undefined) ? 0 : place.spare;
  let [count, wanted, ranked] = [0, 0, 0];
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

/**
 * A visit to a dead end takes cars out or leaves cars there, never both, since those already there
 * stay deepest. The locomotive's own arrival at its target may be the visit that brings cars.
 */
export function makeStandings(yard: Yard, counter: WorkCounter, costOf?: CostOf): StandingOf {
  function makeStanding(row: Row, place: Place): Standing {
    const { buffer } = place;
    const cars = carsOf(row);
    let tally = isFinished(yard, place, cars) ? 0 : 1;
    let relief = 0;
    let settled: Settled | null = null;
    if (buffer !== NONE) {
      settled = findSettled(place, buffer === LEFT ? cars : cars.slice().reverse(), buffer);
      const visit = 1 << shiftOfVisits(buffer);
      if (settled.count < row.count) tally += visit;
      if (!settled.isWhole || place === yard.terminus) tally += visit;
      else if (place.targets.length > 0) relief = visit;
    }
    counter.work += 25 + 6 * row.count;
    const hash = row.count > 0 ? scramble(row.hash + place.index + 1) : 0;
    return { row, place, hash, tally, relief, cost: costOf ? costOf(place, cars, settled) : 0 };
  }

  return (row, place) => ((row.standings ??= [])[place.index] ??= makeStanding(row, place));
}
