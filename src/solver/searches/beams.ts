import { searchByBeam } from './beam';
import type { Model, Move } from './model';
import { offerPlan, type Progress } from './progress';
import { makeRandom } from './random';

const WIDEST = 2000;
const GROWTH = 1.7;
const PATIENCE = 10;
const RESCUES = 4;
/** Narrower beams are too weak to better the end of a plan. */
const FIRST_ROUND_OF_ENDINGS = 3;

/** Runs ever wider beams, each with a guide of its own, for as long as it is asked to. */
export function* searchByBeams(model: Model, progress: Progress): Generator<void, void> {
  const random = makeRandom(0);

  /** Returns the length of the best plan afterwards. */
  function* tryRecipe(opening: readonly Move[]): Generator<void, number> {
    const plan =
      model.finishByRecipe && (yield* model.finishByRecipe(opening, progress.upperBound));
    if (plan) offerPlan(progress, plan);
    return progress.upperBound;
  }

  let lengthByRecipe = yield* tryRecipe([]);
  for (let round = 0; ; round++) {
    const size = {
      width: Math.min(WIDEST, Math.round(GROWTH ** round)),
      patience: PATIENCE + round,
    };
    const guide = model.makeGuide(random);
    let closest = yield* searchByBeam(guide, progress, { ...size, opening: [] });
    // Until a beam beats the recipe, one that stalls is carried on from where it came closest.
    for (let tries = 0; tries < RESCUES && progress.upperBound === lengthByRecipe; tries++) {
      lengthByRecipe = yield* tryRecipe(closest.moves);
      guide.learnFrom(closest.position);
      closest = yield* searchByBeam(guide, progress, { ...size, opening: closest.moves });
    }
    const opening = progress.plan.slice(0, progress.plan.length * (0.3 + 0.5 * random()));
    if (round >= FIRST_ROUND_OF_ENDINGS && opening.length > 0) {
      yield* searchByBeam(model.makeGuide(random), progress, { ...size, opening });
    }
    yield;
  }
}
