import type { Point } from '../box';
import type { Sizes } from '../sizes';
import type { Cell, Way } from './arrange';
import { riseOf, type Grid, type Gutter, type Hop } from './gutters';
import { turnoutWidthOf, turnWidthOf, type Span } from './widths';

/** Where the grid lies in the drawing. */
export interface Frame {
  grid: Grid;
  sizes: Sizes;
  columns: readonly Span[];
  /** Each row's rail. */
  ys: readonly number[];
}

/** How far a turnout's curve runs along the level. */
export const easingOf = (sizes: Sizes): number => 0.34 * turnoutWidthOf(sizes);

/** The longest slope that leaves from this one's end, or arrives at it, on the same side of its row. */
function ladderAt(end: keyof Hop, hop: Hop, { slopes }: Gutter): Hop {
  const isAlongside = (other: Hop): boolean =>
    other[end] === hop[end] && (other.to - other.from) * (hop.to - hop.from) > 0;
  return slopes.reduce((a, b) => (isAlongside(b) && riseOf(b) > riseOf(a) ? b : a), hop);
}

/** Slopes from one end share the line of the longest, which makes a ladder of them. */
function slope({ grid, sizes, columns, ys }: Frame, left: Cell, right: Cell): Point[] {
  if (left.row === right.row) return [];
  const gutter = grid.gutters[right.column]!;
  const hop = { from: left.row, to: right.row };
  const inset = (turns: readonly Hop[]): number =>
    turns.length * turnWidthOf(sizes) + easingOf(sizes);
  const start = columns[left.column]!.right + inset(gutter.turns.left);
  const end = columns[right.column]!.left - inset(gutter.turns.right);
  const fan = ladderAt('from', hop, gutter);
  // To leave late from a row that another slope has joined would show a way that is not there.
  const isJoined = gutter.slopes.some(({ from, to }) => to === hop.from && from !== to);
  const { from, to } = fan !== hop || isJoined ? fan : ladderAt('to', hop, gutter);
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
export const bendsOf = (frame: Frame, { cells }: Way): Point[] =>
  cells.slice(1).flatMap((cell, index) => {
    const last = cells[index]!;
    if (last.column === cell.column) return turn(frame, last, cell, index === 0);
    return last.column < cell.column
      ? slope(frame, last, cell)
      : slope(frame, cell, last).reverse();
  });
