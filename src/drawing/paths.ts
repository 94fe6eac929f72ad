import type { Box, Point } from './box';
import type { DrawnLink, DrawnTrack, Rail } from './drawing';

const round = (value: number): number => Math.round(value * 10) / 10;
const pair = ({ x, y }: Point): string => `${round(x)} ${round(y)}`;
export const distance = (a: Point, b: Point): number => Math.hypot(b.x - a.x, b.y - a.y);

/** The point `length` from `corner` on the way to `other`, and no more than a share of that way. */
function towards(corner: Point, other: Point, length: number, mostShare = 0.5): Point {
  const share = Math.min(mostShare, length / (distance(corner, other) || 1));
  return { x: corner.x + (other.x - corner.x) * share, y: corner.y + (other.y - corner.y) * share };
}

export function pathOfLink(link: Pick<DrawnLink, 'corners' | 'easing'>, radius: number): string {
  const { corners, easing } = link;
  function curveEnd(corner: Point, other: Point): Point {
    if (!easing) return towards(corner, other, radius);
    const isLevel = corner.y === other.y;
    return towards(corner, other, isLevel ? easing.level : easing.slope, isLevel ? 1 : 0.5);
  }
  const parts = corners.map((corner, index) => {
    const [before, after] = [corners[index - 1], corners[index + 1]];
    if (!before || !after) return `${before ? 'L' : 'M'}${pair(corner)}`;
    return `L${pair(curveEnd(corner, before))}Q${pair(corner)} ${pair(curveEnd(corner, after))}`;
  });
  return parts.join('');
}

/** A second stroke under a heavy rail, or slanting ones across a hatched rail. */
function pathOfLook({ left, right, y, look }: Rail, railWidth: number): string {
  if (!look) return '';
  if (look === 'heavy') return `M${pair({ x: left, y: y + 0.95 * railWidth })}H${round(right)}`;
  const size = round(4 * railWidth);
  const count = Math.max(1, Math.round((right - left) / (1.5 * size)));
  const gap = round((right - left - size) / count - size);
  const hatch = `l${size} ${-size}m${gap} ${size}`;
  return `M${pair({ x: left, y: y + size / 2 })}${hatch.repeat(count + 1)}`;
}

/** A rail that is drawn short is broken before its end, or else runs on with no buffer. */
export function pathOfTrack({ rail, buffers, cars }: DrawnTrack, railWidth: number): string {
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
  return `M${pair({ x: left, y })}${line}${stops.join('')}${pathOfLook(rail, railWidth)}`;
}

/** An arrowhead half way along a link's first slope, or along the link if it is level. */
export function pathOfArrow({ corners }: DrawnLink, size: number): string {
  const at = corners.length > 2 ? 1 : 0;
  const [from, to] = [corners[at]!, corners[at + 1]!];
  const tip = towards(from, to, (distance(from, to) + size) / 2, 1);
  const heading = Math.atan2(to.y - from.y, to.x - from.x);
  const [one, other] = [-0.6, 0.6].map((spread) => ({
    x: tip.x - size * Math.cos(heading + spread),
    y: tip.y - size * Math.sin(heading + spread),
  }));
  return `M${pair(one!)}L${pair(tip)}L${pair(other!)}z`;
}

export const pathOfBox = ({ width, height, ...corner }: Box): string =>
  `M${pair(corner)}h${round(width)}v${round(height)}h${round(-width)}z`;

export function boxOfLink({ corners }: DrawnLink): Box {
  const [xs, ys] = [corners.map(({ x }) => x), corners.map(({ y }) => y)];
  const [x, y] = [Math.min(...xs), Math.min(...ys)];
  return { x, y, width: Math.max(...xs) - x, height: Math.max(...ys) - y };
}
