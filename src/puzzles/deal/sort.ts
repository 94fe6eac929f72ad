import { positionOf, type Yard } from '@/yard/state';
import { anywhereOn, type Job } from '@/yard/target';
import type { Dealer } from './dealer';
import type { Dice } from './dice';
import { makeRooms, takesCar } from './rooms';
import { carsAt, carsInReach, locoOf, sidingsOf, stationOf } from './station';

const MOST_MOVED = 20;
/** In a smaller job it may end anywhere. */
const LOCO_RETURNS = 3;

/** Sends some cars to other tracks, and tells the rest to stay. */
export function sortDealer(yard: Yard, dice: Dice): Dealer {
  const { layout, state } = yard;
  const cars = carsInReach(yard);
  const sidings = sidingsOf(layout);
  const { services, industries } = stationOf(layout);
  const starts = new Map(
    sidings.flatMap((track) => carsAt(yard, track.id).map((car) => [car, track] as const)),
  );
  const homes = sidings.filter(
    (each) =>
      industries.includes(each) || services.some(({ departure }) => departure.track === each),
  );
  // Those on the lead, or on a track to be kept clear, cannot stay.
  const homeless = cars.filter((car) => !starts.has(car));

  const returning = locoOf(state).map((id) => anywhereOn(positionOf(state, id)!.trackId, id));

  function draw(size: number): Job | null {
    const rooms = makeRooms(layout, state);
    const ends = new Map(starts);
    const moved = [...homeless, ...dice.shuffle([...starts.keys()]).slice(0, size)];
    for (const car of moved) if (starts.has(car)) rooms.lift(starts.get(car)!, car);
    for (const car of moved) {
      const start = starts.get(car);
      const others = homes.filter(
        (each) => each !== start && takesCar(each, car) && rooms.fits(each, car),
      );
      const end = dice.pick(others) ?? start;
      if (!end || !rooms.fits(end, car)) return null;
      rooms.add(end, car);
      ends.set(car, end);
    }
    const targets = cars.map((car) => anywhereOn(ends.get(car)!.id, car.id));
    return { ...yard, targets: [...(size >= LOCO_RETURNS ? returning : []), ...targets] };
  }

  return { least: 1, most: Math.min(MOST_MOVED, cars.length), draw };
}
