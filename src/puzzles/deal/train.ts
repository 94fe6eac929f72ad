import type { Car, CarId, Track } from '@/yard/layout';
import { openEndOf } from '@/yard/rules';
import type { Yard } from '@/yard/state';
import { countedFrom, type Job, type Target } from '@/yard/target';
import { isInglenook } from '../ready-made';
import { idsOf, isCaboose, lengthOf, type Dealer } from './dealer';
import type { Dice } from './dice';
import { takesCar } from './rooms';
import { carsAt, carsInReach, locoOf, trainTracksOf } from './station';

/** With the locomotive, where that stands among the cars. */
const SHORTEST = 3;
const LONGEST = 9;
const INGLENOOK_TRAIN = 5;
const SHARE_WITH_CABOOSE = 0.75;

const usualFewest = (yard: Yard): number =>
  isInglenook(yard) ? INGLENOOK_TRAIN : SHORTEST - locoOf(yard.state).length;

/** Keeps one caboose at most, and puts it last. */
const withCabooseLast = (cars: Car[]): Car[] => [
  ...cars.filter((car) => !isCaboose(car)),
  ...cars.filter(isCaboose).slice(0, 1),
];

/**
 * Asks for a few cars in order on one track. In a small job, its rear stands there already.
 * The locomotive heads all but the smallest, where there is room.
 */
export function trainDealer(yard: Yard, dice: Dice, fewest = usualFewest(yard)): Dealer {
  const { layout, state } = yard;
  const cars = carsInReach(yard);
  const loco = locoOf(state);
  const tracks = trainTracksOf(layout);
  const countFitting = (track: Track): number =>
    Math.floor((track.length * cars.length) / lengthOf(cars));
  const places = new Map(tracks.map((track) => [track, countFitting(track)]));
  const most = Math.max(1, Math.min(LONGEST, cars.length, Math.max(...places.values())));
  const shortest = Math.min(most, fewest);

  function draw(size: number): Job | null {
    const count = Math.max(size, shortest);
    const track =
      dice.pick(tracks.filter((each) => places.get(each)! >= count)) ?? dice.pick(tracks)!;
    const front = openEndOf(layout, track.id) ?? 'left';
    const isTaken = (car: Car): boolean => takesCar(track, car);
    const standing = carsAt(yard, track.id).filter(isTaken);
    if (front === 'right') standing.reverse();
    const rear = standing
      .slice(0, count)
      .reverse()
      .slice(0, count - size);
    let train = rear.filter((car, at) => at === 0 || !isCaboose(car)).reverse();

    // A caboose would have to go in behind the cars that are kept.
    const mayJoin = (car: Car): boolean =>
      isTaken(car) && !train.includes(car) && (train.length === 0 || !isCaboose(car));
    const others = dice.shuffle(cars).filter(mayJoin);
    const caboose = others.find(isCaboose);
    if (caboose && dice.random() < SHARE_WITH_CABOOSE) others.unshift(caboose);
    for (const car of new Set(others)) {
      if (train.length === count) break;
      const longer = withCabooseLast([car, ...train]);
      if (lengthOf(longer) <= track.length) train = longer;
    }
    const inOrder = (carIds: CarId[]): Target[] =>
      carIds.map((carId, index) => ({
        carId,
        trackId: track.id,
        order: index + 1,
        ...countedFrom(front),
      }));
    const leader = size > 1 && lengthOf(train) + layout.locoLength <= track.length ? loco : [];
    return train.length > 0
      ? { ...yard, targets: [...inOrder(leader), ...inOrder(idsOf(train))] }
      : null;
  }

  return { least: 1, most, draw };
}
