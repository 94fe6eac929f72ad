/** Standing cars on tracks, by what the user sees: on a flipped layout, left is the stored right. */
import { LOCO, turnedAsSeen, withoutLoco, type CarId, type Layout, type TrackId } from '../layout';
import { findFouling, firstEndOf, whyNotAStart, type Blocked } from '../rules';
import { carsOn, positionOf, type Position, type Yard, type YardState } from '../state';
import { anywhereOn, countedFrom, type Target } from '../target';

/** Just left of a car, or with none, right of all that stands there. */
export function placeLeftOf({ layout, state }: Yard, trackId: TrackId, carId?: CarId): Position {
  const standing = turnedAsSeen(layout, carsOn(state, trackId));
  const index = carId === undefined ? standing.length : standing.indexOf(carId);
  return { trackId, index: layout.isFlipped ? standing.length - index : index };
}

/** A start that an edit of the layout has spoilt can be changed freely, so that it can be mended. */
export function whyNotPlaced(yard: Yard, state: YardState): Blocked | null {
  const next = { ...yard, state };
  return whyNotAStart(next) ?? (findFouling(yard) ? null : findFouling(next));
}

/** Where a car stands, as the target that it meets. */
export function standingAs(layout: Layout, state: YardState, carId: CarId): Target | null {
  const trackId = positionOf(state, carId)?.trackId;
  if (trackId === undefined) return null;
  if (carId === LOCO) return anywhereOn(trackId, carId);
  const cars = withoutLoco(carsOn(state, trackId));
  const end = firstEndOf(layout, trackId);
  if (end === 'right') cars.reverse();
  return { carId, trackId, order: cars.indexOf(carId) + 1, ...countedFrom(end) };
}
