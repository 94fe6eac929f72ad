import type { Move } from './model';

/** The moves so far, last first. It holds no positions, so those behind it can be freed. */
export interface Path {
  move: Move;
  before: Path | null;
}

export function movesOf(last: Path | null): Move[] {
  const moves: Move[] = [];
  for (let path = last; path; path = path.before) moves.push(path.move);
  return moves.reverse();
}
