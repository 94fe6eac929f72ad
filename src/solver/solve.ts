import { LEAD } from '@/yard/layout';
import { applyMove, type Move } from '@/yard/move';
import { findObstacles } from '@/yard/obstacles';
import { carsOn } from '@/yard/state';
import { countMet, type Job } from '@/yard/target';
import type { Answer } from './answer';
import { during } from './during';
import { makeModel, type Model } from './one-lead/model';
import { findBoxedIn } from './one-lead/packing';
import type { Hop, Progress } from './searches/progress';
import { search } from './searches/strategy';

const MOVES_A_SLICE = 20;
/** With no plan after this many slices, it is worth asking whether there can be one. */
const SLICES_BEFORE_DOUBT = 300;

/** Names the cars of each move by playing the plan through the yard's own rules. */
function* replay(job: Job, { places }: Model, plan: readonly Hop[]): Generator<void, Move[]> {
  const moves: Move[] = [];
  let { state } = job;
  for (const hop of plan) {
    const [from, to] = [places[hop.from]!.id, places[hop.to]!.id];
    const standing = carsOn(state, from);
    const carIds = from === LEAD ? standing.slice(-hop.count) : standing.slice(0, hop.count);
    const step = applyMove(job.layout, job.rules, state, { from, to, carIds });
    if (step.blocked) throw new Error('The solver made a move that the rules refuse');
    state = step.after;
    if (moves.push(step.move) % MOVES_A_SLICE === 0) yield;
  }
  if (countMet(state, job.targets) < job.targets.length)
    throw new Error('The solver missed a target');
  return moves;
}

/** Searches in short slices, yielding the best answer so far after each, until it is proven. */
export function* solve(job: Job): Generator<Answer, Answer, void> {
  const obstacles = findObstacles(job);
  let answer: Answer = { status: 'unknown', moves: [], lowerBound: 0, obstacles };
  if (obstacles.length > 0) return { ...answer, status: 'impossible' };
  yield answer;

  const model = yield* during(makeModel(job), answer);
  const progress: Progress = { plan: [], upperBound: Infinity, lowerBound: 0 };
  const work = search(model, progress);
  for (let shown = Infinity, slices = 1; ; slices++) {
    work.next();
    const { plan, lowerBound, upperBound } = progress;
    if (upperBound < shown) {
      answer = {
        ...answer,
        status: 'found',
        moves: yield* during(replay(job, model, plan), answer),
      };
      shown = upperBound;
    }
    if (lowerBound === Infinity || (upperBound === Infinity && slices === SLICES_BEFORE_DOUBT)) {
      const boxedIn = yield* during(findBoxedIn(model, job.state), answer);
      if (lowerBound === Infinity || boxedIn.length > 0)
        return { ...answer, status: 'impossible', obstacles: boxedIn };
    }
    if (lowerBound >= upperBound) return { ...answer, status: 'shortest', lowerBound: upperBound };
    if (lowerBound !== answer.lowerBound) answer = { ...answer, lowerBound };
    yield answer;
  }
}
