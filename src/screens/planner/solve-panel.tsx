import type { ReactElement } from 'react';
import { newStamp, now } from '@/device/stamp';
import type { PlanProps } from '@/parts/plan-views/plan-gate';
import { showInPlanner } from '@/parts/navigation/routes';
import { StepList } from '@/parts/plan-views/step-list';
import { usePlanNames } from '@/parts/plan-views/use-plan-names';
import { hasPlan } from '@/solver/answer';
import { useLibrary } from '@/storage/hooks';
import { Button, ButtonRow } from '@/ui/button';
import type { Tone } from '@/ui/text';
import { showProblem, showToast } from '@/ui/toast';
import { countOf } from '@/wording/numbers';
import { addMoves, branchPlan, truncatePlan } from '@/yard/plan';
import { PanelHeading } from './panel-heading';
import { hasRoomFor } from './use-planner';
import type { Solving } from './use-solving';

function summarise({ search, steps }: Solving): { title: string; detail: string; tone?: Tone } {
  const answer = search.latest;
  if (!hasPlan(answer)) {
    const title = search.isWorking ? 'Searching…' : 'Stopped';
    return { title, detail: 'No plan has been found yet.' };
  }
  const title = countOf(steps.length, 'more move');
  return steps.length === answer.lowerBound
    ? { title, detail: 'Shortest possible', tone: 'good' }
    : {
        title,
        detail: `${countOf(steps.length, 'move')}; no plan is shorter than ${answer.lowerBound}`,
      };
}

interface SolvePanelProps extends PlanProps {
  solving: Solving;
  onClose: () => void;
}

export function SolvePanel({ layout, plan, solving, onClose }: SolvePanelProps): ReactElement {
  const library = useLibrary();
  const names = usePlanNames(layout.id);
  const { search, steps, previewed, preview } = solving;
  const moves = steps.map(({ move }) => move);
  const fewest = search.latest?.moves.length ?? 0;
  const stepsBefore = plan.moves.length;

  function add(): void {
    if (!hasRoomFor(plan, moves)) return;
    const solved = addMoves(plan, moves, now());
    library.savePlan(solved);
    onClose();
    const remove = (): void => {
      const latest = library.store.getState().plans.get(plan.id);
      if (latest?.moves === solved.moves)
        library.savePlan(truncatePlan(latest, stepsBefore, now()));
      else showProblem('The plan has changed since. Use History to go back.');
    };
    showToast(`Added ${countOf(moves.length, 'step')}`, {
      action: { label: 'Remove', onPress: remove },
    });
  }

  function branch(): void {
    if (!hasRoomFor(plan, moves)) return;
    const solved = addMoves(branchPlan(plan, stepsBefore, newStamp(), names), moves, now());
    library.savePlan(solved);
    showInPlanner(solved.id);
  }

  return (
    <>
      <PanelHeading {...summarise(solving)} work={search} onClose={onClose} />
      {fewest < steps.length && (
        <Button
          label={`Show a shorter plan, of ${countOf(fewest, 'move')}`}
          onPress={() => preview(0)}
        />
      )}
      {steps.length > 0 && (
        <>
          <StepList
            layout={layout}
            steps={steps}
            stepsBefore={stepsBefore}
            startTitle="Now. Tap a step to preview it."
            selected={previewed}
            onSelect={preview}
          />
          <ButtonRow>
            <Button label="Save as branch" grow={1} onPress={branch} />
            <Button label="Add to this plan" kind="primary" grow={1} onPress={add} />
          </ButtonRow>
        </>
      )}
    </>
  );
}
