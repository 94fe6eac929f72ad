import type { Guide } from '../searches/model';
import type { Random } from '../searches/random';
import { makeBeamSpace } from './beam-space';
import type { SingleCars } from './distances';
import type { Position, Railway } from './position';
import { UNFINISHED } from './standing';
import { drawWeights } from './weights';
import { NONE } from './yard';

/** The weight of the bound where it speaks of just one track's cars. */
const FOCUSED = 0.8;
/** Half of the wider beams lean on the bound, which sees ways that the rest of the guess dislikes. */
const LEANING = 2;
const NARROW = 4;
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

/** After a stall, the next beam makes for one of the tracks that were left unfinished. */
export function makeGuide(railway: Railway, all: SingleCars, random: Random): Guide<Position> {
  let single = all;
  let focus = NONE;
  return {
    makeSpace(visitor, width) {
      const weights = drawWeights(random);
      if (focus !== NONE || railway.yard.errand.isGetaway) weights.bound = [FOCUSED];
      else if (width > NARROW && random() < 0.5) weights.bound = [LEANING];
      const astray = visitor.weighsHandling ? ASTRAY.lightening : ASTRAY.shortening;
      return makeBeamSpace(railway, single, { weights, focus, astray }, visitor);
    },
    *learnFrom(stalled) {
      const tracks = tracksToFinish(stalled);
      focus = tracks[Math.floor(random() * tracks.length)] ?? NONE;
      single = focus === NONE ? all : yield* all.focusOn(focus);
    },
  };
}
