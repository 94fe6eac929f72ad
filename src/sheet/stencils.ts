import { paintVehicles, type Layer, type Vehicle } from '@/drawing/layers';
import { markup, type Html } from './html';

export const path = ({
  d,
  fill = 'none',
  stroke,
  strokeWidth,
  strokeDasharray,
  opacity,
}: Layer): Html =>
  markup`<path d="${d}" fill="${fill}"${stroke !== undefined && markup` stroke="${stroke}" stroke-width="${strokeWidth ?? 1}"`}${strokeDasharray !== undefined && markup` stroke-dasharray="${strokeDasharray}"`}${opacity !== undefined && markup` opacity="${opacity}"`}/>`;

/** Keeps a long sheet small: each shape of vehicle is written once, and then referred to. */
export interface Stencils {
  draw(vehicle: Vehicle): Html;
  /** The shapes drawn so far, to go anywhere in the same document. */
  definitions(): Html;
}

export function makeStencils(): Stencils {
  const ids = new Map<string, number>();
  const shapes: Html[] = [];
  return {
    draw(vehicle) {
      const { x, y, kind, colour, width, height } = vehicle;
      const key = `${kind} ${colour} ${width} ${height}`;
      let id = ids.get(key);
      if (id === undefined) {
        ids.set(key, (id = ids.size));
        const layers = paintVehicles([{ ...vehicle, x: 0, y: 0 }], 'paper');
        shapes.push(markup`<g id="v${id}">${layers.map(path)}</g>`);
      }
      return markup`<use href="#v${id}" x="${x}" y="${y}"/>`;
    },
    definitions: () =>
      markup`<svg class="stencils" aria-hidden="true"><defs>${shapes}</defs></svg>`,
  };
}
