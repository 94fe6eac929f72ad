import { LOCO, type Layout } from '../layout';
import type { Plan } from '../plan';
import { placesOf, rulesOf, sameRules, withLocomotive, type Rules } from '../rules';
import { positionOf, sameState, type YardState } from '../state';
import { anywhereOn, sameTargets, spotOf, targetsByCar, type Target } from '../target';
import { allTargetsOf, askedTargetsOf } from './implied';
import { sameTrains, trainsAway, type Departure } from './trains';

/** A job as the user gives it. */
export interface Setup extends Rules {
  name: string;
  start: YardState;
  /** Only those asked for. `allTargetsOf` adds those that follow from the rest. */
  targets: readonly Target[];
  othersStay: boolean;
  /** With no target, the locomotive need not return to where it starts. */
  locoAnywhere: boolean;
  departed: readonly Departure[];
}

export const sameSetup = (a: Setup, b: Setup): boolean =>
  a.name === b.name &&
  a.othersStay === b.othersStay &&
  a.locoAnywhere === b.locoAnywhere &&
  sameRules(a, b) &&
  sameState(a.start, b.start) &&
  sameTargets(a.targets, b.targets) &&
  sameTrains(a.departed, b.departed);

/** Drops what the layout no longer has, and the targets of cars that are out of the yard. */
export function withinLayout(layout: Layout, setup: Setup): Setup {
  const carIds = new Set([LOCO, ...layout.cars.map(({ id }) => id)]);
  const trackIds = new Set(placesOf(layout));
  const kept = Object.fromEntries(
    Object.entries(setup.start)
      .filter(([trackId]) => trackIds.has(trackId))
      .map(([trackId, standing]) => [trackId, standing.filter((id) => carIds.has(id))]),
  );
  const start = withLocomotive(layout, kept);
  const placed = new Set(Object.values(start).flat());
  const targets = setup.targets
    .filter(({ carId, trackId }) => placed.has(carId) && trackIds.has(trackId))
    .map((target) =>
      target.spotId === undefined || spotOf(layout, target)
        ? target
        : anywhereOn(target.trackId, target.carId),
    );
  return { ...setup, start, targets, departed: trainsAway(layout, start, setup.departed) };
}

/** What a plan stores of a setup. */
export const planFieldsOf = (layout: Layout, setup: Setup) =>
  ({
    ...rulesOf(setup),
    name: setup.name,
    start: setup.start,
    targets: allTargetsOf(layout, setup),
    othersStay: setup.othersStay || undefined,
    locoAnywhere: setup.locoAnywhere || undefined,
    departed: setup.departed.length > 0 ? setup.departed : undefined,
  }) satisfies Partial<Plan>;

/** The setup that gives exactly this plan's targets, whoever set them. */
export function setupOf(layout: Layout, plan: Plan): Setup {
  const { name, start, targets, departed = [] } = plan;
  const isLocoFree = positionOf(start, LOCO) !== null && !targetsByCar(targets).has(LOCO);
  const locoAnywhere = isLocoFree && (plan.locoAnywhere ?? targets.length > 0);
  function reading(othersStay: boolean): Setup {
    const whole = { ...rulesOf(plan), name, start, targets, othersStay, locoAnywhere, departed };
    return withinLayout(layout, { ...whole, targets: askedTargetsOf(layout, whole) });
  }
  const setup = reading(plan.othersStay ?? false);
  // A remedy may have dropped the target of a car that was to stay.
  return sameTargets(allTargetsOf(layout, setup), targets) ? setup : reading(false);
}
