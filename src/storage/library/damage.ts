import type { Connection } from '../database/connection';
import type { Database } from '../database/database';
import type { KnownVersions } from '../database/known-versions';
import { isIntact } from '../documents/checksum';
import { childrenKey, parentOf } from '../documents/generation';
import type { Damage, LibraryState } from '../library-types';
import type { Platform } from '../platform/platform-types';
import { findStrayChildren, findStrayPlans } from '../writing/strays';
import type { LibraryView } from './view';

const textOrNull = (value: unknown): string | null => (typeof value === 'string' ? value : null);

/** Says what it can of a document, any field of which may be gone. */
export const damageTo = (
  what: Damage['what'],
  { id, name, layoutId }: { id: string; name?: unknown; layoutId?: unknown },
): Damage => ({ what, id, name: textOrNull(name), layoutId: textOrNull(layoutId) });

/** Whether every stored document belongs to something in view, going by their numbers. */
async function isAllInView(db: Database, { layouts, planEntries }: LibraryState): Promise<boolean> {
  const [tracks, plans, targets] = await Promise.all(
    [db.tracks, db.plans, db.targets].map((collection) => collection.count()),
  );
  return tracks === layouts.size && plans === planEntries.size && targets === planEntries.size;
}

/** Layouts and plans that are gone, and are known only by what belonged to them. */
async function findLost(db: Database, state: LibraryState): Promise<Damage[]> {
  if (await isAllInView(db, state)) return [];
  const plans = await findStrayPlans(db);
  const tracks = await findStrayChildren(db.tracks, db.layouts);
  const targets = await findStrayChildren(db.targets, db.plans);
  // A parent whose id changed is already counted, and is known by its generation.
  const damagedIds = [...state.damaged.keys()];
  const counted = [...(await db.layouts.get(damagedIds)), ...(await db.plans.get(damagedIds))];
  const lost = (what: Damage['what'], orphans: readonly { id: string }[]): Damage[] =>
    orphans
      .map(parentOf)
      .filter(({ generation }) => !counted.some((parent) => parent.generation === generation))
      .map((parent) => damageTo(what, parent));
  return [
    ...lost('layout', tracks.orphans),
    ...lost('plan', targets.orphans),
    ...[...plans.orphans, ...plans.leftovers.filter((plan) => !isIntact(plan))].map((plan) =>
      damageTo('plan', plan),
    ),
  ];
}

/** Compares a plan's documents with their checksums, without the cost of loading it. */
async function isPlanIntact(db: Database, id: string): Promise<boolean> {
  const plan = await db.plans.one(id);
  const targets = plan && (await db.targets.one(childrenKey(plan)));
  return !!plan && !!targets && isIntact(plan) && isIntact(targets);
}

interface Parts {
  view: LibraryView;
  known: KnownVersions;
  connection: Connection;
  platform: Platform;
  loadPlans(ids: readonly string[]): Promise<unknown>;
}

/** Finds the damage that reading a layout or a plan would not meet, and discards damage on request. */
export function createDamageChecks({ view, known, connection, platform, loadPlans }: Parts) {
  const isEmpty = (): boolean => view.state.layouts.size + view.state.damaged.size === 0;

  /** Expects the view to be up to date. */
  async function checkForLosses(db: Database): Promise<void> {
    view.show({ damaged: await findLost(db, view.state) });
    if (!isEmpty()) return db.noteLayoutsHeld(true);
    view.store.setState({ wasEmptied: await platform.holdsLayouts.read().catch(() => false) });
  }

  async function checkPlans(): Promise<void> {
    for (const id of view.state.planEntries.keys()) {
      if (view.state.plans.has(id)) continue;
      if (!(await connection.use((db) => isPlanIntact(db, id)))) await loadPlans([id]);
    }
  }

  /** A tombstone for each makes leftovers of all that belonged to it. */
  async function discard(db: Database, items: readonly Damage[]): Promise<void> {
    const damaged = new Map(view.state.damaged);
    const going = items.filter(({ id }) => damaged.delete(id));
    const idsOf = (kind: Damage['what']): string[] =>
      going.filter(({ what }) => what === kind).map(({ id }) => id);
    if (view.state.layouts.size === 0) await db.noteLayoutsHeld(false);
    for (const layoutId of idsOf('layout'))
      await db.plans.remove(await db.plans.find({ layoutId }));
    await db.plans.bury(idsOf('plan'));
    await db.layouts.bury(idsOf('layout'));
    for (const id of idsOf('plan')) known.plans.delete(id);
    for (const id of idsOf('layout')) known.layouts.delete(id);
    view.store.setState({ damaged, wasEmptied: false });
  }

  return { checkForLosses, checkPlans, discard };
}
