import { spaceFor, type Car, type Layout, type Track } from '@/yard/layout';
import type { Millimetres } from '@/yard/length';
import { withLocomotive } from '@/yard/rules';
import { freeLength, type YardState } from '@/yard/state';
import { standAt } from './berths';
import { tracksFor } from './rooms';
import { sidingsOf, stationOf } from './station';

interface Siding {
  track: Track;
  free: Millimetres;
  /** The outermost first. */
  cars: Car[];
}

/** With room for one car alone, only the outermost cars can ever move. */
const SPARE_PLACES = 2;
const MOST_CARS_WITH_ONE_SPARE = 3;

const total = (numbers: number[]): number => numbers.reduce((a, b) => a + b, 0);

function leavesRoom(sidings: readonly Siding[], mostFill: number): boolean {
  const lengths = sidings.flatMap(({ cars }) => cars.map(spaceFor));
  const usual = lengths.sort((a, b) => a - b)[(lengths.length - 1) >> 1]!;
  const spare = total(sidings.map(({ free }) => Math.floor(free / usual)));
  const canMove = sidings.some(
    ({ track, cars: [outermost] }) =>
      outermost && sidings.some((to) => to.track !== track && to.free >= spaceFor(outermost)),
  );
  const isRoomy = total(lengths) <= mostFill * total(sidings.map(({ track }) => track.length));
  return (
    canMove && isRoomy && (spare >= SPARE_PLACES || lengths.length <= MOST_CARS_WITH_ONE_SPARE)
  );
}

/**
 * A start that owes nothing to any plan. Each car goes to the roomiest track that would take it, and
 * the last are then taken off again until there is room to move.
 */
export function spreadCars(layout: Layout, cars: readonly Car[] = layout.cars): YardState {
  if (sidingsOf(layout).length === 0) return withLocomotive(layout, {});
  const { services, industries, mostFill } = stationOf(layout);
  const { arrival } = services[0]!;
  const loco = Object.values(withLocomotive(layout, {})).flat();
  const start = { [arrival.track.id]: loco };
  const sidings = layout.tracks
    .filter((track) => track === arrival.track || industries.includes(track))
    .map((track): Siding => ({ track, free: freeLength(layout, start, track.id), cars: [] }));
  const filled: Siding[] = [];
  for (const car of cars) {
    const fitting = sidings.filter(({ free }) => free >= spaceFor(car));
    const homes = new Set(
      tracksFor(
        car,
        fitting.map(({ track }) => track),
      ),
    );
    if (homes.size === 0) continue;
    const roomiest = fitting
      .filter(({ track }) => homes.has(track))
      .reduce((a, b) => (b.free > a.free ? b : a));
    roomiest.free -= spaceFor(car);
    roomiest.cars.push(car);
    filled.push(roomiest);
  }
  while (sidings.length > 1 && filled.length > 1 && !leavesRoom(sidings, mostFill)) {
    const last = filled.pop()!;
    last.free += spaceFor(last.cars.pop()!);
  }
  const state = Object.fromEntries(
    sidings.map(({ track, cars }) => [track.id, cars.map(({ id }) => id)]),
  );
  return { ...state, ...standAt(arrival, [...loco, ...state[arrival.track.id]!]) };
}
