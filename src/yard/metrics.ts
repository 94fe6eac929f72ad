import { LEAD, type Layout } from './layout';
import type { Millimetres } from './length';
import { leadUseOf, type Rules, type Step } from './move';
import type { Plan } from './plan';
import { replayPlan } from './replay';
import { carsOn, usedLength, type YardState } from './state';
import { countMet } from './target';

export interface PlanMetrics {
  moveCount: number;
  /** Pulls and pushes: a move that empties the lead is one of each. */
  locoTrips: number;
  carsMoved: number;
  peakLead: Millimetres;
  peakLeadPct: number;
  minFree: Millimetres;
  crowdingPct: number;
  fullestTrackPct: number;
  targetsMet: number;
  targetsTotal: number;
  /** A step is blocked, so these are the figures of a plan that cannot be run. */
  needsReview: boolean;
}

const sum = (numbers: readonly number[]): number => numbers.reduce((a, b) => a + b, 0);

export const percentOf = (part: number, whole: number): number =>
  whole === 0 ? 0 : (part * 100) / whole;

export function peakLeadUse(
  layout: Layout,
  rules: Rules,
  start: YardState,
  steps: readonly Step[],
): Millimetres {
  const atStart = carsOn(start, LEAD).length > 0 ? leadUseOf(layout, rules, start) : 0;
  return steps.reduce((peak, step) => Math.max(peak, step.leadUse), atStart);
}

export function measurePlan(layout: Layout, plan: Plan): PlanMetrics {
  const { steps, end, fault } = replayPlan(layout, plan);
  const loads = layout.tracks.map(({ id, length }) => ({
    length,
    used: usedLength(layout, end, id),
  }));
  const peakLead = peakLeadUse(layout, plan, plan.start, steps);
  // Counting pulls alone makes a car's trip between two tracks count once under either rule.
  const pulls = plan.moves.filter((move) => move.from !== LEAD);
  return {
    moveCount: steps.length,
    locoTrips: steps.length * (plan.holdOnLead ? 1 : 2),
    carsMoved: sum(pulls.map((move) => move.carIds.length)),
    peakLead,
    peakLeadPct: percentOf(peakLead, layout.leadLength),
    minFree: loads.length ? Math.min(...loads.map(({ length, used }) => length - used)) : 0,
    crowdingPct: percentOf(
      sum(loads.map(({ used }) => used)),
      sum(loads.map(({ length }) => length)),
    ),
    fullestTrackPct: Math.max(0, ...loads.map(({ length, used }) => percentOf(used, length))),
    targetsMet: countMet(end, plan.targets),
    targetsTotal: plan.targets.length,
    needsReview: fault !== null,
  };
}
