import { lengthOfCars, trackOf, type CarId, type Side, type TrackId } from '../layout';
import type { Millimetres } from '../length';
import { carsOn, usedLength, type Yard } from '../state';
import { joinedAt } from './joins';
import { coveredTracks, facing } from './train';

/** Cars to be left from the train's rear, the rearmost first, and the track that they stay on. */
export interface Stay {
  carIds: readonly CarId[];
  trackId: TrackId;
}

/** What the train will leave behind, in order of travel. That settles which way it goes. */
export interface Parting {
  go: Side;
  stays: readonly Stay[];
}

/** A line of tracks, and what the train has become by its end. */
export interface Line {
  tracks: readonly TrackId[];
  /** How many of them the train covers now. */
  ownCount: number;
  /** The tracks before the last whose cars the train gathers. */
  disturbs: readonly TrackId[];
  /** How many of the stays lie behind the last track. */
  staysPassed: number;
  trainLength: Millimetres;
  /** Beyond the last stay. */
  room: Millimetres;
}

/** Ladders in a row have more lines than could ever be listed. Any other is driven in two taps. */
const MOST_LINES_A_TRACK = 8;

export const endOf = ({ tracks }: Line): TrackId => tracks[tracks.length - 1]!;

export const lackOf = ({ trainLength, room }: Line): Millimetres => Math.max(0, trainLength - room);

const NO_LINE = { tracks: [], disturbs: [], staysPassed: 0, trainLength: 0, room: 0 };

function leadOn(yard: Yard, stays: readonly Stay[], line: Line, next: TrackId): Line {
  const { layout, state } = yard;
  const last = endOf(line);
  const stay = stays[line.staysPassed];
  const left = stay && stay.trackId === last ? stay.carIds : undefined;
  const gathers = line.tracks.length > line.ownCount && carsOn(state, last).length > 0;
  return {
    tracks: [...line.tracks, next],
    ownCount: line.ownCount,
    disturbs: gathers ? [...line.disturbs, last] : line.disturbs,
    staysPassed: line.staysPassed + (left ? 1 : 0),
    trainLength:
      line.trainLength + usedLength(layout, state, next) - (left ? lengthOfCars(layout, left) : 0),
    room: (left ? 0 : line.room) + trackOf(layout, next).length,
  };
}

/** The train's own tracks, with which every line begins, or else those of `tracks`. */
export function lineAlong(yard: Yard, { go, stays }: Parting, tracks?: readonly TrackId[]): Line {
  const own = facing(go, coveredTracks(yard.state));
  const first: Line = { ...NO_LINE, ownCount: own.length };
  return (tracks ?? own).reduce((line, next) => leadOn(yard, stays, line, next), first);
}

export const disturbAlike = (a: Line, b: Line): boolean =>
  a.disturbs.length === b.disturbs.length && a.disturbs.every((id, at) => id === b.disturbs[at]);

/** A line is worth following if it gathers other cars than its rivals do, or has more room. */
function isNews(line: Line, rivals: readonly Line[]): boolean {
  const lacksMore = (rival: Line): boolean => lackOf(rival) > lackOf(line);
  const alike = rivals.filter((rival) => disturbAlike(rival, line));
  if (alike.length > 0) return alike.every(lacksMore);
  return (
    line.disturbs.length === 0 || rivals.length < MOST_LINES_A_TRACK || rivals.every(lacksMore)
  );
}

/** `first` and the lines that go on from it, those with the fewest tracks first. */
function* linesFrom(yard: Yard, { go, stays }: Parting, first: Line): Generator<Line> {
  const rivalsAt = new Map<string, Line[]>();
  const lines = [first];
  for (const line of lines) {
    yield line;
    for (const next of joinedAt(yard.layout, endOf(line), go)) {
      if (line.tracks.includes(next)) continue;
      const longer = leadOn(yard, stays, line, next);
      const place = `${longer.staysPassed} ${next}`;
      const rivals = rivalsAt.get(place) ?? [];
      if (!isNews(longer, rivals)) continue;
      rivalsAt.set(place, [...rivals, longer]);
      lines.push(longer);
    }
  }
}

/** The lines of the runs that leave every stay behind. */
export function* linesBeyond(yard: Yard, parting: Parting, first: Line): Generator<Line> {
  for (const line of linesFrom(yard, parting, first))
    if (line.staysPassed === parting.stays.length) yield line;
}
