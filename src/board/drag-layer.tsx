import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { RADIUS } from '@/ui/theme';
import type { CarId } from '@/yard/layout';
import { GhostCar } from './car-block';
import { RING, widthOfCars } from './geometry';
import { useScene } from './scene';
import type { DragMarks } from './use-hand';

const MOST_SHOWN = 4;

interface DragLayerProps {
  marks: SharedValue<DragMarks>;
  carIds: readonly CarId[];
  /** Marks the gap that the cars would go into. */
  showsGap: boolean;
}

/** The cars in the hand, just above the finger, and a frame round the row beneath it. */
export function DragLayer({ marks, carIds, showsGap }: DragLayerProps): ReactElement {
  const { geometry, colors } = useScene();
  const { carHeight, headerHeight } = geometry;
  const shown = carIds.slice(-MOST_SHOWN);
  const halfWidth = widthOfCars(geometry, shown) / 2;
  const cars = useAnimatedStyle(() => ({
    transform: [
      { translateX: marks.get().x - halfWidth },
      { translateY: marks.get().y - carHeight - 8 },
    ],
  }));
  const row = useAnimatedStyle(() => ({
    opacity: marks.get().rowHeight > 0 ? 1 : 0,
    height: marks.get().rowHeight,
    transform: [{ translateY: marks.get().rowTop }],
  }));
  const gap = useAnimatedStyle(() => ({ transform: [{ translateX: marks.get().gapX - 6 }] }));
  const gapBar = {
    top: headerHeight - 2,
    height: carHeight + 2 * RING,
    backgroundColor: colors.ink,
  };
  return (
    <View aria-hidden style={styles.layer}>
      <Animated.View style={[styles.row, { borderColor: colors.signal }, row]}>
        {showsGap && <Animated.View style={[styles.gap, gapBar, gap]} />}
      </Animated.View>
      <Animated.View style={[styles.cars, cars]}>
        {shown.map((carId) => (
          <GhostCar key={carId} carId={carId} />
        ))}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'none' },
  row: { position: 'absolute', left: 0, right: 0, borderWidth: 2, borderRadius: RADIUS.control },
  gap: { position: 'absolute', width: 4, borderRadius: 2 },
  cars: { position: 'absolute', flexDirection: 'row', opacity: 0.92 },
});
