import { LOCO, withoutLoco, type CarId, type TrackId } from '../layout';
import { ARRIVAL, carsOn, type YardState } from '../state';
import type { Leg, Uncoupling } from '../step';
import type { Drive } from './drive';
import { facing, vehiclesOfTrain } from './train';

const tracksByVehicle = (state: YardState, trackIds: readonly TrackId[]): Map<CarId, TrackId> =>
  new Map(trackIds.flatMap((trackId) => carsOn(state, trackId).map((id) => [id, trackId])));

/**
 * What the crew does on a drive, and which cars change track. `placed` holds the tracks that it
 * changes, and `gathered` all that stood on them, rear first.
 */
export function legOf(
  before: YardState,
  placed: YardState,
  { go, line, leave }: Drive,
  gathered: readonly CarId[],
): { leg: Leg; moved: CarId[] } {
  const trackIds = Object.keys(placed);
  const [was, is] = [tracksByVehicle(before, trackIds), tracksByVehicle(placed, trackIds)];
  const moves = (id: CarId): boolean => id === LOCO || was.get(id) !== is.get(id);
  // Nobody knows what was coupled at the start, so the orders allow for all of it.
  const coupled = new Set(before[ARRIVAL]?.coupled ?? vehiclesOfTrain(before));

  const stops = line.filter((trackId) => leave[trackId]);
  const left = new Set(stops.flatMap((trackId) => carsOn(placed, trackId)));
  const rides = (id: CarId): boolean => moves(id) || (coupled.has(id) && !left.has(id));
  const isRiding = gathered.map(rides);
  const riding = gathered.slice(isRiding.indexOf(true), isRiding.lastIndexOf(true) + 1);

  const uncouplings = stops.flatMap((trackId): Uncoupling[] => {
    const far = facing(go, carsOn(placed, trackId)).pop()!;
    const near = gathered[gathered.indexOf(far) + 1]!;
    const isOnlyBeside = !moves(far) && !coupled.has(far) && coupled.has(near);
    return isOnlyBeside ? [] : [{ near: near === LOCO ? null : near, far, trackId }];
  });
  const setOuts = stops
    .map((trackId) => ({
      trackId,
      carIds: carsOn(placed, trackId).filter((id) => moves(id) || coupled.has(id)),
    }))
    .filter(({ carIds }) => carIds.length > 0);
  const newlyRiding = new Set(riding.filter((id) => !coupled.has(id)));
  const pickUps = line
    .map((from) => ({ from, carIds: carsOn(before, from).filter((id) => newlyRiding.has(id)) }))
    .filter(({ carIds }) => carIds.length > 0);

  return {
    leg: { direction: go, tracks: line, carIds: facing(go, riding), uncouplings, pickUps, setOuts },
    moved: withoutLoco(facing(go, gathered).filter(moves)),
  };
}
