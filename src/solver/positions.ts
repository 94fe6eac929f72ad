import { boundOf, termsOf, type Terms } from './bound';
import { NO_TARGET, type Model } from './model';

/** The cars on one place. Piles are shared between positions, so their terms are worked out once. */
export interface Pile extends Terms {
  cars: string;
  length: number;
  isSolved: boolean;
  hash: number;
}

export interface Position extends Pick<Terms, 'parts' | 'pulls' | 'pushes'> {
  piles: Pile[];
  depth: number;
  bound: number;
  hash: number;
  /** The move from `parent` that led here. */
  parent: Position | null;
  from: number;
  to: number;
  count: number;
}

/** Hears of a move, and of what it leaves on the two places that it changes. */
export type Visit = (from: number, to: number, count: number, left: Pile, made: Pile) => void;

/** Shared by the searches: each shortens the plan or raises the bound. */
export interface Progress {
  best: Position | null;
  lowerBound: number;
  isExhausted: boolean;
}

export interface Space {
  model: Model;
  root: Position;
  /** Visits each move that starts on `from`, and returns the work done. */
  expand(position: Position, from: number, visit: Visit): number;
  after(
    parent: Position,
    from: number,
    to: number,
    count: number,
    left: Pile,
    made: Pile,
  ): Position;
}

/** About a millisecond on a phone. */
export const WORK_A_SLICE = 200;
const MOST_CACHED_BYTES = 20e6;

export const isSolved = ({ parts, piles }: Position): boolean =>
  parts === 0 && piles.every((pile) => pile.isSolved);

function makePile(model: Model, place: number, cars: string): Pile {
  let length = 0;
  let met = 0;
  let hash = place + 1;
  for (let index = 0; index < cars.length; index++) {
    const code = cars.charCodeAt(index);
    const kind = model.kinds[code]!;
    length += kind.length;
    if (
      kind.target !== NO_TARGET &&
      kind.target === place &&
      (!kind.order || kind.order === index + 1)
    )
      met++;
    hash = Math.imul(hash ^ (hash >>> 15), 0x2c1b3c6d) + code + 1;
  }
  const { parts, pulls, pushes, leavers, missing } = termsOf(model, place, cars);
  hash = Math.imul(hash ^ (hash >>> 13), 0x297a2d39);
  return {
    cars,
    length,
    isSolved: met === model.places[place]!.wanted,
    hash,
    parts,
    pulls,
    pushes,
    leavers,
    missing,
  };
}

export function makeSpace(model: Model): Space {
  const { places, kinds, lead, leadRoom } = model;
  const caches = places.map(() => new Map<string, Pile>());
  let cachedBytes = 0;
  let work = 0;

  function pileOf(place: number, cars: string): Pile {
    const cache = caches[place]!;
    let pile = cache.get(cars);
    work++;
    if (pile) return pile;
    if ((cachedBytes += 220 + 2 * cars.length) > MOST_CACHED_BYTES) {
      caches.forEach((each) => each.clear());
      cachedBytes = 0;
    }
    work += cars.length;
    cache.set(cars, (pile = makePile(model, place, cars)));
    return pile;
  }

  function expand({ piles }: Position, from: number, visit: Visit): number {
    const { cars } = piles[from]!;
    const isPush = from === lead;
    const isPull = lead >= 0 && !isPush;
    let length = 0;
    work = 1;
    for (let count = 1; count <= cars.length; count++) {
      length += kinds[cars.charCodeAt(isPush ? cars.length - count : count - 1)]!.length;
      if (!isPush && length + (isPull ? piles[lead]!.length : 0) > leadRoom) break;
      const cut = isPush ? cars.slice(-count) : cars.slice(0, count);
      const left = pileOf(from, isPush ? cars.slice(0, -count) : cars.slice(count));
      for (let to = isPull ? lead : 0; to < places.length; to++) {
        const there = piles[to]!;
        if (to === from || there.length + length > places[to]!.capacity) continue;
        visit(from, to, count, left, pileOf(to, isPull ? there.cars + cut : cut + there.cars));
      }
    }
    return work;
  }

  function after(
    parent: Position,
    from: number,
    to: number,
    count: number,
    left: Pile,
    made: Pile,
  ): Position {
    const piles = parent.piles.slice();
    const a = piles[from]!;
    const b = piles[to]!;
    piles[from] = left;
    piles[to] = made;
    const parts = parent.parts + left.parts + made.parts - a.parts - b.parts;
    const pulls = parent.pulls + left.pulls + made.pulls - a.pulls - b.pulls;
    const pushes = parent.pushes + left.pushes + made.pushes - a.pushes - b.pushes;
    const hash = parent.hash + left.hash + made.hash - a.hash - b.hash;
    const bound = boundOf(model, parts, pulls, pushes);
    return {
      piles,
      depth: parent.depth + 1,
      bound,
      hash,
      parent,
      from,
      to,
      count,
      parts,
      pulls,
      pushes,
    };
  }

  const piles = places.map(({ start }, place) => pileOf(place, start));
  const sum = (term: keyof Terms | 'hash'): number =>
    piles.reduce((total, pile) => total + pile[term], 0);
  const terms = {
    parts: sum('parts'),
    pulls: sum('pulls'),
    pushes: sum('pushes'),
  };
  const bound = boundOf(model, terms.parts, terms.pulls, terms.pushes);
  const root = {
    piles,
    depth: 0,
    bound,
    hash: sum('hash'),
    parent: null,
    from: 0,
    to: 0,
    count: 0,
    ...terms,
  };
  return { model, root, expand, after };
}
