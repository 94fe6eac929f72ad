import type { GestureResponderEvent } from 'react-native';
import type { Tap, Touch } from './presses';

let finger: Touch | undefined;

export function notePressIn({ nativeEvent }: GestureResponderEvent): void {
  finger = { x: nativeEvent.pageX, y: nativeEvent.pageY, downAt: nativeEvent.timestamp };
}

/** The tap that made this press, unless a screen reader or a key made it. */
export function tapBehind(press: GestureResponderEvent): Tap | undefined {
  const tap = finger && { ...finger, upAt: press.nativeEvent.timestamp };
  finger = undefined;
  return tap;
}
