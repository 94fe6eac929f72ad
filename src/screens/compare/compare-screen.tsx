import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { HelpButton } from '@/parts/navigation/help';
import { Missing } from '@/parts/navigation/missing';
import { routes } from '@/parts/navigation/routes';
import { CautionBadge } from '@/parts/plan-views/caution-badge';
import { useLayout, usePlans } from '@/storage/hooks';
import { Banner } from '@/ui/notice';
import { Screen, Scroll } from '@/ui/screen';
import { Text } from '@/ui/text';
import { COLUMN, makeStyles, RADIUS, SPACE, TOUCH, useTheme } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';
import { listOf } from '@/wording/names';
import { cm, percent } from '@/wording/numbers';
import { termsFor } from '@/wording/rules';
import { comparePlans, type Measure } from '@/yard/comparison';
import type { Layout } from '@/yard/layout';
import type { PlanMetrics } from '@/yard/metrics';
import type { Plan } from '@/yard/plan';
import { replayPlan } from '@/yard/replay';

const CELL = 108;

type Row = [title: string, format: (metrics: PlanMetrics) => string];

const rowsFor = (layout: Layout): Record<Measure, Row> => ({
  moveCount: ['Moves', ({ moveCount }) => `${moveCount}`],
  locoTrips: ['Locomotive trips', ({ locoTrips }) => `${locoTrips}`],
  carsMoved: ['Cars moved', ({ carsMoved }) => `${carsMoved}`],
  longestTrain: [
    termsFor(layout).longestTrain,
    ({ longestTrain, longestTrainPct }) =>
      cm(longestTrain) + (longestTrainPct === null ? '' : ` (${percent(longestTrainPct)})`),
  ],
  minFree: ['Minimum free length', ({ minFree }) => cm(minFree)],
  crowdingPct: ['Crowding %', ({ crowdingPct }) => percent(crowdingPct)],
  fullestTrackPct: ['Fullest track %', ({ fullestTrackPct }) => percent(fullestTrackPct)],
  targetsMet: [
    'Targets met',
    ({ targetsMet, targetsTotal, needsReview }) =>
      needsReview ? 'Not checked' : `${targetsMet}/${targetsTotal}`,
  ],
});

function Compare({ layout, plans }: { layout: Layout; plans: readonly Plan[] }): ReactElement {
  const styles = useStyles();
  const { rows, differences, metrics: all } = comparePlans(layout, plans);
  const unstarred = [
    all.some(({ needsReview }) => needsReview) && 'needs review',
    all.some(({ isIdle }) => isIdle) && 'has done nothing',
  ].filter(Boolean);
  const room = Math.min(useWindowDimensions().width, COLUMN) - 2 * SPACE.m;
  // A column of titles would scroll out of sight, so then each cell carries its own.
  const hasTitleColumn = (plans.length + 1) * CELL * useTheme().textScale <= room;
  return (
    <Screen
      title="Compare"
      subtitle={layout.name}
      parent={routes.plans(layout.id)}
      actions={<HelpButton topic="compare" />}
    >
      <Scroll>
        <ScrollView horizontal style={styles.card} contentContainerStyle={styles.table}>
          <View role="table" aria-label="Plans compared" style={styles.table}>
            <View role="row" style={styles.row}>
              {hasTitleColumn && <View role="cell" style={styles.cell} />}
              {plans.map((plan) => (
                <View key={plan.id} role="columnheader" style={styles.cell}>
                  <Touchable
                    label={`Open ${plan.name}`}
                    style={styles.name}
                    onPress={() => router.push(routes.planner(plan.id))}
                  >
                    <Text variant="button">{plan.name}</Text>
                  </Touchable>
                  <CautionBadge replay={replayPlan(layout, plan)} />
                </View>
              ))}
            </View>
            {rows.map(({ measure, cells }) => {
              const [title, format] = rowsFor(layout)[measure];
              return (
                <View key={measure} role="row" style={[styles.row, styles.ruled]}>
                  {hasTitleColumn && (
                    <View role="rowheader" style={styles.cell}>
                      <Text variant="smallStrong">{title}</Text>
                    </View>
                  )}
                  {cells.map(({ metrics, isBest }, index) => (
                    <View
                      key={index}
                      role="cell"
                      accessible
                      aria-label={`${title}, ${plans[index]?.name}: ${format(metrics)}${isBest ? ', best' : ''}`}
                      style={[styles.cell, isBest && styles.best]}
                    >
                      {!hasTitleColumn && <Text variant="small">{title}</Text>}
                      <Text variant={isBest ? 'strong' : 'body'} tone={isBest ? 'good' : 'ink'}>
                        {`${isBest ? '★ ' : ''}${format(metrics)}`}
                      </Text>
                    </View>
                  ))}
                </View>
              );
            })}
          </View>
        </ScrollView>
        <Text variant="small" tone="muted">
          {`★ marks the best of each row.${unstarred.length > 0 ? ` A plan that ${unstarred.join(' or ')} gets none.` : ''} ${termsFor(layout).counting}`.trimEnd()}
        </Text>
        {differences.length > 0 && (
          <Banner
            mood="caution"
            title={`These plans differ in ${listOf(differences)}.`}
            detail="A plan that does less can look best."
          />
        )}
      </Scroll>
    </Screen>
  );
}

export function CompareScreen(): ReactElement {
  const { plans: ids = '' } = useLocalSearchParams<{ plans?: string }>();
  const plans = usePlans([...new Set(ids.split(','))]);
  const layout = useLayout(plans?.[0]?.layoutId);
  if (!plans) return <Screen title="Opening…" />;
  if (!layout) return <Missing what="plan" />;
  return <Compare layout={layout} plans={plans.filter(({ layoutId }) => layoutId === layout.id)} />;
}

const useStyles = makeStyles(({ colors, textScale }) => ({
  card: { borderRadius: RADIUS.card, backgroundColor: colors.surface },
  table: { flexGrow: 1 },
  row: { flexDirection: 'row' },
  ruled: { borderTopWidth: 1, borderColor: colors.line },
  cell: {
    width: CELL * textScale,
    flexGrow: 1,
    minHeight: 52,
    justifyContent: 'center',
    paddingHorizontal: 10,
    paddingVertical: SPACE.xs,
  },
  name: { minHeight: TOUCH, justifyContent: 'center' },
  best: { backgroundColor: colors.goodWash },
}));
