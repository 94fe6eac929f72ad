import type { Layout } from '@/yard/layout';
import type { LayoutWithPlans, Plan } from '@/yard/plan';
import { versionOf, type Stored } from '../database/collection';
import type { Database } from '../database/database';
import type { KnownVersions } from '../database/known-versions';
import { newGeneration } from '../documents/generation';
import { makeLayoutDocuments, type LayoutDocument } from '../documents/layout-documents';
import {
  makePlanDocument,
  makeTargetsDocument,
  type PlanDocument,
} from '../documents/plan-documents';
import { dropLayoutChildren, dropPlanChildren, dropWholePlans } from './sweep';

// Children are written first, under a new generation. The write of their parent is the commit.
// A new parent reserves its id before that, so that a kill is not mistaken for the loss of it.

/** Clearing up cannot fail a write that has committed: the sweep finds whatever it leaves. */
export const clearUp = (work: Promise<void>): Promise<void> => work.catch(() => undefined);

export async function writeLayout(
  db: Database,
  layout: Layout,
  previous?: Stored<LayoutDocument>,
): Promise<Stored<LayoutDocument>> {
  const documents = makeLayoutDocuments(layout, newGeneration());
  const [replaced] = previous ? [previous] : await db.layouts.reserve([layout.id]);
  await db.tracks.put(documents.tracks);
  await db.cars.put(documents.cars);
  const written = await db.layouts.put(documents.layout, replaced);
  await (previous ? clearUp(dropLayoutChildren(db, previous)) : db.noteLayoutsHeld(true));
  return written;
}

export async function writePlan(
  db: Database,
  plan: Plan,
  previous?: Stored<PlanDocument>,
): Promise<Stored<PlanDocument>> {
  const generation = newGeneration();
  const [replaced] = previous ? [previous] : await db.plans.reserve([plan.id]);
  await db.targets.put(makeTargetsDocument(plan, generation));
  const written = await db.plans.put(makePlanDocument(plan, generation), replaced);
  if (previous) await clearUp(dropPlanChildren(db, [previous]));
  return written;
}

/** The layouts go last and together, and until then nothing shows their plans. */
export async function writeAll(
  db: Database,
  known: KnownVersions,
  items: readonly LayoutWithPlans[],
): Promise<void> {
  const layouts = items.map(({ layout }) => layout);
  const plans = items.flatMap((item) => item.plans);
  // Plans that outlived a deleted layout, or an import cut short, must not return with it.
  for (const { id: layoutId } of await db.layouts.reserve(layouts.map(({ id }) => id))) {
    await dropWholePlans(db, known, await db.plans.find({ layoutId }));
  }
  await db.plans.reserve(plans.map(({ id }) => id));

  const documents = layouts.map((layout) => makeLayoutDocuments(layout, newGeneration()));
  const generations = plans.map((plan) => [plan, newGeneration()] as const);
  await db.tracks.insert(documents.map(({ tracks }) => tracks));
  await db.cars.insert(documents.map(({ cars }) => cars));
  await db.targets.insert(generations.map((pair) => makeTargetsDocument(...pair)));
  const planRows = await db.plans.insert(generations.map((pair) => makePlanDocument(...pair)));
  const layoutRows = await db.layouts.insert(documents.map(({ layout }) => layout));
  layoutRows.forEach((row, index) =>
    known.layouts.set(row.id, { version: versionOf(row), value: layouts[index] ?? null }),
  );
  planRows.forEach((row, index) =>
    known.plans.set(row.id, { version: versionOf(row), value: plans[index] ?? null }),
  );
  if (layouts.length > 0) await db.noteLayoutsHeld(true);
}
