import * as v from 'valibot';
import { shallow } from 'zustand/vanilla/shallow';
import { formatLength } from '@/wording/numbers';
import { CAR_COLOURS, CAR_KINDS } from '@/yard/car-looks';
import { SCALES, type Scale } from '@/yard/convert';
import type { Car, Layout, TrackId } from '@/yard/layout';
import { LEAD } from '@/yard/one-lead/places';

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
  a.length === b.length && a.every((row, index) => row === b[index] || shallow(row, b[index]));

export const sameDraft = (a: Draft, b: Draft): boolean =>
  a.name === b.name &&
  a.loco === b.loco &&
  a.lead === b.lead &&
  a.scale === b.scale &&
  sameRows(a.tracks, b.tracks) &&
  sameRows(a.cars, b.cars);

export const BASIC_FIELDS = ['name', 'loco', 'lead'];

/** Every field's key, in the order that Next visits them. */
export const fieldOrder = ({ tracks, cars }: Draft): string[] => [
  ...BASIC_FIELDS,
  ...tracks.flatMap(({ id }) => ['name', 'length'].map((field) => fieldKey(id, field))),
  ...cars.flatMap(({ id }) => ['label', 'length', 'clearance'].map((field) => fieldKey(id, field))),
];
