import { useRef, useState } from 'react';
import { feelBlock, feelMove } from '@/device/haptics';
import { announce } from '@/ui/announce';
import { dismissToast, showProblem } from '@/ui/toast';
import type { Plan } from '@/yard/plan';
import type { Move } from '@/yard/rules';
import type { YardState } from '@/yard/state';
import type { Editing } from './use-editing';

interface Choosing<Choice> {
  choice: Choice | null;
  choose(choice: Choice | null, spoken?: string): void;
  refuse(reason: string): void;
  /** Makes the moves, and tells a screen reader what the plan has become. */
  make(moves: readonly Move[], describe: (plan: Plan) => string): Plan | undefined;
}

/** What the user has chosen for the next move, and how each outcome is seen, felt and heard. */
export function useChoice<Choice>({ plan, job, add }: Editing): Choosing<Choice> {
  const { moves } = plan;
  const { state } = job;
  // A choice holds only until the position changes, even if Undo brings that back.
  const [held, setHeld] = useState<{ choice: Choice | null; state: YardState; moves: unknown }>();
  const wasRefused = useRef(false);

  return {
    choice: held?.state === state && held.moves === moves ? held.choice : null,
    choose(choice, spoken = choice ? undefined : 'Nothing chosen') {
      // A refusal is about what was chosen before.
      if (wasRefused.current) dismissToast();
      wasRefused.current = false;
      setHeld({ choice, state, moves });
      if (spoken) announce(spoken);
    },
    refuse(reason) {
      wasRefused.current = true;
      feelBlock();
      showProblem(reason);
    },
    make(made, describe) {
      wasRefused.current = false;
      const next = add(made);
      if (!next) return undefined;
      dismissToast();
      feelMove();
      announce(describe(next));
      return next;
    },
  };
}
