import { TOUCH } from '@/ui/theme';
import type { CarId } from '@/yard/layout';
import { carsBefore, RING, widthOfCars, type Geometry } from './geometry';

/** What an arrow at a row's end does: how many cars lie that way, and where it scrolls to. */
interface Turn {
  count: number;
  x: number;
}

/** Each turn brings the first car that is not wholly in sight to stand beside the other arrow. */
export function turnsFrom(
  geometry: Geometry,
  carIds: readonly CarId[],
  scrollX: number,
  room: number,
): [back: Turn | undefined, onward: Turn | undefined] {
  const endOf = (count: number): number => RING + widthOfCars(geometry, carIds.slice(0, count));
  const before = carsBefore(geometry, carIds, scrollX + TOUCH - RING - 1, 0);
  const upTo = carsBefore(geometry, carIds, scrollX + room - TOUCH - RING + 1, 1);
  // A car may be wider than the gap between the arrows, so a turn always goes some way.
  const back = { count: before, x: Math.min(scrollX - TOUCH, endOf(before) + TOUCH - room) };
  const onward = { count: carIds.length - upTo, x: Math.max(scrollX + TOUCH, endOf(upTo) - TOUCH) };
  return [
    scrollX > RING && before > 0 ? { ...back, x: Math.max(0, back.x) } : undefined,
    endOf(carIds.length) > scrollX + room ? onward : undefined,
  ];
}
