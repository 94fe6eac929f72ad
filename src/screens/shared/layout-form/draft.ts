import { shallow } from 'zustand/vanilla/shallow';
import { describeLengthFault, describeNameFault } from '@/wording/faults';
import { formatLength } from '@/wording/numbers';
import type { Car, Layout, Stamp } from '@/yard/layout';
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

export const carDraftOf = ({ id, label, length, clearance }: Car): CarDraft => ({
  id,
  label,
  length: formatLength(length),
  clearance: formatLength(clearance),
});

export const draftOf = (layout: Layout | undefined): Draft => ({
  name: layout?.name ?? '',
  loco: layout ? formatLength(layout.locoLength) : '',
  lead: layout ? formatLength(layout.leadLength) : '',
  tracks: (layout?.tracks ?? []).map((track) => ({ ...track, length: formatLength(track.length) })),
  cars: (layout?.cars ?? []).map(carDraftOf),
});

const sameRows = (a: readonly object[], b: readonly object[]): boolean =>
  a.length === b.length && a.every((row, index) => shallow(row, b[index]));

export const sameDraft = (a: Draft, b: Draft): boolean =>
  a.name === b.name &&
  a.loco === b.loco &&
  a.lead === b.lead &&
  sameRows(a.tracks, b.tracks) &&
  sameRows(a.cars, b.cars);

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
  /** `owners` holds the first field with each name, so that both of a pair show the error. */
  function name(
    key: string,
    text: string,
    max: number,
    owners = new Map<string, string>(),
    noun?: 'label',
  ): string {
    const owner = owners.get(nameKey(text));
    const result = parseName(text, max, () => owner !== undefined);
    order.push(key);
    if (owner === undefined) owners.set(nameKey(text), key);
    if (result.ok) return result.value;
    errors.set(key, describeNameFault(result.fault, noun));
    if (owner !== undefined) errors.set(owner, describeNameFault(result.fault, noun));
    return '';
  }
  const trackNames = new Map<string, string>();
  const labels = new Map<string, string>();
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
