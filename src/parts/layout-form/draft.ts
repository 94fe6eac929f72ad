import * as v from 'valibot';
import { shallow } from 'zustand/vanilla/shallow';
import { describeLengthFault, describeNameFault } from '@/wording/faults';
import { formatLength } from '@/wording/numbers';
import { CAR_COLOURS, CAR_KINDS, tidyNote } from '@/yard/car-looks';
import { SCALES, type Scale } from '@/yard/convert';
import type { Car, Layout, Stamp, TrackId } from '@/yard/layout';
import { CLEARANCE_RANGE, LENGTH_RANGE, parseLength } from '@/yard/length';
import { LIMITS } from '@/yard/limits';
import { nameKey, parseName, parseTrackName, trackNameKey, type NameFault } from '@/yard/names';
import { LEAD } from '@/yard/one-lead/places';
import type { Result } from '@/yard/result';

const TrackDraft = v.object({
  id: v.string(),
  name: v.string(),
  length: v.string(),
  connected: v.boolean(),
});

const CarDraft = v.object({
  id: v.string(),
  label: v.string(),
  length: v.string(),
  clearance: v.string(),
  fullName: v.optional(v.string()),
  kind: v.optional(v.picklist(CAR_KINDS)),
  colour: v.optional(v.picklist(CAR_COLOURS)),
  note: v.optional(v.string()),
});

/** A layout as typed. */
export const Draft = v.object({
  name: v.string(),
  loco: v.string(),
  lead: v.string(),
  scale: v.optional(v.picklist(Object.keys(SCALES) as Scale[])),
  tracks: v.array(TrackDraft),
  cars: v.array(CarDraft),
});

export type Draft = v.InferOutput<typeof Draft>;
export type TrackDraft = v.InferOutput<typeof TrackDraft>;
export type CarDraft = v.InferOutput<typeof CarDraft>;

export const fieldKey = (rowId: string, field: string): string => `${rowId}.${field}`;

/** The key of the field for the length of a track or the lead. */
export const lengthField = (trackId: TrackId): string =>
  trackId === LEAD ? 'lead' : fieldKey(trackId, 'length');

/** A field that the change sets to undefined goes altogether, as it does in storage. */
export const changed = <Row extends object>(row: Row, change: Partial<NoInfer<Row>>): Row =>
  Object.fromEntries(
    Object.entries({ ...row, ...change }).filter(([, value]) => value !== undefined),
  ) as Row;

export const carDraftOf = (car: Car): CarDraft => ({
  ...car,
  length: formatLength(car.length),
  clearance: formatLength(car.clearance),
});

export const draftOf = (layout: Layout | undefined): Draft => ({
  name: layout?.name ?? '',
  loco: layout ? formatLength(layout.locoLength) : '',
  lead: layout ? formatLength(layout.leadLength) : '',
  scale: layout?.scale,
  tracks: (layout?.tracks ?? []).map((track) => ({ ...track, length: formatLength(track.length) })),
  cars: (layout?.cars ?? []).map(carDraftOf),
});

const sameRows = (a: readonly object[], b: readonly object[]): boolean =>
  a.length === b.length && a.every((row, index) => shallow(row, b[index]));

export const sameDraft = (a: Draft, b: Draft): boolean =>
  a.name === b.name &&
  a.loco === b.loco &&
  a.lead === b.lead &&
  a.scale === b.scale &&
  sameRows(a.tracks, b.tracks) &&
  sameRows(a.cars, b.cars);

export interface Reading {
  /** Sound only when there are no errors. */
  measured: Omit<Layout, keyof Stamp | 'createdAt' | 'updatedAt'>;
  errors: ReadonlyMap<string, string>;
  /** Every field's key, in the order that Next visits them. */
  order: readonly string[];
}

/** True of both of a pair, so that each shows the error. */
function repeatedAmong(keys: readonly string[]): (key: string) => boolean {
  const counts = new Map<string, number>();
  for (const key of keys) counts.set(key, (counts.get(key) ?? 0) + 1);
  return (key) => (counts.get(key) ?? 0) > 1;
}

export function readDraft(draft: Draft, isNameTaken?: (key: string) => boolean): Reading {
  const errors = new Map<string, string>();
  const order: string[] = [];
  function length(key: string, text: string, range = LENGTH_RANGE): number {
    const result = parseLength(text, range);
    order.push(key);
    if (!result.ok) errors.set(key, describeLengthFault(result.fault));
    return result.ok ? result.value : 0;
  }
  function name(key: string, result: Result<string, NameFault>, noun?: 'label'): string {
    order.push(key);
    if (!result.ok) errors.set(key, describeNameFault(result.fault, noun));
    return result.ok ? result.value : '';
  }
  function noteIn(key: string, text: string): string {
    const result = parseName(tidyNote(text), LIMITS.carNote);
    if (!result.ok) errors.set(key, describeNameFault(result.fault));
    return result.ok ? result.value : '';
  }
  const isTrackTwice = repeatedAmong(draft.tracks.map((track) => trackNameKey(track.name)));
  const isLabelTwice = repeatedAmong(draft.cars.map((car) => nameKey(car.label)));
  const measured = {
    name: name('name', parseName(draft.name, LIMITS.layoutName, isNameTaken)),
    locoLength: length('loco', draft.loco),
    leadLength: length('lead', draft.lead),
    ...(draft.scale && { scale: draft.scale }),
    tracks: draft.tracks.map((track) => ({
      ...track,
      name: name(fieldKey(track.id, 'name'), parseTrackName(track.name, isTrackTwice)),
      length: length(fieldKey(track.id, 'length'), track.length),
    })),
    cars: draft.cars.map(({ note, ...car }) => ({
      ...car,
      ...(note?.trim() && { note: noteIn(fieldKey(car.id, 'note'), note) }),
      label: name(
        fieldKey(car.id, 'label'),
        parseName(car.label, LIMITS.carLabel, isLabelTwice),
        'label',
      ),
      length: length(fieldKey(car.id, 'length'), car.length),
      clearance: length(fieldKey(car.id, 'clearance'), car.clearance, CLEARANCE_RANGE),
    })),
  };
  return { measured, errors, order };
}
