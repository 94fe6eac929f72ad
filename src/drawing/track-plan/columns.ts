import type { Join, TrackId } from '@/yard/layout';

export interface Columns {
  columnOf: ReadonlyMap<TrackId, number>;
  /** The joins that close an oval, and so lead back to the left. */
  closing: ReadonlySet<Join>;
}

type Neighbours = ReadonlyMap<TrackId, TrackId[]>;

function leadsTo(rights: Neighbours, from: TrackId, to: TrackId): boolean {
  const reached = new Set([from]);
  for (const id of reached) for (const next of rights.get(id)!) reached.add(next);
  return reached.has(to);
}

/** Each track after all that lead to it. */
function fromLeftToRight(lefts: Neighbours): TrackId[] {
  const listed = new Set<TrackId>();
  function list(id: TrackId): void {
    if (listed.has(id)) return;
    lefts.get(id)!.forEach(list);
    listed.add(id);
  }
  for (const id of lefts.keys()) list(id);
  return [...listed];
}

/** Moves each part that hangs on by long joins alone, as a trailing spur may, up to its turnout. */
function closeGaps(columnOf: Map<TrackId, number>, lefts: Neighbours, rights: Neighbours): void {
  const gapOf = (a: TrackId, b: TrackId): number =>
    Math.abs(columnOf.get(a)! - columnOf.get(b)!) - 1;
  const sources = [...lefts.keys()].filter((id) => lefts.get(id)!.length === 0);
  for (const source of sources.reverse()) {
    const part = new Set([source]);
    for (const id of part)
      for (const next of [...lefts.get(id)!, ...rights.get(id)!])
        if (gapOf(id, next) === 0) part.add(next);
    let gap = Infinity;
    for (const id of part)
      for (const next of rights.get(id)!) if (!part.has(next)) gap = Math.min(gap, gapOf(id, next));
    if (gap < Infinity) for (const id of part) columnOf.set(id, columnOf.get(id)! + gap);
  }
}

/** Puts each track to the right of those that lead to it, with joins as short as may be. */
export function columnsOf(trackIds: readonly TrackId[], joins: readonly Join[]): Columns {
  const none = (): Neighbours => new Map(trackIds.map((id) => [id, []]));
  const [lefts, rights] = [none(), none()];
  const closing = new Set<Join>();
  for (const join of joins) {
    if (leadsTo(rights, join.right, join.left)) closing.add(join);
    else {
      rights.get(join.left)!.push(join.right);
      lefts.get(join.right)!.push(join.left);
    }
  }

  const columnOf = new Map<TrackId, number>();
  const columnsAt = (end: Neighbours, id: TrackId): number[] =>
    end.get(id)!.map((other) => columnOf.get(other)!);
  const listed = fromLeftToRight(lefts);
  for (const id of listed) columnOf.set(id, Math.max(-1, ...columnsAt(lefts, id)) + 1);

  closeGaps(columnOf, lefts, rights);
  for (const id of listed.reverse()) {
    if (rights.get(id)!.length > lefts.get(id)!.length)
      columnOf.set(id, Math.min(...columnsAt(rights, id)) - 1);
  }
  return { columnOf, closing };
}
