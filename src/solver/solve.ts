import { applyMove, type Move } from '@/yard/rules';
import { isSolved, type Job } from '@/yard/target';
import type { Answer } from './answer';
import { during } from './searches/slices';
import type { JobModel, LayoutSolver } from './layout-solver';
import type { Progress } from './searches/progress';
import { search } from './searches/search';
import { solverFor } from './solver-for';

const MOVES_A_SLICE = 20;
/** With no plan after this many slices, it is worth asking whether there can be one. */
const SLICES_BEFORE_DOUBT = 300;

/** Names the cars of each move by playing the plan through the yard's own rules. */
function* replay(job: Job, model: JobModel, plan: Progress['plan']): Generator<void, Move[]> {
  const moves: Move[] = [];
  let { state } = job;
  for (const move of model.tidy ? yield* model.tidy(plan) : plan) {
    const read = model.readMove(move, state);
    if (!read) continue;
    const step = applyMove(job.layout, job.rules, state, read);
    if (step.blocked) throw new Error('The solver made a move that the rules refuse');
    state = step.after;
    if (moves.push(step.move) % MOVES_A_SLICE === 0) yield;
  }
  if (!isSolved({ ...job, state })) throw new Error('The solver missed a target');
  return moves;
}

/** Searches in short slices, yielding the best answer so far after each. It ends soon after a proof. */
export function* solve(
  job: Job,
  { findObstacles, makeModel }: Omit<LayoutSolver, 'listCandidates'> = solverFor(job.layout),
): Generator<Answer, Answer, void> {
  const obstacles = findObstacles(job);
  let answer: Answer = { status: 'unknown', moves: [], lowerBound: 0, obstacles };
  if (obstacles.length > 0) return { ...answer, status: 'impossible' };
  yield answer;

  const model = yield* during(makeModel(job), answer);
  const work = search(model);
  let shown: Progress['plan'] | undefined;
  for (let slices = 1; ; slices++) {
    const { done, value } = work.next();
    const { plan, lowerBound, upperBound } = value;
    if (upperBound < Infinity && plan !== shown) {
      const moves = yield* during(replay(job, model, plan), answer);
      answer = { ...answer, status: 'found', moves };
      shown = plan;
    }
    if (lowerBound === Infinity || (upperBound === Infinity && slices === SLICES_BEFORE_DOUBT)) {
      const hidden = yield* during(model.findHiddenObstacles(), answer);
      if (lowerBound === Infinity || hidden.length > 0)
        return { ...answer, status: 'impossible', obstacles: hidden };
    }
    const status = lowerBound === upperBound ? 'shortest' : answer.status;
    const steps = lowerBound - (model.freeMoves ?? 0);
    if (steps !== answer.lowerBound || status !== answer.status)
      answer = { ...answer, status, lowerBound: steps };
    if (done) return answer;
    yield answer;
  }
}
