/** Where the locomotive of a track plan ends. */
import { hasTrack, LOCO, trackOf, type Layout, type TrackId } from '../layout';
import { positionOf } from '../state';
import { anywhereOn, countedFrom, isPlain, targetsByCar, type Target } from '../target';
import { frontOfTrain } from './blocks';
import type { Setup } from './setup';

export const isKeptClear = (layout: Layout, trackId: TrackId): boolean =>
  hasTrack(layout, trackId) && trackOf(layout, trackId).keepClear === true;

/** The first track that cars are sent to and may not be left on. The locomotive must end with them. */
export const trackOfLeavingTrain = (layout: Layout, { targets }: Setup): TrackId | undefined =>
  targets.find(({ carId, trackId }) => carId !== LOCO && isKeptClear(layout, trackId))?.trackId;

/** Unless the user sends it elsewhere, it ends with the train that it makes up, or where it starts. */
export function usualEndOf(layout: Layout, setup: Setup): TrackId | undefined {
  const home = positionOf(setup.start, LOCO)?.trackId;
  if (home === undefined) return undefined;
  const trains = new Set(setup.targets.flatMap(({ block, trackId }) => (block ? trackId : [])));
  const blocked = [home, ...layout.tracks.map(({ id }) => id)].find((id) => trains.has(id));
  return trackOfLeavingTrain(layout, setup) ?? blocked ?? home;
}

export const isUsualEnd = (layout: Layout, setup: Setup, target: Target): boolean =>
  target.carId === LOCO && isPlain(target) && target.trackId === usualEndOf(layout, setup);

/** None where it may end anywhere, or is not among the cars. */
export function locoTargetOf(layout: Layout, setup: Setup): Target | undefined {
  const asked = targetsByCar(setup.targets).get(LOCO);
  const usual = (setup.locoAnywhere ? trackOfLeavingTrain : usualEndOf)(layout, setup);
  const trackId = asked?.trackId ?? usual;
  if (trackId === undefined) return undefined;
  const front = frontOfTrain(setup.targets, trackId);
  const plain = anywhereOn(trackId, LOCO);
  return front ? { ...plain, order: 1, ...countedFrom(front) } : (asked ?? plain);
}

/** Where the locomotive is bound instead, if that keeps cars from ending on this track. */
export function whyNotWithLoco(
  layout: Layout,
  setup: Setup,
  trackId: TrackId,
): TrackId | undefined {
  const bound =
    targetsByCar(setup.targets).get(LOCO)?.trackId ?? trackOfLeavingTrain(layout, setup);
  return isKeptClear(layout, trackId) && bound !== trackId ? bound : undefined;
}
