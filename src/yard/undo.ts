import { addMoves, truncatePlan, type Plan } from './plan';
import { sameRules } from './rules';

/** A plan on either side of an Undo. */
export interface Undone {
  before: Plan;
  after: Plan;
}

export const undoStep = (plan: Plan, now: string): Undone => ({
  before: plan,
  after: truncatePlan(plan, plan.moves.length - 1, now),
});

/** Whether a step that followed one plan's steps would do the same after the other's. */
export const leadsOnAlike = (a: Plan, b: Plan): boolean =>
  a.start === b.start && a.moves === b.moves && sameRules(a, b);

/** Puts the step back, and the place in a run too, unless the run has been taken up since. */
export function redoStep(plan: Plan, { before, after }: Undone, now: string): Plan {
  const isRunAsLeft =
    plan.stepsRun === after.stepsRun && plan.hasRunFurther === after.hasRunFurther;
  const { stepsRun, hasRunFurther } = isRunAsLeft ? before : plan;
  return { ...addMoves(plan, before.moves.slice(-1), now), stepsRun, hasRunFurther };
}
