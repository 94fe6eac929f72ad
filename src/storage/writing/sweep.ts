import type { Collection } from '../database/collection';
import type { Database } from '../database/database';
import { childrenKey, type Parent } from '../documents/generation';
import type { KnownVersions } from '../database/known-versions';

async function dropChildren<Doc extends { id: string }>(
  children: Collection<Doc>,
  parents: readonly Parent[],
): Promise<void> {
  await children.remove(await children.get(parents.map(childrenKey)));
}

export async function dropLayoutChildren(db: Database, layout: Parent): Promise<void> {
  await dropChildren(db.tracks, [layout]);
  await dropChildren(db.cars, [layout]);
}

export const dropPlanChildren = (db: Database, plans: readonly Parent[]): Promise<void> =>
  dropChildren(db.targets, plans);

export async function dropPlansOf(
  db: Database,
  known: KnownVersions,
  layoutId: string,
): Promise<void> {
  const plans = await db.plans.find({ layoutId });
  await db.plans.remove(plans);
  for (const { id } of plans) known.plans.delete(id);
  await dropPlanChildren(db, plans);
}

async function dropStrayChildren<Doc extends { id: string }, ParentDoc extends Parent>(
  children: Collection<Doc>,
  parents: Collection<ParentDoc>,
): Promise<void> {
  if ((await children.count()) === (await parents.count())) return;
  const found = await parents.find();
  // A damaged parent may no longer name its children, and they are all that could restore it.
  if ((await children.get(found.map(childrenKey))).length < found.length) return;
  const keys = new Set(found.map(childrenKey));
  await children.remove((await children.find()).filter(({ id }) => !keys.has(id)));
}

/** Removes what interrupted writes left. Only safe while no other tab can be in mid-write. */
export async function dropStrays(db: Database): Promise<void> {
  const layouts = await db.layouts.find();
  let placed = 0;
  for (const { id } of layouts) placed += await db.plans.count({ layoutId: id });
  if (placed < (await db.plans.count())) {
    const layoutIds = new Set(layouts.map(({ id }) => id));
    await db.plans.remove((await db.plans.find()).filter((plan) => !layoutIds.has(plan.layoutId)));
  }
  await dropStrayChildren(db.tracks, db.layouts);
  await dropStrayChildren(db.cars, db.layouts);
  await dropStrayChildren(db.targets, db.plans);
}

export async function purgeTombstones(db: Database): Promise<void> {
  for (const collection of [db.layouts, db.tracks, db.cars, db.plans, db.targets]) {
    await collection.purgeTombstones();
  }
}
