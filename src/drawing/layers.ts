import type { CarColour, CarKind } from '@/yard/car-looks';
import { PAINTS, type Ground } from './paints';

/** One SVG path. It has no fill or stroke but those named. */
export interface Layer {
  d: string;
  fill?: string;
  stroke?: string;
  strokeWidth?: number;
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

/** Any number of vehicles as a few paths, from the back to the front. */
export function paintVehicles(vehicles: readonly Vehicle[], ground: Ground): Layer[] {
  const bodies = new Map<string, string>();
  for (const { x, y, width, height, colour } of vehicles) {
    const fill = PAINTS[colour ?? 'none'];
    const block = `M${x + width * 0.04} ${y}v${-height}h${width * 0.92}v${height}z`;
    bodies.set(fill, (bodies.get(fill) ?? '') + block);
  }
  const stroke = ground === 'dark' ? '#ADB3BB' : '#1C2024';
  return Array.from(bodies, ([fill, d]) => ({ d, fill, stroke, strokeWidth: 0.5 }));
}
