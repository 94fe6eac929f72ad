import { useState } from 'react';
import { now } from '@/device/stamp';
import { useLatest } from '@/ui/use-latest';
import type { Layout } from '@/yard/layout';
import type { Plan } from '@/yard/plan';
import { leadsOnAlike, redoStep, undoStep, type Undone } from '@/yard/undo';

export interface Undoing {
  undo(): void;
  /** Undefined with nothing to redo. */
  redo: (() => void) | undefined;
}

/** Undone steps are kept until anything changes that they were made under. */
export function useUndo(
  layout: Layout,
  plan: Plan,
  save: (next: Plan, outcome: string) => void,
): Undoing {
  const [kept, setKept] = useState<{ undone: Undone[]; layout: Layout; plan: Plan }>();
  const redoable = kept?.layout === layout && leadsOnAlike(kept.plan, plan) ? kept.undone : [];
  const [latest, ...earlier] = redoable;
  const count = plan.moves.length;

  function retrace(next: Plan, undone: Undone[], outcome: string): void {
    setKept({ undone, layout, plan: next });
    save(next, outcome);
  }

  // The buttons may be a frame behind the plan, and must still act on it as it is now.
  const undo = useLatest(() => {
    if (count === 0) return;
    const undone = undoStep(plan, now());
    retrace(undone.after, [undone, ...redoable], `Undid step ${count}`);
  });
  const redo = useLatest(
    () => latest && retrace(redoStep(plan, latest, now()), earlier, `Redid step ${count + 1}`),
  );
  return { undo, redo: latest && redo };
}
