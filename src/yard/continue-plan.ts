import type { Layout } from './layout';
import { addMoves, withMoves, type Plan } from './plan';
import { replayPlan } from './replay';
import { canExtend, extendMove, type Move } from './rules';
import type { Step } from './step';

/** The last step, for as long as going on the same way would extend it. */
export function openStep(layout: Layout, plan: Plan): Step | undefined {
  const last = replayPlan(layout, plan).steps[plan.moves.length - 1];
  const isRun = (plan.stepsRun ?? 0) >= plan.moves.length;
  return last && !isRun && !last.blocked && canExtend(layout, last) ? last : undefined;
}

/** The last step as it would be with `move` in it. Null where `move` would be a step of its own. */
export function extendedBy(layout: Layout, plan: Plan, move: Move | undefined): Move | null {
  const last = move && openStep(layout, plan);
  return last ? extendMove(layout, last, move) : null;
}

/** Adds moves, whoever chose them. The first may extend the last step. */
export function continuePlan(
  layout: Layout,
  plan: Plan,
  moves: readonly Move[],
  now: string,
): Plan {
  const extended = extendedBy(layout, plan, moves[0]);
  return extended
    ? withMoves(plan, [...plan.moves.slice(0, -1), extended, ...moves.slice(1)], now)
    : addMoves(plan, moves, now);
}
