import { LEAD } from '@/yard/layout';
import { applyMove, type Move } from '@/yard/move';
import { findObstacles } from '@/yard/obstacles';
import { carsOn } from '@/yard/state';
import { countMet, type Job } from '@/yard/target';
import type { Answer } from './answer';
import { searchByBeams } from './beam';
import { searchExactly } from './exact';
import { makeModel, type Model } from './model';
import { isSolved, makeSpace, type Position, type Progress } from './positions';

/** Names the cars of each move by playing the plan through the yard's own rules. */
function movesTo(job: Job, { places }: Model, goal: Position): Move[] {
  const path: Position[] = [];
  for (let position = goal; position.parent; position = position.parent) path.push(position);
  let { state } = job;
  const moves = path.reverse().map((position) => {
    const [from, to] = [places[position.from]!.id, places[position.to]!.id];
    const standing = carsOn(state, from);
    const carIds =
      from === LEAD ? standing.slice(-position.count) : standing.slice(0, position.count);
    const step = applyMove(job.layout, job.rules, state, { from, to, carIds });
    if (step.blocked) throw new Error('The solver made a move that the rules refuse');
    state = step.after;
    return step.move;
  });
  if (countMet(state, job.targets) < job.targets.length)
    throw new Error('The solver missed a target');
  return moves;
}

/** Searches in short slices, yielding the best answer so far after each, until it is proven. */
export function* solve(job: Job): Generator<Answer, Answer, void> {
  const obstacles = findObstacles(job);
  let answer: Answer = { status: 'unknown', moves: [], lowerBound: 0, obstacles };
  if (obstacles.length > 0) return { ...answer, status: 'impossible' };
  const space = makeSpace(makeModel(job));
  if (isSolved(space.root)) return { ...answer, status: 'shortest' };

  const progress: Progress = { best: null, lowerBound: space.root.bound, isExhausted: false };
  const beams = searchByBeams(space, progress);
  const exact = searchExactly(space, progress);
  // Proofs are within reach in small yards only, so large ones give the beams more of the time.
  const exactEvery = space.model.carCount <= 16 ? 2 : space.model.carCount <= 40 ? 5 : 20;
  let shown: Position | null = null;
  for (let slice = 1; ; slice++) {
    if (slice % exactEvery !== 0 || exact.next().done) beams.next();
    const { best, lowerBound, isExhausted } = progress;
    if (best && best !== shown)
      answer = { ...answer, status: 'found', moves: movesTo(job, space.model, best) };
    shown = best;
    if (best && (isExhausted || lowerBound >= best.depth))
      return { ...answer, status: 'shortest', lowerBound: best.depth };
    if (isExhausted) return { ...answer, status: 'impossible' };
    if (lowerBound !== answer.lowerBound) answer = { ...answer, lowerBound };
    yield answer;
  }
}
