import { LOCO, withoutLoco, type CarId, type TrackId } from '../layout';
import { ARRIVAL, carsOn, type YardState } from '../state';
import type { Leg, Uncoupling } from '../step';
import type { Drive } from './drive';
import { facing } from './train';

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
  // Nobody knows what is coupled at the start, so the first orders both couple and uncouple.
  const arrival = before[ARRIVAL];
  const coupled = new Set(arrival?.coupled ?? [LOCO]);

  const stops = line.filter((trackId) => leave[trackId]);
  const cutOn = (trackId: TrackId): CarId[] => facing(go, carsOn(placed, trackId));
  const isHauledTo = (trackId: TrackId): boolean =>
    cutOn(trackId).some((id) => line.indexOf(was.get(id)!) < line.indexOf(trackId));
  const firstHauled = stops.findIndex(isHauledTo);
  const staying = (firstHauled < 0 ? stops : stops.slice(0, firstHauled)).flatMap(cutOn);
  const isBeyond = (id: CarId): boolean =>
    was.get(id) === line[line.length - 1] && !moves(id) && !coupled.has(id);
  const riding = gathered.slice(staying.length).filter((id) => !isBeyond(id));
  const rides = new Set(riding);

  const uncouplings = stops.flatMap((trackId): Uncoupling[] => {
    const far = cutOn(trackId).pop()!;
    const near = gathered[gathered.indexOf(far) + 1]!;
    const isOnlyBeside = arrival && !rides.has(far) && !coupled.has(far) && coupled.has(near);
    return isOnlyBeside ? [] : [{ near: near === LOCO ? null : near, far, trackId }];
  });
  const setOuts = stops
    .map((trackId) => ({
      trackId,
      carIds: carsOn(placed, trackId).filter((id) => rides.has(id) || coupled.has(id)),
    }))
    .filter(({ carIds }) => carIds.length > 0);
  const pickUps = line
    .map((from) => ({
      from,
      carIds: carsOn(before, from).filter((id) => rides.has(id) && !coupled.has(id)),
    }))
    .filter(({ carIds }) => carIds.length > 0);

  return {
    leg: { direction: go, tracks: line, carIds: facing(go, riding), uncouplings, pickUps, setOuts },
    moved: withoutLoco(facing(go, gathered).filter(moves)),
  };
}
