import type { Library } from '@/storage/library-types';
import { showProblem } from '@/ui/toast';
import { showUndo } from '@/ui/undo';
import type { Plan } from '@/yard/plan';

/** Saves a change to a plan, and offers to take it back for as long as no other follows it. */
export function saveWithUndo(library: Library, before: Plan, after: Plan, message: string): void {
  library.savePlan(after);
  showUndo(message, () =>
    library.store.getState().plans.get(after.id) === after
      ? library.savePlan(before)
      : showProblem('The plan has changed since, so this cannot be undone'),
  );
}
