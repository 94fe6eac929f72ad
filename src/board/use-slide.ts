import { useEffect, useState } from 'react';
import type { CarId } from '@/yard/layout';
import { sameCars } from '@/yard/state';
import { NONE } from './board-types';
import { ALWAYS_DRAWN_CARS, widthOfCars, type Geometry } from './geometry';
import { HALF_MOVE_MS } from './motion-types';

interface Change {
  carIds: readonly CarId[];
  departed: readonly CarId[];
  offset: number;
}

/** The cars that `longer` has at its lead end, if few, when it is otherwise the same as `shorter`. */
function surplus(longer: readonly CarId[], shorter: readonly CarId[]): readonly CarId[] {
  const count = longer.length - shorter.length;
  const isCut = count > 0 && count <= ALWAYS_DRAWN_CARS && sameCars(longer.slice(count), shorter);
  return isCut ? longer.slice(0, count) : NONE;
}

/**
 * Slides a cut out of its row towards the lead, or into it. Each row works this out from its own
 * cars, so moves, undo and replay all animate alike, and none waits for the last to finish.
 */
export function useSlide(
  geometry: Geometry,
  carIds: readonly CarId[],
  isEnabled: boolean,
): { departed: readonly CarId[]; change: Change } {
  const [change, setChange] = useState<Change>({ carIds, departed: [], offset: 0 });
  const [settled, setSettled] = useState(change);
  if (isEnabled && !sameCars(change.carIds, carIds)) {
    const departed = surplus(change.carIds, carIds);
    const arrived = surplus(carIds, change.carIds);
    const offset = widthOfCars(geometry, departed) - widthOfCars(geometry, arrived);
    setChange({ carIds, departed, offset });
  }

  useEffect(() => {
    if (change.departed.length === 0) return;
    const timer = setTimeout(() => setSettled(change), 2 * HALF_MOVE_MS);
    return () => clearTimeout(timer);
  }, [change]);

  return { departed: settled === change ? NONE : change.departed, change };
}
