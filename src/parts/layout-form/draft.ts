import * as v from 'valibot';

import { formatLength } from '@/wording/numbers';
import type { LayoutChange } from '@/yard/change';
import { CAR_COLOURS, CAR_KINDS } from '@/yard/car-looks';
import { SCALES, type Scale } from '@/yard/convert';
import { newTrack, type Car, type Layout, type TrackId } from '@/yard/layout';
import { LEAD } from '@/yard/one-lead/places';
import type { PlanFault } from '@/yard/replay';

const listOf = <Item extends v.GenericSchema>(item: Item) =>
  v.optional(v.pipe(v.array(item), v.readonly()));

const Tick = v.optional(v.literal(true));

const TrackDraft = v.object({
  id: v.string(),
  name: v.string(),
  length: v.string(),
  connected: v.boolean(),
  keepClear: Tick,
  row: v.optional(v.number()),
  spots: listOf(v.object({ id: v.string(), name: v.string() })),
  takes: listOf(v.picklist(CAR_KINDS)),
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
  /** A track plan has joins instead. */
  lead: v.optional(v.string()),
  joins: listOf(v.object({ left: v.string(), right: v.string() })),
  isFlipped: Tick,
  scale: v.optional(v.picklist(Object.keys(SCALES) as Scale[])),
  tracks: v.array(TrackDraft),
  cars: v.array(CarDraft),
});

export type Draft = v.InferOutput<typeof Draft>;
export type TrackDraft = v.InferOutput<typeof TrackDraft>;
export type CarDraft = v.InferOutput<typeof CarDraft>;

export const fieldKey = (rowId: string, field: string): string => `${rowId}.${field}`;

export const spotKey = (trackId: TrackId, spotId: string): string =>
  fieldKey(trackId, `spots.${spotId}`);

export const isKeyOf = (rowId: string, key = ''): boolean => key.startsWith(fieldKey(rowId, ''));

/** The key of the field for the length of a track or the lead. */
const lengthField = (trackId: TrackId): string =>
  trackId === LEAD ? 'lead' : fieldKey(trackId, 'length');

const CURED_BY_NO_LENGTH = ['not-joined', 'keep-clear', 'join', 'allow-cars'];

/** Where to begin on a fault or a remedy. One that needs no length only shows its track, with no keyboard. */
export const fieldToMend = ({ kind, trackId }: PlanFault['cause'] | LayoutChange): string =>
  CURED_BY_NO_LENGTH.includes(kind) ? fieldKey(trackId, '') : lengthField(trackId);

/** A field that the change sets to undefined goes altogether, as it does in storage. */
export const changed = <Row extends object>(row: Row, change: Partial<NoInfer<Row>>): Row =>
  Object.fromEntries(
    Object.entries({ ...row, ...change }).filter(([, value]) => value !== undefined),
  ) as Row;

export const withRow = <Whole extends Draft, List extends 'tracks' | 'cars'>(
  draft: Whole,
  list: List,
  id: string,
  change: (row: Draft[List][number]) => Draft[List][number],
): Whole => ({ ...draft, [list]: draft[list].map((row) => (row.id === id ? change(row) : row)) });

/** A track plan keeps no join to a track that has gone, and always has a track to build on. */
export function tidied(draft: Draft): Draft {
  if (!draft.joins) return draft;
  if (draft.tracks.length === 0)
    return { ...draft, tracks: [newTrack('main', 'Main', '')], joins: [] };
  const ids = new Set(draft.tracks.map(({ id }) => id));
  const joins = draft.joins.filter(({ left, right }) => ids.has(left) && ids.has(right));
  return joins.length < draft.joins.length ? { ...draft, joins } : draft;
}

export const carDraftOf = (car: Car): CarDraft => ({
  ...car,
  length: formatLength(car.length),
  clearance: formatLength(car.clearance),
});

export const draftOf = (layout: Layout | undefined): Draft => ({
  name: layout?.name ?? '',
  loco: layout ? formatLength(layout.locoLength) : '',
  ...(layout?.joins
    ? { joins: layout.joins, isFlipped: layout.isFlipped }
    : { lead: layout ? formatLength(layout.leadLength) : '' }),
  scale: layout?.scale,
  tracks: (layout?.tracks ?? []).map((track) => ({ ...track, length: formatLength(track.length) })),
  cars: (layout?.cars ?? []).map(carDraftOf),
});

export const isObject = (value: unknown): value is Record<string, unknown> =>
  typeof value === 'object' && value !== null;

/** Compares drafts, or any parts of them. A field that is undefined is as good as left out. */
export function isSame(a: unknown, b: unknown): boolean {
  if (a === b) return true;
  if (Array.isArray(a) && Array.isArray(b))
    return a.length === b.length && a.every((item, index) => isSame(item, b[index]));
  if (!isObject(a) || !isObject(b)) return false;
  return Object.keys({ ...a, ...b }).every((key) => isSame(a[key], b[key]));
}

export const BASIC_FIELDS = ['name', 'loco', 'lead'];

/** Every field's key, in the order that Next visits them. */
export const fieldOrder = ({ lead, tracks, cars }: Draft): string[] => [
  ...BASIC_FIELDS.filter((key) => key !== 'lead' || lead !== undefined),
  ...tracks.flatMap(({ id }) => ['name', 'length'].map((field) => fieldKey(id, field))),
  ...cars.flatMap(({ id }) => ['label', 'length', 'clearance'].map((field) => fieldKey(id, field))),
];
