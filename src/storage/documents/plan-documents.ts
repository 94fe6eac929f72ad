import * as v from 'valibot';
import { PlanRecord, TargetRecord } from '@/records/plan';
import { upgrade } from '@/records/upgrades';
import type { Plan } from '@/yard/plan';
import type { PlanEntry } from '../library-types';
import { formatOf, isIntact, type Seal } from './checksum';
import { childrenKey } from './generation';
import { PackedSteps, packSteps } from './packed-steps';
import { readRecord } from './read-record';

export function makePlanDocument(plan: Plan, generation: string) {
  const { initialState, steps, targets, ...fields } = PlanRecord.write({
    ...plan,
    moves: [],
    targets: [],
  });
  return {
    ...fields,
    layoutId: plan.layoutId,
    generation,
    // Text, because the Dexie storage rewrites object keys that begin with "|" or "__".
    initialState: JSON.stringify(initialState),
    steps: packSteps(plan.moves),
  };
}

export const makeTargetsDocument = (plan: Plan, generation: string) => ({
  id: childrenKey({ id: plan.id, generation }),
  planId: plan.id,
  records: plan.targets.map(TargetRecord.write),
});

export type PlanDocument = ReturnType<typeof makePlanDocument>;
export type TargetsDocument = ReturnType<typeof makeTargetsDocument>;

const Entry = v.object({
  id: v.string(),
  layoutId: v.string(),
  name: v.string(),
  createdAt: v.string(),
});

export const entryOf = ({ id, layoutId, name, createdAt }: PlanEntry): PlanEntry => ({
  id,
  layoutId,
  name,
  createdAt,
});

/** Leaves the checksum for when the plan is loaded, so that a launch stays quick. */
export const parseEntry = (document: unknown): PlanEntry | null =>
  v.is(Entry, document) ? entryOf(document) : null;

const Unpacked = v.looseObject({
  layoutId: v.string(),
  initialState: v.pipe(v.string(), v.parseJson()),
  steps: PackedSteps,
});

/** Null when the documents are damaged or one is missing. */
export function parsePlan(document: Seal, targets?: TargetsDocument & Seal): Plan | null {
  if (!targets || !isIntact(document) || !isIntact(targets)) return null;
  const unpacked = v.safeParse(Unpacked, document);
  if (!unpacked.success) return null;
  const record = { ...unpacked.output, targets: targets.records };
  const plan = readRecord(PlanRecord, upgrade('plan', record, formatOf(document)));
  return plan && { ...plan, layoutId: record.layoutId };
}
