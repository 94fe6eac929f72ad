import { toMillimetres, type Scale } from '@/yard/convert';
import type { Millimetres } from '@/yard/length';
import type { LooksText } from '../looks/looks';

export type JmriUnit = 'ft' | 'm';

/** Lengths stay as JMRI wrote them, in prototype feet or metres. Its car CSV gives none for tracks. */
export interface JmriTrack {
  id: string;
  name: string;
  length: string | null;
}

export interface JmriLocation {
  id: string;
  name: string;
  tracks: readonly JmriTrack[];
}

export interface JmriCar {
  label: string;
  looks: LooksText;
  length: string;
  /** When it came to its track. Later times are greater, and 0 is not known. */
  arrival: number;
  locationId?: string;
  trackId?: string;
  destinationTrackId?: string;
}

/** What JMRI's files say, together. Null is what none of the chosen files says. */
export interface Railway {
  locations: readonly JmriLocation[];
  cars: readonly JmriCar[] | null;
  unit: JmriUnit | null;
  scale: Scale | null;
}

export const carLabel = (road: string, number: string): string =>
  `${road} ${number}`.replace(/\s+/g, ' ').trim();

/** JMRI's stand-in for a car in a train, and no car of its own. */
export const isCloneNumber = (number: string): boolean => number.includes('-(Clone)');

/** What JMRI adds to each car's body. */
export const COUPLERS: Record<JmriUnit, number> = { ft: 4, m: 1 };

export const couplerAllowance = (unit: JmriUnit, ratio: number): Millimetres =>
  toMillimetres(COUPLERS[unit], unit, ratio);

export function carCounts({ cars }: Railway): Map<string | undefined, number> {
  const counts = new Map<string | undefined, number>();
  for (const { locationId } of cars ?? [])
    counts.set(locationId, (counts.get(locationId) ?? 0) + 1);
  return counts;
}

export function carsAt({ cars }: Railway, location: JmriLocation): JmriCar[] {
  const trackIds = new Set(location.tracks.map(({ id }) => id));
  return (cars ?? []).filter(
    ({ locationId, trackId }) => locationId === location.id || trackIds.has(trackId ?? ''),
  );
}
