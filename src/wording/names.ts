import {
  carOf,
  LEAD,
  trackOf,
  type Car,
  type CarId,
  type Layout,
  type TrackId,
} from '@/yard/layout';
import { cm } from './numbers';

/** "Track A" for a track named "A", and "Track 2" for one named "Track 2". */
export const titleOfTrack = (name: string): string =>
  /^track(?![a-z])/i.test(name) ? name : `Track ${name}`;

/** "Track A", or "Lead". */
export const trackTitle = (layout: Layout, trackId: TrackId): string =>
  trackId === LEAD ? 'Lead' : titleOfTrack(trackOf(layout, trackId).name);

/** "A", or "Lead", for where a heading or a drawing already says that it is a track. */
export const trackName = (layout: Layout, trackId: TrackId): string =>
  trackId === LEAD ? 'Lead' : trackOf(layout, trackId).name;

export const carLabels = (layout: Layout, carIds: readonly CarId[], separator = ', '): string =>
  carIds.map((id) => carOf(layout, id).label).join(separator);

/** "A", "A and B", "A, B and C", or the first `max` and how many more. */
export function listOf(items: readonly string[], max = items.length): string {
  const shown = items.length > max ? [...items.slice(0, max), `${items.length - max} more`] : items;
  return shown.length < 2
    ? shown.join('')
    : `${shown.slice(0, -1).join(', ')} and ${shown[shown.length - 1]}`;
}

/** "16.1 cm + 1.1 cm clearance" */
export const carMeasurements = ({ length, clearance }: Pick<Car, 'length' | 'clearance'>): string =>
  `${cm(length)} + ${cm(clearance)} clearance`;
