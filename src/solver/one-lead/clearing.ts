import type { Millimetres } from '@/yard/length';
import type { Random } from '../searches/random';
import { pileWith } from './bound';
import { findPacking, MOST_PLACES, type Packing } from './packing';
import { carsOf, settledPartOf, type Pile } from './pile';
import type { Ranking } from './ranking';
import { sum, type CarClass, type Yard } from './yard';

/** A way to clear a track in a crowded yard, where the other cars fit only if they are packed just so. */
interface Clearing {
  /** The track's settled cars, which stay. */
  base: Pile;
  /** All that each place holds once the track is clear. */
  packing: Packing;
  /** The car to bring in then, if any is missing. */
  next: CarClass | undefined;
}

// A margin is the room left in the whole yard when a track is cleared, in mean cars. Where cars may
// wait on the lead, the room for one to pass does not count.
const HARD_MARGIN = 1.5;
const AS_HARD = 0.5;
/** A car is left out of the packing if digging it out has a smaller margin. They are tried in turn. */
const EASY_MARGINS = [2.5, 1.8, 1.2, 0.6, 0];

/** With fewer cars, the proofs find a plan sooner. */
const FEWEST_CARS = 11;

const COSTS = {
  carToClear: 1,
  settledCarLost: 10,
  done: -100,
  misplacedCar: 1.5,
  misplacedTrack: 1,
  nextInReach: -1,
  nextOutOfReach: 2,
  noise: 0.1,
};

const lengthsOf = (cars: CarClass[]): Millimetres[] => cars.map(({ length }) => length);

/** Picks one of the hardest unfinished tracks, and a packing that digs as little as it can elsewhere. */
function* planClearing(
  yard: Yard,
  piles: Pile[],
  random: Random,
): Generator<void, Clearing | null> {
  const { lead, holdOnLead } = yard;
  const counter = { work: 0 };
  const pick = <Item>(items: Item[]): Item | undefined =>
    items[Math.floor(random() * items.length)];
  const marginOf = ({ settled, length }: Pile): number =>
    (yard.room - settled.place.capacity + length) / yard.meanCar - (holdOnLead ? 1 : 0);

  const bases = piles
    .filter(({ runs, settled }) => runs + settled.missing > 0 && settled.place !== lead)
    .map(settledPartOf);
  const hard = Math.min(HARD_MARGIN, AS_HARD + Math.min(...bases.map(marginOf)));
  const base = pick(bases.filter((each) => marginOf(each) < hard));
  if (!base) return null;

  for (const easy of EASY_MARGINS) {
    const kept = piles.map((pile) => {
      const { place } = pile.settled;
      if (place === base.settled.place) return base;
      while (pile.below && (place === lead || marginOf(pile.below) >= easy)) pile = pile.below;
      return pile;
    });
    const loose = piles.flatMap((pile, index) => carsOf(pile).slice(carsOf(kept[index]!).length));
    const next = pick(loose.filter((car) => pileWith(yard, base, car).runs === 0));
    if (!next && base.settled.missing > 0) continue;
    // The lead keeps room for the last car out and the next car in.
    const last = carsOf(piles[base.settled.place.index]!)[carsOf(base).length];
    const passing = Math.max(last?.length ?? 0, next?.length ?? 0);
    const rooms = kept.map((pile) => {
      const { place } = pile.settled;
      if (pile === base || (place === lead && !holdOnLead)) return 0;
      return Math.max(0, place.capacity - (place === lead ? passing : pile.length));
    });
    const added = yield* findPacking(rooms, lengthsOf(loose), counter, random);
    if (typeof added === 'string') continue;
    const packing = kept.map((pile, index) => lengthsOf(carsOf(pile)).concat(added[index]!));
    return { base, packing, next };
  }
  return null;
}

/** Ranks by lengths alone, and by whether the next car will be within one pull of the lead. */
function rankingOf({ lead, holdOnLead }: Yard, { base, packing, next }: Clearing): Ranking {
  const reach = lead.capacity - sum(packing[lead.index]!);
  const baseCars = carsOf(base).length;

  function costOfClearing(pile: Pile): number {
    const settled = carsOf(settledPartOf(pile)).length;
    if (settled > baseCars || pile.runs + pile.settled.missing === 0) return COSTS.done;
    const toClear = carsOf(pile).length - settled;
    return COSTS.carToClear * toClear + COSTS.settledCarLost * (baseCars - settled);
  }

  function costOfPacking(pile: Pile): number {
    const wanted = packing[pile.settled.place.index]!.slice();
    const cars = carsOf(pile);
    let cost = 0;
    for (let placed = 0; placed < cars.length; placed++) {
      const at = wanted.indexOf(cars[placed]!.length);
      if (at < 0) return cost + COSTS.misplacedTrack + COSTS.misplacedCar * (cars.length - placed);
      if (cars[placed] === next)
        cost += sum(wanted) <= reach ? COSTS.nextInReach : COSTS.nextOutOfReach;
      wanted.splice(at, 1);
    }
    return cost;
  }

  function costOf(pile: Pile): number {
    const { place } = pile.settled;
    // No cut is ruled out before its destinations are tried.
    if (place === lead && !holdOnLead) return pile.car ? -Infinity : 0;
    const cost = place === base.settled.place ? costOfClearing(pile) : costOfPacking(pile);
    return cost + (COSTS.noise * (pile.hash & 255)) / 256;
  }

  return { costOf, shortage: 0 };
}

/** A ranking that leads a beam to clear one hard track and settle a car on it. Null if none is hard. */
export function* rankByClearing(
  yard: Yard,
  piles: Pile[],
  random: Random,
): Generator<void, Ranking | null> {
  if (yard.carCount < FEWEST_CARS || yard.places.length > MOST_PLACES) return null;
  const clearing = yield* planClearing(yard, piles, random);
  return clearing && rankingOf(yard, clearing);
}
