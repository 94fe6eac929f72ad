import { useMemo, useState } from 'react';
import type { Answer } from '@/solver/answer';
import { extendedBy } from '@/yard/continue-plan';
import { applyMoves, type Move } from '@/yard/rules';
import type { Step } from '@/yard/step';
import type { Job } from '@/yard/target';
import type { Editing } from './use-editing';
import { useSliced, type Sliced } from './use-sliced';

export type Search = (job: Job) => Generator<Answer, Answer, void>;

export interface Solving {
  search: Sliced<Answer>;
  /** The plan on show: the best so far, unless an earlier one is being previewed. */
  steps: readonly Step[];
  /** The steps that it would add. One fewer, if its first move extends the last step. */
  added: number;
  /** As `added`, for the best plan so far. */
  fewest: number;
  /** No plan adds fewer steps. */
  lowerBound: number;
  /** The number of the step before the first of `steps`. */
  stepsBefore: number;
  /** 0 is the position now. */
  previewed: number;
  preview(step: number): void;
}

/** Runs a search. A plan that is being previewed stays on show when a shorter one arrives. */
export function useSolving({ layout, plan, job }: Editing, searchFor: Search | null): Solving {
  const work = useMemo(() => searchFor && searchFor(job), [searchFor, job]);
  const search = useSliced(work);
  const [held, setHeld] = useState<{ work: unknown; moves?: readonly Move[]; step: number }>();
  const previewed = held?.work === work ? held.step : 0;
  const best = search.latest?.moves;
  const moves = previewed > 0 ? held?.moves : best;
  const steps = useMemo(
    () => (moves ? applyMoves(job.layout, job.rules, job.state, moves) : []),
    [job, moves],
  );
  const countAdded = (some: readonly Move[] = []): number =>
    some.length - (extendedBy(layout, plan, some[0]) ? 1 : 0);
  const added = countAdded(moves);
  return {
    search,
    steps,
    added,
    fewest: countAdded(best),
    lowerBound: search.latest?.lowerBound ?? 0,
    stepsBefore: plan.moves.length + added - steps.length,
    previewed,
    preview: (step) => setHeld({ work, moves, step }),
  };
}
