import type { LucideIconData, LucideIconNode } from '@lucide/icons';

function roundedBox(x: number, y: number, width: number, height: number, radius: number): string {
  const corner = (dx: number, dy: number): string =>
    `a${radius} ${radius} 0 0 1 ${dx * radius} ${dy * radius}`;
  const [across, down] = [width - 2 * radius, height - 2 * radius];
  const right = `h${across}${corner(1, 1)}v${down}${corner(-1, 1)}`;
  const left = `h${-across}${corner(-1, -1)}v${-down}${corner(1, -1)}`;
  return `M${x + radius} ${y}${right}${left}z`;
}

function pathOf([shape, attributes]: LucideIconNode): string {
  const { d, x = 0, y = 0, width, height, rx = 0, cx, cy, r, x1, y1, x2, y2 } = attributes;
  switch (shape) {
    // It may begin with a relative move, which must not count from the shape before.
    case 'path':
      return `M0 0${d}`;
    case 'line':
      return `M${x1} ${y1}L${x2} ${y2}`;
    case 'rect':
      return roundedBox(+x, +y, +width, +height, +rx);
    case 'circle':
      return roundedBox(cx - r, cy - r, 2 * r, 2 * r, +r);
    default:
      throw new Error(`An icon has a ${shape}, which cannot be made into a path yet`);
  }
}

/** All of an icon's shapes as one SVG path, since each element costs more than its drawing. */
export const outlineOf = ({ node }: LucideIconData): string => node.map(pathOf).join('');
