import { isSolved } from '@/yard/target';
import type { Dealers } from './dealer';
import type { Level } from './request';
import { solveWithin, type Trial } from './trial';

/** Each level aims at the par of the one above, divided by this. */
const STEP = 1.65;
/** Where even the smallest jobs are long, medium is still this much longer. */
const LEAST_STEP = 1.3;
const SMALL_DRAWS = 3;
const LEAST_AIM = 2;
const NEAR_ENOUGH = 0.08;
/** A hard job is the longest of so many large ones, if there is time. */
const HARD_DRAWS = 4;

/** Work is counted in the solver's slices, of about half a millisecond each. */
const SLICES = { aDraw: 200, hard: 750, gauging: 500, easier: 400, beforeFallback: 300, ifNone: 1400, inAll: 1100 };

interface Drawn {
  trial: Trial;
  size: number;
}

const levelBelow = (par: number): number => Math.max(LEAST_AIM, Math.round(par / STEP));

const within = (value: number, least: number, most: number): number =>
  Math.max(least, Math.min(most, value));

/**
 * Draws ever larger jobs to learn how hard one can be on this yard, and then, for an easier level,
 * smaller ones until one has the par that it aims at. `cars` are all that the solver has to read.
 */
export function* findJob([dealer, fallback]: Dealers,
  level: Level,
  cars: number,
): Generator<void, Trial | null> {
  const { least, most } = dealer;
 const drawn: Drawn[] = [];
  let size = least + (most - least) / 2;
  let spent = 0;

  /** Null without a plan. The next job is larger or smaller, by how this one came out. */
  function* drawTowards(aim: number, deadline: number): Generator<void, Trial | null> {
    if (fallback && drawn.length === 0 && spent > SLICES.beforeFallback) dealer = fallback;
 const job = dealer.draw(Math.round(size));
    spent += 1 + (cars >> 4);
    yield;
    const allowed = Math.min(SLICES.aDraw, drawn.length > 0 ? deadline - spent : Infinity);
    // Even a plan that needs no search takes a while to build in a large yard.
    const trial =
      job && !isSolved(job)
        ? yield* solveWithin(job, allowed + (cars >> 2), (1 + NEAR_ENOUGH) * aim + 1)
        : null;
    spent += trial?.slices() ?? 0;
    const hasPlan = trial !== null && trial.moves() < Infinity;
    if (hasPlan) drawn.push({ trial, size });
    const shrinking = !trial ? 0.97 : trial.isProven() ? 0.92 : 0.7;
    size = within(
      size * (hasPlan ? within(aim / trial.guess(), 0.6, 1.7) : shrinking),
      least,
      most,
    );
    return hasPlan ? trial : null;
  }

  const nearest = (miss: (moves: number) => number): Drawn =>
    drawn.reduce((a, b) => (miss(b.trial.guess()) < miss(a.trial.guess()) ? b : a));

  const gauging = level === 'hard' ? SLICES.hard : SLICES.gauging;
  for (let large = 0; large < HARD_DRAWS && spent < (drawn.length > 0 ? gauging : SLICES.ifNone);) {
    const isLarge = size > most - 1;
    if ((yield* drawTowards(Infinity, gauging)) && isLarge) large++;
  }
  if (drawn.length === 0) return null;
  let chosen = nearest((moves) => -moves);

  if (level !== 'hard') {
    const hard = chosen.trial.guess();
    const deadline = Math.min(SLICES.inAll, spent + SLICES.easier);
    for (let small = 0; small < SMALL_DRAWS && spent < deadline; small++) {
      size = least;
      yield* drawTowards(levelBelow(hard), spent + SLICES.easier / 8);
    }
    const easiest = nearest((moves) => moves).trial.guess();
    const medium = Math.max(levelBelow(hard), Math.min(LEAST_STEP * easiest, hard / LEAST_STEP));
    const aim = level === 'medium' ? Math.ceil(medium) : levelBelow(medium);
    // A job that is too short for its level is better than one that is too long.
    const miss = (moves: number): number => (moves > aim ? 1.2 * (moves - aim) : aim - moves);
    chosen = nearest(miss);
    size = within((chosen.size * aim) / chosen.trial.guess(), least, most);
    while (miss(chosen.trial.guess()) > NEAR_ENOUGH * aim && spent < deadline) {
      yield* drawTowards(aim, deadline);
      chosen = nearest(miss);
    }
  }
  yield* chosen.trial.goOn(SLICES.inAll - spent);
  return chosen.trial;
}
