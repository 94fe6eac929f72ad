import type { TrackId } from '@/yard/layout';
import { clamp } from '../box';
import type { Sizes } from '../sizes';
import type { Grid, Gutter } from './gutters';
import { squeezeOf } from './load';

/** How wide a track would like to be, and how narrow it can be. */
export interface Demand {
  id: TrackId;
  railWidth: number;
  plateWidth: number;
  least: number;
}

export interface Span {
  left: number;
  right: number;
}

export interface Widths {
  columns: Span[];
  width: number;
  /** The share of what they wanted that the tracks got. */
  share: number;
  /** What it would take to give them all of it. */
  wantedWidth: number;
}

const HALVINGS = 7;

/** The room for one of an oval's turns. */
export const turnWidthOf = ({ curve }: Sizes): number => 1.5 * curve;

/** The least room for a turnout. */
export const turnoutWidthOf = (sizes: Sizes): number =>
  sizes.text > 0 ? clamp(0.8 * sizes.pitch * squeezeOf(sizes), 24, 56) : 0.9 * sizes.pitch;

/** A ladder gets more room than a turnout, so that it leans. */
function gutterWidth(gutter: Gutter, sizes: Sizes, share: number): number {
  const { left, right } = gutter.turns;
  const { rise } = gutter;
  const turnouts = rise === 0 ? 0.4 : 1 + share ** 3 * Math.min(2, 0.3 * (rise - 1));
  return turnouts * turnoutWidthOf(sizes) + (left.length + right.length) * turnWidthOf(sizes);
}

const sum = (values: readonly number[]): number => values.reduce((a, b) => a + b, 0);

/** The widths of gutter 0, column 0, gutter 1 and so on. */
function stripsFor(grid: Grid, demands: readonly Demand[], sizes: Sizes, share: number): number[] {
  const strips = grid.gutters.flatMap((gutter, index) => {
    const { left, right } = gutter.turns;
    const edge = sizes.margin + sizes.railWidth + (left.length + right.length) * turnWidthOf(sizes);
    if (index === grid.columnCount) return edge;
    return [index === 0 ? edge : gutterWidth(gutter, sizes, share), 0];
  });
  // Plates give way only once the cars have.
  const plateShare = Math.min(1, share / squeezeOf(sizes));
  // Tracks that have only their own column come first, since the others may then need no more.
  for (const isWide of [false, true]) {
    for (const { id, railWidth, plateWidth, least } of demands) {
      const { first, last } = grid.reaches.get(id)!;
      if (first < last !== isWide) continue;
      const room = sum(strips.slice(2 * first + 1, 2 * last + 2));
      const lacks = Math.max(least, railWidth * share, plateWidth * plateShare) - room;
      if (lacks > 0) strips[2 * grid.cells.get(id)!.column + 1]! += lacks;
    }
  }
  return strips;
}

/** Spare room eases the turnouts first, and the columns share the rest. */
function spread(strips: readonly number[], grid: Grid, spare: number, most: number): number[] {
  const isSloped = grid.gutters.map(({ rise }) => rise > 0);
  const slopedCount = isSloped.filter(Boolean).length;
  const eased = Math.min(most, spare / (slopedCount || 1));
  const widened = (spare - eased * slopedCount) / grid.columnCount;
  return strips.map((strip, at) => strip + (at % 2 ? widened : isSloped[at / 2] ? eased : 0));
}

/** Shares out the room. Where even the least will not fit, the drawing pans, and nothing is cramped. */
export function widthsOf(grid: Grid, demands: readonly Demand[], sizes: Sizes): Widths {
  const room = sizes.width * Math.max(1, sizes.zoom);
  const at = (share: number): number[] => stripsFor(grid, demands, sizes, share);
  let [share, strips] = [1, at(1)];
  const wantedWidth = sum(strips);
  if (wantedWidth > room && sum(at(0)) <= room) {
    share = 0;
    for (let step = 1; step <= HALVINGS; step++)
      if (sum(at(share + 2 ** -step)) <= room) share += 2 ** -step;
    strips = at(share);
  }
  const spare = room - sum(strips);
  if (spare > 0) strips = spread(strips, grid, spare, turnoutWidthOf(sizes));
  let x = 0;
  const edges = strips.map((strip) => (x += strip));
  const columns = Array.from({ length: grid.columnCount }, (_, column) => ({
    left: edges[2 * column]!,
    right: edges[2 * column + 1]!,
  }));
  return { columns, width: spare >= 0 ? room : Math.ceil(x), share, wantedWidth };
}
