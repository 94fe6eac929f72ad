/** Gathers the items of calls that are made together, and runs the task once for them all. */
export function inBatches<Item>(
  task: (items: Item[]) => Promise<void>,
): (items: readonly Item[]) => Promise<void> {
  let gathered: Item[] = [];
  let done: Promise<void> | undefined;
  return (items) => {
    gathered = gathered.concat(items);
    return (done ??= Promise.resolve().then(() => {
      done = undefined;
      return task(gathered.splice(0));
    }));
  };
}
