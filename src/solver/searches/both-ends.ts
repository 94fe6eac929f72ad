import { findGoals } from '../one-lead/goals';
import type { Model } from '../one-lead/model';
import { makeExpand, type Visit } from '../one-lead/moves';
import type { PileStore } from '../one-lead/pile-store';
import { positionAfter } from '../one-lead/position';
import { NONE, type PositionTable } from './position-table';
import { offerPlan, raiseLowerBound, type Hop, type Progress } from './progress';

const FROM_START = 0;
const FROM_GOAL = 1;

const undo = (hops: Hop[]): Hop[] =>
  hops.map(({ from, to, count }) => ({ from: to, to: from, count })).reverse();

/**
 * Breadth-first from the start and from every finished yard, until the two meet or one runs dry. It
 * settles the small, cramped yards whose plans are far longer than the bound. It proves nothing when
 * the finished yards are too many to list, or when a move off an overfull place cannot be undone.
 */
export function* searchFromBothEnds(
  model: Model,
  progress: Progress,
  store: PileStore,
  table: PositionTable,
): Generator<void, void> {
  const { piles } = yield* positionAfter(model, store, []);
  if (piles.some(({ length, settled }) => length > Math.max(0, settled.place.capacity))) return;
  const goals = yield* findGoals(model, store);
  if (!goals) return;

  const { find, add, markOf } = table;
  const fronts = [
    [table.addRoot(piles, FROM_START)],
    goals.map((goal) => table.addRoot(goal, FROM_GOAL)),
  ];
  let side = FROM_START;
  let parent = NONE;
  let next: number[] = [];

  const visit: Visit = (from, to, count, left, made) => {
    const known = find(from, to, left, made);
    if (known === NONE) next.push(add(from, to, count, left, made, side));
    else if (markOf(known) !== side) {
      const hops = [...table.hopsTo(parent), { from, to, count }, ...undo(table.hopsTo(known))];
      offerPlan(progress, side === FROM_START ? hops : undo(hops));
    }
  };
  const expand = makeExpand(model, store, { bound: Infinity, cost: Infinity }, visit);

  // Each round takes one side a move further, so it finds a plan of `moves` if there is one.
  for (let moves = 1; fronts.every((front) => front.length > 0); moves++) {
    raiseLowerBound(progress, moves);
    side = fronts[FROM_START]!.length <= fronts[FROM_GOAL]!.length ? FROM_START : FROM_GOAL;
    for (parent of fronts[side]!) {
      if (progress.upperBound <= moves) return;
      yield* expand(table.open(parent), table.lastHop(parent));
    }
    fronts[side] = next;
    next = [];
  }
  raiseLowerBound(progress, Infinity);
}
