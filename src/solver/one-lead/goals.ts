import { WORK_A_SLICE } from '../work-counter';
import type { Kind, Model } from './model';
import type { Pile } from './pile';
import type { PileStore } from './pile-store';

const MOST_GOALS = 2000;
const MOST_TRIES = 20_000;

/** A finished yard in the making: the last of its piles may still grow. */
interface Draft {
  piles: Pile[];
  unplaced: Kind[];
}

/** Every position that meets all the targets, or null when they are too many to list. */
export function* findGoals(model: Model, store: PileStore): Generator<void, Pile[][] | null> {
  const { empties, counter, stack } = store;
  const goals: Pile[][] = [];
  const drafts: Draft[] = [
    { piles: [empties[0]!], unplaced: model.places.flatMap(({ start }) => start) },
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
    unplaced.forEach((kind, index) => {
      const grown = stack(last, kind);
      if (grown.parts > 0 || unplaced.indexOf(kind) < index) return;
      drafts.push({
        piles: piles.slice(0, -1).concat(grown),
        unplaced: unplaced.filter((_, other) => other !== index),
      });
    });
    if ((counter.work += 20 + 4 * unplaced.length) < WORK_A_SLICE) continue;
    counter.work = 0;
    yield;
  }
  return goals;
}
