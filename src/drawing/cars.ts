import { shortLabelsOf } from '@/wording/short-labels';
import type { CarKind } from '@/yard/car-looks';
import { carOf, LOCO, spaceFor, type Car, type CarId, type Layout } from '@/yard/layout';
import type { Millimetres } from '@/yard/length';
import type { Box, Point } from './box';
import type { DrawnCar, Rail } from './drawing';
import { FONT_SIZE, type Sizes } from './sizes';
import { sizeToFit, textWidth } from './text-width';

/** Keeps neighbours' captions apart. */
const CAPTION_GAP = 3;
/** A label is shown whole only where it can be read with ease. */
const WHOLE_LABEL_SIZE = 9;
/** A length that was mistyped must not push every other car out of sight. */
const WIDEST_CAR = 320;

const longestLabels = new WeakMap<readonly Car[], [space: Millimetres, ems: number][]>();

/** For each length of car, the widest label that would otherwise be shortened. */
function findLongestLabels(cars: readonly Car[]): [Millimetres, number][] {
  const longest = new Map<Millimetres, number>();
  for (const car of cars) {
    if (shortLabelsOf(cars).get(car.id) === car.label) continue;
    longest.set(spaceFor(car), Math.max(textWidth(car.label, 1), longest.get(spaceFor(car)) ?? 0));
  }
  longestLabels.set(cars, [...longest]);
  return [...longest];
}

/** All labels are whole or none, so that they read alike. */
const showsWholeLabels = (cars: readonly Car[], { scale, leastCarWidth, text }: Sizes): boolean =>
  (longestLabels.get(cars) ?? findLongestLabels(cars)).every(
    ([space, ems]) =>
      ems * WHOLE_LABEL_SIZE * text + CAPTION_GAP <=
      Math.round(Math.max(leastCarWidth, space * scale)),
  );

export const kindOf = ({ id, kind }: { id?: CarId; kind?: CarKind }): DrawnCar['kind'] =>
  id === LOCO ? 'locomotive' : kind;

/** A car with its left end at `x`. It is wider than its scale only for a finger or its caption. */
export function drawCar(layout: Layout, id: CarId, { x, y }: Point, sizes: Sizes): DrawnCar {
  const car = carOf(layout, id);
  const { scale, leastCarWidth, carHeight: height, text } = sizes;
  const { label, colour } = car;
  const kind = kindOf(car);
  const scaled = Math.min(WIDEST_CAR, spaceFor(car) * scale);
  if (text === 0 || id === LOCO) {
    const width = text === 0 ? scaled : Math.round(Math.max(leastCarWidth, scaled));
    return { id, x, y, width, height, kind, colour, caption: '', captionSize: 0 };
  }

  const ending = shortLabelsOf(layout.cars).get(id) ?? label;
  const least = FONT_SIZE.leastCaption * text;
  const width = Math.round(Math.max(leastCarWidth, scaled, textWidth(ending, least) + CAPTION_GAP));
  const room = width - CAPTION_GAP;
  const caption = showsWholeLabels(layout.cars, sizes) ? label : ending;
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

export const widthOfCars = (cars: readonly DrawnCar[]): number =>
  cars.reduce((sum, { width }) => sum + width, 0);

/** Where cars of this `width` begin on a rail, if they `stand` at its left (0), its right (1) or between. */
export const startOfCars = (
  { left, right }: Pick<Rail, 'left' | 'right'>,
  stand: number,
  width: number,
): number => left + (right - left - width) * stand;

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
    const isCoupled = ahead?.y === car.y && Math.abs(ahead.x + ahead.width - car.x) < 0.1;
    if (isCoupled && carIds.has(ahead.id)) runs[runs.length - 1]!.push(car);
    else runs.push([car]);
  });
  return runs;
}
