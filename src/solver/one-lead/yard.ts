import { carOf, spaceFor, type CarId, type TrackId } from '@/yard/layout';
import type { Millimetres } from '@/yard/length';
import { LEAD, leadUseOf } from '@/yard/one-lead/places';
import { carsOn, usedLength } from '@/yard/state';
import type { Job, Target } from '@/yard/target';
import { scramble } from '../searches/random';

export const NO_TARGET = -1;

/** Cars of equal length and target are interchangeable, and are one class. */
export interface CarClass {
  length: Millimetres;
  /** The index of a place, or `NO_TARGET` for a free car. */
  target: number;
  /** 0 is no order. */
  order: number;
  hash: number;
}

/** A track or the lead, with what must end on it. */
export interface Place {
  id: TrackId;
  index: number;
  capacity: Millimetres;
  /** Its cars at the start, from the buffer or the locomotive outwards. */
  start: CarClass[];
  wanted: number;
  wantedLength: Millimetres;
  /** Whether an order claims the position with this index. */
  isClaimed: boolean[];
  lastOrder: number;
  /** The most free cars that could end here, by count and by length. */
  spareCars: number;
  spareLength: Millimetres;
}

/** A job, reduced to what can change and what matters. */
export interface Yard {
  /** The connected tracks, then the lead. */
  places: Place[];
  lead: Place;
  holdOnLead: boolean;
  carCount: number;
  freeCars: number;
  /** The length that no car takes up, on all the places where cars may stand. */
  room: Millimetres;
  shortestCar: Millimetres;
  meanCar: Millimetres;
  longestPush: Millimetres;
  /** What stays empty, at best, of as much room as the index. Longer stretches are taken to fill. */
  wastes: Millimetres[];
  /** The least length of as many free cars as the index. */
  fillerLengths: Millimetres[];
}

/** Waste only steers the beams, so it is worked out for no more than this. */
const MOST_SIZES = 8;
const LONGEST_STRETCH = 1000;

export const sum = (numbers: readonly number[]): number => numbers.reduce((a, b) => a + b, 0);
export const lengthOf = (cars: readonly CarClass[]): Millimetres =>
  cars.reduce((total, { length }) => total + length, 0);
export const gapsOf = ({ lastOrder, wanted }: Place): number => Math.max(0, lastOrder - wanted);

function findWastes(lengths: readonly Millimetres[]): Millimetres[] {
  const sizes = [...new Set(lengths)].sort((a, b) => a - b).slice(0, MOST_SIZES);
  const longest = Math.min(LONGEST_STRETCH, 4 * (sizes[sizes.length - 1] ?? 0));
  const wastes = [0];
  for (let room = 1; room <= longest; room++) {
    let waste = room;
    for (const size of sizes) if (size <= room) waste = Math.min(waste, wastes[room - size]!);
    wastes.push(waste);
  }
  return wastes;
}

function makePlace(id: TrackId, index: number, capacity: number, used: number): Place {
  return {
    id,
    index,
    capacity,
    start: [],
    wanted: 0,
    wantedLength: 0,
    isClaimed: [],
    lastOrder: 0,
    spareCars: 0,
    // A track that was shortened under its cars may stay overfull.
    spareLength: Math.max(capacity, used),
  };
}

function addTarget(place: Place, length: Millimetres, { order }: Target): void {
  place.wanted++;
  place.wantedLength += length;
  place.spareLength -= length;
  if (!order) return;
  place.isClaimed[order] = true;
  place.lastOrder = Math.max(place.lastOrder, order);
}

/** Leaves out disconnected tracks, where nothing can change. Pauses after each track. */
export function* reduceJob({ layout, rules, state, targets }: Job): Generator<void, Yard> {
  const { holdOnLead } = rules;
  const leadRoom = layout.leadLength - leadUseOf(layout, rules, holdOnLead ? {} : state);
  const places = [
    ...layout.tracks.filter(({ connected }) => connected),
    { id: LEAD, length: leadRoom },
  ].map(({ id, length }, index) => makePlace(id, index, length, usedLength(layout, state, id)));
  const lead = places[places.length - 1]!;
  const standings = holdOnLead ? places : places.slice(0, -1);
  yield;

  const placeOf = new Map<TrackId | undefined, Place>(places.map((place) => [place.id, place]));
  const targetOf = new Map<CarId, Target>();
  for (const target of targets) {
    const home = placeOf.get(target.trackId);
    if (home) addTarget(home, spaceFor(carOf(layout, target.carId)), target);
    targetOf.set(target.carId, target);
  }

  const classes = new Map<string, CarClass>();
  function classOf(carId: CarId): CarClass {
    const length = spaceFor(carOf(layout, carId));
    const target = placeOf.get(targetOf.get(carId)?.trackId)?.index ?? NO_TARGET;
    const order = targetOf.get(carId)?.order ?? 0;
    const key = `${length} ${target} ${order}`;
    if (!classes.has(key))
      classes.set(key, { length, target, order, hash: scramble(classes.size + 1) });
    return classes.get(key)!;
  }
  for (const place of standings) {
    place.start = carsOn(state, place.id).map(classOf);
    if (place !== lead) place.start.reverse();
    if (place.start.length > 0) yield;
  }

  const cars = places.flatMap(({ start }) => start);
  const lengths = cars.map(({ length }) => length);
  const free = cars.filter(({ target }) => target === NO_TARGET).map(({ length }) => length);
  const fillerLengths = [0];
  free
    .sort((a, b) => a - b)
    .forEach((length, at) => fillerLengths.push(fillerLengths[at]! + length));
  yield;
  const allGaps = sum(places.map(gapsOf));
  for (const place of standings) place.spareCars = free.length - allGaps + gapsOf(place);
  return {
    places,
    lead,
    holdOnLead,
    carCount: cars.length,
    freeCars: free.length,
    room: sum(standings.map(({ capacity }) => capacity)) - sum(lengths),
    shortestCar: Math.min(...lengths),
    meanCar: sum(lengths) / cars.length,
    longestPush: Math.max(1, lead.spareLength),
    fillerLengths,
    wastes: findWastes(lengths),
  };
}
