import type { Plan } from './plan';
import type { PlanFault } from './replay';

/**
 * Where a run on the real layout stands. `done` counts the steps behind it, and is -1 before the
 * start check. At `check-again` the real cars have been through steps that the plan no longer has.
 */
export type RunPlace =
  | { kind: 'check-start' | 'check-again' | 'step' | 'finished'; done: number }
  | { kind: 'stopped'; done: number; fault: PlanFault };

export function runPlaceOf(plan: Plan, fault: PlanFault | null): RunPlace {
  const done = plan.stepsRun ?? -1;
  const isFinished = done >= plan.moves.length;
  if (fault && done >= fault.step - 1 && !isFinished) return { kind: 'stopped', done, fault };
  if (done < 0) return { kind: 'check-start', done };
  if (plan.hasRunFurther) return { kind: 'check-again', done };
  return { kind: isFinished ? 'finished' : 'step', done };
}

/** Moves the bookmark alone: the plan does not count as changed. */
export const withRunPlace = (plan: Plan, done: number): Plan => ({
  ...plan,
  stepsRun: done < 0 ? null : done,
  hasRunFurther: undefined,
});
