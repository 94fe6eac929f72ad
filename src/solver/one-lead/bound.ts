import { NO_CARS, tallyWith, type Tally } from '@/yard/one-lead/wishes';
import type { SettledCars, Pile } from './pile';
import type { Place } from './place';
import { extendRun, mayStandAt, startRun } from './runs';
import { NO_TARGET, type CarClass, type Yard } from './yard';

/**
 * Never more than the moves that are really needed, and 0 only when every target is met. The terms
 * are sums over the places. Every move parts exactly one coupling, and is a pull, a push or both.
 */
export function boundOf(
  yard: Yard,
  runs: number,
  falseStarts: number,
  pulls: number,
  pushes: number,
  onLead: Pile,
): number {
  const partings = runs && runs + falseStarts;
  const trips = yard.holdOnLead ? pulls + pushes : pushes;
  // The pull that brings the lead its own cars is counted at their track, unless they are free ones.
  return (partings > trips ? partings : trips) || (onLead.settled.missing && 1);
}

function makeSettledCars(
  yard: Yard,
  place: Place,
  position: number,
  tally: Tally,
  wanted: number,
  wantedLength: number,
  spareCars: number,
  spareLength: number,
): SettledCars {
  const missing = position
    ? position - 1
    : Math.max(wanted, place.lastOrder, place.lastHeight - tally.height);
  const missingLength = wantedLength + (missing - wanted) * yard.shortestCar;
  const pushes = place === yard.lead ? 0 : missing && Math.ceil(missingLength / yard.longestPush);
  const freeCarsUsed = place.spareCars - spareCars + missing - wanted;
  return {
    place,
    position,
    tally,
    wanted,
    wantedLength,
    spareCars,
    spareLength,
    missing,
    pushes,
    freeCarsUsed,
  };
}

/** The settled cars with one more, or null when no finished yard has these cars at this buffer. */
function settle(yard: Yard, settled: SettledCars, car: CarClass): SettledCars | null {
  const { place } = settled;
  let { wanted, wantedLength, spareCars, spareLength } = settled;
  if (car.target === place.index) {
    wanted--;
    wantedLength -= car.length;
  } else if (car.target === NO_TARGET) {
    spareCars--;
    spareLength -= car.length;
  } else return null;

  const isFixed = settled.position > 0 || car.order > 0;
  const position = settled.position ? settled.position - 1 : isFixed ? place.lastOrder : 0;
  if (isFixed && !mayStandAt(place.isClaimed, car.order, position)) return null;
  const tally = place.isTallied ? tallyWith(settled.tally, car, place.isHeightClaimed) : NO_CARS;
  if (!tally) return null;
  const next = makeSettledCars(
    yard,
    place,
    position,
    tally,
    wanted,
    wantedLength,
    spareCars,
    spareLength,
  );
  if (settled.missing === 0) next.freeCarsUsed = settled.freeCarsUsed;
  const fillers = next.missing - wanted;
  const canFill = fillers >= 0 && fillers <= spareCars;
  return canFill && yard.fillerLengths[fillers]! <= spareLength ? next : null;
}

const settledPile = (settled: SettledCars, below: Pile | null, car: CarClass | null): Pile => ({
  length: below && car ? below.length + car.length : 0,
  cost: 0,
  runs: 0,
  target: settled.place.index,
  hash: 0,
  below,
  car,
  settled,
  pulls: 0,
  falseStarts: 0,
  load: 0,
  position: 0,
  runCars: 0,
  runLength: 0,
  runFreeLength: 0,
  turns: null,
  id: 0,
  next: undefined,
});

export function emptyPile(yard: Yard, place: Place): Pile {
  const { wanted, wantedLength, spareCars, spareLength } = place;
  const settled = makeSettledCars(
    yard,
    place,
    0,
    NO_CARS,
    wanted,
    wantedLength,
    spareCars,
    spareLength,
  );
  const pile = settledPile(settled, null, null);
  // A free car or one of its own may stay on the lead, and pulling a car of order 1 is counted at its track.
  if (yard.holdOnLead && place === yard.lead && yard.freeCars + wanted === 0)
    pile.falseStarts = yard.places.some(({ isClaimed }) => isClaimed[1]) ? 0 : 1;
  return pile;
}

/** The pile with one more car. Growing each run as far as it goes gives the fewest runs. */
export function pileWith(yard: Yard, below: Pile, car: CarClass): Pile {
  const { settled, runs } = below;
  const grown = runs === 0 ? settle(yard, settled, car) : null;
  const pile = settledPile(grown ?? settled, below, car);
  if (grown) return pile;

  if (runs > 0 && extendRun(yard, pile, below, car)) pile.runs = runs;
  else {
    pile.runs = runs + 1;
    startRun(yard, pile, car);
  }
  if (settled.place === yard.lead) return pile;
  if (yard.holdOnLead && car.order === 1 && car.target !== yard.lead.index) pile.falseStarts = 1;
  const isSameTrip = runs > 0 && below.load + car.length <= yard.lead.capacity;
  pile.pulls = isSameTrip ? below.pulls : below.pulls + 1;
  pile.load = isSameTrip ? below.load + car.length : car.length;
  return pile;
}
