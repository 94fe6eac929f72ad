import { carOf, type Car, type CarId, type Layout, type TrackId } from '@/yard/layout';
import { beginsWithTrack } from '@/yard/names';
import { placeOf } from '@/yard/rules';
import { cm } from './numbers';

const RIGHT_TO_LEFT = /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc]/;

/** Keeps a right-to-left name from reordering the sentence round it, even as its first word. */
export const isolated = (name: string): string =>
  RIGHT_TO_LEFT.test(name) ? `\u200e\u2068${name}\u2069` : name;

export const quoted = (name: string): string => `“${isolated(name)}”`;

/** "Track Caboose", for the name of a track's button. */
export const formalTitle = (name: string): string =>
  beginsWithTrack(name) ? isolated(name) : `Track ${isolated(name)}`;

/** "Track A" and "Track 2", but "Caboose": a name with a word in it stands alone. */
export const titleOfTrack = (name: string): string =>
  /[^\s\d.#/-]{3}/.test(name) ? isolated(name) : formalTitle(name);

/** "Track A", "Caboose" or "Lead". */
export const trackTitle = (layout: Layout, trackId: TrackId): string =>
  titleOfTrack(placeOf(layout, trackId).name);

/** "A", or "Lead", for where a heading or a drawing already says that it is a track. */
export const trackName = (layout: Layout, trackId: TrackId): string =>
  isolated(placeOf(layout, trackId).name);

export const carLabel = (layout: Layout, carId: CarId): string =>
  isolated(carOf(layout, carId).label);

export const carLabels = (layout: Layout, carIds: readonly CarId[], separator = ', '): string =>
  carIds.map((id) => carLabel(layout, id)).join(separator);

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
