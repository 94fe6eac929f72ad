import { applyChanges, type Change, type Remedy } from '@/yard/rules';
import { placedCars } from '@/yard/state';
import type { Job } from '@/yard/target';
import type { Answer } from '../answer';
import { solve } from '../solve';
import type { Candidate } from './candidate';

/** Solves the job with these changes. Null when the work allowed gave neither a plan nor a proof. */
export type Trial = (changes: readonly Change[]) => Generator<void, boolean | null>;

function* solveWithin(job: Job, slices: number): Generator<void, Answer> {
  const search = solve(job);
  for (;;) {
    const { value } = search.next();
    yield;
    if (value.status !== 'unknown' || --slices === 0) return value;
  }
}

/** Trials of one job, with some number of slices each. What is settled is never solved again. */
export function makeTrials(job: Job): (slices: number) => Trial {
  const settled = new Map<string, boolean>();
  // Even a plan that needs no search takes up to a slice a car to build and replay.
  const overhead = placedCars(job.state).length;
  return (slices) => {
    const unsettled = new Set<string>();
    return function* (changes) {
      const key = JSON.stringify(changes);
      if (!settled.has(key) && !unsettled.has(key)) {
        const { status } = yield* solveWithin(applyChanges(job, changes), overhead + slices);
        if (status === 'unknown') unsettled.add(key);
        else settled.set(key, status !== 'impossible');
      }
      return settled.get(key) ?? null;
    };
  };
}

/** The least degree that works, given that `most` does. */
function* bisect(
  most: number,
  works: (degree: number) => ReturnType<Trial>,
): Generator<void, number> {
  for (let least = 0; least < most;) {
    const middle = (least + most) >> 1;
    if (yield* works(middle)) most = middle;
    else least = middle + 1;
  }
  return most;
}

export const inFull = (candidates: readonly Candidate[]): Change[] =>
  candidates.map(({ degrees, at }) => at(degrees - 1));

/** The candidates together, each as mild as still gives a plan, or null when none is found. */
export function* findMildest(
  candidates: readonly Candidate[],
  trial: Trial,
): Generator<void, Remedy | null> {
  if (!(yield* trial(inFull(candidates)))) return null;
  const upTo = (degree: number): number[] =>
    candidates.map(({ degrees }) => Math.min(degree, degrees - 1));
  const changesAt = (degrees: number[]): Change[] =>
    candidates.map(({ at }, index) => at(degrees[index]!));

  // Easing them in step first keeps one from staying huge so that the other can be tiny.
  const most = Math.max(...upTo(Infinity));
  let chosen = upTo(yield* bisect(most, (degree) => trial(changesAt(upTo(degree)))));
  for (let eased = 0; candidates.length > 1 && eased < candidates.length; eased++) {
    const at = (degree: number): number[] =>
      chosen.map((each, index) => (index === eased ? degree : each));
    chosen = at(yield* bisect(chosen[eased]!, (degree) => trial(changesAt(at(degree)))));
  }
  return changesAt(chosen);
}
