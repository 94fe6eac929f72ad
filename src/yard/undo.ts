import { withMoves, type Plan } from './plan';
import { sameRules, type Move } from './rules';

/** A plan on either side of an Undo. */
export interface Undone {
  before: Plan;
  after: Plan;
}

/** Where a plan's steps ended before it was extended, or given several at one go. */
export interface Mark {
  stepCount: number;
  last: Move | undefined;
}

export const markOf = ({ moves }: Plan): Mark => ({
  stepCount: moves.length,
  last: moves[moves.length - 1],
});

const movesAt = ({ moves }: Plan, { stepCount, last }: Mark): Move[] =>
  last ? [...moves.slice(0, stepCount - 1), last] : [];

/** Goes back to `mark`, or else by one step. */
export const undoStep = (plan: Plan, now: string, mark?: Mark): Undone => ({
  before: plan,
  after: withMoves(plan, mark ? movesAt(plan, mark) : plan.moves.slice(0, -1), now),
});

/** Whether a step that followed one plan's steps would do the same after the other's. */
export const leadsOnAlike = (a: Plan, b: Plan): boolean =>
  a.start === b.start && a.moves === b.moves && sameRules(a, b);

/** Puts the steps back, and the place in a run too, unless the run has been taken up since. */
export function redoStep(plan: Plan, { before, after }: Undone, now: string): Plan {
  const redone = withMoves(plan, before.moves, now);
  const isRunAsLeft =
    plan.stepsRun === after.stepsRun && plan.hasRunFurther === after.hasRunFurther;
  const { stepsRun, hasRunFurther } = isRunAsLeft ? before : redone;
  return { ...redone, stepsRun, hasRunFurther };
}
