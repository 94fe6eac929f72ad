/** Lowest first. Equal items keep their order, which the sort of older Hermes releases does not promise. */
export const sortedBy = <Item>(items: readonly Item[], keyOf: (item: Item) => number): Item[] =>
  items
    .map((item, index) => ({ item, index, key: keyOf(item) }))
    .sort((a, b) => a.key - b.key || a.index - b.index)
    .map(({ item }) => item);
