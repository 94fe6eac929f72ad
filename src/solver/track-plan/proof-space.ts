import { findFouling, freeOn } from '@/yard/rules';
import type { Key, Move, ProofSpace, Visitor } from '../searches/model';
import { makeBounds } from './bound';
import { measurePairs, type PairsOfCars, type SingleCars } from './distances';
import { findGoals } from './goals';
import { placesOf, type Line } from './lines';
import { makeMove, STAND_STILL } from './moves';
import { finishes, hashOf, positionOf, startOf } from './position';
import type { Position, Railway, Workshop } from './position';
import { makeRowStore } from './rows';
import { leaveAlso, makeExpand, stopsOf, type Leaving, type Run } from './runs';
import { BYTE, makeStandings } from './standing';
import { LEFT, NONE, RIGHT, type Yard } from './yard';

const BYTES_A_ROW = 450;
/** A proof gives up where a train has more cars to leave, or more ways to leave them. */
const MOST_CARS_BEHIND = 40;
const MOST_LEAVINGS = 2000;
/** Tables for pairs of cars repay their cost only in small yards. */
const MOST_FOR_PAIRS = { tracks: 16, cars: 16 };

const MOST_MOVE = 2 ** 31 - 1;

/** Cars that start where none may be left cannot be put back. Nor can every run round an oval. */
const canUndo = ({ hasOval, job }: Yard): boolean =>
  !hasOval && !findFouling(job) && job.layout.tracks.every(({ id }) => freeOn(job, id) >= 0);

