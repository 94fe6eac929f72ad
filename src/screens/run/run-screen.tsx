import { useKeepAwake } from 'expo-keep-awake';
import { router, type Href } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { feelMove } from '@/device/haptics';
import { noteLastRun } from '@/parts/drafts/last-run';
import { BoardScreen } from '@/parts/plan-views/board-screen';
import { leadOn } from '@/parts/plan-views/onwards';
import { PlanGate, type PlanProps } from '@/parts/plan-views/plan-gate';
import { editorAtFault } from '@/parts/plan-views/review-banner';
import { helpItem } from '@/parts/navigation/help';
import { routes, showInPlanner } from '@/parts/navigation/routes';
import { saveWithUndo } from '@/parts/undo/save-with-undo';
import { TargetsCard } from '@/parts/plan-views/targets-card';
import { useLibrary } from '@/storage/hooks';
import { Button, ButtonRow } from '@/ui/button';
import { MoreButton, type MenuItem } from '@/ui/menu';
import { makeStyles, SPACE, ThemeProvider, useIsWide } from '@/ui/theme';
import { dismissToast } from '@/ui/toast';
import { describeRunPlace } from '@/wording/progress';
import { percentOf } from '@/yard/metrics';
import { replayPlan, stateAt } from '@/yard/replay';
import { rulesOf } from '@/yard/rules';
import { runPlaceOf, withRunPlace } from '@/yard/run-place';
import { straddledTracks } from '@/yard/state';
import { briefingAt } from './briefing';
import { Orders } from './orders';

function Run({ layout, plan }: PlanProps): ReactElement {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  const styles = useStyles();
  const isWide = useIsWide();
  const library = useLibrary();
  const replay = replayPlan(layout, plan);
  const place = runPlaceOf(plan, replay.fault);
  const { kind, done } = place;
  const step = kind === 'step' ? replay.steps[done] : undefined;
  const state = stateAt(replay, done);
  const goTo = (next: number): void => {
    feelMove();
    dismissToast();
    library.savePlan(withRunPlace(plan, next));
    noteLastRun(plan.id);
  };
  const startAgain = (): void =>
    saveWithUndo(library, plan, withRunPlace(plan, -1), 'Back at the start');
  const reached = Math.max(0, done);
  const leaveFor = (route: Href) => (): void =>
    leadOn(layout, plan, reached, () => router.replace(route));
  const planOnwards = leaveFor(routes.nextPlan(plan.id, reached));
  const dealOnwards: MenuItem = {
    label: 'Deal a job from here',
    icon: 'deal',
    onPress: leaveFor(routes.dealFromPlan(plan.id)),
  };

  const orders = (
    <>
      <View style={styles.progress}>
        <View style={[styles.level, { width: `${percentOf(done + 1, plan.moves.length + 1)}%` }]} />
      </View>
      <Orders key={done} layout={layout} {...briefingAt(layout, plan, place)} />
    </>
  );
  const onward = {
    'check-start': { label: 'Done, next', onPress: () => goTo(0) },
    'check-again': { label: 'Done, next', onPress: () => goTo(done) },
    step: { label: 'Done, next', onPress: () => goTo(done + 1) },
    stopped: {
      label: 'Edit layout',
      onPress: () => router.push(editorAtFault(layout, replay.fault!)),
    },
    finished:
      straddledTracks(state).length > 0
        ? { label: 'Add a move', onPress: () => showInPlanner(plan.id) }
        : { label: 'Next plan', onPress: planOnwards },
  }[kind];
  const showsTargets = kind === 'finished' && !replay.fault && plan.targets.length > 0;

  return (
    <BoardScreen
      title={`Run: ${plan.name}`}
      subtitle={describeRunPlace(place, plan.moves.length)}
      parent={routes.planner(plan.id)}
      closes
      actions={
        <MoreButton
          label="More"
          title={plan.name}
          items={[
            { label: 'Run from the start', icon: 'first', onPress: startAgain },
            {
              label: 'Next plan from here',
              detail: 'Starts where the cars stand now',
              icon: 'next',
              onPress: planOnwards,
            },
            ...(kind === 'finished' ? [dealOnwards] : []),
            helpItem('run'),
          ]}
        />
      }
      notice={!isWide && orders}
      board={{
        layout,
        rules: rulesOf(plan),
        state,
        targets: plan.targets,
        needsReview: replay.fault !== null && done >= replay.fault.step,
        chosen: step?.carIds,
        step,
        replay,
        follows: true,
        verdictFor: (id) => (id === step?.to ? { fits: true, text: 'To here' } : undefined),
      }}
      cards={
        showsTargets && (
          <TargetsCard layout={layout} start={plan.start} state={state} targets={plan.targets} />
        )
      }
      fillsPanel={!showsTargets}
      controls={
        <>
          {isWide && orders}
          <ButtonRow>
            <Button
              label="Back"
              large
              grow={1}
              disabled={done < 0}
              onPress={() => goTo(done - 1)}
            />
            <Button kind="signal" large grow={3} {...onward} />
          </ButtonRow>
        </>
      }
    />
  );
}

export const RunScreen = (): ReactElement => (
  <ThemeProvider alwaysDark>
    <PlanGate screen={Run} />
  </ThemeProvider>
);

const useStyles = makeStyles(({ colors }) => ({
  progress: {
    height: 5,
    marginHorizontal: SPACE.s,
    borderRadius: 3,
    backgroundColor: colors.well,
  },
  level: { height: 5, borderRadius: 3, backgroundColor: colors.signal },
}));
