/** The first item whose key an earlier one has. */
export function findRepeat<Item>(
  items: readonly Item[],
  keyOf: (item: Item) => string,
): Item | undefined {
  const seen = new Set<string>();
  return items.find((item) => seen.size === seen.add(keyOf(item)).size);
}
