import type { Layout } from '@/yard/layout';
import { usesCar, usesTrack, type Plan } from '@/yard/plan';

type Parts = readonly { id: string }[];

function missingIds(before: Parts, after: Parts): string[] {
  const kept = new Set(after.map(({ id }) => id));
  return before.map(({ id }) => id).filter((id) => !kept.has(id));
}

/** A test for plans that use a car or track that the change removes; null if it removes none. */
export function usesRemovedParts(before: Layout, after: Layout): ((plan: Plan) => boolean) | null {
  const carIds = missingIds(before.cars, after.cars);
  const trackIds = missingIds(before.tracks, after.tracks);
  if (carIds.length + trackIds.length === 0) return null;
  return (plan) =>
    carIds.some((id) => usesCar(plan, id)) || trackIds.some((id) => usesTrack(plan, id));
}
