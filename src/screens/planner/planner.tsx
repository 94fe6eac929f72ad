import { router, useFocusEffect } from 'expo-router';
import { useState, type ReactElement } from 'react';
import type { BoardProps } from '@/board/board';
import type { TopicId } from '@/manual/contents';
import { Finish } from '@/parts/deal/finish';
import { helpItem } from '@/parts/navigation/help';
import { routes } from '@/parts/navigation/routes';
import { BoardScreen } from '@/parts/plan-views/board-screen';
import { PlanMenu } from '@/parts/plan-views/plan-menu';
import { ReviewBanner } from '@/parts/plan-views/review-banner';
import { solve } from '@/solver/solve';
import { announce } from '@/ui/announce';
import { dismissToast } from '@/ui/toast';
import { describeFinish, describePar } from '@/wording/progress';
import { describeMove, REAL_LAYOUT_REMINDER } from '@/wording/steps';
import type { Plan } from '@/yard/plan';
import { allMet } from '@/yard/target';
import { AdvicePanel } from './advice-panel';
import { Cards } from './cards';
import { ErrandPanel } from './errand-panel';
import type { Planning } from './planning';
import { SolvePanel } from './solve-panel';
import { TargetsButton } from './targets-button';
import { Toolbar } from './toolbar';
import type { Editing } from './use-editing';
import { useHint } from './use-hint';
import { useSolving } from './use-solving';

/** The Planner's toasts mean nothing on another screen. */
const dismissOnLeaving = (): (() => void) => dismissToast;

interface PlannerProps {
  editing: Editing;
  planning: Planning;
  help: TopicId;
}

export function Planner({ editing, planning, help }: PlannerProps): ReactElement {
  const { layout, plan, job, steps, fault } = editing;
  const { state, targets } = job;
  const { hint, errand } = planning;
  useFocusEffect(dismissOnLeaving);

  const isFinished = !fault && allMet(job);
  const hasWorkLeft = !fault && targets.length > 0 && !isFinished;

  // Solve stays open through a remedy, on the changed job, and closes when the position changes.
  const [solvedFor, setSolvedFor] = useState<Plan | null>(null);
  const isSolving =
    hasWorkLeft && solvedFor?.start === plan.start && solvedFor.moves === plan.moves;
  const closeSolve = (): void => setSolvedFor(null);
  const solving = useSolving(editing, isSolving ? solve : (errand?.search ?? null));
  const previewedStep = solving.steps[solving.previewed - 1];

  const hints = useHint(job, (step) => {
    if (!step) return setSolvedFor(plan);
    planning.showHint(step);
    announce(`Try ${describeMove(layout, step)}`);
  });

  function describeStatus(): string | undefined {
    if (hints.isThinking) return 'Looking for a hint…';
    if (planning.status || !isFinished) return planning.status;
    return `${describeFinish(steps.length)}. ${REAL_LAYOUT_REMINDER}`;
  }

  function panelOfSearch(): ReactElement | undefined {
    const answer = solving.search.latest;
    if (!isSolving) {
      const close = (): void => planning.cancel?.();
      return (
        errand && (
          <ErrandPanel editing={editing} errand={errand} solving={solving} onClose={close} />
        )
      );
    }
    return answer?.status === 'impossible' ? (
      <AdvicePanel plan={plan} job={job} obstacles={answer.obstacles} onClose={closeSolve} />
    ) : (
      <SolvePanel editing={editing} solving={solving} onClose={closeSolve} />
    );
  }
  const panel = panelOfSearch();

  const board: BoardProps = panel
    ? {
        ...job,
        state: previewedStep?.after ?? state,
        chosen: errand && planning.board.chosen,
        step: previewedStep,
        follows: true,
      }
    : {
        ...job,
        ...planning.board,
        needsReview: fault !== null,
        step: hint ?? steps[steps.length - 1],
        follows: hint !== undefined,
        ...(hint && {
          ways: undefined,
          verdictFor: (id) => (id === hint.to ? { fits: true, text: 'Move here' } : undefined),
        }),
      };
  // The hinted track may be far out of view.
  const takeHint = hint && {
    label: 'Move',
    name: 'Move as hinted',
    onPress: () => planning.board.input.onTapTrack(hint.to),
  };

  return (
    <BoardScreen
      title={plan.name}
      subtitle={[
        previewedStep
          ? `Preview of step ${solving.stepsBefore + solving.previewed}`
          : `Step ${steps.length}`,
        plan.par && describePar(plan.par),
        layout.name,
      ]
        .filter(Boolean)
        .join(' · ')}
      parent={routes.plans(layout.id)}
      actions={
        <>
          {!fault && (
            <TargetsButton
              layout={layout}
              start={plan.start}
              state={board.state}
              targets={targets}
            />
          )}
          <PlanMenu
            label="More"
            plan={plan}
            extras={[
              {
                label: 'All plans',
                icon: 'plans',
                onPress: () => router.dismissTo(routes.plans(layout.id)),
              },
              helpItem(isSolving ? 'solve' : help),
            ]}
          />
        </>
      }
      notice={fault && <ReviewBanner layout={layout} fault={fault} />}
      board={board}
      cards={!panel && <Cards layout={layout} plan={plan} state={state} needsReview={!!fault} />}
      fillsPanel={!!panel}
      isBoardFirst={!panel}
      controls={
        panel ?? (
          <>
            {isFinished && plan.par && !planning.cancel ? (
              <Finish layout={layout} plan={plan} par={plan.par} state={state} />
            ) : (
              planning.strip
            )}
            <Toolbar
              editing={editing}
              status={describeStatus()}
              hasWorkLeft={hasWorkLeft}
              isThinking={hints.isThinking}
              offer={takeHint ?? planning.offer}
              onHint={hints.ask}
              onCancel={planning.cancel}
              onSolve={() => setSolvedFor(plan)}
            />
          </>
        )
      }
    />
  );
}
