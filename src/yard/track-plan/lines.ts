import { lengthOfCars, trackOf, type CarId, type Side, type TrackId } from '../layout';
import type { Millimetres } from '../length';
import { carsOn, freeLength, usedLength, type Yard } from '../state';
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
/** Round an oval, the best line so far may have used up a track that is needed further on. */
const LEAST_LINES_A_TRACK = 3;

export const endOf = ({ tracks }: Line): TrackId => tracks[tracks.length - 1]!;

export const lackOf = ({ trainLength, room }: Line): Millimetres => Math.max(0, trainLength - room);

const NO_LINE = { tracks: [], disturbs: [], staysPassed: 0, trainLength: 0, room: 0 };

/** The train as it leaves the line's last track. */
function leaving({ layout, state }: Yard, stays: readonly Stay[], line: Line): Line {
  const last = endOf(line);
  const stay = stays[line.staysPassed];
  const left = stay && stay.trackId === last ? stay.carIds : undefined;
  const gathers = line.tracks.length > line.ownCount && carsOn(state, last).length > 0;
  return {
    tracks: line.tracks,
    ownCount: line.ownCount,
    disturbs: gathers ? line.disturbs.concat(last) : line.disturbs,
    staysPassed: line.staysPassed + (left ? 1 : 0),
    trainLength: line.trainLength - (left ? lengthOfCars(layout, left) : 0),
    room: left ? 0 : line.room,
  };
}

const entering = ({ layout, state }: Yard, line: Line, next: TrackId): Line => ({
  tracks: line.tracks.concat(next),
  ownCount: line.ownCount,
  disturbs: line.disturbs,
  staysPassed: line.staysPassed,
  trainLength: line.trainLength + usedLength(layout, state, next),
  room: line.room + trackOf(layout, next).length,
});

/** The train's own tracks, with which every line begins, or else those of `tracks`. */
export function lineAlong(yard: Yard, { go, stays }: Parting, tracks?: readonly TrackId[]): Line {
  const own = facing(go, coveredTracks(yard.state));
  let line: Line = { ...NO_LINE, ownCount: own.length };
  for (const next of tracks ?? own) line = entering(yard, leaving(yard, stays, line), next);
  return line;
}

export function disturbAlike({ disturbs: a }: Line, { disturbs: b }: Line): boolean {
  if (a.length !== b.length) return false;
  // Rival lines mostly part near their ends.
  for (let at = a.length - 1; at >= 0; at--) if (a[at] !== b[at]) return false;
  return true;
}

/** The lines kept so far that end on one track, having passed the same stays. */
interface Rivals {
  lines: Line[];
  free: Millimetres;
  leastLack: Millimetres;
}

/** A line is worth following if it has more room than its rivals, or gathers other cars. */
function isNews(line: Line, { lines, free, leastLack }: Rivals, mostKept: number): boolean {
  const lack = Math.max(0, line.trainLength - line.room - free);
  if (lack < leastLack || lines.length < LEAST_LINES_A_TRACK) return true;
  if (line.disturbs.length > 0 && lines.length >= mostKept) return false;
  return lines.every((rival) => lackOf(rival) > lack || !disturbAlike(rival, line));
}

/**
 * Of `first` and the lines that go on from it, those that leave every stay behind, with the fewest
 * tracks first. For each track they include a line that disturbs no cars, and the one with most room.
 */
export function* linesBeyond(
  yard: Yard,
  { go, stays }: Parting,
  first: Line,
  mostKept = MOST_LINES_A_TRACK,
): Generator<Line> {
  const { layout, state } = yard;
  const rivalsAt: Map<TrackId, Rivals>[] = [];
  const lines = [first];
  for (const line of lines) {
    if (line.staysPassed === stays.length) yield line;
    const onward = leaving(yard, stays, line);
    const rivalsOn = (rivalsAt[onward.staysPassed] ??= new Map());
    joinedAt(layout, endOf(line), go).forEach((next) => {
      let rivals = rivalsOn.get(next);
      if (!rivals) {
        rivals = { lines: [], free: freeLength(layout, state, next), leastLack: Infinity };
        rivalsOn.set(next, rivals);
      }
      if (!isNews(onward, rivals, mostKept) || line.tracks.includes(next)) return;
      const longer = entering(yard, onward, next);
      rivals.lines.push(longer);
      rivals.leastLack = Math.min(rivals.leastLack, lackOf(longer));
      lines.push(longer);
    });
  }
}
