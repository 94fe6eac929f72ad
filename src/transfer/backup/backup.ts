import * as v from 'valibot';
import { LIMITS } from '@/yard/limits';
import type { LayoutWithPlans } from '@/yard/plan';
import { fail, succeed } from '@/yard/result';
import type { Reading, Refusal } from '../refusal';
import { checkContents } from './check';
import { FORMAT, LayoutRecord, VERSION } from './format';
import { makeRecord, parseRecord } from './records';

const Json = v.pipe(v.string(), v.parseJson());
const Envelope = v.looseObject({ format: v.literal(FORMAT) });
const Versioned = v.object({ version: v.pipe(v.number(), v.integer(), v.minValue(1)) });
const Contents = v.object({ layouts: v.array(LayoutRecord) });

/** Names the place as a person would count: "layouts 1, cars 3, lengthCm". */
function refusalFor({ path, message, input }: v.BaseIssue<unknown>): Refusal {
  const place = (path ?? []).map(({ key }) =>
    typeof key === 'number' ? ` ${key + 1}` : `, ${key}`,
  );
  const cause = input === undefined ? 'This is missing' : message.slice(0, 120);
  return { kind: 'invalid', where: `In the backup${place.join('')}`, cause };
}

/** Checks the envelope, then the version, then the contents. */
export function readBackup(text: string): Reading<LayoutWithPlans[]> {
  const json = v.safeParse(Json, text);
  if (!json.success) return fail({ kind: 'cut-short' });
  if (!v.is(Envelope, json.output)) return fail({ kind: 'other-kind' });
  const versioned = v.safeParse(Versioned, json.output);
  if (!versioned.success) return fail(refusalFor(versioned.issues[0]));
  const { version } = versioned.output;
  if (version > VERSION) return fail({ kind: 'newer-version', version });
  const contents = v.safeParse(Contents, json.output, { abortEarly: true });
  if (!contents.success) return fail(refusalFor(contents.issues[0]));
  const items = contents.output.layouts.map(parseRecord);
  const refusal = checkContents(items);
  return refusal ? fail(refusal) : succeed(items);
}

/** Reads the backup before handing it over, so that it is never one that would be refused. */
export function writeBackup(
  items: readonly LayoutWithPlans[],
  maxBytes: number = LIMITS.backupBytes,
): Reading<string> {
  const backup = { format: FORMAT, version: VERSION, layouts: items.map(makeRecord) };
  // Unescaped, U+FFFD would be taken for the mark of a file in another encoding.
  const text = `${JSON.stringify(backup, null, 2).replace(/\uFFFD/g, '\\ufffd')}\n`;
  if (new TextEncoder().encode(text).length > maxBytes) {
    return fail({ kind: 'too-large', bytes: LIMITS.backupBytes });
  }
  const reading = readBackup(text);
  return reading.ok ? succeed(text) : reading;
}
