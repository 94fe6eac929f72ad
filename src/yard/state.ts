import { lengthOfCars, trackOf, withoutLoco } from './layout';
import type { CarId, Layout, Side, TrackId } from './layout';
import type { Millimetres } from './length';
import type { Rules } from './rules';

/** How the last move on a track plan left the train. */
export interface Arrival {
  heading: Side;
  /** The tracks that the train covers, its rear's first. It fills them from its front. */
  covers: readonly TrackId[];
  /** The locomotive and the cars that came with it, from left to right. It only stopped beside the rest. */
  coupled: readonly CarId[];
}

/** A symbol, so that whatever lists a state's tracks passes over it. A plan's start never has one. */
export const ARRIVAL = Symbol('arrival');

/**
 * Where the cars stand. An empty track may be left out. Off one lead, a track lists its cars from
 * the lead end, and the lead lists its own from the locomotive outwards. On a track plan, a track
 * lists its cars and the `LOCO` from left to right.
 */
export interface YardState {
  readonly [trackId: TrackId]: readonly CarId[];
  readonly [ARRIVAL]?: Arrival;
}

/** A layout at one moment of a plan. */
export interface Yard {
  layout: Layout;
  rules: Rules;
  state: YardState;
}

export interface Position {
  trackId: TrackId;
  index: number;
}

const NO_CARS: readonly CarId[] = [];

export const carsOn = (state: YardState, trackId: TrackId): readonly CarId[] =>
  state[trackId] ?? NO_CARS;

export const placedCars = (state: YardState): CarId[] => withoutLoco(Object.values(state).flat());

/** The tracks of a train that stands on a turnout, and none for any other. */
export function straddledTracks(state: YardState): readonly TrackId[] {
  const covers = state[ARRIVAL]?.covers ?? [];
  return covers.length > 1 ? covers : [];
}

export const usedLength = (layout: Layout, state: YardState, trackId: TrackId): Millimetres =>
  lengthOfCars(layout, carsOn(state, trackId));

/** Negative when the track is overfull. */
export const freeLength = (layout: Layout, state: YardState, trackId: TrackId): Millimetres =>
  trackOf(layout, trackId).length - usedLength(layout, state, trackId);

export function positionOf(state: YardState, carId: CarId): Position | null {
  for (const [trackId, carIds] of Object.entries(state)) {
    const index = carIds.indexOf(carId);
    if (index >= 0) return { trackId, index };
  }
  return null;
}

/** Lifts cars off wherever they stand, and sets them down before the car at `position` or out of the yard. */
export function placeCars(
  state: YardState,
  carIds: readonly CarId[],
  position: Position | null,
): YardState {
  const others = (standing: readonly CarId[]): CarId[] =>
    standing.filter((id) => !carIds.includes(id));
  const next: Record<TrackId, readonly CarId[]> = { ...state };
  for (const [trackId, standing] of Object.entries(state)) {
    if (others(standing).length < standing.length) next[trackId] = others(standing);
  }
  if (!position) return next;
  const { trackId, index } = position;
  const standing = carsOn(state, trackId);
  return {
    ...next,
    [trackId]: [...others(standing.slice(0, index)), ...carIds, ...others(standing.slice(index))],
  };
}

export const sameCars = (a: readonly CarId[], b: readonly CarId[]): boolean =>
  a === b || (a.length === b.length && a.every((id, index) => id === b[index]));

export const sameState = (a: YardState, b: YardState): boolean =>
  Object.keys({ ...a, ...b }).every((trackId) => sameCars(carsOn(a, trackId), carsOn(b, trackId)));

/** As `sameState`, and a train that stands on a turnout in one does so in the other. */
export const samePosition = (a: YardState, b: YardState): boolean =>
  sameState(a, b) && sameCars([...straddledTracks(a)].sort(), [...straddledTracks(b)].sort());
