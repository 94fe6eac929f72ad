import { describeBlocked } from '@/wording/faults';
import { quoted } from '@/wording/names';
import { findInconsistency, type Inconsistency } from '@/yard/consistency';
import { LOCO, type Layout } from '@/yard/layout';
import { LIMITS } from '@/yard/limits';

import type { LayoutWithPlans, Plan } from '@/yard/plan';

import { findRepeat } from '@/yard/repeats';
import type { Refusal } from '../refusal';

function describeInconsistency(layout: Layout, fault: Inconsistency): string {
  const car = (carId: string): string =>
    carId === LOCO
      ? 'The locomotive'
      : `Car ${layout.cars.find(({ id }) => id === carId)?.label ?? `“${carId}”`}`;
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
    case 'mixed-target':
      return `${car(fault.carId)} may have only one of an order, a block and a spot`;
    case 'unknown-spot':
      return `${car(fault.carId)} is sent to a spot that its target track does not have`;
    case 'locomotive-among-cars':
      return 'The locomotive’s target may have order 1, and no other order, block or spot';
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

export function checkIds(items: readonly LayoutWithPlans[]): Refusal | null {
  const everything = items.flatMap(({ layout, plans }) => [layout, ...plans]);
  const repeat = findRepeat(everything, ({ id }) => id);
  if (!repeat) return null;
  const cause = `Another layout or plan has its id, “${repeat.id}”`;
  return { kind: 'invalid', where: quoted(repeat.name), cause };
}
