import { hasTrack, type Layout } from './layout';
import type { Millimetres } from './length';
import type { Plan } from './plan';
import { replayPlan } from './replay';
import { trainOf } from './rules';
import { usedLength } from './state';
import { countMet } from './target';

export interface PlanMetrics {
  moveCount: number;
  /** Runs in one direction, of which a move may have several. */
  locoTrips: number;
  carsMoved: number;
  longestTrain: Millimetres;
  /** Of the room that the train has. */
  longestTrainPct: number;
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

/** The gauge's peak over a plan's first `stepCount` steps. */
export function longestTrain(layout: Layout, plan: Plan, stepCount = Infinity): Millimetres {
  const { trackId, carIds, used } = trainOf({ layout, rules: plan, state: plan.start });
  // Cars that start on a lead take up its room. On a track they only stand beside the locomotive.
  const atStart = carIds.length > 0 && !hasTrack(layout, trackId) ? used : 0;
  const steps = replayPlan(layout, plan).steps.slice(0, stepCount);
  return steps.reduce((peak, step) => Math.max(peak, step.trainLength), atStart);
}

export function measurePlan(layout: Layout, plan: Plan): PlanMetrics {
  const { steps, end, fault } = replayPlan(layout, plan);
  const loads = layout.tracks.map(({ id, length }) => ({
    length,
    used: usedLength(layout, end, id),
  }));
  const longest = longestTrain(layout, plan);
  // A car's way from one track to another counts once, however many steps it takes.
  const pickUps = steps.filter(({ from }) => hasTrack(layout, from));
  return {
    moveCount: steps.length,
    locoTrips: sum(steps.map(({ legs }) => legs.length)),
    carsMoved: sum(pickUps.map(({ carIds }) => carIds.length)),
    longestTrain: longest,
    longestTrainPct: percentOf(longest, trainOf({ layout, rules: plan, state: end }).room),
    minFree: loads.length ? Math.min(...loads.map(({ length, used }) => length - used)) : 0,
    crowdingPct: percentOf(
      sum(loads.map(({ used }) => used)),
      sum(loads.map(({ length }) => length)),
    ),
    fullestTrackPct: Math.max(0, ...loads.map(({ length, used }) => percentOf(used, length))),
    targetsMet: countMet({ layout, state: end, targets: plan.targets }),
    targetsTotal: plan.targets.length,
    needsReview: fault !== null,
  };
}
