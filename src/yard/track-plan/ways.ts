import { opposite, trackOf, type CarId, type Layout, type Side, type TrackId } from '../layout';
import type { Millimetres } from '../length';
import { ARRIVAL, carsOn, straddledTracks, type Yard } from '../state';
import { tracksToHold, type Drive, type DriveBlocked } from './drive';
import { disturbAlike, endOf, lackOf, lineAlong, linesBeyond } from './lines';
import type { Line, Parting } from './lines';
import { whyNotStay } from './parting';
import { coveredTracks, facing, roomOn, trainOf, vehiclesOfTrain } from './train';

/** A drive that is within one run, and how it would go. */
export interface Way {
  drive: Drive;
  to: TrackId;
  /** The tracks on the way whose cars it takes along. */
  disturbs: readonly TrackId[];
  /** Cars that it leaves though the train has not been parted. */
  sheds?: readonly CarId[];
  /** How much of the train would stand short of `to`, on its turnout. */
  overhang: Millimetres;
  blocked: DriveBlocked | null;
}

/** Staying on its own tracks is a move if the train leaves cars there, or clears one of them. */
const changesAnything = ({ layout }: Yard, { stays }: Parting, line: Line): boolean =>
  line.tracks.length > line.ownCount ||
  stays.length > 0 ||
  line.trainLength <= roomOn(layout, line.tracks.slice(1));

type Ways = ReadonlyMap<TrackId, readonly Way[]>;

/** By the stored direction of travel, and whichever way. */
export type WaysFrom = Record<Side | 'either', Ways>;

/** Of two lines that gather the same cars, the better has more room, or covers fewer turnouts. */
function isBetter(layout: Layout, line: Line, other: Line): boolean {
  const coversOf = ({ tracks, trainLength }: Line): number =>
    tracksToHold(layout, tracks, trainLength).length;
  return (lackOf(line) - lackOf(other) || coversOf(line) - coversOf(other)) < 0;
}

function waysOneWay(yard: Yard, parting: Parting): Map<TrackId, Way[]> {
  const { layout } = yard;
  const { go, stays } = parting;
  const linesTo = new Map<TrackId, Line[]>();
  for (const line of linesBeyond(yard, parting, lineAlong(yard, parting))) {
    if (!changesAnything(yard, parting, line)) continue;
    const lines = linesTo.get(endOf(line)) ?? [];
    const alike = lines.find((other) => disturbAlike(other, line));
    if (!alike || isBetter(layout, line, alike))
      linesTo.set(endOf(line), lines.filter((other) => other !== alike).concat(line));
  }
  const leave = Object.fromEntries(stays.map(({ trackId, carIds }) => [trackId, carIds.length]));
  const refusal = stays.map((stay) => whyNotStay(layout, stay)).find(Boolean);
  function wayBy(line: Line): Way {
    const to = endOf(line);
    const lacks = lackOf(line);
    return {
      drive: { go, line: line.tracks, leave },
      to,
      disturbs: line.disturbs,
      overhang: Math.max(0, line.trainLength - trackOf(layout, to).length),
      blocked: refusal ?? (lacks > 0 ? { kind: 'cannot-clear', trackId: to, lacks } : null),
    };
  }
  const ways = new Map<TrackId, Way[]>();
  linesTo.forEach((lines, trackId) => ways.set(trackId, narrow(yard, lines.map(wayBy))));
  return ways;
}

const lacksOf = ({ blocked }: Way): Millimetres =>
  blocked && 'lacks' in blocked ? blocked.lacks : 0;

/** The way to take, or those to ask between, with the best first. All lead to the same track. */
function narrow({ state }: Yard, ways: readonly Way[]): Way[] {
  const ranked = ways
    .slice()
    .sort((a, b) => lacksOf(a) - lacksOf(b) || a.drive.line.length - b.drive.line.length);
  const best = ranked[0]!;
  if (best.blocked) return [best];
  const clear = ranked.filter(({ blocked, disturbs }) => !blocked && disturbs.length === 0);
  if (clear.length === 0) return ranked;
  // Round an oval, the way decides on which side of the cars there the train ends.
  return carsOn(state, best.to).length > 0 ? clear : clear.slice(0, 1);
}

/** From a turnout back to the track of the train's tail, without the cars that it only stopped beside. */
function backingOut(yard: Yard): Way | undefined {
  const { state } = yard;
  const [tail] = straddledTracks(state);
  if (tail === undefined) return undefined;
  const { heading, covers, coupled } = state[ARRIVAL]!;
  const go = opposite(heading);
  const train = facing(go, vehiclesOfTrain(state));
  const carIds = train.slice(
    0,
    train.findIndex((id) => coupled.includes(id)),
  );
  if (carIds.length === 0) return undefined;
  const stays = [{ carIds, trackId: covers[covers.length - 1]! }];
  const way = waysOneWay(yard, { go, stays }).get(tail)?.[0];
  return way && !way.blocked ? { ...way, sheds: carIds } : undefined;
}

/** For each track within one run, the nearest first: the way there, or those to ask between. */
export function waysFrom(yard: Yard, parting: Parting | null): WaysFrom {
  const waysTo = (go: Side): Map<TrackId, Way[]> =>
    parting && parting.go !== go ? new Map() : waysOneWay(yard, parting ?? { go, stays: [] });
  const sides = { left: waysTo('left'), right: waysTo('right') };
  const back = parting ? undefined : backingOut(yard);
  if (back && !sides[back.drive.go].has(back.to)) sides[back.drive.go].set(back.to, [back]);
  const { left, right } = sides;
  const either = new Map(left);
  right.forEach((among, trackId) => {
    const leftward = left.get(trackId);
    either.set(trackId, leftward ? narrow(yard, leftward.concat(among)) : among);
  });
  return { left, right, either };
}

/** What one of the tracks under a train on a turnout lacks to hold it all. Null for any other track. */
export function whyNotClear(yard: Yard, trackId: TrackId): DriveBlocked | null {
  if (!straddledTracks(yard.state).includes(trackId)) return null;
  const lacks = trainOf(yard).used - trackOf(yard.layout, trackId).length;
  return lacks > 0 ? { kind: 'cannot-clear', trackId, lacks } : null;
}

/** The one way to the track of the last stay, with those cars, if that lies ahead of the train. */
export function wayToStay(yard: Yard, { go, stays }: Parting): Way | undefined {
  const { trackId } = stays[stays.length - 1]!;
  if (coveredTracks(yard.state).includes(trackId)) return undefined;
  const [way, other] = waysOneWay(yard, { go, stays: stays.slice(0, -1) }).get(trackId) ?? [];
  return other || way?.blocked ? undefined : way;
}
