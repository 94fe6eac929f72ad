import * as v from 'valibot';
import type { Field } from '@/records/field';

/**
 * Null unless the record has the declared shape. The rules that a backup must meet are not applied:
 * a name that is too long is no reason to hide a user's work.
 */
export function readRecord<Value, Written>(
  record: Field<Value, Written>,
  written: unknown,
): Value | null {
  const result = v.safeParse(record.schema, written);
  return result.typed ? record.read(result.output) : null;
}
