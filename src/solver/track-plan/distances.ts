import { carsOn } from '@/yard/state';
import { endsSlice } from '../searches/slices';
import { findDistances, makeSketch, NEVER, type Distances, type Sketch } from './sketch';
import { findSettledAtBuffer, visitsOwed } from './standing';
import { LEFT, NONE, RIGHT, type Place, type Yard } from './yard';

/** Tables for one car at a time, by the track that it must end on. */
export interface SingleCars {
  /** A node is the car's spot times this, plus twice the locomotive's track, plus its heading. */
  stride: number;
  size: number;
  /**
   * Lower bounds, which a large yard has for only some tracks. Each has a layer of `size` nodes for
   * each mix of visits that the locomotive owes to dead ends, and must make on its way.
   */
  toFinish: (Distances | undefined)[];
  /**
   * A guess at the moves beyond the first that it takes to leave a car there. Its two spots are the
   * locomotive's left and right.
   */
  toDeliver: number[][];
  /** The same, with a lower bound for the cars of just this track. */
  focusOn(track: number): Generator<void, SingleCars>;
}

/** The nodes of all the tables in `toFinish` together, with one layer each and with several. */
const MOST_NODES = 200_000;
const MOST_LAYERED_NODES = 80_000;
const MOST_LAYERS = 255;
/** What a delivery that cannot be made counts for. */
const FAR = 20;

/** The nodes where a car has reached its track, and the locomotive one of the `endings`. */
export function goalsOf({ spots, nodeOf }: Sketch, track: Place, endings: Place[]): number[] {
  return endings.flatMap((ending) => {
    const inTrain = [LEFT, RIGHT].filter((side) => side !== ending.front);
    const finalSpots = ending === track ? inTrain.map((side) => spots - 2 + side) : [track.index];
    return finalSpots.flatMap((spot) => [LEFT, RIGHT].map((way) => nodeOf(spot, ending, way)));
  });
}

/** Gives layers to the dead ends that are owed visits now, while they last. Returns those dead ends. */
function shareLayers(yard: Yard, { fits, nodeOf }: Sketch, mostLayers: number): Place[] {
  const { job, places, classOf, terminus } = yard;
  let layers = 1;
  return places.filter((place) => {
    const holdsTrain = fits[nodeOf(places.length, place, LEFT)];
    if (place.buffer === NONE || place === terminus || !holdsTrain) return false;
    const cars = carsOn(job.state, place.id).flatMap((id) => classOf.get(id) ?? []);
    const owed = visitsOwed(findSettledAtBuffer(place, cars), cars.length);
    place.mostVisits = Math.min(owed, Math.floor(mostLayers / layers) - 1);
    place.layersAVisit = layers;
    layers *= place.mostVisits + 1;
    return place.mostVisits > 0;
  });
}

/** In a layer where a dead end is owed a visit, arriving there leads on to the layer with one less. */
function* measureLayers(
  sketch: Sketch,
  goals: number[],
  deadEnds: Place[],
): Generator<void, Distances> {
  const { spots, size, nodeOf } = sketch;
  const layers = deadEnds.reduce((count, { mostVisits }) => count * (mostVisits + 1), 1);
  const table = new Uint8Array(layers * size);
  const counter = { work: 0 };
  table.set(yield* findDistances(sketch, [goals]));
  for (let layer = 1; layer < layers; layer++) {
    const arrivals: number[][] = [];
    for (const place of deadEnds) {
      const { buffer, mostVisits, layersAVisit } = place;
      if (Math.floor(layer / layersAVisit) % (mostVisits + 1) === 0) continue;
      const below = (layer - layersAVisit) * size;
      for (let spot = 0; spot < spots; spot++) {
        const node = nodeOf(spot, place, buffer);
        const left = below === 0 && goals.includes(node) ? 0 : table[below + (node ^ 1)]!;
        if (left !== NEVER) (arrivals[left] ??= []).push(node);
      }
    }
    table.set(yield* findDistances(sketch, arrivals), layer * size);
    if (endsSlice(counter, 3 * size)) yield;
  }
  return table;
}

export function* measureSingleCars(yard: Yard, hasLayers: boolean): Generator<void, SingleCars> {
  const { places, terminus } = yard;
  const stride = 2 * places.length;
  const size = (places.length + 2) * stride;
  const wanting = places.filter(({ targets }) => targets.length > 0);
  const sketch = yield* makeSketch(yard);
  const layers = Math.min(MOST_LAYERS, MOST_LAYERED_NODES / (size * wanting.length));
  const deadEnds = hasLayers && layers > 1 ? shareLayers(yard, sketch, layers) : [];
  const endings = places.filter(({ mayEnd }) => mayEnd);

  function* focusOn(track: number): Generator<void, SingleCars> {
    const toFinish: Distances[] = [];
    toFinish[track] =
      single.toFinish[track] ??
      (yield* measureLayers(sketch, goalsOf(sketch, places[track]!, endings), deadEnds));
    return { ...single, toFinish };
  }

  const single: SingleCars = { stride, size, toFinish: [], toDeliver: [], focusOn };
  for (const [rank, place] of wanting.entries()) {
    const goals = goalsOf(sketch, place, endings);
    if (rank * size < MOST_NODES)
      single.toFinish[place.index] = yield* measureLayers(sketch, goals, deadEnds);
    yield;
    const clear = places.filter((ending) => ending !== place || place === terminus);
    const distances = yield* findDistances(sketch, [goalsOf(sketch, place, clear)]);
    single.toDeliver[place.index] = Array.from(distances.subarray(-2 * stride), (moves) =>
      moves === NEVER ? FAR : moves - 1,
    );
    yield;
  }
  return single;
}
