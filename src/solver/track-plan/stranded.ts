import { LOCO, type CarId } from '@/yard/layout';
import type { Obstacle } from '@/yard/rules';
import { positionOf } from '@/yard/state';
import { targetsByCar } from '@/yard/target';
import { coveredTracks, vehiclesOfTrain } from '@/yard/track-plan/train';
import { goalsOf, type SingleCars } from './distances';
import { findDistances, makeSketch, NEVER, type Distances } from './sketch';
import { LEFT, RIGHT, type Yard } from './yard';

const MOST_NAMED = 5;

/** Cars that could not be brought to their tracks even if each were alone. */
export function* findStranded(yard: Yard, single: SingleCars): Generator<void, Obstacle[]> {
  const { job, errand, places, placeOf } = yard;
  const covered = coveredTracks(job.state).map((id) => placeOf.get(id)!.index);
  const setOffs = [2 * covered[0]! + RIGHT, 2 * covered[covered.length - 1]! + LEFT];
  const train = vehiclesOfTrain(job.state);

  function isStranded(carId: CarId, table: Distances): boolean {
    const side = train.indexOf(carId) < train.indexOf(LOCO) ? LEFT : RIGHT;
    const spot = train.includes(carId)
      ? places.length + side
      : placeOf.get(positionOf(job.state, carId)!.trackId)!.index;
    return setOffs.every((loco) => table[spot * single.stride + loco] === NEVER);
  }

  const stranded = places.flatMap(({ index, id, targets }) => {
    const table = single.toFinish[index];
    const hasToCome = (carId: CarId): boolean => positionOf(job.state, carId)!.trackId !== id;
    return table ? targets.filter(({ carId }) => hasToCome(carId) && isStranded(carId, table)) : [];
  });
  if (stranded.length === 0) return [];

  const roomy = yield* makeSketch(yard, true);
  const endings = places.filter(({ mayEnd }) => mayEnd);
  const endsOn = targetsByCar(job.targets).get(LOCO)?.trackId ?? null;
  const obstacles: Obstacle[] = [];
  for (const { carId, trackId } of stranded.slice(0, MOST_NAMED)) {
    const table = yield* findDistances(roomy, [goalsOf(roomy, placeOf.get(trackId)!, endings)]);
    const cannotRunRound = isStranded(carId, table);
    const mustGetAway = errand.isGetaway;
    obstacles.push({ kind: 'stranded', carId, trackId, endsOn, mustGetAway, cannotRunRound });
    yield;
  }
  return obstacles;
}
