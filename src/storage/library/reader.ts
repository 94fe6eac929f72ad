import { findInconsistency } from '@/yard/consistency';
import type { Layout } from '@/yard/layout';
import type { Plan } from '@/yard/plan';
import { versionOf, type Stored } from '../database/collection';
import type { Database } from '../database/database';
import {
  isSameVersion,
  readLayout,
  readPlans,
  type KnownVersions,
} from '../database/known-versions';
import { parseEntry, type PlanDocument } from '../documents/plan-documents';
import type { WriteQueue } from '../writing/write-queue';
import type { Conflicts } from './conflicts';
import { damageTo } from './damage';
import type { LibraryView } from './view';

interface Parts {
  view: LibraryView;
  known: KnownVersions;
  conflicts: Conflicts;
  queue: WriteQueue;
}

/** Which of a layout's plans to read again. */
type Scope = ReadonlySet<string> | 'all';

/** Brings what is stored into view: at launch, on demand, and after another tab writes. */
export function createReader({ view, known, conflicts, queue }: Parts) {
  const stale = new Map<string, Scope>();
  let isAllStale = true;

  function markStale(layoutId: string, planId?: string): void {
    const scope = stale.get(layoutId) ?? new Set();
    stale.set(layoutId, !planId || scope === 'all' ? 'all' : new Set(scope).add(planId));
  }

  function noteDeletedElsewhere(id: string): void {
    conflicts.deleted.set(id, 'elsewhere');
    known.plans.delete(id);
  }

  /** Records the documents as the versions that this tab has seen, and says what to show. */
  function adopt(
    layout: Layout,
    documents: readonly Stored<PlanDocument>[],
    read: ReadonlyMap<string, Plan | null>,
  ) {
    const found = documents.map((document) => {
      const { id } = document;
      const seen = known.plans.get(id);
      const plan = read.get(id) ?? null;
      const isSound = plan && (plan === seen?.value || !findInconsistency(layout, plan));
      const value = isSound ? plan : null;
      const shown = view.state.plans.get(id);
      if (shown && shown !== value) conflicts.outdated.add(shown);
      known.plans.set(id, { version: versionOf(document), value });
      const isStillDamaged = view.state.damaged.has(id) && isSameVersion(document, seen);
      const isDamaged = read.has(id) ? !value : isStillDamaged;
      return { document, value, entry: isDamaged ? null : parseEntry(document) };
    });
    return {
      entries: found.flatMap(({ entry }) => entry ?? []),
      plans: found.flatMap(({ value }) => value ?? []),
      damaged: found.flatMap(({ document, entry }) => (entry ? [] : damageTo('plan', document))),
    };
  }

  /** A layout and its plans change in the view together, and only when none has a write queued. */
  async function refresh(db: Database, layoutId: string, asked: Scope): Promise<void> {
    const stored = await readLayout(db, known, layoutId);
    const layout = stored?.value;
    const scope = layout && stored === known.layouts.get(layoutId) ? asked : 'all';
    let documents: Stored<PlanDocument>[] = [];
    if (layout) {
      documents = await (scope === 'all' ? db.plans.find({ layoutId }) : db.plans.get([...scope]));
    }
    const broken = stored && !layout ? await db.layouts.get([layoutId]) : [];
    const loaded = documents.filter(({ id }) => view.state.plans.has(id));
    const read = await readPlans(db, known, loaded);
    if (queue.touches(layoutId)) return markStale(layoutId);

    const shown = view.state.layouts.get(layoutId);
    if (shown && shown !== layout) {
      conflicts.outdated.add(shown);
      conflicts.retire(shown, layout);
    }
    if (stored) known.layouts.set(layoutId, stored);
    else known.layouts.delete(layoutId);

    const present = new Set(layout ? [layoutId, ...documents.map(({ id }) => id)] : []);
    const expected = view.planIdsOf(layoutId).filter((id) => scope === 'all' || scope.has(id));
    const removed = [...(shown ? [layoutId] : []), ...expected].filter((id) => !present.has(id));
    for (const id of present) conflicts.forget(id);
    removed.forEach(noteDeletedElsewhere);
    if (layout) view.show({ layouts: [layout], removed, ...adopt(layout, documents, read) });
    else view.show({ removed, damaged: broken.map((document) => damageTo('layout', document)) });
  }

  async function refreshStale(db: Database): Promise<void> {
    if (isAllStale) {
      for (const { id } of [...(await db.layouts.find()), ...view.state.layouts.values()])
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
      !view.state.plans.has(id) && conflicts.deleted.get(id) !== 'here';
    const all = await db.plans.get([...new Set(ids)].filter(isWanted));
    for (const layoutId of new Set(all.map((document) => document.layoutId))) {
      const seen = known.layouts.get(layoutId);
      if (!isSameVersion(await db.layouts.one(layoutId), seen)) await refresh(db, layoutId, 'all');
      const documents = all.filter((document) => document.layoutId === layoutId);
      const read = await readPlans(db, known, documents);
      const layout = view.state.layouts.get(layoutId);
      if (!layout) continue;
      const isUnsettled = queue.touches(layoutId) || stale.has(layoutId);
      if (isUnsettled && [...read.values()].some((p) => p && findInconsistency(layout, p))) {
        throw new Error('The plan cannot be opened until the changes to its layout are saved');
      }
      const wanted = documents.filter(({ id }) => isWanted(id));
      view.show(adopt(layout, wanted, read));
    }
    // Listed, but gone before word of it came from the other tab.
    const removed = ids.filter((id) => isWanted(id) && view.state.planEntries.has(id));
    removed.forEach(noteDeletedElsewhere);
    view.show({ removed });
  }

  return {
    markStale,
    markAllStale: () => void (isAllStale = true),
    hasStale: () => isAllStale || stale.size > 0,
    refreshStale,
    loadPlans,
  };
}
