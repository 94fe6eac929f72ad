import { asSeen, LOCO, type Layout, type TrackId } from '@/yard/layout';
import type { Replay } from '@/yard/replay';
import { exitsOf } from '@/yard/rules';
import { carsOn, type YardState } from '@/yard/state';
import {
  countMet,
  endOf,
  isPlain,
  spotOf,
  strangersOn,
  type Aim,
  type Target,
} from '@/yard/target';
import { carLabel, isolated, listOf, trackTitle } from './names';
import { trackInSentence } from './rules';

const MOST_NAMED = 3;

/** "position 1", "block 2 from the left", "Door 1" or "at the left end". Empty where any will do. */
export function describePlace(layout: Layout, target: Target): string {
  const { carId, order, block } = target;
  if (order === null && block === undefined) return isolated(spotOf(layout, target)?.name ?? '');
  const side = asSeen(layout, endOf(target));
  if (carId === LOCO) return `at the ${side} end`;
  const place = order === null ? `block ${block}` : `position ${order}`;
  return exitsOf(layout).length > 1 ? `${place} from the ${side}` : place;
}

/** "Track B, position 1" */
export const describeDestination = (layout: Layout, target: Target): string =>
  [trackTitle(layout, target.trackId), describePlace(layout, target)].filter(Boolean).join(', ');

/** "to Track B, position 1", or "stays on Track A" for a car that need only be where it starts. */
export function describeGoal(layout: Layout, target: Target, start: YardState = {}): string {
  const { carId, trackId } = target;
  const stays = carId !== LOCO && isPlain(target) && carsOn(start, trackId).includes(carId);
  return `${stays ? 'stays on' : 'to'} ${describeDestination(layout, target)}`;
}

/** "X to Track B, position 1" */
export const describeTarget = (layout: Layout, target: Target, start?: YardState): string =>
  `${carLabel(layout, target.carId)} ${describeGoal(layout, target, start)}`;

export const describeLocoEnd = (layout: Layout, target: Target | undefined): string =>
  `The locomotive ends ${target ? `on ${describeDestination(layout, target)}` : 'anywhere'}`;

export const describeKeptClear = (layout: Layout, trackId: TrackId, locoEnd: TrackId): string =>
  `${trackTitle(layout, trackId)} is kept clear, so cars can end there only with the locomotive. It is bound for ${trackTitle(layout, locoEnd)}.`;

/** Why a train's cars can stand in their blocks and yet meet no target. */
export function describeStrangers(aim: Aim): string[] {
  const { layout, targets } = aim;
  const trains = targets.filter(({ block }) => block !== undefined).map(({ trackId }) => trackId);
  return [...new Set(trains)].flatMap((trackId) => {
    const labels = strangersOn(aim, trackId).map((id) => carLabel(layout, id));
    const track = trackInSentence(layout, trackId);
    return labels.length > 0
      ? `${listOf(labels, MOST_NAMED)} must leave ${track}, where a train is being built.`
      : [];
  });
}

/** "7/9 met" */
export const targetStatus = (aim: Aim): string =>
  aim.targets.length === 0 ? 'No targets' : `${countMet(aim)}/${aim.targets.length} met`;

/** As `targetStatus` at a plan's end, which a plan that needs review never reaches. */
export const finalStatus = (
  layout: Layout,
  { end, fault }: Replay,
  targets: readonly Target[],
): string =>
  fault && targets.length > 0
    ? 'Targets not checked'
    : targetStatus({ layout, state: end, targets });
