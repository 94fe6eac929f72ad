import { router } from 'expo-router';
import { useEffect, useState, type ReactElement } from 'react';
import { Gauge } from '@/board/gauge';
import { newStamp, now } from '@/device/stamp';
import { BoardScreen } from '@/parts/plan-views/board-screen';
import { leadOn } from '@/parts/plan-views/onwards';
import { PlanGate, type PlanProps } from '@/parts/plan-views/plan-gate';
import { helpItem } from '@/parts/navigation/help';
import { routes, showInPlanner } from '@/parts/navigation/routes';
import { saveWithUndo } from '@/parts/undo/save-with-undo';
import { StepList } from '@/parts/plan-views/step-list';
import { TargetsBadge } from '@/parts/plan-views/targets-card';
import { usePlanNames } from '@/parts/plan-views/use-plan-names';
import { useLibrary } from '@/storage/hooks';
import { Button, ButtonRow, IconButton } from '@/ui/button';
import { Row } from '@/ui/card';
import { confirm } from '@/ui/confirm';
import { MoreButton } from '@/ui/menu';
import { Scrubber } from '@/ui/scrubber';
import { useIsTall } from '@/ui/theme';
import { longestTrain } from '@/yard/metrics';
import { branchPlan, truncatePlan } from '@/yard/plan';
import { replayPlan, stateAt } from '@/yard/replay';
import { rulesOf, trainOf } from '@/yard/rules';

const REPLAY_STEP_MS = 800;

function History({ layout, plan }: PlanProps): ReactElement {
  const library = useLibrary();
  const isTall = useIsTall();
  const names = usePlanNames(layout.id);
  const replay = replayPlan(layout, plan);
  const last = replay.steps.length;
  const [cursor, setCursor] = useState({ step: last, isPlaying: false });
  const step = Math.min(cursor.step, last);
  const isPlaying = cursor.isPlaying && step < last;
  const show = (shown: number): void => setCursor({ step: shown, isPlaying: false });

  useEffect(() => {
    if (!isPlaying) return;
    const timer = setTimeout(() => setCursor({ step: step + 1, isPlaying }), REPLAY_STEP_MS);
    return () => clearTimeout(timer);
  }, [isPlaying, step]);

  async function returnHere(): Promise<void> {
    show(step);
    const isAgreed = await confirm({
      title: `Return to step ${step}?`,
      message:
        last - step === 1
          ? `This removes step ${last}. To keep it, branch instead.`
          : `This removes steps ${step + 1} to ${last}. To keep them, branch instead.`,
      confirm: 'Remove steps',
      destructive: true,
    });
    if (!isAgreed) return;
    showInPlanner(plan.id);
    saveWithUndo(library, plan, truncatePlan(plan, step, now()), `Returned to step ${step}`);
  }

  function branch(): void {
    const branched = branchPlan(plan, step, newStamp(), names);
    library.savePlan(branched);
    showInPlanner(branched.id);
  }

  const state = stateAt(replay, step);
  const needsReview = replay.fault !== null && step >= replay.fault.step;
  const yard = { layout, rules: rulesOf(plan), state };
  return (
    <BoardScreen
      title="History"
      subtitle={`Step ${step} of ${last} · ${plan.name}`}
      parent={routes.planner(plan.id)}
      actions={
        <>
          <TargetsBadge
            layout={layout}
            state={state}
            targets={plan.targets}
            needsReview={needsReview}
          />
          <MoreButton
            label="More"
            title={`Step ${step}`}
            items={[
              {
                label: 'Next plan from here',
                icon: 'next',
                onPress: () =>
                  leadOn(layout, plan, step, () => router.push(routes.nextPlan(plan.id, step))),
              },
              helpItem('history'),
            ]}
          />
        </>
      }
      board={{
        ...yard,
        targets: plan.targets,
        needsReview,
        step: replay.steps[step - 1],
        replay,
        follows: true,
      }}
      fillsPanel
      controls={
        <>
          {isTall && (
            <Gauge layout={layout} train={trainOf(yard)} peak={longestTrain(layout, plan, step)} />
          )}
          {last > 0 && (
            <Row>
              <IconButton
                icon={isPlaying ? 'pause' : 'play'}
                label={isPlaying ? 'Pause' : 'Play'}
                onPress={() => setCursor({ step: step === last ? 0 : step, isPlaying: !isPlaying })}
              />
              <Scrubber label="Step" value={step} max={last} onChange={show} />
            </Row>
          )}
          <StepList
            layout={layout}
            steps={replay.steps}
            startTitle="Step 0: starting positions"
            selected={step}
            onSelect={show}
          />
          <ButtonRow>
            <Button
              label="Return here"
              grow={1}
              disabled={step === last}
              onPress={() => void returnHere()}
            />
            <Button label="Branch from here" kind="primary" grow={1} onPress={branch} />
          </ButtonRow>
        </>
      }
    />
  );
}

export const HistoryScreen = (): ReactElement => <PlanGate screen={History} />;
