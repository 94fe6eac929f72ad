import type { Millimetres } from '@/yard/length';
import type { Cover, Line } from './lines';
import { finishes, type Totals, type Workshop } from './position';
import type { Row } from './rows';
import type { Standing } from './standing';
import { RIGHT, type Yard } from './yard';

/** One way to leave cars along a line. Its totals are what that adds to the run's. */
export interface Leaving extends Totals {
  /** The cars still behind the locomotive. */
  behind: Row;
  /** The last stop: what stands there, the line up to it, and the stops before it. */
  standing: Standing | null;
  at: Line | null;
  before: Leaving | null;
  /** The length of the line that is too far back for the train to stand on. */
  passed: Millimetres;
  /** Its number in the `MoveTable`, once it has been asked for. */
  stops: number | null;
}

/** A drive along one line. Its totals are those of the tracks, with every car on the line gathered. */
export interface Run extends Totals {
  line: Line;
  ahead: Row;
  leavings: Leaving[];
}

export const leaveNothing = (behind: Row): Leaving => ({
  tally: 0,
  hash: 0,
  cost: 0,
  behind,
  standing: null,
  at: null,
  before: null,
  passed: 0,
  stops: 0,
});

/** The leaving with one more stop, where `behind` is what then remains. */
export const leaveAlso = (
  before: Leaving,
  at: Line,
  standing: Standing,
  bare: Standing,
  behind: Row,
): Leaving => ({
  tally: before.tally + standing.tally - bare.tally,
  hash: before.hash ^ standing.hash,
  cost: before.cost + standing.cost - bare.cost,
  behind,
  standing,
  at,
  before,
  passed: at.room,
  stops: null,
});

export function endsJob(yard: Yard, run: Run, leaving: Leaving, { places }: Cover): boolean {
  const { line, ahead } = run;
  const sides = line.heading === RIGHT ? [leaving.behind, ahead] : [ahead, leaving.behind];
  return places.length === 1 && finishes(yard, run.tally + leaving.tally, line.place, sides);
}

export function stopsOf(shop: Workshop, leaving: Leaving): number {
  const { before, at, standing } = leaving;
  return (leaving.stops ??= shop.moves.withStop(
    stopsOf(shop, before!),
    at!.count - 1,
    standing!.row.count,
  ));
}

/** That of the position after a run. */
export const hashAfter = ({ hash, line, ahead }: Run, leaving: Leaving, cover: Cover): number =>
  hash ^
  leaving.hash ^
  cover.hash ^
  (line.heading === RIGHT
    ? leaving.behind.hash ^ ahead.otherHash
    : ahead.hash ^ leaving.behind.otherHash);
