import type { Random } from '../searches/random';

/** Where cars are: in a dead end with one way out or with several, on another track, or in the train. */
export const SPUR = 0;
export const FAN = 1;
export const ROAD = 2;
export const TRAIN = 3;

/**
 * What each sign of work counts for in a guess, in moves. They were fitted by least squares to the
 * moves that narrow beams still needed, from positions in generated yards. Those with four values
 * have one for each of the places above. A run is cars that must move and can travel together.
 */
export const WEIGHTS = {
  /** Some cars must leave. */
  any: [0.96, -0.02, -0.1, -0.34],
  /** Some must still come. */
  lacking: [0.68, -0.39, 0.51],
  /** And none has yet. */
  bare: [-0.1, -0.42, -0.55],
  run: [1.03, 0.58, 0.82, 0.67],
  runsSquared: [0.03, 0.04, -0.01, 0.02],
  car: [-0.03, 0.23, 0.16, 0.14],
  /** A run whose cars have an order, a block or a spot. */
  ranked: [0.44, 0.66, 0.34, 0.48],
  /** A run for the same track as an earlier one: in no order, in the right order, or in the wrong one. */
  again: [0.24, -0.1, -0.05, 0.2],
  inOrder: [0.56, 0.12, 0.51, -0.11],
  outOfOrder: [0.23, 0.34, 0.56, 0.75],
  /** A run that stands on its own track, and yet must move. */
  atHome: [0.08, 0.29, 0.15],
  /** Each move that it would take to deliver a run alone: summed, and for the worst run. */
  carry: [-0.08, 0.22, 0.42, 0.2],
  worstCarry: [0.33, -0.01, -0.07, -0.1],
  /** The share of a track that the cars which must leave take up, squared, and that of those which stay. */
  crowding: [0.45, 0.39, 0.04, -0.31],
  filling: [-0.59, 0.19, -0.49],
  /** Cars must leave a road by both of its ends. */
  bothEnds: [0.57],
  /** There are cars on a road that none is sent to. */
  blocking: [-0.21],
  /** For the outermost run, and for every run, behind the locomotive as it sets off and ahead of it. */
  outermostCarry: [0.09, 0.15],
  trailing: [0.07],
  /** Cars with no target in the train. */
  passenger: [0],
  /** The train has cars at both ends, stands across a turnout, or stands in a spur, a fan or a road. */
  sandwiched: [0],
  straddling: [0.3],
  standing: [0.11, -0.3, 0.02],
  /** The square of the train's length, in mean tracks. */
  trainLength: [0.28],
  /** The two lower bounds. */
  visits: [0.07],
  farthest: [0.24],
};

export type Weights = typeof WEIGHTS;

const SPREAD = 0.4;

/** Each beam has weights of its own, so that no two make the same mistakes. */
export function drawWeights(random: Random): Weights {
  const weights = { ...WEIGHTS };
  for (const name of Object.keys(weights) as (keyof Weights)[])
    weights[name] = weights[name].map((weight) => weight * (1 + SPREAD * (random() - 0.5)));
  return weights;
}
