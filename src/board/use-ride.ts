import { useState } from 'react';
import type { Drawing } from '@/drawing/drawing';
import type { Line } from '@/drawing/line';
import { rideBetween, type Ride } from '@/drawing/ride';
import { opposite } from '@/yard/layout';
import type { YardState } from '@/yard/state';
import type { Leg, Step } from '@/yard/step';

/** A longer cut is simply there. */
const LONGEST_RIDE = 24;

interface Shown {
  drawing: Drawing;
  state: YardState;
  step: Step | undefined;
}

const backwards = ({ tracks, direction }: Leg): Line => ({
  tracks: [...tracks].reverse(),
  direction: opposite(direction),
});

/** Whether one step is the other before it was driven on. */
const isPartOf = (part: Step | undefined, whole: Step): boolean =>
  part?.before === whole.before && !!whole.legs[0]?.tracks.slice(0, -1).includes(part.to);

function rideFrom(last: Shown, now: Shown): Ride | undefined {
  const steps = [now.step, last.step];
  const done = steps.find((step) => step?.after === now.state);
  const undone = steps.find(
    (step) => step?.after === last.state && (step.before === now.state || isPartOf(now.step, step)),
  );
  const step = undone ?? done;
  if (!step || last.state === now.state || step.carIds.length > LONGEST_RIDE) return undefined;
  const lines = undone ? step.legs.map(backwards).reverse() : step.legs;
  return rideBetween(last.drawing, now.drawing, step.carIds, lines);
}

/**
 * How the cars got from the last position shown to this one, by the step marked then or now. Moves,
 * Undo, History and Run therefore animate alike, and none waits for the last to finish.
 */
export function useRide(now: Shown): Ride | undefined {
  const [last, setLast] = useState<Shown & { ride?: Ride }>(now);
  if (last.drawing === now.drawing) return last.ride;
  const ride = rideFrom(last, now);
  setLast({ ...now, ride });
  return ride;
}
