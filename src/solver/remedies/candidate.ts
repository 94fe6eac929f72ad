import type { Change } from '@/yard/rules';

/** One thing to change, by degrees. Whatever works at one degree works at the next. */
export interface Candidate {
  degrees: number;
  at(degree: number): Change;
}

export const only = (change: Change): Candidate => ({ degrees: 1, at: () => change });

export const likeliestFirst = <Item>(
  items: readonly Item[],
  odds: (item: Item) => number,
): Item[] =>
  items
    .map((item, index) => ({ item, index, odds: odds(item) }))
    .sort((a, b) => b.odds - a.odds || a.index - b.index)
    .map(({ item }) => item);
