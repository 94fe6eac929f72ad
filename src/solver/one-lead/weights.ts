import type { Random } from '../searches/random';
import type { Yard } from './yard';

/**
 * What each feature of a position adds to a beam's guess, in moves: in a roomy yard, in a crowded
 * one, and in a roomy one where cars may wait on the lead. They were fitted on generated yards.
 */
const TABLE = {
  /** A car that must leave its track. */
  leaver: [0.189, 0.804, 0.447],
  /** A trip that the leaving cars take. */
  trip: [0.189, 0.017, 0.41],
  /** A run, and a track, of leaving cars that keep others from coming. */
  blockingRun: [0.129, 0.291, 0.408],
  blockedTrack: [-0.017, 0.62, 0.937],
  /** A leaving car, times the cars that it keeps from coming. */
  blocking: [0.014, 0.014, 0.008],
  /** A run that must leave its own target and come back. */
  homecoming: [0.016, 0.496, 0.018],
  /** A car above one that goes into the same train before it. */
  inversion: [0.131, -0.07, 0.276],
  /** A car above one that is needed sooner, in any train. */
  late: [0.023, 0.29, 0.232],
  /** A car above one that goes deep in another train. */
  urgent: [0.034, 1.208, 0.359],
  /** A leaving car, times the runs below it. */
  depth: [0.018, 0.107, 0],
  /** A car that must still come to a track, and again if it is a free one for a gap in an order. */
  missing: [0.179, 0.097, 0.747],
  filler: [0.147, 0.031, 0.422],
  /** Taken off for a gap that is filled within a run. */
  filled: [-0.064, 0.098, 0.235],
  /** A push that the missing cars take. */
  pushes: [0.188, 0.669, 0.84],
  /** A free car that is shut in against a buffer. */
  buriedFree: [0.162, 0.013, 0.107],
  /** A track, and a run on it, that takes most of the yard's room to clear. */
  hardTrack: [0.44, 3.227, 0.72],
  hardRun: [-0.017, 1.163, 0.465],
  /** The root of a track's room, which is least in total when the room is in one piece. */
  room: [-0.019, 4.814, 1.336],
  /** Room that no cars can fill. */
  waste: [-0.106, 2.508, -0.028],
  /** A car, a run and an inversion on the lead, and any use of it. */
  leadCar: [0, 0, -0.139],
  leadRun: [0, 0, 0.744],
  leadInversion: [0, 0, 0.715],
  leadUsed: [0, 0, -0.896],
  /** A free car that the orders need and the yard lacks. */
  shortage: [2.192, 1.715, 1.525],
} satisfies Record<string, [roomy: number, crowded: number, waiting: number]>;

export type Weights = Record<keyof typeof TABLE, number>;

/** From 0 to 1, by how much of the yard's room it takes to clear the longest track. */
function crowdingOf({ places, room }: Yard): number {
  const longest = Math.max(...places.map(({ capacity }) => capacity));
  return Math.min(1, Math.max(0, (longest / Math.max(1, room) - 0.35) / 0.8));
}

/** Weights that suit the yard, shaken so that no two beams make the same mistakes. */
export function drawWeights(yard: Yard, random: Random): Weights {
  const shake = (value: number, share: number): number => value * (1 + share * (2 * random() - 1));
  const crowding = shake(crowdingOf(yard), 0.8);
  const weights = {} as Weights;
  for (const name of Object.keys(TABLE) as (keyof Weights)[]) {
    const [roomy, crowded, waiting] = TABLE[name];
    weights[name] = shake((yard.holdOnLead ? waiting : roomy) + crowding * (crowded - roomy), 0.3);
  }
  return weights;
}
