import { asSeen, opposite, type Join, type Layout, type Side, type TrackId } from '../layout';

type Ends = Record<Side, TrackId[]>;

const BUFFERS: Ends = { left: [], right: [] };
const endsByJoins = new WeakMap<readonly Join[], Map<TrackId, Ends>>();

function indexEnds(joins: readonly Join[]): Map<TrackId, Ends> {
  const ends = new Map<TrackId, Ends>();
  for (const join of joins) {
    for (const side of ['left', 'right'] as const) {
      const trackId = join[opposite(side)];
      if (!ends.has(trackId)) ends.set(trackId, { left: [], right: [] });
      ends.get(trackId)![side].push(join[side]);
    }
  }
  endsByJoins.set(joins, ends);
  return ends;
}

/** The tracks that one end of a track leads to. With none, that end is a buffer. */
export function joinedAt(
  { joins = [] }: Pick<Layout, 'joins'>,
  trackId: TrackId,
  side: Side,
): readonly TrackId[] {
  const ends = endsByJoins.get(joins) ?? indexEnds(joins);
  return (ends.get(trackId) ?? BUFFERS)[side];
}

/** Every track that can be driven to from this one, in any number of moves, itself included. */
export function tracksLinkedTo(layout: Layout, trackId: TrackId): Set<TrackId> {
  const linked = new Set([trackId]);
  for (const id of linked) {
    for (const side of ['left', 'right'] as const)
      for (const next of joinedAt(layout, id, side)) linked.add(next);
  }
  return linked;
}

const mainParts = new WeakMap<Layout, Set<TrackId>>();

function findMainPart(layout: Layout): Set<TrackId> {
  const seen = new Set<TrackId>();
  let largest = new Set<TrackId>();
  for (const { id } of layout.tracks) {
    if (seen.has(id)) continue;
    const part = tracksLinkedTo(layout, id);
    part.forEach((linked) => seen.add(linked));
    if (part.size > largest.size) largest = part;
  }
  mainParts.set(layout, largest);
  return largest;
}

/** Whether the track belongs to the largest group of joined tracks. */
export const isInReach = (layout: Layout, trackId: TrackId): boolean =>
  (mainParts.get(layout) ?? findMainPart(layout)).has(trackId);

export function openEndOf(layout: Layout, trackId: TrackId): Side | null {
  const isOpen = (side: Side): boolean => joinedAt(layout, trackId, side).length > 0;
  if (isOpen('left') === isOpen('right')) return null;
  return isOpen('left') ? 'left' : 'right';
}

/** Where a new order counts from: a dead end's open end, and otherwise the left as it is seen. */
export const firstEndOf = (layout: Layout, trackId: TrackId): Side =>
  openEndOf(layout, trackId) ?? asSeen(layout, 'left');
