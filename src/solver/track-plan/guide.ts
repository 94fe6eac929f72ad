import type { Guide } from '../searches/model';
import type { Random } from '../searches/random';
import { makeBeamSpace } from './beam-space';
import type { SingleCars } from './distances';
import type { Position, Railway } from './position';
import { carsOf } from './rows';
import { findSettled, UNFINISHED, type Standing } from './standing';
import { drawWeights } from './weights';
import { LEFT, NONE, RIGHT, type CarClass, type Yard } from './yard';

/** The weight of the bound where it speaks of just one track's cars. */
const FOCUSED = 0.8;
/** Half of the wider beams lean on the bound, which sees ways that the rest of the guess dislikes. */
const LEANING = 2;
const NARROW = 4;
const STALLS_BY_TRACK = 3;
/** A search for short plans only breaks ties by the cars that it leaves astray. */
const ASTRAY = { shortening: 0.01, lightening: 0.1 };

/** The tracks that the cars in the train are sent to, or else those with work left. */
function tracksToFinish({ standings, sides }: Position): readonly number[] {
  const inTrain = sides.flatMap(({ targets }) => targets);
  if (inTrain.length > 0) return inTrain;
  return standings
    .filter(({ tally }) => tally & UNFINISHED)
    .flatMap(({ row, place }) => (place.targets.length > 0 ? place.index : row.targets));
}

/** Of the cars that a track lacks, the one that goes deepest. */
function nextCarFor({ classes }: Yard, { place, row }: Standing): CarClass | null {
  const end = place.buffer === RIGHT ? RIGHT : LEFT;
  const cars = end === LEFT ? carsOf(row) : carsOf(row).reverse();
  const settled = cars.slice(0, findSettled(place, cars, end).count);
  const lacking = classes
    .filter(({ track }) => track === place.index)
    .filter((car) => settled.filter((each) => each === car).length < car.carIds.length)
    .sort((a, b) => a.firstSlot - b.firstSlot);
  return lacking[end === LEFT ? 0 : lacking.length - 1] ?? null;
}

/**
 * After a stall, the next beam makes for one of the tracks that were left unfinished. After several,
 * each digs out one car at any cost, as a patient operator would.
 */
export function makeGuide(railway: Railway, all: SingleCars, random: Random): Guide<Position> {
  let single = all;
  let focus = NONE;
  let next: CarClass | null = null;
  let stalls = 0;
  return {
    makeSpace(visitor, width) {
      const weights = drawWeights(random);
      if (focus !== NONE || railway.yard.errand.isGetaway) weights.bound = [FOCUSED];
      else if (width > NARROW && random() < 0.5) weights.bound = [LEANING];
      const astray = visitor.weighsHandling ? ASTRAY.lightening : ASTRAY.shortening;
      return makeBeamSpace(railway, single, { weights, focus, next, astray }, visitor);
    },
    *learnFrom(stalled) {
      const tracks = tracksToFinish(stalled);
      focus = tracks[Math.floor(random() * tracks.length)] ?? NONE;
      next =
        ++stalls > STALLS_BY_TRACK && focus !== NONE
          ? nextCarFor(railway.yard, stalled.standings[focus]!)
          : null;
      single = focus === NONE ? all : yield* all.focusOn(focus);
    },
  };
}
