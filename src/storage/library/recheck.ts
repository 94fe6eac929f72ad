import { findBadStep, findInconsistency } from '@/yard/consistency';
import type { Layout } from '@/yard/layout';
import type { Plan } from '@/yard/plan';
import { replayPlan, stateAt } from '@/yard/replay';
import { sameStepKind } from '@/yard/rules';

/**
 * Whether `plan` is consistent with the layout, given that `sound` is. Where they share a setup
 * only the new steps are checked, so that a move costs no more in a long plan than in a short one.
 */
export function isStillConsistent(layout: Layout, plan: Plan, sound: Plan | undefined): boolean {
  const sharesSetup =
    sound?.layoutId === plan.layoutId &&
    sound.start === plan.start &&
    sound.targets === plan.targets &&
    sameStepKind(sound, plan);
  if (!sharesSetup) return !findInconsistency(layout, plan);
  const firstNew = plan.moves.findIndex((move, index) => move !== sound.moves[index]);
  if (firstNew < 0) return true;
  // A copy, so that this short replay does not take the place of the plan's own in the cache.
  const start = { ...stateAt(replayPlan(layout, sound), firstNew) };
  const moves = plan.moves.slice(firstNew);
  return !findBadStep(layout, { ...plan, start, moves });
}
