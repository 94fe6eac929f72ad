import { useEffect, useLayoutEffect, type ReactElement } from 'react';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';
import { GROW_FROM, GROW_MS, HALF_MOVE_MS, type GrowProps, type SlideProps } from './motion-types';

/** Slides its children home, each time that `change` is a new one. */
export function Slide({ change, style, children }: SlideProps): ReactElement {
  const x = useSharedValue(0);
  useLayoutEffect(() => {
    if (change.offset === 0) return;
    const isPull = change.offset > 0;
    const easing = isPull ? Easing.in(Easing.quad) : Easing.out(Easing.quad);
    x.set(change.offset);
    x.set(withDelay(isPull ? 0 : HALF_MOVE_MS, withTiming(0, { duration: HALF_MOVE_MS, easing })));
  }, [change, x]);
  const slide = useAnimatedStyle(() => ({ transform: [{ translateX: x.get() }] }));
  return (
    <Animated.View style={[style, slide]} collapsable={false}>
      {children}
    </Animated.View>
  );
}

/** Widens to its full size as it appears. */
export function Grow({ style }: GrowProps): ReactElement {
  const grown = useSharedValue(GROW_FROM);
  useEffect(() => grown.set(withTiming(1, { duration: GROW_MS })), [grown]);
  const growth = useAnimatedStyle(() => ({ transform: [{ scaleX: grown.get() }] }));
  return <Animated.View style={[style, growth]} />;
}
