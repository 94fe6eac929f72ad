import type { TrackId } from '@/yard/layout';
import type { Arrangement, Cell } from './arrange';

/** A link's way between two rows. A slope's `from` is on the left. */
export interface Hop {
  from: number;
  to: number;
}

/** What lies between two columns. Gutter 0 is to the left of the first. */
export interface Gutter {
  slopes: Hop[];
  /** For each slope, by `keyOf`, the one whose line it follows. */
  ladders: Map<string, Hop>;
  /** The most rows that a slope crosses. */
  rise: number;
  /** Where ovals turn back: at the gutter's left side, and at its right. The shortest come first. */
  turns: Record<'left' | 'right', Hop[]>;
}

/** The columns that a track may take. A dead end runs on past its own where nothing is in its way. */
export interface Reach {
  first: number;
  last: number;
}

export interface Grid extends Arrangement {
  gutters: readonly Gutter[];
  reaches: ReadonlyMap<TrackId, Reach>;
}

const riseOf = ({ from, to }: Hop): number => Math.abs(to - from);

export const keyOf = ({ from, to }: Hop): string => `${from} ${to}`;

/** Slopes from one end, or to one, share the line of the longest, which makes a ladder of them. */
function laddersOf(slopes: readonly Hop[]): Map<string, Hop> {
  const sloping = slopes.filter((hop) => riseOf(hop) > 0).sort((a, b) => riseOf(a) - riseOf(b));
  function longestAt(end: keyof Hop): (hop: Hop) => Hop {
    const sideOf = (hop: Hop): number => 2 * hop[end] + Number(hop.to > hop.from);
    const longest = new Map(sloping.map((hop) => [sideOf(hop), hop]));
    return (hop) => longest.get(sideOf(hop))!;
  }
  const [fanOf, mergeOf] = [longestAt('from'), longestAt('to')];
  // To leave late from a row that another slope has joined would show a way that is not there.
  const joined = new Set(sloping.map(({ to }) => to));
  const lineOf = (hop: Hop): Hop =>
    fanOf(hop) !== hop || joined.has(hop.from) ? fanOf(hop) : mergeOf(hop);
  return new Map(sloping.map((hop) => [keyOf(hop), lineOf(hop)]));
}

function guttersOf({ ways, columnCount }: Arrangement): Gutter[] {
  const gutters = Array.from({ length: columnCount + 1 }, (): Gutter => ({
    slopes: [],
    ladders: new Map(),
    rise: 0,
    turns: { left: [], right: [] },
  }));
  for (const { cells } of ways) {
    cells.slice(1).forEach((cell, index) => {
      const last = cells[index]!;
      const [left, right] = last.column <= cell.column ? [last, cell] : [cell, last];
      const hop = { from: left.row, to: right.row };
      if (left.column < right.column) gutters[right.column]!.slopes.push(hop);
      else if (index === 0) gutters[cell.column + 1]!.turns.left.push(hop);
      else gutters[cell.column]!.turns.right.push(hop);
    });
  }
  for (const gutter of gutters) {
    const { slopes, turns } = gutter;
    for (const hops of [turns.left, turns.right]) hops.sort((a, b) => riseOf(a) - riseOf(b));
    gutter.ladders = laddersOf(slopes);
    gutter.rise = slopes.reduce((most, hop) => Math.max(most, riseOf(hop)), 0);
  }
  return gutters;
}

function reachesOf(arrangement: Arrangement, gutters: readonly Gutter[]): Map<TrackId, Reach> {
  const { cells, ways, columnCount } = arrangement;
  const indexOf = ({ column, row }: Cell): number => row * columnCount + column;
  const taken = new Set([...cells.values(), ...ways.flatMap((way) => way.cells)].map(indexOf));
  const hops = gutters.map(({ slopes, turns }) => [...slopes, ...turns.left, ...turns.right]);
  const isClear = (gutter: number, row: number): boolean =>
    hops[gutter]!.every(({ from, to }) => (row - from) * (row - to) > 0);

  function reach({ column, row }: Cell, way: 1 | -1): number {
    const next = { column: column + way, row };
    const isOpen = next.column >= 0 && next.column < columnCount && !taken.has(indexOf(next));
    if (!isOpen || !isClear(Math.max(column, next.column), row)) return column;
    taken.add(indexOf(next));
    return next.column;
  }
  return new Map(
    Array.from(cells, ([id, cell]) => [id, { first: reach(cell, -1), last: reach(cell, 1) }]),
  );
}

const grids = new WeakMap<Arrangement, Grid>();

export function gridOf(arrangement: Arrangement): Grid {
  let grid = grids.get(arrangement);
  if (!grid) {
    const gutters = guttersOf(arrangement);
    grid = { ...arrangement, gutters, reaches: reachesOf(arrangement, gutters) };
    grids.set(arrangement, grid);
  }
  return grid;
}
