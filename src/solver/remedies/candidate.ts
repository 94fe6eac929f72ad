import type { Change } from '@/yard/rules';
import { sortedBy } from '@/yard/sorted-by';

/** One thing to change, by degrees. Whatever works at one degree works at the next. */
export interface Candidate {
  degrees: number;
  at(degree: number): Change;
}

export const only = (change: Change): Candidate => ({ degrees: 1, at: () => change });

export const likeliestFirst = <Item>(
  items: readonly Item[],
  odds: (item: Item) => number,
): Item[] => sortedBy(items, (item) => -odds(item));
