import { isTrackPlan, LOCO, type CarId, type Layout, type TrackId } from './layout';
import type { Plan } from './plan';
import { replayPlan } from './replay';
import { isCuredByEditing, placesOf, tracksOfMove, whyNotAStart, type Blocked } from './rules';
import { carsOn } from './state';
import { spotIndexOf, type Target } from './target';

/** What makes a plan meaningless on a layout, as against one that merely no longer fits. */
export type Inconsistency =
  | { kind: 'unknown-track'; trackId: TrackId }
  | { kind: 'unknown-car' | 'car-placed-twice'; carId: CarId }
  | { kind: 'target-for-absent-car' | 'two-targets'; carId: CarId }
  | { kind: 'mixed-target' | 'unknown-spot' | 'locomotive-among-cars'; carId: CarId }
  | { kind: 'impossible-start'; blocked: Blocked }
  | { kind: 'impossible-step'; step: number; blocked: Blocked };

function findUnknownTrack(layout: Layout, trackIds: readonly TrackId[]): Inconsistency | null {
  const places = new Set(placesOf(layout));
  const trackId = trackIds.find((id) => !places.has(id));
  return trackId === undefined ? null : { kind: 'unknown-track', trackId };
}

function findBadTarget(layout: Layout, target: Target): Inconsistency | null {
  const { carId, order, block, spotId } = target;
  const asked = [order, block, spotId].filter((place) => place !== null && place !== undefined);
  if (asked.length > 1) return { kind: 'mixed-target', carId };
  if (carId === LOCO && asked.length > 0 && order !== 1)
    return { kind: 'locomotive-among-cars', carId };
  const isLost = spotId !== undefined && spotIndexOf(layout, target) < 0;
  return isLost ? { kind: 'unknown-spot', carId } : null;
}

function findBadSetup(layout: Layout, plan: Plan): Inconsistency | null {
  const unknownTrack = findUnknownTrack(layout, [
    ...Object.keys(plan.start).filter((id) => carsOn(plan.start, id).length > 0),
    ...plan.targets.map(({ trackId }) => trackId),
  ]);
  if (unknownTrack) return unknownTrack;

  const carIds = new Set(layout.cars.map(({ id }) => id));
  if (isTrackPlan(layout)) carIds.add(LOCO);
  const placed = new Set<CarId>();
  for (const carId of Object.values(plan.start).flat()) {
    if (!carIds.has(carId)) return { kind: 'unknown-car', carId };
    if (placed.has(carId)) return { kind: 'car-placed-twice', carId };
    placed.add(carId);
  }
  const targeted = new Set<CarId>();
  for (const target of plan.targets) {
    const { carId } = target;
    if (!placed.has(carId)) return { kind: 'target-for-absent-car', carId };
    if (targeted.has(carId)) return { kind: 'two-targets', carId };
    targeted.add(carId);
    const fault = findBadTarget(layout, target);
    if (fault) return fault;
  }
  const blocked = whyNotAStart({ layout, rules: plan, state: plan.start });
  return blocked && { kind: 'impossible-start', blocked };
}

/** Takes the start on trust, so it may be a state from the middle of a plan. */
export function findBadStep(layout: Layout, plan: Plan): Inconsistency | null {
  const unknownTrack = findUnknownTrack(layout, plan.moves.flatMap(tracksOfMove));
  if (unknownTrack) return unknownTrack;
  for (const [index, { blocked }] of replayPlan(layout, plan).steps.entries()) {
    if (blocked && !isCuredByEditing(blocked)) {
      return { kind: 'impossible-step', step: index + 1, blocked };
    }
  }
  return null;
}

export const findInconsistency = (layout: Layout, plan: Plan): Inconsistency | null =>
  findBadSetup(layout, plan) ?? findBadStep(layout, plan);
