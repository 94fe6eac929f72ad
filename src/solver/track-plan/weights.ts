import type { Random } from '../searches/random';

/** Where cars are: in a dead end with one way out or with several, on another track, or in the train. */
export const SPUR = 0;
export const FAN = 1;
export const ROAD = 2;
export const TRAIN = 3;

/**
 * What each sign of work counts for in a guess, in moves. They were fitted together, to shorten the
 * plans of narrow beams in generated yards, so one alone may be negative. Those with three or four
 * values have one for each of the places above. A group is cars that must move and can travel together.
 */
export const WEIGHTS = {
  /** Some cars must leave. */
  any: [1.16, 0.11, 0.1, -0.41],
  /** Some must still come. */
  lacking: [0.53, -0.37, 0.37],
  /** And none has yet. */
  bare: [-0.19, -0.43, -0.65],
  group: [1.13, 0.82, 0.82, 0.73],
  groupsSquared: [0.04, 0.13, 0.01, 0.11],
  car: [0.22, 0.18, 0.23, 0.05],
  /** A group whose cars have an order, a block or a spot. */
  ranked: [0.51, 0.73, 0.68, 0.55],
  /** A group for the same track as an earlier one: in no order, in the right order, or in the wrong one. */
  again: [0.38, 0.29, -0.07, -0.1],
  inOrder: [0.78, 0.38, 0.68, -0.14],
  outOfOrder: [-0.06, 0.58, 0.26, 0.87],
  /** A group that stands on its own track, and yet must move. */
  atHome: [0.02, -0.1, 0.32],
  /** Each move that it would take to deliver a group alone: summed, and for the worst group. */
  carry: [-0.02, 0.23, 0.63, 0.23],
  worstCarry: [0.52, 0.22, -0.06, -0.06],
  /** The share of a track that the cars which must leave take up, squared, and that of those which stay. */
  crowding: [0.96, 0.05, 0.74, 0.17],
  filling: [-0.83, 0.21, -0.99],
  /** Cars must leave a road by both of its ends. */
  bothEnds: [0.76],
  /** Groups wait on a road that none is sent to. */
  parked: [-0.65],
  /** The same for the train's outermost group: behind the locomotive as it sets off, and ahead of it. */
  outermostCarry: [0.11, 0.29],
  /** Each group behind it. */
  trailing: [0.45],
  /** Cars with no target in the train. */
  passenger: [0.3],
  /** The train has cars at both ends, stands across a turnout, or stands in a spur, a fan or a road. */
  sandwiched: [0.43],
  straddling: [0.05],
  standing: [0.39, -0.92, -0.6],
  /** The square of the train's length, in mean tracks. */
  trainLength: [0.17],
  /** Each mean car by which one side of the train, or all of it, is too long to clear any turnout. */
  excess: [0.47, 0.06],
  /** The bound by visits alone, and the whole bound. */
  visits: [-0.07],
  bound: [0.47],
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
