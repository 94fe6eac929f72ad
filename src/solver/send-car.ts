import { LOCO, trackOf, type CarId, type TrackId } from '@/yard/layout';
import { findObstacles, type Obstacle } from '@/yard/rules';
import type { Yard } from '@/yard/state';
import { isMet, targetsByCar, type Job } from '@/yard/target';
import { hasPlan, type Answer } from './answer';
import { solve } from './solve';
import type { Errand } from './track-plan/errand';
import { findGetaway } from './track-plan/getaway';
import { makeModel } from './track-plan/model';

/** What it costs to leave another car on another track, beside 1 for each time that a car is moved. */
const FONDNESS = { settled: 24, other: 6 };
/** The user is waiting, so a plan that is not proven after this many more slices will do. */
const SLICES_TO_PROVE = 1000;

const jobOf = (yard: Yard, carId: CarId, trackId: TrackId): Job => ({
  ...yard,
  targets: [{ carId, trackId, order: null }],
});

/** The plain causes for which a car cannot be left on a track. They take no search. */
function whyNotSend(yard: Yard, carId: CarId, trackId: TrackId): Obstacle[] {
  if (carId !== LOCO && trackOf(yard.layout, trackId).keepClear)
    return [{ kind: 'keep-clear', trackId, carIds: [carId] }];
  return findObstacles(jobOf(yard, carId, trackId));
}

/**
 * The fewest moves that leave a car on a track with the locomotive free to drive away, or that bring
 * the locomotive itself there. Of those it prefers plans that disturb few other cars, above all those
 * that meet the yard's `targets`.
 */
export function* sendCar(
  yard: Yard & Partial<Job>,
  carId: CarId,
  trackId: TrackId,
): Generator<Answer, Answer, void> {
  const aim = { ...yard, targets: yard.targets ?? [] };
  function fondnessOf(other: CarId): number {
    const target = targetsByCar(aim.targets).get(other);
    return other === carId ? 0 : target && isMet(aim, target) ? FONDNESS.settled : FONDNESS.other;
  }
  const errand: Errand = {
    ...(carId === LOCO
      ? { mayEndOn: (id) => id === trackId, frontOn: () => undefined }
      : findGetaway(yard, trackId)),
    isGetaway: true,
    fondnessOf,
  };
  const search = solve(jobOf(yard, carId, trackId), {
    findObstacles: () => whyNotSend(yard, carId, trackId),
    makeModel: (job) => makeModel(job, errand),
  });
  for (let slices = 0; ;) {
    const { done, value } = search.next();
    if (done || (hasPlan(value) && ++slices > SLICES_TO_PROVE)) return value;
    yield value;
  }
}
