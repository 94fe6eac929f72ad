import type { Millimetres } from '@/yard/length';
import type { SingleCars } from './distances';
import {
  costOfGroups,
  countFree,
  EMPHASIS,
  groupsOf,
  URGENT,
  type Group,
  type Outlook,
} from './groups';
import { findSettled, type CostOf, type Settled } from './standing';
import { FAN, ROAD, SPUR } from './weights';
import { LEFT, lengthOf, NONE, RIGHT, type CarClass, type Place } from './yard';

/** A car with no target among those that must leave a dead end, or on a road that trains may need. */
const IN_THE_WAY = 0.1;

export const kindOf = ({ buffer, joined }: Place): number =>
  buffer === NONE ? ROAD : joined[1 - buffer]!.length > 1 ? FAN : SPUR;

/** The part of the guess at the moves left that comes from the cars on one track. */
export function makeTrackCosts({ stride, toDeliver }: SingleCars, outlook: Outlook): CostOf {
  const { weights, focus, next, astray } = outlook;

  /** By the best way in, and the best way on from there. */
  function carryFrom({ index, buffer }: Place, track: number): number {
    const table = toDeliver[track]!;
    const left = 2 * index;
    const right = stride + left;
    return buffer === NONE
      ? Math.min(table[left]!, table[left + 1]!, table[right]!, table[right + 1]!)
      : table[buffer === LEFT ? left + RIGHT : right + LEFT]!;
  }

  function costOfLeavers(place: Place, groups: Group[], kind: number): number {
    let cost = costOfGroups(outlook, groups, kind, place.length);
    let worst = 0;
    for (let index = 0; index < groups.length; index++) {
      const { track } = groups[index]!.first;
      const carry = track === place.index ? 0 : carryFrom(place, track);
      cost += track === place.index ? weights.atHome[kind]! : weights.carry[kind]! * carry;
      if (carry > worst) worst = carry;
    }
    return cost + weights.worstCarry[kind]! * worst;
  }

  function costOfStayers(place: Place, kind: number, length: Millimetres, isWhole: boolean) {
    const lacking = isWhole ? 0 : weights.lacking[kind]! + (length > 0 ? 0 : weights.bare[kind]!);
    return lacking + (weights.filling[kind]! * length) / place.length;
  }

  function costInDeadEnd(place: Place, cars: CarClass[], { count, isWhole }: Settled): number {
    const kind = kindOf(place);
    const leavers = place.buffer === LEFT ? cars.slice(count) : cars.slice(0, cars.length - count);
    const groups = groupsOf(leavers);
    const cost = costOfStayers(place, kind, lengthOf(cars) - lengthOf(leavers), isWhole);
    // Cars with no target make no groups, though they may have to make room.
    if (groups.length === 0) return leavers.length > 0 ? cost + weights.any[kind]! : cost;
    return cost + costOfLeavers(place, groups, kind) + IN_THE_WAY * countFree(leavers);
  }

  /** Only cars with no target keep the track from being finished, or from taking the rest of its own. */
  function isSpoilt(place: Place, cars: CarClass[], own: Millimetres, isWhole: boolean): boolean {
    if (!isWhole) return lengthOf(cars) - own > place.spare;
    const settled = findSettled(place, cars, LEFT);
    return !settled.isWhole || settled.count < cars.length;
  }

  /** The largest group of the track's own cars stays, and those on either side of it leave. */
  function costOnRoad(place: Place, cars: CarClass[]): number {
    const wanted = place.targets.length;
    const groups = groupsOf(cars);
    let at = NONE;
    for (let index = 0; index < groups.length; index++) {
      const { first, count } = groups[index]!;
      if (first.track === place.index && (at === NONE || count > groups[at]!.count)) at = index;
    }
    let cost = at > 0 && at < groups.length - 1 ? weights.bothEnds[0]! : 0;
    const staying = at === NONE ? null : groups.splice(at, 1)[0]!;
    const length = staying?.length ?? 0;
    const isWhole = (staying?.count ?? 0) === wanted;
    if (wanted === 0)
      cost += groups.length > 0 ? weights.parked[0]! : cars.length > 0 ? IN_THE_WAY : 0;
    else if (groups.length === 0 && isSpoilt(place, cars, length, isWhole))
      cost += weights.group[ROAD]!;
    return cost + costOfStayers(place, ROAD, length, isWhole) + costOfLeavers(place, groups, ROAD);
  }

  function urgencyOf(
    place: Place,
    cars: CarClass[],
    settled: Settled | null,
    car: CarClass,
  ): number {
    if (place.index !== focus) return URGENT.standing * cars.filter((each) => each === car).length;
    const { count } = settled ?? findSettled(place, cars, LEFT);
    return count < cars.length ? URGENT.inTheWay : 0;
  }

  return (place, cars, settled) => {
    let cost = settled ? costInDeadEnd(place, cars, settled) : costOnRoad(place, cars);
    for (let index = 0; index < cars.length; index++) {
      const { track, home, fondness } = cars[index]!;
      if (track === NONE && home !== place.index) cost += astray * fondness;
    }
    if (next) cost += urgencyOf(place, cars, settled, next);
    return place.index === focus ? cost * EMPHASIS : cost;
  };
}
