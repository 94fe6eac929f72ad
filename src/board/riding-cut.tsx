import { useLayoutEffect, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { boxOfCars } from '@/drawing/cars';
import { paintVehicles } from '@/drawing/layers';
import type { Ride } from '@/drawing/ride';
import type { CarId } from '@/yard/layout';
import { Layers } from './layers';
import { placeAt } from './place';
import { useScene } from './scene';

const RIDE_MS = 260;

/** The picture of the cars that last moved, which slides along the rails and stays where it stops. */
export function RidingCut({
  ride,
  lifted,
}: {
  ride: Ride;
  lifted: readonly CarId[];
}): ReactElement {
  const { sizes, ground } = useScene();
  const { cars, xs, ys, shares } = ride;
  const progress = useSharedValue(0);
  useLayoutEffect(() => {
    progress.set(0);
    progress.set(withTiming(1, { duration: RIDE_MS }));
  }, [ride, progress]);
  const slide = useAnimatedStyle(() => ({
    transform: [
      { translateX: interpolate(progress.get(), shares, xs, 'clamp') },
      { translateY: interpolate(progress.get(), shares, ys, 'clamp') },
    ],
  }));
  const box = boxOfCars(cars, sizes);
  return (
    <Animated.View style={[styles.cut, placeAt(box), slide]}>
      <Layers
        layers={paintVehicles(
          cars.filter(({ id }) => !lifted.includes(id)),
          ground,
        )}
        box={box}
      />
    </Animated.View>
  );
}

const styles = StyleSheet.create({ cut: { position: 'absolute', pointerEvents: 'none' } });
