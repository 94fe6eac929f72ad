import type { Millimetres } from '@/yard/length';
import type { SingleCars } from './distances';
import { carsOf, type Row } from './rows';
import { findSettled, type CostOf, type Settled } from './standing';
import { FAN, ROAD, SPUR, TRAIN, type Weights } from './weights';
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
  /** Each run's table of deliveries, the outermost first. */
  tables: number[][];
}

/** The guess at the moves that are left, as a sum over the tracks and the two sides of the train. */
export interface Ranking {
  costOf: CostOf;
  /** `loco` is twice the locomotive's track, plus its next heading. */
  costOfSide(beside: Row, side: End, loco: number): number;
}

/** Breaks ties in favour of leaving cars where they were. */
const ASTRAY = 0.01;
/** A car with no target among those that must leave a dead end. */
const IN_THE_WAY = 0.1;
/** More runs than this in one row are no harder to part. */
const MANY = 8;

/** Whether one car could stand next on the right of another for good. */
const mayFollow = (left: CarClass, right: CarClass): boolean =>
  left.track === right.track &&
  (left.firstSlot === NONE ||
    right.firstSlot === NONE ||
    (right.firstSlot >= left.firstSlot && right.firstSlot <= left.lastSlot + 1));

interface Run {
  first: CarClass;
  count: number;
  length: Millimetres;
}

/** Splits the cars that have targets. Those with none go along with any run. */
function runsOf(cars: readonly CarClass[]): Run[] {
  const runs: Run[] = [];
  let last: CarClass | undefined;
  for (let index = 0; index < cars.length; index++) {
    const car = cars[index]!;
    if (car.track === NONE) continue;
    if (!last || !mayFollow(last, car)) runs.push({ first: car, count: 0, length: 0 });
    const run = runs[runs.length - 1]!;
    run.count++;
    run.length += car.length;
    last = car;
  }
  return runs;
}

const countFree = (cars: readonly CarClass[]): number =>
  cars.reduce((count, { track }) => (track === NONE ? count + 1 : count), 0);

export const kindOf = ({ buffer, joined }: Place): number =>
  buffer === NONE ? ROAD : joined[1 - buffer]!.length > 1 ? FAN : SPUR;

