import { trackOf, type Layout, type TrackId } from '@/yard/layout';
import { clamp } from '../box';
import type { Sizes } from '../sizes';
import { arrangementOf } from './arrange';
import { gridOf, type Grid } from './gutters';

/** A plan of no more tracks is known by its shape, and so is always drawn whole. */
const TAKEN_IN_AT_A_GLANCE = 10;

/** The layout's grid, or that of some of its tracks, which keep their order. */
export function gridFor(layout: Layout, only?: readonly TrackId[]): Grid {
  const whole = arrangementOf(layout);
  if (!only || layout.tracks.length <= TAKEN_IN_AT_A_GLANCE) return gridOf(whole);
  const tracks = [...new Set(only)].map((id) => ({ id, row: whole.cells.get(id)!.row }));
  return gridOf(arrangementOf({ tracks, joins: [...layout.joins!] }));
}

/** From a rail to its plate: past the captions, and the ring that may be drawn round them. */
export const plateDownOf = ({ captionHeight, text }: Sizes): number =>
  captionHeight + 2 * Math.sign(text);

export interface Row {
  top: number;
  height: number;
  /** Its rail. */
  y: number;
}

/** Each row is as high as its tallest plate. One that only links pass through is narrow. */
export function rowsFor(layout: Layout, grid: Grid, sizes: Sizes): Row[] {
  const { text, badgeHeight, carHeight, margin, curve } = sizes;
  const lineCounts = new Map<number, number>();
  for (const [id, { row }] of grid.cells) {
    const lines = trackOf(layout, id).spots?.length ? 3 : 2;
    lineCounts.set(row, Math.max(lines, lineCounts.get(row) ?? 0));
  }
  const above = (text > 0 ? margin : sizes.plateHeight) + badgeHeight + carHeight;
  // A plan of few rows has height to spare.
  const gap = Math.round(sizes.rowGap * clamp((5 - grid.rowCount) / 3, 0.2, 1));
  let bottom = margin / 2;
  return Array.from({ length: grid.rowCount }, (_, row) => {
    const lines = lineCounts.get(row);
    const top = bottom;
    const railDown = above + (row > 0 ? gap : Math.round(gap / 3));
    const height = lines ? railDown + plateDownOf(sizes) + lines * sizes.lineHeight : 2.5 * curve;
    bottom += height;
    return { top, height, y: top + (lines ? railDown : height * 0.6) };
  });
}
