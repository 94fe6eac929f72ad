import type { Model, Move } from './model';
import { makePositionTable, NONE } from './position-table';
import { offerPlan, raiseLowerBound, type Progress } from './progress';
import { NOTHING_LEFT } from './slices';

const FROM_START = 0;
const FROM_GOAL = 1;

/**
 * Breadth-first from the start and from every finished position, until the two meet, one runs dry or
 * its memory is spent. It settles small problems whose plans are far longer than the bound.
 */
export function* searchFromBothEnds(model: Model, progress: Progress): Generator<void, void> {
  const visitor = { boundCeiling: Infinity, costCeiling: Infinity, isExhaustive: true, visit };
  const space = model.makeProofSpace(visitor);
  if (!space.backwards) return;
  const start = yield* space.start();
  const goals = yield* space.backwards.goals();
  if (!goals) return;

  const table = makePositionTable(space, start.length);
  const { find, add, markOf, movesTo, movesBack } = table;
  const fronts = [
    [table.addRoot(start, FROM_START)],
    goals.map((goal) => table.addRoot(goal, FROM_GOAL)),
  ];
  let side = FROM_START;
  let parent = NONE;
  let next: number[] = [];

  function visit(move: Move, hash: number): void {
    const known = find(hash);
    if (known === NONE) next.push(add(move, hash, side));
    else if (markOf(known) !== side) {
      const plan =
        side === FROM_START
          ? [...movesTo(parent), move, ...movesBack(known)]
          : [...movesTo(known), ...movesBack(parent, move)];
      offerPlan(progress, plan);
    }
  }

  // Each round takes one side a move further, so it finds a plan of `length` if there is one.
  for (let length = 1; fronts.every((front) => front.length > 0); length++) {
    raiseLowerBound(progress, length);
    side = fronts[FROM_START]!.length <= fronts[FROM_GOAL]!.length ? FROM_START : FROM_GOAL;
    for (parent of fronts[side]!) {
      if (progress.upperBound <= length) return;
      const rest = table.expand(parent);
      if (rest !== NOTHING_LEFT) yield* rest;
      if (table.isFull()) return;
    }
    fronts[side] = next;
    next = [];
  }
  raiseLowerBound(progress, Infinity);
}
