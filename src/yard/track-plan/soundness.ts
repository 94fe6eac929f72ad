import { hasTrack, type Join, type Layout, type TrackId } from '../layout';
import { findRepeat } from '../repeats';

/** What no editor would write, and no rule could work on. */
export type Unsoundness =
  | { kind: 'no-tracks' }
  | { kind: 'join-to-unknown' | 'joined-to-itself'; trackId: TrackId }
  | { kind: 'joined-twice'; join: Join };

const joinKey = ({ left, right }: Join): string => `${left} ${right}`;

export function findUnsoundness(layout: Layout): Unsoundness | null {
  const { joins, tracks } = layout;
  if (!joins) return null;
  if (tracks.length === 0) return { kind: 'no-tracks' };
  for (const { left, right } of joins) {
    const trackId = [left, right].find((id) => !hasTrack(layout, id));
    if (trackId !== undefined) return { kind: 'join-to-unknown', trackId };
    if (left === right) return { kind: 'joined-to-itself', trackId: left };
  }
  const join = findRepeat(joins, joinKey);
  return join ? { kind: 'joined-twice', join } : null;
}
