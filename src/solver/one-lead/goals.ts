import { endsSlice } from '../searches/slices';
import type { CarClass, Yard } from './yard';
import type { Pile } from './pile';
import type { PileStore } from './pile-store';

const MOST_GOALS = 2000;
const MOST_TRIES = 20_000;

/** A finished yard in the making: the last of its piles may still grow. */
interface Draft {
  piles: Pile[];
  unplaced: CarClass[];
}

/** Every position that meets all the targets, or null when they are too many to list. */
export function* findGoals(yard: Yard, store: PileStore): Generator<void, Pile[][] | null> {
  const { empties, counter, stack } = store;
  const goals: Pile[][] = [];
  const drafts: Draft[] = [
    { piles: [empties[0]!], unplaced: yard.places.flatMap(({ start }) => start) },
  ];
  for (let tries = 0; drafts.length > 0; tries++) {
    if (goals.length > MOST_GOALS || tries > MOST_TRIES) return null;
    const { piles, unplaced } = drafts.pop()!;
    const last = piles[piles.length - 1]!;
    if (last.settled.missing === 0) {
      const empty = empties[piles.length];
      if (empty) drafts.push({ piles: piles.concat(empty), unplaced });
      else if (unplaced.length === 0) goals.push(piles);
    }
    unplaced.forEach((car, index) => {
      const grown = stack(last, car);
      if (grown.runs > 0 || unplaced.indexOf(car) < index) return;
      drafts.push({
        piles: piles.slice(0, -1).concat(grown),
        unplaced: unplaced.filter((_, other) => other !== index),
      });
    });
    if (endsSlice(counter, 20 + 4 * unplaced.length)) yield;
  }
  return goals;
}
