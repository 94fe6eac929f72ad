import type { TrackId } from '@/yard/layout';
import type { Millimetres } from '@/yard/length';
import type { Wish } from '@/yard/one-lead/wishes';
import type { CarClass } from './yard';

/** A track or the lead, with what must end on it. */
export interface Place {
  id: TrackId;
  index: number;
  capacity: Millimetres;
  /** Its cars at the start, from the buffer or the locomotive outwards. */
  start: CarClass[];
  wanted: number;
  wantedLength: Millimetres;
  /** Whether an order claims the position with this index, and whether a height does. */
  isClaimed: boolean[];
  isHeightClaimed: boolean[];
  lastOrder: number;
  lastHeight: number;
  /** Some of its cars have heights or turns. */
  isTallied: boolean;
  /** It has blocks, so no free car may end here. */
  isBlocked: boolean;
  /** The rank of the car that goes in first. */
  lastRank: number;
  /** The most free cars that could end here, and the length that its own cars leave. */
  spareCars: number;
  spareLength: Millimetres;
}

export const gapsOf = ({ lastOrder, lastHeight, wanted }: Place): number =>
  Math.max(0, lastOrder - wanted, lastHeight - wanted);

export function makePlace(id: TrackId, index: number, capacity: number, used: number): Place {
  return {
    id,
    index,
    capacity,
    start: [],
    wanted: 0,
    wantedLength: 0,
    isClaimed: [],
    isHeightClaimed: [],
    lastOrder: 0,
    lastHeight: 0,
    isTallied: false,
    isBlocked: false,
    lastRank: 0,
    spareCars: 0,
    // A track that was shortened under its cars may stay overfull.
    spareLength: Math.max(capacity, used),
  };
}

export function addWish(place: Place, length: Millimetres, { order, height, turn }: Wish): void {
  place.wanted++;
  place.wantedLength += length;
  place.spareLength -= length;
  if (order) place.isClaimed[order] = true;
  if (height) place.isHeightClaimed[height] = true;
  place.lastOrder = Math.max(place.lastOrder, order);
  place.lastHeight = Math.max(place.lastHeight, height);
  place.lastRank = Math.max(place.lastRank, order, height, turn?.last ?? 0);
  if (height || turn) place.isTallied = true;
  if (turn?.series === 'blocks') place.isBlocked = true;
}

/** For guesses alone: cars go in by falling rank, down to 1. 0 is at any time. */
export function rankOf({ lastRank }: Place, { order, height, turn }: Wish): number {
  const fromBase = turn ? turn.first : height;
  return fromBase ? lastRank + 1 - fromBase : order;
}
