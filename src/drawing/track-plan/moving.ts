import type { TrackId } from '@/yard/layout';
import { arrange, arrangementOf, type Arrangement } from './arrange';
import { graphOf, walk, type Shape } from './graph';

type Rows = ReadonlyMap<TrackId, number>;

const rowsOf = ({ cells }: Pick<Arrangement, 'cells'>): Map<TrackId, number> =>
  new Map(Array.from(cells, ([id, { row }]) => [id, row]));

const withRows = <Plan extends Shape>(plan: Plan, rows: Rows): Plan => ({
  ...plan,
  tracks: plan.tracks.map(({ row: _, ...track }) =>
    rows.has(track.id) ? { ...track, row: rows.get(track.id) } : track,
  ),
});

/** The tracks that are joined to each other, group by group. */
function groupsOf(shape: Shape): TrackId[][] {
  const groups: TrackId[][] = [];
  for (const [{ trackId }, from] of walk(graphOf(shape).nodes, () => 0)) {
    if (!from) groups.push([]);
    if (trackId !== undefined) groups[groups.length - 1]!.push(trackId);
  }
  return groups;
}

/** Where groups have been joined, only the largest stays put. A track that stays alone goes under the rest. */
function rowsToKeep(before: Shape, after: Shape): Rows {
  const rows = rowsOf(arrangementOf(before));
  const earlier = groupsOf(before).sort((a, b) => b.length - a.length);
  const kept = groupsOf(after).flatMap((group) => {
    const members = new Set(group);
    const largest = earlier.find((old) => old.some((id) => members.has(id))) ?? [];
    return largest.length > 1 ? largest.filter((id) => members.has(id)) : [];
  });
  return new Map(kept.map((id) => [id, rows.get(id)!]));
}

/**
 * An edited plan with a row for each track. Tracks stay where they were drawn, unless moving them
 * undoes a crossing that this edit made.
 */
export function withRowsKept<Plan extends Shape>(before: Shape, after: Plan): Plan {
  const kept = withRows(after, rowsToKeep(before, after));
  const still = arrange(kept);
  const moved = still.crossings > arrangementOf(before).crossings ? arrange(kept, true) : still;
  return withRows(after, rowsOf(moved.crossings < still.crossings ? moved : still));
}

/** A row that only links pass through may not take a track, so it tries the next ones too. */
const STRIDES = [1, 2, 3];

/** A track that is in the way changes places, unless it is on a straight line, which is passed instead. */
function rowsAfterMove({ cells, ways }: Arrangement, trackId: TrackId, by: number): Rows {
  const { column, row } = cells.get(trackId)!;
  const rows = rowsOf({ cells });
  const trackIn = (wanted: number): TrackId | undefined =>
    [...cells].find(([, cell]) => cell.column === column && cell.row === wanted)?.[0];
  const other = trackIn(row + by);
  if (other === undefined) return rows.set(trackId, row + by);
  const isOnLine = ways.some(
    ({ join: { left, right }, isClosing }) =>
      !isClosing && (left === other || right === other) && rows.get(left) === rows.get(right),
  );
  if (!isOnLine) return rows.set(trackId, row + by).set(other, row);
  const way = Math.sign(by);
  const beyond = row + by + way;
  if (trackIn(beyond) !== undefined)
    for (const [id, cell] of cells)
      if (way * (cell.row - beyond) >= 0) rows.set(id, cell.row + way);
  return rows.set(trackId, beyond);
}

/** The track moved up (-1) or down (1). The same plan if it cannot go. */
export function withTrackMoved<Plan extends Shape>(plan: Plan, trackId: TrackId, by: -1 | 1): Plan {
  const now = arrangementOf(plan);
  for (const stride of STRIDES) {
    const moved = rowsOf(arrange(withRows(plan, rowsAfterMove(now, trackId, by * stride))));
    if ([...moved].some(([id, to]) => to !== now.cells.get(id)!.row)) return withRows(plan, moved);
  }
  return plan;
}

/** A track that has the top or the bottom row to itself can go no further. */
export function canMoveTrack(plan: Shape, trackId: TrackId, by: -1 | 1): boolean {
  const { cells } = arrangementOf(plan);
  const { row } = cells.get(trackId)!;
  return [...cells].some(([id, cell]) => id !== trackId && by * (cell.row - row) >= 0);
}
