import { useMemo, useState } from 'react';
import type { Answer } from '@/solver/answer';
import { solve } from '@/solver/solve';
import { applyMoves, type Move } from '@/yard/rules';
import type { Step } from '@/yard/step';
import type { Job } from '@/yard/target';
import { useSliced, type Sliced } from './use-sliced';

export interface Solving {
  search: Sliced<Answer>;
  /** The plan on show: the best so far, unless an earlier one is being previewed. */
  steps: readonly Step[];
  /** 0 is the position now. */
  previewed: number;
  preview(step: number): void;
}

/** Solves `job`. A plan that is being previewed stays on show when a shorter one arrives. */
export function useSolving(job: Job | null): Solving {
  const work = useMemo(() => job && solve(job), [job]);
  const search = useSliced(work);
  const [held, setHeld] = useState<{ work: unknown; moves?: readonly Move[]; step: number }>();
  const previewed = held?.work === work ? held.step : 0;
  const moves = previewed > 0 ? held?.moves : search.latest?.moves;
  const steps = useMemo(
    () => (job && moves ? applyMoves(job.layout, job.rules, job.state, moves) : []),
    [job, moves],
  );
  return { search, steps, previewed, preview: (step) => setHeld({ work, moves, step }) };
}
