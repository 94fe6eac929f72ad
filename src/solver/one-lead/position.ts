import type { Hop } from '../searches/progress';
import { WORK_A_SLICE, type WorkCounter } from '../work-counter';
import type { Kind, Model } from './model';
import type { Pile } from './pile';
import type { PileStore } from './pile-store';

/** Where every car stands, with the sums of its piles' terms. */
export interface Position {
  piles: Pile[];
  parts: number;
  pulls: number;
  pushes: number;
  tiedCars: number;
  cost: number;
  hash: number;
}

export function positionOf(piles: Pile[]): Position {
  let parts = 0;
  let pulls = 0;
  let pushes = 0;
  let tiedCars = 0;
  let cost = 0;
  let hash = 0;
  for (let index = piles.length - 1; index >= 0; index--) {
    const pile = piles[index]!;
    const { settled } = pile;
    parts += pile.parts;
    pulls += pile.pulls;
    pushes += settled.pushes;
    tiedCars += settled.tiedCars;
    cost += pile.cost;
    hash ^= pile.hash;
  }
  return { piles, parts, pulls, pushes, tiedCars, cost, hash };
}

/** The cars on each place after `hops`, from the buffer or the locomotive outwards. */
export function* standingsAfter(
  { places, holdOnLead }: Model,
  counter: WorkCounter,
  hops: readonly Hop[],
): Generator<void, Kind[][]> {
  const standings: Kind[][] = places.map(({ start }) => start.slice());
  for (const { from, to, count } of hops) {
    const cut = standings[from]!.splice(-count);
    standings[to]!.push(...(holdOnLead ? cut.reverse() : cut));
    if ((counter.work += 10) < WORK_A_SLICE) continue;
    counter.work = 0;
    yield;
  }
  return standings;
}

/** The position that `hops` reach from the start. */
export function* positionAfter(
  model: Model,
  { empties, counter, stack }: PileStore,
  hops: readonly Hop[],
): Generator<void, Position> {
  const standings = yield* standingsAfter(model, counter, hops);
  const piles = empties.slice();
  for (const { index } of model.places) {
    for (const kind of standings[index]!) {
      piles[index] = stack(piles[index]!, kind);
      if (counter.work < WORK_A_SLICE) continue;
      counter.work = 0;
      yield;
    }
  }
  return positionOf(piles);
}
