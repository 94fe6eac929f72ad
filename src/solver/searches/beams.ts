import { searchByBeam } from './beam';
import { searchByDetours } from './detours';
import { lighten } from './lighten';
import type { Model, Move } from './model';
import { offerPlan, type Progress } from './progress';
import { makeRandom } from './random';
import { forSlices } from './slices';

const WIDEST = 2000;
const GROWTH = 1.7;
const PATIENCE = 10;
const RESCUES = 12;
/** Narrower beams make plans too rough to be worth improving. */
const FIRST_ROUND_OF_IMPROVING = 3;
// These two are for each position of a round's width.
const SLICES_OF_DETOURS = 30;
const WIDTH_OF_LIGHTENING = 0.1;

/** Runs ever wider beams, each with a guide of its own, for as long as it is asked to. */
export function* searchByBeams(model: Model, progress: Progress): Generator<void, void> {
  const random = makeRandom(0);
  const { recipe } = model;

  const mostRescues = (): number => model.rescues?.(progress.upperBound < Infinity) ?? RESCUES;

  function* tryRecipe(opening: readonly Move[]): Generator<void, void> {
    const plan = recipe && (yield* recipe(opening, progress.upperBound));
    if (plan) offerPlan(progress, plan);
  }

  /** A beam that stalls is carried on from where it came closest, by a guide that has learnt from it. */
  function* searchFromStart(width: number, patience: number): Generator<void, void> {
    const guide = model.makeGuide(random);
    let opening: Move[] = [];
    for (let rescues = 0; rescues <= mostRescues(); rescues++) {
      const stall = yield* searchByBeam(guide, progress, { opening, width, patience });
      if (!stall) return;
      opening = stall.moves;
      yield* tryRecipe(opening);
      yield* guide.learnFrom(stall.position);
    }
  }

  /** Keeps 30 to 80% of the best plan, and looks for a shorter way on from there. */
  function* searchForEnding(width: number, patience: number): Generator<void, void> {
    const opening = progress.plan.slice(0, progress.plan.length * (0.3 + 0.5 * random()));
    yield* searchByBeam(model.makeGuide(random), progress, { opening, width, patience });
  }

  yield* tryRecipe([]);
  const detours = searchByDetours(model, progress, progress.plan);
  for (let round = 0; ; round++) {
    const width = Math.min(WIDEST, Math.round(GROWTH ** round));
    yield* searchFromStart(width, PATIENCE + round);
    yield* forSlices(SLICES_OF_DETOURS * width, detours);
    if (round >= FIRST_ROUND_OF_IMPROVING && progress.plan.length > 0) {
      yield* searchForEnding(width, PATIENCE + round);
      yield* lighten(model.makeGuide(random), progress, Math.ceil(WIDTH_OF_LIGHTENING * width));
    }
    yield;
  }
}
