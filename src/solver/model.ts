import { carOf, LEAD, spaceFor, type TrackId } from '@/yard/layout';
import type { Millimetres } from '@/yard/length';
import { leadUseOf } from '@/yard/move';
import { carsOn } from '@/yard/state';
import type { Job } from '@/yard/target';

export const NO_TARGET = -1;

/** Cars of one kind are interchangeable. An order of 0 is no order. */
export interface Kind {
  length: Millimetres;
  target: number;
  order: number;
}

/** A track or the lead, with what must end on it. */
export interface Place {
  id: TrackId;
  capacity: Millimetres;
  /** Its cars at the start, one character each: the index of the car's kind. */
  start: string;
  startLength: Millimetres;
  wanted: number;
  wantedLength: Millimetres;
  orders: Set<number>;
  lastOrder: number;
}

export interface Model {
  kinds: Kind[];
  /** The connected tracks, then the lead when cars may wait on it. */
  places: Place[];
  /** The lead's index, or -1. */
  lead: number;
  leadRoom: Millimetres;
  carCount: number;
  freeCars: number;
  shortestFree: Millimetres;
}

/** Leaves out disconnected tracks, where nothing can change. */
export function makeModel({ layout, rules, state, targets }: Job): Model {
  const leadRoom = layout.leadLength - leadUseOf(layout, rules, {});
  const tracks = [
    ...layout.tracks.filter(({ connected }) => connected),
    ...(rules.holdOnLead ? [{ id: LEAD, length: leadRoom }] : []),
  ];
  const places = tracks.map(({ id, length }): Place => ({
    id,
    capacity: length,
    start: '',
    startLength: 0,
    wanted: 0,
    wantedLength: 0,
    orders: new Set(),
    lastOrder: 0,
  }));
  const lead = rules.holdOnLead ? places.length - 1 : -1;
  const model: Model = {
    kinds: [],
    places,
    lead,
    leadRoom,
    carCount: 0,
    freeCars: 0,
    shortestFree: Infinity,
  };
  const targetOf = new Map(targets.map((target) => [target.carId, target]));
  const indexOf = new Map<TrackId | undefined, number>(places.map(({ id }, index) => [id, index]));
  const codes = new Map<string, number>();
  for (const place of places) {
    for (const carId of carsOn(state, place.id)) {
      const length = spaceFor(carOf(layout, carId));
      const target = indexOf.get(targetOf.get(carId)?.trackId) ?? NO_TARGET;
      const order = targetOf.get(carId)?.order ?? 0;
      const key = `${length} ${target} ${order}`;
      if (!codes.has(key)) codes.set(key, model.kinds.push({ length, target, order }) - 1);
      place.start += String.fromCharCode(codes.get(key)!);
      place.startLength += length;
      model.carCount++;
      const home = places[target];
      if (home) {
        home.wanted++;
        home.wantedLength += length;
        home.lastOrder = Math.max(home.lastOrder, order);
        if (order) home.orders.add(order);
      } else {
        model.freeCars++;
        model.shortestFree = Math.min(model.shortestFree, length);
      }
    }
  }
  return model;
}
