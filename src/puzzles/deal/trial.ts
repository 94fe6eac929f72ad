import { hasPlan, type Answer } from '@/solver/answer';
import { solve } from '@/solver/solve';
import type { Job } from '@/yard/target';

/** A search for a job's par, which can be taken further. Its work is counted in slices, never timed. */
export interface Trial {
  job: Job;
  slices(): number;
  /** The fewest found so far, or Infinity. */
  moves(): number;
  /** What its par is likely to be. A search's first plans can be far too long. */
  guess(): number;
  /** Its plan is the shortest, or there is none. */
  isProven(): boolean;
  goOn(slices: number): Generator<void, void>;
}

const MOST_OVER_BOUND = 1.1;

/** Stops early when the job is known to take more than `mostMoves`. */
export function* solveWithin(
  job: Job,
  allowed: number,
  mostMoves = Infinity,
): Generator<void, Trial> {
  const search = solve(job);
  let answer: Answer | undefined;
  let slices = 0;
  const isProven = (): boolean => answer?.status === 'shortest' || answer?.status === 'impossible';
  const lowerBound = (): number => answer?.lowerBound ?? 0;
  function* goOn(more: number, most = Infinity): Generator<void, void> {
    for (; more > 0 && !isProven() && lowerBound() <= most; more--, slices++) {
      answer = search.next().value;
      yield;
    }
  }
  yield* goOn(allowed, mostMoves);
  const moves = (): number => (hasPlan(answer) ? answer.moves.length : Infinity);
  const guess = (): number => Math.min(moves(), MOST_OVER_BOUND * lowerBound());
  return { job, slices: () => slices, moves, guess, isProven, goOn };
}
