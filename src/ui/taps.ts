/** Follows the finger on a control. Only one control has a finger at a time. */
import type { GestureResponderEvent } from 'react-native';
import { claimLift } from './clicks';
import { isWithinAFinger, type Tap, type Touch } from './presses';

/** Where the finger came down, for as long as it may still be tapping. */
let finger: Touch | undefined;
let hasSlipped = false;

export function beginTap({ nativeEvent }: GestureResponderEvent): void {
  finger = { x: nativeEvent.pageX, y: nativeEvent.pageY, downAt: nativeEvent.timestamp };
  hasSlipped = false;
}

/** Whether it is still a tap: one finger, which has slipped by no more than its width. */
export function followTap({ nativeEvent }: GestureResponderEvent): boolean {
  const { pageX, pageY, touches } = nativeEvent;
  if (touches.length > 1 || (finger && !isWithinAFinger(finger, pageX, pageY))) finger = undefined;
  hasSlipped = true;
  return finger !== undefined;
}

/** A scroll takes only a finger that has moved, so one that the app makes itself spoils no tap. */
export const mayGiveUpTap = (): boolean => hasSlipped;

export const endTap = ({ nativeEvent }: GestureResponderEvent): Tap | undefined =>
  finger && claimLift(hasSlipped) ? { ...finger, upAt: nativeEvent.timestamp } : undefined;
