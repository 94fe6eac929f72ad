import type { Model } from './model';
import type { Progress } from './progress';

/** The model's own improving has a slice after so many of the other work's. */
const EVERY = 5;

/** Does the work, and between its slices lets the model shorten each better plan that it finds. */
export function* withPolishing(
  { polish }: Model,
  progress: Progress,
  work: Generator<void, void>,
): Generator<void, void> {
  let polishing: Generator<void, void> | undefined;
  let polished = Infinity;
  for (let slices = 1; !work.next().done; slices++) {
    yield;
    if (!polish || slices % EVERY !== 0) continue;
    if (progress.upperBound < polished) polishing = polish(progress);
    const isDone = polishing?.next().done ?? true;
    polished = progress.upperBound;
    if (!isDone) yield;
  }
}
