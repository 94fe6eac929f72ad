import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions, type StyleProp, type ViewStyle } from 'react-native';
import { useReanimatedKeyboardAnimation } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

export interface AboveKeyboardProps {
  isOn?: boolean;
  /** In a window lower than this, the keyboard is left to cover the children. */
  leastHeight?: number;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A view that reaches the foot of the window, and keeps its children off the keyboard. */
export function AboveKeyboard(props: AboveKeyboardProps): ReactElement {
  const { isOn = true, leastHeight = 0, style, children } = props;
  const lifts = useWindowDimensions().height >= leastHeight && isOn;
  const { height: rise } = useReanimatedKeyboardAnimation();
  // The children keep clear of the home bar themselves, and the keyboard covers that.
  const { bottom } = useSafeAreaInsets();
  const lifted = useAnimatedStyle(() => ({
    paddingBottom: lifts ? Math.max(0, -rise.get() - bottom) : 0,
  }));
  return <Animated.View style={[style, lifted]}>{children}</Animated.View>;
}
