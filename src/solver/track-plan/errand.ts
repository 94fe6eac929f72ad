import { LOCO, type CarId, type Side, type TrackId } from '@/yard/layout';
import { targetsByCar, type Job } from '@/yard/target';

/** What is asked for besides the cars' targets. */
export interface Errand {
  /** Whether the locomotive may end on this track. */
  mayEndOn(trackId: TrackId): boolean;
  /** The side on which it must then have no cars, if there is one. */
  frontOn(trackId: TrackId): Side | undefined;
  /** It only has to be able to get away, so cars with no target may stand on that side after all. */
  isGetaway: boolean;
  /** What it costs to take a car off its target, or with no target, to leave it on another track. */
  fondnessOf(carId: CarId): number;
}

const FONDNESS_FOR_TARGET = 2;

export function errandOf({ targets }: Job): Errand {
  const targetOf = targetsByCar(targets);
  const target = targetOf.get(LOCO);
  const front = target?.fromRight ? 'right' : 'left';
  return {
    mayEndOn: (trackId) => !target || target.trackId === trackId,
    frontOn: () => (target?.order ? front : undefined),
    isGetaway: false,
    fondnessOf: (carId) => (targetOf.has(carId) ? FONDNESS_FOR_TARGET : 0),
  };
}
