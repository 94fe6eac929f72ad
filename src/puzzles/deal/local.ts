import { groupBy } from '@/yard/group-by';
import { lengthOfCars, spaceFor, type Car, type CarId, type Track } from '@/yard/layout';
import type { Yard } from '@/yard/state';
import { anywhereOn, countedFrom, type Job, type Target } from '@/yard/target';
import { standAt, type Berth, type Service } from './berths';
import { idsOf, isCaboose, lengthOf, type Dealer } from './dealer';
import type { Dice } from './dice';
import { house, isFreight, restaged, stateOf, stockOf, type Stock } from './freight';
import { makeRooms } from './rooms';
import { locoOf } from './station';

const MOST_WORKED = 12;
/** From this size on, the train leaves in several blocks. */
const BLOCKED = 4;
const MOST_BLOCKS = 3;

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

/** The train's own, or else one from outside the yard, or else one that it has to fetch. */
const cabooseOf = ({ aboard, away, standing }: Stock, dice: Dice): Car[] =>
  [aboard, dice.shuffle(away), dice.shuffle([...standing.keys()])]
    .flat()
    .filter(isCaboose)
    .slice(0, 1);

export interface LocalSetting extends Service {
  industries: Track[];
  /** Cars may be placed afresh. Otherwise none moves or appears but those of the train. */
  isShuffled: boolean;
}

/**
 * A train arrives, sets some cars out, picks up others and leaves. It is made up of the cars that
 * stand on its tracks, and of others from outside the yard.
 */
export function localDealer(yard: Yard, setting: LocalSetting, dice: Dice): Dealer {
  const { arrival, departure, industries, isShuffled } = setting;
  const { layout } = yard;
  const loco = locoOf(yard.state);
  const roomAt = ({ track }: Berth): number => track.length - lengthOfCars(layout, loco);
  const found = stockOf(yard, setting);

  function draw(size: number): Job | null {
    const wanted = (size + dice.below(2)) >> 1;
    const stock = isShuffled
      ? restaged(yard, found, industries, [size - wanted, wanted], dice)
      : found;
    const { standing } = stock;
    const caboose = cabooseOf(stock, dice);
    const aboard = stock.aboard.filter((car) => !isCaboose(car));
    const rear = caboose.filter((car) => !standing.has(car));

    const pickUps: Car[] = [];
    let spare =
      roomAt(departure) - lengthOf([...caboose, ...aboard.filter((car) => !isFreight(car))]);
    for (const car of dice.shuffle([...standing.keys()].filter(isFreight))) {
      if (pickUps.length === wanted || spaceFor(car) > spare) continue;
      spare -= spaceFor(car);
      pickUps.push(car);
    }
    const rooms = makeRooms(layout, stateOf(standing));
    const ends = new Map(standing);
    for (const car of [...pickUps, ...caboose])
      if (ends.delete(car)) rooms.lift(standing.get(car)!, car);

    // More are set out than the size asks for, where the train could not leave with them.
    const setOuts: Car[] = [];
    const brought: Car[] = [];
    spare -= lengthOf(aboard.filter(isFreight));
    let room = roomAt(arrival) - lengthOf([...aboard, ...rear]);
    for (const car of [...dice.shuffle(aboard), ...dice.shuffle(stock.away)].filter(isFreight)) {
      if (setOuts.length >= Math.max(1, size - pickUps.length) && spare >= 0) break;
      const isAboard = aboard.includes(car);
      if ((!isAboard && spaceFor(car) > room) || !house(car, industries, rooms, ends, dice))
        continue;
      setOuts.push(car);
      if (isAboard) spare += spaceFor(car);
      else {
        room -= spaceFor(car);
        brought.push(car);
      }
    }
    if (pickUps.length === 0 || setOuts.length === 0 || spare < 0 || room < 0) return null;

    const leaving = [...pickUps, ...aboard.filter((car) => !setOuts.includes(car))];
    const count = size >= BLOCKED ? MOST_BLOCKS : 1;
    const blocks = [...groupBy(leaving, (car) => leaving.indexOf(car) % count).values(), caboose];
    const spots = new Map(industries.map((track) => [track, dice.shuffle(track.spots ?? [])]));
    const spotting = [...ends].map(([car, track]): Target => {
      const spot = setOuts.includes(car) && spots.get(track)!.pop();
      return { ...anywhereOn(track.id, car.id), ...(spot && { spotId: spot.id }) };
    });
    const train = standAt(arrival, [...loco, ...idsOf([...brought, ...aboard, ...rear])]);
    const state = { ...stock.stored, ...stateOf(standing), ...train };
    return { ...yard, state, targets: [...leavingFrom(departure, loco, blocks), ...spotting] };
  }

  const most = Math.max(2, Math.min(MOST_WORKED, layout.cars.filter(isFreight).length));
  return { least: 2, most, draw };
}
