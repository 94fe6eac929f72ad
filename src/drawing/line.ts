import type { Side, TrackId } from '@/yard/layout';
import type { Drawing, DrawnLink } from './drawing';

/** Tracks in the order of travel. The direction tells apart the two ways round an oval of two. */
export interface Line {
  tracks: readonly TrackId[];
  direction?: Side;
}

type LinksByEnds = Map<TrackId, Map<TrackId, DrawnLink>>;

const indexes = new WeakMap<readonly DrawnLink[], LinksByEnds>();

function indexOf(links: readonly DrawnLink[]): LinksByEnds {
  const index: LinksByEnds = new Map();
  for (const link of links)
    index.set(link.from, (index.get(link.from) ?? new Map()).set(link.to, link));
  indexes.set(links, index);
  return index;
}

/** Visits each link by which a train runs along a line. */
function follow(
  { links }: Drawing,
  { tracks, direction }: Line,
  visit: (link: DrawnLink, isBack: boolean) => void,
): void {
  const index = indexes.get(links) ?? indexOf(links);
  for (let place = 1; place < tracks.length; place++) {
    const link = index.get(tracks[place - 1]!)?.get(tracks[place]!);
    const back = index.get(tracks[place]!)?.get(tracks[place - 1]!);
    if (back && (!link || direction === 'left')) visit(back, true);
    else if (link) visit(link, false);
  }
}

/** Those of a line, each turned the way that the train goes. */
export function linksAlong(drawing: Drawing, line: Line): DrawnLink[] {
  const links: DrawnLink[] = [];
  follow(drawing, line, (link, isBack) => {
    const { from, to, corners } = link;
    links.push(isBack ? { ...link, from: to, to: from, corners: [...corners].reverse() } : link);
  });
  return links;
}

/** Those of any of these lines. */
export function linksUsedBy(drawing: Drawing, lines: readonly Line[]): Set<DrawnLink> {
  const used = new Set<DrawnLink>();
  for (const line of lines) follow(drawing, line, (link) => used.add(link));
  return used;
}
