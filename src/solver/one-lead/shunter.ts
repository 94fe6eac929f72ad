import type { Millimetres } from '@/yard/length';
import type { Move } from '../searches/model';
import { countOf, fromOf, makeMove, toOf } from './move';
import { lengthOf, type CarClass, type Yard } from './yard';

/** Moves cars from track to track for a recipe, and writes the moves down under either lead rule. */
export interface Shunter {
  moves: Move[];
  rooms: Millimetres[];
  /** How many of a place's outermost cars, up to `most`, one trip can take to another. */
  countFitting(from: number, to: number, most: number): number;
  shift(from: number, to: number, count: number): void;
}

/** `standing` lists each place's cars from the buffer or the locomotive, and is changed in place. */
export function makeShunter(
  { places, lead, holdOnLead }: Yard,
  standing: CarClass[][],
  opening: readonly Move[],
): Shunter {
  const moves = opening.slice();
  const rooms = places.map(({ capacity, index }) => capacity - lengthOf(standing[index]!));

  /** A push is a pull of less than nothing. Two steps in a row at one track are written as one. */
  function pull(track: number, count: number): void {
    const last = moves[moves.length - 1];
    if (last && fromOf(last) === track) count += countOf(moves.pop()!);
    else if (last && toOf(last) === track) count -= countOf(moves.pop()!);
    if (count > 0) moves.push(makeMove(track, lead.index, count));
    if (count < 0) moves.push(makeMove(lead.index, track, -count));
  }

  function countFitting(from: number, to: number, most: number): number {
    const cars = standing[from]!;
    let room = Math.min(lead.capacity, rooms[to]!);
    let count = 0;
    while (count < most && (room -= cars[cars.length - 1 - count]!.length) >= 0) count++;
    return count;
  }

  function shift(from: number, to: number, count: number): void {
    const cut = standing[from]!.splice(-count);
    standing[to]!.push(...(from === lead.index || to === lead.index ? cut.reverse() : cut));
    rooms[from]! += lengthOf(cut);
    rooms[to]! -= lengthOf(cut);
    if (!holdOnLead) return void moves.push(makeMove(from, to, count));
    if (from !== lead.index) pull(from, count);
    if (to !== lead.index) pull(to, -count);
  }

  return { moves, rooms, countFitting, shift };
}
