import { BASIC_FIELDS, carDraftOf, fieldKey, type Draft } from '@/parts/layout-form/draft';
import type { JmriYard } from '@/transfer/jmri/yard';
import { formatLength } from '@/wording/numbers';
import type { Typed } from './use-typed';

/** By name, since the ids change when JMRI's files do. */
export const typedKey = (field: 'length' | 'label', name: string): string => `${field} of ${name}`;

/** A JMRI location as a layout's fields, with what was typed over what the files say. */
export const jmriDraft = (name: string, yard: JmriYard | undefined, typed: Typed): Draft => ({
  name: typed.name ?? name,
  loco: typed.loco ?? '',
  lead: typed.lead ?? '',
  tracks: (yard?.tracks ?? []).map(({ length, ...track }) => ({
    ...track,
    length: length === null ? (typed[typedKey('length', track.name)] ?? '') : formatLength(length),
  })),
  cars: (yard?.cars ?? []).map((car) =>
    carDraftOf({ ...car, label: typed[typedKey('label', car.fullName ?? car.label)] ?? car.label }),
  ),
});

/** The fields on show, in the order that Next visits them. */
export const askedKeys = (yard: JmriYard | undefined): string[] => [
  ...BASIC_FIELDS,
  ...(yard?.tracks ?? []).flatMap(({ id, length }) => (length ? [] : fieldKey(id, 'length'))),
  ...(yard?.cars ?? []).flatMap(({ id, fullName }) => (fullName ? fieldKey(id, 'label') : [])),
];
