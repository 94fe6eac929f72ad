import type { BeamSpace, Guide, Visitor } from '../searches/model';
import type { Random } from '../searches/random';
import { rankByClearing } from './clearing';
import { makeExpand, type OnMove } from './expand';
import { makeMove } from './move';
import { makePileStore } from './pile-store';
import { handlingOf, play, positionAfter, type Position } from './position';
import { makeRanking, type Ranking } from './ranking';
import { drawWeights } from './weights';
import type { Yard } from './yard';

const MOST_PILES = 12_000;
/** In a yard with more tracks than this, a narrow beam tries only some of them for each cut. */
const DESTINATIONS = 10;
const ADDED_EMPHASIS = 3;

function makeBeamSpace(
  yard: Yard,
  ranking: Ranking,
  visitor: Visitor,
  width: number,
): BeamSpace<Position> {
  const store = makePileStore(yard, ranking.costOf, MOST_PILES);
  const { counter } = store;
  const { visit } = visitor;
  const { costOfNextSteps } = ranking;
  const lead = yard.lead.index;

  const onMove: OnMove = (position, from, to, count, left, made, bound) => {
    const source = position.piles[from]!;
    const there = position.piles[to]!;
    const usedNow = left.settled.freeCarsUsed + made.settled.freeCarsUsed;
    const usedBefore = source.settled.freeCarsUsed + there.settled.freeCarsUsed;
    const shortage = position.freeCarsUsed + usedNow - usedBefore - yard.freeCars;
    let cost = position.cost + left.cost + made.cost - source.cost - there.cost;
    if (shortage > 0) cost += shortage * ranking.shortage;
    if (costOfNextSteps && cost < visitor.costCeiling) {
      cost +=
        from === lead
          ? costOfNextSteps(left, made, position.piles)
          : costOfNextSteps(made, left, position.piles);
      counter.work += 2 + lead;
    }
    if (cost >= visitor.costCeiling) return;
    const hash = position.hash ^ source.hash ^ there.hash ^ left.hash ^ made.hash;
    visit(makeMove(from, to, count), hash, bound, cost);
  };
  const stride = Math.ceil(lead / (DESTINATIONS + 2 * width));
  const expand = makeExpand(yard, store, visitor, onMove, stride);

  return {
    counter,
    hashOf: (position) => position.hash,
    expand(position, last) {
      counter.work += 10 + position.piles.length;
      return expand(position, last);
    },
    positionAfter: (opening) => positionAfter(yard, store, opening),
    handlingOf,
    play: (position, move) => play(yard, store, position, move),
  };
}

/**
 * After a stall the next beam only clears a hard track, if there is one. Otherwise, and after that,
 * one of the places that were left unfinished counts for more.
 */
export function makeGuide(yard: Yard, random: Random): Guide<Position> {
  let emphasis: number[] | undefined;
  let clearing: Ranking | null = null;
  return {
    makeSpace(visitor, width) {
      const ranking = clearing ?? makeRanking(yard, drawWeights(yard, random), emphasis);
      return makeBeamSpace(yard, ranking, visitor, width);
    },
    *learnFrom({ piles }) {
      clearing = clearing ? null : yield* rankByClearing(yard, piles, random);
      if (clearing) return;
      const unfinished = piles.filter(({ runs, settled }) => runs + settled.missing > 0);
      const { place } = unfinished[Math.floor(random() * unfinished.length)]!.settled;
      emphasis ??= piles.map(() => 1);
      emphasis[place.index]! += ADDED_EMPHASIS;
    },
  };
}
