import type { Millimetres } from '@/yard/length';
import type { Weights } from './weights';
import { NONE, type CarClass } from './yard';

/** Neighbours that could stand together for good, and so can travel together. */
export interface Group {
  first: CarClass;
  count: number;
  length: Millimetres;
}

/** What a guess is made from. All that concerns the track in `focus` counts for more. */
export interface Outlook {
  weights: Weights;
  focus: number;
  /** The car that goes on that track next, when nothing else is to matter beside it. */
  next: CarClass | null;
  /** What it costs, for each unit of fondness, that a car with no target is away from home. */
  astray: number;
}

export const EMPHASIS = 1.7;
/** What the `next` car costs as it gets nearer, and what cars in its way on its track do. */
export const URGENT = { inTheWay: 70, standing: 50, buried: 40, outermost: 15, carry: 3 };
/** More groups than this in one row are no harder to part. */
const MANY = 8;

const mayFollow = (left: CarClass, right: CarClass): boolean =>
  left.track === right.track &&
  (left.firstSlot === NONE ||
    right.firstSlot === NONE ||
    (right.firstSlot >= left.firstSlot && right.firstSlot <= left.lastSlot + 1));

/** Splits the cars that have targets, from the left. Those with none go along with any group. */
export function groupsOf(cars: readonly CarClass[]): Group[] {
  const groups: Group[] = [];
  let group: Group | undefined;
  let last: CarClass | undefined;
  for (let index = 0; index < cars.length; index++) {
    const car = cars[index]!;
    if (car.track === NONE) continue;
    if (!last || !mayFollow(last, car))
      groups[groups.length] = group = { first: car, count: 0, length: 0 };
    group!.count++;
    group!.length += car.length;
    last = car;
  }
  return groups;
}

export const countFree = (cars: readonly CarClass[]): number =>
  cars.reduce((count, { track }) => (track === NONE ? count + 1 : count), 0);

/** For groups that must move, from a kind of place with this much room. */
export function costOfGroups(
  { weights, focus }: Outlook,
  groups: Group[],
  kind: number,
  room: Millimetres,
): number {
  if (groups.length === 0) return 0;
  let cost = weights.any[kind]! + weights.groupsSquared[kind]! * Math.min(groups.length, MANY) ** 2;
  let length = 0;
  for (let index = 0; index < groups.length; index++) {
    const group = groups[index]!;
    const { track, firstSlot } = group.first;
    let own = weights.group[kind]! + weights.car[kind]! * group.count;
    if (firstSlot !== NONE) own += weights.ranked[kind]!;
    for (let earlier = index - 1; earlier >= 0 && earlier >= index - MANY; earlier--) {
      const other = groups[earlier]!.first;
      if (other.track !== track) continue;
      if (firstSlot === other.firstSlot) own += weights.again[kind]!;
      else own += (firstSlot < other.firstSlot ? weights.outOfOrder : weights.inOrder)[kind]!;
      break;
    }
    cost += track === focus ? own * EMPHASIS : own;
    length += group.length;
  }
  return cost + weights.crowding[kind]! * Math.min(2, length / room) ** 2;
}
