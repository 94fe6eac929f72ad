import type { Random } from '../searches/random';

/** What each sign of work counts for in a guess, in moves. A run is cars that can travel together. */
export const WEIGHTS = {
  /** A dead end that cars must leave, or that cars must still come to. */
  pullDeadEnd: 0.8,
  pushDeadEnd: 0.8,
  /** The same, for a track that is open at both ends. Each end that cars must leave by counts. */
  pullThrough: 0.3,
  pushThrough: 0.3,
  /** A run that must move: from a dead end, from another track, or from the train. */
  runInDeadEnd: 0.8,
  runOnThrough: 0.9,
  runInTrain: 0.7,
  /** A run that stands on its own track, and yet must move. */
  runAtHome: 0.5,
  /** A run for the same track as an earlier one in its row, and one that should come before it. */
  runAgain: 0,
  runOutOfOrder: 0.4,
  /** A car that must move, standing or in the train. */
  carStanding: 0.1,
  carInTrain: 0.1,
  /** Each move that it would take to deliver a run alone. */
  carryStanding: 0.2,
  carryInTrain: 0.2,
  carryOutermost: 0.1,
  /** Cars on a track that trains pass over, and that no car is sent to. */
  blocking: 0.3,
  /** The square of the share of a track that the cars which must leave it take up. */
  crowding: 0.1,
  /** The train stands across a turnout. */
  straddling: 0.2,
  /** The square of the train's length, in mean tracks. */
  trainLength: 0.1,
  /** The two lower bounds. */
  visits: 0.3,
  farthest: 0.3,
};

export type Weights = typeof WEIGHTS;

const SPREAD = 0.5;

/** Each beam has weights of its own, so that no two make the same mistakes. */
export function drawWeights(random: Random): Weights {
  const weights = { ...WEIGHTS };
  for (const name of Object.keys(weights) as (keyof Weights)[])
    weights[name] *= 1 + SPREAD * (random() - 0.5);
  return weights;
}
