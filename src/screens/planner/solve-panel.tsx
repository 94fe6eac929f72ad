import { useEffect, useMemo, type ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { newStamp, now } from '@/device/stamp';
import type { PlanProps } from '@/screens/shared/plan-gate';
import { showInPlanner } from '@/screens/shared/routes';
import { StepList } from '@/screens/shared/step-list';
import { useLibrary } from '@/storage/hooks';
import { Button, ButtonRow, IconButton } from '@/ui/button';
import { Fill, Row } from '@/ui/card';
import { Heading, Text } from '@/ui/text';
import { showProblem, showToast } from '@/ui/toast';
import { countOf } from '@/wording/numbers';
import { describeObstacle } from '@/wording/obstacles';
import { LIMITS } from '@/yard/limits';
import type { Step } from '@/yard/move';
import { withSuffix } from '@/yard/names';
import { addMoves, branchPlan, newPlan, truncatePlan, type Plan } from '@/yard/plan';
import type { Job } from '@/yard/target';
import { hasRoomFor } from './use-planner';
import { hasPlan, useSearch, type Search } from './use-search';

const MOST_CAUSES = 5;

function summarise({ answer, isSearching }: Search): { title: string; detail: string } {
  if (answer?.status === 'impossible') {
    return { title: 'Impossible', detail: 'No sequence of moves meets every target.' };
  }
  if (!hasPlan(answer)) {
    return { title: isSearching ? 'Searching…' : 'Stopped', detail: 'No plan has been found yet.' };
  }
  const count = answer.moves.length;
  const bound = `${countOf(count, 'move')}; no plan is shorter than ${answer.lowerBound}`;
  return {
    title: countOf(count, 'more move'),
    detail: answer.status === 'shortest' ? 'Shortest possible' : bound,
  };
}

/** Offers the other lead rule, once a plan under it has been found. */
function WaitingOffer({ plan, job }: { plan: Plan; job: Job }): ReactElement | null {
  const library = useLibrary();
  const waiting = useMemo(() => ({ ...job, rules: { ...job.rules, holdOnLead: true } }), [job]);
  const { answer, isSearching, stop } = useSearch(waiting);
  useEffect(() => {
    if (isSearching && hasPlan(answer)) stop();
  });
  if (!hasPlan(answer)) return null;
  function accept(): void {
    const name = withSuffix(plan.name, ' (cars may wait)', LIMITS.planName);
    const offered = newPlan(newStamp(), {
      ...waiting.rules,
      layoutId: plan.layoutId,
      name,
      start: job.state,
      targets: job.targets,
    });
    library.savePlan(offered);
    showInPlanner(offered.id);
  }
  return (
    <>
      <Text variant="small">It can be done if cars may wait on the lead.</Text>
      <Button label="New plan with waiting cars" kind="primary" onPress={accept} />
    </>
  );
}

interface SolvePanelProps extends PlanProps {
  job: Job;
  search: Search;
  steps: readonly Step[];
  previewed: number;
  onPreview: (step: number) => void;
  onClose: () => void;
}

export function SolvePanel(props: SolvePanelProps): ReactElement {
  const { layout, plan, job, search, steps, previewed, onPreview, onClose } = props;
  const library = useLibrary();
  const { answer, isSearching, isDone } = search;
  const { title, detail } = summarise(search);
  const moves = steps.map(({ move }) => move);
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
    const solved = addMoves(branchPlan(plan, stepsBefore, newStamp()), moves, now());
    library.savePlan(solved);
    showInPlanner(solved.id);
  }

  return (
    <>
      <Row>
        <Fill aria-live="polite">
          <Heading variant="title">{title}</Heading>
          <Text variant="barStrong" tone={answer?.status === 'shortest' ? 'good' : 'muted'}>
            {detail}
          </Text>
        </Fill>
        {!isDone && (
          <Button
            label={isSearching ? 'Stop' : 'Keep looking'}
            onPress={isSearching ? search.stop : search.resume}
          />
        )}
        <IconButton icon="close" label="Close" onPress={onClose} />
      </Row>
      {answer?.status === 'impossible' && (
        <ScrollView tabIndex={0} contentContainerStyle={{ gap: 8 }}>
          {answer.obstacles.slice(0, MOST_CAUSES).map((obstacle, index) => (
            <Text key={index}>{describeObstacle(layout, obstacle)}</Text>
          ))}
          {answer.obstacles.length === 0 && (
            <Text>A longer lead, longer tracks or fewer targets may help.</Text>
          )}
          {!plan.holdOnLead && <WaitingOffer plan={plan} job={job} />}
        </ScrollView>
      )}
      {steps.length > 0 && (
        <>
          <StepList
            layout={layout}
            steps={steps}
            stepsBefore={stepsBefore}
            startTitle="Now. Tap a step to preview it."
            selected={previewed}
            onSelect={onPreview}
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
