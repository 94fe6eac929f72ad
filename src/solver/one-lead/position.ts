import type { Move } from '../searches/model';
import { endsSlice, type WorkCounter } from '../searches/slices';
import type { CarClass, Yard } from './yard';
import { countOf, fromOf, toOf } from './move';
import type { Pile } from './pile';
import type { PileStore } from './pile-store';

/** Where every car stands, with the sums of its piles' terms. */
export interface Position {
  piles: Pile[];
  runs: number;
  pulls: number;
  falseStarts: number;
  pushes: number;
  freeCarsUsed: number;
  cost: number;
  hash: number;
}

export function positionOf(piles: Pile[]): Position {
  let runs = 0;
  let pulls = 0;
  let falseStarts = 0;
  let pushes = 0;
  let freeCarsUsed = 0;
  let cost = 0;
  let hash = 0;
  for (let index = piles.length - 1; index >= 0; index--) {
    const pile = piles[index]!;
    const { settled } = pile;
    runs += pile.runs;
    pulls += pile.pulls;
    falseStarts += pile.falseStarts;
    pushes += settled.pushes;
    freeCarsUsed += settled.freeCarsUsed;
    cost += pile.cost;
    hash ^= pile.hash;
  }
  return { piles, runs, pulls, falseStarts, pushes, freeCarsUsed, cost, hash };
}

export function play(yard: Yard, { stack }: PileStore, position: Position, move: Move): Position {
  const piles = position.piles.slice();
  function transfer(from: number, to: number): void {
    for (let count = countOf(move); count > 0; count--) {
      const { car, below } = piles[from]!;
      piles[from] = below!;
      piles[to] = stack(piles[to]!, car!);
    }
  }
  const lead = yard.lead.index;
  if (fromOf(move) !== lead) transfer(fromOf(move), lead);
  if (toOf(move) !== lead) transfer(lead, toOf(move));
  return positionOf(piles);
}

/** Each car of the cut counts, and twice if it could have stayed where it was for good. */
export function handlingOf({ piles }: Position, move: Move): number {
  let handling = 0;
  for (let pile = piles[fromOf(move)]!, count = countOf(move); count > 0; count--) {
    handling += pile.runs === 0 ? 2 : 1;
    pile = pile.below!;
  }
  return handling;
}

/** The cars on each place after `moves`, from the buffer or the locomotive outwards. */
export function* carsAfter(
  { places, holdOnLead }: Yard,
  counter: WorkCounter,
  moves: readonly Move[],
): Generator<void, CarClass[][]> {
  const standings: CarClass[][] = places.map(({ start }) => start.slice());
  for (const move of moves) {
    const cut = standings[fromOf(move)]!.splice(-countOf(move));
    standings[toOf(move)]!.push(...(holdOnLead ? cut.reverse() : cut));
    if (endsSlice(counter, 10)) yield;
  }
  return standings;
}

/** The position that `moves` reach from the start. */
export function* positionAfter(
  yard: Yard,
  { empties, counter, stack }: PileStore,
  moves: readonly Move[],
): Generator<void, Position> {
  const standings = yield* carsAfter(yard, counter, moves);
  const piles = empties.slice();
  for (const { index } of yard.places) {
    for (const car of standings[index]!) {
      piles[index] = stack(piles[index]!, car);
      if (endsSlice(counter)) yield;
    }
  }
  return positionOf(piles);
}
