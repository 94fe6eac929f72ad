import { trackTitle } from '@/wording/names';
import { cm } from '@/wording/numbers';
import { carOf, LEAD, type CarId, type Layout, type TrackId } from '@/yard/layout';
import { carsOn, freeLength, type YardState } from '@/yard/state';
import { markup, type Html } from './html';

/** Tracks with the lead on the left. Cars that have just moved get a heavy outline. */
export function diagram(
  layout: Layout,
  state: YardState,
  trackIds: readonly TrackId[],
  moved: readonly CarId[] = [],
): Html[] {
  return trackIds.map((trackId) => {
    const cars = carsOn(state, trackId).map(
      (id) =>
        markup`<span class="${moved.includes(id) ? 'car moved' : 'car'}">${carOf(layout, id).label}</span>`,
    );
    const free = trackId === LEAD ? null : freeLength(layout, state, trackId);
    const room =
      free !== null && markup`<i>${cm(Math.abs(free))} ${free < 0 ? 'over' : 'free'}</i>`;
    return markup`<div class="track"><b>${trackTitle(layout, trackId)}</b><div class="rail">${cars} ${room}</div></div>`;
  });
}
