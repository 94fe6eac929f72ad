/** Gathers the items of calls that are made together into batches of about `size`. */
export function inBatches<Item>(
  size: number,
  task: (items: Item[]) => Promise<void>,
): (items: readonly Item[]) => Promise<void> {
  let open: { items: Item[]; done: Promise<void> } | undefined;

  function begin(): NonNullable<typeof open> {
    const items: Item[] = [];
    const done = Promise.resolve().then(() => {
      open = undefined;
      return task(items);
    });
    return { items, done };
  }

  return (items) => {
    if (!open || open.items.length >= size) open = begin();
    open.items.push(...items);
    return open.done;
  };
}
