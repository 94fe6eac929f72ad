import { LOCO, type CarId, type Layout, type Stamp, type TrackId } from './layout';
import { LIMITS } from './limits';
import { unusedName } from './names';
import { DEFAULT_RULES, placesOf, tracksOfMove, withLocomotive } from './rules';
import type { Move, Rules } from './rules';
import { carsOn, positionOf, type YardState } from './state';
import { spotIndexOf, type Target } from './target';

/** The solver's move count for a dealt job. */
export interface Par {
  moves: number;
  proven: boolean;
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

/** Drops from a setup what the layout no longer has, and the targets of cars left out of the yard. */
export function withinLayout(layout: Layout, plan: Plan): Plan {
  const carIds = new Set([LOCO, ...layout.cars.map(({ id }) => id)]);
  const trackIds = new Set(placesOf(layout));
  const kept = Object.fromEntries(
    Object.entries(plan.start)
      .filter(([trackId]) => trackIds.has(trackId))
      .map(([trackId, standing]) => [trackId, standing.filter((id) => carIds.has(id))]),
  );
  const start = withLocomotive(layout, kept);
  const placed = new Set(Object.values(start).flat());
  const targets = plan.targets
    .filter(({ carId, trackId }) => placed.has(carId) && trackIds.has(trackId))
    .map((target) => {
      const { spotId, ...anywhere } = target;
      return spotId !== undefined && spotIndexOf(layout, target) < 0 ? anywhere : target;
    });
  return { ...plan, start, targets };
}

export const usesCar = (plan: Plan, carId: CarId): boolean =>
  positionOf(plan.start, carId) !== null;

export const usesSpot = (plan: Plan, trackId: TrackId, spotId: string): boolean =>
  plan.targets.some((target) => target.trackId === trackId && target.spotId === spotId);

export const usesTrack = (plan: Plan, trackId: TrackId): boolean =>
  carsOn(plan.start, trackId).length > 0 ||
  plan.targets.some((target) => target.trackId === trackId) ||
  plan.moves.some((move) => tracksOfMove(move).includes(trackId));
