import { LOCO } from '@/yard/layout';
import type { Obstacle } from '@/yard/rules';
import { carsOn } from '@/yard/state';
import { targetsByCar } from '@/yard/target';
import { coveredTracks, vehiclesOfTrain } from '@/yard/track-plan/train';
import type { SingleCars } from './distances';
import { NEVER } from './sketch';
import { LEFT, RIGHT, type Yard } from './yard';

/** The cars that could not be brought to their tracks even if each were alone. */
export function findStranded(yard: Yard, { stride, toFinish }: SingleCars): Obstacle[] {
  const { job, errand, places, placeOf, classOf } = yard;
  const covered = coveredTracks(job.state).map((id) => placeOf.get(id)!.index);
  const setOffs = [2 * covered[0]! + RIGHT, 2 * covered[covered.length - 1]! + LEFT];
  const train = vehiclesOfTrain(job.state);
  const endsOn = targetsByCar(job.targets).get(LOCO)?.trackId ?? null;
  return places.flatMap(({ id, index }) =>
    carsOn(job.state, id).flatMap((carId): Obstacle[] => {
      const track = classOf.get(carId)?.track ?? index;
      const side = train.indexOf(carId) < train.indexOf(LOCO) ? LEFT : RIGHT;
      const spot = covered.includes(index) ? places.length + side : index;
      const table = track === index ? undefined : toFinish[track];
      if (!table || setOffs.some((loco) => table[spot * stride + loco] !== NEVER)) return [];
      const trackId = places[track]!.id;
      return [{ kind: 'stranded', carId, trackId, endsOn, mustGetAway: errand.isGetaway }];
    }),
  );
}
