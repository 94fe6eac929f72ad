import { router, useFocusEffect } from 'expo-router';
import { useMemo, useState, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import type { BoardProps } from '@/board/board';
import { NONE } from '@/board/board-types';
import { CutStrip } from '@/board/cut-strip';
import { BoardScreen } from '@/parts/plan-views/board-screen';
import { PlanGate, type PlanProps } from '@/parts/plan-views/plan-gate';
import { PlanMenu } from '@/parts/plan-views/plan-menu';
import { ReviewBanner } from '@/parts/plan-views/review-banner';
import { helpItem } from '@/parts/navigation/help';
import { routes } from '@/parts/navigation/routes';
import { TargetsCard } from '@/parts/plan-views/targets-card';
import { announce } from '@/ui/announce';
import { Button } from '@/ui/button';
import { Text } from '@/ui/text';
import { useIsWide } from '@/ui/theme';
import { dismissToast } from '@/ui/toast';

import { describeChoice, describeFinish, describeHint, describePar } from '@/wording/progress';
import { describeHowToMove } from '@/wording/rules';
import { describeMove, REAL_LAYOUT_REMINDER } from '@/wording/steps';

import { longestTrain } from '@/yard/metrics';
import type { Plan } from '@/yard/plan';
import { replayPlan } from '@/yard/replay';
import { rulesOf, trainOf } from '@/yard/rules';
import type { Step } from '@/yard/step';
import { allMet } from '@/yard/target';
import { AdvicePanel } from './advice-panel';
import { LatestSteps } from './latest-steps';
import { SolvePanel } from './solve-panel';
import { TargetsButton } from './targets-button';
import { Toolbar } from './toolbar';
import { useHint } from './use-hint';
import { usePlanner } from './use-planner';
import { useSolving } from './use-solving';

/** The Planner's toasts mean nothing on another screen. */
const dismissOnLeaving = (): (() => void) => dismissToast;

function Planner({ layout, plan }: PlanProps): ReactElement {
  const { targets } = plan;
  const { steps, end: state, fault } = useMemo(() => replayPlan(layout, plan), [layout, plan]);
  const rules = rulesOf(plan);
  const job = useMemo(() => ({ layout, rules, state, targets }), [layout, rules, state, targets]);
  const planner = usePlanner(plan, job);
  const { cut } = planner;
  const train = trainOf(job, cut?.carIds);
  const { height } = useWindowDimensions();
  // A phone on its side has room for the targets alone.
  const isRoomy = useIsWide() && height >= 600;
  useFocusEffect(dismissOnLeaving);

  const isFinished = !fault && allMet(job);
  const hasWorkLeft = !fault && targets.length > 0 && !isFinished;

  // Solve stays open through a remedy, on the changed job, and closes when the position changes.
  const [solvedFor, setSolvedFor] = useState<Plan | null>(null);
  const isSolving =
    hasWorkLeft && solvedFor?.start === plan.start && solvedFor.moves === plan.moves;
  const closeSolve = (): void => setSolvedFor(null);
  const solving = useSolving(isSolving ? job : null);
  const answer = solving.search.latest;
  const previewedStep = solving.steps[solving.previewed - 1];

  const [hinted, setHinted] = useState<Step>();
  const hint = hinted === cut ? hinted : undefined;
  const hints = useHint(job, (step) => {
    if (!step) return setSolvedFor(plan);
    planner.choose(step);
    setHinted(step);
    announce(`Try ${describeMove(layout, step)}`);
  });

  function describeStatus(): string | undefined {
    if (hint) return describeHint(layout, hint);
    if (hints.isThinking) return 'Looking for a hint…';
    if (!cut)
      return isFinished
        ? `${describeFinish(steps.length, plan.par)}. ${REAL_LAYOUT_REMINDER}`
        : undefined;
    return describeChoice(layout, cut, train);
  }

  const board: BoardProps = isSolving
    ? { ...job, state: previewedStep?.after ?? state, step: previewedStep, follows: true }
    : {
        ...job,
        needsReview: fault !== null,
        chosen: cut?.carIds,
        step: hint ?? steps[steps.length - 1],
        follows: hint !== undefined,
        input: planner.input,
        verdictFor: hint
          ? (id) => (id === hint.to ? { fits: true, text: 'Move here' } : undefined)
          : planner.verdictFor,
      };

  const solvePanel =
    answer?.status === 'impossible' ? (
      <AdvicePanel plan={plan} job={job} obstacles={answer.obstacles} onClose={closeSolve} />
    ) : (
      <SolvePanel layout={layout} plan={plan} solving={solving} onClose={closeSolve} />
    );

  return (
    <BoardScreen
      title={plan.name}
      subtitle={[
        isSolving && previewedStep
          ? `Preview of step ${steps.length + solving.previewed}`
          : `Step ${steps.length}`,
        plan.par && describePar(plan.par),
        layout.name,
      ]
        .filter(Boolean)
        .join(' · ')}
      parent={routes.plans(layout.id)}
      actions={
        <>
          {!fault && <TargetsButton layout={layout} state={board.state} targets={targets} />}
          <PlanMenu
            label="More"
            plan={plan}
            extras={[
              {
                label: 'All plans',
                icon: 'plans',
                onPress: () => router.dismissTo(routes.plans(layout.id)),
              },
              helpItem(isSolving ? 'solve' : 'planner'),
            ]}
          />
        </>
      }
      notice={fault && <ReviewBanner layout={layout} fault={fault} />}
      board={board}
      cards={
        !isSolving && (
          <>
            {isRoomy && <LatestSteps layout={layout} plan={plan} />}
            <TargetsCard
              layout={layout}
              state={state}
              targets={targets}
              needsReview={fault !== null}
            >
              <Text tone="muted">Give cars a target track, and Solve can find the moves.</Text>
              <Button
                label="Set targets"
                icon="target"
                onPress={() => router.push(routes.setup(plan.id))}
              />
            </TargetsCard>
          </>
        )
      }
      fillsPanel={isSolving}
      isBoardFirst={!isSolving}
      controls={
        isSolving ? (
          solvePanel
        ) : (
          <>
            <CutStrip
              layout={layout}
              train={train}
              peak={longestTrain(layout, plan)}
              chosen={cut?.carIds ?? NONE}
              targets={targets}
              prompt={describeHowToMove(rules)}
              onMore={planner.resizing(1)}
              onFewer={planner.resizing(-1)}
            />
            <Toolbar
              layout={layout}
              plan={plan}
              planner={planner}
              status={describeStatus()}
              hasWorkLeft={hasWorkLeft}
              fault={fault}
              isThinking={hints.isThinking}
              onHint={hints.ask}
              onTakeHint={hint && (() => planner.input.onTapTrack(hint.to))}
              onSolve={() => setSolvedFor(plan)}
            />
          </>
        )
      }
    />
  );
}

export const PlannerScreen = (): ReactElement => <PlanGate screen={Planner} />;
