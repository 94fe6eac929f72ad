import { hasBlock } from '../clashes';
import { carOf, lengthOfCars, spaceFor, trackOf, type CarId, type TrackId } from '../layout';
import { carsOn } from '../state';
import { targetsByCar, type Job, type Target } from '../target';
import { NO_CARS, NO_WISH, tallyWith, wishesOf, type Tally } from './wishes';

/** A track's cars, from the lead end, down to the deepest one that cannot stay where it stands. */
export function findCarsToMove(
  { layout, state, targets }: Job,
  trackId: TrackId,
  wanted: readonly Target[],
): readonly CarId[] {
  const carIds = carsOn(state, trackId);
  const wantedIds = wanted.map(({ carId }) => carId);
  const wishes = wishesOf(layout, trackId, wanted);
  const wishOf = new Map(wishes.map((wish, at) => [wantedIds[at]!, wish]));
  const lastOrder = Math.max(...wishes.map(({ order }) => order));
  const isHeightClaimed: boolean[] = [];
  wishes.forEach(({ height }) => (isHeightClaimed[height] = true));
  const longest = Math.max(trackOf(layout, trackId).length, lengthOfCars(layout, carIds));
  // A track that is too short for its own cars has that as its cause.
  let spare = longest - lengthOfCars(layout, wantedIds);
  if (spare < 0) spare = Infinity;
  if (wanted.some(hasBlock)) spare = 0;

  let shift: number | undefined;
  let tally: Tally | null = NO_CARS;
  for (let index = carIds.length - 1; index >= 0; index--) {
    const carId = carIds[index]!;
    const target = targetsByCar(targets).get(carId);
    const wish = wishOf.get(carId) ?? NO_WISH;
    if (wish.order) shift ??= lastOrder - 1 - index;
    if (!target) spare -= spaceFor(carOf(layout, carId));
    tally = tallyWith(tally, wish, isHeightClaimed);
    const isElsewhere = target ? target.trackId !== trackId : spare < 0;
    const isOutOfStep = wish.order > 0 && wish.order - 1 - index !== shift;
    const isPushedOut = shift !== undefined && index + shift < 0;
    if (!tally || isElsewhere || isOutOfStep || isPushedOut) return carIds.slice(0, index + 1);
  }
  return [];
}
