import { groupBy } from '@/yard/group-by';
import { lengthOfCars, spaceFor, type Car, type CarId, type Track } from '@/yard/layout';
import { isInReach } from '@/yard/rules';
import type { Yard, YardState } from '@/yard/state';
import { anywhereOn, countedFrom, type Job, type Target } from '@/yard/target';
import { standAt, type Berth, type Service } from './berths';
import { idsOf, isCaboose, type Dealer } from './dealer';
import type { Dice } from './dice';
import { makeRooms, tracksFor, type Rooms } from './rooms';
import { carsAt, locoOf } from './station';

const MOST_WORKED = 12;
/** From this size on, the pick-ups leave in several blocks. */
const BLOCKED = 4;
const MOST_BLOCKS = 3;

function stateOf(homes: Map<Car, Track>): YardState {
  const byTrack = groupBy([...homes.keys()], (car) => homes.get(car)!.id);
  return Object.fromEntries([...byTrack].map(([trackId, cars]) => [trackId, idsOf(cars)]));
}

/** `blocks` are listed from the front, where the locomotive stands if it is one of the vehicles. */
function leavingFrom({ track, front }: Berth, loco: CarId[], blocks: Car[][]): Target[] {
  const there = { trackId: track.id, ...countedFrom(front) };
  return [
    ...loco.map((carId) => ({ ...there, carId, order: 1 })),
    ...blocks.flatMap((cars, at) =>
      cars.map(({ id }) => ({ ...there, carId: id, order: null, block: at + 1 })),
    ),
  ];
}

/** Takes cars in turn while they fit in the train, up to `count`. */
function makeUp(cars: Car[], count: number, room: number, accepts = (_: Car) => true): Car[] {
  const train: Car[] = [];
  for (const car of cars) {
    if (train.length === count) break;
    if (spaceFor(car) > room || !accepts(car)) continue;
    room -= spaceFor(car);
    train.push(car);
  }
  return train;
}

/**
 * A train arrives with cars to set out, and leaves with those that it picks up. The cars at the
 * industries stand as they do in the yard, and the train is made up from all the rest.
 */
export function localDealer(
  yard: Yard,
  { arrival, departure }: Service,
  industries: Track[],
  dice: Dice,
): Dealer {
  const { layout } = yard;
  const loco = locoOf(yard.state);
  const stored: YardState = Object.fromEntries(
    layout.tracks
      .filter(({ id }) => !isInReach(layout, id))
      .map(({ id }) => [id, idsOf(carsAt(yard, id))]),
  );
  const storedIds = new Set(Object.values(stored).flat());
  const roster = layout.cars.filter(({ id }) => !storedIds.has(id));
  const freight = roster.filter((car) => !isCaboose(car));
  const spotted = new Map(
    industries.flatMap((track) =>
      carsAt(yard, track.id)
        .filter((car) => !isCaboose(car))
        .map((car) => [car, track] as const),
    ),
  );
  const offStage = freight.filter((car) => !spotted.has(car));

  /** Finds a car an industry with room for it. */
  function house(car: Car, rooms: Rooms, homes: Map<Car, Track>): boolean {
    const track = dice.pick(tracksFor(car, industries).filter((each) => rooms.fits(each, car)));
    if (!track) return false;
    rooms.add(track, car);
    homes.set(car, track);
    return true;
  }

  function draw(size: number): Job | null {
    const caboose = dice.shuffle(roster.filter(isCaboose)).slice(0, 1);
    const crew = lengthOfCars(layout, [...loco, ...idsOf(caboose)]);
    const wantedOut = (size + dice.below(2)) >> 1;
    const starts = new Map(spotted);
    const spare = dice.shuffle(offStage);
    // Cars change sides where the train or the industries would be short of them.
    for (const car of dice.shuffle([...starts.keys()])) {
      if (spare.length >= size - wantedOut || starts.size <= wantedOut) break;
      starts.delete(car);
      spare.push(car);
    }
    const rooms = makeRooms(layout, stateOf(starts));
    for (const car of spare.slice(1).reverse())
      if (starts.size < wantedOut) house(car, rooms, starts);

    const pickUps = makeUp(
      dice.shuffle([...starts.keys()]),
      wantedOut,
      departure.track.length - crew,
    );
    const ends = new Map([...starts].filter(([car]) => !pickUps.includes(car)));
    for (const car of pickUps) rooms.lift(starts.get(car)!, car);
    const setOuts = makeUp(
      spare.filter((car) => !starts.has(car)),
      size - pickUps.length,
      arrival.track.length - crew,
      (car) => house(car, rooms, ends),
    );
    if (pickUps.length === 0 || setOuts.length === 0) return null;

    const count = size >= BLOCKED ? MOST_BLOCKS : 1;
    const blocks = [...groupBy(pickUps, (car) => pickUps.indexOf(car) % count).values(), caboose];
    const spots = new Map(industries.map((track) => [track, dice.shuffle(track.spots ?? [])]));
    const spotting = [...ends].map(([car, track]): Target => {
      const spot = setOuts.includes(car) && spots.get(track)!.pop();
      return { ...anywhereOn(track.id, car.id), ...(spot && { spotId: spot.id }) };
    });
    const train = standAt(arrival, [...loco, ...idsOf([...setOuts, ...caboose])]);
    const state = { ...stored, ...stateOf(starts), ...train };
    return { ...yard, state, targets: [...leavingFrom(departure, loco, blocks), ...spotting] };
  }

  return { least: 2, most: Math.max(2, Math.min(MOST_WORKED, freight.length)), draw };
}
