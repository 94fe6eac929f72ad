import { findInconsistency } from '@/yard/consistency';
import type { Layout } from '@/yard/layout';
import type { LayoutWithPlans, Plan } from '@/yard/plan';
import { versionOf } from '../database/collection';
import type { Database } from '../database/database';
import { newGeneration } from '../documents/generation';
import { makeLayoutDocuments } from '../documents/layout-documents';
import { makePlanDocument, makeTargetsDocument } from '../documents/plan-documents';
import { usesRemovedParts } from '../library/removed-parts';
import {
  isSameVersion,
  readLayout,
  readPlans,
  type KnownVersions,
} from '../database/known-versions';
import { dropLayoutChildren, dropPlanChildren, dropPlansOf } from './sweep';
import type { Write } from './write-queue';

// Children are written first, under a new generation. The write of their parent is the commit.

/** A conflict writes nothing. `leftovers` says that there is something to sweep. */
export type Outcome = 'clean' | 'leftovers' | 'layout-conflict' | 'plan-conflict';

type Delete = Extract<Write, { keep: unknown }>;

/** Clearing up cannot fail a write that has committed: the sweep finds whatever it leaves. */
async function clearUp(work: Promise<void>): Promise<Outcome> {
  await work.catch(() => undefined);
  return 'leftovers';
}

async function breaksStoredPlan(
  db: Database,
  known: KnownVersions,
  layout: Layout,
): Promise<boolean> {
  const before = known.layouts.get(layout.id)?.value;
  const isBroken = before && usesRemovedParts(before, layout);
  if (!isBroken) return false;
  const plans = await readPlans(db, known, await db.plans.find({ layoutId: layout.id }));
  return [...plans.values()].some((plan) => plan && isBroken(plan));
}

async function saveLayout(db: Database, known: KnownVersions, layout: Layout): Promise<Outcome> {
  const previous = await db.layouts.one(layout.id);
  if (!isSameVersion(previous, known.layouts.get(layout.id))) return 'layout-conflict';
  if (await breaksStoredPlan(db, known, layout)) return 'layout-conflict';
  const documents = makeLayoutDocuments(layout, newGeneration());
  await db.tracks.put(documents.tracks);
  await db.cars.put(documents.cars);
  const written = await db.layouts.put(documents.layout, previous);
  known.layouts.set(layout.id, { version: versionOf(written), value: layout });
  return previous ? clearUp(dropLayoutChildren(db, previous)) : 'clean';
}

async function savePlan(
  db: Database,
  known: KnownVersions,
  plan: Plan,
  madeOn: Layout,
): Promise<Outcome> {
  const [stored, previous] = await Promise.all([
    readLayout(db, known, plan.layoutId),
    db.plans.one(plan.id),
  ]);
  const layout = stored?.value;
  if (!layout || (layout !== madeOn && findInconsistency(layout, plan))) return 'layout-conflict';
  const seen = known.plans.get(plan.id);
  if (!isSameVersion(previous, seen)) return 'plan-conflict';

  const keepsTargets = previous && seen?.value?.targets === plan.targets;
  const generation = keepsTargets ? previous.generation : newGeneration();
  if (!keepsTargets) await db.targets.put(makeTargetsDocument(plan, generation));
  const written = await db.plans.put(makePlanDocument(plan, generation), previous);
  known.plans.set(plan.id, { version: versionOf(written), value: plan });
  return previous && !keepsTargets ? clearUp(dropPlanChildren(db, [previous])) : 'clean';
}

/** Reads what is about to go, so that it can be brought back. */
async function keepForUndo(db: Database, known: KnownVersions, write: Delete): Promise<void> {
  const { id, layoutId } = write;
  const stored = await readLayout(db, known, layoutId);
  const documents = await (id === layoutId ? db.plans.find({ layoutId }) : db.plans.get([id]));
  const layout = stored?.value;
  if (!layout || (id !== layoutId && documents.length === 0)) return;
  const read = [...(await readPlans(db, known, documents)).values()];
  const plans = read.filter((plan): plan is Plan => !!plan && !findInconsistency(layout, plan));
  const changed = documents.filter((each) => !isSameVersion(each, known.plans.get(each.id)));
  const changedElsewhere = new Set(changed.map((each) => each.id));
  if (stored !== known.layouts.get(layoutId)) changedElsewhere.add(layoutId);
  write.keep({ layout, plans, changedElsewhere });
}

async function deleteLayout(db: Database, known: KnownVersions, write: Delete): Promise<Outcome> {
  const { id } = write;
  await keepForUndo(db, known, write);
  const previous = await db.layouts.one(id);
  if (previous) await db.layouts.remove([previous]);
  known.layouts.delete(id);
  if (previous) await clearUp(dropLayoutChildren(db, previous));
  return clearUp(dropPlansOf(db, known, id));
}

async function deletePlan(db: Database, known: KnownVersions, write: Delete): Promise<Outcome> {
  await keepForUndo(db, known, write);
  const previous = await db.plans.get([write.id]);
  await db.plans.remove(previous);
  known.plans.delete(write.id);
  return clearUp(dropPlanChildren(db, previous));
}

async function restoreLayout(
  db: Database,
  known: KnownVersions,
  item: LayoutWithPlans,
): Promise<Outcome> {
  const present = await db.layouts.one(item.layout.id);
  if (present)
    return isSameVersion(present, known.layouts.get(present.id)) ? 'clean' : 'layout-conflict';
  await commitAll(db, known, [item]);
  return 'clean';
}

export function commit(db: Database, known: KnownVersions, write: Write): Promise<Outcome> {
  switch (write.kind) {
    case 'save-layout':
      return saveLayout(db, known, write.layout);
    case 'save-plan':
      return savePlan(db, known, write.plan, write.layout);
    case 'delete-layout':
      return deleteLayout(db, known, write);
    case 'restore-layout':
      return restoreLayout(db, known, write);
    case 'delete-plan':
      return deletePlan(db, known, write);
  }
}

/** The layouts go last and together, and until then nothing shows their plans. */
export async function commitAll(
  db: Database,
  known: KnownVersions,
  items: readonly LayoutWithPlans[],
): Promise<void> {
  const layouts = items.map(({ layout }) => layout);
  const plans = items.flatMap((item) => item.plans);
  const [taken] = await db.layouts.get(layouts.map(({ id }) => id));
  if (taken) throw new Error(`A layout with the id ${taken.id} is already stored`);
  // Plans that outlived a deleted layout, or an import cut short, must not return with it.
  for (const { id } of layouts) await dropPlansOf(db, known, id);

  const generation = newGeneration();
  const documents = layouts.map((layout) => makeLayoutDocuments(layout, generation));
  await db.tracks.insert(documents.map(({ tracks }) => tracks));
  await db.cars.insert(documents.map(({ cars }) => cars));
  await db.targets.insert(plans.map((plan) => makeTargetsDocument(plan, generation)));
  const planRows = await db.plans.insert(plans.map((plan) => makePlanDocument(plan, generation)));
  const layoutRows = await db.layouts.insert(documents.map(({ layout }) => layout));
  layoutRows.forEach((row, index) =>
    known.layouts.set(row.id, { version: versionOf(row), value: layouts[index] ?? null }),
  );
  planRows.forEach((row, index) =>
    known.plans.set(row.id, { version: versionOf(row), value: plans[index] ?? null }),
  );
}
