import type { Layout } from './layout';
import { measurePlan, type PlanMetrics } from './metrics';
import type { Plan } from './plan';
import { sameState } from './state';
import { sameTargets } from './target';

const BEST_OF = {
  moveCount: Math.min,
  locoTrips: Math.min,
  carsMoved: Math.min,
  peakLead: Math.min,
  minFree: Math.max,
  crowdingPct: Math.min,
  fullestTrackPct: Math.min,
  targetsMet: Math.max,
};

export type Measure = keyof typeof BEST_OF;

export interface Comparison {
  rows: { measure: Measure; cells: { metrics: PlanMetrics; isBest: boolean }[] }[];
  /** What makes the plans unlike for like. */
  differences: ('start' | 'targets' | 'targets met')[];
}

export function comparePlans(layout: Layout, plans: readonly Plan[]): Comparison {
  const all = plans.map((plan) => measurePlan(layout, plan));
  const differ = (same: (a: Plan, b: Plan) => boolean): boolean =>
    plans.some((plan) => !same(plan, plans[0] ?? plan));
  // A move is one trip under one lead rule and two under the other, so only trips can be ranked.
  const mixesRules = differ((a, b) => a.holdOnLead === b.holdOnLead);
  const measures = (Object.keys(BEST_OF) as Measure[]).filter(
    (measure) => mixesRules || measure !== 'locoTrips',
  );
  const rows = measures.map((measure) => {
    const best = BEST_OF[measure](...all.map((metrics) => metrics[measure]));
    const isRanked = !(mixesRules && measure === 'moveCount');
    return {
      measure,
      cells: all.map((metrics) => ({ metrics, isBest: isRanked && metrics[measure] === best })),
    };
  });
  const differences: Comparison['differences'] = [];
  if (differ((a, b) => sameState(a.start, b.start))) differences.push('start');
  if (differ((a, b) => sameTargets(a.targets, b.targets))) differences.push('targets');
  if (new Set(all.map(({ targetsMet }) => targetsMet)).size > 1) differences.push('targets met');
  return { rows, differences };
}
