import * as v from 'valibot';
import { LayoutRecord } from '@/records/layout';
import { PlanRecord } from '@/records/plan';
import { FORMAT_VERSION, upgrade } from '@/records/upgrades';
import { wholeNumber } from '@/records/values';
import type { Layout } from '@/yard/layout';
import type { LayoutWithPlans, Plan } from '@/yard/plan';
import { fail, succeed } from '@/yard/result';
import type { Reading } from '../refusal';
import { checkIds, checkPlan } from './check';
import { checkLayout } from './check-layout';
import { refusalFor, type Place } from './issues';

export const FORMAT = 'shunting-planner-backup';

const Json = v.pipe(v.string(), v.parseJson());
const Envelope = v.looseObject({ format: v.literal(FORMAT) });
const Versioned = v.object({ version: wholeNumber(1).schema });
const Contents = v.object({
  layouts: v.array(v.looseObject({ plans: v.array(v.looseObject({})) })),
});

function parse<Value>(schema: v.GenericSchema<Value>, input: unknown, at: Place): Reading<Value> {
  const result = v.safeParse(schema, input, { abortEarly: true });
  return result.success ? succeed(result.output) : fail(refusalFor(result.issues[0], at));
}

/** Takes a record of today's format. */
export function readLayout(record: unknown, at: Place = []): Reading<Layout> {
  const written = parse(LayoutRecord.schema, record, at);
  if (!written.ok) return written;
  const layout = LayoutRecord.read(written.value);
  const refusal = checkLayout(layout);
  return refusal ? fail(refusal) : succeed(layout);
}

export function readPlan(layout: Layout, record: unknown, at: Place = []): Reading<Plan> {
  const written = parse(PlanRecord.schema, record, at);
  if (!written.ok) return written;
  const plan = { ...PlanRecord.read(written.value), layoutId: layout.id };
  const refusal = checkPlan(layout, plan);
  return refusal ? fail(refusal) : succeed(plan);
}

/** Checks the envelope, then the version. */
function open(text: string): Reading<v.InferOutput<typeof Contents> & { version: number }> {
  const json = v.safeParse(Json, text);
  if (!json.success) return fail({ kind: 'cut-short' });
  if (!v.is(Envelope, json.output)) return fail({ kind: 'other-kind' });
  const versioned = parse(Versioned, json.output, []);
  if (!versioned.ok) return versioned;
  const { version } = versioned.value;
  if (version > FORMAT_VERSION) return fail({ kind: 'newer-version', version });
  const contents = parse(Contents, json.output, []);
  return contents.ok ? succeed({ ...contents.value, version }) : contents;
}

/** Upgrades each record and then checks it. */
export function readBackup(text: string): Reading<LayoutWithPlans[]> {
  const file = open(text);
  if (!file.ok) return file;
  const { layouts, version } = file.value;
  const items: LayoutWithPlans[] = [];
  for (const [index, { plans: records, ...record }] of layouts.entries()) {
    const layout = readLayout(upgrade('layout', record, version), ['layouts', index]);
    if (!layout.ok) return layout;
    const plans: Plan[] = [];
    // Each record is let go once it is read, so that a large file is not in memory twice.
    for (let next; (next = records.shift());) {
      const at = ['layouts', index, 'plans', plans.length];
      const plan = readPlan(layout.value, upgrade('plan', next, version), at);
      if (!plan.ok) return plan;
      plans.push(plan.value);
    }
    items.push({ layout: layout.value, plans });
  }
  const refusal = checkIds(items);
  return refusal ? fail(refusal) : succeed(items);
}
