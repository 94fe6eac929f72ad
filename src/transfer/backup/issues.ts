import type * as v from 'valibot';
import type { Refusal } from '../refusal';

/** Keys and list positions from the top of the file. */
export type Place = readonly unknown[];

const KINDS: Record<string, string> = {
  number: 'a number, without quotes',
  string: 'text in quotes',
  boolean: 'true or false',
  array: 'a list in [ ]',
  object: 'fields in { }',
  record: 'fields in { }',
};

function describeValue(value: unknown): string {
  if (typeof value === 'string') return `the text “${value.slice(0, 30)}”`;
  if (Array.isArray(value)) return 'a list';
  return value instanceof Object ? 'a group of fields' : String(value);
}

/** A declared rule has its own words. A value of the wrong kind has only the library's. */
function causeOf({ kind, type, input, expected, message }: v.BaseIssue<unknown>): string {
  if (input === undefined) return 'This is missing';
  if (kind !== 'schema' || type === 'custom') return message;
  const wanted = KINDS[type] ?? expected?.replace(/^\(|\)$/g, '').replace(/ \| /g, ' or ');
  return `This must be ${wanted}, but it is ${describeValue(input)}`;
}

/** Names the place as a person would count: "layouts 1, cars 3, lengthCm". */
export function refusalFor(issue: v.BaseIssue<unknown>, within: Place): Refusal {
  const keys = [...within, ...(issue.path ?? []).map(({ key }) => key)];
  const place = keys.map((key) => (typeof key === 'number' ? ` ${key + 1}` : `, ${key}`));
  return { kind: 'invalid', where: `In the backup${place.join('')}`, cause: causeOf(issue) };
}
