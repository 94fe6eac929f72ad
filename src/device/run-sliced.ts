/** A slice ends this long after its frame began, which leaves the rest of the frame for drawing. */
const SLICE_MS = 10;

/**
 * Drives long work, a slice in each frame, so that the screen stays live, and reports the latest
 * value after each slice. Returns a function that stops it; the same work can be started again later.
 */
export function runSliced<Progress, Outcome>(
  work: Generator<Progress, Outcome, void>,
  onSlice: (latest: IteratorResult<Progress, Outcome>) => void,
): () => void {
  let frame = requestAnimationFrame(runSlice);
  function runSlice(frameBegan: number): void {
    let latest = work.next();
    while (!latest.done && performance.now() < frameBegan + SLICE_MS) latest = work.next();
    if (!latest.done) frame = requestAnimationFrame(runSlice);
    onSlice(latest);
  }
  return () => cancelAnimationFrame(frame);
}
