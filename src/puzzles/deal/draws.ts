import { isSolved, type Job } from '@/yard/target';
import type { Dealers } from './dealer';
import { solveWithin, type Trial } from './trial';

const SLICES_BEFORE_FALLBACK = 300;

/** A job for which the solver has a plan. */
export interface Drawn {
  trial: Trial;
  size: number;
}

/** Draws jobs one after another, each larger or smaller by how the last came out. */
export interface Draws {
  all: Drawn[];
  /** Of the next job. */
  size: number;
  /** In the solver's slices. */
  spent: number;
  /** Gives one job so many slices, and says whether that found a plan. `aim` is the par wanted. */
  drawTowards(aim: number, slices: number): Generator<void, boolean>;
}

const within = (value: number, least: number, most: number): number =>
  Math.max(least, Math.min(most, value));

/** `cars` are all that the solver has to read. */
export function makeDraws([usual, fallback = usual]: Dealers, cars: number): Draws {
  const { least, most } = usual;
  let dealer = usual;
  const draws: Draws = { all: [], size: (least + most) / 2, spent: 0, drawTowards };

  const seen = new Set<string>();

  function isNew(job: Job): boolean {
    const key = JSON.stringify([job.state, job.targets]);
    if (seen.has(key)) return false;
    seen.add(key);
    return true;
  }

  function* drawTowards(aim: number, slices: number): Generator<void, boolean> {
    if (draws.all.length === 0 && draws.spent > SLICES_BEFORE_FALLBACK) dealer = fallback;
    const size = within(draws.size, least, most);
    const job = dealer.draw(Math.round(size));
    yield;
    // Even a plan that needs no search takes a while to build in a large yard.
    const allowed = slices + (cars >> 2);
    // A job over the aim is still of use while it is the shortest so far.
    const shortest = Math.min(...draws.all.map(({ trial }) => trial.guess()));
    const mostMoves = Math.max(1.1 * aim + 1, shortest - 1);
    const trial =
      job && isNew(job) && !isSolved(job) ? yield* solveWithin(job, allowed, mostMoves) : null;
    draws.spent += 1 + (cars >> 4) + (trial?.slices() ?? 0);
    if (!trial || trial.moves() === Infinity) {
      draws.size = size * (!trial ? 0.97 : trial.isProven() ? 0.92 : 0.7);
      return false;
    }
    draws.all.push({ trial, size });
    draws.size = size * within(aim / trial.guess(), 0.6, 1.7);
    return true;
  }

  return draws;
}
