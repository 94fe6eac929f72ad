/** What a browser does otherwise than a phone: it has a mouse, and answers a tap with a click too. */
import { followsLastPress, type Tap } from './presses';

/** React Native Web makes these of plain elements, which no key presses. */
const TICKABLE = '[role=switch], [role=checkbox], [role=radio]';
/** With no mouse events the browser takes a tap for a key, so the page's CSS hides its focus ring. */
const TOUCHED = 'touched';
const EARLY = { capture: true };
const root = document.documentElement;

let lift: TouchEvent | undefined;

/**
 * Whether the lift that is under way makes a tap, which is then kept from making a click. A mouse is
 * left to its click. A still finger whose lift cannot be cancelled has only stopped a scroll.
 */
export function claimLift(hasSlipped: boolean): boolean {
  if (!lift || lift.eventPhase === Event.NONE || !(lift.cancelable || hasSlipped)) return false;
  if (lift.cancelable) lift.preventDefault();
  root.classList.add(TOUCHED);
  const focused = document.activeElement as HTMLElement | null;
  if (focused?.matches('input, textarea')) focused.blur();
  return true;
}

const tapOf = ({ pageX, pageY, timeStamp }: MouseEvent): Tap => ({
  x: pageX,
  y: pageY,
  downAt: timeStamp,
  upAt: timeStamp,
});

/** A click by a key or a screen reader counts no presses of the mouse. */
export const mouseTapOf = (click: unknown): Tap | undefined =>
  click instanceof MouseEvent && click.detail > 0 ? tapOf(click) : undefined;

function pressKey(event: KeyboardEvent): void {
  root.classList.remove(TOUCHED);
  const control = event.target as HTMLElement;
  if (![' ', 'Enter'].includes(event.key) || !control.matches(TICKABLE)) return;
  event.preventDefault();
  if (!event.repeat) control.click();
}

/** The second of a double tap must not raise the keyboard for a field that has come under it. */
function keepFocus(event: MouseEvent): void {
  if (followsLastPress(tapOf(event))) event.preventDefault();
}

addEventListener('touchend', (event) => (lift = event), EARLY);
addEventListener('keydown', pressKey, EARLY);
addEventListener('mousedown', keepFocus, EARLY);
