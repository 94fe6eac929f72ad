import {
  isSolved,
  WORK_A_SLICE,
  type Position,
  type Progress,
  type Space,
  type Visit,
} from './positions';

const MOST_BYTES = 45e6;

/** A* on the bound. It raises `lowerBound` until that meets the best plan, or its memory is spent. */
export function* searchExactly(space: Space, progress: Progress): Generator<void, void> {
  const { model, root } = space;
  const mostPositions = MOST_BYTES / (300 + 10 * model.places.length + 2 * model.carCount);
  const keyOf = ({ piles }: Position): string => piles.map((pile) => pile.cars).join('\uffff');
  const depths = new Map<string, number>();
  const open: Position[][] = [];
  open[root.bound] = [root];
  let level = root.bound;
  let parent = root;
  let kept = 0;
  let work = 0;

  const visit: Visit = (from, to, count, left, made) => {
    const child = space.after(parent, from, to, count, left, made);
    const estimate = Math.max(level, child.depth + child.bound);
    if (estimate >= (progress.best?.depth ?? Infinity)) return;
    if (isSolved(child)) return void (progress.best = child);
    const key = keyOf(child);
    work += 2;
    if ((depths.get(key) ?? Infinity) <= child.depth) return;
    depths.set(key, child.depth);
    (open[estimate] ??= []).push(child);
    kept++;
  };

  for (; level < open.length && level < (progress.best?.depth ?? Infinity); level++) {
    progress.lowerBound = Math.max(progress.lowerBound, level);
    for (let next = open[level]?.pop(); next; next = open[level]?.pop()) {
      if (kept > mostPositions) return;
      if ((depths.get(keyOf(next)) ?? Infinity) < next.depth) continue;
      parent = next;
      for (let from = 0; from < model.places.length; from++) {
        const done = space.expand(parent, from, visit);
        if ((work += done) < WORK_A_SLICE) continue;
        work = 0;
        yield;
      }
    }
  }
  progress.isExhausted = true;
}