/** `emphasis` makes all that concerns some tracks count for more. */
export function makeRanking(
  { places }: Yard,
  { stride, toDeliver }: SingleCars,
  weights: Weights,
  emphasis: readonly number[],
): Ranking {
  const meanTrack = places.reduce((sum, { length }) => sum + length, 0) / places.length;

  function costOfRuns(runs: Run[], kind: number, room: Millimetres): number {
    if (runs.length === 0) return 0;
    let cost = weights.any[kind]! + weights.runsSquared[kind]! * Math.min(runs.length, MANY) ** 2;
    let length = 0;
    for (let index = 0; index < runs.length; index++) {
      const run = runs[index]!;
      const { track, firstSlot } = run.first;
      let own = weights.run[kind]! + weights.car[kind]! * run.count;
      if (firstSlot !== NONE) own += weights.ranked[kind]!;
      for (let earlier = index - 1; earlier >= 0 && earlier >= index - MANY; earlier--) {
        const other = runs[earlier]!.first;
        if (other.track !== track) continue;
        if (firstSlot === other.firstSlot) own += weights.again[kind]!;
        else own += (firstSlot < other.firstSlot ? weights.outOfOrder : weights.inOrder)[kind]!;
        break;
      }
      cost += own * emphasis[track]!;
      length += run.length;
    }
    return cost + weights.crowding[kind]! * Math.min(2, length / room) ** 2;
  }

  /** By the best way in, and the best way on from there. */
  function carryFrom({ index, buffer }: Place, track: number): number {
    const table = toDeliver[track]!;
    const left = 2 * index;
    const right = stride + left;
    return buffer === NONE
      ? Math.min(table[left]!, table[left + 1]!, table[right]!, table[right + 1]!)
      : table[buffer === LEFT ? left + RIGHT : right + LEFT]!;
  }

  function costOfLeavers(place: Place, runs: Run[], kind: number): number {
    let cost = costOfRuns(runs, kind, place.length);
    let worst = 0;
    for (let index = 0; index < runs.length; index++) {
      const { track } = runs[index]!.first;
      const carry = track === place.index ? 0 : carryFrom(place, track);
      cost += track === place.index ? weights.atHome[kind]! : weights.carry[kind]! * carry;
      if (carry > worst) worst = carry;
    }
    return cost + weights.worstCarry[kind]! * worst;
  }

  function costOfStayers(
    place: Place,
    kind: number,
    length: Millimetres,
    isWhole: boolean,
  ): number {
    const lacking = isWhole ? 0 : weights.lacking[kind]! + (length > 0 ? 0 : weights.bare[kind]!);
    return lacking + (weights.filling[kind]! * length) / place.length;
  }

  function costInDeadEnd(place: Place, cars: CarClass[], { count, isWhole }: Settled): number {
    const kind = kindOf(place);
    const leavers = place.buffer === LEFT ? cars.slice(count) : cars.slice(0, cars.length - count);
    const runs = runsOf(leavers);
    const cost = costOfStayers(place, kind, lengthOf(cars) - lengthOf(leavers), isWhole);
    // Cars with no target make no runs, though they may have to make room.
    if (runs.length === 0) return leavers.length > 0 ? cost + weights.any[kind]! : cost;
    return cost + costOfLeavers(place, runs, kind) + IN_THE_WAY * countFree(leavers);
  }

  /** The longest run of the track's own cars stays, and those on either side of it leave. */
  function costOnRoad(place: Place, cars: CarClass[]): number {
    const wanted = place.targets.length;
    const runs = runsOf(cars);
    let at = NONE;
    for (let index = 0; index < runs.length; index++) {
      const { first, count } = runs[index]!;
      if (first.track === place.index && (at === NONE || count > runs[at]!.count)) at = index;
    }
    let cost = at > 0 && at < runs.length - 1 ? weights.bothEnds[0]! : 0;
    const staying = at === NONE ? null : runs.splice(at, 1)[0]!;
    const isWhole = (staying?.count ?? 0) === wanted;
    cost += costOfStayers(place, ROAD, staying?.length ?? 0, isWhole);
    if (wanted === 0 && cars.length > 0) cost += weights.blocking[0]!;
    if (wanted > 0 && runs.length === 0) {
      const settled = findSettled(place, cars, LEFT);
      const isSpoilt = isWhole ? !settled.isWhole || settled.count < cars.length : false;
      if (isSpoilt || lengthOf(cars) - (staying?.length ?? 0) > place.spare)
        cost += weights.run[ROAD]!;
    }
    return cost + costOfLeavers(place, runs, ROAD);
  }

  const costOf: CostOf = (place, cars, settled) => {
    let cost = settled ? costInDeadEnd(place, cars, settled) : costOnRoad(place, cars);
    for (let index = 0; index < cars.length; index++) {
      const { track, home, fondness } = cars[index]!;
      if (track === NONE && home !== place.index) cost += ASTRAY * fondness;
    }
    return cost * emphasis[place.index]!;
  };

  function loadOf(beside: Row, side: End): Load {
    const cars = carsOf(beside);
    const runs = runsOf(side === RIGHT ? cars : cars.reverse());
    const tables = runs.map(({ first }) => toDeliver[first.track]!);
    const cost = costOfRuns(runs, TRAIN, meanTrack) + weights.passenger[0]! * countFree(cars);
    return { cost, tables: side === RIGHT ? tables.reverse() : tables };
  }

  const eachCarry = weights.carry[TRAIN]!;
  const worstCarry = weights.worstCarry[TRAIN]!;
  const [outermostBehind, outermostAhead] = weights.outermostCarry as [number, number];
  const trailing = weights.trailing[0]!;

  function costOfSide(beside: Row, side: End, loco: number): number {
    if (beside.count === 0) return 0;
    const { cost, tables } = ((beside.loads ??= [])[side] ??= loadOf(beside, side));
    const node = side * stride + loco;
    let sum = 0;
    let worst = 0;
    let carry = 0;
    for (let index = tables.length - 1; index >= 0; index--) {
      sum += carry = tables[index]![node]!;
      if (carry > worst) worst = carry;
    }
    const byHeading =
      (loco & 1) === side
        ? outermostAhead * carry
        : outermostBehind * carry + trailing * tables.length;
    return cost + eachCarry * sum + worstCarry * worst + byHeading;
  }

  return { costOf, costOfSide };
}
