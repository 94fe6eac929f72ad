import { useState } from 'react';
import { now } from '@/device/stamp';
import { useLatest } from '@/ui/use-latest';
import { describeFurtherSteps } from '@/wording/progress';
import type { Layout } from '@/yard/layout';
import type { Plan } from '@/yard/plan';
import type { Move } from '@/yard/rules';
import { leadsOnAlike, markOf, redoStep, undoStep, type Mark, type Undone } from '@/yard/undo';

export interface Undoing {
  undo(): void;
  /** Undefined with nothing to redo. */
  redo: (() => void) | undefined;
}

/** Where Undo leads from a plan that ends in this move, if not to the step before. */
const marks = new WeakMap<Move, Mark>();

/** Has one Undo lead from the first `stepCount` steps of `after` back to `before`. */
export function undoAtOneGo(before: Plan, after: Plan, stepCount: number): void {
  const last = after.moves[stepCount - 1];
  if (last && last !== before.moves[stepCount - 1]) marks.set(last, markOf(before));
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

  function retrace(next: Plan, undone: Undone[], outcome: string): void {
    setKept({ undone, layout, plan: next });
    save(next, outcome);
  }

  // The buttons may be a frame behind the plan, and must still act on it as it is now.
  const undo = useLatest(() => {
    const last = plan.moves[plan.moves.length - 1];
    if (!last) return;
    const undone = undoStep(plan, now(), marks.get(last));
    retrace(
      undone.after,
      [undone, ...redoable],
      `Undid ${describeFurtherSteps(undone.after, plan)}`,
    );
  });
  const redo = useLatest(() => {
    if (!latest) return;
    retrace(
      redoStep(plan, latest, now()),
      earlier,
      `Redid ${describeFurtherSteps(plan, latest.before)}`,
    );
  });
  return { undo, redo: latest && redo };
}
