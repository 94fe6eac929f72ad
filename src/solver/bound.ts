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

/** The index of the first of the cars that could stay against the buffer for good. */
function firstStayer(model: Model, track: number, cars: string): number {
  const place = model.places[track]!;
  const last = cars.length - 1;
  let room = place.capacity - place.wantedLength;
  let gapsUnfilled = place.lastOrder - place.wanted;
  let shift = UNKNOWN;
  for (let index = last; index >= 0; index--) {
    const { length, target, order } = model.kinds[cars.charCodeAt(index)]!;
    if (target === NO_TARGET) room -= length;
    else if (target !== track) return index + 1;
    else if (!order) gapsUnfilled++;
    if (room < 0) return index + 1;
    const isFirstOrder = order > 0 && shift === UNKNOWN;
    if (isFirstOrder) shift = order - index;
    if (shift === UNKNOWN) {
      // These cars all stand behind the ordered ones, so others must fill any gaps in the order.
      const isTooMany = place.lastOrder + last - index + 1 > place.wanted + model.freeCars;
      if (isTooMany || (gapsUnfilled > 0 && gapsUnfilled * model.shortestFree > room))
        return index + 1;
    } else if (last + shift < Math.max(place.lastOrder, place.wanted)) return index + 1;
    else if (!fitsOrders(model, cars, index, isFirstOrder ? last : index, track, shift))
      return index + 1;
  }
  return 0;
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
    };
  }
  const leavers = firstStayer(model, place, cars);
  let pulls = 0;
  let load = Infinity;
  let settled = 0;
  for (let index = 0; index < cars.length; index++) {
    const { length, target } = model.kinds[cars.charCodeAt(index)]!;
    if (index >= leavers) settled += target === place ? 1 : 0;
    else if ((load += length) > model.leadRoom) {
      pulls++;
      load = length;
    }
  }
  const pushes = settled < model.places[place]!.wanted ? 1 : 0;
  return {
    parts: countRuns(model, cars.slice(0, leavers), model.leadRoom),
    pulls,
    pushes,
    leavers,
  };
}

/** Never more than the moves that are really needed. */
export const boundOf = (model: Model, parts: number, pulls: number, pushes: number): number =>
  Math.max(parts, model.lead < 0 ? pushes : pulls + pushes);
