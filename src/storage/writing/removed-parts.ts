import { trackOf, type Layout } from '@/yard/layout';
import { usesCar, usesSpot, usesTrack, type Plan } from '@/yard/plan';

type Parts = readonly { id: string }[];

function missingIds(before: Parts, after: Parts): string[] {
  const kept = new Set(after.map(({ id }) => id));
  return before.map(({ id }) => id).filter((id) => !kept.has(id));
}

/** A test for plans that use a car, track or spot that the change removes; null if it removes none. */
export function usesRemovedParts(before: Layout, after: Layout): ((plan: Plan) => boolean) | null {
  const carIds = missingIds(before.cars, after.cars);
  const trackIds = missingIds(before.tracks, after.tracks);
  const spots = before.tracks.flatMap(({ id: trackId, spots }) => {
    if (!spots || trackIds.includes(trackId)) return [];
    return missingIds(spots, trackOf(after, trackId).spots ?? []).map((id) => ({ trackId, id }));
  });
  if (carIds.length + trackIds.length + spots.length === 0) return null;
  return (plan) =>
    carIds.some((id) => usesCar(plan, id)) ||
    trackIds.some((id) => usesTrack(plan, id)) ||
    spots.some(({ trackId, id }) => usesSpot(plan, trackId, id));
}
