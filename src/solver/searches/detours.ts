import { NO_MOVE, type Model, type Move } from './model';
import { offerPlan, type Progress } from './progress';
import { makeRandom } from './random';

const DETOURS_A_STEP = 6;
const LONGEST_DETOUR = 3;
/** A recipe is given up once another search has a plan of this share of its length. */
const OUTCLASSED = 0.8;

/**
 * Shortens the recipe's plan, for problems where the beams lose their way. It walks along the plan,
 * makes a few moves by chance at each step, and keeps them if the recipe then finishes sooner.
 */
export function* searchByDetours(
  model: Model,
  progress: Progress,
  byRecipe: readonly Move[],
): Generator<void, void> {
  const { recipe } = model;
  if (!recipe || byRecipe.length === 0) return;
  const random = makeRandom(1);
  let choices: Move[] = [];
  const visit = (move: Move): void => void choices.push(move);
  const visitor = { boundCeiling: Infinity, costCeiling: Infinity, visit };
  const space = model.makeGuide(random).makeSpace(visitor, 1);
  let plan = byRecipe;
  const isOutclassed = (): boolean => progress.upperBound <= OUTCLASSED * plan.length;

  function* withDetour(kept: number): Generator<void, Move[]> {
    const moves = plan.slice(0, kept);
    let position = yield* space.positionAfter(moves);
    for (let left = Math.ceil(random() * LONGEST_DETOUR); left > 0; left--) {
      choices = [];
      yield* space.expand(position, moves[moves.length - 1] ?? NO_MOVE);
      const move = choices[Math.floor(random() * choices.length)];
      if (move === undefined) break;
      position = space.play(position, move);
      moves.push(move);
    }
    return moves;
  }

  for (let tries = 0; !isOutclassed(); tries++) {
    if (tries >= DETOURS_A_STEP * plan.length) tries = 0;
    const opening = yield* withDetour(Math.floor(tries / DETOURS_A_STEP));
    plan = (yield* recipe(opening, plan.length + 1)) ?? plan;
    offerPlan(progress, plan);
    yield;
  }
}
