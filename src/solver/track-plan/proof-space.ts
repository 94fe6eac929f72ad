import { findFouling, freeOn } from '@/yard/rules';
import type { Key, Move, ProofSpace, Visitor } from '../searches/model';
import { makeBounds } from './bound';
import type { SingleCars } from './distances';
import { makeExpand } from './expand';
import { findGoals } from './goals';
import { placesOf, type Line } from './lines';
import { makeMove, STAND_STILL } from './moves';
import { hashOf, startOf } from './position';
import type { Position, Railway, Workshop } from './position';
import { makeRowStore } from './rows';
import { endsJob, hashAfter, leaveAlso, stopsOf, type Leaving, type Run } from './run';
import { makeStandings, UNFINISHED } from './standing';
import { LEFT, RIGHT, type Yard } from './yard';

const BYTES_A_ROW = 450;
/** A proof gives up where a train has more cars to leave, or more ways to leave them. */
const MOST_CARS_BEHIND = 40;
const MOST_LEAVINGS = 5000;
const MOST_MOVE = 2 ** 31 - 1;

/** Cars that start where none may be left cannot be put back. Nor can every run round an oval. */
const canUndo = ({ hasOval, job }: Yard): boolean =>
  !hasOval && !findFouling(job) && job.layout.tracks.every(({ id }) => freeOn(job, id) >= 0);

/** A position's key is the ids of its tracks' rows, of the train's two sides, and of its cover. */
export function makeProofSpace(railway: Railway, single: SingleCars, visitor: Visitor): ProofSpace {
  const { yard, lines, moves } = railway;
  const { places, locoLength } = yard;
  const rows = makeRowStore(yard);
  const { counter, all, empty } = rows;
  const standingOf = makeStandings(yard, counter);
  const shop: Workshop = { ...railway, rows, standingOf };
  const { reliefOf, boundAfter, boundOf } = makeBounds(shop, single);
  const { visit, isExhaustive } = visitor;
  const SIDES_AT = places.length;
  const COVER_AT = SIDES_AT + 2;
  const standings = places.map((place) => standingOf(empty, place));
  let key: Key = [];
  let hasSkipped = false;
  let leavingsMade = 0;

  const keyOf = ({ standings, sides, cover, isRunningOn }: Position): Key => [
    ...standings.map(({ row }) => row.id),
    ...sides.map(({ id }) => id),
    isRunningOn ? ~cover.id : cover.id,
  ];

  /** It holds only until the next call. */
  function read(from: Key): Position {
    const known = standings;
    let tally = 0;
    let hash = 0;
    for (let index = SIDES_AT - 1; index >= 0; index--) {
      const id = from[index]!;
      let standing = known[index]!;
      if (standing.row.id !== id) known[index] = standing = standingOf(all[id]!, standing.place);
      tally += standing.tally;
      hash ^= standing.hash;
    }
    const id = from[COVER_AT]!;
    const sides = [all[from[SIDES_AT + LEFT]!]!, all[from[SIDES_AT + RIGHT]!]!];
    const cover = lines.covers[id < 0 ? ~id : id]!;
    return { tally, hash, cost: 0, standings, sides, cover, isRunningOn: id < 0 };
  }

  function stop(position: Position, run: Run): void {
    const { line, ahead, leavings } = run;
    const { heading, place } = line;
    const after = key;
    const length = locoLength + ahead.length;
    const room = line.room - length;
    const relieved = isExhaustive ? 0 : run.tally - reliefOf(ahead, heading, place);
    for (let part: Line | null = line; part; part = part.before) after[part.place.index] = 0;
    after[SIDES_AT + heading] = ahead.id;
    let work = 6;
    for (let index = 0, count = leavings.length; index < count; index++, work += 2) {
      const leaving = leavings[index]!;
      const { behind } = leaving;
      if (behind.length + leaving.passed > room) continue;
      const whole = length + behind.length;
      const cover = (whole <= place.length && line.covers[1]) || lines.coverAt(line, whole);
      let bound = 1;
      if (!isExhaustive) {
        const tally = relieved + leaving.tally;
        const { boundCeiling } = visitor;
        const isEnd = (tally & UNFINISHED) <= 1 && endsJob(yard, run, leaving, cover);
        bound = isEnd ? 0 : boundAfter(position, run, leaving, cover, tally, boundCeiling);
        if (bound >= boundCeiling) continue;
      }
      after[SIDES_AT + 1 - heading] = behind.id;
      after[COVER_AT] = cover.id;
      for (let at = leaving; at.at; at = at.before!) after[at.at.place.index] = at.standing!.row.id;
      const move = makeMove(line, leaving.stops ?? stopsOf(shop, leaving));
      if (move > MOST_MOVE || move < 0) hasSkipped = true;
      else visit(move, hashAfter(run, leaving, cover), bound, 0);
      for (let at = leaving; at.at; at = at.before!) after[at.at.place.index] = 0;
      work += 8;
    }
    counter.work += work;
    for (let part: Line | null = line; part; part = part.before)
      after[part.place.index] = standings[part.place.index]!.row.id;
  }

  function driveOn(_: Position, { line, leavings }: Run): Leaving[] | null {
    const { place, heading } = line;
    const { count: hauled } = leavings[0]!.behind;
    if ((leavingsMade += leavings.length) >= MOST_LEAVINGS || hauled > MOST_CARS_BEHIND)
      hasSkipped = true;
    if (hasSkipped) return null;
    if (hauled === 0 || place.keepClear) return leavings;
    const bare = standingOf(empty, place);
    const more = leavings.slice();
    for (let index = 0; index < leavings.length && more.length < MOST_LEAVINGS; index++) {
      const leaving = leavings[index]!;
      const { behind } = leaving;
      for (let rest = behind, count = 1; rest.count > 0; count++) {
        rest = rest.rest;
        if (behind.length - rest.length > place.length) break;
        const cut = rows.cutOf(behind, 1 - heading, count);
        more[more.length] = leaveAlso(leaving, line, standingOf(cut, place), bare, rest);
      }
    }
    counter.work += 4 * more.length;
    if (more.length >= MOST_LEAVINGS) hasSkipped = true;
    return more;
  }

  const drive = makeExpand(shop, { stop, driveOn, runsToBuffers: !yard.hasOval });

  function expand(from: Key, last: Move): Generator<void, void> {
    const position = read((key = from));
    leavingsMade = 0;
    if (position.isRunningOn) {
      const standing = { ...position, isRunningOn: false };
      key[COVER_AT] = position.cover.id;
      visit(STAND_STILL, hashOf(standing), boundOf(standing), 0);
    }
    return drive(position, last);
  }

  /** Back along the line, leaving on each track the cars that were gathered there. */
  function undo(move: Move, before: Key): Move {
    const line = moves.lineOf(move);
    const back = placesOf(line).reverse();
    const counts = back.map(({ index }) => all[before[index]!]!.count);
    return moves.numberOf(1 - line.heading, back, counts);
  }

  function* goals(): Generator<void, Key[] | null> {
    return (yield* findGoals(shop))?.map(keyOf) ?? null;
  }

  return {
    counter,
    hashOf: (from) => hashOf(read(from)),
    expand,
    *start() {
      return keyOf(yield* startOf(shop));
    },
    bytes: () => (hasSkipped || !moves.hasRoom() ? Infinity : all.length * BYTES_A_ROW),
    backwards: canUndo(yard) ? { goals, undo } : undefined,
  };
}
