import { NO_TARGET, type Model } from './model';

/** What the cars on one place prove about the moves still to come. Each term sums over places. */
export interface Terms {
  /** Couplings that must be parted. Every move parts exactly one. */
  parts: number;
  pulls: number;
  /** 1 when cars must still be pushed here. */
  pushes: number;
  /** Cars that cannot stay where they stand. */
  leavers: number;
  /** Cars that must still come here. */
  missing: number;
}

const UNKNOWN = -1e9;

/** Whether the cars from `first` to `last` could stand together, the car at index i in position i + shift. */
function fitsOrders(
  model: Model,
  cars: string,
  first: number,
  last: number,
  target: number,
  shift: number,
): boolean {
  const { orders } = model.places[target]!;
  for (let index = first; index <= last; index++) {
    const { order } = model.kinds[cars.charCodeAt(index)]!;
    const position = index + shift;
    if (position < 1 || (order ? order !== position : orders.has(position))) return false;
  }
  return true;
}

/** How many cars cannot stay against the buffer for good, and how many must still come in front of the rest. */
function settle(model: Model, track: number, cars: string): { leavers: number; missing: number } {
  const place = model.places[track]!;
  const last = cars.length - 1;
  // A track that was shortened under its cars may stay overfull.
  let room = Math.max(place.capacity, place.startLength) - place.wantedLength;
  let wanted = place.wanted;
  let freeCars = model.freeCars;
  let missing = Math.max(wanted, place.lastOrder);
  let shift = UNKNOWN;
  let index = last;
  for (; index >= 0; index--) {
    const { length, target, order } = model.kinds[cars.charCodeAt(index)]!;
    if (target === track) wanted--;
    else if (target !== NO_TARGET) break;
    else {
      room -= length;
      freeCars--;
    }
    const isFirstOrder = order > 0 && shift === UNKNOWN;
    if (isFirstOrder) shift = order - index;
    if (isFirstOrder && order < place.lastOrder) break;
    if (
      shift !== UNKNOWN &&
      !fitsOrders(model, cars, index, isFirstOrder ? last : index, track, shift)
    )
      break;
    const ahead = shift === UNKNOWN ? Math.max(wanted, place.lastOrder) : index + shift - 1;
    const fillers = ahead - wanted;
    if (fillers < 0 || fillers > freeCars || room < (fillers && fillers * model.shortestFree))
      break;
    missing = ahead;
  }
  return { leavers: index + 1, missing };
}

/** The fewest runs that could each stand unbroken in a finished yard, and be no longer than `room`. */
function countRuns(model: Model, cars: string, room: number): number {
  let runs = 0;
  for (let index = 0; index < cars.length; runs++) {
    const first = index;
    let length = 0;
    let target = NO_TARGET;
    let shift = UNKNOWN;
    for (; index < cars.length; index++) {
      const kind = model.kinds[cars.charCodeAt(index)]!;
      length += kind.length;
      if (index > first && length > room) break;
      if (target === NO_TARGET) target = kind.target;
      else if (kind.target !== NO_TARGET && kind.target !== target) break;
      const isFirstOrder = kind.order > 0 && shift === UNKNOWN;
      if (isFirstOrder) shift = kind.order - index;
      if (
        shift !== UNKNOWN &&
        !fitsOrders(model, cars, isFirstOrder ? first : index, index, target, shift)
      )
        break;
    }
  }
  return runs;
}

export function termsOf(model: Model, place: number, cars: string): Terms {
  if (place === model.lead) {
    let first = 0;
    while (first < cars.length && model.kinds[cars.charCodeAt(first)]!.target === NO_TARGET)
      first++;
    return {
      parts: countRuns(model, cars.slice(first), Infinity),
      pulls: 0,
      pushes: 0,
      leavers: cars.length - first,
      missing: 0,
    };
  }
  const { leavers, missing } = settle(model, place, cars);
  let pulls = 0;
  let load = Infinity;
  for (let index = 0; index < leavers; index++) {
    const { length } = model.kinds[cars.charCodeAt(index)]!;
    if ((load += length) <= model.leadRoom) continue;
    pulls++;
    load = length;
  }
  const parts = countRuns(model, cars.slice(0, leavers), model.leadRoom);
  return { parts, pulls, pushes: missing > 0 ? 1 : 0, leavers, missing };
}

/** Never more than the moves that are really needed. */
export const boundOf = (model: Model, parts: number, pulls: number, pushes: number): number =>
  Math.max(parts, model.lead < 0 ? pushes : pulls + pushes);
