import { lengthOfCars, LOCO, trackOf, type CarId, type Layout, type TrackId } from '../layout';
import type { Millimetres } from '../length';
import { ARRIVAL, carsOn, straddledTracks } from '../state';
import type { Leg, Step, Uncoupling } from '../step';
import { coveredTracks, facing } from './train';

/** As far as the next track where there is work to do, or else to the end of the line. */
interface Stage {
  kind: 'drive' | 'drive-on';
  by: TrackId[];
  /** The train as it set off. */
  pulled: CarId[];
  pushed: CarId[];
}

interface Coupling {
  /** `start` is for the cars that a plan begins with, which may or may not be coupled yet. */
  kind: 'start' | 'couple' | 'push';
  carIds: CarId[];
  isAhead: boolean;
}

/** One thing that the crew does on a drive. Cars are listed from the locomotive outwards. */
export type Task = { trackId: TrackId } & (
  | Stage
  | Coupling
  | { kind: 'uncouple'; parts: Uncoupling }
  | { kind: 'leave'; carIds: CarId[]; parts: Uncoupling }
  /** The train does not fit its last track, and its tail stands on this one. */
  | { kind: 'overhang'; next: TrackId }
);

/** Where on a track cars stand is not planned. Would those on the last be in the way in its middle? */
export function mayLackRoom(layout: Layout, step: Step): boolean {
  const riding = new Set(step.legs[0]?.carIds);
  const beyond = carsOn(step.after, step.to).filter((id) => !riding.has(id));
  const left = (step.legs[0]?.setOuts ?? []).flatMap(({ carIds }) =>
    carIds.filter((id) => riding.has(id)),
  );
  const room = trackOf(layout, step.to).length - lengthOfCars(layout, beyond);
  return beyond.length > 0 && room / 2 < lengthOfTrain(layout, step) - lengthOfCars(layout, left);
}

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
export function tasksOf({ legs: [leg], before, after }: Step): Task[] {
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
  const pushed = ahead.filter((id) => withTrain.has(id));
  const tasks = onLine.filter(isFirst);
  let reached = 0;
  leg.tracks.forEach((trackId, place) => {
    const work = onLine.filter((task) => task.trackId === trackId && !isFirst(task));
    if (work.length === 0 && place < leg.tracks.length - 1) return;
    const by = leg.tracks.slice(reached + 1, place);
    tasks.push({ kind: reached ? 'drive-on' : 'drive', trackId, by, pulled, pushed }, ...work);
    reached = place;
  });
  const [tail, next] = straddledTracks(after);
  return tail && next ? [...tasks, { kind: 'overhang', trackId: tail, next }] : tasks;
}
