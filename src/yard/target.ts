import type { CarId, Layout, TrackId } from './layout';
import { carsOn, type Position, type Yard, type YardState } from './state';

export interface Target {
  carId: CarId;
  trackId: TrackId;
  /** 1 is nearest the lead; null is anywhere on the track. */
  order: number | null;
}

/** All that the solver needs: where the cars stand, and where they should. */
export interface Job extends Yard {
  targets: readonly Target[];
}

export const isMetAt = ({ trackId, order }: Target, position: Position): boolean =>
  position.trackId === trackId && (order === null || order === position.index + 1);

export function isMet(state: YardState, target: Target): boolean {
  const index = carsOn(state, target.trackId).indexOf(target.carId);
  return index >= 0 && isMetAt(target, { trackId: target.trackId, index });
}

export const countMet = (state: YardState, targets: readonly Target[]): number =>
  targets.filter((target) => isMet(state, target)).length;

/** False with no targets, since there is then nothing to have finished. */
export const allMet = (state: YardState, targets: readonly Target[]): boolean =>
  targets.length > 0 && targets.every((target) => isMet(state, target));

/** By track, and on each from the lead end. */
export function inYardOrder(layout: Layout, targets: readonly Target[]): Target[] {
  const ranks = new Map(layout.tracks.map(({ id }, index) => [id, index]));
  const rank = ({ trackId }: Target): number => ranks.get(trackId) ?? 0;
  const place = ({ order }: Target): number => order ?? Number.MAX_SAFE_INTEGER;
  return [...targets].sort((a, b) => rank(a) - rank(b) || place(a) - place(b));
}

export const sameTargets = (a: readonly Target[], b: readonly Target[]): boolean => {
  const keyOf = ({ carId, trackId, order }: Target): string => `${carId}|${trackId}|${order}`;
  const keys = new Set(a.map(keyOf));
  return a.length === b.length && b.every((target) => keys.has(keyOf(target)));
};
