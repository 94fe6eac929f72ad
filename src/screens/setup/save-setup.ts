import { newStamp, now } from '@/device/stamp';
import type { Library } from '@/storage/library-types';
import { confirm } from '@/ui/confirm';
import { countOf } from '@/wording/numbers';
import { nameKey } from '@/yard/names';
import { duplicatePlan, type Plan } from '@/yard/plan';
import { sameRules, sameStepKind } from '@/yard/rules';
import type { planFieldsOf } from '@/yard/setup/setup';
import { sameState } from '@/yard/state';
import { sameTargets } from '@/yard/target';

/** Stores a setup and returns its plan, or null when the user backs out. It never drops steps. */
export async function saveSetup(
  library: Library,
  draft: ReturnType<typeof planFieldsOf>,
  basedOn: Plan,
  takenNames: readonly string[],
): Promise<Plan | null> {
  // Steps may have been added in another tab since the draft was begun.
  const stored = library.store.getState().plans.get(basedOn.id) ?? basedOn;
  const { name, targets } = draft;
  const keepsStart = sameState(stored.start, draft.start) && sameStepKind(stored, draft);
  const isSameJob = keepsStart && sameRules(stored, draft) && sameTargets(stored.targets, targets);
  const start = keepsStart ? stored.start : draft.start;
  const par = isSameJob ? stored.par : null;
  let plan: Plan = {
    ...stored,
    ...draft,
    start,
    par,
    ...(!keepsStart && { stepsRun: null, hasRunFurther: undefined }),
    updatedAt: now(),
  };

  if (!keepsStart && stored.moves.length > 0) {
    const isAgreed = await confirm({
      title: 'Save as a copy?',
      message: `This plan has ${countOf(stored.moves.length, 'step')} from its old start. The copy gets the new start and no steps, and this plan stays as it is.`,
      confirm: 'Save as a copy',
    });
    if (!isAgreed) return null;
    const copy = duplicatePlan({ ...plan, moves: [] }, newStamp(), takenNames);
    plan = nameKey(name) === nameKey(stored.name) ? copy : { ...copy, name };
  }
  library.savePlan(plan, plan.id === basedOn.id ? basedOn : undefined);
  return plan;
}
