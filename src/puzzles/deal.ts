import { solve } from '@/solver/solve';
import type { Par } from '@/yard/plan';
import { fail, succeed, type Result } from '@/yard/result';
import { carsOn, placedCars, type Yard, type YardState } from '@/yard/state';
import { allMet, type Target } from '@/yard/target';
import { isInglenook } from './ready-made';
import { tracksInReach, wander, type Random, type Stop } from './wander';

export type JobKind = 'train' | 'sort';
export type Level = 'easy' | 'medium' | 'hard';
export type DealRefusal = 'no-cars' | 'too-few-tracks' | 'no-room';

export interface Deal {
  targets: Target[];
  par: Par;
}

/** Three jobs are drawn, and `rank` says which to keep, from the shortest up. */
const LEVELS = {
  easy: { trainSize: 3, shuffles: 4, rank: 0 },
  medium: { trainSize: 4, shuffles: 12, rank: 1 },
  hard: { trainSize: 6, shuffles: 60, rank: 2 },
};
const DRAWS = 3;
const TRAIN_SHUFFLES = 120;
/** The solver's slices take about a millisecond each on a phone. */
const SLICES_A_DRAW = 180;

function targetsAt(yard: Yard, state: YardState, kind: JobKind, trainSize: number): Target[] {
  const trains = tracksInReach(yard).map((trackId) =>
    carsOn(state, trackId).map((carId, index) => ({
      carId,
      trackId,
      order: kind === 'train' ? index + 1 : null,
    })),
  );
  if (kind === 'sort') return trains.flat();
  return trains.reduce((a, b) => (b.length > a.length ? b : a), []).slice(0, trainSize);
}

/** Reads the targets off a position that random moves reached, so the job can always be done. */
function* draw(
  yard: Yard,
  kind: JobKind,
  level: Level,
  random: Random,
): Generator<void, Deal | null> {
  const trainSize = isInglenook(yard) ? 5 : LEVELS[level].trainSize;
  const stops: Stop[] = [];
  for (const stop of wander(
    yard,
    kind === 'train' ? TRAIN_SHUFFLES : LEVELS[level].shuffles,
    random,
  )) {
    if (stop) stops.push(stop);
    yield;
  }
  const enough = kind === 'train' ? trainSize : 1;
  let best: Deal | null = null;
  for (const { state, moves } of stops.reverse()) {
    const targets = targetsAt(yard, state, kind, trainSize);
    if (targets.length > (best?.targets.length ?? 0) && !allMet({ ...yard, targets })) {
      best = { targets, par: { moves, proven: false } };
      if (targets.length >= enough) break;
    }
    yield;
  }
  return best && { ...best, par: yield* findPar(yard, best) };
}

function* findPar(yard: Yard, { targets, par }: Deal): Generator<void, Par> {
  const search = solve({ ...yard, targets });
  let latest = search.next();
  for (
    let slices = 1;
    !latest.done && latest.value.status !== 'shortest' && slices < SLICES_A_DRAW;
    slices++
  ) {
    yield;
    latest = search.next();
  }
  const { moves, status } = latest.value;
  const isBetter = moves.length > 0 && moves.length <= par.moves;
  return isBetter ? { moves: moves.length, proven: status === 'shortest' } : par;
}

export function* dealJob(
  yard: Yard,
  kind: JobKind,
  level: Level,
  random: Random,
): Generator<void, Result<Deal, DealRefusal>, void> {
  if (placedCars(yard.state).length === 0) return fail('no-cars');
  if (tracksInReach(yard).length < 2) return fail('too-few-tracks');
  const deals: Deal[] = [];
  for (let count = 0; count < DRAWS; count++) {
    const deal = yield* draw(yard, kind, level, random);
    if (deal) deals.push(deal);
  }
  deals.sort((a, b) => a.par.moves - b.par.moves);
  const deal = deals[Math.min(LEVELS[level].rank, deals.length - 1)];
  return deal ? succeed(deal) : fail('no-room');
}
