import type { BeamSpace, Visitor } from '../searches/model';
import { endsSlice } from '../searches/slices';
import { makeBounds } from './bound';
import type { SingleCars } from './distances';
import { makeExpand } from './expand';
import type { Outlook } from './groups';
import { makeLikelyLeavings } from './likely-leavings';
import { makeMove, STAND_STILL, UNLISTED } from './moves';
import { handlingOf, hashOf, play, startOf } from './position';
import type { Position, Railway, Workshop } from './position';
import { makeRowStore } from './rows';
import { endsJob, hashAfter, stopsOf, type Run } from './run';
import { makeStandings, UNFINISHED } from './standing';
import { kindOf, makeTrackCosts } from './track-costs';
import { makeTrainCosts } from './train-costs';

const MOST_ROWS = 12_000;

export function makeBeamSpace(
  railway: Railway,
  single: SingleCars,
  outlook: Outlook,
  visitor: Visitor,
): BeamSpace<Position> {
  const { yard, lines } = railway;
  const { locoLength } = yard;
  const { weights } = outlook;
  const rows = makeRowStore(yard, MOST_ROWS);
  const { counter } = rows;
  const standingOf = makeStandings(yard, counter, makeTrackCosts(single, outlook));
  const shop: Workshop = { ...railway, rows, standingOf };
  const { costOfSide, costAhead, costOfLength } = makeTrainCosts(shop, single, outlook);
  const { byVisits, reliefOf, boundAfter, boundOf } = makeBounds(shop, single);
  const { visit } = visitor;
  const costsOfStanding = yard.places.map((place) => weights.standing[kindOf(place)]!);
  const straddling = weights.straddling[0]!;
  const sandwiched = weights.sandwiched[0]!;
  const perVisit = weights.visits[0]!;
  const perBound = weights.bound[0]!;

  function stop(position: Position, run: Run): void {
    const { line, ahead, leavings } = run;
    const { heading, place } = line;
    const loco = 2 * place.index + 1 - heading;
    const room = line.room - locoLength - ahead.length;
    const relieved = run.tally - reliefOf(ahead, heading, place);
    const costsAhead: number[] = [];
    counter.work += 8 + 6 * leavings.length;
    for (let index = 0; index < leavings.length; index++) {
      const leaving = leavings[index]!;
      const { behind } = leaving;
      if (behind.length + leaving.passed > room) continue;
      const length = locoLength + ahead.length + behind.length;
      const cover = (length <= place.length && line.covers[1]) || lines.coverAt(line, length);
      const tally = relieved + leaving.tally;
      let bound = 0;
      let cost = 0;
      if ((tally & UNFINISHED) > 1 || !endsJob(yard, run, leaving, cover)) {
        const tracks = cover.places.length;
        const visits = byVisits(tally, 1 - heading);
        cost = run.cost + leaving.cost + costOfSide(behind, 1 - heading, loco);
        cost += costsAhead[tracks] ??= costAhead(ahead, line, tracks);
        cost += perVisit * visits + costOfLength(length);
        cost += tracks > 1 ? straddling : costsOfStanding[place.index]!;
        if (ahead.count > 0 && behind.count > 0) cost += sandwiched;
        if (cost + perBound * visits >= visitor.costCeiling) continue;
        bound = boundAfter(position, run, leaving, cover, tally, visitor.boundCeiling);
        cost += perBound * bound;
        if (cost >= visitor.costCeiling) continue;
      }
      if (bound >= visitor.boundCeiling) continue;
      const stops = leaving.stops ?? stopsOf(shop, leaving);
      if (stops !== UNLISTED)
        visit(makeMove(line, stops), hashAfter(run, leaving, cover), bound, cost);
    }
  }

  const likely = makeLikelyLeavings(shop, visitor.weighsHandling);
  const drive = makeExpand(shop, { ...likely, stop });

  return {
    counter,
    hashOf,
    expand(position, last) {
      likely.reset();
      if (position.isRunningOn) {
        const standing = play(shop, position, STAND_STILL);
        visit(STAND_STILL, hashOf(standing), boundOf(standing), 0);
      }
      return drive(position, last);
    },
    *positionAfter(opening) {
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
