import { groupBy } from '@/yard/group-by';
import type { Car, Track } from '@/yard/layout';
import { isInReach, placesOf } from '@/yard/rules';
import { placedCars, type Yard, type YardState } from '@/yard/state';
import type { Service } from './berths';
import { idsOf, isCaboose } from './dealer';
import type { Dice } from './dice';
import { makeRooms, tracksFor, type Rooms } from './rooms';
import { carsAt, sidingsOf } from './station';

/** A layout's cars, as a local freight finds them. */
export interface Stock {
  /** On the train's own tracks, or with the locomotive. From the train's front. */
  aboard: Car[];
  /** On the other sidings, in the order in which they stand. */
  standing: Map<Car, Track>;
  /** Out of the yard. */
  away: Car[];
  /** The cars out of reach. */
  stored: YardState;
}

export const isFreight = (car: Car): boolean => !isCaboose(car) && car.kind !== 'coach';

export function stateOf(homes: Map<Car, Track>): YardState {
  const byTrack = groupBy([...homes.keys()], (car) => homes.get(car)!.id);
  return Object.fromEntries([...byTrack].map(([trackId, cars]) => [trackId, idsOf(cars)]));
}

/** Finds a car an industry with room for it, and notes that in `homes`. */
export function house(
  car: Car,
  industries: Track[],
  rooms: Rooms,
  homes: Map<Car, Track>,
  dice: Dice,
): boolean {
  const track = dice.pick(tracksFor(car, industries).filter((each) => rooms.fits(each, car)));
  if (!track) return false;
  rooms.add(track, car);
  homes.set(car, track);
  return true;
}

export function stockOf(yard: Yard, { arrival, departure }: Service): Stock {
  const { layout, state } = yard;
  const sidings = sidingsOf(layout).filter(
    (each) => each !== arrival.track && each !== departure.track,
  );
  const others = placesOf(layout).filter((id) => !sidings.some((track) => track.id === id));
  const aboard = others.filter((id) => isInReach(layout, id)).flatMap((id) => carsAt(yard, id));
  const placed = new Set(placedCars(state));
  return {
    aboard: arrival.front === 'left' ? aboard : aboard.reverse(),
    standing: new Map(
      sidings.flatMap((track) => carsAt(yard, track.id).map((car) => [car, track] as const)),
    ),
    away: layout.cars.filter(({ id }) => !placed.has(id)),
    stored: Object.fromEntries(
      others.filter((id) => !isInReach(layout, id)).map((id) => [id, idsOf(carsAt(yard, id))]),
    ),
  };
}

/**
 * Where cars may be placed afresh: takes the train and the cabooses away, and sees that there are so
 * many cars to bring and to pick up.
 */
export function restaged(
  { layout }: Yard,
  stock: Stock,
  industries: Track[],
  [setOuts, pickUps]: [number, number],
  dice: Dice,
): Stock {
  const standing = new Map([...stock.standing].filter(([car]) => !isCaboose(car)));
  const away = dice.shuffle(layout.cars.filter((car) => !standing.has(car)));
  const spare = away.filter(isFreight);
  const ready = dice.shuffle([...standing.keys()].filter(isFreight));
  while (spare.length < setOuts && ready.length > pickUps) {
    const car = ready.pop()!;
    standing.delete(car);
    spare.push(car);
    away.push(car);
  }
  const rooms = makeRooms(layout, stateOf(standing));
  for (const car of spare.slice(1))
    if (ready.length < pickUps && house(car, industries, rooms, standing, dice)) ready.push(car);
  return { aboard: [], standing, away: away.filter((car) => !standing.has(car)), stored: {} };
}
