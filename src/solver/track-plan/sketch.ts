import { endsSlice } from '../searches/slices';
import { NONE, RIGHT, type End, type Place, type Yard } from './yard';

/**
 * The yard with the locomotive and only one or two cars, all as short as the shortest. Whatever the
 * real train does can be done here, in as many moves, so distances here are lower bounds there.
 *
 * A car's spot is its track's index, or the number of tracks plus its side of the locomotive. A node
 * is the cars' spots, the locomotive's track and its heading. An edge advances it by one track.
 */
export interface Sketch {
  size: number;
  /** `isSwapped` says that both cars are at one spot, the first on the right. */
  nodeOf(first: number, second: number, isSwapped: boolean, place: number, heading: End): number;
  /** Whether the train fits its track there, so that it can turn back along any other. */
  fits: Uint8Array;
  /** The edges into each node, as linked lists that end with 0. */
  firstEdge: Int32Array;
  nextEdge: number[];
  /** Twice the node that each edge comes from, plus 1 if it takes a move of its own. */
  sources: number[];
}

export function* makeSketch(yard: Yard, cars: 1 | 2): Generator<void, Sketch> {
  const { places, classes, locoLength } = yard;
  const tracks = places.length;
  const spots = tracks + 2;
  const wanted = classes.filter(({ track }) => track !== NONE);
  const carLength = wanted.reduce((least, { length }) => Math.min(least, length), Infinity);
  const size = (cars === 2 ? 2 * spots : 1) * spots * 2 * tracks;
  const fits = new Uint8Array(size);
  const firstEdge = new Int32Array(size);
  const nextEdge = [0];
  const sources = [0];
  const counter = { work: 0 };

  const nodeOf: Sketch['nodeOf'] = (first, second, isSwapped, place, heading) => {
    const others = second === NONE ? 0 : isSwapped ? spots + second : second;
    return ((others * spots + first) * tracks + place) * 2 + heading;
  };
  const holds = ({ length }: Place, first: number, second: number): boolean =>
    locoLength + (first >= tracks ? carLength : 0) + (second >= tracks ? carLength : 0) <= length;

  /**
   * Adds the edges from `source` that pass from one track to the next. A train that is too long for
   * the next can only turn back the way it came, which is an edge too.
   */
  function advance(
    source: number,
    [first, second, isSwapped]: [number, number, boolean],
    from: Place,
    to: Place,
    heading: End,
  ): void {
    const [behind, ahead] = [tracks + 1 - heading, tracks + heading];
    const hauled = Number(first === behind) + Number(second === behind);
    const most = from.keepClear ? 0 : Math.min(hauled, Math.floor(from.length / carLength));
    const isFirstLast = (heading === RIGHT) !== isSwapped;
    for (let count = 0; count <= most; count++) {
      let a = first === to.index ? ahead : first;
      let b = second === to.index ? ahead : second;
      if (first === behind && count > 0 && (count === hauled || isFirstLast)) a = from.index;
      if (second === behind && count > 0 && (count === hauled || !isFirstLast)) b = from.index;
      const isFirstOnRight =
        first === second ? isSwapped : (first === to.index) === (heading === RIGHT);
      const swapped = a === b && isFirstOnRight;
      const node = nodeOf(a, b, swapped, to.index, heading);
      nextEdge.push(firstEdge[node]!);
      firstEdge[node] = sources.push(source) - 1;
      if (count === 0 && source % 2 === 0 && !holds(to, a, b))
        advance(source + 1, [a, b, swapped], to, from, 1 - heading);
      counter.work += 10;
    }
  }

  function addNodes(first: number, second: number, isSwapped: boolean): void {
    const arrangement: [number, number, boolean] = [first, second, isSwapped];
    for (const place of places) {
      if (first === place.index || second === place.index) continue;
      const isHeld = holds(place, first, second);
      for (let heading = 0; heading < 2; heading++) {
        const node = nodeOf(first, second, isSwapped, place.index, heading);
        if (isHeld) fits[node] = 1;
        for (const next of place.joined[heading]!)
          advance(2 * node, arrangement, place, next, heading);
      }
    }
  }

  for (let first = 0; first < spots; first++) {
    if (cars === 1) addNodes(first, NONE, false);
    else addNodes(first, first, true);
    for (let second = 0; cars === 2 && second < spots; second++) addNodes(first, second, false);
    if (endsSlice(counter)) yield;
  }
  return { size, nodeOf, fits, firstEdge, nextEdge, sources };
}

/** The fewest moves from each node to a goal, when the first sets off on the node's heading. */
export type Distances = Uint8Array;
export const NEVER = 255;

/** Breadth first from the goals. Driving on is free, and turning back costs a move. */
export function findDistances(sketch: Sketch, goals: number[]): Distances {
  const { size, fits, firstEdge, nextEdge, sources } = sketch;
  const distances = new Uint8Array(size).fill(NEVER);
  const isReached = new Uint8Array(size);
  /** Nodes where a move may end, and nodes whose next edge is a move of its own. */
  let arrivals = goals.filter((node) => fits[node]);
  let departures: number[] = [];
  for (let moves = 1; arrivals.length + departures.length > 0; moves++) {
    const distance = moves < NEVER ? moves : NEVER - 1;
    const turns: number[] = [];
    const returns: number[] = [];
    while (arrivals.length + departures.length > 0) {
      for (let index = departures.length - 1; index >= 0; index--) {
        const node = departures[index]!;
        if (distances[node] !== NEVER) continue;
        distances[node] = distance;
        arrivals.push(node);
        if (fits[node]) turns.push(node ^ 1);
      }
      departures = [];
      for (let index = arrivals.length - 1; index >= 0; index--) {
        const node = arrivals[index]!;
        if (isReached[node]) continue;
        isReached[node] = 1;
        for (let edge = firstEdge[node]!; edge > 0; edge = nextEdge[edge]!) {
          const source = sources[edge]!;
          (source & 1 ? returns : departures).push(source >> 1);
        }
      }
      arrivals = [];
    }
    arrivals = turns;
    departures = returns;
  }
  return distances;
}
