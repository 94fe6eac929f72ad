import { LEAD, type CarId, type Layout, type TrackId } from './layout';
import type { Blocked } from './move';
import type { Plan } from './plan';
import { replayPlan } from './replay';
import { carsOn, placedCars } from './state';

/** What makes a plan meaningless on a layout, as against one that merely no longer fits. */
export type Inconsistency =
  | { kind: 'unknown-track'; trackId: TrackId }
  | { kind: 'unknown-car' | 'car-placed-twice'; carId: CarId }
  | { kind: 'target-for-absent-car' | 'two-targets'; carId: CarId }
  | { kind: 'cars-on-lead' }
  | { kind: 'impossible-step'; step: number; blocked: Blocked };

const CURED_BY_MEASURING: Blocked['kind'][] = ['not-connected', 'lead-too-short', 'track-lacks'];

function findBadReference(layout: Layout, plan: Plan): Inconsistency | null {
  const trackIds = new Set(layout.tracks.map(({ id }) => id));
  const stops = [
    ...Object.keys(plan.start).filter((id) => carsOn(plan.start, id).length > 0),
    ...plan.moves.flatMap(({ from, to }) => [from, to]),
  ];
  const trackId = [
    ...stops.filter((id) => id !== LEAD),
    ...plan.targets.map((t) => t.trackId),
  ].find((id) => !trackIds.has(id));
  if (trackId !== undefined) return { kind: 'unknown-track', trackId };

  const carIds = new Set(layout.cars.map(({ id }) => id));
  const placed = new Set<CarId>();
  for (const carId of placedCars(plan.start)) {
    if (!carIds.has(carId)) return { kind: 'unknown-car', carId };
    if (placed.has(carId)) return { kind: 'car-placed-twice', carId };
    placed.add(carId);
  }
  const targeted = new Set<CarId>();
  for (const { carId } of plan.targets) {
    if (!placed.has(carId)) return { kind: 'target-for-absent-car', carId };
    if (targeted.has(carId)) return { kind: 'two-targets', carId };
    targeted.add(carId);
  }
  return null;
}

export function findInconsistency(layout: Layout, plan: Plan): Inconsistency | null {
  const badReference = findBadReference(layout, plan);
  if (badReference) return badReference;
  if (!plan.holdOnLead && carsOn(plan.start, LEAD).length > 0) return { kind: 'cars-on-lead' };
  for (const [index, { blocked }] of replayPlan(layout, plan).steps.entries()) {
    if (blocked && !CURED_BY_MEASURING.includes(blocked.kind)) {
      return { kind: 'impossible-step', step: index + 1, blocked };
    }
  }
  return null;
}
