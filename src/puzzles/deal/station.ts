import { carOf, isTrackPlan, LOCO, withoutLoco } from '@/yard/layout';
import type { Car, CarId, Layout, Track, TrackId } from '@/yard/layout';
import { DEFAULT_RULES, isInReach, placesOf, whyNoCarsOn } from '@/yard/rules';
import { carsOn, positionOf, type Yard, type YardState } from '@/yard/state';

import { longestOf, type Berth, type Station } from './berths';
import { surveyTrackPlan } from './track-plan/station';

/** The tracks in reach where cars may be left. */
export const sidingsOf = (layout: Layout): Track[] =>
  layout.tracks.filter(
    ({ id }) => isInReach(layout, id) && !whyNoCarsOn(layout, DEFAULT_RULES, id),
  );

/** The sidings that take any car, if there are some. */
export function trainTracksOf(layout: Layout): Track[] {
  const sidings = sidingsOf(layout);
  const open = sidings.filter(({ takes }) => !takes);
  return open.length > 0 ? open : sidings;
}

/** Needs a siding. */
export function stationOf(layout: Layout): Station {
  const [sidings, trainTracks] = [sidingsOf(layout), trainTracksOf(layout)];
  if (isTrackPlan(layout)) return surveyTrackPlan(layout, sidings, trainTracks);
  const arrival: Berth = { track: longestOf(trainTracks), front: 'left' };
  const industries = sidings.filter((track) => track !== arrival.track);
  return { services: [{ arrival, departure: arrival }], industries, mostFill: 1 };
}

export const carsAt = ({ layout, state }: Yard, trackId: TrackId): Car[] =>
  withoutLoco(carsOn(state, trackId)).map((id) => carOf(layout, id));

export const carsInReach = (yard: Yard): Car[] =>
  placesOf(yard.layout)
    .filter((id) => isInReach(yard.layout, id))
    .flatMap((id) => carsAt(yard, id));

/** The locomotive, on a layout where it stands among the cars. */
export const locoOf = (state: YardState): CarId[] => (positionOf(state, LOCO) ? [LOCO] : []);
