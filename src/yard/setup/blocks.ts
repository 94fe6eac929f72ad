/** A train in blocks. Each of its cars has a block, they count from 1, and a caboose is last. */
import { carOf, LOCO, type CarId, type Layout, type Side, type TrackId } from '../layout';
import { anywhereOn, countedFrom, endOf, type Target } from '../target';

type Targets = readonly Target[];

export const isCaboose = (layout: Layout, carId: CarId): boolean =>
  carOf(layout, carId).kind === 'caboose';

/** The targets of the cars that are sent to a track. */
export const boundFor = (targets: Targets, trackId: TrackId): Target[] =>
  targets.filter((target) => target.trackId === trackId && target.carId !== LOCO);

/** The side by which the train leaves. Null where none is built in blocks. */
export function frontOfTrain(targets: Targets, trackId: TrackId): Side | null {
  const blocked = boundFor(targets, trackId).find(({ block }) => block !== undefined);
  return blocked ? endOf(blocked) : null;
}

/** The blocks ahead of the caboose. */
export const countBlocks = (layout: Layout, targets: Targets, trackId: TrackId): number =>
  boundFor(targets, trackId)
    .filter(({ carId }) => !isCaboose(layout, carId))
    .reduce((count, { block = 0 }) => Math.max(count, block), 0);

function withTrain(targets: Targets, train: Targets): Target[] {
  const changed = new Map(train.map((target) => [target.carId, target]));
  return targets.map((target) => changed.get(target.carId) ?? target);
}

/** Makes a train of a track's targets. An order becomes a block, and other cars join the last. */
export function inBlocks(
  layout: Layout,
  targets: Targets,
  trackId: TrackId,
  front: Side,
): Target[] {
  const train = boundFor(targets, trackId);
  const last = countBlocks(layout, targets, trackId) || Number.MAX_SAFE_INTEGER;
  const rankOf = ({ carId, block, order }: Target): number =>
    isCaboose(layout, carId) ? Number.MAX_VALUE : (block ?? order ?? last);
  const ranks = [...new Set(train.map(rankOf))].sort((a, b) => a - b);
  return withTrain(
    targets,
    train.map((target) => ({
      ...anywhereOn(trackId, target.carId),
      block: ranks.indexOf(rankOf(target)) + 1,
      ...countedFrom(front),
    })),
  );
}

/** The cars are still sent to the track, in any order. */
export const withoutBlocks = (targets: Targets, trackId: TrackId): Target[] =>
  withTrain(
    targets,
    boundFor(targets, trackId)
      .filter(({ block }) => block !== undefined)
      .map(({ carId }) => anywhereOn(trackId, carId)),
  );
