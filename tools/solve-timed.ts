import type { Answer } from '@/solver/answer';
import { solve } from '@/solver/solve';
import { printable, toJob, type Problem } from './solve-problem';

export interface TimedAnswer extends Pick<Answer, 'status' | 'lowerBound'> {
  name: string;
  moves: ReturnType<typeof printable>[];
  firstPlanMs: number | null;
  /** The longest that the solver ran without yielding. */
  longestStepMs: number;
  slices: number;
  ms: number;
}

interface Budget {
  ms: number;
  /** Stops at the first plan, and looks for no shorter one. */
  untilPlan?: boolean;
}

function solveWithin(problem: Problem, budget: Budget): TimedAnswer {
  const start = Date.now();
  const search = solve(toJob(problem));
  let firstPlanMs: number | null = null;
  let longestStepMs = 0;
  let slices = 0;
  for (let before = Date.now() - start; ;) {
    const { done, value } = search.next();
    const ms = Date.now() - start;
    longestStepMs = Math.max(longestStepMs, ms - before);
    before = ms;
    slices++;
    const { status, lowerBound } = value;
    if (status === 'found' || status === 'shortest') firstPlanMs ??= ms;
    const isEnough = budget.untilPlan && firstPlanMs !== null;
    if (!done && !isEnough && ms < budget.ms) continue;
    const moves = value.moves.map(printable);
    return {
      name: problem.name,
      status,
      moves,
      lowerBound,
      firstPlanMs,
      longestStepMs,
      slices,
      ms,
    };
  }
}

/** Runs inside the engine that is being timed. */
export function main(input: Budget & { problems: Problem[] }, print: (line: string) => void) {
  for (const problem of input.problems) print(JSON.stringify(solveWithin(problem, input)));
}
