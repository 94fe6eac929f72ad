import type { CarId, Layout, TrackId } from './layout';
import type { Rules } from './move';
import { carsOn, type YardState } from './state';

export interface Target {
  carId: CarId;
  trackId: TrackId;
  /** 1 is nearest the lead; null is anywhere on the track. */
  order: number | null;
}

/** All that the solver needs: where the cars stand, and where they should. */
export interface Job {
  layout: Layout;
  rules: Rules;
  state: YardState;
  targets: readonly Target[];
}

export function isMet(state: YardState, { carId, trackId, order }: Target): boolean {
  const carIds = carsOn(state, trackId);
  return order === null ? carIds.includes(carId) : carIds[order - 1] === carId;
}

export const countMet = (state: YardState, targets: readonly Target[]): number =>
  targets.filter((target) => isMet(state, target)).length;

export const sameTargets = (a: readonly Target[], b: readonly Target[]): boolean => {
  const keyOf = ({ carId, trackId, order }: Target): string => `${carId}|${trackId}|${order}`;
  const keys = new Set(a.map(keyOf));
  return a.length === b.length && b.every((target) => keys.has(keyOf(target)));
};
