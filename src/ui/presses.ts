const BOUNCE_MS = 300;
const FINGER_WIDTH = 44;

/** Where a finger came down. Times are the events' own, so that a busy app misjudges none. */
export interface Touch {
  x: number;
  y: number;
  downAt: number;
}

export interface Tap extends Touch {
  upAt: number;
}

interface Press extends Tap {
  /** The control, when it is one that is meant to be pressed again and again. */
  repeating?: unknown;
}

let last: Press | undefined;

export const isWithinAFinger = (touch: Touch, x: number, y: number): boolean =>
  Math.hypot(touch.x - x, touch.y - y) <= FINGER_WIDTH;

export const followsLastPress = ({ x, y, downAt }: Touch): boolean =>
  last !== undefined && downAt - last.upAt < BOUNCE_MS && isWithinAFinger(last, x, y);

/** False for the second of a double tap, whatever has taken the first one's place by then. */
export function acceptPress(press: Press): boolean {
  const isRepeat = press.repeating !== undefined && press.repeating === last?.repeating;
  const isAccepted = isRepeat || !followsLastPress(press);
  last = isAccepted ? press : { ...press, repeating: undefined };
  return isAccepted;
}
