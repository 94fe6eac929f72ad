/** Adds to a heap that keeps only the `size` cheapest items, with the dearest of them first. */
export function shortlist<Item extends { cost: number }>(
  heap: Item[],
  size: number,
  item: Item,
): void {
  const { cost } = item;
  let at = 0;
  if (heap.length < size) {
    at = heap.length;
    for (let up = (at - 1) >> 1; at > 0 && heap[up]!.cost < cost; up = (at - 1) >> 1) {
      heap[at] = heap[up]!;
      at = up;
    }
  } else {
    for (let down = 1; down < size; down = 2 * at + 1) {
      if (down + 1 < size && heap[down + 1]!.cost > heap[down]!.cost) down++;
      if (heap[down]!.cost <= cost) break;
      heap[at] = heap[down]!;
      at = down;
    }
  }
  heap[at] = item;
}
