import type { StoreApi } from 'zustand/vanilla';
import type { Layout } from '@/yard/layout';
import type { LayoutWithPlans, Plan } from '@/yard/plan';

/** Enough of a plan to count, name and order it without loading it. */
export type PlanEntry = Pick<Plan, 'id' | 'layoutId' | 'name' | 'createdAt'>;

export interface LibraryState {
  layouts: ReadonlyMap<string, Layout>;
  planEntries: ReadonlyMap<string, PlanEntry>;
  /** The plans loaded so far, each consistent with its layout. */
  plans: ReadonlyMap<string, Plan>;
  /** Layouts and plans whose last write failed, and which live in memory alone until a retry. */
  unsaved: ReadonlySet<string>;
  /** Stored layouts and plans found to be damaged. They are not shown, and are left as they are. */
  unreadable: ReadonlySet<string>;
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
  /** Tries the failed writes again now. Resolves once the queue is idle. */
  flush(): Promise<void>;
  onNotice(listener: (notice: StorageNotice) => void): () => void;
  close(): Promise<void>;
}
