import type { Model } from '../one-lead/model';
import { makeExpand, type Ceiling, type Visit } from '../one-lead/moves';
import type { Pile } from '../one-lead/pile';
import { makePileStore } from '../one-lead/pile-store';
import { positionAfter, positionOf, type Position } from '../one-lead/position';
import type { Ranking } from '../one-lead/ranking';
import { offerPlan, type Hop, type Progress } from './progress';
import { shortlist } from './shortlist';

/** The moves so far, last first. It holds no piles, so the positions behind it can be freed. */
interface Trail extends Hop {
  before: Trail | null;
}

/** A move whose position is built only if it makes the next beam. */
interface Candidate {
  cost: number;
  trail: Trail;
  piles: Pile[];
  left: Pile;
  made: Pile;
}

export interface BeamSettings {
  /** The moves to make before the search begins. */
  opening: readonly Hop[];
  width: number;
  /** Depths without progress before the beam gives up. */
  patience: number;
  ranking: Ranking;
}

/** The cheapest position that a beam reached, and the way there. */
export interface Closest {
  hops: Hop[];
  position: Position;
}

const MOST_PILES = 12_000;
/** In a yard with more tracks than this, a narrow beam tries only some of them for each cut. */
const DESTINATIONS = 10;
const LAST_SLOT = 0xffff;
/** A smaller drop in cost is noise. */
const LEAST_PROGRESS = 0.05;

function hopsOf(opening: readonly Hop[], last: Trail | null): Hop[] {
  const hops: Hop[] = [];
  for (let trail = last; trail; trail = trail.before) hops.push(trail);
  return opening.concat(hops.reverse());
}

function build({ piles: before, trail, left, made }: Candidate): Position {
  const piles = before.slice();
  piles[trail.from] = left;
  piles[trail.to] = made;
  return positionOf(piles);
}

/** Keeps the `width` cheapest positions at each depth, looking only for a plan that beats the best. */
export function* searchByBeam(
  model: Model,
  progress: Progress,
  { opening, width, patience, ranking }: BeamSettings,
): Generator<void, Closest> {
  const store = makePileStore(model, ranking.costOf, MOST_PILES);
  const { counter } = store;
  const ceiling: Ceiling = { bound: Infinity, cost: Infinity };
  // Hashes of the positions expanded, and of those offered at this depth. A clash only loses a move.
  const seen = new Int32Array(LAST_SLOT + 1);
  let position = yield* positionAfter(model, store, opening);
  let before: Trail | null = null;
  let depth = opening.length + 1;
  let next: Candidate[] = [];

  const visit: Visit = (from, to, count, left, made, bound) => {
    if (bound === 0) return offerPlan(progress, hopsOf(opening, { from, to, count, before }));
    const { piles } = position;
    const source = piles[from]!;
    const there = piles[to]!;
    const hash = position.hash ^ source.hash ^ there.hash ^ left.hash ^ made.hash;
    const mark = seen[hash & LAST_SLOT];
    if (mark === hash || mark === (hash ^ depth)) return;
    const tied = left.settled.tiedCars + made.settled.tiedCars;
    const untied = source.settled.tiedCars + there.settled.tiedCars;
    const shortage = position.tiedCars + tied - untied - model.freeCars;
    let cost = position.cost + left.cost + made.cost - source.cost - there.cost;
    if (shortage > 0) cost += shortage * ranking.shortage;
    if (cost >= ceiling.cost) return;
    seen[hash & LAST_SLOT] = hash ^ depth;
    shortlist(next, width, { cost, trail: { from, to, count, before }, piles, left, made });
    if (next.length === width) ceiling.cost = next[0]!.cost;
    counter.work += 12;
  };
  const stride = Math.ceil(model.lead.index / (DESTINATIONS + 2 * width));
  const expand = makeExpand(model, store, ceiling, visit, stride);

  function expandPosition(): Generator<void, void> {
    seen[position.hash & LAST_SLOT] = position.hash;
    ceiling.bound = progress.upperBound - depth;
    counter.work += 10 + position.piles.length;
    return expand(position, before);
  }

  let closest = { cost: Infinity, depth, position, trail: before as Trail | null };
  yield* expandPosition();
  while (next.length > 0 && ++depth < progress.upperBound && depth <= closest.depth + patience) {
    const beam = next;
    next = [];
    ceiling.cost = Infinity;
    // The heap's end holds cheap positions, whose moves bring the ceiling down soonest.
    for (let candidate = beam.pop(); candidate; candidate = beam.pop()) {
      const { cost, trail } = candidate;
      position = build(candidate);
      before = trail;
      if (cost < closest.cost - LEAST_PROGRESS) closest = { cost, depth, position, trail };
      yield* expandPosition();
    }
  }
  return { hops: hopsOf(opening, closest.trail), position: closest.position };
}
