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
