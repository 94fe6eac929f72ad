import { LOCO, type CarId, type TrackId } from '@/yard/layout';
import type { Obstacle } from '@/yard/rules';
import { isMet, type Job } from '@/yard/target';
import { solverFor } from '../solver-for';
import { likeliestFirst, only, type Candidate } from './candidate';

/** Each list has its likeliest candidates first. */
export interface Candidates {
  keepingTargets: Candidate[];
  droppingTargets: Candidate[];
}

/** The tracks and cars that the plain causes name. */
function findSuspects(obstacles: Obstacle[]): { trackIds: Set<TrackId>; carIds: Set<CarId> } {
  return {
    trackIds: new Set(obstacles.flatMap((each) => ('trackId' in each ? each.trackId : []))),
    carIds: new Set(
      obstacles.flatMap((each) =>
        'carIds' in each ? each.carIds : 'carId' in each ? each.carId : [],
      ),
    ),
  };
}

/** What could be changed about a job. Nothing here is known to help. */
export function* listCandidates(job: Job): Generator<void, Candidates> {
  const solver = solverFor(job.layout);
  const suspects = findSuspects(solver.findObstacles(job));
  yield;
  const keepingTargets = yield* solver.listCandidates(job, suspects.trackIds);
  const targets = likeliestFirst(
    job.targets.filter(({ carId }) => carId !== LOCO),
    (target) =>
      4 * Number(suspects.carIds.has(target.carId)) +
      2 * Number(suspects.trackIds.has(target.trackId)) +
      Number(!isMet(job, target)),
  );
  return {
    keepingTargets,
    droppingTargets: targets.map(({ carId }) => only({ kind: 'drop-target', carId })),
  };
}
