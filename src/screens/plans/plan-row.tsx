import { router } from 'expo-router';
import { memo, useDeferredValue, type ReactElement } from 'react';
import { View } from 'react-native';
import { newStamp } from '@/device/stamp';
import { offerUndelete } from '@/parts/undo/offer-undelete';
import { cautionOf } from '@/parts/plan-views/caution-badge';
import { PlanMenu } from '@/parts/plan-views/plan-menu';
import { routes } from '@/parts/navigation/routes';
import { usePlanNames } from '@/parts/plan-views/use-plan-names';
import { useLibrary, usePlans } from '@/storage/hooks';
import type { PlanEntry } from '@/storage/library-types';
import { confirm } from '@/ui/confirm';
import { Icon } from '@/ui/icon';
import { Badge } from '@/ui/notice';
import { Text } from '@/ui/text';
import { makeStyles, RADIUS, SPACE, TOUCH } from '@/ui/theme';
import { showToast } from '@/ui/toast';
import { Touchable } from '@/ui/touchable';
import { useIsFirstFrame } from '@/ui/use-first-frame';
import { quoted } from '@/wording/names';
import { countOf } from '@/wording/numbers';
import { describeRunPlace } from '@/wording/progress';
import { finalStatus } from '@/wording/targets';
import type { Layout } from '@/yard/layout';
import { duplicatePlan, type Plan } from '@/yard/plan';
import { replayPlan } from '@/yard/replay';
import { runPlaceOf } from '@/yard/run-place';

function summarise(layout: Layout, plan: Plan): { status: string; review?: string; run?: string } {
  const replay = replayPlan(layout, plan);
  const { fault } = replay;
  const place = describeRunPlace(runPlaceOf(plan, fault), plan.moves.length);
  return {
    status: `${countOf(plan.moves.length, 'step')} · ${finalStatus(layout, replay, plan.targets)}`,
    review: cautionOf(replay),
    run: plan.stepsRun === null ? undefined : `Run: ${place.toLowerCase()}`,
  };
}

function RowMenu({ plan }: { plan: Plan }): ReactElement {
  const library = useLibrary();
  const names = usePlanNames(plan.layoutId);
  function duplicate(): void {
    const copy = duplicatePlan(plan, newStamp(), names);
    library.savePlan(copy);
    showToast(`Added ${quoted(copy.name)}`);
  }
  async function askToDelete(): Promise<void> {
    const isAgreed = await confirm({
      title: `Delete ${quoted(plan.name)}?`,
      message: `Its setup and ${countOf(plan.moves.length, 'step')} will be lost. Its branches and copies stay.`,
      confirm: 'Delete',
      destructive: true,
    });
    if (isAgreed) offerUndelete(plan, library.deletePlan(plan.id));
  }
  return (
    <PlanMenu
      label={`More for ${plan.name}`}
      plan={plan}
      extras={[
        { label: 'Duplicate', icon: 'copy', onPress: duplicate },
        { label: 'Delete', icon: 'delete', destructive: true, onPress: () => void askToDelete() },
      ]}
    />
  );
}

interface PlanRowProps {
  layout: Layout;
  entry: PlanEntry;
  isTicked: boolean;
  onTick: (id: string) => void;
}

export const PlanRow = memo(function PlanRow(props: PlanRowProps) {
  // The list lies beneath the Planner, and must not hold up a move.
  const plan = useDeferredValue(usePlans([props.entry.id])?.[0]);
  const layout = useDeferredValue(props.layout);
  return <PlanCard {...props} layout={layout} plan={plan} />;
});

const PlanCard = memo(function PlanCard(props: PlanRowProps & { plan: Plan | undefined }) {
  const { layout, entry, plan, isTicked, onTick } = props;
  const styles = useStyles();
  const isFirstFrame = useIsFirstFrame();
  const { status, review, run } = plan ? summarise(layout, plan) : { status: '…' };
  return (
    <View style={styles.card}>
      <Touchable
        role="checkbox"
        label={`Select ${entry.name}`}
        aria-checked={isTicked}
        style={styles.side}
        onPress={() => onTick(entry.id)}
      >
        {!isFirstFrame && (
          <Icon
            name={isTicked ? 'ticked' : 'unticked'}
            tone={isTicked ? 'ink' : 'muted'}
            size={22}
          />
        )}
      </Touchable>
      <Touchable
        label={[entry.name, status, review, run].filter(Boolean).join(', ')}
        style={styles.main}
        onPress={() => router.push(routes.planner(entry.id))}
      >
        <Text variant="strong">{entry.name}</Text>
        <Text variant="small" tone="muted">
          {status}
        </Text>
        {(review || run) && (
          <View style={styles.badges}>
            {review && <Badge label={review} mood="caution" />}
            {run && <Badge label={run} />}
          </View>
        )}
      </Touchable>
      {plan && !isFirstFrame && plan.moves.length > 0 && (
        <Touchable
          label={`Run ${entry.name}`}
          style={styles.side}
          onPress={() => router.push(routes.run(entry.id))}
        >
          <Icon name="play" />
        </Touchable>
      )}
      {plan && !isFirstFrame && <RowMenu plan={plan} />}
    </View>
  );
});

const useStyles = makeStyles(({ colors, textScale }) => ({
  card: {
    marginBottom: SPACE.s,
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADIUS.card,
    backgroundColor: colors.surface,
  },
  side: {
    width: TOUCH + SPACE.xs,
    minHeight: TOUCH,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
  },
  main: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 110 * textScale,
    paddingTop: SPACE.m,
    paddingBottom: SPACE.m,
    gap: 2,
  },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.xs },
}));
