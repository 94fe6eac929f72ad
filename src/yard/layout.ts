import type { CarKind, CarLooks } from './car-looks';
import type { Scale } from './convert';
import type { Millimetres } from './length';

/** Track and car ids are unique within their layout. */
export type TrackId = string;
export type CarId = string;

/** As stored. A flipped layout is drawn and spoken of the other way round: see `asSeen`. */
export type Side = 'left' | 'right';

/** A place on a track that takes one car, such as "Door 1". */
export interface Spot {
  id: string;
  name: string;
}

export interface Track {
  id: TrackId;
  name: string;
  length: Millimetres;
  /** To the lead. On a track plan the joins say it instead. */
  connected: boolean;
  /** On a track plan: it may be run over and stopped on, but no car may be left there. */
  keepClear?: true;
  /** On a track plan: how far down it is drawn, from 0. Without one, the drawing chooses. */
  row?: number;
  /** In the order in which a state lists the track's cars. */
  spots?: readonly Spot[];
  /** The kinds of car that a deal may send here, or any kind without it. No rule depends on it. */
  takes?: readonly CarKind[];
}

/** A train can pass between the right end of `left` and the left end of `right`. */
export interface Join {
  left: TrackId;
  right: TrackId;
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
  /** 0 on a track plan, which has no lead. */
  leadLength: Millimetres;
  /** The yard tracks, without the lead. */
  tracks: readonly Track[];
  /** Only a track plan has these, even if it is an empty list. */
  joins?: readonly Join[];
  /** The user stands on the far side. No stored left or right changes with this. */
  isFlipped?: true;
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

export const isTrackPlan = (layout: Layout): boolean => layout.joins !== undefined;

export const opposite = (side: Side): Side => (side === 'left' ? 'right' : 'left');

/** A stored side as the user sees it, or the other way about. */
export const asSeen = (layout: Pick<Layout, 'isFlipped'>, side: Side): Side =>
  layout.isFlipped ? opposite(side) : side;

/** Turns a list from left to right as it is stored into one as it is seen, and back again. */
export const turnedAsSeen = <Item>(layout: Layout, items: readonly Item[]): Item[] =>
  layout.isFlipped ? [...items].reverse() : [...items];

/** On a track plan the locomotive stands among the cars, under an id that no car can have. */
export const LOCO: CarId = '(loco)';

export const withoutLoco = (ids: readonly CarId[]): CarId[] => ids.filter((id) => id !== LOCO);

export const carOf = (layout: Layout, id: CarId): Car =>
  id === LOCO
    ? { id, label: 'Locomotive', length: layout.locoLength, clearance: 0 }
    : byId(indexOf(layout.cars), id);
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
  for (const id of carIds) total += id === LOCO ? layout.locoLength : spaceFor(byId(cars, id));
  return total;
}
