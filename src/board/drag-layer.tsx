import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { boxOfCars, drawCut } from '@/drawing/cars';
import { paintVehicles } from '@/drawing/layers';
import { RADIUS } from '@/ui/theme';
import type { CarId } from '@/yard/layout';
import { Layers } from './layers';
import { useScene } from './scene';
import type { DragMarks } from './use-gestures';

const MOST_SHOWN = 8;
const ABOVE_FINGER = 12;

interface DragLayerProps {
  marks: SharedValue<DragMarks>;
  carIds: readonly CarId[];
  /** Marks the gap that the cars would go into. */
  showsGap: boolean;
}

/** The cars being dragged, just above the finger, and a frame round the track beneath it. */
export function DragLayer({ marks, carIds, showsGap }: DragLayerProps): ReactElement {
  const { layout, sizes, colors, ground } = useScene();
  const cars = drawCut(layout, carIds.slice(-MOST_SHOWN), { x: 0, y: 0 }, sizes);
  const box = boxOfCars(cars, sizes);
  const { width, height } = box;
  const cut = useAnimatedStyle(() => ({
    transform: [
      { translateX: marks.get().x - width / 2 },
      { translateY: marks.get().y - height - ABOVE_FINGER },
    ],
  }));
  const frame = useAnimatedStyle(() => {
    const area = marks.get().over?.area;
    return {
      opacity: area ? 1 : 0,
      width: area?.width ?? 0,
      height: area?.height ?? 0,
      transform: [{ translateX: area?.x ?? 0 }, { translateY: area?.y ?? 0 }],
    };
  });
  const gap = useAnimatedStyle(() => ({ transform: [{ translateX: marks.get().over?.gap ?? 0 }] }));
  return (
    <View aria-hidden style={styles.layer}>
      <Animated.View style={[styles.frame, { borderColor: colors.signal }, frame]}>
        {showsGap && (
          <Animated.View style={[styles.gap, { height, backgroundColor: colors.ink }, gap]} />
        )}
      </Animated.View>
      <Animated.View style={[styles.cut, cut]}>
        <Layers layers={paintVehicles(cars, ground)} box={box} />
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'none' },
  frame: { position: 'absolute', borderWidth: 2, borderRadius: RADIUS.control },
  gap: { position: 'absolute', left: -3.5, bottom: 0, width: 3, borderRadius: 2 },
  cut: { position: 'absolute' },
});
