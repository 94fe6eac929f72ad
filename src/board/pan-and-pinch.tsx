import { use, useLayoutEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { GestureDetector, usePinchGesture } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { clamp, type Point } from '@/drawing/box';
import { GesturesContext, PinchContext } from './scene';
import type { Viewport } from './use-viewport';

const STILL = { scale: 1, x: 0, y: 0 };
const STRETCH = { least: 0.3, most: 3 };

interface PanAndPinchProps {
  viewport: Viewport;
  /** The stretched picture gives way to the drawing when this changes. */
  zoom: object;
  pansAcross: boolean;
  /** Nothing inside takes the keyboard's focus, so the scroll views do. */
  isFocusable: boolean;
  /** The fingers began round `from` in the view, and ended round `to`. */
  onPinch(factor: number, from: Point, to: Point): void;
  onResize(): void;
  children: ReactNode;
  /** Scrolls down with the drawing, but not across. */
  below: ReactNode;
}

/** Pans by the platform's own scrolling. A pinch stretches the picture, which is redrawn after it. */
export function PanAndPinch(props: PanAndPinchProps): ReactElement {
  const { viewport, zoom, pansAcross, isFocusable, onPinch, onResize, children, below } = props;
  const { across, down, onScrollAcross, onScrollDown } = viewport;
  const gestures = use(GesturesContext);
  const [isPinching, setIsPinching] = useState(false);
  function setPinching(now: boolean): void {
    setIsPinching(now);
    gestures?.setPinching(now);
  }
  const fingers = useRef({ from: { x: 0, y: 0 }, to: { x: 0, y: 0 } });
  const stretch = useSharedValue(STILL);
  useLayoutEffect(() => stretch.set(STILL), [zoom, stretch]);

  const pinch = usePinchGesture({
    testID: 'pinch',
    disableReanimated: true,
    // A scroll view that has begun to scroll would cancel the pinch.
    onTouchesDown: ({ numberOfTouches }) => setPinching(numberOfTouches > 1),
    onActivate: ({ focalX: x, focalY: y }) =>
      void (fingers.current = { from: { x, y }, to: { x, y } }),
    onUpdate: ({ focalX, focalY, numberOfPointers, ...event }) => {
      if (numberOfPointers < 2) return;
      const { from } = fingers.current;
      const corner = viewport.corner();
      const scale = clamp(event.scale, STRETCH.least, STRETCH.most);
      fingers.current = { from, to: { x: focalX, y: focalY } };
      stretch.set({
        scale,
        x: corner.x + focalX - (corner.x + from.x) * scale,
        y: corner.y + focalY - (corner.y + from.y) * scale,
      });
    },
    onDeactivate: ({ scale }) => onPinch(scale, fingers.current.from, fingers.current.to),
    onFinalize: () => setPinching(false),
  });
  const stretched = useAnimatedStyle(() => {
    const { scale, x, y } = stretch.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return (
    <GestureDetector gesture={pinch} touchAction="pan-y">
      <View collapsable={false} style={styles.fill}>
        <ScrollView
          ref={down}
          scrollEnabled={!isPinching}
          onScroll={onScrollDown}
          onContentSizeChange={onResize}
          scrollEventThrottle={16}
          keyboardShouldPersistTaps="handled"
          tabIndex={isFocusable ? 0 : undefined}
        >
          <ScrollView
            ref={across}
            horizontal
            bounces={false}
            scrollEnabled={!isPinching}
            onScroll={onScrollAcross}
            onContentSizeChange={onResize}
            scrollEventThrottle={16}
            keyboardShouldPersistTaps="handled"
            tabIndex={isFocusable && pansAcross ? 0 : undefined}
          >
            <Animated.View style={[styles.picture, stretched]}>
              <PinchContext value={pinch}>{children}</PinchContext>
            </Animated.View>
          </ScrollView>
          {below}
        </ScrollView>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 }, picture: { transformOrigin: 'left top' } });
