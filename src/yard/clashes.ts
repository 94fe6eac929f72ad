import { LOCO, type CarId, type TrackId } from './layout';
import { groupBy } from './group-by';
import { spotIndexOf, type Job, type Target } from './target';

/** Targets that no arrangement of the cars meets, on any kind of layout. */
export type Clash =
  | { kind: 'not-in-yard'; carId: CarId }
  | { kind: 'same-order'; trackId: TrackId; order: number; carIds: readonly CarId[] }
  | { kind: 'same-spot'; trackId: TrackId; spotId: string; carIds: readonly CarId[] }
  /** Their blocks differ, and count from opposite ends. */
  | { kind: 'blocks-both-ways'; trackId: TrackId; carIds: readonly CarId[] }
  | { kind: 'order-too-high'; trackId: TrackId; carId: CarId; order: number; cars: number };

export const hasBlock = ({ block }: Target): boolean => block !== undefined;

/** The groups of two or more targets that ask for one place. */
const rivalsIn = (targets: Target[], placeOf: (target: Target) => unknown): Target[][] =>
  [...groupBy(targets, placeOf).values()].filter((rivals) => rivals.length > 1);

const carsOf = (targets: Target[]): CarId[] => targets.map(({ carId }) => carId);

function findBlockClashes(trackId: TrackId, wanted: Target[]): Clash[] {
  const blocked = wanted.filter(hasBlock);
  if (blocked.length === 0) return [];
  const cars = wanted.length;
  const clashes = wanted.flatMap(({ carId, order }): Clash[] =>
    order !== null && order > cars ? [{ kind: 'order-too-high', trackId, carId, order, cars }] : [],
  );
  const fromRight = blocked.filter((target) => target.fromRight);
  for (const one of blocked.filter((target) => !target.fromRight)) {
    const other = fromRight.find(({ block }) => block !== one.block);
    if (other)
      return [...clashes, { kind: 'blocks-both-ways', trackId, carIds: carsOf([one, other]) }];
  }
  return clashes;
}

export function findClashes({ layout, state, targets }: Job): Clash[] {
  const placed = new Set(Object.values(state).flat());
  const ofCars = targets.filter(({ carId }) => carId !== LOCO);
  const clashes = ofCars
    .filter(({ carId }) => !placed.has(carId))
    .map(({ carId }): Clash => ({ kind: 'not-in-yard', carId }));
  groupBy(ofCars, ({ trackId }) => trackId).forEach((wanted, trackId) => {
    const ordered = wanted.filter(({ order }) => order !== null);
    for (const rivals of rivalsIn(ordered, ({ order, fromRight }) => (fromRight ? -order! : order)))
      clashes.push({
        kind: 'same-order',
        trackId,
        order: rivals[0]!.order!,
        carIds: carsOf(rivals),
      });
    const spotted = wanted.filter((target) => spotIndexOf(layout, target) >= 0);
    for (const rivals of rivalsIn(spotted, ({ spotId }) => spotId))
      clashes.push({
        kind: 'same-spot',
        trackId,
        spotId: rivals[0]!.spotId!,
        carIds: carsOf(rivals),
      });
    clashes.push(...findBlockClashes(trackId, wanted));
  });
  return clashes;
}
