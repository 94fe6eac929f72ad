import type { CarId, Side, TrackId } from '@/yard/layout';
import type { Millimetres } from '@/yard/length';
import type { Job, Target } from '@/yard/target';
import type { Drive } from '@/yard/track-plan/drive';
import type { Errand } from './errand';

/** A side as a number, so that `1 - end` is the other one. */
export type End = number;
export const LEFT = 0;
export const RIGHT = 1;
export const SIDES: readonly Side[] = ['left', 'right'];
/** Neither end, or no track. */
export const NONE = -1;

/** Cars that are alike in all of this are interchangeable. Tracks are given by their index. */
export interface CarClass {
  index: number;
  hash: number;
  carIds: CarId[];
  length: Millimetres;
  track: number;
  /** 0 without one. */
  order: number;
  orderFrom: End;
  /** Where it may end among the ranked cars of its track, from the left. `NONE` if it has no rank. */
  firstSlot: number;
  lastSlot: number;
  /** It is not to be taken off this track lightly, and `fondness` says how much that matters. */
  home: number;
  fondness: number;
}

export interface Place {
  index: number;
  id: TrackId;
  length: Millimetres;
  keepClear: boolean;
  /** The places that each end leads to. */
  joined: Place[][];
  /** Which end of a dead end is closed. */
  buffer: End;
  /** Those of the cars that must end here. */
  targets: Target[];
  /** How many of them have an order, a block or a spot that ranks them against each other. */
  ranked: number;
  /** The length left in the end for cars with no target. */
  spare: Millimetres;
  /** Whether the locomotive may end here, and at which end of the cars it must then be. */
  mayEnd: boolean;
  front: End;
  /** For the tables of distances: how many visits owed here they tell apart, and the layers that each adds. */
  mostVisits: number;
  layersAVisit: number;
}

/** A job in numbers. */
export interface Yard {
  job: Job;
  errand: Errand;
  places: Place[];
  placeOf: ReadonlyMap<TrackId, Place>;
  classes: CarClass[];
  classOf: ReadonlyMap<CarId, CarClass>;
  locoLength: Millimetres;
  /** The one place where the locomotive may end, if there is only one. */
  terminus: Place | null;
  hasOval: boolean;
  runningOn: Drive | null;
}

export const lengthOf = (cars: readonly CarClass[]): Millimetres =>
  cars.reduce((sum, { length }) => sum + length, 0);
