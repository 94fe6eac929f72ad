/** What the Planner says when a car is chosen, and then its track. */
import { LOCO, withoutLoco, type CarId, type Layout, type TrackId } from '@/yard/layout';
import { carsOn } from '@/yard/state';
import type { Step } from '@/yard/step';
import { notesOn } from '../cars';
import { carLabel, trackTitle } from '../names';
import { nameCars } from './driving';

export const describeCarChosen = (layout: Layout, carId: CarId): string =>
  `${carLabel(layout, carId)} chosen. ${notesOn(layout, [carId])[0] ?? 'Now choose the track to leave it on.'}`;

export function describeErrand(
  layout: Layout,
  carId: CarId,
  trackId: TrackId,
): { title: string; refusal: string } {
  return {
    title: `${carLabel(layout, carId)} to ${trackTitle(layout, trackId)}`,
    refusal:
      carId === LOCO
        ? 'No moves can bring it there.'
        : 'No moves can leave it there with the locomotive free.',
  };
}

/** Where the cars other than `carId` that change track end up. Nothing if none does. */
export function describeOthersMoved(
  layout: Layout,
  carId: CarId,
  steps: readonly Step[],
): string | undefined {
  const [first, last] = [steps[0], steps[steps.length - 1]];
  if (!first || !last) return undefined;
  const moves = layout.tracks.flatMap(({ id }) => {
    const isNew = (other: CarId): boolean =>
      other !== carId && !carsOn(first.before, id).includes(other);
    const arrived = withoutLoco(carsOn(last.after, id)).filter(isNew);
    return arrived.length > 0 ? `${nameCars(layout, arrived)} to ${trackTitle(layout, id)}` : [];
  });
  return moves.length > 0 ? `Also moves ${moves.join(', and ')}.` : undefined;
}
