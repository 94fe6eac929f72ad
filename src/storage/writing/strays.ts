import type { Collection, Stored } from '../database/collection';
import type { Database } from '../database/database';
import { isIntact } from '../documents/checksum';
import { childrenKey, parentOf, type Parent } from '../documents/generation';
import type { PlanDocument } from '../documents/plan-documents';

// A stray is a document that no layout or plan names. It is a leftover only with proof: its parent
// has a tombstone, or is intact and has newer children. Any other stray is a sign of damage.

export interface Strays<Doc> {
  leftovers: Stored<Doc>[];
  /** Their parent is missing, and was not deleted. */
  orphans: Stored<Doc>[];
}

async function deletedAmong<Doc extends { id: string }>(
  parents: Collection<Doc>,
  ids: readonly string[],
): Promise<Set<string>> {
  const tombstones = await parents.tombstones(ids);
  return new Set(tombstones.filter(isIntact).map(({ id }) => id));
}

export async function findStrayPlans(db: Database): Promise<Strays<PlanDocument>> {
  const layoutIds = new Set((await db.layouts.find()).map(({ id }) => id));
  let placed = 0;
  for (const layoutId of layoutIds) placed += await db.plans.count({ layoutId });
  if (placed === (await db.plans.count())) return { leftovers: [], orphans: [] };
  const strays = (await db.plans.find()).filter(({ layoutId }) => !layoutIds.has(layoutId));
  const deleted = await deletedAmong(
    db.layouts,
    strays.map(({ layoutId }) => String(layoutId)),
  );
  return {
    leftovers: strays.filter(({ layoutId }) => deleted.has(layoutId)),
    orphans: strays.filter(({ layoutId }) => !deleted.has(layoutId)),
  };
}

export async function findStrayChildren<Doc extends { id: string }, ParentDoc extends Parent>(
  children: Collection<Doc>,
  parents: Collection<ParentDoc>,
): Promise<Strays<Doc>> {
  if ((await children.count()) === (await parents.count())) return { leftovers: [], orphans: [] };
  const present = new Map((await parents.find()).map((parent) => [parent.id, parent]));
  const all = new Map((await children.find()).map((child) => [child.id, child]));
  const named = new Set([...present.values()].map(childrenKey));
  const strays = [...all.values()].filter(({ id }) => !named.has(id));
  const parentIdOf = (child: Doc): string => parentOf(child).id;
  const deleted = await deletedAmong(parents, strays.map(parentIdOf));

  function isReplaced(child: Doc): boolean {
    const parent = present.get(parentIdOf(child));
    const successor = parent && all.get(childrenKey(parent));
    return !!parent && !!successor && isIntact(parent) && isIntact(successor);
  }

  return {
    leftovers: strays.filter(
      (child) => deleted.has(parentIdOf(child)) || (isReplaced(child) && isIntact(child)),
    ),
    orphans: strays.filter(
      (child) => !deleted.has(parentIdOf(child)) && !present.has(parentIdOf(child)),
    ),
  };
}
