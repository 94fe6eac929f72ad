import type { TrackId } from '@/yard/layout';
import type { Move, Obstacle } from '@/yard/rules';
import type { YardState } from '@/yard/state';
import type { Job } from '@/yard/target';
import type { Candidate } from './remedies/candidate';
import type { Model, Move as ModelMove } from './searches/model';

/** A job as the searches see it, and the way back from what they find to the yard. */
export interface JobModel extends Model {
  /** Every plan begins with so many moves that add no step. See `Job.runningOn`. */
  freeMoves?: number;
  /** Names the tracks and cars of a move that is made from this state. Null is for standing still. */
  readMove(move: ModelMove, state: YardState): Move | null;
  /** An equally long plan with the same effect, as it should be shown. */
  tidy?(plan: readonly ModelMove[]): Generator<void, ModelMove[]>;
  /** Proofs that the job is impossible which are too slow to try before searching. */
  findHiddenObstacles(): Generator<void, Obstacle[]>;
}

/** All that solving and advice need from one kind of layout. */
export interface LayoutSolver {
  /** Quick proofs that a job is impossible. */
  findObstacles(job: Job): Obstacle[];
  makeModel(job: Job): Generator<void, JobModel>;
  /** What could be changed about the layout or the rules, likeliest first. */
  listCandidates(job: Job, suspects: ReadonlySet<TrackId>): Generator<void, Candidate[]>;
}
