import type { Collection, Stored } from '../database/collection';
import type { Database } from '../database/database';
import { readPlans, type KnownVersions } from '../database/known-versions';
import { childrenKey, type Parent } from '../documents/generation';
import type { PlanDocument } from '../documents/plan-documents';
import { findStrayChildren, findStrayPlans } from './strays';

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

/** Drops the plans of a deleted layout. A damaged one stays until the user discards it. */
export async function dropWholePlans(
  db: Database,
  known: KnownVersions,
  documents: readonly Stored<PlanDocument>[],
): Promise<void> {
  const read = await readPlans(db, known, documents);
  const whole = documents.filter(({ id }) => read.get(id));
  await db.plans.remove(whole);
  for (const { id } of whole) known.plans.delete(id);
  await dropPlanChildren(db, whole);
}

export async function purgeChildTombstones(db: Database): Promise<void> {
  for (const children of [db.tracks, db.cars, db.targets]) await children.purgeTombstones();
}

/** Removes what interrupted writes left. Only safe while no other tab can be in mid-write. */
export async function dropLeftovers(db: Database, known: KnownVersions): Promise<void> {
  await dropWholePlans(db, known, (await findStrayPlans(db)).leftovers);
  await db.tracks.remove((await findStrayChildren(db.tracks, db.layouts)).leftovers);
  await db.cars.remove((await findStrayChildren(db.cars, db.layouts)).leftovers);
  await db.targets.remove((await findStrayChildren(db.targets, db.plans)).leftovers);
  // Last, since these are the proof that the rest were leftovers.
  await db.plans.purgeTombstones();
  await db.layouts.purgeTombstones();
}
