import { shortLabelsOf } from '@/wording/short-labels';
import { carOf, spaceFor, type CarId, type Layout } from '@/yard/layout';
import type { Box, Point } from './box';
import type { DrawnCar } from './drawing';
import { FONT_SIZE, type Sizes } from './sizes';
import { sizeToFit, textWidth } from './text-width';

/** Keeps neighbours' captions apart. */
const CAPTION_GAP = 3;
/** A label is shown whole only where it can be read with ease. */
const WHOLE_LABEL_SIZE = 9;
/** A length that was mistyped must not push every other car out of sight. */
const WIDEST_CAR = 320;

/** A car with its left end at `x`. It is wider than its scale only for a finger or its caption. */
export function drawCar(layout: Layout, id: CarId, { x, y }: Point, sizes: Sizes): DrawnCar {
  const car = carOf(layout, id);
  const { scale, leastCarWidth, carHeight: height, text } = sizes;
  const { label, kind, colour } = car;
  const scaled = Math.min(WIDEST_CAR, spaceFor(car) * scale);
  if (text === 0)
    return { id, x, y, width: scaled, height, kind, colour, caption: '', captionSize: 0 };

  const ending = shortLabelsOf(layout.cars).get(id) ?? label;
  const least = FONT_SIZE.leastCaption * text;
  const width = Math.round(Math.max(leastCarWidth, scaled, textWidth(ending, least) + CAPTION_GAP));
  const room = width - CAPTION_GAP;
  const caption = textWidth(label, WHOLE_LABEL_SIZE * text) <= room ? label : ending;
  const captionSize = sizeToFit(caption, FONT_SIZE.caption * text, room);
  return { id, x, y, width, height, kind, colour, caption, captionSize };
}

/** Coupled cars, from `start` to the right. */
export function drawCut(
  layout: Layout,
  carIds: readonly CarId[],
  start: Point,
  sizes: Sizes,
): DrawnCar[] {
  let { x } = start;
  return carIds.map((id) => {
    const car = drawCar(layout, id, { x, y: start.y }, sizes);
    x += car.width;
    return car;
  });
}

/** Round cars that are listed in reading order, with their badges and captions. */
export function boxOfCars(cars: readonly DrawnCar[], sizes: Sizes): Box {
  const first = cars[0]!;
  const last = cars[cars.length - 1]!;
  const right = Math.max(...cars.map(({ x, width }) => x + width));
  const above = sizes.badgeHeight + first.height;
  return {
    x: first.x,
    y: first.y - above,
    width: right - first.x,
    height: last.y - first.y + above + sizes.captionHeight,
  };
}

/** The unbroken runs of cars that are among `carIds`. */
export function runsOf(cars: readonly DrawnCar[], carIds: ReadonlySet<CarId>): DrawnCar[][] {
  const runs: DrawnCar[][] = [];
  cars.forEach((car, index) => {
    if (!carIds.has(car.id)) return;
    const ahead = cars[index - 1];
    if (ahead && ahead.y === car.y && carIds.has(ahead.id)) runs[runs.length - 1]!.push(car);
    else runs.push([car]);
  });
  return runs;
}
