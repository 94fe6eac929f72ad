import { hasTrack, LOCO, trackOf, withoutLoco } from './layout';
import type { CarId, Layout, Side, Spot, TrackId } from './layout';
import type { Move } from './rules';
import { carsOn, straddledTracks, type Yard } from './state';

/** It has at most one of an order, a block and a spot. With none, anywhere on the track will do. */
export interface Target {
  /** May be the `LOCO`, whose only order is 1: at that end of all that stands there. */
  carId: CarId;
  trackId: TrackId;
  /** Counts cars alone, from 1. */
  order: number | null;
  /** The track must hold only cars sent there, with block numbers that never fall. */
  block?: number;
  /** Cars with spots must stand in the spots' order. Others may stand between them. */
  spotId?: string;
  /**
   * Its order or block counts from the end of the state's list. It is kept with the target, so that
   * no new join and no flip changes what was asked for.
   */
  fromRight?: true;
}

/** All that the solver needs: where the cars stand, and where they should. */
export interface Job extends Yard {
  targets: readonly Target[];
  /** The plan's last step, where a first move that extends it would add no step. */
  runningOn?: Move;
}

/** All that decides which targets are met. */
export type Aim = Omit<Job, 'rules'>;

const indexes = new WeakMap<readonly Target[], Map<CarId, Target>>();

export function targetsByCar(targets: readonly Target[]): ReadonlyMap<CarId, Target> {
  let index = indexes.get(targets);
  if (!index) indexes.set(targets, (index = new Map(targets.map((each) => [each.carId, each]))));
  return index;
}

export const anywhereOn = (trackId: TrackId, carId: CarId): Target => ({
  carId,
  trackId,
  order: null,
});

/** Anywhere on its track will do. */
export const isPlain = ({ order, block, spotId }: Target): boolean =>
  order === null && block === undefined && spotId === undefined;

/** The end that its order or block counts from. */
export const endOf = ({ fromRight }: Target): Side => (fromRight ? 'right' : 'left');

export const countedFrom = (end: Side): Pick<Target, 'fromRight'> =>
  end === 'right' ? { fromRight: true } : {};

export const spotsOf = (layout: Layout, trackId: TrackId): readonly Spot[] =>
  (hasTrack(layout, trackId) && trackOf(layout, trackId).spots) || [];

/** The place of a target's spot in its track's list, or -1 without one. */
export const spotIndexOf = (layout: Layout, { trackId, spotId }: Target): number =>
  spotsOf(layout, trackId).findIndex(({ id }) => id === spotId);

export const spotOf = (layout: Layout, target: Target): Spot | undefined =>
  spotsOf(layout, target.trackId)[spotIndexOf(layout, target)];

/** `row` holds the target of each car on the track, where that is this track. */
type Row = readonly (Target | undefined)[];

function isInBlock(row: Row, place: number, block: number): boolean {
  return row.every((other, index) => {
    const otherBlock = other?.block ?? block;
    return other && (index < place ? otherBlock <= block : otherBlock >= block);
  });
}

function isAtSpot(layout: Layout, row: Row, place: number): boolean {
  const spots = row.map((target) => (target ? spotIndexOf(layout, target) : -1));
  const own = spots[place]!;
  const isAstray = (spot: number, index: number): boolean =>
    spot >= 0 && index !== place && (index < place ? spot >= own : spot <= own);
  return own < 0 || !spots.some(isAstray);
}

export function isMet({ layout, state, targets }: Aim, target: Target): boolean {
  const { carId, trackId, order, block, spotId, fromRight } = target;
  const standing = carsOn(state, trackId);
  if (!standing.includes(carId) || straddledTracks(state).includes(trackId)) return false;
  if (isPlain(target)) return true;

  const counted = carId === LOCO ? [...standing] : withoutLoco(standing);
  if (fromRight && spotId === undefined) counted.reverse();
  const place = counted.indexOf(carId);
  if (order !== null) return order === place + 1;
  const byCar = targetsByCar(targets);
  const row = counted
    .map((id) => byCar.get(id))
    .map((other) => (other?.trackId === trackId ? other : undefined));
  return block === undefined ? isAtSpot(layout, row, place) : isInBlock(row, place, block);
}

export const countMet = (aim: Aim): number =>
  aim.targets.filter((target) => isMet(aim, target)).length;

/** Nothing is left to do: every target is met, and the train is on one track. */
export const isSolved = (aim: Aim): boolean =>
  straddledTracks(aim.state).length === 0 && aim.targets.every((target) => isMet(aim, target));

/** False with no targets, since there is then nothing to have finished. */
export const allMet = (aim: Aim): boolean => aim.targets.length > 0 && isSolved(aim);

/** The cars on a track that have no target. A train in blocks allows none. */
export function strangersOn({ state, targets }: Aim, trackId: TrackId): CarId[] {
  const byCar = targetsByCar(targets);
  return withoutLoco(carsOn(state, trackId)).filter((id) => !byCar.has(id));
}

/** By track, and on each the locomotive and then the cars, as their places are counted. */
export function inYardOrder(layout: Layout, targets: readonly Target[]): Target[] {
  const ranks = new Map(layout.tracks.map(({ id }, index) => [id, index]));
  const rank = ({ trackId }: Target): number => ranks.get(trackId) ?? -1;
  function place(target: Target): number {
    if (target.carId === LOCO) return 0;
    if (isPlain(target)) return Number.MAX_SAFE_INTEGER;
    return target.order ?? target.block ?? spotIndexOf(layout, target) + 1;
  }
  return [...targets].sort((a, b) => rank(a) - rank(b) || place(a) - place(b));
}

export const sameTargets = (a: readonly Target[], b: readonly Target[]): boolean => {
  const keyOf = ({ carId, trackId, order, block, spotId, fromRight }: Target): string =>
    [carId, trackId, order, block, spotId, fromRight].join('|');
  const keys = new Set(a.map(keyOf));
  return a.length === b.length && b.every((target) => keys.has(keyOf(target)));
};
