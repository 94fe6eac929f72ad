import { useMemo } from 'react';
import { now } from '@/device/stamp';
import type { PlanProps } from '@/parts/plan-views/plan-gate';
import { useLibrary } from '@/storage/hooks';
import { announce } from '@/ui/announce';
import { dismissToast, showProblem } from '@/ui/toast';
import { continuePlan, openStep } from '@/yard/continue-plan';
import { LIMITS } from '@/yard/limits';
import type { Plan } from '@/yard/plan';
import { replayPlan, type Replay } from '@/yard/replay';
import { rulesOf, type Move } from '@/yard/rules';
import type { Job } from '@/yard/target';
import { undoAtOneGo, useUndo, type Undoing } from './use-undo';

/** A plan as it stands, and the means to change its steps. */
export interface Editing extends PlanProps, Undoing, Pick<Replay, 'steps' | 'fault'> {
  /** What is left to do, from the plan's end. */
  job: Job;
  /**
   * Saves the plan, or a branch of it, with these moves added. Where it cannot take that many more
   * steps, it says so and returns nothing.
   */
  add(moves: readonly Move[], options?: { to?: Plan; isOneUndo?: boolean }): Plan | undefined;
}

export function useEditing({ layout, plan }: PlanProps): Editing {
  const library = useLibrary();
  const { targets } = plan;
  const { steps, end: state, fault } = useMemo(() => replayPlan(layout, plan), [layout, plan]);
  const rules = rulesOf(plan);
  const runningOn = openStep(layout, plan)?.move;
  const job = useMemo(
    () => ({ layout, rules, state, targets, runningOn }),
    [layout, rules, state, targets, runningOn],
  );
  const undoing = useUndo(layout, plan, (next, outcome) => {
    library.savePlan(next);
    dismissToast();
    announce(outcome);
  });

  const add: Editing['add'] = (moves, options) => {
    const before = options?.to ?? plan;
    const next = continuePlan(layout, before, moves, now());
    if (next.moves.length > LIMITS.steps) {
      showProblem(`A plan holds ${LIMITS.steps} steps at most. Use “Next plan from here”.`);
      return undefined;
    }
    undoAtOneGo(before, next, options?.isOneUndo ? next.moves.length : before.moves.length);
    library.savePlan(next);
    return next;
  };

  return { layout, plan, steps, fault, job, add, ...undoing };
}
