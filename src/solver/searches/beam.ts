import { NO_MOVE, type Guide, type Move, type Visitor } from './model';
import { movesOf, type Path } from './path';
import { offerPlan, type Progress } from './progress';
import { shortlist } from './shortlist';

/** A move whose position is built only if it makes the next beam. */
interface Candidate<Position> {
  cost: number;
  path: Path;
  from: Position;
}

interface BeamSettings {
  /** The moves to make before the search begins. */
  opening: readonly Move[];
  width: number;
  /** Depths without progress before the beam gives up. */
  patience: number;
}

/** The cheapest position that a beam reached before it lost its way, and the moves to there. */
interface Stall<Position> {
  moves: Move[];
  position: Position;
}

const LAST_SLOT = 0xffff;
/** A smaller drop in cost is noise. */
const LEAST_PROGRESS = 0.05;

/**
 * Keeps the `width` cheapest positions at each depth, looking only for a plan that beats the best.
 * Returns null when it ends for want of moves that could.
 */
export function* searchByBeam<Position>(
  guide: Guide<Position>,
  progress: Progress,
  { opening, width, patience }: BeamSettings,
): Generator<void, Stall<Position> | null> {
  const visitor: Visitor = { boundCeiling: Infinity, costCeiling: Infinity, visit };
  const space = guide.makeSpace(visitor, width);
  const { counter } = space;
  // Hashes of the positions expanded, and of those offered at this depth. A clash only loses a move.
  const seen = new Int32Array(LAST_SLOT + 1);
  let position = yield* space.positionAfter(opening);
  let before: Path | null = null;
  let depth = opening.length + 1;
  let next: Candidate<Position>[] = [];

  function visit(move: Move, hash: number, bound: number, cost: number): void {
    if (bound === 0) return offerPlan(progress, opening.concat(movesOf({ move, before })));
    const mark = seen[hash & LAST_SLOT];
    if (mark === hash || mark === (hash ^ depth)) return;
    seen[hash & LAST_SLOT] = hash ^ depth;
    shortlist(next, width, { cost, path: { move, before }, from: position });
    if (next.length === width) visitor.costCeiling = next[0]!.cost;
    counter.work += 12;
  }

  function expand(): Generator<void, void> {
    const hash = space.hashOf(position);
    seen[hash & LAST_SLOT] = hash;
    visitor.boundCeiling = progress.upperBound - depth;
    return space.expand(position, before ? before.move : NO_MOVE);
  }

  let closest = { cost: Infinity, depth, position, path: before as Path | null };
  yield* expand();
  while (next.length > 0 && ++depth < progress.upperBound && depth <= closest.depth + patience) {
    const beam = next;
    next = [];
    visitor.costCeiling = Infinity;
    // The heap's end holds cheap positions, whose moves bring the ceiling down soonest.
    for (let candidate = beam.pop(); candidate; candidate = beam.pop()) {
      const { cost, path, from } = candidate;
      position = space.play(from, path.move);
      before = path;
      if (cost < closest.cost - LEAST_PROGRESS) closest = { cost, depth, position, path };
      yield* expand();
    }
  }
  const hasStalled = depth > closest.depth + patience || progress.upperBound === Infinity;
  if (!hasStalled) return null;
  return { moves: opening.concat(movesOf(closest.path)), position: closest.position };
}
