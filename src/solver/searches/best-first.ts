import type { Model, Move, Visitor } from './model';
import { makePositionTable, NONE } from './position-table';
import { offerPlan, raiseLowerBound, type Progress } from './progress';
import { NOTHING_LEFT } from './slices';

/** The mark of an entry that a shorter way has replaced. The others are marked with their depth. */
const REPLACED = -1;

/**
 * A* on the bound, among the positions that could beat the best plan. It ends when the bounds meet,
 * or when its memory is spent.
 */
export function* searchBestFirst(model: Model, progress: Progress): Generator<void, void> {
  const visitor: Visitor = { boundCeiling: Infinity, costCeiling: Infinity, visit };
  const space = model.makeProofSpace(visitor);
  const start = yield* space.start();
  const table = makePositionTable(space, start.length);
  const { find, add, markOf } = table;
  /** The entries still to expand, by the least length of a plan through them. */
  const queues: number[][] = [];
  let level = progress.lowerBound;
  let parent = NONE;
  let depth = 0;

  function visit(move: Move, hash: number, bound: number): void {
    if (bound === 0) return offerPlan(progress, [...table.movesTo(parent), move]);
    const known = find(hash);
    if (known !== NONE) {
      if (markOf(known) <= depth) return;
      table.setMark(known, REPLACED);
    }
    const estimate = depth + bound > level ? depth + bound : level;
    (queues[estimate] ??= []).push(add(move, hash, depth));
  }

  queues[level] = [table.addRoot(start, 0)];
  for (; level < queues.length; level++) {
    raiseLowerBound(progress, level);
    const queue = (queues[level] ??= []);
    while (queue.length > 0 && level < progress.upperBound) {
      parent = queue.pop()!;
      const mark = markOf(parent);
      if (mark === REPLACED) continue;
      depth = mark + 1;
      visitor.boundCeiling = progress.upperBound - depth;
      const rest = table.expand(parent);
      if (rest !== NOTHING_LEFT) yield* rest;
      if (table.isFull()) return;
    }
  }
  raiseLowerBound(progress, Infinity);
}
