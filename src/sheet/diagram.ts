import { trackName } from '@/wording/names';
import { cm } from '@/wording/numbers';
import { carOf, hasTrack, type CarId, type Layout, type TrackId } from '@/yard/layout';
import { carsOn, freeLength, type YardState } from '@/yard/state';
import { markup, type Html } from './html';

function describeRoom(layout: Layout, state: YardState, trackId: TrackId): string {
  if (!hasTrack(layout, trackId)) return '';
  const free = freeLength(layout, state, trackId);
  return `${cm(Math.abs(free))} ${free < 0 ? 'over' : 'free'}`;
}

/** Tracks with the lead on the left. Cars that have just moved get a heavy outline. */
export function diagram(
  layout: Layout,
  state: YardState,
  trackIds: readonly TrackId[],
  moved: readonly CarId[] = [],
): Html[] {
  const movedIds = new Set(moved);
  return trackIds.map((trackId) => {
    const cars = carsOn(state, trackId).map(
      (id) =>
        markup`<span class="${movedIds.has(id) ? 'car moved' : 'car'}">${carOf(layout, id).label}</span>`,
    );
    const loco = !hasTrack(layout, trackId) && markup`<span class="car loco">Loco</span>`;
    const buffer = hasTrack(layout, trackId) && markup`<span class="buffer"></span>`;
    return markup`<div class="track"><b>${trackName(layout, trackId)}</b><div class="road"><div class="rail">${loco}${cars}${buffer}</div><i>${describeRoom(layout, state, trackId)}</i></div></div>`;
  });
}
