import { lengthOfCars, LOCO, trackOf, withoutLoco } from '../layout';
import type { CarId, Layout, Side, TrackId } from '../layout';
import type { Yard, YardState } from '../state';
import type { Drive, DriveBlocked } from './drive';
import { endOf, lackOf, lineAlong, linesBeyond, type Line, type Parting, type Stay } from './lines';
import { coveredTracks, facing, vehiclesOfTrain } from './train';

/** Each try is a search, and a train that gathers more cars seldom finds more room. */
const MOST_FAR_FAILURES = 12;

export function whyNotStay(layout: Layout, { carIds, trackId }: Stay): DriveBlocked | null {
  const { keepClear, length } = trackOf(layout, trackId);
  if (keepClear) return { kind: 'keep-clear', trackId };
  const lacks = lengthOfCars(layout, carIds) - length;
  return lacks > 0 ? { kind: 'track-lacks', trackId, lacks } : null;
}

/** The cars behind the locomotive as it goes that way, the rearmost first. */
function carsBehind(state: YardState, go: Side): CarId[] {
  const train = facing(go, vehiclesOfTrain(state));
  return train.slice(0, train.indexOf(LOCO));
}

export const stayingCars = (parting: Parting | null): CarId[] =>
  parting?.stays.flatMap(({ carIds }) => carIds) ?? [];

/** Whether the train can get clear of all its stays, by a line that begins with these tracks. */
function getsClear(yard: Yard, parting: Parting, tracks: readonly TrackId[]): boolean {
  for (const line of linesBeyond(yard, parting, lineAlong(yard, parting, tracks), 0))
    if (lackOf(line) === 0) return true;
  return false;
}

/** Tracks after the stays so far, each with a line that leads over it. */
function* tracksOnward(yard: Yard, earlier: Parting): Generator<[TrackId, Line]> {
  const own = lineAlong(yard, earlier);
  const lastStay = earlier.stays[earlier.stays.length - 1];
  if (own.staysPassed === earlier.stays.length) {
    const first = lastStay ? own.tracks.indexOf(lastStay.trackId) + 1 : 0;
    for (const trackId of own.tracks.slice(first)) yield [trackId, own];
  }
  const lines = [...linesBeyond(yard, earlier, own)];
  lines.sort((a, b) => a.disturbs.length - b.disturbs.length);
  for (const line of lines) yield [endOf(line), line];
}

/**
 * The tracks on which these cars could stay after the stays so far: the train's own, then those
 * reached without disturbing cars, then the rest.
 */
function* tracksFor(yard: Yard, earlier: Parting, carIds: readonly CarId[]): Generator<TrackId> {
  const found = new Set<TrackId>();
  let farFailures = 0;
  for (const [trackId, { tracks, disturbs }] of tracksOnward(yard, earlier)) {
    const stay = { carIds, trackId };
    if (found.has(trackId) || whyNotStay(yard.layout, stay)) continue;
    if (getsClear(yard, { ...earlier, stays: [...earlier.stays, stay] }, tracks)) {
      found.add(trackId);
      yield trackId;
    } else if (disturbs.length > 1 && ++farFailures > MOST_FAR_FAILURES) return;
  }
}

const upTo = ({ go, stays }: Parting, index: number): Parting => ({
  go,
  stays: stays.slice(0, index),
});

/** Every track on which one of the stays could be, the default first. */
export const tracksForStay = (yard: Yard, parting: Parting, index: number): Iterable<TrackId> =>
  tracksFor(yard, upTo(parting, index), parting.stays[index]!.carIds);

/** Leaves these cars too, on the default track. Null where no track will do. */
function withStay(yard: Yard, earlier: Parting, carIds: readonly CarId[]): Parting | null {
  const [trackId] = carIds.length > 0 ? tracksFor(yard, earlier, carIds) : [];
  return trackId === undefined
    ? null
    : { ...earlier, stays: [...earlier.stays, { carIds, trackId }] };
}

/**
 * The parting after a tap on the coupling between `carId` and its neighbour towards the locomotive.
 * A parted coupling is joined again. Any other takes the place of the last one parted.
 */
export function partAt(yard: Yard, parting: Parting | null, carId: CarId): Parting | null {
  const go = carsBehind(yard.state, 'right').includes(carId) ? 'right' : 'left';
  const behind = carsBehind(yard.state, go);
  const whole = behind.slice(0, behind.indexOf(carId) + 1);
  const stays = parting?.go === go ? parting.stays : [];
  const within = stays.findIndex(({ carIds }) => carIds.includes(carId));
  const earlier = upTo({ go, stays }, within < 0 ? Math.max(0, stays.length - 1) : within);
  const parted = stays[within]?.carIds ?? [];
  if (parted[parted.length - 1] === carId) return within > 0 ? earlier : null;

  // With no track that will do, they stay where they stand, and each way says why they cannot.
  const trackId = facing(go, coveredTracks(yard.state))[0]!;
  return (
    withStay(yard, earlier, whole.slice(stayingCars(earlier).length)) ??
    withStay(yard, { go, stays: [] }, whole) ?? { go, stays: [{ carIds: whole, trackId }] }
  );
}

/** The parting that leaves a car of the train on a track. Null where none does. */
export function partToLeave(yard: Yard, carId: CarId, trackId: TrackId): Parting | null {
  if (!withoutLoco(vehiclesOfTrain(yard.state)).includes(carId)) return null;
  const parting = partAt(yard, null, carId)!;
  for (const open of tracksForStay(yard, parting, 0))
    if (open === trackId) return moveStay(yard, parting, 0, trackId);
  return null;
}

/** Leaves the next car too, further on in the same run. Null where it cannot be. */
export function partAgain(yard: Yard, parting: Parting): Parting | null {
  const count = stayingCars(parting).length;
  return withStay(yard, parting, carsBehind(yard.state, parting.go).slice(count, count + 1));
}

/** Moves a stay to another track. Later stays go to their defaults from there, as far as they can. */
export function moveStay(yard: Yard, parting: Parting, index: number, trackId: TrackId): Parting {
  const { go, stays } = parting;
  let moved: Parting = { go, stays: [...stays.slice(0, index), { ...stays[index]!, trackId }] };
  for (const { carIds } of stays.slice(index + 1)) {
    const further = withStay(yard, moved, carIds);
    if (!further) break;
    moved = further;
  }
  return moved;
}

/** What a drive from this position leaves behind. */
export function partingOf(state: YardState, { go, line, leave }: Drive): Parting | null {
  const behind = carsBehind(state, go);
  const stays = line
    .filter((trackId) => leave[trackId])
    .map((trackId) => ({ carIds: behind.splice(0, leave[trackId]!), trackId }));
  return stays.length > 0 ? { go, stays } : null;
}
