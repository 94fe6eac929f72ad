import { extraLength, type Change, type Remedy } from '@/yard/rules';
import type { Layout } from '@/yard/layout';

const RANKS: Record<Change['kind'], number> = {
  lengthen: 0,
  connect: 1,
  join: 2,
  'allow-cars': 3,
  'let-cars-wait': 4,
  'end-anywhere': 5,
  'drop-target': 6,
};
export const MOST_OF_A_KIND = 3;

const rankOf = (remedy: Remedy): number => Math.max(...remedy.map(({ kind }) => RANKS[kind]));

/** By kind, and then with the least extra length first. Within a remedy the layout comes first. */
export function inOrderOfOffer(layout: Layout, remedies: readonly Remedy[]): Remedy[] {
  const extraOf = (remedy: Remedy): number =>
    remedy.reduce((sum, change) => sum + extraLength(layout, change), 0);
  return Object.values(RANKS).flatMap((rank) =>
    remedies
      .filter((remedy) => rankOf(remedy) === rank)
      .sort((a, b) => a.length - b.length || extraOf(a) - extraOf(b))
      .slice(0, MOST_OF_A_KIND)
      .map((remedy) => [...remedy].sort((a, b) => RANKS[a.kind] - RANKS[b.kind])),
  );
}
