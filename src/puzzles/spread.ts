import { spaceFor, type Car, type Layout, type TrackId } from '@/yard/layout';
import type { Millimetres } from '@/yard/length';
import { isInReach } from '@/yard/rules';
import type { YardState } from '@/yard/state';

interface Siding {
  id: TrackId;
  free: Millimetres;
  /** The outermost first. */
  cars: Car[];
}

/** With room for one car alone, only the outermost cars can ever move. */
const SPARE_PLACES = 2;
const MOST_CARS_WITH_ONE_SPARE = 3;

const total = (numbers: number[]): number => numbers.reduce((a, b) => a + b, 0);

function leavesRoom(sidings: readonly Siding[]): boolean {
  const lengths = sidings.flatMap(({ cars }) => cars.map(spaceFor));
  const usual = lengths.sort((a, b) => a - b)[(lengths.length - 1) >> 1]!;
  const spare = total(sidings.map(({ free }) => Math.floor(free / usual)));
  const canMove = sidings.some(
    ({ id, cars: [outermost] }) =>
      outermost && sidings.some((to) => to.id !== id && to.free >= spaceFor(outermost)),
  );
  return canMove && (spare >= SPARE_PLACES || lengths.length <= MOST_CARS_WITH_ONE_SPARE);
}

/**
 * A start for a layout with no plan. Each car goes to the roomiest track within reach, and
 * the last are then taken off again until there is room to move.
 */
export function spreadCars(layout: Layout): YardState {
  const sidings = layout.tracks
    .filter(({ id }) => isInReach(layout, id))
    .map(({ id, length }): Siding => ({ id, free: length, cars: [] }));
  const filled: Siding[] = [];
  for (const car of layout.cars) {
    const [roomiest] = [...sidings].sort((a, b) => b.free - a.free);
    if (!roomiest || roomiest.free < spaceFor(car)) continue;
    roomiest.free -= spaceFor(car);
    roomiest.cars.push(car);
    filled.push(roomiest);
  }
  while (sidings.length > 1 && filled.length > 1 && !leavesRoom(sidings)) {
    const last = filled.pop()!;
    last.free += spaceFor(last.cars.pop()!);
  }
  return Object.fromEntries(sidings.map(({ id, cars }) => [id, cars.map((car) => car.id)]));
}
