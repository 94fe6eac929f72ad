/**
 * In a browser a `Pressable` is pressed by a click. This adds the clicks that a browser leaves out:
 * for a tap that slips, and for Space on a switch, a checkbox or a radio button.
 */
import type { GestureResponderEvent } from 'react-native';
import { followsLastPress, isWithinAFinger, type Tap, type Touch } from './presses';

const TICKABLE = '[role=switch], [role=checkbox], [role=radio]';
/** With no mouse events the browser takes a tap for a key, so the page's CSS hides its focus ring. */
const TOUCHED = 'touched';
const EARLY = { capture: true, passive: true };
const root = document.documentElement;

/** The finger that is down, for as long as it may still be tapping. */
let finger: (Touch & { hasSlipped?: boolean }) | undefined;
/** The tap whose click is under way. */
let clicking: Tap | undefined;

const touchOf = ({ clientX, clientY }: MouseEvent | globalThis.Touch, downAt: number): Touch => ({
  x: clientX,
  y: clientY,
  downAt,
});

function begin({ touches, timeStamp }: TouchEvent): void {
  finger = touches.length === 1 ? touchOf(touches[0]!, timeStamp) : undefined;
}

function slip({ touches }: TouchEvent): void {
  const { clientX, clientY } = touches[0]!;
  const isNear = finger && isWithinAFinger(finger, clientX, clientY);
  finger = isNear ? { ...finger!, hasSlipped: true } : undefined;
}

/** A lift that cannot be cancelled, of a finger that never moved, only stopped a scroll. */
function lift(event: TouchEvent): void {
  const control = (event.target as Element).closest<HTMLElement>(`button, ${TICKABLE}`);
  if (!control || control.ariaDisabled || !finger) return;
  if (event.cancelable) event.preventDefault();
  else if (!finger.hasSlipped) return;
  root.classList.add(TOUCHED);
  document.querySelector<HTMLElement>('input:focus, textarea:focus')?.blur();
  clicking = { ...finger, upAt: event.timeStamp };
  control.click();
  clicking = undefined;
}

function pressKey(event: KeyboardEvent): void {
  root.classList.remove(TOUCHED);
  const control = event.target as HTMLElement;
  if (event.key !== ' ' || !control.matches(TICKABLE)) return;
  event.preventDefault();
  if (!event.repeat) control.click();
}

/** The second of a double tap must not raise the keyboard for a field that has come under it. */
function keepFocus(event: MouseEvent): void {
  if (followsLastPress(touchOf(event, event.timeStamp))) event.preventDefault();
}

addEventListener('touchstart', begin, EARLY);
addEventListener('touchmove', slip, EARLY);
addEventListener('scroll', () => void (finger?.hasSlipped && (finger = undefined)), EARLY);
addEventListener('touchend', lift);
addEventListener('keydown', pressKey, { capture: true });
addEventListener('mousedown', keepFocus, { capture: true });

/** Here `onPressIn` comes late, and for keys too, so the listeners above follow the finger. */
export const notePressIn = undefined;

/** The tap or the mouse's click that made this press, unless a screen reader or a key made it. */
export function tapBehind(press: GestureResponderEvent): Tap | undefined {
  const click = press.nativeEvent;
  if (!(click instanceof MouseEvent) || click.detail === 0) return clicking;
  return { ...touchOf(click, click.timeStamp), upAt: click.timeStamp };
}
