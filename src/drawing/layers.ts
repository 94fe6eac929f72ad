import type { CarColour, CarKind } from '@/yard/car-looks';
import { carShape } from './car-shape';
import { GEAR, PAINTS, SHADE, type Ground, type Paint } from './paints';

/** One SVG path. It has no fill or stroke but those named. */
export interface Layer {
  d: string;
  fill?: string;
  stroke?: string;
  strokeWidth?: number;
  strokeDasharray?: string;
  opacity?: number;
}

export interface Vehicle {
  /** The left end. */
  x: number;
  /** The rail that the wheels stand on. */
  y: number;
  /** The whole pitch, with the gap to the next vehicle. */
  width: number;
  height: number;
  kind?: CarKind | 'locomotive';
  colour?: CarColour;
}

const rounded = (points: number): number => Math.round(points * 100) / 100;

function append<Key>(paths: Map<Key, string>, key: Key, d: string): void {
  paths.set(key, (paths.get(key) ?? '') + d);
}

/**
 * Any number of vehicles as a few paths, from the back to the front: the running gear, one for each
 * paint, the shading, and the bold marks. Lines are as fine as the lowest vehicle needs.
 */
export function paintVehicles(vehicles: readonly Vehicle[], ground: Ground): Layer[] {
  const bodies = new Map<Paint, string>();
  const marks = new Map<string, string>();
  let [gear, shade, lowest] = ['', '', Infinity];
  for (const { x, y, width, height, kind = 'plain', colour = 'unpainted' } of vehicles) {
    const paint = PAINTS[ground][kind === 'locomotive' ? kind : colour];
    const shape = carShape(kind, width, height);
    const start = `M${rounded(x)} ${rounded(y)}`;
    append(bodies, paint, start + shape.body);
    if (shape.bold) append(marks, paint.bold, start + shape.bold);
    if (shape.gear) gear += start + shape.gear;
    if (shape.shade) shade += start + shape.shade;
    lowest = Math.min(lowest, height);
  }
  const fine = rounded(0.3 + lowest * 0.015);
  const bold = rounded(0.25 + lowest * 0.028);
  return [
    { d: gear, fill: GEAR[ground] },
    ...Array.from(bodies, ([{ body, line }, d]) => ({
      d,
      fill: body,
      stroke: line,
      strokeWidth: fine,
    })),
    { d: shade, ...SHADE },
    ...Array.from(marks, ([fill, d]) => ({ d, fill, stroke: fill, strokeWidth: bold })),
  ].filter(({ d }) => d);
}
