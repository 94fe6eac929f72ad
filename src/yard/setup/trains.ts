/** Whole trains that leave the yard and come into it, between one plan and the next. */
import { LOCO, withoutLoco, type Car, type CarId, type Layout, type TrackId } from '../layout';
import { firstEndOf, placeOf } from '../rules';
import { carsOn, placeCars, placedCars, sameCars, type YardState } from '../state';
import type { Setup } from './setup';

/** A train that has left. It outlives its track, and any of its cars. */
export interface Departure {
  trackName: string;
  /** As its track listed them, with the `LOCO` if that stood there too. */
  carIds: readonly CarId[];
}

export const sameTrains = (a: readonly Departure[], b: readonly Departure[]): boolean =>
  a.length === b.length && a.every(({ carIds }, index) => sameCars(carIds, b[index]!.carIds));

export function carsAway(layout: Layout, start: YardState): Car[] {
  const placed = new Set(placedCars(start));
  return layout.cars.filter(({ id }) => !placed.has(id));
}

/** What is still away of each train, the latest first. A car belongs to the last that it left in. */
export function trainsAway(
  layout: Layout,
  start: YardState,
  departed: readonly Departure[],
): Departure[] {
  const away = new Set(carsAway(layout, start).map(({ id }) => id));
  const hasLoco = Object.values(start).some((standing) => standing.includes(LOCO));
  return departed
    .map(({ trackName, carIds }) => ({
      trackName,
      carIds: [...new Set(carIds)].filter((id) => (id === LOCO ? hasLoco : away.delete(id))),
    }))
    .filter(({ carIds }) => withoutLoco(carIds).length > 0);
}

/** The track's cars leave, and their targets with them. The locomotive stays for the next job. */
export function depart(
  layout: Layout,
  { start, targets, departed }: Setup,
  trackId: TrackId,
): Pick<Setup, 'start' | 'targets' | 'departed'> {
  const carIds = carsOn(start, trackId);
  const leaving = withoutLoco(carIds);
  return {
    start: placeCars(start, leaving, null),
    targets: targets.filter(({ carId }) => !leaving.includes(carId)),
    departed: [{ trackName: placeOf(layout, trackId).name, carIds }, ...departed],
  };
}

/** The cars come in by the track's first end, behind the locomotive if it stands there. */
export function arrive(
  layout: Layout,
  start: YardState,
  trackId: TrackId,
  carIds: readonly CarId[],
): YardState {
  const standing = carsOn(start, trackId);
  const index =
    firstEndOf(layout, trackId) === 'left'
      ? Number(standing[0] === LOCO)
      : standing.length - Number(standing[standing.length - 1] === LOCO);
  return placeCars(start, carIds, { trackId, index });
}
