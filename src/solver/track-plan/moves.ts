import { LIMITS } from '@/yard/limits';
import type { Move } from '../searches/model';
import { MOST_LINES, type Line, type LineStore } from './lines';
import type { End, Place } from './yard';

/** A first move that adds nothing to the step under way. See `Job.runningOn`. */
export const STAND_STILL: Move = -1;

/**
 * A move is the number of its line and the number of its list of stops, where a stop leaves so many
 * cars on the line's first, second or later track. Lists are numbered as they are first needed.
 */
export interface MoveTable {
  /** The list with one more stop, or `UNLISTED` when the table is full. No stops at all is 0. */
  withStop(stops: number, along: number, count: number): number;
  /** `counts` are the cars left on each of the places. It too may be `UNLISTED`. */
  numberOf(heading: End, places: Place[], counts: number[]): Move;
  lineOf(move: Move): Line;
  /** The cars left on each track of the line. */
  countsOf(move: Move): number[];
  /** Whether every move has had a number so far, and one that fits in 32 bits. */
  hasRoom(): boolean;
}

export const UNLISTED = -2;
const MOST_LISTS = 100_000;
const COUNTS = LIMITS.cars + 1;
const STOPS = LIMITS.tracks * COUNTS;

export const makeMove = (line: Line, stops: number): Move => stops * MOST_LINES + line.id;

export function makeMoveTable({ lines, from, onwardOf }: LineStore): MoveTable {
  const numbers = new Map<number, number>();
  const keys = [0];

  function withStop(stops: number, along: number, count: number): number {
    const key = stops * STOPS + along * COUNTS + count;
    const known = numbers.get(key);
    if (known !== undefined) return known;
    if (stops === UNLISTED || keys.length >= MOST_LISTS) return UNLISTED;
    numbers.set(key, keys.length);
    return keys.push(key) - 1;
  }

  function numberOf(heading: End, places: Place[], counts: number[]): Move {
    let line: Line | undefined = from(places[0]!, heading);
    let stops = 0;
    for (const [along, place] of places.entries()) {
      if (along > 0) line = line && onwardOf(line).find((next) => next.place === place);
      if (counts[along]! > 0) stops = withStop(stops, along, counts[along]!);
    }
    return line && stops !== UNLISTED ? makeMove(line, stops) : UNLISTED;
  }

  const lineOf = (move: Move): Line => lines[move % MOST_LINES]!;

  function countsOf(move: Move): number[] {
    const counts = new Array<number>(lineOf(move).count).fill(0);
    for (let stops = Math.floor(move / MOST_LINES); stops > 0;) {
      const key = keys[stops]!;
      counts[Math.floor((key % STOPS) / COUNTS)] = key % COUNTS;
      stops = Math.floor(key / STOPS);
    }
    return counts;
  }

  // Most of each is kept for the beams.
  const hasRoom = (): boolean =>
    lines.length < MOST_LINES / 8 && keys.length < 2 ** 30 / MOST_LINES;
  return { withStop, numberOf, lineOf, countsOf, hasRoom };
}
