import type { TrackId } from '@/yard/layout';
import { arrange, arrangementOf, type Arrangement } from './arrange';
import { graphOf, walk, type Shape } from './graph';

type Rows = ReadonlyMap<TrackId, number>;

const rowsOf = ({ cells }: Arrangement): Map<TrackId, number> =>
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

/** The track a row up (-1) or down (1), in exchange for any track there. The same plan if it cannot go. */
export function withTrackMoved<Plan extends Shape>(plan: Plan, trackId: TrackId, by: -1 | 1): Plan {
  const now = arrangementOf(plan);
  const { column, row } = now.cells.get(trackId)!;
  for (const stride of STRIDES) {
    const rows = rowsOf(now).set(trackId, row + by * stride);
    for (const [id, cell] of now.cells)
      if (cell.column === column && cell.row === row + by * stride) rows.set(id, row);
    const moved = rowsOf(arrange(withRows(plan, rows)));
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
