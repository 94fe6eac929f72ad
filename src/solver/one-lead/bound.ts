import { NO_TARGET, type Kind, type Model, type Place } from './model';
import type { SettledCars, Pile } from './pile';

/**
 * Never more than the moves that are really needed, and 0 only when every target is met. The terms
 * are sums over the places. Every move parts exactly one coupling, and is a pull, a push or both.
 */
export function boundOf(model: Model, parts: number, pulls: number, pushes: number): number {
  const trips = model.holdOnLead ? pulls + pushes : pushes;
  return parts > trips ? parts : trips;
}

export const mayStandAt = ({ isClaimed }: Place, order: number, position: number): boolean =>
  position > 0 && (order ? order === position : !isClaimed[position]);

function makeSettledCars(
  model: Model,
  place: Place,
  position: number,
  wanted: number,
  wantedLength: number,
  spareCars: number,
  spareLength: number,
): SettledCars {
  const missing = position ? position - 1 : Math.max(wanted, place.lastOrder);
  const missingLength = wantedLength + (missing - wanted) * model.shortestCar;
  const pushes = missing && Math.ceil(missingLength / model.longestPush);
  const tiedCars = place.spareCars - spareCars + missing - wanted;
  return {
    place,
    position,
    wanted,
    wantedLength,
    spareCars,
    spareLength,
    missing,
    pushes,
    tiedCars,
  };
}

/** The settled cars with one more, or null when no finished yard has these cars at this buffer. */
function settle(model: Model, settled: SettledCars, kind: Kind): SettledCars | null {
  const { place } = settled;
  let { wanted, wantedLength, spareCars, spareLength } = settled;
  if (kind.target === place.index) {
    wanted--;
    wantedLength -= kind.length;
  } else if (kind.target === NO_TARGET) {
    spareCars--;
    spareLength -= kind.length;
  } else return null;

  const isFixed = settled.position > 0 || kind.order > 0;
  const position = settled.position ? settled.position - 1 : isFixed ? place.lastOrder : 0;
  if (isFixed && !mayStandAt(place, kind.order, position)) return null;
  const next = makeSettledCars(
    model,
    place,
    position,
    wanted,
    wantedLength,
    spareCars,
    spareLength,
  );
  if (settled.missing === 0) next.tiedCars = settled.tiedCars;
  const fillers = next.missing - wanted;
  const canFill = fillers >= 0 && fillers <= spareCars;
  return canFill && model.fillerLengths[fillers]! <= spareLength ? next : null;
}

/** Adds the pile's own car to the run below it, if the two could stand unbroken in a finished yard. */
function extendRun(model: Model, pile: Pile, below: Pile, kind: Kind): boolean {
  const isOnLead = below.settled.place === model.lead;
  const runLength = below.runLength + kind.length;
  if (!isOnLead && runLength > model.lead.capacity) return false;
  const isFree = kind.target === NO_TARGET;
  const target = isFree ? below.target : kind.target;
  const runFreeLength = below.runFreeLength + (isFree ? kind.length : 0);
  let position = kind.order;
  if (target !== NO_TARGET) {
    const home = model.places[target]!;
    if (below.target !== NO_TARGET && below.target !== target) return false;
    if (runFreeLength > home.spareLength) return false;
    const step = isOnLead ? 1 : -1;
    if (below.position) {
      position = below.position + step;
      if (!mayStandAt(home, kind.order, position)) return false;
    } else if (position) {
      // The run's first order fixes where the cars before it must stand.
      for (let cars = below.runCars; cars > 0; cars--) {
        if (!mayStandAt(home, 0, position - step * cars)) return false;
      }
    }
  }
  pile.target = target;
  pile.position = position;
  pile.runCars = below.runCars + 1;
  pile.runLength = runLength;
  pile.runFreeLength = runFreeLength;
  return true;
}

const settledPile = (settled: SettledCars, below: Pile | null, kind: Kind | null): Pile => ({
  length: below && kind ? below.length + kind.length : 0,
  cost: 0,
  parts: 0,
  target: settled.place.index,
  hash: 0,
  below,
  kind,
  settled,
  pulls: 0,
  load: 0,
  position: 0,
  runCars: 0,
  runLength: 0,
  runFreeLength: 0,
  id: 0,
  next: undefined,
});

export function emptyPile(model: Model, place: Place): Pile {
  const { wanted, wantedLength, spareCars, spareLength } = place;
  const settled = makeSettledCars(model, place, 0, wanted, wantedLength, spareCars, spareLength);
  return settledPile(settled, null, null);
}

/** The pile with one more car. Growing each run as far as it goes gives the fewest runs. */
export function pileWith(model: Model, below: Pile, kind: Kind): Pile {
  const { settled, parts } = below;
  const grown = parts === 0 ? settle(model, settled, kind) : null;
  const pile = settledPile(grown ?? settled, below, kind);
  if (grown) return pile;

  if (parts > 0 && extendRun(model, pile, below, kind)) pile.parts = parts;
  else {
    pile.parts = parts + 1;
    pile.target = kind.target;
    pile.position = kind.order;
    pile.runCars = 1;
    pile.runLength = kind.length;
    if (kind.target === NO_TARGET) pile.runFreeLength = kind.length;
  }
  if (settled.place === model.lead) return pile;
  const isSameTrip = parts > 0 && below.load + kind.length <= model.lead.capacity;
  pile.pulls = isSameTrip ? below.pulls : below.pulls + 1;
  pile.load = isSameTrip ? below.load + kind.length : kind.length;
  return pile;
}
