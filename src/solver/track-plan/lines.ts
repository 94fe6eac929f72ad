import type { Millimetres } from '@/yard/length';
import { scramble } from '../searches/random';
import { LEFT, RIGHT, type End, type Place, type Yard } from './yard';

/** Joined tracks in order of travel. Lines form a tree, which grows only where a search goes. */
export interface Line {
  id: number;
  heading: End;
  /** The last track, and the line up to it. */
  place: Place;
  before: Line | null;
  count: number;
  room: Millimetres;
  onward: Line[] | null;
  /** By the number of its last tracks that a train covers. */
  covers: Cover[];
}

/** The tracks under the train. */
export interface Cover {
  id: number;
  hash: number;
  /** From left to right. */
  places: Place[];
}

export interface LineStore {
  lines: Line[];
  covers: Cover[];
  /** The line of just this track. */
  from(place: Place, heading: End): Line;
  /** The lines that are one track longer. There are none once the store is full. */
  onwardOf(line: Line): Line[];
  coverOf(places: Place[]): Cover;
  /** The fewest last tracks of the line that hold a train. */
  coverAt(line: Line, length: Millimetres): Cover;
}

/** Ids stay under this. */
export const MOST_LINES = 2 ** 16;

export function placesOf(line: Line): Place[] {
  const places: Place[] = [];
  for (let part: Line | null = line; part; part = part.before) places.push(part.place);
  return places.reverse();
}

export function passes(line: Line | null, place: Place): boolean {
  while (line && line.place !== place) line = line.before;
  return line !== null;
}

export function makeLineStore({ places, hasOval }: Yard): LineStore {
  const lines: Line[] = [];
  const covers: Cover[] = [];
  const coversByKey = new Map<string, Cover>();

  function makeLine(before: Line | null, place: Place, heading: End): Line {
    const count = (before?.count ?? 0) + 1;
    const room = (before?.room ?? 0) + place.length;
    const line = {
      id: lines.length,
      heading,
      place,
      before,
      count,
      room,
      onward: null,
      covers: [],
    };
    lines.push(line);
    return line;
  }

  function onwardOf(line: Line): Line[] {
    if (line.onward) return line.onward;
    const next = line.place.joined[line.heading]!;
    if (lines.length + next.length > MOST_LINES) return [];
    return (line.onward = next
      .filter((place) => !hasOval || !passes(line, place))
      .map((place) => makeLine(line, place, line.heading)));
  }

  function coverOf(covered: Place[]): Cover {
    const key = covered.map(({ index }) => index).join();
    if (!coversByKey.has(key)) {
      const hash = covered.reduce((sum, { index }) => scramble(sum + index + 1), 7);
      const cover = { id: covers.length, hash, places: covered };
      coversByKey.set(key, cover);
      covers.push(cover);
    }
    return coversByKey.get(key)!;
  }

  function coverAt(line: Line, length: Millimetres): Cover {
    let count = 1;
    for (let rest = line.before; rest && line.room - rest.room < length; rest = rest.before)
      count++;
    const known = line.covers[count];
    if (known) return known;
    const covered = placesOf(line).slice(-count);
    return (line.covers[count] = coverOf(line.heading === RIGHT ? covered : covered.reverse()));
  }

  for (const place of places) [LEFT, RIGHT].forEach((heading) => makeLine(null, place, heading));
  const from = (place: Place, heading: End): Line => lines[2 * place.index + heading]!;
  return { lines, covers, from, onwardOf, coverOf, coverAt };
}
