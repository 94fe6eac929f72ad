import * as v from 'valibot';
import type { Plan } from '@/yard/plan';
import { childrenKey } from './generation';
import type { PlanEntry } from '../library-types';
import { PackedSteps, packSteps } from '../packed-steps';

const Count = v.pipe(v.number(), v.integer(), v.minValue(0));

const Entry = v.object({
  id: v.string(),
  layoutId: v.string(),
  name: v.string(),
  createdAt: v.string(),
});

const PlanDocument = v.object({
  ...Entry.entries,
  parentPlanId: v.nullable(v.string()),
  branchedAtStep: v.nullable(Count),
  countLocoOnLead: v.boolean(),
  holdOnLead: v.boolean(),
  // Text, because the Dexie storage rewrites object keys that begin with "|" or "__".
  initialState: v.pipe(v.string(), v.parseJson(), v.record(v.string(), v.array(v.string()))),
  steps: PackedSteps,
  par: v.nullable(v.object({ moves: Count, proven: v.boolean() })),
  stepsRun: v.nullable(Count),
  generation: v.string(),
  updatedAt: v.string(),
});

const TargetsDocument = v.object({
  id: v.string(),
  planId: v.string(),
  records: v.array(
    v.object({ carId: v.string(), targetTrackId: v.string(), targetOrder: v.nullable(Count) }),
  ),
});

const PlanDocuments = v.object({ plan: PlanDocument, targets: TargetsDocument });

export type PlanDocument = v.InferInput<typeof PlanDocument>;
export type TargetsDocument = v.InferInput<typeof TargetsDocument>;

export const entryOf = ({ id, layoutId, name, createdAt }: PlanEntry): PlanEntry => ({
  id,
  layoutId,
  name,
  createdAt,
});

export const makePlanDocument = (plan: Plan, generation: string): PlanDocument => ({
  ...entryOf(plan),
  parentPlanId: plan.parentPlanId,
  branchedAtStep: plan.branchedAtStep,
  countLocoOnLead: plan.countLocoOnLead,
  holdOnLead: plan.holdOnLead,
  initialState: JSON.stringify(plan.start),
  steps: packSteps(plan.moves),
  par: plan.par && { moves: plan.par.moves, proven: plan.par.proven },
  stepsRun: plan.stepsRun,
  generation,
  updatedAt: plan.updatedAt,
});

export const makeTargetsDocument = (plan: Plan, generation: string): TargetsDocument => ({
  id: childrenKey({ id: plan.id, generation }),
  planId: plan.id,
  records: plan.targets.map(({ carId, trackId, order }) => ({
    carId,
    targetTrackId: trackId,
    targetOrder: order,
  })),
});

export const parseEntry = (document: unknown): PlanEntry | null =>
  v.is(Entry, document) ? entryOf(document) : null;

/** Null when the documents are damaged or one is missing. */
export function parsePlan(documents: { plan: unknown; targets: unknown }): Plan | null {
  const parsed = v.safeParse(PlanDocuments, documents);
  if (!parsed.success) return null;
  const { initialState, steps, generation, ...fields } = parsed.output.plan;
  const targets = parsed.output.targets.records.map(({ carId, targetTrackId, targetOrder }) => ({
    carId,
    trackId: targetTrackId,
    order: targetOrder,
  }));
  return { ...fields, start: initialState, moves: steps, targets };
}
