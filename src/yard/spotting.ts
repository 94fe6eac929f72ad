import type { Layout, TrackId } from './layout';
import type { Plan } from './plan';
import { replayPlan } from './replay';
import { carsOn, sameCars } from './state';
import { isMet, spotIndexOf, type Target } from './target';

/** The cars of one track are put at their spots, once no later step will disturb them. */
export interface Spotting {
  /** Where the last step on that track lies in the plan, from 0. */
  index: number;
  trackId: TrackId;
  /** In the spots' order. */
  targets: Target[];
}

export function spottingsOf(layout: Layout, plan: Plan): Spotting[] {
  const { steps, end, fault } = replayPlan(layout, plan);
  if (fault) return [];
  const aim = { layout, state: end, targets: plan.targets };
  const spotted = plan.targets
    .filter((target) => spotIndexOf(layout, target) >= 0 && isMet(aim, target))
    .sort((a, b) => spotIndexOf(layout, a) - spotIndexOf(layout, b));
  return [...new Set(spotted.map(({ trackId }) => trackId))].flatMap((trackId) => {
    const index = steps
      .map(({ before, after }) => sameCars(carsOn(before, trackId), carsOn(after, trackId)))
      .lastIndexOf(false);
    const targets = spotted.filter((target) => target.trackId === trackId);
    return index < 0 ? [] : [{ index, trackId, targets }];
  });
}
