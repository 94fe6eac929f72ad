import * as v from 'valibot';
import { describeLengthFault, describeNameFault } from '@/wording/faults';
import {
  fromCentimetres,
  LENGTH_RANGE,
  parseLength,
  toCentimetres,
  type LengthRange,
  type Millimetres,
} from '@/yard/length';
import { parseName } from '@/yard/names';
import type { Result } from '@/yard/result';
import { optional, plain, type Field } from './field';

/** Holds a value to the same rule, in the same words, as the field where it is typed. */
const asTyped = <Input, Fault>(
  parse: (input: Input) => Result<unknown, Fault>,
  describe: (fault: Fault) => string,
) =>
  v.rawCheck<Input>(({ dataset, addIssue }) => {
    const result = dataset.typed ? parse(dataset.value) : undefined;
    if (result && !result.ok) addIssue({ message: describe(result.fault) });
  });

export const name = (max: number): Field<string> =>
  plain(
    v.pipe(
      v.string(),
      asTyped((text: string) => parseName(text, max), describeNameFault),
    ),
  );

export const centimetres = (range: LengthRange = LENGTH_RANGE): Field<Millimetres> => ({
  schema: v.pipe(
    v.number(),
    asTyped((number: number) => parseLength(String(number), range), describeLengthFault),
  ),
  read: fromCentimetres,
  write: toCentimetres,
});

export const wholeNumber = (min = 0, max = Number.MAX_SAFE_INTEGER): Field<number> =>
  plain(
    v.pipe(
      v.number(),
      v.integer('Use a whole number'),
      v.minValue(min, `Use ${min} or more`),
      v.maxValue(max, `Use ${max} at most`),
    ),
  );

export const UNUSABLE_ID = 'Not a usable id';

export const isBuiltInKey = (id: string): boolean => id === 'prototype' || id in Object.prototype;

// Ids become object keys, database keys and parts of links.
export const Id = plain(
  v.pipe(
    v.string(),
    v.regex(/^[\w-]{1,100}$/, UNUSABLE_ID),
    v.check((id) => !isBuiltInKey(id), UNUSABLE_ID),
  ),
);

export const Text = plain(v.string());
export const Flag = plain(v.boolean());
/** True, or left out. */
export const Tick = optional(plain(v.literal(true)));
export const Time = plain(v.pipe(v.string(), v.isoTimestamp('Not a date and time')));
