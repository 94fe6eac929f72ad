import type { ReactElement } from 'react';
import { newStamp, now } from '@/device/stamp';
import { showInPlanner } from '@/parts/navigation/routes';
import { usePlanNames } from '@/parts/plan-views/use-plan-names';
import { hasPlan } from '@/solver/answer';
import { useLibrary } from '@/storage/hooks';
import { Button } from '@/ui/button';
import type { Tone } from '@/ui/text';
import { showProblem, showToast } from '@/ui/toast';
import { countOf } from '@/wording/numbers';
import { describeAdded } from '@/wording/progress';
import { branchPlan, withMoves } from '@/yard/plan';
import { FoundSteps } from './found-steps';
import { PanelHeading } from './panel-heading';
import type { Editing } from './use-editing';
import type { Solving } from './use-solving';

function summarise(solving: Solving): { title: string; detail: string; tone?: Tone } {
  const { search, added, lowerBound } = solving;
  if (!hasPlan(search.latest)) {
    const title = search.isWorking ? 'Searching…' : 'Stopped';
    return { title, detail: 'No plan has been found yet.' };
  }
  const title = added > 0 ? countOf(added, 'more move') : 'One drive further';
  return added === lowerBound
    ? { title, detail: 'Shortest possible', tone: 'good' }
    : { title, detail: `${countOf(added, 'move')}; no plan is shorter than ${lowerBound}` };
}

interface SolvePanelProps {
  editing: Editing;
  solving: Solving;
  onClose: () => void;
}

export function SolvePanel({ editing, solving, onClose }: SolvePanelProps): ReactElement {
  const { layout, plan } = editing;
  const library = useLibrary();
  const names = usePlanNames(layout.id);
  const moves = solving.steps.map(({ move }) => move);

  function add(): void {
    const solved = editing.add(moves);
    if (!solved) return;
    onClose();
    const remove = (): void => {
      const latest = library.store.getState().plans.get(plan.id);
      if (latest?.moves === solved.moves) library.savePlan(withMoves(latest, plan.moves, now()));
      else showProblem('The plan has changed since. Use History to go back.');
    };
    showToast(describeAdded(plan, solved), { action: { label: 'Remove', onPress: remove } });
  }

  function branch(): void {
    const solved = editing.add(moves, {
      to: branchPlan(plan, plan.moves.length, newStamp(), names),
    });
    if (solved) showInPlanner(solved.id);
  }

  return (
    <>
      <PanelHeading {...summarise(solving)} work={solving.search} onClose={onClose} />
      <FoundSteps layout={layout} solving={solving}>
        <Button label="Save as branch" grow={1} onPress={branch} />
        <Button label="Add to this plan" kind="primary" grow={1} onPress={add} />
      </FoundSteps>
    </>
  );
}
