import type { Millimetres } from '@/yard/length';
import type { SingleCars } from './distances';
import { costOfGroups, countFree, groupsOf, URGENT, type Outlook } from './groups';
import { FURTHER_CUTS, isBetweenGroups, LONGEST_CUT } from './likely-leavings';
import type { Line } from './lines';
import type { Workshop } from './position';
import { carsOf, type Row } from './rows';
import { TRAIN } from './weights';
import { lengthOf, RIGHT, type End } from './yard';

/** The cars on one side of the locomotive, as the guess sees them. */
export interface Load {
  cost: number;
  /** Each group's table of deliveries, the outermost first. */
  tables: number[][];
  /** The outermost car is the one that is needed next. */
  isUrgent: boolean;
}

/** The part of the guess at the moves left that comes from the train. */
export function makeTrainCosts(shop: Workshop, single: SingleCars, outlook: Outlook) {
  const { yard, rows, standingOf } = shop;
  const { places, classes, locoLength } = yard;
  const { stride, toDeliver } = single;
  const { weights, next } = outlook;
  const meanTrack = places.reduce((sum, { length }) => sum + length, 0) / places.length;
  const meanCar = lengthOf(classes) / classes.length || 1;
  const necks = places.filter(({ joined }) => joined.some(({ length }) => length > 1));
  const neck = Math.max(meanTrack, ...necks.map(({ length }) => length));
  const perSquare = weights.trainLength[0]! / meanTrack ** 2;
  const [perExcessOfSide, perExcess] = weights.excess.map((weight) => weight / meanCar);
  const [outermostBehind, outermostAhead] = weights.outermostCarry;
  const eachCarry = weights.carry[TRAIN]!;
  const worstCarry = weights.worstCarry[TRAIN]!;
  const trailing = weights.trailing[0]!;

  function loadOf(beside: Row, side: End): Load {
    const cars = carsOf(beside);
    const needed = cars.filter((car) => car === next).length;
    const isUrgent = next !== null && beside.last === next;
    const groups = groupsOf(side === RIGHT ? cars : cars.reverse());
    const tables = groups.map(({ first }) => toDeliver[first.track]!);
    const cost =
      costOfGroups(outlook, groups, TRAIN, meanTrack) +
      needed * URGENT.buried -
      (isUrgent ? URGENT.buried - URGENT.outermost : 0) +
      weights.passenger[0]! * countFree(cars) +
      perExcessOfSide! * Math.max(0, locoLength + beside.length - neck);
    rows.counter.work += 20 + 5 * cars.length;
    return { cost, tables: side === RIGHT ? tables.reverse() : tables, isUrgent };
  }

  /** `loco` is twice the locomotive's track, plus its next heading. */
  function costOfSide(beside: Row, side: End, loco: number): number {
    if (beside.count === 0) return 0;
    const { cost, tables, isUrgent } = ((beside.loads ??= [])[side] ??= loadOf(beside, side));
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
        ? outermostAhead! * carry
        : outermostBehind! * carry + trailing * tables.length;
    return (
      cost +
      eachCarry * sum +
      worstCarry * worst +
      byHeading +
      (isUrgent ? URGENT.carry * carry : 0)
    );
  }

  /** The cars ahead, once the best cut has been left on each of the line's last `tracks` on the way back. */
  function costAhead(ahead: Row, line: Line, tracks: number): number {
    const { heading } = line;
    const loco = 2 * line.place.index + 1 - heading;
    let left = 0;
    let best = costOfSide(ahead, heading, loco);
    for (let part = line; tracks-- > 0 && ahead.count > 0; part = part.before!) {
      const { place } = part;
      if (place.keepClear) continue;
      const beside = ahead;
      const before = left - standingOf(rows.empty, place).cost;
      for (let rest = beside, count = 1, further = FURTHER_CUTS; rest.count > 0; count++) {
        const longer = rest;
        rest = rest.rest;
        if (beside.length - rest.length > place.length) break;
        if (count > LONGEST_CUT && !(isBetweenGroups(longer) && further-- > 0)) continue;
        const standing = before + standingOf(rows.cutOf(beside, heading, count), place).cost;
        const cost = standing + costOfSide(rest, heading, loco);
        rows.counter.work += 8;
        if (cost >= best) continue;
        best = cost;
        left = standing;
        ahead = rest;
      }
    }
    return best;
  }

  const costOfLength = (length: Millimetres): number =>
    perSquare * length * length + (length > neck ? perExcess! * (length - neck) : 0);

  return { costOfSide, costAhead, costOfLength };
}
