import { useEffect, useLayoutEffect, useState } from 'react';
import type { ViewStyle } from 'react-native';
import {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
  type AnimatedStyle,
} from 'react-native-reanimated';
import type { CarId } from '@/yard/layout';
import { sameCars } from '@/yard/state';
import { widthOfCars, type Geometry } from './geometry';

const HALF_MOVE_MS = 125;

interface Change {
  carIds: readonly CarId[];
  departed: readonly CarId[];
  /** Where the row starts its slide from: right of home after a pull, left of it before a push. */
  offset: number;
}

/** The cars that `longer` has at its lead end, when it is otherwise the same as `shorter`. */
function surplus(longer: readonly CarId[], shorter: readonly CarId[]): readonly CarId[] {
  const count = longer.length - shorter.length;
  return count > 0 && sameCars(longer.slice(count), shorter) ? longer.slice(0, count) : [];
}

/**
 * Slides a cut out of its row towards the lead, or into it. Each row works this out from its own
 * cars, so moves, undo and replay all animate alike, and none waits for the last to finish.
 */
export function useSlide(
  geometry: Geometry,
  carIds: readonly CarId[],
  isEnabled: boolean,
): { departed: readonly CarId[]; slide: AnimatedStyle<ViewStyle> } {
  const [change, setChange] = useState<Change>({ carIds, departed: [], offset: 0 });
  const [settled, setSettled] = useState(change);
  if (isEnabled && !sameCars(change.carIds, carIds)) {
    const departed = surplus(change.carIds, carIds);
    const arrived = surplus(carIds, change.carIds);
    const offset = widthOfCars(geometry, departed) - widthOfCars(geometry, arrived);
    setChange({ carIds, departed, offset });
  }

  const x = useSharedValue(0);
  useLayoutEffect(() => {
    if (change.offset === 0) return;
    const isPull = change.offset > 0;
    const easing = isPull ? Easing.in(Easing.quad) : Easing.out(Easing.quad);
    x.set(change.offset);
    x.set(withDelay(isPull ? 0 : HALF_MOVE_MS, withTiming(0, { duration: HALF_MOVE_MS, easing })));
  }, [change, x]);
  useEffect(() => {
    if (change.departed.length === 0) return;
    const timer = setTimeout(() => setSettled(change), 2 * HALF_MOVE_MS);
    return () => clearTimeout(timer);
  }, [change]);

  const slide = useAnimatedStyle(() => ({ transform: [{ translateX: x.get() }] }));
  return { departed: settled === change ? [] : change.departed, slide };
}
