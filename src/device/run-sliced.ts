/** A phone's timers fire once a frame, so a slice takes most of one and leaves the rest for drawing. */
const SLICE_MS = 12;

/**
 * Drives long work in short slices, so that the screen stays live, and reports the latest value
 * after each slice. Returns a function that stops it; the same work can be started again later.
 */
export function runSliced<Progress, Outcome>(
  work: Generator<Progress, Outcome, void>,
  onSlice: (latest: IteratorResult<Progress, Outcome>) => void,
): () => void {
  let timer = setTimeout(runSlice);
  function runSlice(): void {
    const deadline = performance.now() + SLICE_MS;
    let latest = work.next();
    while (!latest.done && performance.now() < deadline) latest = work.next();
    if (!latest.done) timer = setTimeout(runSlice);
    onSlice(latest);
  }
  return () => clearTimeout(timer);
}
