import type { BeamSpace, Guide, Move, Visitor } from '../searches/model';
import type { Random } from '../searches/random';
import { endsSlice } from '../searches/slices';
import { makeBounds } from './bound';
import type { SingleCars } from './distances';
import type { Line } from './lines';
import { makeMove, STAND_STILL, UNLISTED } from './moves';
import { handlingOf, hashOf, play, startOf } from './position';
import type { Position, Railway, Workshop } from './position';
import { kindOf, makeRanking, type Ranking } from './ranking';
import { makeRowStore, type Row } from './rows';
import { endsJob, leaveAlso, makeExpand, stopsOf, type Leaving, type Run } from './runs';
import { UNFINISHED, makeStandings } from './standing';
import { drawWeights, type Weights } from './weights';
import { LEFT } from './yard';

const MOST_ROWS = 12_000;
const ADDED_EMPHASIS = 1;
/** A beam drives on from a track by only so many lines, and by any that gathers fewer cars. */
const WAYS_THROUGH = 4;
/** It leaves no more cars than this at one stop, unless it leaves them all. */
const LONGEST_CUT = 24;
const MOST_LEAVINGS = 60;

function makeBeamSpace(
  railway: Railway,
  single: SingleCars,
  { costOf, costOfSide }: Ranking,
  weights: Weights,
  visitor: Visitor,
): BeamSpace<Position> {
  const { yard, lines } = railway;
  const { places, locoLength } = yard;
  const rows = makeRowStore(yard, MOST_ROWS);
  const { counter, empty } = rows;
  const standingOf = makeStandings(yard, counter, costOf);
  const shop: Workshop = { ...railway, rows, standingOf };
  const { byVisits, reliefOf, boundAfter, boundOf } = makeBounds(shop, single);
  const { visit } = visitor;
  const meanTrack = places.reduce((sum, { length }) => sum + length, 0) / places.length;
  const perSquare = weights.trainLength[0]! / meanTrack ** 2;
  const waysThrough = new Array<number>(2 * places.length).fill(0);
  const fewestGathered = waysThrough.slice();

  /** The cars ahead, once the best cut has been left on each track under them on the way back. */
  function costAhead(ahead: Row, line: Line, tracks: number): number {
    const { heading } = line;
    const loco = 2 * line.place.index + 1 - heading;
    let left = 0;
    let best = costOfSide(ahead, heading, loco);
    for (let part = line; tracks-- > 0 && ahead.count > 0; part = part.before!) {
      const { place } = part;
      if (place.keepClear) continue;
      const beside = ahead;
      const before = left - standingOf(empty, place).cost;
      for (let rest = beside, count = 1; rest.count > 0 && count <= LONGEST_CUT; count++) {
        rest = rest.rest;
        if (beside.length - rest.length > place.length) break;
        const standing = before + standingOf(rows.cutOf(beside, heading, count), place).cost;
        const cost = standing + costOfSide(rest, heading, loco);
        counter.work += 5;
        if (cost >= best) continue;
        best = cost;
        left = standing;
        ahead = rest;
      }
    }
    return best;
  }

  function stop(position: Position, run: Run): void {
    const { line, ahead, leavings } = run;
    const { heading, place } = line;
    const loco = 2 * place.index + 1 - heading;
    const room = line.room - locoLength - ahead.length;
    const tally = run.tally - reliefOf(ahead, heading, place);
    const hash = run.hash ^ (heading === LEFT ? ahead.hash : ahead.otherHash);
    const costsAhead: number[] = [];
    counter.work += 6 + 4 * leavings.length;
    for (let index = 0; index < leavings.length; index++) {
      const leaving = leavings[index]!;
      const { behind } = leaving;
      if (behind.length + leaving.passed > room) continue;
      const length = locoLength + ahead.length + behind.length;
      const cover = (length <= place.length && line.covers[1]) || lines.coverAt(line, length);
      const tracks = cover.places.length;
      let bound = 0;
      let cost = 0;
      const after = tally + leaving.tally;
      if ((after & UNFINISHED) > 1 || !endsJob(yard, run, leaving, cover)) {
        const visits = byVisits(after, 1 - heading);
        cost = run.cost + leaving.cost + costOfSide(behind, 1 - heading, loco);
        cost += costsAhead[tracks] ??= costAhead(ahead, line, tracks);
        cost += weights.visits[0]! * visits + perSquare * length * length;
        cost += tracks > 1 ? weights.straddling[0]! : weights.standing[kindOf(place)]!;
        if (ahead.count > 0 && behind.count > 0) cost += weights.sandwiched[0]!;
        if (cost + weights.farthest[0]! * visits >= visitor.costCeiling) continue;
        bound = boundAfter(position, run, leaving, cover, after, visitor.boundCeiling);
        cost += weights.farthest[0]! * (bound < FAR ? bound : FAR);
        counter.work += 4;
        if (cost >= visitor.costCeiling) continue;
      }
      if (bound >= visitor.boundCeiling) continue;
      const stops = leaving.stops ?? stopsOf(shop, leaving);
      const behindHash = heading === LEFT ? behind.otherHash : behind.hash;
      if (stops !== UNLISTED)
        visit(makeMove(line, stops), hash ^ leaving.hash ^ behindHash ^ cover.hash, bound, cost);
    }
  }

  /** Of the leavings that keep equally many cars, the cheapest. */
  function thin(leavings: Leaving[]): Leaving[] {
    const best: Leaving[] = [];
    for (const leaving of leavings) {
      const rival = best[leaving.behind.count];
      if (!rival || leaving.cost < rival.cost) best[leaving.behind.count] = leaving;
    }
    return best.filter(Boolean).slice(-MOST_LEAVINGS);
  }

  function driveOn(_: Position, { line, ahead, leavings }: Run): Leaving[] | null {
    const { place, heading } = line;
    const way = 2 * place.index + heading;
    if (waysThrough[way]!++ === 0 || ahead.count < fewestGathered[way]!)
      fewestGathered[way] = ahead.count;
    else if (waysThrough[way]! > WAYS_THROUGH) return null;
    if (place.keepClear) return leavings;
    const bare = standingOf(empty, place);
    const earlier = leavings.length > MOST_LEAVINGS ? thin(leavings) : leavings;
    const more = earlier.slice();
    /** Where in `more` the new leaving that keeps so many cars is. */
    const slots: number[] = [];
    for (let index = 0; index < earlier.length; index++) {
      const leaving = earlier[index]!;
      const { behind } = leaving;
      for (let rest = behind, count = 1; rest.count > 0; count++) {
        rest = rest.rest;
        if (behind.length - rest.length > place.length) break;
        if (count > LONGEST_CUT && (rest.count > 0 || leaving.before)) continue;
        const standing = standingOf(rows.cutOf(behind, 1 - heading, count), place);
        const slot = (slots[rest.count] ??= more.length);
        if (slot === more.length || leaving.cost + standing.cost - bare.cost < more[slot]!.cost)
          more[slot] = leaveAlso(leaving, line, standing, bare, rest);
        counter.work += 4;
      }
    }
    return more;
  }

  const drive = makeExpand(shop, { stop, driveOn, runsToBuffers: !visitor.weighsHandling });

  return {
    counter,
    hashOf,
    expand(position, last) {
      waysThrough.fill(0);
      if (position.isRunningOn) {
        const standing = play(shop, position, STAND_STILL);
        visit(STAND_STILL, hashOf(standing), boundOf(standing), 0);
      }
      return drive(position, last);
    },
    *positionAfter(opening: readonly Move[]) {
      let position = yield* startOf(shop);
      for (const move of opening) {
        position = play(shop, position, move);
        if (endsSlice(counter)) yield;
      }
      return position;
    },
    play: (position, move) => play(shop, position, move),
    handlingOf: (position, move) => handlingOf(shop, position, move),
  };
}

const FAR = 1000;

/** After a stall, one of the tracks that were left unfinished counts for more. */
export function makeGuide(railway: Railway, single: SingleCars, random: Random): Guide<Position> {
  const { yard } = railway;
  const emphasis = yard.places.map(() => 1);
  return {
    makeSpace(visitor) {
      const weights = drawWeights(random);
      const ranking = makeRanking(yard, single, weights, emphasis.slice());
      return makeBeamSpace(railway, single, ranking, weights, visitor);
    },
    *learnFrom({ standings }) {
      const unfinished = standings.filter(({ tally }) => tally & UNFINISHED);
      const chosen = unfinished[Math.floor(random() * unfinished.length)];
      if (chosen) emphasis[chosen.place.index]! += ADDED_EMPHASIS;
    },
  };
}
