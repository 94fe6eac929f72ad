import { scramble } from '../searches/random';
import type { WorkCounter } from '../searches/slices';
import { emptyPile, pileWith } from './bound';
import type { CarClass, Yard } from './yard';
import type { Pile } from './pile';

/** Makes each pile once, so equal piles are one object and their terms are worked out once. */
export interface PileStore {
  /** By id. */
  piles: Pile[];
  /** One for each place. */
  empties: Pile[];
  /** The work of the search that owns the store. */
  counter: WorkCounter;
  stack(below: Pile, car: CarClass): Pile;
}

const BUCKETS = 1 << 14;
const WORK_A_PILE = 12;

/** Past `mostPiles` the store starts afresh, and equal piles then share only their hash. */
export function makePileStore(
  yard: Yard,
  costOf: (pile: Pile) => number = () => 0,
  mostPiles = Infinity,
): PileStore {
  const mask = BUCKETS - 1;
  const counter: WorkCounter = { work: 0 };
  const piles: Pile[] = [];
  const buckets = new Array<Pile | undefined>(BUCKETS);

  function keep(pile: Pile, seed: number): Pile {
    pile.hash = scramble(seed);
    pile.cost = costOf(pile);
    pile.id = piles.push(pile) - 1;
    counter.work += WORK_A_PILE;
    return pile;
  }

  function forget(): void {
    for (let id = piles.length - 1; id >= 0; id--) piles[id]!.next = undefined;
    piles.length = 0;
    buckets.fill(undefined);
  }

  function stack(below: Pile, car: CarClass): Pile {
    const seed = below.hash ^ car.hash;
    const bucket = seed & mask;
    for (let pile = buckets[bucket]; pile; pile = pile.next) {
      if (pile.below === below && pile.car === car) return pile;
    }
    if (piles.length >= mostPiles) forget();
    const made = keep(pileWith(yard, below, car), seed);
    made.next = buckets[bucket];
    return (buckets[bucket] = made);
  }

  const empties = yard.places.map((place) => keep(emptyPile(yard, place), ~place.index));
  return { piles, empties, counter, stack };
}
