import { LOCO, type CarId, type TrackId } from '@/yard/layout';
import type { Point } from './box';
import { widthOfCars } from './cars';
import type { Drawing, DrawnCar, DrawnLink } from './drawing';
import { linksAlong, type Line } from './line';
import { distance } from './paths';

/** Cars that go from one track to another together. */
export interface RidingCut {
  /** Where they end. */
  cars: readonly DrawnCar[];
  /** The corners of the way, each as an offset from the end, and when each is passed (0 to 1). */
  xs: number[];
  ys: number[];
  shares: number[];
}

/** A train on its way from one drawing to the next. A cut waits to be reached, and stays where it is left. */
export interface Ride {
  cars: readonly DrawnCar[];
  cuts: readonly RidingCut[];
  /** How far the train goes. */
  length: number;
}

export function findCars({ tracks }: Drawing, carIds: readonly CarId[]): DrawnCar[] {
  const wanted = new Set([LOCO, ...carIds]);
  return tracks.flatMap(({ cars }) => cars.filter(({ id }) => wanted.has(id)));
}

interface Journey {
  from: TrackId;
  to: TrackId;
  was: DrawnCar[];
  cars: DrawnCar[];
}

function journeysOf(before: Drawing, after: Drawing, carIds: readonly CarId[]): Journey[] {
  const wanted = new Set([LOCO, ...carIds]);
  const loadsOf = ({ tracks }: Drawing) =>
    tracks
      .map(({ id, cars }) => ({ id, cars: cars.filter((car) => wanted.has(car.id)) }))
      .filter(({ cars }) => cars.length > 0);
  const among = (others: DrawnCar[]) => (car: DrawnCar) => others.some(({ id }) => id === car.id);
  const ends = loadsOf(after);
  return loadsOf(before)
    .flatMap((start) =>
      ends.map((end) => ({
        from: start.id,
        to: end.id,
        was: start.cars.filter(among(end.cars)),
        cars: end.cars.filter(among(start.cars)),
      })),
    )
    .filter(({ from, to, cars }) => from !== to && cars.length > 0);
}

function middleOf(cars: readonly DrawnCar[]): Point {
  const [first, last] = [cars[0]!, cars[cars.length - 1]!];
  return { x: (first.x + last.x + last.width) / 2, y: first.y };
}

function distancesAlong(way: readonly Point[]): number[] {
  let sum = 0;
  // Two corners may coincide, and the distances must still rise.
  return way.map((point, index) => (sum += distance(way[index - 1] ?? point, point) + 0.01));
}

const cornersOf = (links: readonly DrawnLink[]): Point[] => links.flatMap(({ corners }) => corners);

/** A journey's corners, and how far each lies beyond the first of all the `links`. */
function wayOf({ from, to, was, cars }: Journey, links: readonly DrawnLink[]) {
  const first = Math.max(0, links.map((link) => link.from).indexOf(from));
  const last = links.map((link) => link.to).lastIndexOf(to);
  const way = [middleOf(was), ...cornersOf(links.slice(first, last + 1)), middleOf(cars)];
  const distances = distancesAlong(way);
  const passed = distancesAlong([...cornersOf(links.slice(0, first)), way[1]!]).pop()!;
  return { cars, way, distances: distances.map((each) => each + passed - distances[1]!) };
}

/** `lines` are those of the legs, in the order of travel. The locomotive rides too, if it has moved. */
export function rideBetween(
  before: Drawing,
  after: Drawing,
  carIds: readonly CarId[],
  lines: readonly Line[],
): Ride | undefined {
  const links = lines.flatMap((line) => linksAlong(after, line));
  const ways = journeysOf(before, after, carIds).map((journey) => wayOf(journey, links));
  if (ways.length === 0) return undefined;
  // Measured to the train's rear, the cuts pass each place at the same moment.
  let behind = 0;
  const timed = ways
    .sort((a, b) => a.distances[0]! - b.distances[0]!)
    .map(({ cars, way, distances }) => {
      const toRear = behind + widthOfCars(cars) / 2;
      behind += widthOfCars(cars);
      return { cars, way, moments: distances.map((each) => each - toRear) };
    });
  const moments = timed.flatMap((cut) => cut.moments);
  const start = Math.min(...moments);
  const length = Math.max(...moments) - start;
  const cuts = timed.map(({ cars, way, moments: passing }) => {
    const end = way[way.length - 1]!;
    return {
      cars,
      xs: way.map(({ x }) => x - end.x),
      ys: way.map(({ y }) => y - end.y),
      shares: passing.map((moment) => (moment - start) / length),
    };
  });
  return { cars: cuts.flatMap(({ cars }) => cars), cuts, length };
}
