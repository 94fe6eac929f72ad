import type { CarId, Side, TrackId } from './layout';
import type { Millimetres } from './length';
import type { Blocked, Move } from './rules';
import type { YardState } from './state';

/** Coupled cars that move as one: from the locomotive outwards, or on a track plan from the left. */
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

/** From left to right. */
export interface SetOut {
  trackId: TrackId;
  carIds: readonly CarId[];
}

/** One run of the locomotive, in one direction. */
export interface Leg {
  direction: Side;
  /** In order of travel. */
  tracks: readonly TrackId[];
  /** Every car that rides, as a `Train` lists them. */
  carIds: readonly CarId[];
  /** In order of travel. */
  uncouplings: readonly Uncoupling[];
  /** On a track plan: the cars that are coupled to in order to be moved, in order of travel. */
  pickUps?: readonly Cut[];
  /** On a track plan: the cars that are left behind, each cut with the track that it stays on. */
  setOuts?: readonly SetOut[];
}

/**
 * A move and all that follows from it. Off one lead, `carIds` leave `from` and arrive on `to`. On a
 * track plan the locomotive does, and `carIds` are the cars that end on another track. A blocked
 * step still says where its cars would end up.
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
  /** From the locomotive outwards. On a track plan, from left to right with the `LOCO` among them. */
  carIds: readonly CarId[];
  used: Millimetres;
  room: Millimetres;
}

/** A move that makes no sense here, and so moves nothing. */
export const unmadeStep = (
  asked: Pick<Step, 'move' | 'from' | 'to' | 'carIds' | 'before'>,
  blocked: Blocked,
): Step => ({ ...asked, after: asked.before, legs: [], trainLength: 0, blocked });
