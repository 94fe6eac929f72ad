import { makeCostOfNextSteps, type CostOfNextSteps } from './next-steps';
import { NO_TARGET, type CarClass, type Yard } from './yard';
import type { SettledCars, Pile } from './pile';
import type { Weights } from './weights';

/** How a beam guesses at the work that is left. It need not be right, as the bound must. */
export interface Ranking {
  costOf(pile: Pile): number;
  /** The cost of each free car that the settled cars need and the yard lacks. */
  shortage: number;
  /** Only with cars waiting on the lead. */
  costOfNextSteps?: CostOfNextSteps;
}

/** How far down a pile a car looks for the cars that it is in the way of. */
const LOOK_DOWN = 8;
/** Breaks ties, so that equal costs do not all go the same way. */
const NOISE = 0.01;

/** `emphasis` scales the cost of each place, to turn a beam towards the places that defeated the last. */
export function makeRanking(yard: Yard, w: Weights, emphasis: readonly number[] = []): Ranking {
  const { lead, places, meanCar } = yard;
  const mostEmphasis = Math.max(1, ...emphasis);

  /** Nears 1 when clearing the track down to its settled cars takes all the room in the yard. */
  function hardnessOf({ wantedLength, spareLength }: SettledCars): number {
    const share = Math.min(1.2, (wantedLength + spareLength) / Math.max(1, yard.room));
    return share * share * share;
  }

  const costOfSettledCars = ({ missing, wanted, pushes }: SettledCars): number =>
    w.missing * missing + w.filler * (missing - wanted) + w.pushes * pushes;

  /** Room is worth most in one piece, and nothing where no cars can fill it. */
  function costOfRoom({ settled: { place }, length }: Pile): number {
    const room = place.capacity - length;
    if (place === lead || room <= 0) return 0;
    const waste = yard.wastes[room] ?? 0;
    return mostEmphasis * (w.room * Math.sqrt(room / meanCar) + (w.waste * waste) / meanCar);
  }

  function costOfSettling({ settled }: Pile, below: Pile, car: CarClass): number {
    const isBuried = car.target === NO_TARGET && !settled.position && settled.missing > 0;
    return (
      costOfSettledCars(settled) -
      costOfSettledCars(below.settled) +
      (isBuried ? w.buriedFree : 0) +
      (settled.place === lead ? w.leadKept : 0)
    );
  }

  /** The gaps in an order that this car fills, or shows to be filled, within its run. */
  function gapsFilled(pile: Pile, below: Pile, car: CarClass): number {
    if (!pile.position || pile.runCars === 1) return 0;
    const isAheadOfLast = pile.position < places[pile.target]!.lastOrder;
    if (!car.order) return isAheadOfLast ? 1 : 0;
    return !below.position && (isAheadOfLast || pile.settled.place === lead) ? below.runCars : 0;
  }

  /** Trains are made up from the buffer, so a car is in the way of those that go in before it. */
  function costOfCovering(pile: Pile, below: Pile, car: CarClass): number {
    const fixesRun = car.rank > 0 && (pile.runCars === 1 || !(below.position || below.turns));
    const turn = fixesRun ? places[car.target]!.lastRank - car.rank : 0;
    let inversion = 0;
    let late = 0;
    let urgency = 0;
    for (let under = below, cars = 0; under.runs > 0 && cars < LOOK_DOWN; cars++) {
      const { rank, target } = under.car!;
      under = under.below!;
      if (!rank) continue;
      const { lastRank } = places[target]!;
      if (lastRank - rank < turn) late = 1;
      if (target !== car.target) urgency = rank / lastRank > urgency ? rank / lastRank : urgency;
      else if (fixesRun && rank > car.rank) inversion = 1;
    }
    if (pile.settled.place === lead) return w.leadInversion * inversion;
    return w.inversion * inversion + w.late * late + w.urgent * urgency * urgency;
  }

  function costOnLead(pile: Pile, below: Pile, car: CarClass): number {
    const runCost = pile.runCars === 1 ? 1 + w.leadRun : 0;
    return runCost + (w.leadCar * car.length) / meanCar + (below.runs ? 0 : w.leadUsed);
  }

  function costOnTrack(pile: Pile, below: Pile, car: CarClass): number {
    const { settled } = pile;
    const isBlocking = settled.missing > 0;
    let cost = (w.leaver * car.length) / meanCar + w.trip * (pile.pulls - below.pulls);
    cost += w.depth * below.runs + w.blocking * settled.missing;
    if (pile.runCars === 1) {
      const hardness = hardnessOf(settled);
      cost += 1 + w.hardRun * hardness + (isBlocking ? w.blockingRun : 0);
      if (below.runs === 0) cost += w.hardTrack * hardness + (isBlocking ? w.blockedTrack : 0);
    }
    const isFirstOfRun = pile.runCars === 1 || below.target === NO_TARGET;
    return cost + (isFirstOfRun && car.target === settled.place.index ? w.homecoming : 0);
  }

  function costOfCar(pile: Pile, below: Pile, car: CarClass): number {
    if (pile.runs === 0) return costOfSettling(pile, below, car);
    const isOnLead = pile.settled.place === lead;
    const cost = isOnLead ? costOnLead(pile, below, car) : costOnTrack(pile, below, car);
    return cost + costOfCovering(pile, below, car) - w.filled * gapsFilled(pile, below, car);
  }

  // A cut on its way costs the least that it will add to a track, so that bad ones can be skipped.
  const leastOfCut = emphasis.length > 0 ? -Infinity : -w.room / 2;

  function costOf(pile: Pile): number {
    const { below, car, settled } = pile;
    if (settled.place === lead && !yard.holdOnLead) return car ? pile.runs + leastOfCut : 0;
    const scale = emphasis[settled.place.index] ?? 1;
    if (!below || !car) return scale * costOfSettledCars(settled) + costOfRoom(pile);
    const noise = (NOISE * (pile.hash & 255)) / 256;
    const added = scale * costOfCar(pile, below, car) + costOfRoom(pile) - costOfRoom(below);
    return below.cost + added + noise;
  }

  return {
    costOf,
    shortage: w.shortage * mostEmphasis,
    ...(yard.holdOnLead && { costOfNextSteps: makeCostOfNextSteps(yard, w) }),
  };
}
