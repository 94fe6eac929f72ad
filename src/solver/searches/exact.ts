import type { Model } from '../one-lead/model';
import { makeExpand, type Ceiling, type Visit } from '../one-lead/moves';
import type { PileStore } from '../one-lead/pile-store';
import { positionAfter } from '../one-lead/position';
import { NONE, type PositionTable } from './position-table';
import { offerPlan, raiseLowerBound, type Progress } from './progress';

/** The mark of an entry that a shorter way has replaced. The others are marked with their depth. */
const REPLACED = -1;

/** A* on the bound, among the positions that could beat the best plan. It ends when the bounds meet. */
export function* searchExactly(
  model: Model,
  progress: Progress,
  store: PileStore,
  table: PositionTable,
): Generator<void, void> {
  const { find, add, markOf } = table;
  const ceiling: Ceiling = { bound: Infinity, cost: Infinity };
  /** The entries still to expand, by the least length of a plan through them. */
  const queues: number[][] = [];
  let level = progress.lowerBound;
  let parent = NONE;
  let depth = 0;

  const visit: Visit = (from, to, count, left, made, bound) => {
    if (bound === 0) return offerPlan(progress, [...table.hopsTo(parent), { from, to, count }]);
    const known = find(from, to, left, made);
    if (known !== NONE) {
      if (markOf(known) <= depth) return;
      table.setMark(known, REPLACED);
    }
    const estimate = depth + bound > level ? depth + bound : level;
    (queues[estimate] ??= []).push(add(from, to, count, left, made, depth));
  };
  const expand = makeExpand(model, store, ceiling, visit);

  const start = yield* positionAfter(model, store, []);
  queues[level] = [table.addRoot(start.piles, 0)];
  for (; level < queues.length; level++) {
    raiseLowerBound(progress, level);
    const queue = (queues[level] ??= []);
    while (queue.length > 0 && level < progress.upperBound) {
      parent = queue.pop()!;
      const mark = markOf(parent);
      if (mark === REPLACED) continue;
      depth = mark + 1;
      ceiling.bound = progress.upperBound - depth;
      yield* expand(table.open(parent), table.lastHop(parent));
    }
  }
  raiseLowerBound(progress, Infinity);
}
