import type { Side, TrackId } from '@/yard/layout';
import type { Drawing, DrawnLink } from './drawing';

/** Tracks in the order of travel. The direction tells apart the two ways round an oval of two. */
export interface Line {
  tracks: readonly TrackId[];
  direction?: Side;
}

const indexes = new WeakMap<readonly DrawnLink[], Map<string, DrawnLink>>();

function linkFrom(links: readonly DrawnLink[], from: TrackId, to: TrackId): DrawnLink | undefined {
  let index = indexes.get(links);
  if (!index) {
    index = new Map(links.map((link) => [`${link.from} ${link.to}`, link]));
    indexes.set(links, index);
  }
  return index.get(`${from} ${to}`);
}

/** The links by which a train runs along a line, each turned the way that it goes. */
export const linksAlong = ({ links }: Drawing, { tracks, direction }: Line): DrawnLink[] =>
  tracks.slice(1).flatMap((to, index) => {
    const from = tracks[index]!;
    const [link, back] = [linkFrom(links, from, to), linkFrom(links, to, from)];
    if (!back || (link && direction !== 'left')) return link ?? [];
    return { ...back, from, to, corners: [...back.corners].reverse() };
  });
