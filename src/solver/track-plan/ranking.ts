import type { SingleCars } from './distances';
import { carsOf, type Row } from './rows';
import { findSettled, type CostOf } from './standing';
import type { Weights } from './weights';
import {
  LEFT,
  lengthOf,
  NONE,
  RIGHT,
  type CarClass,
  type End,
  type Place,
  type Yard,
} from './yard';

/** The cars on one side of the locomotive, as the guess sees them. */
export interface Load {
  cost: number;
  /** For each run, its table of deliveries and what a move there counts for. */
  tables: number[][];
  weights: number[];
}

/** The guess at the moves that are left, as a sum over the tracks and the two sides of the train. */
export interface Ranking {
  costOf: CostOf;
  /** `loco` is twice the locomotive's track, plus its next heading. */
  costOfSide(beside: Row, side: End, loco: number): number;
}

/** Breaks ties in favour of leaving cars where they were. */
const ASTRAY = 0.01;

/** Whether one car could stand next on the right of another for good. */
const mayFollow = (left: CarClass, right: CarClass): boolean =>
  left.track === right.track &&
  (left.firstSlot === NONE ||
    right.firstSlot === NONE ||
    (right.firstSlot >= left.firstSlot && right.firstSlot <= left.lastSlot + 1));

/** Splits the cars that have targets. Those with none go along with any run. */
function runsOf(cars: readonly CarClass[]): CarClass[][] {
  const runs: CarClass[][] = [];
  let run: CarClass[] = [];
  for (const car of cars) {
    if (car.track === NONE) continue;
    if (run.length > 0 && mayFollow(run[run.length - 1]!, car)) run.push(car);
    else runs.push((run = [car]));
  }
  return runs;
}

/** `emphasis` makes all that concerns some tracks count for more. */
export function makeRanking(
  yard: Yard,
  { stride, toDeliver }: SingleCars,
  weights: Weights,
  emphasis: readonly number[],
): Ranking {
  function costOfRuns(runs: CarClass[][], eachRun: number, eachCar: number): number {
    let cost = 0;
    for (let index = 0; index < runs.length; index++) {
      const run = runs[index]!;
      const { track, firstSlot } = run[0]!;
      let own = eachRun + eachCar * run.length;
      for (let earlier = index - 1; earlier >= 0; earlier--) {
        const other = runs[earlier]![0]!;
        if (other.track !== track) continue;
        const isOutOfOrder = firstSlot !== NONE && firstSlot < other.firstSlot;
        own += isOutOfOrder ? weights.runOutOfOrder : weights.runAgain;
        break;
      }
      cost += own * emphasis[track]!;
    }
    return cost;
  }

  /** By the best way in, and the best way on from there. */
  function carryFrom({ index, buffer }: Place, track: number): number {
    if (track === index) return weights.runAtHome;
    const table = toDeliver[track]!;
    const [left, right] = [2 * index, stride + 2 * index];
    const moves =
      buffer === NONE
        ? Math.min(table[left]!, table[left + 1]!, table[right]!, table[right + 1]!)
        : table[buffer === LEFT ? left + RIGHT : right + LEFT]!;
    return weights.carryStanding * moves * emphasis[track]!;
  }

  function costOfLeavers(place: Place, cars: CarClass[], runs: CarClass[][]): number {
    const eachRun = place.buffer === NONE ? weights.runOnThrough : weights.runInDeadEnd;
    let cost = costOfRuns(runs, eachRun, weights.carStanding);
    for (const run of runs) cost += carryFrom(place, run[0]!.track);
    return cost + weights.crowding * (lengthOf(cars) / place.length) ** 2;
  }

  /** The longest run of the track's own cars stays, and those on either side of it leave. */
  function costOnThrough(place: Place, cars: CarClass[]): number {
    const { index, targets } = place;
    const runs = runsOf(cars);
    let staying: CarClass[] = [];
    for (const run of runs)
      if (run[0]!.track === index && run.length > staying.length) staying = run;
    const at = runs.indexOf(staying);
    const ends = at < 0 ? Math.min(1, runs.length) : Number(at > 0) + Number(at < runs.length - 1);
    if (at >= 0) runs.splice(at, 1);
    let cost = costOfLeavers(place, runs.flat(), runs) + ends * weights.pullThrough;
    if (targets.length === 0) return cost + (cars.length > 0 ? weights.blocking : 0);
    if (staying.length < targets.length) cost += weights.pushThrough;
    else if (ends === 0 && !isInPlace(place, cars)) cost += weights.runOnThrough;
    return cost;
  }

  function isInPlace(place: Place, cars: CarClass[]): boolean {
    const { count, isWhole } = findSettled(place, cars, LEFT);
    return isWhole && count === cars.length;
  }

  const costOf: CostOf = (place, cars, settled) => {
    let cost: number;
    if (settled) {
      const { count, isWhole } = settled;
      const leavers =
        place.buffer === LEFT ? cars.slice(count) : cars.slice(0, cars.length - count);
      cost = isWhole ? 0 : weights.pushDeadEnd;
      if (leavers.length > 0)
        cost += weights.pullDeadEnd + costOfLeavers(place, leavers, runsOf(leavers));
    } else cost = costOnThrough(place, cars);
    for (const { track, home, fondness } of cars)
      if (track === NONE && home !== place.index) cost += ASTRAY * fondness;
    return cost * emphasis[place.index]!;
  };

  function loadOf(beside: Row, side: End): Load {
    const runs = runsOf(side === RIGHT ? carsOf(beside) : carsOf(beside).reverse());
    const outermost = side === RIGHT ? runs.length - 1 : 0;
    return {
      cost: costOfRuns(runs, weights.runInTrain, weights.carInTrain),
      tables: runs.map((run) => toDeliver[run[0]!.track]!),
      weights: runs.map(
        (run, index) =>
          emphasis[run[0]!.track]! *
          (weights.carryInTrain + (index === outermost ? weights.carryOutermost : 0)),
      ),
    };
  }

  function costOfSide(beside: Row, side: End, loco: number): number {
    if (beside.count === 0) return 0;
    const load = ((beside.loads ??= [])[side] ??= loadOf(beside, side));
    const node = side * stride + loco;
    const { tables, weights } = load;
    let { cost } = load;
    for (let index = tables.length - 1; index >= 0; index--)
      cost += weights[index]! * tables[index]![node]!;
    return cost;
  }

  return { costOf, costOfSide };
}
