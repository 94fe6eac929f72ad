import type { CarId, TrackId } from '@/yard/layout';
import type { Point } from './box';
import type { Drawing, DrawnCar } from './drawing';
import { linksAlong } from './paint-yard';

/** A cut on its way from one drawing to the next. */
export interface Ride {
  /** Where they end. */
  cars: readonly DrawnCar[];
  /** The corners of the way, each as an offset from the end, and how far along each lies (0 to 1). */
  xs: number[];
  ys: number[];
  shares: number[];
}

export function findCars({ tracks }: Drawing, carIds: readonly CarId[]): DrawnCar[] {
  const wanted = new Set(carIds);
  return tracks.flatMap(({ cars }) => cars.filter(({ id }) => wanted.has(id)));
}

function middleOf(cars: readonly DrawnCar[]): Point {
  const [first, last] = [cars[0]!, cars[cars.length - 1]!];
  return { x: (first.x + last.x + last.width) / 2, y: first.y };
}

/** `lines` are the tracks that each leg runs over, in the order of travel. */
export function rideBetween(
  before: Drawing,
  after: Drawing,
  carIds: readonly CarId[],
  lines: readonly (readonly TrackId[])[],
): Ride | undefined {
  const [left, cars] = [findCars(before, carIds), findCars(after, carIds)];
  if (left.length === 0 || cars.length === 0) return undefined;
  const end = middleOf(cars);
  const links = lines.flatMap((line) => linksAlong(after, line));
  const way = [middleOf(left), ...links.flatMap(({ corners }) => corners), end];
  let distance = 0;
  const distances = way.map(({ x, y }, index) => {
    const last = way[index - 1] ?? { x, y };
    // Two corners may coincide, and the shares must still rise.
    return (distance += Math.hypot(x - last.x, y - last.y) + 0.01);
  });
  return {
    cars,
    xs: way.map(({ x }) => x - end.x),
    ys: way.map(({ y }) => y - end.y),
    shares: distances.map((each) => each / distance),
  };
}
