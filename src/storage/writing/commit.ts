import { findInconsistency } from '@/yard/consistency';
import type { Layout } from '@/yard/layout';
import type { LayoutWithPlans, Plan } from '@/yard/plan';
import { versionOf } from '../database/collection';
import type { Database } from '../database/database';
import {
  isSameVersion,
  readLayout,
  readPlans,
  type KnownVersions,
} from '../database/known-versions';
import { isOld } from '../documents/checksum';
import { makePlanDocument } from '../documents/plan-documents';
import { clearUp, writeAll, writeLayout, writePlan } from './by-generation';
import { usesRemovedParts } from './removed-parts';
import { dropLayoutChildren, dropPlanChildren, dropWholePlans } from './sweep';
import type { Write } from './write-queue';

/** A conflict writes nothing. `leftovers` says that there is something to sweep. */
export type Outcome = 'clean' | 'leftovers' | 'layout-conflict' | 'plan-conflict';

type Delete = Extract<Write, { keep: unknown }>;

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
  const written = await writeLayout(db, layout, previous);
  known.layouts.set(layout.id, { version: versionOf(written), value: layout });
  return previous ? 'leftovers' : 'clean';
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

  const keepsTargets = previous && !isOld(previous) && seen?.value?.targets === plan.targets;
  const written = await (keepsTargets
    ? db.plans.put(makePlanDocument(plan, previous.generation), previous)
    : writePlan(db, plan, previous));
  known.plans.set(plan.id, { version: versionOf(written), value: plan });
  return previous && !keepsTargets ? 'leftovers' : 'clean';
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
  if (previous && (await db.layouts.count()) === 1) await db.noteLayoutsHeld(false);
  if (previous) await db.layouts.remove([previous]);
  known.layouts.delete(id);
  if (previous) await clearUp(dropLayoutChildren(db, previous));
  await clearUp(db.plans.find({ layoutId: id }).then((plans) => dropWholePlans(db, known, plans)));
  return 'leftovers';
}

async function deletePlan(db: Database, known: KnownVersions, write: Delete): Promise<Outcome> {
  await keepForUndo(db, known, write);
  const previous = await db.plans.get([write.id]);
  await db.plans.remove(previous);
  known.plans.delete(write.id);
  await clearUp(dropPlanChildren(db, previous));
  return 'leftovers';
}

async function restoreLayout(
  db: Database,
  known: KnownVersions,
  item: LayoutWithPlans,
): Promise<Outcome> {
  const present = await db.layouts.one(item.layout.id);
  if (present)
    return isSameVersion(present, known.layouts.get(present.id)) ? 'clean' : 'layout-conflict';
  await writeAll(db, known, [item]);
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
