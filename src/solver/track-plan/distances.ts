import type { WorkCounter } from '../searches/slices';
import { findDistances, makeSketch, NEVER, type Distances, type Sketch } from './sketch';
import { LEFT, NONE, RIGHT, type CarClass, type Place, type Yard } from './yard';

/** Tables for one car at a time, by the track that it must end on. */
export interface SingleCars {
  /** A node is a car's spot times this, plus twice the locomotive's track, plus its heading. */
  stride: number;
  /** Lower bounds. A large yard has them for only some tracks. */
  toFinish: (Distances | undefined)[];
  /**
   * A guess at the moves beyond the first that it takes to leave a car there, for a car on the
   * locomotive's left and then on its right, each laid out as above.
   */
  toDeliver: number[][];
}

/** The nodes of all the tables in `toFinish` together. */
const MOST_NODES = 200_000;
/** What a delivery that cannot be made counts for. */
const FAR = 20;

/** Where a car that has reached its track is, when the locomotive ends on `ending`. */
function finalSpots({ places }: Yard, track: number, ending: Place): number[] {
  if (track !== ending.index) return [track];
  return [LEFT, RIGHT].filter((side) => side !== ending.front).map((side) => places.length + side);
}

const bothHeadings = (node: number): number[] => [node, node + 1];

export function* measureSingleCars(yard: Yard): Generator<void, SingleCars> {
  const { places, terminus } = yard;
  const stride = 2 * places.length;
  const single: SingleCars = { stride, toFinish: [], toDeliver: [] };
  const wanting = places.filter(({ targets }) => targets.length > 0);
  if (wanting.length === 0) return single;
  const sketch = yield* makeSketch(yard, 1);

  function measure({ index }: Place, endings: Place[]): Distances {
    const goals = endings.flatMap((ending) =>
      finalSpots(yard, index, ending).flatMap((spot) =>
        bothHeadings(sketch.nodeOf(spot, NONE, false, ending.index, LEFT)),
      ),
    );
    return findDistances(sketch, goals);
  }

  const endings = places.filter(({ mayEnd }) => mayEnd);
  for (const [rank, place] of wanting.entries()) {
    if (rank * sketch.size < MOST_NODES) single.toFinish[place.index] = measure(place, endings);
    yield;
    const clear = places.filter((ending) => ending !== place || place === terminus);
    const inTrain = measure(place, clear).subarray(places.length * stride);
    single.toDeliver[place.index] = Array.from(inTrain, (moves) =>
      moves === NEVER ? FAR : moves - 1,
    );
    yield;
  }
  return single;
}

/** The table for two cars, of which the first is on the left when they are at one spot. */
export interface PairsOfCars {
  /** A node is the second car's spot times this, plus the first's node as a single car. */
  stride: number;
  tableOf(first: CarClass, second: CarClass): Distances;
}

export function* measurePairs(yard: Yard, counter: WorkCounter): Generator<void, PairsOfCars> {
  const sketch: Sketch = yield* makeSketch(yard, 2);
  const tables = new Map<string, Distances>();

  function tableOf(first: CarClass, second: CarClass): Distances {
    const isRanked = first.track === second.track && first.firstSlot >= 0 && second.firstSlot >= 0;
    const rise = isRanked ? Math.sign(second.firstSlot - first.firstSlot) : 0;
    const key = [first.track, second.track, rise].join();
    if (tables.has(key)) return tables.get(key)!;
    const goals: number[] = [];
    for (const ending of yard.places.filter(({ mayEnd }) => mayEnd)) {
      for (const a of finalSpots(yard, first.track, ending)) {
        for (const b of finalSpots(yard, second.track, ending)) {
          for (const isSwapped of a === b ? [false, true] : [false]) {
            if (rise === (isSwapped || a > b ? 1 : -1)) continue;
            goals.push(...bothHeadings(sketch.nodeOf(a, b, isSwapped, ending.index, LEFT)));
          }
        }
      }
    }
    counter.work += sketch.size;
    return tables.set(key, findDistances(sketch, goals)).get(key)!;
  }

  return { stride: sketch.nodeOf(0, 1, false, 0, LEFT), tableOf };
}
