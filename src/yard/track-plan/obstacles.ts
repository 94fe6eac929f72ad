import { findClashes } from '../clashes';
import { LOCO, trackOf, withoutLoco, type CarId, type TrackId } from '../layout';
import type { Obstacle } from '../rules';
import { carsOf, findShortages, survey, type Survey } from '../shortages';
import { freeLength, positionOf } from '../state';
import { isMet, targetsByCar, type Job } from '../target';
import { tracksLinkedTo } from './joins';

export type PlanObstacle =
  | { kind: 'not-joined'; trackId: TrackId }
  | { kind: 'keep-clear'; trackId: TrackId; carIds: readonly CarId[] }
  /** The car cannot be brought there even alone, with the locomotive ending as it must. */
  | {
      kind: 'stranded';
      carId: CarId;
      trackId: TrackId;
      endsOn: TrackId | null;
      mustGetAway: boolean;
      /** No longer tracks would help: it has no way to get to the car's other end. */
      cannotRunRound: boolean;
    };

function findUnjoined(job: Survey, linked: ReadonlySet<TrackId>): Obstacle[] {
  const needed = new Set<TrackId>();
  for (const target of job.targets) {
    const from = job.trackOfCar.get(target.carId);
    if (from === undefined) continue;
    if (from !== target.trackId || !(linked.has(from) || isMet(job, target)))
      needed.add(from).add(target.trackId);
  }
  return job.layout.tracks
    .filter(({ id }) => needed.has(id) && !linked.has(id))
    .map(({ id }) => ({ kind: 'not-joined', trackId: id }));
}

/** Cars can end on a track that is kept clear only with the locomotive, or if they never leave it. */
function findKeptClear({ layout, targets, sidings, trackOfCar }: Survey): Obstacle[] {
  const ending = targetsByCar(targets).get(LOCO)?.trackId;
  const obstacles = sidings.flatMap(({ trackId, wanted }): Obstacle[] => {
    if (!trackOf(layout, trackId).keepClear || trackId === ending) return [];
    const carIds = withoutLoco(carsOf(wanted));
    const mayStay =
      trackOfCar.get(LOCO) !== trackId && carIds.every((id) => trackOfCar.get(id) === trackId);
    return carIds.length === 0 || mayStay ? [] : [{ kind: 'keep-clear', trackId, carIds }];
  });
  return ending === undefined && obstacles.length === 1 ? [] : obstacles;
}

/** Takes time in step with the number of cars. Finding none does not make a job possible. */
export function findObstacles(job: Job): Obstacle[] {
  const { layout, state } = job;
  const loco = positionOf(state, LOCO);
  if (!loco) return findClashes(job);
  const linked = tracksLinkedTo(layout, loco.trackId);
  const inReach = layout.tracks.map(({ id }) => id).filter((id) => linked.has(id));
  const yard = survey(job, inReach, (trackId) => freeLength(layout, state, trackId));
  return [
    ...findClashes(job),
    ...findUnjoined(yard, linked),
    ...findKeptClear(yard),
    ...findShortages(yard),
  ];
}
