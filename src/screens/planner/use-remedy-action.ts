import { router } from 'expo-router';
import { newStamp, now } from '@/device/stamp';
import { routes, showInPlanner } from '@/parts/navigation/routes';
import { saveWithUndo } from '@/parts/undo/save-with-undo';
import { usePlanNames } from '@/parts/plan-views/use-plan-names';
import { fieldToMend } from '@/parts/layout-form/draft';
import { useLibrary } from '@/storage/hooks';
import { describeApplied, describeRemedy, NEW_RULES_NOTE } from '@/wording/remedies';
import { LIMITS } from '@/yard/limits';
import { unusedName } from '@/yard/names';
import { newPlan, type Plan } from '@/yard/plan';
import { applyChanges, isLayoutChange, sameStepKind, type Remedy } from '@/yard/rules';
import type { Job } from '@/yard/target';

interface RemedyAction {
  label: string;
  onPress: () => void;
}

/** What one tap does about a remedy. Only the user can say that the real layout has changed. */
export function useRemedyAction(plan: Plan, job: Job): (remedy: Remedy) => RemedyAction {
  const library = useLibrary();
  const names = usePlanNames(plan.layoutId);
  const { layout } = job;

  return (remedy) => {
    const onLayout = remedy.find(isLayoutChange);
    if (onLayout) {
      const editor = routes.layout(
        layout.id,
        fieldToMend(onLayout),
        describeRemedy(layout, remedy),
      );
      return { label: 'Edit layout', onPress: () => router.push(editor) };
    }
    const { rules, targets } = applyChanges(job, remedy);
    const changed = { ...plan, ...rules, targets, par: null };
    if (plan.moves.length === 0 || sameStepKind(rules, plan)) {
      const apply = (): void =>
        saveWithUndo(
          library,
          plan,
          { ...changed, updatedAt: now() },
          describeApplied(layout, remedy),
        );
      return { label: 'Apply', onPress: apply };
    }
    // The plan's steps would not be steps under the new rules.
    function beginHere(): void {
      const name = unusedName(plan.name, names, LIMITS.planName, NEW_RULES_NOTE);
      const next = newPlan(newStamp(), {
        ...rules,
        layoutId: layout.id,
        name,
        start: job.state,
        targets,
        othersStay: plan.othersStay,
        departed: plan.departed,
      });
      library.savePlan(next);
      showInPlanner(next.id);
    }
    return { label: 'New plan', onPress: beginHere };
  };
}
