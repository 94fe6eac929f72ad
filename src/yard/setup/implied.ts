/** The targets that nobody has to give: the locomotive's, and those of "Others stay". */
import { LOCO, withoutLoco, type Layout, type TrackId } from '../layout';
import { carsOn } from '../state';
import { anywhereOn, isPlain, targetsByCar, type Target } from '../target';
import { frontOfTrain } from './blocks';
import { isKeptClear, isUsualEnd, locoTargetOf } from './locomotive';
import type { Setup } from './setup';

const isWhereItStarts = ({ start }: Setup, target: Target): boolean =>
  isPlain(target) && carsOn(start, target.trackId).includes(target.carId);

function tracksToStayOn(layout: Layout, setup: Setup): TrackId[] {
  if (!setup.othersStay) return [];
  const withTrains = new Set(
    setup.targets
      .filter(({ carId, order, block }) => carId !== LOCO && (order ?? block) !== undefined)
      .map(({ trackId }) => trackId),
  );
  const locoEnd = locoTargetOf(layout, setup)?.trackId;
  return Object.keys(setup.start).filter(
    (trackId) => !withTrains.has(trackId) && (trackId === locoEnd || !isKeptClear(layout, trackId)),
  );
}

/** None while nothing is asked for, since the plan would then be finished before it began. */
export function allTargetsOf(layout: Layout, setup: Setup): Target[] {
  const { start, targets } = setup;
  if (targets.every((target) => isUsualEnd(layout, setup, target))) return [];
  const asked = targetsByCar(targets);
  const staying = tracksToStayOn(layout, setup).flatMap((trackId) =>
    withoutLoco(carsOn(start, trackId))
      .filter((carId) => !asked.has(carId))
      .map((carId) => anywhereOn(trackId, carId)),
  );
  return targets
    .filter(({ carId }) => carId !== LOCO)
    .concat(staying, locoTargetOf(layout, setup) ?? []);
}

/** Takes out what `allTargetsOf` would put back, so that it follows later changes. */
export function askedTargetsOf(layout: Layout, setup: Setup): Target[] {
  const mayStay = new Set(tracksToStayOn(layout, setup));
  const leadsTrain = ({ carId, trackId }: Target): boolean =>
    carId === LOCO && frontOfTrain(setup.targets, trackId) !== null;
  const stays = (target: Target): boolean =>
    target.carId !== LOCO && mayStay.has(target.trackId) && isWhereItStarts(setup, target);
  return setup.targets
    .map((target) => (leadsTrain(target) ? anywhereOn(target.trackId, LOCO) : target))
    .filter((target) => !isUsualEnd(layout, setup, target) && !stays(target));
}
