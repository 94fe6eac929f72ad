import { endsSlice } from '../searches/slices';
import { NONE, type End, type Place, type Yard } from './yard';

/**
 * The yard with the locomotive and just one car, as short as the shortest. Whatever the real train
 * does with a car can be done here in as many moves, so distances here are lower bounds there.
 *
 * The car's spot is its track's index, or the number of tracks plus its side of the locomotive. A
 * node is that spot, the locomotive's track and its heading. An edge advances it by one track.
 */
export interface Sketch {
  spots: number;
  size: number;
  nodeOf(spot: number, place: Place, heading: End): number;
  /** Whether the train fits its track there, so that it can turn back along any other. */
  fits: number[];
  /** For each node, the edges into it: twice where each comes from, plus 1 if it takes a move. */
  sources: number[][];
}

const NO_EDGES: number[] = [];

export function* makeSketch(yard: Yard, ignoresLengths = false): Generator<void, Sketch> {
  const { places, classes } = yard;
  const tracks = places.length;
  const spots = tracks + 2;
  const size = spots * 2 * tracks;
  const wanted = classes.filter(({ track }) => track !== NONE);
  const carLength = ignoresLengths ? 0 : Math.min(...wanted.map(({ length }) => length));
  const locoLength = ignoresLengths ? 0 : yard.locoLength;
  const fits = new Array<number>(size).fill(0);
  const sources = new Array<number[]>(size).fill(NO_EDGES);
  const counter = { work: 0 };

  const nodeOf = (spot: number, place: Place, heading: End): number =>
    (spot * tracks + place.index) * 2 + heading;
  const holds = ({ length }: Place, spot: number): boolean =>
    locoLength + (spot >= tracks ? carLength : 0) <= length;

  function addEdge(source: number, node: number): void {
    if (sources[node] === NO_EDGES) sources[node] = [source];
    else sources[node]!.push(source);
  }

  /** A train that is too long for the next track can only turn back the way that it came. */
  function advance(source: number, spot: number, from: Place, to: Place, heading: End): void {
    if (spot === tracks + 1 - heading && !from.keepClear && carLength <= from.length)
      addEdge(source, nodeOf(from.index, to, heading));
    const next = spot === to.index ? tracks + heading : spot;
    addEdge(source, nodeOf(next, to, heading));
    if (source % 2 === 0 && !holds(to, next)) advance(source + 1, next, to, from, 1 - heading);
    counter.work += 6;
  }

  for (let spot = 0; spot < spots; spot++) {
    for (const place of places) {
      for (let heading = 0; heading < 2 && spot !== place.index; heading++) {
        const node = nodeOf(spot, place, heading);
        fits[node] = Number(holds(place, spot));
        for (const next of place.joined[heading]!) advance(2 * node, spot, place, next, heading);
      }
    }
    if (endsSlice(counter)) yield;
  }
  return { spots, size, nodeOf, fits, sources };
}

/** The fewest moves from each node to a goal, when the first sets off on the node's heading. */
export type Distances = Uint8Array;
export const NEVER = 255;
const STEPS_A_SLICE = 2000;

/**
 * Breadth first from the goals. Driving on is free, and turning back costs a move. `goals` lists the
 * nodes where a move may end, by the number of moves that are then left.
 */
export function* findDistances(
  sketch: Sketch,
  goals: (number[] | undefined)[],
): Generator<void, Distances> {
  const { size, fits, sources } = sketch;
  const distances = new Uint8Array(size).fill(NEVER);
  const isReached = new Uint8Array(size);
  // Twice a node where the train arrives, or that plus 1 for a node that it sets off from.
  let pending: number[] = [];
  let count = 0;
  let steps = 0;
  for (let left = 0; count > 0 || left < goals.length; left++) {
    const distance = left < NEVER - 1 ? left + 1 : NEVER - 1;
    const later: number[] = [];
    for (const node of goals[left] ?? []) if (fits[node]) pending[count++] = 2 * node;
    while (count > 0) {
      if (++steps === STEPS_A_SLICE) {
        steps = 0;
        yield;
      }
      const entry = pending[--count]!;
      const node = entry >> 1;
      if (entry & 1) {
        if (distances[node] !== NEVER) continue;
        distances[node] = distance;
        if (fits[node]) later[later.length] = 2 * (node ^ 1);
      }
      if (isReached[node]) continue;
      isReached[node] = 1;
      const edges = sources[node]!;
      for (let index = edges.length - 1; index >= 0; index--) {
        const source = edges[index]!;
        if (source & 1) later[later.length] = source;
        else pending[count++] = source + 1;
      }
    }
    pending = later;
    count = later.length;
  }
  return distances;
}
