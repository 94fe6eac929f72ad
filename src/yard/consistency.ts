import { hasTrack, type CarId, type Layout, type TrackId } from './layout';
import type { Plan } from './plan';
import { replayPlan } from './replay';
import { isCuredByEditing, placesOf, tracksOfMove, whyNotAStart, type Blocked } from './rules';
import { carsOn, placedCars } from './state';

/** What makes a plan meaningless on a layout, as against one that merely no longer fits. */
export type Inconsistency =
  | { kind: 'unknown-track'; trackId: TrackId }
  | { kind: 'unknown-car' | 'car-placed-twice'; carId: CarId }
  | { kind: 'target-for-absent-car' | 'two-targets'; carId: CarId }
  | { kind: 'impossible-start'; blocked: Blocked }
  | { kind: 'impossible-step'; step: number; blocked: Blocked };

function findBadReference(layout: Layout, plan: Plan): Inconsistency | null {
  const places = new Set(placesOf(layout));
  const stops = [
    ...Object.keys(plan.start).filter((id) => carsOn(plan.start, id).length > 0),
    ...plan.moves.flatMap(tracksOfMove),
  ];
  const trackId =
    stops.find((id) => !places.has(id)) ??
    plan.targets.find((target) => !hasTrack(layout, target.trackId))?.trackId;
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
  const badStart = whyNotAStart({ layout, rules: plan, state: plan.start });
  if (badStart) return { kind: 'impossible-start', blocked: badStart };
  for (const [index, { blocked }] of replayPlan(layout, plan).steps.entries()) {
    if (blocked && !isCuredByEditing(blocked)) {
      return { kind: 'impossible-step', step: index + 1, blocked };
    }
  }
  return null;
}
