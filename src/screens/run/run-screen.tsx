import { useKeepAwake } from 'expo-keep-awake';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { feelMove } from '@/device/haptics';
import { BoardScreen } from '@/screens/shared/board-screen';
import { PlanGate, type PlanProps } from '@/screens/shared/plan-gate';
import { routes } from '@/screens/shared/routes';
import { TargetsCard } from '@/screens/shared/targets-card';
import { useLibrary } from '@/storage/hooks';
import { Button, ButtonRow } from '@/ui/button';
import { Banner } from '@/ui/notice';
import { Heading, Text } from '@/ui/text';
import { makeStyles, SPACE, ThemeProvider, useIsWide } from '@/ui/theme';
import { describePlanFault } from '@/wording/faults';
import { describeRunPlace } from '@/wording/progress';
import {
  describeLeadUse,
  describeTightFit,
  instructionsFor,
  REAL_LAYOUT_REMINDER,
} from '@/wording/steps';
import { targetStatus } from '@/wording/targets';
import type { Layout } from '@/yard/layout';
import { percentOf } from '@/yard/metrics';
import type { Step } from '@/yard/move';
import { replayPlan, stateAt } from '@/yard/replay';
import { runPlaceOf, withRunPlace } from '@/yard/run-place';
import { tightFits } from '@/yard/step-details';

const Order = ({ action, detail }: { action: string; detail: string }): ReactElement => (
  <View>
    <Heading variant="display">{action}</Heading>
    <Text variant="lead" tone="caution">
      {detail}
    </Text>
  </View>
);

const StepOrders = ({ layout, step }: { layout: Layout; step: Step }): ReactElement => (
  <>
    {instructionsFor(layout, step).map(({ action, uncouple }) => (
      <Order key={action} action={action} detail={uncouple} />
    ))}
    <Text tone="muted">{describeLeadUse(layout, step)}</Text>
    {tightFits(layout, step).map((fit) => (
      <Banner key={fit.trackId} mood="caution" title={describeTightFit(layout, fit)} />
    ))}
  </>
);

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
    library.savePlan(withRunPlace(plan, next));
  };

  const orders = (
    <ScrollView
      tabIndex={0}
      style={styles.orders}
      contentContainerStyle={styles.content}
      aria-live="polite"
    >
      <View style={styles.progress}>
        <View style={[styles.level, { width: `${percentOf(done + 1, plan.moves.length + 1)}%` }]} />
      </View>
      {step && <StepOrders layout={layout} step={step} />}
      {kind === 'check-start' && (
        <Order action="Check the starting positions" detail={REAL_LAYOUT_REMINDER} />
      )}
      {kind === 'finished' && (
        <Order action="All steps done" detail={targetStatus(state, plan.targets)} />
      )}
      {place.kind === 'stopped' && (
        <Order action="Needs review" detail={describePlanFault(layout, place.fault)} />
      )}
    </ScrollView>
  );
  const onward = {
    'check-start': { label: 'Done, next', onPress: () => goTo(0) },
    step: { label: 'Done, next', onPress: () => goTo(done + 1) },
    stopped: { label: 'Edit layout', onPress: () => router.push(routes.layout(layout.id)) },
    finished: { label: 'Next plan', onPress: () => router.replace(routes.nextPlan(plan.id, done)) },
  }[kind];

  return (
    <BoardScreen
      title={`Run: ${plan.name}`}
      subtitle={describeRunPlace(place, plan.moves.length)}
      parent={routes.planner(plan.id)}
      closes
      notice={!isWide && orders}
      board={{
        layout,
        rules: plan,
        state,
        targets: plan.targets,
        chosen: step?.move.carIds,
        follow: step?.move,
        verdictFor: (id) => (id === step?.move.to ? { fits: true, text: 'To here' } : undefined),
      }}
      cards={
        <>
          {isWide && orders}
          {kind === 'finished' && plan.targets.length > 0 && (
            <TargetsCard layout={layout} state={state} targets={plan.targets} />
          )}
        </>
      }
      controls={
        <ButtonRow>
          <Button label="Back" large grow={1} disabled={done < 0} onPress={() => goTo(done - 1)} />
          <Button kind="signal" large grow={3} {...onward} />
        </ButtonRow>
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
  orders: { flexGrow: 0 },
  content: { gap: SPACE.m, paddingHorizontal: SPACE.s, paddingBottom: SPACE.xs },
  progress: { height: 5, borderRadius: 3, backgroundColor: colors.well },
  level: { height: 5, borderRadius: 3, backgroundColor: colors.signal },
}));
