import type { Random } from '../searches/random';
import type { Yard } from './yard';

/**
 * What each feature of a position adds to a beam's guess, in moves: in a roomy yard, in a crowded
 * one, and in each of those where cars may wait on the lead. They were fitted on generated yards.
 */
const TABLE = {
  /** A car that must leave its track. */
  leaver: [0.189, 0.804, 0.265, 0.956],
  /** A trip that the leaving cars take. */
  trip: [0.189, 0.017, 0.815, 0.702],
  /** A run, and a track, of leaving cars that keep others from coming. */
  blockingRun: [0.129, 0.291, 0.514, 0.733],
  blockedTrack: [-0.017, 0.62, 0.558, 0.911],
  /** A leaving car, times the cars that it keeps from coming. */
  blocking: [0.014, 0.014, 0.019, -0.022],
  /** A run that must leave its own target and come back. */
  homecoming: [0.016, 0.496, -0.022, -0.509],
  /** A car above one that goes into the same train before it. */
  inversion: [0.131, -0.07, 0.209, -0.538],
  /** A car above one that is needed sooner, in any train. */
  late: [0.023, 0.29, 0.278, 1.272],
  /** A car above one that goes deep in another train. */
  urgent: [0.034, 1.208, 0.276, 0.757],
  /** A leaving car, times the runs below it. */
  depth: [0.018, 0.107, -0.012, 0.013],
  /** A car that must still come to a track, and again if it is a free one for a gap in an order. */
  missing: [0.179, 0.097, 0.649, 0.112],
  filler: [0.147, 0.031, 0.712, 0.886],
  /** Taken off for a gap that is filled within a run. */
  filled: [-0.064, 0.098, 0.085, 0.594],
  /** A push that the missing cars take. */
  pushes: [0.188, 0.669, 0.569, 0.217],
  /** A free car that is shut in against a buffer. */
  buriedFree: [0.162, 0.013, 0.076, -0.352],
  /** A track, and a run on it, that takes most of the yard's room to clear. */
  hardTrack: [0.44, 3.227, 0.763, 1.698],
  hardRun: [-0.017, 1.163, 1.752, 3.567],
  /** The root of a track's room, which is least in total when the room is in one piece. */
  room: [-0.019, 4.814, 0.494, 4.58],
  /** Room that no cars can fill. */
  waste: [-0.106, 2.508, -0.178, 0.551],
  /** A car, a run and an inversion on the lead, and any use of it. */
  leadCar: [0, 0, -0.051, 0.093],
  leadRun: [0, 0, 0.515, 1.14],
  leadInversion: [0, 0, 0.495, 0.115],
  leadUsed: [0, 0, -0.009, -0.075],
  /** A free car that the orders need and the yard lacks. */
  shortage: [2.192, 1.715, 1.344, 1.392],
} satisfies Record<
  string,
  [roomy: number, crowded: number, waiting: number, crowdedWaiting: number]
>;

/** More features, where cars may wait on the lead: in a roomy yard, and in a crowded one. */
const WAITING = {
  /** A car that stays on the lead for good. */
  leadKept: [0.278, 0.6],
  /** The lead ends in no car with a target. */
  nextIdle: [0.901, -0.203],
  /** A run on the lead whose next car ends no track: the outermost run, and any other. */
  nextWasted: [2.53, 3.042],
  laterWasted: [0.669, 1.185],
  /** In place of the last, where that car is further out on the lead. */
  follows: [0.355, 0.287],
  /** Added to those three while the run's target is not clear. */
  homeBlocked: [0.039, 1.171],
  /** A run whose next car ends a track that it must leave: the outermost run, and any other. */
  nextAside: [0.29, 0.433],
  laterAside: [0.003, 0.312],
  /** Added to those when only the lead has room for the two, and when neither place has. */
  noPush: [0.033, 0.563],
  noRoom: [0.775, 1.622],
} satisfies Record<string, [roomy: number, crowded: number]>;

export type Weights = Record<keyof typeof TABLE | keyof typeof WAITING, number>;

/** From 0 to 1, by how much of the yard's room it takes to clear the longest track. */
function crowdingOf({ places, room }: Yard): number {
  const longest = Math.max(...places.map(({ capacity }) => capacity));
  return Math.min(1, Math.max(0, (longest / Math.max(1, room) - 0.35) / 0.8));
}

/** Weights that suit the yard, shaken so that no two beams make the same mistakes. */
export function drawWeights(yard: Yard, random: Random): Weights {
  const shake = (value: number, share: number): number => value * (1 + share * (2 * random() - 1));
  const crowding = shake(crowdingOf(yard), yard.holdOnLead ? 0.5 : 0.8);
  const weights = {} as Weights;
  function draw(table: Record<string, number[]>, column: number, share: number): void {
    for (const [name, row] of Object.entries(table)) {
      const [roomy, crowded] = [row[column]!, row[column + 1]!];
      weights[name as keyof Weights] = shake(roomy + crowding * (crowded - roomy), share);
    }
  }
  if (yard.holdOnLead) {
    draw(TABLE, 2, 0.2);
    draw(WAITING, 0, 0.2);
  } else draw(TABLE, 0, 0.3);
  return weights;
}
