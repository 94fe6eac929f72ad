import type { Series, Turn } from '@/yard/one-lead/wishes';
import type { Pile } from './pile';
import type { Place } from './place';
import { NO_TARGET, type CarClass, type Yard } from './yard';

/** The least and most that a car's count in a series could be. */
type Span = Pick<Turn, 'first' | 'last'>;

/** What is known of where a run's last car must end, and its last car of each series. */
export interface RunTurns extends Record<Series, Span | null> {
  height: number;
}

const NO_TURNS: RunTurns = { height: 0, blocks: null, spots: null };
const NOWHERE = -1;

export const mayStandAt = (isClaimed: boolean[], order: number, position: number): boolean =>
  position > 0 && (order ? order === position : !isClaimed[position]);

/** Where a car must end, behind `cars` others of which the last ends at `before`. 0 is anywhere. */
function positionAfter(
  isClaimed: boolean[],
  order: number,
  before: number,
  cars: number,
  step: number,
): number {
  if (before) return mayStandAt(isClaimed, order, before + step) ? before + step : NOWHERE;
  // The run's first order fixes where the cars before it must stand.
  for (; order && cars > 0; cars--)
    if (!mayStandAt(isClaimed, 0, order - step * cars)) return NOWHERE;
  return order;
}

/** `step` is 1 where the run will stand as it does now, from the base outwards, and otherwise -1. */
function turnsAfter(
  { isHeightClaimed }: Place,
  before: RunTurns,
  { height, turn }: CarClass,
  cars: number,
  step: number,
): RunTurns | null {
  const next = {
    height: positionAfter(isHeightClaimed, height, before.height, cars, step),
    blocks: before.blocks,
    spots: before.spots,
  };
  if (next.height === NOWHERE) return null;
  if (!turn) return next;
  const span = before[turn.series];
  const first = span ? Math.max(turn.first, span.first + step) : turn.first;
  const last = span ? Math.min(turn.last, span.last + step) : turn.last;
  next[turn.series] = { first, last };
  return first <= last ? next : null;
}

/** Makes the pile's own car a run by itself. */
export function startRun(yard: Yard, pile: Pile, car: CarClass): void {
  pile.target = car.target;
  pile.position = car.order;
  pile.runCars = 1;
  pile.runLength = car.length;
  if (car.target === NO_TARGET) pile.runFreeLength = car.length;
  else if (car.turn || car.height)
    pile.turns = turnsAfter(yard.places[car.target]!, NO_TURNS, car, 0, 1);
}

/** Adds the pile's own car to the run below it, if the two could stand unbroken in a finished yard. */
export function extendRun(yard: Yard, pile: Pile, below: Pile, car: CarClass): boolean {
  const { lead } = yard;
  const isOnLead = below.settled.place === lead;
  const runLength = below.runLength + car.length;
  if (!isOnLead && runLength > lead.capacity) return false;
  const isFree = car.target === NO_TARGET;
  const target = isFree ? below.target : car.target;
  const runFreeLength = below.runFreeLength + (isFree ? car.length : 0);
  if (target !== NO_TARGET) {
    const home = yard.places[target]!;
    if (below.target !== NO_TARGET && below.target !== target) return false;
    if (runFreeLength > (home.isBlocked ? 0 : home.spareLength)) return false;
    // Between a track and the lead, the end of a run that is nearest the base changes.
    const step = isOnLead === (home === lead) ? 1 : -1;
    const position = positionAfter(home.isClaimed, car.order, below.position, below.runCars, -step);
    if (position === NOWHERE) return false;
    if (below.turns || car.turn || car.height) {
      pile.turns = turnsAfter(home, below.turns ?? NO_TURNS, car, below.runCars, step);
      if (!pile.turns) return false;
    }
    pile.position = position;
  }
  pile.target = target;
  pile.runCars = below.runCars + 1;
  pile.runLength = runLength;
  pile.runFreeLength = runFreeLength;
  return true;
}
