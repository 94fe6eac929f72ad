import { newStamp, now } from '@/device/stamp';
import type { Library } from '@/storage/library-types';
import { confirm } from '@/ui/confirm';
import { countOf } from '@/wording/numbers';
import { duplicatePlan, type Plan } from '@/yard/plan';
import { sameState } from '@/yard/state';
import { sameTargets } from '@/yard/target';

/** Stores a setup and returns its plan, or null when the user backs out. It never drops steps. */
export async function saveSetup(
  library: Library,
  draft: Plan,
  basedOn: Plan,
): Promise<Plan | null> {
  // Steps may have been added in another tab since the draft was begun.
  const stored = library.store.getState().plans.get(draft.id) ?? draft;
  const { name, countLocoOnLead, holdOnLead, targets } = draft;
  const keepsStart = sameState(stored.start, draft.start) && stored.holdOnLead === holdOnLead;
  const isSameJob =
    keepsStart &&
    stored.countLocoOnLead === countLocoOnLead &&
    sameTargets(stored.targets, targets);
  const start = keepsStart ? stored.start : draft.start;
  const par = isSameJob ? stored.par : null;
  const stepsRun = keepsStart ? stored.stepsRun : null;
  let plan: Plan = {
    ...stored,
    name,
    countLocoOnLead,
    holdOnLead,
    targets,
    start,
    par,
    stepsRun,
    updatedAt: now(),
  };

  if (!keepsStart && stored.moves.length > 0) {
    const isAgreed = await confirm({
      title: 'Save as a copy?',
      message: `This plan’s ${countOf(stored.moves.length, 'step')} need its old start. The copy gets the new start and no steps, and this plan stays as it is.`,
      confirm: 'Save as a copy',
    });
    if (!isAgreed) return null;
    plan = duplicatePlan({ ...plan, moves: [] }, newStamp());
  }
  library.savePlan(plan, plan.id === basedOn.id ? basedOn : undefined);
  return plan;
}
