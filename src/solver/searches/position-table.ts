import { NO_MOVE, type Key, type Move, type ProofSpace } from './model';

/** No entry has this number. */
export const NONE = 0;

/**
 * The positions that a proof has reached, each with a mark and the move that led to it. They are told
 * apart by their keys, so equal hashes cannot spoil a proof.
 */
export interface PositionTable {
  /** Whether the table and its space have used up a proof's memory. */
  isFull(): boolean;
  addRoot(key: Key, mark: number): number;
  /** Visits the moves from an entry. `find` and `add` are for those visits. */
  expand(entry: number): Generator<void, void>;
  /** The latest entry for the position being visited, or `NONE`. */
  find(hash: number): number;
  add(move: Move, hash: number, mark: number): number;
  markOf(entry: number): number;
  setMark(entry: number, mark: number): void;
  movesTo(entry: number): Move[];
  /** The moves that lead back to the entry's root, after undoing one that was made `from` it. */
  movesBack(entry: number, from?: Move): Move[];
}

// An entry's fields. Entries fill typed pages, so growing never copies and the collector skips them.
const HASH = 0;
const NEXT = 1;
const MARK = 2;
const PARENT = 3;
const MOVE = 4;
const KEY = 5;
const PAGE_BITS = 10;
const IN_PAGE = 1023;
const LAST_BUCKET = 0x3ffff;
/** An entry also has a slot in its search's queue. */
const BYTES_IN_QUEUE = 12;
const MOST_BYTES = 30e6;

export function makePositionTable(space: ProofSpace, keyLength: number): PositionTable {
  const { counter } = space;
  const stride = KEY + keyLength;
  const buckets = new Int32Array(LAST_BUCKET + 1);
  const pages: Int32Array[] = [];
  const key: Key = Array.from({ length: keyLength }, () => 0);
  let size = 0;
  let parent = NONE;

  const get = (entry: number, field: number): number =>
    pages[entry >> PAGE_BITS]![(entry & IN_PAGE) * stride + field]!;

  function setMark(entry: number, mark: number): void {
    pages[entry >> PAGE_BITS]![(entry & IN_PAGE) * stride + MARK] = mark;
  }

  function expand(entry: number): Generator<void, void> {
    const page = pages[entry >> PAGE_BITS]!;
    const at = (entry & IN_PAGE) * stride;
    for (let index = keyLength - 1; index >= 0; index--) key[index] = page[at + KEY + index]!;
    parent = entry;
    counter.work += 2 * stride;
    return space.expand(key, page[at + MOVE]!);
  }

  function find(hash: number): number {
    counter.work += 4;
    const wanted = key;
    for (let entry = buckets[hash & LAST_BUCKET]!; entry !== NONE;) {
      const page = pages[entry >> PAGE_BITS]!;
      const at = (entry & IN_PAGE) * stride;
      if (page[at + HASH] === hash) {
        let index = keyLength - 1;
        while (index >= 0 && page[at + KEY + index] === wanted[index]) index--;
        if (index < 0) return entry;
      }
      entry = page[at + NEXT]!;
    }
    return NONE;
  }

  function add(move: Move, hash: number, mark: number): number {
    const entry = ++size;
    const page = (pages[entry >> PAGE_BITS] ??= new Int32Array(stride << PAGE_BITS));
    const at = (entry & IN_PAGE) * stride;
    for (let index = keyLength - 1; index >= 0; index--) page[at + KEY + index] = key[index]!;
    page[at + HASH] = hash;
    page[at + NEXT] = buckets[hash & LAST_BUCKET]!;
    page[at + MARK] = mark;
    page[at + PARENT] = parent;
    page[at + MOVE] = move;
    buckets[hash & LAST_BUCKET] = entry;
    counter.work += stride >> 1;
    return entry;
  }

  function addRoot(root: Key, mark: number): number {
    key.splice(0, keyLength, ...root);
    return add(NO_MOVE, space.hashOf(root), mark);
  }

  function movesTo(last: number): Move[] {
    const moves: Move[] = [];
    for (let entry = last; get(entry, MOVE) !== NO_MOVE; entry = get(entry, PARENT)) {
      moves.push(get(entry, MOVE));
    }
    return moves.reverse();
  }

  function movesBack(last: number, from = NO_MOVE): Move[] {
    const moves: Move[] = [];
    for (let entry = last, move = from; entry !== NONE; entry = get(entry, PARENT)) {
      const before = key.map((_, index) => get(entry, KEY + index));
      if (move !== NO_MOVE) moves.push(space.backwards!.undo(move, before));
      move = get(entry, MOVE);
    }
    return moves;
  }

  return {
    isFull: () => size * (4 * stride + BYTES_IN_QUEUE) + space.bytes() >= MOST_BYTES,
    addRoot,
    expand,
    find,
    add,
    markOf: (entry) => pages[entry >> PAGE_BITS]![(entry & IN_PAGE) * stride + MARK]!,
    setMark,
    movesTo,
    movesBack,
  };
}
