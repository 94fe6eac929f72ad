import type { Millimetres } from '@/yard/length';
import type { Random } from '../searches/random';
import { endsSlice, type WorkCounter } from '../searches/slices';
import { sum } from './yard';

/** A larger yard has too many arrangements to go through. */
export const MOST_PLACES = 12;
const MOST_TRIES = 100_000;

/** The lengths of the cars in each room. */
export type Packing = Millimetres[][];

/** The rooms before `room` are closed, and it may take more cars of the sizes from `size` on. */
interface Draft {
  room: number;
  size: number;
  free: Millimetres;
  /** How much more may be left empty. */
  spare: Millimetres;
  /** Cars, by size. */
  unplaced: number[];
  before: Draft | null;
}

function packingOf(last: Draft, sizes: Millimetres[]): Packing {
  const packing: Packing = Array.from({ length: last.room }, () => []);
  for (let draft = last; draft.before; draft = draft.before) {
    if (draft.room === draft.before.room) packing[draft.room]!.push(sizes[draft.size]!);
  }
  return packing;
}

/**
 * Shares cars among rooms. It fills one room after another, and turns back as soon as more is left
 * empty than can be spared. `random` varies which packing is found.
 */
export function* findPacking(
  rooms: Millimetres[],
  cars: Millimetres[],
  counter: WorkCounter,
  random: Random = () => 0,
): Generator<void, Packing | 'impossible' | 'unknown'> {
  const sizes = [...new Set(cars)]
    .map((length) => ({ length, rank: random() }))
    .sort((a, b) => a.rank - b.rank || b.length - a.length)
    .map(({ length }) => length);
  const opened = new Set<string>();
  const pending: Draft[] = [];

  function open(room: number, spare: Millimetres, unplaced: number[], before: Draft | null): void {
    if (spare < 0) return;
    const key = `${room} ${unplaced.join()}`;
    if (!opened.has(key))
      pending.push({ room, size: 0, free: rooms[room] ?? 0, spare, unplaced, before });
    opened.add(key);
  }

  const counts = sizes.map((size) => cars.filter((length) => length === size).length);
  open(0, sum(rooms) - sum(cars), counts, null);
  for (let tries = 0; pending.length > 0; tries++) {
    if (tries > MOST_TRIES) return 'unknown';
    const before = pending.pop()!;
    const { room, free, spare } = before;
    if (room === rooms.length) return packingOf(before, sizes);
    open(room + 1, spare - free, before.unplaced, before);
    for (let size = sizes.length - 1; size >= before.size; size--) {
      if (before.unplaced[size] === 0 || sizes[size]! > free) continue;
      const unplaced = before.unplaced.slice();
      unplaced[size]!--;
      pending.push({ room, size, free: free - sizes[size]!, spare, unplaced, before });
    }
    if (endsSlice(counter, 10 + 3 * sizes.length)) yield;
  }
  return 'impossible';
}
