import { lengthOfCars, LOCO, type CarId, type Layout, type TrackId } from '../layout';
import type { Millimetres } from '../length';
import { ARRIVAL, carsOn, straddledTracks } from '../state';
import type { Leg, Step, Uncoupling } from '../step';
import { coveredTracks, facing } from './train';

/** One thing that the crew does on a drive. Cars are listed from the locomotive outwards. */
export type Task = { trackId: TrackId } &
  /** `start` is for the cars that a plan begins with, which may or may not be coupled yet. */
  (
    | { kind: 'start' | 'couple' | 'push'; carIds: CarId[]; isAhead: boolean }
    | { kind: 'uncouple'; parts: Uncoupling }
    | { kind: 'leave'; carIds: CarId[]; parts: Uncoupling }
    | { kind: 'drive'; pulled: CarId[]; pushed: CarId[] }
    /** The train does not fit its last track, and its tail stands on this one. */
    | { kind: 'overhang'; next: TrackId }
  );

/** Of all that rides, even the cars that stay on their track and so count in no plan's figures. */
export const lengthOfTrain = (layout: Layout, { legs }: Step): Millimetres =>
  lengthOfCars(layout, legs[0]?.carIds ?? []);

function partingsOn(leg: Leg, trackId: TrackId): Task[] {
  const parts = leg.uncouplings.find((each) => each.trackId === trackId);
  if (!parts) return [];
  const setOut = leg.setOuts?.find((each) => each.trackId === trackId);
  if (!setOut) return [{ kind: 'uncouple', trackId, parts }];
  return [
    { kind: 'leave', trackId, parts, carIds: facing(leg.direction, setOut.carIds).reverse() },
  ];
}

/** The tasks of a step, in the order in which they are done. None for one that moves nothing. */
export function tasksOf({ legs: [leg], before, after, to }: Step): Task[] {
  if (!leg) return [];
  const riding = facing(leg.direction, leg.carIds);
  const pulled = riding.slice(0, riding.indexOf(LOCO)).reverse();
  const ahead = riding.slice(riding.indexOf(LOCO) + 1);
  const covered = coveredTracks(before);
  const withTrain = new Set(covered.flatMap((trackId) => carsOn(before, trackId)));

  const couplingsOn = (trackId: TrackId): Task[] => {
    const picked = new Set(leg.pickUps?.find(({ from }) => from === trackId)?.carIds);
    const kind = !covered.includes(trackId) ? 'push' : before[ARRIVAL] ? 'couple' : 'start';
    return [pulled, ahead].flatMap((side): Task[] => {
      const carIds = side.filter((id) => picked.has(id));
      return carIds.length > 0 ? [{ kind, trackId, carIds, isAhead: side === ahead }] : [];
    });
  };
  const isFirst = (task: Task): boolean =>
    'parts' in task ? !pulled.includes(task.parts.far) : task.kind !== 'push';
  const onLine = leg.tracks.flatMap((id) => [...couplingsOn(id), ...partingsOn(leg, id)]);
  const [tail, next] = straddledTracks(after);
  return [
    ...onLine.filter(isFirst),
    { kind: 'drive', trackId: to, pulled, pushed: ahead.filter((id) => withTrain.has(id)) },
    ...onLine.filter((task) => !isFirst(task)),
    ...(tail && next ? [{ kind: 'overhang', trackId: tail, next } as const] : []),
  ];
}
