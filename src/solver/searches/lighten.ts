import { NO_MOVE, type Guide, type Move, type Visitor } from './model';
import { movesOf, type Path } from './path';
import type { Progress } from './progress';
import { shortlist } from './shortlist';

/** What a unit of handling counts for, beside the guide's guess at the moves that are left. */
const WEIGHT = 0.25;

interface Candidate<Position> {
  cost: number;
  handling: number;
  hash: number;
  path: Path;
  from: Position;
}

/**
 * Looks for a plan that is no longer than the best and takes less handling. It is a beam that always
 * holds the best plan's own position, so a lighter way may rejoin that plan, or finish elsewhere.
 */
export function* lighten<Position>(
  guide: Guide<Position>,
  progress: Progress,
  width: number,
): Generator<void, void> {
  const { plan } = progress;
  const visitor: Visitor = {
    boundCeiling: Infinity,
    costCeiling: Infinity,
    weighsHandling: true,
    visit,
  };
  const space = guide.makeSpace(visitor, width);
  let position = yield* space.positionAfter([]);
  let before: Path | null = null;
  let handled = 0;
  let next: Candidate<Position>[] = [];
  /** The lightest way to each position at the next depth. */
  const lightest = new Map<number, Candidate<Position>>();
  let finish: Candidate<Position> | undefined;
  let planned = position;
  let plannedHandling = 0;

  function visit(move: Move, hash: number, bound: number, guess: number): void {
    const handling = handled + space.handlingOf(position, move);
    space.counter.work += 15;
    if (handling >= (lightest.get(hash)?.handling ?? Infinity)) return;
    const cost = guess + WEIGHT * handling;
    const candidate = { cost, handling, hash, path: { move, before }, from: position };
    lightest.set(hash, candidate);
    if (bound === 0 && handling < (finish?.handling ?? Infinity)) finish = candidate;
    if (next.length < width || cost < next[0]!.cost) shortlist(next, width, candidate);
  }

  let beam: Candidate<Position>[] = [];
  for (let depth = 0; depth < plan.length && !finish; depth++) {
    if (progress.plan !== plan) return;
    visitor.boundCeiling = plan.length - depth;
    if (depth === 0) yield* space.expand(position, NO_MOVE);
    for (const { from, path, handling } of beam) {
      position = space.play(from, path.move);
      before = path;
      handled = handling;
      visitor.costCeiling = next.length < width ? Infinity : next[0]!.cost - WEIGHT * handling;
      yield* space.expand(position, path.move);
    }
    plannedHandling += space.handlingOf(planned, plan[depth]!);
    planned = space.play(planned, plan[depth]!);
    const onPlan = lightest.get(space.hashOf(planned));
    const others = next.filter((each) => each !== onPlan && lightest.get(each.hash) === each);
    beam = (onPlan ? [onPlan] : []).concat(others.sort((a, b) => a.cost - b.cost));
    next = [];
    lightest.clear();
  }
  if (!finish || progress.plan !== plan) return;
  const moves = movesOf(finish.path);
  if (moves.length === plan.length && finish.handling >= plannedHandling) return;
  progress.plan = moves;
  progress.upperBound = moves.length;
}
