import { makeRandom, type Random } from '@/solver/searches/random';

/** The same seed gives the same throws, on any engine. */
export interface Dice {
  random: Random;
  /** From 0 up to `count`, less one. */
  below(count: number): number;
  pick<Item>(items: readonly Item[]): Item | undefined;
  shuffle<Item>(items: readonly Item[]): Item[];
}

export function makeDice(seed: number): Dice {
  const random = makeRandom(seed);
  const below = (count: number): number => Math.floor(random() * count);
  function shuffle<Item>(items: readonly Item[]): Item[] {
    const shuffled: Item[] = [];
    for (const item of items) shuffled.splice(below(shuffled.length + 1), 0, item);
    return shuffled;
  }
  return { random, below, pick: (items) => items[below(items.length)], shuffle };
}
