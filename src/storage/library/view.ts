import { createStore } from 'zustand/vanilla';
import type { Layout } from '@/yard/layout';
import type { Plan } from '@/yard/plan';
import { entryOf } from '../documents/plan-documents';
import type { Damage, LibraryState, PlanEntry } from '../library-types';

/** Things to show, and the ids of things to take away. A layout takes its plans with it. */
export interface Change {
  layouts?: readonly Layout[];
  entries?: readonly PlanEntry[];
  plans?: readonly Plan[];
  removed?: readonly string[];
  damaged?: readonly Damage[];
}

const isSameEntry = (a: PlanEntry, b: PlanEntry): boolean =>
  a.name === b.name && a.layoutId === b.layoutId && a.createdAt === b.createdAt;

/** The same map when nothing changes, so that nothing renders again. */
function updated<Item extends { id: string }>(
  map: ReadonlyMap<string, Item>,
  items: readonly Item[],
  removed: readonly string[],
  isSame: (a: Item, b: Item) => boolean = Object.is,
): ReadonlyMap<string, Item> {
  const changed = items.filter((item) => {
    const shown = map.get(item.id);
    return !shown || !isSame(shown, item);
  });
  if (changed.length === 0 && !removed.some((id) => map.has(id))) return map;
  const next = new Map(map);
  for (const item of changed) next.set(item.id, item);
  for (const id of removed) next.delete(id);
  return next;
}

/** What the screens see. Each change is one step, so no plan is ever seen with the wrong layout. */
export class LibraryView {
  readonly store = createStore<LibraryState>(() => ({
    layouts: new Map(),
    planEntries: new Map(),
    plans: new Map(),
    unsaved: new Set(),
    damaged: new Map(),
    wasEmptied: false,
  }));

  get state(): LibraryState {
    return this.store.getState();
  }

  planIdsOf(layoutId: string): string[] {
    const entries = [...this.state.planEntries.values()];
    return entries.filter((entry) => entry.layoutId === layoutId).map(({ id }) => id);
  }

  loadedPlans(ids: readonly string[]): Plan[] {
    return ids.flatMap((id) => this.state.plans.get(id) ?? []);
  }

  show({ layouts = [], entries = [], plans = [], removed = [], damaged = [] }: Change): void {
    const { state } = this;
    const gone = [...removed, ...damaged.map(({ id }) => id)].flatMap((id) =>
      state.layouts.has(id) ? [id, ...this.planIdsOf(id)] : [id],
    );
    const allEntries = [...entries, ...plans].map(entryOf);
    const mended = [...layouts, ...plans].map(({ id }) => id);
    this.store.setState({
      layouts: updated(state.layouts, layouts, gone),
      planEntries: updated(state.planEntries, allEntries, gone, isSameEntry),
      plans: updated(state.plans, plans, gone),
      damaged: updated(state.damaged, damaged, mended),
    });
  }
}
