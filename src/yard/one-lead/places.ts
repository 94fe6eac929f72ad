import { trackOf, type Layout, type Track, type TrackId } from '../layout';
import type { Millimetres } from '../length';
import { freeLength, usedLength, type Yard, type YardState } from '../state';
import type { Rules } from './options';

/** The lead's id in every layout. Its cars are listed from the locomotive outwards. */
export const LEAD: TrackId = 'lead';

/** A yard track, or the lead as if it were one. */
export const placeOf = (layout: Layout, id: TrackId): Track =>
  id === LEAD
    ? { id, name: 'Lead', length: layout.leadLength, connected: true }
    : trackOf(layout, id);

/** The lead first. */
export const placesOf = (layout: Layout): TrackId[] => [LEAD, ...layout.tracks.map(({ id }) => id)];

export const standingPlaces = (layout: Layout, rules: Rules): TrackId[] =>
  placesOf(layout).filter((id) => id !== LEAD || rules.holdOnLead);

export const isInReach = (layout: Layout, id: TrackId): boolean =>
  id === LEAD || trackOf(layout, id).connected;

export const leadUseOf = (layout: Layout, rules: Rules, state: YardState): Millimetres =>
  usedLength(layout, state, LEAD) + (rules.countLocoOnLead ? layout.locoLength : 0);

/** On the lead, beside the locomotive where it counts. */
export const freeOn = ({ layout, rules, state }: Yard, id: TrackId): Millimetres =>
  id === LEAD ? layout.leadLength - leadUseOf(layout, rules, state) : freeLength(layout, state, id);
