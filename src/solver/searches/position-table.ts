import type { Pile } from '../one-lead/pile';
import type { PileStore } from '../one-lead/pile-store';
import { positionOf, type Position } from '../one-lead/position';
import type { Hop } from './progress';

/** No entry has this number. */
export const NONE = 0;

/**
 * The positions that a proof has reached, each with a mark and the move that led to it. They are told
 * apart by their piles' ids, so equal hashes cannot spoil a proof.
 */
export interface PositionTable {
  /** The memory that the table and its piles take, roughly. */
  bytes(): number;
  addRoot(piles: Pile[], mark: number): number;
  /** Makes the entry's position the one that `find` and `add` move from. */
  open(entry: number): Position;
  /** The latest entry for the position after a move, or `NONE`. */
  find(from: number, to: number, left: Pile, made: Pile): number;
  add(from: number, to: number, count: number, left: Pile, made: Pile, mark: number): number;
  markOf(entry: number): number;
  setMark(entry: number, mark: number): void;
  lastHop(entry: number): Hop | null;
  hopsTo(entry: number): Hop[];
}

// An entry's fields. Entries fill typed pages, so growing never copies and the collector skips them.
const HASH = 0;
const NEXT = 1;
const MARK = 2;
const PARENT = 3;
const HOP = 4;
const PILES = 5;
const PAGE_BITS = 10;
const IN_PAGE = 1023;
const LAST_BUCKET = 0x3ffff;
/** An entry also has a slot in its search's queue. */
const BYTES_IN_QUEUE = 12;
const BYTES_A_PILE = 500;

export function makePositionTable(store: PileStore): PositionTable {
  const { counter } = store;
  const stride = PILES + store.empties.length;
  const buckets = new Int32Array(LAST_BUCKET + 1);
  const pages: Int32Array[] = [];
  const piles = store.empties.slice();
  let size = 0;
  let opened = NONE;
  let openedHash = 0;

  const get = (entry: number, field: number): number =>
    pages[entry >> PAGE_BITS]![(entry & IN_PAGE) * stride + field]!;

  function setMark(entry: number, mark: number): void {
    pages[entry >> PAGE_BITS]![(entry & IN_PAGE) * stride + MARK] = mark;
  }

  function open(entry: number): Position {
    const page = pages[entry >> PAGE_BITS]!;
    const at = (entry & IN_PAGE) * stride + PILES;
    const byId = store.piles;
    for (let place = piles.length - 1; place >= 0; place--) piles[place] = byId[page[at + place]!]!;
    const position = positionOf(piles);
    opened = entry;
    openedHash = position.hash;
    counter.work += 2 * stride;
    return position;
  }

  function find(from: number, to: number, left: Pile, made: Pile): number {
    const hash = openedHash ^ piles[from]!.hash ^ piles[to]!.hash ^ left.hash ^ made.hash;
    counter.work += 4;
    for (let entry = buckets[hash & LAST_BUCKET]!; entry !== NONE;) {
      const page = pages[entry >> PAGE_BITS]!;
      const at = (entry & IN_PAGE) * stride;
      if (page[at + HASH] === hash) {
        let place = piles.length - 1;
        for (; place >= 0; place--) {
          const pile = place === from ? left : place === to ? made : piles[place]!;
          if (page[at + PILES + place] !== pile.id) break;
        }
        if (place < 0) return entry;
      }
      entry = page[at + NEXT]!;
    }
    return NONE;
  }

  function append(cars: Pile[], mark: number, parent: number, hop: number): number {
    const entry = ++size;
    const page = (pages[entry >> PAGE_BITS] ??= new Int32Array(stride << PAGE_BITS));
    const at = (entry & IN_PAGE) * stride;
    let hash = 0;
    for (let place = cars.length - 1; place >= 0; place--) {
      const pile = cars[place]!;
      page[at + PILES + place] = pile.id;
      hash ^= pile.hash;
    }
    page[at + HASH] = hash;
    page[at + NEXT] = buckets[hash & LAST_BUCKET]!;
    page[at + MARK] = mark;
    page[at + PARENT] = parent;
    page[at + HOP] = hop;
    buckets[hash & LAST_BUCKET] = entry;
    counter.work += stride >> 1;
    return entry;
  }

  function add(from: number, to: number, count: number, left: Pile, made: Pile, mark: number) {
    const source = piles[from]!;
    const there = piles[to]!;
    piles[from] = left;
    piles[to] = made;
    const entry = append(piles, mark, opened, (count << 20) | (to << 10) | from);
    piles[from] = source;
    piles[to] = there;
    return entry;
  }

  function lastHop(entry: number): Hop | null {
    const hop = get(entry, HOP);
    return hop ? { from: hop & 1023, to: (hop >> 10) & 1023, count: hop >>> 20 } : null;
  }

  function hopsTo(last: number): Hop[] {
    const hops: Hop[] = [];
    for (let entry = last; get(entry, HOP); entry = get(entry, PARENT)) hops.push(lastHop(entry)!);
    return hops.reverse();
  }

  return {
    bytes: () => size * (4 * stride + BYTES_IN_QUEUE) + store.piles.length * BYTES_A_PILE,
    addRoot: (root, mark) => append(root, mark, NONE, 0),
    open,
    find,
    add,
    markOf: (entry) => get(entry, MARK),
    setMark,
    lastHop,
    hopsTo,
  };
}
