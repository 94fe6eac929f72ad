import { LOCO, withoutLoco, type Layout } from '../layout';
import { carsOn, placeCars, positionOf, straddledTracks } from '../state';
import type { Yard, YardState } from '../state';
import type { DriveBlocked } from './drive';

export function whyNotAStart({ layout, state }: Yard): DriveBlocked | null {
  const [trackId] = straddledTracks(state);
  if (trackId !== undefined) return { kind: 'across-turnout', trackId };
  return positionOf(state, LOCO) ? null : { kind: 'no-locomotive', trackId: layout.tracks[0]!.id };
}

/** Cars that have been left where none may be. Those with the locomotive have only stopped there. */
export function findFouling({ layout, state }: Yard): DriveBlocked | null {
  const fouled = layout.tracks.find(({ id, keepClear }) => {
    const standing = carsOn(state, id);
    return keepClear && withoutLoco(standing).length > 0 && !standing.includes(LOCO);
  });
  return fouled ? { kind: 'keep-clear', trackId: fouled.id } : null;
}

/** Puts the locomotive on the first track, if it stands nowhere. */
export const withLocomotive = (layout: Layout, state: YardState): YardState =>
  positionOf(state, LOCO)
    ? state
    : placeCars(state, [LOCO], { trackId: layout.tracks[0]!.id, index: 0 });
