import { describeLengthFault, describeNameFault } from '@/wording/faults';
import { formatLength } from '@/wording/numbers';
import type { Layout, Stamp } from '@/yard/layout';
import { CLEARANCE_RANGE, LENGTH_RANGE, parseLength } from '@/yard/length';
import { LIMITS } from '@/yard/limits';
import { nameKey, parseName } from '@/yard/names';

/** A layout as typed. */
export interface Draft {
  name: string;
  loco: string;
  lead: string;
  tracks: readonly TrackDraft[];
  cars: readonly CarDraft[];
}
export type TrackDraft = { id: string; name: string; length: string; connected: boolean };
export type CarDraft = { id: string; label: string; length: string; clearance: string };

export const fieldKey = (rowId: string, field: string): string => `${rowId}.${field}`;

export const draftOf = (layout: Layout | undefined): Draft => ({
  name: layout?.name ?? '',
  loco: layout ? formatLength(layout.locoLength) : '',
  lead: layout ? formatLength(layout.leadLength) : '',
  tracks: (layout?.tracks ?? []).map((track) => ({ ...track, length: formatLength(track.length) })),
  cars: (layout?.cars ?? []).map((car) => ({
    ...car,
    length: formatLength(car.length),
    clearance: formatLength(car.clearance),
  })),
});

export interface Reading {
  /** Sound only when there are no errors. */
  measured: Omit<Layout, keyof Stamp | 'createdAt' | 'updatedAt'>;
  errors: ReadonlyMap<string, string>;
  /** Every field's key, in the order that Next visits them. */
  order: readonly string[];
}

export function readDraft(draft: Draft): Reading {
  const errors = new Map<string, string>();
  const order: string[] = [];
  function length(key: string, text: string, range = LENGTH_RANGE): number {
    const result = parseLength(text, range);
    order.push(key);
    if (!result.ok) errors.set(key, describeLengthFault(result.fault));
    return result.ok ? result.value : 0;
  }
  function name(
    key: string,
    text: string,
    max: number,
    taken = new Set<string>(),
    noun?: 'label',
  ): string {
    const result = parseName(text, max, (other) => taken.has(other));
    order.push(key);
    taken.add(nameKey(text));
    if (!result.ok) errors.set(key, describeNameFault(result.fault, noun));
    return result.ok ? result.value : '';
  }
  const trackNames = new Set<string>();
  const labels = new Set<string>();
  const measured = {
    name: name('name', draft.name, LIMITS.layoutName),
    locoLength: length('loco', draft.loco),
    leadLength: length('lead', draft.lead),
    tracks: draft.tracks.map((track) => ({
      ...track,
      name: name(fieldKey(track.id, 'name'), track.name, LIMITS.trackName, trackNames),
      length: length(fieldKey(track.id, 'length'), track.length),
    })),
    cars: draft.cars.map((car) => ({
      id: car.id,
      label: name(fieldKey(car.id, 'label'), car.label, LIMITS.carLabel, labels, 'label'),
      length: length(fieldKey(car.id, 'length'), car.length),
      clearance: length(fieldKey(car.id, 'clearance'), car.clearance, CLEARANCE_RANGE),
    })),
  };
  return { measured, errors, order };
}

/** Labels that count on from `label`: "SP 09" gives "SP 10", and "Box" gives "Box 2". */
export function labelsAfter(label: string, count: number, taken: readonly string[]): string[] {
  const [, stem = `${label.trim() || 'Car'} `, digits = '1'] =
    /^(.*?)(\d{1,9})$/.exec(label.trim()) ?? [];
  const keys = new Set(taken.map(nameKey));
  const labels: string[] = [];
  for (let number = Number(digits) + 1; labels.length < count; number++) {
    const suffix = String(number).padStart(digits.length, '0');
    const next =
      Array.from(stem)
        .slice(0, LIMITS.carLabel - suffix.length)
        .join('') + suffix;
    if (!keys.has(nameKey(next))) labels.push(next);
  }
  return labels;
}
