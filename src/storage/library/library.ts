import { findInconsistency } from '@/yard/consistency';
import type { LayoutWithPlans } from '@/yard/plan';
import { connect } from '../database/connection';
import type { Database } from '../database/database';
import type { KnownVersions } from '../database/known-versions';
import type { Library, StorageNotice } from '../library-types';
import type { Platform } from '../platform/platform-types';
import { writeAll } from '../writing/by-generation';
import { commit } from '../writing/commit';
import { createSweeper } from '../writing/sweeper';
import { rewriteOldFormat } from '../writing/upgrade';
import { WriteQueue, type Write } from '../writing/write-queue';
import { Conflicts } from './conflicts';
import { createDamageChecks } from './damage';
import { createDeletes } from './deletes';
import { createEdits } from './edits';
import { inBatches } from './in-batches';
import { createReader } from './reader';
import { LibraryView } from './view';

/** Each row of a list asks for its own plan. A few at a time, they show soon and block nothing. */
const LOADED_TOGETHER = 3;

function assertStorable(items: readonly LayoutWithPlans[]): void {
  const ids = items.flatMap(({ layout, plans }) => [layout, ...plans].map(({ id }) => id));
  if (new Set(ids).size < ids.length) throw new Error('Two layouts or plans have the same id');
  for (const { layout, plans } of items) {
    const bad = plans.find(
      (plan) => plan.layoutId !== layout.id || findInconsistency(layout, plan),
    );
    if (bad) throw new Error(`The plan ${bad.name} is not consistent with its layout`);
  }
}

export async function openLibraryOn(platform: Platform): Promise<Library> {
  const listeners = new Set<(notice: StorageNotice) => void>();
  const notify = (notice: StorageNotice): void => listeners.forEach((listener) => listener(notice));
  const view = new LibraryView();
  const conflicts = new Conflicts();
  const known: KnownVersions = { layouts: new Map(), plans: new Map() };
  const queue = new WriteQueue({ perform, onBusy: () => platform.onPendingChange?.(true), onIdle });
  const edits = createEdits({ view, conflicts, queue, notify });
  const reader = createReader({ view, known, conflicts, queue });
  const connection = connect(platform, {
    onChange(layoutId, planId) {
      reader.markStale(layoutId, planId);
      void catchUp();
    },
    onReopen: reader.markAllStale,
  });
  const sweeper = createSweeper(platform, connection, known);
  const load = inBatches(LOADED_TOGETHER, (ids: string[]) =>
    connection.use((db) => reader.loadPlans(db, ids)),
  );
  const damage = createDamageChecks({ view, known, connection, platform, loadPlans: load });

  /** A refresh that fails stays due, and meanwhile each write still checks what is stored. */
  function catchUp(): Promise<void> {
    return connection.use(reader.refreshStale).catch(() => undefined);
  }

  function perform(write: Write): Promise<void> {
    return connection.use(async (db) => {
      const outcome = await commit(db, known, write).catch((error: unknown) => {
        sweeper.schedule();
        throw error;
      });
      if (outcome === 'leftovers') sweeper.schedule();
      if (outcome.endsWith('conflict')) reader.markStale(write.layoutId);
      if (outcome === 'layout-conflict') edits.keepLayoutAsCopy(write.layoutId);
      if (outcome === 'plan-conflict') edits.keepPlanAsCopy(write.id);
    });
  }

  function onIdle(left: readonly Write[]): void {
    platform.onPendingChange?.(left.length > 0);
    if (reader.hasStale()) void catchUp();
    const before = view.state.unsaved;
    const unsaved = new Set(left.map(({ id }) => id));
    if (unsaved.size === before.size && left.every(({ id }) => before.has(id))) return;
    view.store.setState({ unsaved });
    if (before.size === 0) notify({ kind: 'write-failed' });
    if (unsaved.size === 0) notify({ kind: 'write-recovered' });
  }

  async function addAll(items: readonly LayoutWithPlans[]): Promise<void> {
    assertStorable(items);
    await queue.flush();
    await connection.use(async (db) => {
      const layouts = items.map(({ layout }) => layout);
      const plans = items.flatMap((item) => item.plans);
      const isQueued = [...layouts, ...plans].some(({ id }) => view.state.unsaved.has(id));
      if (isQueued) throw new Error('Earlier changes to these layouts are not saved yet');
      sweeper.schedule();
      await writeAll(db, known, items);
      for (const { id } of [...layouts, ...plans]) conflicts.forget(id);
      view.show({ layouts, plans });
    });
  }

  async function flush(): Promise<void> {
    await queue.flush();
    await catchUp();
  }

  async function launch(db: Database): Promise<void> {
    await reader.refreshStale(db);
    for (const { value: layout, isOld } of known.layouts.values()) {
      if (!layout || !isOld) continue;
      // An older format can be read as it is, so a full disk only puts this off.
      await rewriteOldFormat(db, known, layout).catch(() => undefined);
      reader.markStale(layout.id);
    }
    await reader.refreshStale(db);
    await damage.checkForLosses(db);
  }

  const stopWaitingForData = view.store.subscribe(({ layouts }) => {
    if (layouts.size === 0) return;
    stopWaitingForData();
    view.store.setState({ wasEmptied: false });
    platform.onFirstData?.();
  });

  try {
    await connection.use(launch);
  } catch (error) {
    await connection.close().catch(() => undefined);
    throw error;
  }
  sweeper.schedule();

  return {
    store: view.store,
    saveLayout: edits.saveLayout,
    savePlan: edits.savePlan,
    ...createDeletes({ view, conflicts, queue, edits, markStale: reader.markStale }),
    addAll,
    flush,
    checkPlans: damage.checkPlans,
    discardDamaged: (items) =>
      connection.use((db) => damage.discard(db, items)).finally(sweeper.schedule),
    async loadPlans(ids) {
      const isLoaded = ids.every((id) => view.state.plans.has(id));
      if (!isLoaded) await load(ids);
      return view.loadedPlans(ids);
    },
    onNotice(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    async close() {
      await flush();
      queue.stopRetrying();
      await sweeper.finish();
      await connection.close();
    },
  };
}
