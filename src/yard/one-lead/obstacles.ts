import { findClashes } from '../clashes';
import { carOf, lengthOfCars, spaceFor, type CarId, type TrackId } from '../layout';
import type { Millimetres } from '../length';
import type { Obstacle } from '../rules';
import { carsOf, findShortages, survey, total, type Survey } from '../shortages';
import { isMet, type Job } from '../target';
import { findCarsToMove } from './cars-to-move';
import { freeOn, isInReach, LEAD, standingPlaces } from './places';

export type LeadObstacle =
  | { kind: 'not-connected'; trackId: TrackId }
  | { kind: 'may-not-wait'; carIds: readonly CarId[] }
  | { kind: 'lead-too-short'; carId: CarId; needs: Millimetres; withLoco: boolean }
  /** `carIds` must all be off their track at once. `free` is too little, or in pieces too short. */
  | { kind: 'no-room'; trackId: TrackId; carIds: readonly CarId[]; free: Millimetres };

function findUnreachable(job: Survey): Obstacle[] {
  const { layout, rules, targets, trackOfCar } = job;
  const needed = new Set<TrackId>();
  for (const target of targets) {
    const from = trackOfCar.get(target.carId);
    if (from === undefined) continue;
    if (from !== target.trackId || !(isInReach(layout, from) || isMet(job, target)))
      needed.add(from).add(target.trackId);
  }
  const obstacles = layout.tracks
    .filter(({ id, connected }) => !connected && needed.has(id))
    .map(({ id }): Obstacle => ({ kind: 'not-connected', trackId: id }));
  const carIds = carsOf(targets.filter(({ trackId }) => trackId === LEAD));
  if (carIds.length > 0 && !rules.holdOnLead) obstacles.push({ kind: 'may-not-wait', carIds });
  return obstacles;
}

function findStuckCars(yard: Survey): Obstacle[] {
  const { layout, rules, sidings } = yard;
  const withLoco = rules.countLocoOnLead;
  const allFree = total(sidings.map(({ free }) => Math.max(0, free)));
  const obstacles: Obstacle[] = [];
  for (const { trackId, wanted, free } of sidings) {
    if (trackId === LEAD) continue;
    const carIds = findCarsToMove(yard, trackId, wanted);
    for (const carId of carIds) {
      const needs = spaceFor(carOf(layout, carId)) + (withLoco ? layout.locoLength : 0);
      if (needs > layout.leadLength)
        obstacles.push({ kind: 'lead-too-short', carId, needs, withLoco });
    }
    const elsewhere = allFree - Math.max(0, free);
    if (lengthOfCars(layout, carIds) > elsewhere)
      obstacles.push({ kind: 'no-room', trackId, carIds, free: elsewhere });
  }
  // Few are shown, and the car that needs most is the one that decides the lead's length.
  const need = (obstacle: Obstacle): Millimetres => ('needs' in obstacle ? obstacle.needs : 0);
  return obstacles.sort((a, b) => need(b) - need(a));
}

/** Takes time in step with the number of cars. Finding none does not make a job possible. */
export function findObstacles(job: Job): Obstacle[] {
  const { layout, rules } = job;
  const inReach = standingPlaces(layout, rules).filter((trackId) => isInReach(layout, trackId));
  const yard = survey(job, inReach, (trackId) => freeOn(job, trackId));
  const proofs = [findClashes, findUnreachable, findShortages, findStuckCars];
  const obstacles = proofs.flatMap((prove): Obstacle[] => prove(yard));
  // Connecting a track adds room, which may be all that a buried car needs.
  const isCutOff = obstacles.some(({ kind }) => kind === 'not-connected');
  return isCutOff ? obstacles.filter(({ kind }) => !kind.startsWith('no-room')) : obstacles;
}
