import { Pen } from './pen';
import { HEIGHT, runningGear, SILHOUETTES } from './silhouettes';

/** Path data for each coat, to follow a move to the vehicle's left end, on the rail. */
export type CarShape = Record<'body' | 'shade' | 'bold' | 'gear', string>;

/** In points. A narrower or lower vehicle is a bare block. */
const LEAST = { width: 12, height: 9 };
/** In units. A shorter vehicle is drawn lower, so that its marks still fit. */
const SHORTEST = 19;
/** In units, at each end: room for a coupler, and for the body's edge. */
const GAP = 1.2;
/** Zooming passes through any number of sizes. */
const MOST_KEPT = 600;

function draw(kind: keyof typeof SILHOUETTES, width: number, height: number): CarShape {
  const isBlock = width < LEAST.width || height < LEAST.height;
  const unit = Math.min(height / HEIGHT, isBlock ? Infinity : width / SHORTEST);
  const pen = (): Pen => new Pen(unit, width / 2);
  const pens = { body: pen(), shade: pen(), bold: pen(), gear: pen() };
  if (isBlock) pens.body.box(0, (width * 0.86) / unit, 0, HEIGHT * 0.9);
  else {
    const sketch = { ...pens, end: width / unit / 2 - GAP, isLarge: unit >= 1.4 };
    runningGear(sketch);
    SILHOUETTES[kind](sketch);
  }
  return { body: pens.body.d, shade: pens.shade.d, bold: pens.bold.d, gear: pens.gear.d };
}

const shapes = new Map<string, CarShape>();

export function carShape(kind: keyof typeof SILHOUETTES, width: number, height: number): CarShape {
  const key = `${kind} ${Math.round(width * 10)} ${Math.round(height * 10)}`;
  let shape = shapes.get(key);
  if (!shape) {
    if (shapes.size >= MOST_KEPT) shapes.clear();
    shape = draw(kind, Math.round(width * 10) / 10, Math.round(height * 10) / 10);
    shapes.set(key, shape);
  }
  return shape;
}
