import { groupBy } from '@/yard/group-by';
import { carOf, spaceFor, type CarId } from '@/yard/layout';
import type { Millimetres } from '@/yard/length';
import { LEAD, leadUseOf } from '@/yard/one-lead/places';
import { NO_WISH, wishesOf, type Wish } from '@/yard/one-lead/wishes';
import { carsOn, usedLength } from '@/yard/state';
import type { Job } from '@/yard/target';
import { scramble } from '../searches/random';
import { addWish, gapsOf, makePlace, rankOf, type Place } from './place';

export const NO_TARGET = -1;

/** Cars of equal length and target are interchangeable, and are one class. */
export interface CarClass extends Wish {
  length: Millimetres;
  /** The index of a place, or `NO_TARGET` for a free car. */
  target: number;
  rank: number;
  hash: number;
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

  const longestPush = Math.max(1, lead.spareLength);
  const byPlace = groupBy(targets, ({ trackId }) => trackId);
  const aims = new Map<CarId, { home: Place; wish: Wish }>();
  for (const home of places) {
    const wanted = byPlace.get(home.id) ?? [];
    wishesOf(layout, home.id, wanted).forEach((wish, at) => {
      const { carId } = wanted[at]!;
      addWish(home, spaceFor(carOf(layout, carId)), wish);
      aims.set(carId, { home, wish });
    });
  }

  const classes = new Map<string, CarClass>();
  function classOf(carId: CarId): CarClass {
    const length = spaceFor(carOf(layout, carId));
    const { home, wish = NO_WISH } = aims.get(carId) ?? {};
    const { order, height, turn } = wish;
    const target = home?.index ?? NO_TARGET;
    const key = `${length} ${target} ${order} ${height} ${turn?.series} ${turn?.first}`;
    if (!classes.has(key)) {
      const rank = home ? rankOf(home, wish) : 0;
      const hash = scramble(classes.size + 1);
      classes.set(key, { length, target, order, hash, height, turn, rank });
    }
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
  for (const place of standings)
    if (!place.isBlocked) place.spareCars = free.length - allGaps + gapsOf(place);
  return {
    places,
    lead,
    holdOnLead,
    carCount: cars.length,
    freeCars: free.length,
    room: sum(standings.map(({ capacity }) => capacity)) - sum(lengths),
    shortestCar: Math.min(...lengths),
    meanCar: sum(lengths) / cars.length,
    longestPush,
    fillerLengths,
    wastes: findWastes(lengths),
  };
}
