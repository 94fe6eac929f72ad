import { describeBlocked } from '@/wording/faults';
import { quoted, trackTitle } from '@/wording/names';
import { findInconsistency, type Inconsistency } from '@/yard/consistency';
import type { Layout } from '@/yard/layout';
import { LIMITS } from '@/yard/limits';
import { nameKey } from '@/yard/names';
import type { LayoutWithPlans, Plan } from '@/yard/plan';
import { placeOf, placesOf } from '@/yard/rules';
import type { Refusal } from '../refusal';
import { findRepeat } from '../repeats';

function describeInconsistency(layout: Layout, fault: Inconsistency): string {
  const car = (carId: string): string =>
    `Car ${layout.cars.find(({ id }) => id === carId)?.label ?? `“${carId}”`}`;
  switch (fault.kind) {
    case 'unknown-track':
      return `The layout has no track with the id “${fault.trackId}”`;
    case 'unknown-car':
      return `The layout has no car with the id “${fault.carId}”`;
    case 'car-placed-twice':
      return `${car(fault.carId)} stands in two places`;
    case 'target-for-absent-car':
      return `${car(fault.carId)} has a target but is not in the yard`;
    case 'two-targets':
      return `${car(fault.carId)} has two targets`;
    case 'impossible-start':
      return describeBlocked(layout, fault.blocked);
    case 'impossible-step':
      return `Step ${fault.step} cannot be made. ${describeBlocked(layout, fault.blocked)}`;
  }
}

/** What a schema cannot see. A plan that merely no longer fits passes, and will need review. */
export function checkPlan(layout: Layout, plan: Plan): Refusal | null {
  const where = `Plan ${quoted(plan.name)} of ${quoted(layout.name)}`;
  if (plan.moves.length > LIMITS.steps) return { kind: 'too-many', what: 'steps', where };
  if ((plan.stepsRun ?? 0) > plan.moves.length) {
    return { kind: 'invalid', where, cause: 'More steps have been run than it has' };
  }
  const fault = findInconsistency(layout, plan);
  return fault && { kind: 'invalid', where, cause: describeInconsistency(layout, fault) };
}

/** Looser than the editor: tracks "A" and "Track A", or one named "Lead", were once allowed. */
export function checkLayout(layout: Layout): Refusal | null {
  const { name, tracks, cars } = layout;
  const where = `Layout ${quoted(name)}`;
  if (tracks.length > LIMITS.tracks) return { kind: 'too-many', what: 'tracks', where };
  if (cars.length > LIMITS.cars) return { kind: 'too-many', what: 'cars', where };
  const unmeasured = placesOf(layout).find((id) => placeOf(layout, id).length === 0);
  if (unmeasured)
    return { kind: 'invalid', where, cause: `${trackTitle(layout, unmeasured)} has no length` };
  const repeats = Object.entries({
    'tracks have the id': findRepeat(tracks, ({ id }) => id)?.id,
    'tracks have the name': findRepeat(tracks, (track) => nameKey(track.name))?.name,
    'cars have the id': findRepeat(cars, ({ id }) => id)?.id,
    'cars have the label': findRepeat(cars, ({ label }) => nameKey(label))?.label,
  });
  const [what, value] = repeats.find(([, repeat]) => repeat !== undefined) ?? [];
  return what ? { kind: 'invalid', where, cause: `Two ${what} “${value}”` } : null;
}

export function checkIds(items: readonly LayoutWithPlans[]): Refusal | null {
  const everything = items.flatMap(({ layout, plans }) => [layout, ...plans]);
  const repeat = findRepeat(everything, ({ id }) => id);
  if (!repeat) return null;
  const cause = `Another layout or plan has its id, “${repeat.id}”`;
  return { kind: 'invalid', where: quoted(repeat.name), cause };
}
