import { LOCO, type Layout, type TrackId } from '@/yard/layout';
import { positionOf, type Yard } from '@/yard/state';
import { joinedAt } from '@/yard/track-plan/joins';
import type { Errand } from './errand';
import { SIDES } from './yard';

/** The groups that the tracks joined to one fall into when that one is blocked. */
function splitAt(layout: Layout, blocked: TrackId): Set<TrackId>[] {
  const neighbours = (id: TrackId): TrackId[] =>
    SIDES.flatMap((side) => joinedAt(layout, id, side));
  const parts: Set<TrackId>[] = [];
  for (const first of neighbours(blocked)) {
    if (parts.some((part) => part.has(first))) continue;
    const part = new Set([first]);
    for (const id of part) for (const next of neighbours(id)) if (next !== blocked) part.add(next);
    parts.push(part);
  }
  return parts;
}

/**
 * Where the locomotive is free to drive away from a car on this track: anywhere but between the car
 * and a buffer, be that on this track or on plain track beyond it. It may stay on the side that it is on.
 */
export function findGetaway(
  { layout, state }: Yard,
  trackId: TrackId,
): Pick<Errand, 'mayEndOn' | 'frontOn'> {
  const start = positionOf(state, LOCO)!.trackId;
  const isStub = (part: Set<TrackId>): boolean => {
    const ends = [...part].flatMap((id) => SIDES.map((side) => joinedAt(layout, id, side)));
    return ends.every(({ length }) => length <= 1) && ends.some(({ length }) => length === 0);
  };
  const parts = splitAt(layout, trackId);
  const open = parts.every(isStub)
    ? parts
    : parts.filter((part) => part.has(start) || !isStub(part));
  const isOpen = (id: TrackId): boolean => open.some((part) => part.has(id));
  const exits = SIDES.filter((side) => joinedAt(layout, trackId, side).some(isOpen));
  return {
    mayEndOn: (id) => id === trackId || isOpen(id) || !parts.some((part) => part.has(id)),
    frontOn: (id) => (id === trackId && exits.length === 1 ? exits[0] : undefined),
  };
}
