import type { CarId, TrackId } from './layout';
import type { Millimetres } from './length';
import type { Blocked, Move } from './rules';
import type { YardState } from './state';

/** Coupled cars that move as one, listed from the locomotive outwards. */
export interface Cut {
  from: TrackId;
  carIds: readonly CarId[];
}

/** A coupling to part. `near` is on the locomotive's side, and null for the locomotive itself. */
export interface Uncoupling {
  near: CarId | null;
  /** The first of the cars that stay behind on `trackId`. */
  far: CarId;
  trackId: TrackId;
}

/** One run of the locomotive, in one direction. */
export interface Leg {
  direction: 'left' | 'right';
  /** In order of travel. */
  tracks: readonly TrackId[];
  /** Every car that rides, from the locomotive outwards. */
  carIds: readonly CarId[];
  uncouplings: readonly Uncoupling[];
}

/**
 * A move and all that follows from it: `carIds` leave `from` and arrive on `to`. A blocked step
 * still says where its cars would end up.
 */
export interface Step extends Cut {
  to: TrackId;
  move: Move;
  before: YardState;
  after: YardState;
  legs: readonly Leg[];
  /** The train at its longest, with the locomotive when it counts. */
  trainLength: Millimetres;
  blocked: Blocked | null;
}

export interface TightFit {
  trackId: TrackId;
  spare: Millimetres;
}

/** The locomotive and its cars, which take up `used` of the `room` on `trackId`. */
export interface Train {
  trackId: TrackId;
  /** From the locomotive outwards. */
  carIds: readonly CarId[];
  used: Millimetres;
  room: Millimetres;
}
