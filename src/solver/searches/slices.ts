/** Counts work in place of a clock, so that a search pauses often and is still repeatable. */
export interface WorkCounter {
  work: number;
}

/** About half a millisecond on Hermes. One unit is about one look-up in a hash table. */
export const WORK_A_SLICE = 3000;

/** Adds work, and says whether it is time to pause. */
export function endsSlice(counter: WorkCounter, work = 0): boolean {
  if ((counter.work += work) < WORK_A_SLICE) return false;
  counter.work = 0;
  return true;
}

/** Does no more of the work than so many slices. The rest can be taken up later. */
export function* forSlices(slices: number, work: Generator<void, void>): Generator<void, void> {
  for (let left = slices; left > 0 && !work.next().done; left--) yield;
}

/** Does the work, and repeats `progress` at each of its pauses. */
export function* during<Progress, Outcome>(
  work: Generator<void, Outcome>,
  progress: Progress,
): Generator<Progress, Outcome> {
  for (;;) {
    const { done, value } = work.next();
    if (done) return value;
    yield progress;
  }
}

/** Stands in for the rest of some work that was done at once, since a generator is slow to make and run. */
export const NOTHING_LEFT: Generator<void, void> = (function* () {})();
