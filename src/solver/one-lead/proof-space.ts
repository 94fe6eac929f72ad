import type { Key, ProofSpace, Visitor } from '../searches/model';
import { makeExpand } from './expand';
import { findGoals } from './goals';
import { makeMove, undo } from './move';
import type { Pile } from './pile';
import { makePileStore } from './pile-store';
import { positionAfter, positionOf } from './position';
import type { Place } from './place';
import { lengthOf, type Yard } from './yard';

const BYTES_A_PILE = 500;

const keyOf = (piles: Pile[]): Key => piles.map(({ id }) => id);
const isOverfull = ({ start, capacity }: Place): boolean => lengthOf(start) > Math.max(0, capacity);

/** A position's key is the ids of its piles. */
export function makeProofSpace(yard: Yard, visitor: Visitor): ProofSpace {
  const store = makePileStore(yard);
  const { visit } = visitor;
  const piles = store.empties.slice();
  let expanded: Key = [];

  function pilesOf(key: Key): Pile[] {
    const byId = store.piles;
    for (let place = piles.length - 1; place >= 0; place--) piles[place] = byId[key[place]!]!;
    return piles;
  }

  const expand = makeExpand(
    yard,
    store,
    visitor,
    (position, from, to, count, left, made, bound) => {
      const source = piles[from]!;
      const there = piles[to]!;
      const hash = position.hash ^ source.hash ^ there.hash ^ left.hash ^ made.hash;
      const key = expanded;
      key[from] = left.id;
      key[to] = made.id;
      visit(makeMove(from, to, count), hash, bound, 0);
      key[from] = source.id;
      key[to] = there.id;
    },
  );

  function* goals(): Generator<void, Key[] | null> {
    return (yield* findGoals(yard, store))?.map(keyOf) ?? null;
  }

  return {
    counter: store.counter,
    hashOf: (key) => positionOf(pilesOf(key)).hash,
    expand: (key, last) => expand(positionOf(pilesOf((expanded = key))), last),
    *start() {
      return keyOf((yield* positionAfter(yard, store, [])).piles);
    },
    bytes: () => store.piles.length * BYTES_A_PILE,
    // A move off an overfull place cannot be undone.
    backwards: yard.places.some(isOverfull) ? undefined : { goals, undo },
  };
}