/** A position's key is the ids of its tracks' rows, of the train's two sides, and of its cover. */
export function makeProofSpace(railway: Railway, single: SingleCars, visitor: Visitor): ProofSpace {
  const { yard, lines, moves } = railway;
  const { places, locoLength, hasOval } = yard;
  const rows = makeRowStore(yard);
  const { counter, all, empty } = rows;
  const standingOf = makeStandings(yard, counter);
  const shop: Workshop = { ...railway, rows, standingOf };
  const { byVisits, reliefOf, byRun, byLeaving, boundOf } = makeBounds(shop, single);
  const { visit, isExhaustive } = visitor;
  const SIDES_AT = places.length;
  const COVER_AT = SIDES_AT + 2;
  const standings = places.map((place) => standingOf(empty, place));
  let pairs: PairsOfCars | undefined;
  let key: Key = [];
  let hasSkipped = false;

  const keyOf = ({ standings, sides, cover, isRunningOn }: Position): Key => [
    ...standings.map(({ row }) => row.id),
    ...sides.map(({ id }) => id),
    isRunningOn ? ~cover.id : cover.id,
  ];

  /** It holds only until the next call. */
  function read(from: Key): Position {
    for (let index = SIDES_AT - 1; index >= 0; index--) {
      const id = from[index]!;
      if (standings[index]!.row.id !== id) standings[index] = standingOf(all[id]!, places[index]!);
    }
    const cover = from[COVER_AT]!;
    const sides = [all[from[SIDES_AT + LEFT]!]!, all[from[SIDES_AT + RIGHT]!]!];
    const position = positionOf(standings, sides, lines.covers[cover < 0 ? ~cover : cover]!);
    position.isRunningOn = cover < 0;
    return position;
  }

  function stop(position: Position, run: Run): void {
    const { line, ahead, leavings } = run;
    const { heading, place } = line;
    const hasBound = !isExhaustive && !hasOval;
    const room = line.room - locoLength - ahead.length;
    const tally = run.tally - (hasBound ? reliefOf(ahead, heading, place) : 0);
    const hash = run.hash ^ (heading === LEFT ? ahead.hash : ahead.otherHash);
    let least = NONE;
    for (let part: Line | null = line; part; part = part.before) key[part.place.index] = 0;
    key[SIDES_AT + heading] = ahead.id;
    counter.work += 6 + 2 * leavings.length;
    for (let index = 0; index < leavings.length; index++) {
      const leaving = leavings[index]!;
      const { behind } = leaving;
      if (behind.length + leaving.passed > room) continue;
      const length = locoLength + ahead.length + behind.length;
      let bound = 1;
      if (
        !isExhaustive &&
        ((tally + leaving.tally) & BYTE) <= 1 &&
        length <= place.length &&
        finishes(yard, tally + leaving.tally, place, heading ? [behind, ahead] : [ahead, behind])
      )
        bound = 0;
      else if (hasBound) {
        bound = byVisits(tally + leaving.tally, 1 - heading);
        if (bound >= visitor.boundCeiling) continue;
        if (least === NONE) least = byRun(position, run);
        if (least >= visitor.boundCeiling) continue;
        bound = byLeaving(run, leaving, bound > least ? bound : least);
      }
      if (bound >= visitor.boundCeiling) continue;
      const cover = lines.coverAt(line, length);
      key[SIDES_AT + 1 - heading] = behind.id;
      key[COVER_AT] = cover.id;
      for (let at = leaving; at.before; at = at.before)
        key[at.at!.place.index] = at.standing!.row.id;
      const behindHash = heading === LEFT ? behind.otherHash : behind.hash;
      const move = makeMove(line, leaving.stops ?? stopsOf(shop, leaving));
      if (move > MOST_MOVE || move < 0) hasSkipped = true;
      else visit(move, hash ^ leaving.hash ^ behindHash ^ cover.hash, bound, 0);
      for (let at = leaving; at.before; at = at.before) key[at.at!.place.index] = 0;
      counter.work += 8;
    }
    for (let part: Line | null = line; part; part = part.before)
      key[part.place.index] = standings[part.place.index]!.row.id;
  }

  function driveOn(_: Position, { line, leavings }: Run): Leaving[] | null {
    const { place, heading } = line;
    const { count: hauled } = leavings[0]!.behind;
    hasSkipped ||= hauled > MOST_CARS_BEHIND || leavings.length > MOST_LEAVINGS || !moves.hasRoom();
    if (hasSkipped) return null;
    if (place.keepClear || hauled === 0) return leavings;
    const bare = standingOf(empty, place);
    const more = leavings.slice();
    for (let index = 0; index < leavings.length; index++) {
      const leaving = leavings[index]!;
      const { behind } = leaving;
      for (let rest = behind, count = 1; rest.count > 0; count++) {
        rest = rest.rest;
        if (behind.length - rest.length > place.length) break;
        const cut = rows.cutOf(behind, 1 - heading, count);
        more.push(leaveAlso(leaving, line, standingOf(cut, place), bare, rest));
      }
    }
    counter.work += 4 * more.length;
    return more;
  }

  const drive = makeExpand(shop, { stop, driveOn });

  function expand(from: Key, last: Move): Generator<void, void> {
    const position = read((key = from));
    if (position.isRunningOn) {
      const standing = { ...position, isRunningOn: false };
      key[COVER_AT] = position.cover.id;
      visit(STAND_STILL, hashOf(standing), boundOf(standing, STAND_STILL), 0);
    }
    return drive(position, last);
  }

  /** Back along the line, leaving on each track the cars that were gathered there. */
  function undo(move: Move, before: Key): Move {
    const forth = moves.lineOf(move);
    let line = lines.from(forth.place, 1 - forth.heading);
    let stops = 0;
    for (const [along, place] of placesOf(forth).reverse().entries()) {
      if (along > 0) line = lines.onwardOf(line).find((next) => next.place === place)!;
      const { count } = all[before[place.index]!]!;
      if (count > 0) stops = moves.withStop(stops, along, count);
    }
    return makeMove(line, stops);
  }

  function* goals(): Generator<void, Key[] | null> {
    return (yield* findGoals(shop))?.map(keyOf) ?? null;
  }

  return {
    counter,
    hashOf: (from) => hashOf(read(from)),
    expand,
    sharperBound: (from, last) => (pairs || hasOval ? boundOf(read(from), last, pairs) : 0),
    *start() {
      const wanted = places.reduce((sum, { targets }) => sum + targets.length, 0);
      const isSmall = places.length <= MOST_FOR_PAIRS.tracks && wanted <= MOST_FOR_PAIRS.cars;
      if (!isExhaustive && wanted > 1 && isSmall) pairs = yield* measurePairs(yard, counter);
      return keyOf(yield* startOf(shop));
    },
    bytes: () => (hasSkipped ? Infinity : all.length * BYTES_A_ROW),
    backwards: canUndo(yard) ? { goals, undo } : undefined,
  };
}
