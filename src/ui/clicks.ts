import type { Tap } from './presses';

/** Whether the lift that is under way makes a tap. On a phone nothing else answers it. */
export const claimLift = (_hasSlipped: boolean): boolean => true;

/** On a phone a click comes from a key or a screen reader, and never from a mouse. */
export const mouseTapOf = (_click: unknown): Tap | undefined => undefined;
