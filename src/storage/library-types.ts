import type { StoreApi } from 'zustand/vanilla';
import type { Layout } from '@/yard/layout';
import type { LayoutWithPlans, Plan } from '@/yard/plan';

/** Enough of a plan to count, name and order it without loading it. */
export type PlanEntry = Pick<Plan, 'id' | 'layoutId' | 'name' | 'createdAt'>;

/** A stored layout or plan that cannot be read, and what can still be told of it. */
export interface Damage {
  what: 'layout' | 'plan';
  id: string;
  name: string | null;
  /** A plan's layout, which may be gone too. */
  layoutId: string | null;
}

export interface LibraryState {
  layouts: ReadonlyMap<string, Layout>;
  planEntries: ReadonlyMap<string, PlanEntry>;
  /** The plans loaded so far, each consistent with its layout. */
  plans: ReadonlyMap<string, Plan>;
  /** Layouts and plans whose last write failed, and which live in memory alone until a retry. */
  unsaved: ReadonlySet<string>;
  /** By id. They are not shown, and are left as they are until the user discards them. */
  damaged: ReadonlyMap<string, Damage>;
  /** The database held layouts when last used, and now has no trace of them. */
  wasEmptied: boolean;
}

export type StorageNotice =
  | { kind: 'write-failed' }
  | { kind: 'write-recovered' }
  /** Another tab changed the same thing first, so this tab's version went into a copy. */
  | { kind: 'kept-as-copy'; what: 'layout' | 'plan'; id: string; copyId: string; name: string };

/** Brings back what a delete removed, under the same ids. A second call does nothing. */
export type Undo = () => Promise<void>;

/** Everything the user has made. Saves and deletes show in `store` at once and are written in order. */
export interface Library {
  store: StoreApi<LibraryState>;
  /** Brings plans into `store`, and leaves out those that do not exist. */
  loadPlans(ids: readonly string[]): Promise<Plan[]>;
  /**
   * An editor that holds a draft passes the stored value that the draft began as. If another tab
   * has replaced that value since, the draft is kept as a copy.
   */
  saveLayout(layout: Layout, basedOn?: Layout): void;
  deleteLayout(id: string): Undo;
  /** Throws when the plan is not consistent with its layout. `basedOn` is as for `saveLayout`. */
  savePlan(plan: Plan, basedOn?: Plan): void;
  deletePlan(id: string): Undo;
  /** Stores new layouts with their plans, whole or not at all. Rejects when nothing was stored. */
  addAll(items: readonly LayoutWithPlans[]): Promise<void>;
  /** Looks for damage in the plans not yet loaded, one at a time, and adds it to `damaged`. */
  checkPlans(): Promise<void>;
  /** Deletes for good these items of `damaged`, and clears `wasEmptied`. */
  discardDamaged(items: readonly Damage[]): Promise<void>;
  /** Tries the failed writes again now. Resolves once the queue is idle. */
  flush(): Promise<void>;
  onNotice(listener: (notice: StorageNotice) => void): () => void;
  close(): Promise<void>;
}
