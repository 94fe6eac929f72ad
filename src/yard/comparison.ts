import type { Layout } from './layout';
import { measurePlan, type PlanMetrics } from './metrics';
import type { Plan } from './plan';
import { sameStepKind } from './rules';
import { sameState } from './state';
import { sameTargets } from './target';

/** The higher the score, the better the plan. Null is never best. */
const SCORES = {
  moveCount: ({ moveCount }) => -moveCount,
  locoTrips: ({ locoTrips }) => -locoTrips,
  carsMoved: ({ carsMoved }) => -carsMoved,
  longestTrain: ({ longestTrain }) => -longestTrain,
  minFree: ({ minFree }) => minFree,
  crowdingPct: ({ crowdingPct }) => -crowdingPct,
  fullestTrackPct: ({ fullestTrackPct }) => -fullestTrackPct,
  targetsMet: ({ targetsMet, targetsTotal }) => (targetsMet ? targetsMet / targetsTotal : null),
} satisfies Record<string, (metrics: PlanMetrics) => number | null>;

export type Measure = keyof typeof SCORES;

export interface Comparison {
  rows: { measure: Measure; cells: { metrics: PlanMetrics; isBest: boolean }[] }[];
  /** What makes the plans unlike for like. */
  differences: ('start' | 'targets' | 'targets met')[];
  /** Of each plan, in order. */
  metrics: PlanMetrics[];
}

export function comparePlans(layout: Layout, plans: readonly Plan[]): Comparison {
  const all = plans.map((plan) => measurePlan(layout, plan));
  const differ = (same: (a: Plan, b: Plan) => boolean): boolean =>
    plans.some((plan) => !same(plan, plans[0] ?? plan));
  // Where the plans' rules count moves differently, only trips can be ranked.
  const mixesRules = differ(sameStepKind);
  const measures = (Object.keys(SCORES) as Measure[]).filter(
    (measure) => mixesRules || measure !== 'locoTrips',
  );
  const rows = measures.map((measure) => {
    const isRanked = !(mixesRules && measure === 'moveCount');
    const scores = all.map((metrics) =>
      isRanked && !metrics.needsReview && !metrics.isIdle ? SCORES[measure](metrics) : null,
    );
    const best = Math.max(...scores.map((score) => score ?? -Infinity));
    return {
      measure,
      cells: all.map((metrics, index) => ({ metrics, isBest: scores[index] === best })),
    };
  });
  const differences: Comparison['differences'] = [];
  if (differ((a, b) => sameState(a.start, b.start))) differences.push('start');
  if (differ((a, b) => sameTargets(a.targets, b.targets))) differences.push('targets');
  const sound = all.filter(({ needsReview }) => !needsReview);
  if (new Set(sound.map(({ targetsMet }) => targetsMet)).size > 1) differences.push('targets met');
  return { rows, differences, metrics: all };
}
