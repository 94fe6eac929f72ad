import type { TrackId } from '@/yard/layout';
import type { Point } from './box';
import type { Drawing, DrawnCar, DrawnLink, DrawnTrack } from './drawing';
import { paintVehicles, type Layer } from './layers';
import type { Ground } from './paints';

const round = (value: number): number => Math.round(value * 10) / 10;
const pair = ({ x, y }: Point): string => `${round(x)} ${round(y)}`;

/** The point `radius` from `corner` on the way to `other`, and no further than half way. */
function towards(corner: Point, other: Point, radius: number): Point {
  const share = Math.min(0.5, radius / (Math.hypot(other.x - corner.x, other.y - corner.y) || 1));
  return { x: corner.x + (other.x - corner.x) * share, y: corner.y + (other.y - corner.y) * share };
}

function pathOfLink({ corners }: DrawnLink, radius: number): string {
  const parts = corners.map((corner, index) => {
    const [before, after] = [corners[index - 1], corners[index + 1]];
    if (!before || !after) return `${before ? 'L' : 'M'}${pair(corner)}`;
    const [into, out] = [towards(corner, before, radius), towards(corner, after, radius)];
    return `L${pair(into)}Q${pair(corner)} ${pair(out)}`;
  });
  return parts.join('');
}

/** A rail that is drawn short is broken before its end, or else runs on with no buffer. */
function pathOfTrack({ rail, buffers, cars }: DrawnTrack, railWidth: number): string {
  const { left, right, y, isShortened } = rail;
  const last = cars[cars.length - 1];
  const dash = 2 * railWidth;
  const hasBreak = isShortened && right - 4 * dash >= (last ? last.x + last.width : left);
  const stops = buffers.map((end) => {
    if (end === 'right' && isShortened && !hasBreak) return '';
    const x = end === 'left' ? left - railWidth / 2 : right + railWidth / 2;
    return `M${pair({ x, y: y + 1.2 * railWidth })}v${round(-4.4 * railWidth)}`;
  });
  const dashes = `m${round(dash)} 0h${round(dash)}`.repeat(2);
  const line = hasBreak ? `H${round(right - 4 * dash)}${dashes}` : `H${round(right)}`;
  return `M${pair({ x: left, y })}${line}${stops.join('')}`;
}

/** The links by which a train runs over these tracks, in order. */
export const linksAlong = ({ links }: Drawing, line: readonly TrackId[]): DrawnLink[] =>
  line.slice(1).flatMap((to, index) => {
    const from = line[index];
    const link = links.find((each) => each.from === from && each.to === to);
    if (link) return link;
    const back = links.find((each) => each.from === to && each.to === from);
    return back ? { from: back.to, to: back.from, corners: [...back.corners].reverse() } : [];
  });

/** Rails, turnouts and buffers as one path: all of a drawing's, or those given. */
export function paintRails(
  drawing: Drawing,
  stroke: string,
  { tracks, links }: Pick<Drawing, 'tracks' | 'links'> = drawing,
): Layer {
  const { railWidth, curve } = drawing.sizes;
  const paths = [
    ...tracks.map((track) => pathOfTrack(track, railWidth)),
    ...links.map((link) => pathOfLink(link, curve * 1.5)),
  ];
  return { d: paths.join(''), stroke, strokeWidth: railWidth };
}

/** The rails that a step runs over. Each line is one of its legs'. */
export const paintRoute = (
  drawing: Drawing,
  stroke: string,
  lines: readonly (readonly TrackId[])[],
): Layer =>
  paintRails(drawing, stroke, {
    tracks: drawing.tracks.filter(({ id }) => lines.some((line) => line.includes(id))),
    links: lines.flatMap((line) => linksAlong(drawing, line)),
  });

export const carsOf = ({ tracks }: Drawing): DrawnCar[] => tracks.flatMap(({ cars }) => cars);

/** All of a drawing but its words. */
export const paintYard = (drawing: Drawing, railColour: string, ground: Ground): Layer[] => [
  paintRails(drawing, railColour),
  ...paintVehicles([drawing.locomotive, ...carsOf(drawing)], ground),
];
