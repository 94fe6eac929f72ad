import { findInconsistency } from '@/yard/consistency';
import type { Layout } from '@/yard/layout';
import type { Plan } from '@/yard/plan';
import { versionOf, type Stored } from './collection';
import type { Database } from './database';
import type { Past } from './past';
import { parseEntry, type PlanDocument } from './plan-documents';
import { isSameVersion, readLayout, readPlans, type Saved } from './saved';
import type { Shelf } from './shelf';
import type { WriteQueue } from './write-queue';

interface Parts {
  shelf: Shelf;
  saved: Saved;
  past: Past;
  queue: WriteQueue;
}

/** Which of a layout's plans to read again. */
type Scope = ReadonlySet<string> | 'all';

/** Brings what is stored onto the shelf: at launch, on demand, and after another tab writes. */
export function createReader({ shelf, saved, past, queue }: Parts) {
  const stale = new Map<string, Scope>();
  let isAllStale = true;

  function markStale(layoutId: string, planId?: string): void {
    const scope = stale.get(layoutId) ?? new Set();
    stale.set(layoutId, !planId || scope === 'all' ? 'all' : new Set(scope).add(planId));
  }

  function noteDeletedElsewhere(id: string): void {
    past.deleted.set(id, 'elsewhere');
    saved.plans.delete(id);
  }

  /** Records the documents as the versions that this tab has seen, and says what to show. */
  function adopt(
    layout: Layout,
    documents: readonly Stored<PlanDocument>[],
    read: ReadonlyMap<string, Plan | null>,
  ) {
    const found = documents.map((document) => {
      const { id } = document;
      const known = saved.plans.get(id);
      const plan = read.get(id) ?? null;
      const isSound = plan && (plan === known?.value || !findInconsistency(layout, plan));
      const value = isSound ? plan : null;
      const shown = shelf.state.plans.get(id);
      if (shown && shown !== value) past.outdated.add(shown);
      saved.plans.set(id, { version: versionOf(document), value });
      const isStillUnreadable = shelf.state.unreadable.has(id) && isSameVersion(document, known);
      const isUnreadable = read.has(id) ? !value : isStillUnreadable;
      return { id, value, entry: isUnreadable ? null : parseEntry(document) };
    });
    return {
      entries: found.flatMap(({ entry }) => entry ?? []),
      plans: found.flatMap(({ value }) => value ?? []),
      unreadable: found.filter(({ entry }) => !entry).map(({ id }) => id),
    };
  }

  /** A layout and its plans change on the shelf together, and only when none has a write queued. */
  async function refresh(db: Database, layoutId: string, asked: Scope): Promise<void> {
    const stored = await readLayout(db, saved, layoutId);
    const layout = stored?.value;
    const scope = layout && stored === saved.layouts.get(layoutId) ? asked : 'all';
    let documents: Stored<PlanDocument>[] = [];
    if (layout) {
      documents = await (scope === 'all' ? db.plans.find({ layoutId }) : db.plans.get([...scope]));
    }
    const loaded = documents.filter(({ id }) => shelf.state.plans.has(id));
    const read = await readPlans(db, saved, loaded);
    if (queue.touches(layoutId)) return markStale(layoutId);

    const shown = shelf.state.layouts.get(layoutId);
    if (shown && shown !== layout) {
      past.outdated.add(shown);
      past.retire(shown, layout);
    }
    if (stored) saved.layouts.set(layoutId, stored);
    else saved.layouts.delete(layoutId);

    const present = new Set(layout ? [layoutId, ...documents.map(({ id }) => id)] : []);
    const expected = shelf.planIdsOf(layoutId).filter((id) => scope === 'all' || scope.has(id));
    const removed = [...(shown ? [layoutId] : []), ...expected].filter((id) => !present.has(id));
    for (const id of present) past.forget(id);
    removed.forEach(noteDeletedElsewhere);
    if (layout) shelf.show({ layouts: [layout], removed, ...adopt(layout, documents, read) });
    else shelf.show({ removed, unreadable: stored ? [layoutId] : [] });
  }

  async function refreshStale(db: Database): Promise<void> {
    if (isAllStale) {
      for (const { id } of [...(await db.layouts.find()), ...shelf.state.layouts.values()])
        markStale(id);
      isAllStale = false;
    }
    for (const [layoutId, scope] of [...stale]) {
      if (queue.touches(layoutId)) continue;
      stale.delete(layoutId);
      try {
        await refresh(db, layoutId, scope);
      } catch (error) {
        markStale(layoutId);
        throw error;
      }
    }
  }

  async function loadPlans(db: Database, ids: readonly string[]): Promise<void> {
    const isWanted = (id: string): boolean =>
      !shelf.state.plans.has(id) && past.deleted.get(id) !== 'here';
    const all = await db.plans.get([...new Set(ids)].filter(isWanted));
    for (const layoutId of new Set(all.map((document) => document.layoutId))) {
      const known = saved.layouts.get(layoutId);
      if (!isSameVersion(await db.layouts.one(layoutId), known)) await refresh(db, layoutId, 'all');
      const documents = all.filter((document) => document.layoutId === layoutId);
      const read = await readPlans(db, saved, documents);
      const layout = shelf.state.layouts.get(layoutId);
      if (!layout) continue;
      const isUnsettled = queue.touches(layoutId) || stale.has(layoutId);
      if (isUnsettled && [...read.values()].some((p) => p && findInconsistency(layout, p))) {
        throw new Error('The plan cannot be opened until the changes to its layout are saved');
      }
      const wanted = documents.filter(({ id }) => isWanted(id));
      shelf.show(adopt(layout, wanted, read));
    }
    // Listed, but gone before word of it came from the other tab.
    const removed = ids.filter((id) => isWanted(id) && shelf.state.planEntries.has(id));
    removed.forEach(noteDeletedElsewhere);
    shelf.show({ removed });
  }

  return {
    markStale,
    markAllStale: () => void (isAllStale = true),
    hasStale: () => isAllStale || stale.size > 0,
    refreshStale,
    loadPlans,
  };
}
