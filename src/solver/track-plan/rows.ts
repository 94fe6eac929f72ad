import type { Millimetres } from '@/yard/length';
import { scramble } from '../searches/random';
import type { WorkCounter } from '../searches/slices';
import type { Load } from './train-costs';
import type { Standing } from './standing';
import { LEFT, type CarClass, type End, type Yard } from './yard';

/**
 * Some cars in order: on a track from left to right, and in the train from the locomotive outwards.
 * Each is made once, so that it can keep whatever has been worked out about it.
 */
export interface Row {
  id: number;
  hash: number;
  /** For when it is on the locomotive's right. */
  otherHash: number;
  count: number;
  length: Millimetres;
  /** The last car and those before it. The empty row has neither. */
  last: CarClass;
  rest: Row;
  /** The tracks that its cars must end on. */
  targets: readonly number[];
  mirror: Row | null;
  cuts: Row[] | null;
  /** By track. */
  standings: Standing[] | null;
  /** By the side of the locomotive. */
  loads: Load[] | null;
}

export interface RowStore {
  counter: WorkCounter;
  empty: Row;
  /** By id, in a store that forgets nothing. */
  all: Row[];
  append(row: Row, car: CarClass): Row;
  rowOf(cars: readonly CarClass[]): Row;
  /** The cars on one side of the locomotive, and beyond them a track's. */
  gather(ahead: Row, onTrack: Row, heading: End): Row;
  /** The outermost cars on one side of the locomotive, as they would stand on a track. */
  cutOf(beside: Row, side: End, count: number): Row;
}

export function carsOf(row: Row): CarClass[] {
  const cars: CarClass[] = [];
  for (let part = row; part.count > 0; part = part.rest) cars.push(part.last);
  return cars.reverse();
}

const NO_TARGETS: readonly number[] = [];

function makeRow(id: number, rest: Row | null, last: CarClass | null): Row {
  const hash = scramble((rest ? rest.hash + last!.hash : 1) | 0);
  let targets = rest ? rest.targets : NO_TARGETS;
  if (last && last.track >= 0 && !targets.includes(last.track))
    targets = targets.concat(last.track);
  return {
    id,
    hash,
    otherHash: scramble(~hash),
    count: rest ? rest.count + 1 : 0,
    length: rest ? rest.length + last!.length : 0,
    last: last!,
    rest: rest!,
    targets,
    mirror: null,
    cuts: null,
    standings: null,
    loads: null,
  };
}

/** A store with a limit forgets its rows when it gets there, and equal rows may then be two objects. */
export function makeRowStore({ classes }: Yard, mostRows = Infinity): RowStore {
  const counter = { work: 0 };
  const empty = makeRow(0, null, null);
  const all = [empty];
  const longer = new Map<number, Row>();
  const classCount = classes.length;
  let ids = 0;

  function forget(): void {
    for (const row of all) row.mirror = row.cuts = row.standings = null;
    all.length = 1;
    longer.clear();
  }

  function append(row: Row, car: CarClass): Row {
    const key = row.id * classCount + car.index;
    let made = longer.get(key);
    if (made) return made;
    if (all.length >= mostRows) forget();
    longer.set(key, (made = makeRow(++ids, row, car)));
    all.push(made);
    counter.work += 10;
    return made;
  }

  function appendLastFirst(to: Row, row: Row, count: number): Row {
    counter.work += count;
    for (let left = count; left > 0; left--, row = row.rest) to = append(to, row.last);
    return to;
  }

  const mirrorOf = (row: Row): Row => (row.mirror ??= appendLastFirst(empty, row, row.count));

  function gather(ahead: Row, onTrack: Row, heading: End): Row {
    if (ahead.count === 0) return heading === LEFT ? mirrorOf(onTrack) : onTrack;
    return appendLastFirst(ahead, heading === LEFT ? onTrack : mirrorOf(onTrack), onTrack.count);
  }

  function cutOf(beside: Row, side: End, count: number): Row {
    const cuts = (beside.cuts ??= []);
    const known = cuts[2 * count + side];
    if (known) return known;
    const outermostFirst = appendLastFirst(empty, beside, count);
    return (cuts[2 * count + side] = side === LEFT ? outermostFirst : mirrorOf(outermostFirst));
  }

  const rowOf = (cars: readonly CarClass[]): Row => cars.reduce(append, empty);
  return { counter, empty, all, append, rowOf, gather, cutOf };
}
