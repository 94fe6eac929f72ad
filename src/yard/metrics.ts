import { hasTrack, lengthOfCars, withoutLoco, type Layout } from './layout';
import type { Millimetres } from './length';
import type { Plan } from './plan';
import { replayPlan } from './replay';
import { freeOn, trainOf } from './rules';
import { carsOn, sameState } from './state';
import { allMet, countMet } from './target';

export interface PlanMetrics {
  moveCount: number;
  /** Runs in one direction, of which a move may have several. */
  locoTrips: number;
  carsMoved: number;
  longestTrain: Millimetres;
  /** Of the lead. Null where the train has no one track to fit. */
  longestTrainPct: number | null;
  minFree: Millimetres;
  crowdingPct: number;
  fullestTrackPct: number;
  targetsMet: number;
  targetsTotal: number;
  /** A step is blocked, so these are the figures of a plan that cannot be run. */
  needsReview: boolean;
  /** It has shifted no car and finished no job, or has left all as it was. */
  isIdle: boolean;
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
  const job = { layout, rules: plan, state: end, targets: plan.targets };
  const train = trainOf(job);
  // Room where no car may be left is no room.
  const loads = layout.tracks
    .filter(({ keepClear }) => !keepClear)
    .map(({ id, length }) => ({ length, used: length - freeOn(job, id) }));
  const longest = longestTrain(layout, plan);
  // A car's way from one track to another counts once, however many steps it takes.
  const pickUps = steps.filter(({ from }) => hasTrack(layout, from));
  const carsMoved = sum(pickUps.map(({ carIds }) => carIds.length));
  return {
    moveCount: steps.length,
    locoTrips: sum(steps.map(({ legs }) => legs.length)),
    carsMoved,
    longestTrain: longest,
    longestTrainPct: hasTrack(layout, train.trackId) ? null : percentOf(longest, train.room),
    minFree: loads.length ? Math.min(...loads.map(({ length, used }) => length - used)) : 0,
    crowdingPct: percentOf(
      sum(layout.tracks.map(({ id }) => lengthOfCars(layout, withoutLoco(carsOn(end, id))))),
      sum(loads.map(({ length }) => length)),
    ),
    fullestTrackPct: Math.max(0, ...loads.map(({ length, used }) => percentOf(used, length))),
    targetsMet: countMet(job),
    targetsTotal: plan.targets.length,
    needsReview: fault !== null,
    isIdle: sameState(plan.start, end) || (carsMoved === 0 && !allMet(job)),
  };
}
