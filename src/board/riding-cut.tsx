import { useLayoutEffect, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { boxOfCars } from '@/drawing/cars';
import type { DrawnCar } from '@/drawing/drawing';
import type { Layer } from '@/drawing/layers';
import type { RidingCut as Cut } from '@/drawing/ride';
import { Layers } from './layers';
import { placeAt } from './place';
import { useScene } from './scene';

interface RidingCutProps {
  cut: Cut;
  /** That of the whole ride, in milliseconds. */
  duration: number;
  paint(cars: readonly DrawnCar[]): Layer[];
}

/** The picture of cars that last moved, which slides along the rails and stays where it stops. */
export function RidingCut({ cut, duration, paint }: RidingCutProps): ReactElement {
  const { sizes } = useScene();
  const { cars, xs, ys, shares } = cut;
  const progress = useSharedValue(0);
  useLayoutEffect(() => {
    progress.set(0);
    progress.set(withTiming(1, { duration }));
  }, [cut, duration, progress]);
  const slide = useAnimatedStyle(() => ({
    transform: [
      { translateX: interpolate(progress.get(), shares, xs, 'clamp') },
      { translateY: interpolate(progress.get(), shares, ys, 'clamp') },
    ],
  }));
  const box = boxOfCars(cars, sizes);
  return (
    <Animated.View style={[styles.cut, placeAt(box), slide]}>
      <Layers layers={paint(cars)} box={box} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({ cut: { position: 'absolute', pointerEvents: 'none' } });
