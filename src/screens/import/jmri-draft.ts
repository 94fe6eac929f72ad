import { carDraftOf, fieldKey, type Draft } from '@/screens/shared/layout-form/draft';
import type { JmriYard } from '@/transfer/jmri/yard';
import { formatLength } from '@/wording/numbers';
import { LIMITS } from '@/yard/limits';
import { withSuffix } from '@/yard/names';

/** What the user has typed, by field key. */
export type Typed = Readonly<Record<string, string>>;

/** A JMRI location as a layout's fields, with what was typed over what the files say. */
export const jmriDraft = (name: string, yard: JmriYard | undefined, typed: Typed): Draft => ({
  name: typed.name ?? withSuffix(name, '', LIMITS.layoutName),
  loco: typed.loco ?? '',
  lead: typed.lead ?? '',
  tracks: (yard?.tracks ?? []).map(({ length, ...track }) => ({
    ...track,
    length: length === null ? (typed[fieldKey(track.id, 'length')] ?? '') : formatLength(length),
  })),
  cars: (yard?.cars ?? []).map((car) =>
    carDraftOf({ ...car, label: typed[fieldKey(car.id, 'label')] ?? car.label }),
  ),
});

/** The fields on show, in the order that Next visits them. */
export const askedKeys = (yard: JmriYard | undefined): string[] => [
  'name',
  'loco',
  'lead',
  ...(yard?.tracks ?? []).flatMap(({ id, length }) => (length ? [] : fieldKey(id, 'length'))),
  ...(yard?.cars ?? []).flatMap(({ id, longLabel }) => (longLabel ? fieldKey(id, 'label') : [])),
];
