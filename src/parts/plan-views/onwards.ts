import { showProblem } from '@/ui/toast';
import { whyNoNextPlan } from '@/wording/steps';
import type { Layout } from '@/yard/layout';
import type { Plan } from '@/yard/plan';
import { replayPlan, stateAt } from '@/yard/replay';

/** Does `go` if a new plan can start after this step, and otherwise says why it cannot. */
export function leadOn(layout: Layout, plan: Plan, step: number, go: () => void): void {
  const refusal = whyNoNextPlan(layout, stateAt(replayPlan(layout, plan), step));
  if (refusal) showProblem(refusal);
  else go();
}
