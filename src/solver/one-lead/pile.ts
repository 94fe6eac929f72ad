import type { Millimetres } from '@/yard/length';
import type { Tally } from '@/yard/one-lead/wishes';
import type { Place } from './place';
import type { RunTurns } from './runs';
import type { CarClass } from './yard';

/** The cars against a buffer that could stay there for good, and what must still join them. */
export interface SettledCars {
  place: Place;
  /** Where its outermost car must end, or 0 while no order fixes that. */
  position: number;
  /** Kept only on a place with heights or turns. */
  tally: Tally;
  /** The place's own cars that are not in it. */
  wanted: number;
  wantedLength: Millimetres;
  spareCars: number;
  spareLength: Millimetres;
  /** Cars that must still come: the wanted ones, and free ones for the gaps in the order. */
  missing: number;
  pushes: number;
  /** Free cars that it takes out of play: those that it will bury, and those for its gaps. */
  freeCarsUsed: number;
}

/**
 * The cars on one place, as a list from the outermost car down to the buffer or the locomotive.
 * Positions share piles, and a pile's terms follow from those of the pile below it.
 */
export interface Pile {
  length: Millimetres;
  /** The beam's guess at the moves that these cars will take. */
  cost: number;
  /** The runs of cars that must leave. The coupling under each must be parted. */
  runs: number;
  /**
   * With cars waiting on the lead, each step makes a coupling as well as parting one. This is 1 when
   * the next one made here must be parted again: to a car of order 1, or to the bare locomotive.
   */
  falseStarts: number;
  /** Where the outermost run, or else the settled cars, must end. */
  target: number;
  hash: number;
  /** Both are null for an empty place. */
  below: Pile | null;
  car: CarClass | null;
  settled: SettledCars;
  /** Trips that the leaving cars take, and the length of the last. */
  pulls: number;
  load: Millimetres;
  /** The outermost run: where its last car must end (or 0), its cars, and its length, all and free. */
  position: number;
  runCars: number;
  runLength: Millimetres;
  runFreeLength: Millimetres;
  turns: RunTurns | null;
  /** Its number in its store, and the next pile in its bucket there. */
  id: number;
  next: Pile | undefined;
}

/** From the buffer or the locomotive outwards. */
export function carsOf(pile: Pile): CarClass[] {
  const cars: CarClass[] = [];
  for (let rest = pile; rest.car; rest = rest.below!) cars.push(rest.car);
  return cars.reverse();
}

/** The pile without the cars that must leave it. */
export function settledPartOf(pile: Pile): Pile {
  while (pile.runs > 0) pile = pile.below!;
  return pile;
}
