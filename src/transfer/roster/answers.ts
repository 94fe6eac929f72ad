import * as v from 'valibot';
import { CAR_COLOURS, CAR_KINDS } from '@/yard/car-looks';
import { SCALES, type Scale } from '@/yard/convert';

/**
 * What a column can be used as. A number is written after the label, as in "SP 4522". A type groups
 * the cars whose lengths are typed, and need not be the column that gives their kinds.
 */
export const ROLES = [
  'label',
  'number',
  'length',
  'clearance',
  'type',
  'kind',
  'colour',
  'note',
] as const;
export type Role = (typeof ROLES)[number];

/** European data sheets give the real wagon in millimetres. */
export const COLUMN_UNITS = ['cm', 'mm', 'in', 'ft', 'm', 'prototype mm'] as const;
export type ColumnUnit = (typeof COLUMN_UNITS)[number];

const Text = v.optional(v.string());
const Mend = v.object({
  isLeftOut: v.optional(v.boolean()),
  label: Text,
  length: Text,
  clearance: Text,
  /** Null for none, whatever the file says. */
  kind: v.nullish(v.picklist(CAR_KINDS)),
  colour: v.nullish(v.picklist(CAR_COLOURS)),
  note: Text,
});
/** What the user has changed in one row. All else in it still follows the columns. */
export type Mend = v.InferOutput<typeof Mend>;

/** All that the user has said about a roster. Whatever is missing is up to the file. */
export const Answers = v.partial(
  v.object({
    sheet: v.string(),
    subject: v.picklist(['car', 'track']),
    /** A column's index, or null for none. */
    ...v.entriesFromList(ROLES, v.nullable(v.number())),
    /** By the column's index, so that a unit stays with its column. */
    units: v.record(v.string(), v.picklist(COLUMN_UNITS)),
    /** `model` is for feet or metres that were measured on the model. */
    scale: v.picklist([...(Object.keys(SCALES) as Scale[]), 'model']),
    rounds: v.boolean(),
    /** A blank road is the one above it, as under a merged cell. */
    fillsDown: v.boolean(),
    /** Centimetres as typed, for rows with no length, by `lengthKey`. */
    lengths: v.record(v.string(), v.string()),
    /** What values of the kind and colour columns mean. */
    corrections: v.record(v.string(), v.string()),
    /** By the row's number. */
    mends: v.record(v.string(), Mend),
  }),
);
export type Answers = v.InferOutput<typeof Answers>;
export type Subject = NonNullable<Answers['subject']>;

/** Names the length typed for a type of car, or with no type, the one for all others. */
export const lengthKey = (type = ''): string => `length ${type.toLowerCase()}`;
