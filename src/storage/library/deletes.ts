import { findInconsistency } from '@/yard/consistency';
import type { Layout } from '@/yard/layout';
import type { Plan } from '@/yard/plan';
import type { Undo } from '../library-types';
import type { Removed, Write, WriteQueue } from '../writing/write-queue';
import type { Conflicts } from './conflicts';
import type { Edits } from './edits';
import type { LibraryView } from './view';

interface Parts {
  view: LibraryView;
  conflicts: Conflicts;
  queue: WriteQueue;
  edits: Edits;
  /** Has the layout and its plans read again, once its writes are done. */
  markStale(layoutId: string): void;
}

const nothingToUndo: Undo = async () => undefined;

/** Deletes at once. What went stays in memory for as long as the caller keeps the `Undo`. */
export function createDeletes({ view, conflicts, queue, edits, markStale }: Parts) {
  /** A delete that has not been written yet is undone by taking it out of the queue. */
  function undoOf(write: Write, bringBack: (wasWritten: boolean) => void): Undo {
    let isUndone = false;
    return async () => {
      if (isUndone) return;
      isUndone = true;
      await queue.withdraw(write, (wasWritten) => {
        if (conflicts.deleted.get(write.id) === 'here') conflicts.deleted.delete(write.id);
        markStale(write.layoutId);
        bringBack(wasWritten);
      });
    };
  }

  /** Makes a save again, as a copy if the delete found that another tab had got there first. */
  function redo(write: Write, { changedElsewhere }: Removed): void {
    if (write.kind !== 'save-layout' && write.kind !== 'save-plan') return;
    const value = write.kind === 'save-plan' ? write.plan : write.layout;
    if (changedElsewhere.has(write.id)) conflicts.outdated.add(value);
    if (write.kind === 'save-plan') edits.savePlan(write.plan, write.plan);
    else edits.saveLayout(write.layout, write.layout);
  }

  function restoreLayout(layout: Layout, found: readonly Plan[]): void {
    const { id } = layout;
    const plans = found.filter((plan) => conflicts.deleted.get(plan.id) !== 'here');
    queue.add({ kind: 'restore-layout', id, layoutId: id, layout, plans });
    view.show({ layouts: [layout], plans });
  }

  function deleteLayout(id: string): Undo {
    const layout = view.state.layouts.get(id);
    if (!layout) return nothingToUndo;
    const entries = [...view.state.planEntries.values()].filter((each) => each.layoutId === id);
    const plans = view.loadedPlans(entries.map((each) => each.id));
    let removed: Removed | undefined;
    const write: Write = { kind: 'delete-layout', id, layoutId: id, keep: (it) => (removed = it) };
    conflicts.deleted.set(id, 'here');
    const dropped = queue.remove((other) => other.layoutId === id && other.kind !== 'delete-plan');
    queue.add(write);
    view.show({ removed: [id] });

    return undoOf(write, (wasWritten) => {
      if (view.state.layouts.has(id)) {
        edits.copyWithPlans(removed?.layout ?? layout, removed?.plans ?? plans);
      } else if (!wasWritten) {
        for (const each of dropped) queue.add(each);
        view.show({ layouts: [layout], entries, plans });
      } else if (removed) {
        conflicts.retire(layout, removed.layout);
        restoreLayout(removed.layout, removed.plans);
        for (const each of dropped) redo(each, removed);
      } else {
        restoreLayout(layout, plans);
      }
    });
  }

  function deletePlan(id: string): Undo {
    const entry = view.state.planEntries.get(id);
    if (!entry) return nothingToUndo;
    const { layoutId } = entry;
    const loaded = view.loadedPlans([id]);
    let removed: Removed | undefined;
    const write: Write = { kind: 'delete-plan', id, layoutId, keep: (it) => (removed = it) };
    conflicts.deleted.set(id, 'here');
    const dropped = queue.add(write);
    view.show({ removed: [id] });

    return undoOf(write, (wasWritten) => {
      const layout = view.state.layouts.get(layoutId);
      if (wasWritten) {
        if (removed) conflicts.retire(removed.layout);
        for (const plan of removed?.plans ?? loaded) edits.savePlan(plan);
        if (dropped && removed) redo(dropped, removed);
      } else if (layout) {
        const plans = loaded.filter((plan) => !findInconsistency(layout, plan));
        view.show({ entries: [entry], plans });
        if (dropped?.kind === 'save-plan') edits.savePlan(dropped.plan);
      }
    });
  }

  return { deleteLayout, deletePlan };
}
