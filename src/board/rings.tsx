import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { boxOfCars, runsOf } from '@/drawing/cars';
import type { DrawnCar } from '@/drawing/drawing';
import { RADIUS } from '@/ui/theme';
import type { CarId } from '@/yard/layout';
import { placeAt } from './place';
import { useScene } from './scene';

const GROW_MS = 140;
const GROW_FROM = 0.7;
const OUTSET = { x: 1.5, top: 2 };

/** Widens to its full size as it appears. */
function Band({ place }: { place: ViewStyle }): ReactElement {
  const { colors } = useScene();
  const grown = useSharedValue(GROW_FROM);
  useEffect(() => grown.set(withTiming(1, { duration: GROW_MS })), [grown]);
  const growth = useAnimatedStyle(() => ({ transform: [{ scaleX: grown.get() }] }));
  const paint = { borderColor: colors.signal, backgroundColor: colors.cautionWash };
  return <Animated.View style={[styles.ring, styles.band, place, paint, growth]} />;
}

interface RingsProps {
  cars: readonly DrawnCar[];
  chosen: readonly CarId[];
  moved?: readonly CarId[];
}

/** Drawn behind the cars: a yellow band round the chosen ones, a line round those just moved. */
export function Rings({ cars, chosen, moved = [] }: RingsProps): ReactElement {
  const { sizes, colors } = useScene();
  const placesOf = (carIds: readonly CarId[]): ViewStyle[] =>
    runsOf(cars, new Set(carIds)).map((run) => {
      const { x, y, width, height } = boxOfCars(run, sizes);
      const [left, top] = [x - OUTSET.x, y - OUTSET.top];
      return placeAt({
        x: left,
        y: top,
        width: width + 2 * OUTSET.x,
        height: height + OUTSET.top + 1,
      });
    });
  return (
    <>
      {placesOf(moved).map((place, index) => (
        <View key={index} style={[styles.ring, place, { borderColor: colors.outline }]} />
      ))}
      {placesOf(chosen).map((place) => (
        <Band key={`${place.left},${place.top}`} place={place} />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  ring: { position: 'absolute', borderWidth: 1, borderRadius: RADIUS.small, pointerEvents: 'none' },
  band: { borderWidth: 2, transformOrigin: 'left' },
});
