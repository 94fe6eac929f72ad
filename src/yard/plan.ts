import type { CarId, Layout, Stamp, TrackId } from './layout';
import { LIMITS } from './limits';
import { unusedName } from './names';
import { DEFAULT_RULES, tracksOfMove } from './rules';
import type { Move, Rules } from './rules';
import type { Departure } from './setup/trains';
import { carsOn, positionOf, type YardState } from './state';
import type { Target } from './target';

/** The solver's move count for a dealt job. */
export interface Par {
  moves: number;
  proven: boolean;
  /** Deals the same job again. Jobs from before deals were numbered have none. */
  dealNumber?: number;
}

/** Never changed in place: replays are cached by identity. */
export interface Plan extends Rules {
  id: string;
  layoutId: string;
  name: string;
  parentPlanId: string | null;
  branchedAtStep: number | null;
  start: YardState;
  moves: readonly Move[];
  /** At most one a car, and only for cars that `start` places. */
  targets: readonly Target[];
  /** Plan setup gives each car with no target its starting track as one. */
  othersStay?: true;
  /** Plan setup gives the locomotive no target of its own accord. */
  locoAnywhere?: true;
  /** The trains that left before this plan and are still away, the latest first. */
  departed?: readonly Departure[];
  par: Par | null;
  /** The steps done on the real layout so far; null until the start has been checked. */
  stepsRun: number | null;
  /** Later steps were done on the real layout too, and then taken out of the plan. */
  hasRunFurther?: true;
  createdAt: string;
  updatedAt: string;
}

/** What a backup, an import or a ready-made yard is made of. */
export interface LayoutWithPlans {
  layout: Layout;
  plans: readonly Plan[];
}

export function newPlan(
  { id, now }: Stamp,
  fields: Pick<Plan, 'layoutId' | 'name'> & Partial<Plan>,
): Plan {
  return {
    parentPlanId: null,
    branchedAtStep: null,
    ...DEFAULT_RULES,
    start: {},
    moves: [],
    targets: [],
    par: null,
    ...fields,
    id,
    stepsRun: null,
    hasRunFurther: undefined,
    createdAt: now,
    updatedAt: now,
  };
}

export const addMoves = (plan: Plan, moves: readonly Move[], now: string): Plan => ({
  ...plan,
  moves: [...plan.moves, ...moves],
  updatedAt: now,
});

/** Keeps the first `stepCount` steps, and the place in a run within them. */
export const truncatePlan = (plan: Plan, stepCount: number, now: string): Plan => ({
  ...plan,
  moves: plan.moves.slice(0, stepCount),
  stepsRun: plan.stepsRun === null ? null : Math.min(plan.stepsRun, stepCount),
  ...((plan.stepsRun ?? 0) > stepCount && { hasRunFurther: true }),
  updatedAt: now,
});

/** Replaces the steps, and keeps the place in a run within those that stay the same. */
export function withMoves(plan: Plan, moves: readonly Move[], now: string): Plan {
  const firstChanged = plan.moves.findIndex((move, index) => move !== moves[index]);
  return { ...truncatePlan(plan, firstChanged < 0 ? moves.length : firstChanged, now), moves };
}

/** `taken` are the names of the layout's plans. */
export const branchPlan = (
  plan: Plan,
  step: number,
  stamp: Stamp,
  taken: readonly string[] = [],
): Plan =>
  newPlan(stamp, {
    ...plan,
    name: unusedName(plan.name, taken, LIMITS.planName, `branch ${step}`),
    parentPlanId: plan.id,
    branchedAtStep: step,
    moves: plan.moves.slice(0, step),
  });

export const duplicatePlan = (plan: Plan, stamp: Stamp, taken: readonly string[] = []): Plan =>
  newPlan(stamp, { ...plan, name: unusedName(plan.name, taken, LIMITS.planName, 'copy') });

/** A dealt job that has only been looked at. */
export const isUnworkedDeal = ({ par, moves, stepsRun }: Plan): boolean =>
  par?.dealNumber !== undefined && moves.length === 0 && stepsRun === null;

export const usesCar = (plan: Plan, carId: CarId): boolean =>
  positionOf(plan.start, carId) !== null;

export const usesSpot = (plan: Plan, trackId: TrackId, spotId: string): boolean =>
  plan.targets.some((target) => target.trackId === trackId && target.spotId === spotId);

export const usesTrack = (plan: Plan, trackId: TrackId): boolean =>
  carsOn(plan.start, trackId).length > 0 ||
  plan.targets.some((target) => target.trackId === trackId) ||
  plan.moves.some((move) => tracksOfMove(move).includes(trackId));
