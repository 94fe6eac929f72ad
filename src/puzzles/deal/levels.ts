import type { Dealer, Dealers } from './dealer';
import { makeDraws, type Drawn, type Draws } from './draws';
import type { Level } from './request';
import type { Trial } from './trial';

/** Each level aims at the par of the one above, divided by this. */
const STEP = 1.65;
/** Where even the smallest jobs are long, medium is still this much longer. */
const LEAST_STEP = 1.3;
const LEAST_AIM = 2;
const NEAR_ENOUGH = 0.08;
/** A hard job is the longest of so many large ones, if there is time. */
const LARGE_DRAWS = 4;
const SMALL_DRAWS = 3;
const ROUGHNESS = 0.04;
/** A job with a rough par gives way to a proven one that is no shorter than this share of it. */
const SHARE_IF_PROVEN = 0.7;

/** Work is counted in the solver's slices, of about half a millisecond each. */
const SLICES = { easier: 500, aLook: 25, ifNone: 1400, inAll: 1000 };
const SLICES_FOR_LARGE: Record<Level, number> = { easy: 450, medium: 600, hard: 750 };
const SLICES_A_DRAW = { small: 110, large: 200 };

const levelBelow = (par: number, round = Math.round): number =>
  Math.max(LEAST_AIM, round(par / STEP));

/** A job that is too short is better than one that is too long, or whose plan is still rough. */
const missOf = ({ trial }: Drawn, aim: number): number =>
  Math.max(aim - trial.guess(), 1.6 * (trial.guess() - aim)) +
  ROUGHNESS * (trial.moves() - trial.guess());

const nearest = (drawn: Drawn[], aim: number): Drawn =>
  drawn.reduce((a, b) => (missOf(b, aim) < missOf(a, aim) ? b : a));

const parsOf = ({ all }: Draws): number[] => all.map(({ trial }) => trial.guess());

/** Draws ever larger jobs, to learn how long one can be on this yard. */
function* drawLarge(draws: Draws, { most }: Dealer, deadline: number): Generator<void, void> {
  for (let large = 0; large < LARGE_DRAWS;) {
    const left = (draws.all.length > 0 ? deadline : SLICES.ifNone) - draws.spent;
    if (left <= 0) return;
    const isLarge = draws.size > most - 1;
    const isDealt = yield* draws.drawTowards(Infinity, Math.min(left, SLICES_A_DRAW.large));
    if (isDealt && isLarge) large++;
  }
}

/** A job of one car is always short, but the smallest of some kinds have more. */
function* aimOfMedium(draws: Draws, { least }: Dealer, hard: number): Generator<void, number> {
  if (least === 1) return levelBelow(hard);
  for (let small = 0; small < SMALL_DRAWS; small++) {
    draws.size = least;
    yield* draws.drawTowards(levelBelow(hard), SLICES_A_DRAW.small);
  }
  const aboveEasiest = Math.min(LEAST_STEP * Math.min(...parsOf(draws)), hard / LEAST_STEP);
  return Math.max(levelBelow(hard), Math.ceil(aboveEasiest));
}

/** The job whose par best suits the level, or null if none can be done. */
export function* findJob(
  dealers: Dealers,
  level: Level,
  cars: number,
): Generator<void, Trial | null> {
  const draws = makeDraws(dealers, cars);
  yield* drawLarge(draws, dealers[0], SLICES_FOR_LARGE[level]);
  if (draws.all.length === 0) return null;
  let aim = Math.max(...parsOf(draws));

  if (level !== 'hard') {
    aim =
      level === 'easy'
        ? levelBelow(levelBelow(aim), Math.floor)
        : yield* aimOfMedium(draws, dealers[0], aim);
    const { size, trial } = nearest(draws.all, aim);
    draws.size = (size * aim) / trial.guess();
  }

  // A par can turn out other than it was guessed, and another job is then the nearest.
  const deadline = level === 'hard' ? 0 : draws.spent + SLICES.easier;
  let chosen = nearest(draws.all, aim);
  while (draws.spent < SLICES.inAll) {
    if (missOf(chosen, aim) > NEAR_ENOUGH * aim && draws.spent < deadline)
      yield* draws.drawTowards(aim, SLICES_A_DRAW.small);
    else if (chosen.trial.isProven()) break;
    else {
      yield* chosen.trial.goOn(SLICES.aLook);
      draws.spent += SLICES.aLook;
    }
    if (level !== 'hard') chosen = nearest(draws.all, aim);
  }
  const { trial } = chosen;
  const proven = draws.all.filter(
    (each) => each.trial.isProven() && each.trial.moves() >= SHARE_IF_PROVEN * aim,
  );
  return trial.moves() > trial.guess() && proven.length > 0 ? nearest(proven, aim).trial : trial;
}
