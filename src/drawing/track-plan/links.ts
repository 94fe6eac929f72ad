import { asSeen, type Layout, type Side, type TrackId } from '@/yard/layout';
import type { Point } from '../box';
import type { DrawnLink, DrawnTrack } from '../drawing';
import type { Sizes } from '../sizes';
import type { Cell, Way } from './arrange';
import { keyOf, type Grid, type Hop } from './gutters';
import { turnoutWidthOf, turnWidthOf, type Span } from './widths';

/** Where the grid lies in the drawing. */
interface Frame {
  grid: Grid;
  sizes: Sizes;
  columns: readonly Span[];
  width: number;
  /** Each row's rail. */
  ys: readonly number[];
}

/** How far a turnout's curve runs along the level. */
const easingOf = (sizes: Sizes): number => 0.34 * turnoutWidthOf(sizes);

function slope({ grid, sizes, columns, ys }: Frame, left: Cell, right: Cell): Point[] {
  if (left.row === right.row) return [];
  const gutter = grid.gutters[right.column]!;

  const inset = (turns: readonly Hop[]): number =>
    turns.length * turnWidthOf(sizes) + easingOf(sizes);
  const start = columns[left.column]!.right + inset(gutter.turns.left);
  const end = columns[right.column]!.left - inset(gutter.turns.right);
  const { from, to } = gutter.ladders.get(keyOf({ from: left.row, to: right.row }))!;
  return [left, right].map(({ row }) => ({
    x: start + ((end - start) * (ys[row]! - ys[from]!)) / (ys[to]! - ys[from]!),
    y: ys[row]!,
  }));
}

/** An oval's turn, beyond the `right` of a column or before its left. */
function turn({ grid, sizes, columns, ys }: Frame, a: Cell, b: Cell, isRight: boolean): Point[] {
  const { left, right } = columns[a.column]!;
  const { turns } = grid.gutters[a.column + Number(isRight)]!;
  const nested = turns[isRight ? 'left' : 'right'].findIndex(
    ({ from, to }) => from === a.row && to === b.row,
  );
  const out = (nested + 1) * turnWidthOf(sizes);
  return [a, b].map(({ row }) => ({ x: isRight ? right + out : left - out, y: ys[row]! }));
}

/** The corners of a link between its two tracks' ends. All of them lie between the columns. */
const bendsOf = (frame: Frame, { cells }: Way): Point[] =>
  cells.slice(1).flatMap((cell, index) => {
    const last = cells[index]!;
    if (last.column === cell.column) return turn(frame, last, cell, index === 0);
    return last.column < cell.column
      ? slope(frame, last, cell)
      : slope(frame, cell, last).reverse();
  });

function drawLinks(layout: Layout, frame: Frame, tracks: readonly DrawnTrack[]): DrawnLink[] {
  const { grid, sizes, width } = frame;
  const rails = new Map(tracks.map(({ id, rail }) => [id, rail]));
  function endOf(id: TrackId, side: Side): Point {
    const rail = rails.get(id)!;
    return { x: rail[asSeen(layout, side)], y: rail.y };
  }
  const seen = ({ x, y }: Point): Point => ({ x: layout.isFlipped ? width - x : x, y });
  const easing = { level: easingOf(sizes), slope: 3 * easingOf(sizes) };
  return grid.ways.map((way) => {
    const { left: from, right: to } = way.join;
    const corners = [endOf(from, 'right'), ...bendsOf(frame, way).map(seen), endOf(to, 'left')];
    return { from, to, corners, easing };
  });
}

const lastDrawn = new WeakMap<
  Sizes,
  { layout: Layout; grid: Grid; xs: number[]; links: DrawnLink[] }
>();

/** Every join's link. Few moves shift a rail, so the links are usually those of the last drawing. */
export function linksOf(layout: Layout, frame: Frame, tracks: readonly DrawnTrack[]): DrawnLink[] {
  const { grid, sizes, columns } = frame;
  const xs: number[] = [];
  for (const { left, right } of [...columns, ...tracks.map(({ rail }) => rail)])
    xs.push(left, right);
  const last = lastDrawn.get(sizes);
  if (last?.layout === layout && last.grid === grid && last.xs.every((x, at) => x === xs[at]))
    return last.links;
  const links = drawLinks(layout, frame, tracks);
  lastDrawn.set(sizes, { layout, grid, xs, links });
  return links;
}
