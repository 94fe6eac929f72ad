/** What a new plan takes over from an earlier one. */
import type { Layout } from '../layout';
import type { Plan } from '../plan';
import { rulesOf } from '../rules';
import type { YardState } from '../state';
import { isMet, type Aim, type Target } from '../target';
import { askedTargetsOf } from './implied';
import { planFieldsOf, setupOf, withinLayout } from './setup';

/** All of a track's targets while any is unmet, since the rest make sense only together. */
function unfinishedTargets(aim: Aim): Target[] {
  const unmet = aim.targets.filter((target) => !isMet(aim, target));
  const unfinished = new Set(unmet.map(({ trackId }) => trackId));
  return aim.targets.filter(({ trackId }) => unfinished.has(trackId));
}

/** For the plan that starts where some step of `plan` leaves the cars. */
export function carriedOn(layout: Layout, plan: Plan, state: YardState): Partial<Plan> {
  const targets = unfinishedTargets({ layout, state, targets: plan.targets });
  const setup = setupOf(layout, plan);
  // A dealt job may leave the locomotive free, which is no choice of the user's for later ones.
  const locoAnywhere = setup.locoAnywhere && (plan.locoAnywhere ?? targets.length > 0);
  const next = withinLayout(layout, { ...setup, start: state, targets, locoAnywhere });
  return planFieldsOf(layout, { ...next, targets: askedTargetsOf(layout, next) });
}

/** For a plan that starts with an empty yard, after the layout's `last`. */
export const optionsAfter = (last: Plan): Partial<Plan> => ({
  ...rulesOf(last),
  othersStay: last.othersStay,
  locoAnywhere: last.locoAnywhere,
  departed: last.departed,
});
