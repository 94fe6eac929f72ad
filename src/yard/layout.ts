import type { CarLooks } from './car-looks';
import type { Scale } from './convert';
import type { Millimetres } from './length';

/** Track and car ids are unique within their layout. */
export type TrackId = string;
export type CarId = string;

export interface Track {
  id: TrackId;
  name: string;
  length: Millimetres;
  connected: boolean;
}

export interface Car extends CarLooks {
  id: CarId;
  label: string;
  length: Millimetres;
  clearance: Millimetres;
  /** What an imported roster called the car, where that was too long for a label. */
  fullName?: string;
  note?: string;
}

/** Never changed in place: look-ups and replays are cached by identity. */
export interface Layout {
  id: string;
  name: string;
  locoLength: Millimetres;
  leadLength: Millimetres;
  /** The yard tracks, without the lead. */
  tracks: readonly Track[];
  cars: readonly Car[];
  /** The scale last used to convert a prototype length. */
  scale?: Scale;
  createdAt: string;
  updatedAt: string;
}

/** A fresh id and the time as an ISO string, passed in so that the rules stay pure. */
export interface Stamp {
  id: string;
  now: string;
}

const indexes = new WeakMap<readonly object[], Map<string, object>>();

function indexOf<Item extends { id: string }>(items: readonly Item[]): Map<string, Item> {
  let index = indexes.get(items);
  if (!index) indexes.set(items, (index = new Map(items.map((item) => [item.id, item]))));
  return index as Map<string, Item>;
}

function byId<Item>(index: Map<string, Item>, id: string): Item {
  const item = index.get(id);
  if (!item) throw new Error(`The layout has nothing with the id ${id}`);
  return item;
}

export const carOf = (layout: Layout, id: CarId): Car => byId(indexOf(layout.cars), id);
export const trackOf = (layout: Layout, id: TrackId): Track => byId(indexOf(layout.tracks), id);
export const hasTrack = (layout: Layout, id: TrackId): boolean => indexOf(layout.tracks).has(id);

/** A track as it is first added, with its length as a number or still as typed. */
export const newTrack = <Length>(id: TrackId, name: string, length: Length) => ({
  id,
  name,
  length,
  connected: true,
});

/** The track length that a car takes up. */
export const spaceFor = (car: Car): Millimetres => car.length + car.clearance;

export function lengthOfCars(layout: Layout, carIds: readonly CarId[]): Millimetres {
  const cars = indexOf(layout.cars);
  let total = 0;
  for (const id of carIds) total += spaceFor(byId(cars, id));
  return total;
}
