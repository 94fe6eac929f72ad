import { followsLastPress, isWithinAFinger, type Touch } from './presses';

const root = document.documentElement;
/** With no mouse events the browser takes a tap for a key, so the page's CSS hides its focus ring. */
const TOUCHED = 'touched';
const EARLY = { capture: true, passive: true };

/** The finger that is down, for as long as it may still be tapping. */
let finger: (Touch & { hasSlipped?: boolean }) | undefined;

export const touchOf = (event: { clientX: number; clientY: number; timeStamp: number }): Touch => ({
  x: event.clientX,
  y: event.clientY,
  downAt: event.timeStamp,
});

function begin({ touches, timeStamp }: TouchEvent): void {
  const { clientX, clientY } = touches[0]!;
  finger = touches.length === 1 ? touchOf({ clientX, clientY, timeStamp }) : undefined;
}

function slip({ touches }: TouchEvent): void {
  const { clientX, clientY } = touches[0]!;
  finger =
    finger && isWithinAFinger(finger, clientX, clientY)
      ? { ...finger, hasSlipped: true }
      : undefined;
}

addEventListener('keydown', () => root.classList.remove(TOUCHED), EARLY);
addEventListener('touchstart', begin, EARLY);
addEventListener('touchmove', slip, EARLY);
addEventListener('scroll', () => void (finger?.hasSlipped && (finger = undefined)), EARLY);
// The second of a double tap must not raise the keyboard for a field that has come under it.
addEventListener(
  'mousedown',
  (event) => followsLastPress(touchOf(event)) && event.preventDefault(),
  { capture: true },
);

/**
 * The tap that this lift ends, if it is one. A browser would drop a tap that slipped, and follow any
 * other with a round of pretend mouse events before the click. One that stops a scroll is no tap.
 */
export function claimTap(lift: TouchEvent): Touch | undefined {
  if (!finger || !(lift.cancelable || finger.hasSlipped)) return undefined;
  if (lift.cancelable) lift.preventDefault();
  root.classList.add(TOUCHED);
  document.querySelector<HTMLElement>('input:focus, textarea:focus')?.blur();
  return finger;
}
