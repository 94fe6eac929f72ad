/** The targets that nobody has to give: the locomotive's way home, and those of "Others stay". */
import { LOCO, withoutLoco, type Layout, type TrackId } from '../layout';
import { whyNoCarsOn } from '../rules';
import { carsOn, positionOf } from '../state';
import { anywhereOn, countedFrom, isPlain, targetsByCar, type Target } from '../target';
import { frontOfTrain } from './blocks';
import type { Setup } from './setup';

const isWhereItStarts = ({ start }: Setup, target: Target): boolean =>
  isPlain(target) && carsOn(start, target.trackId).includes(target.carId);

const isWayHome = (setup: Setup, target: Target): boolean =>
  target.carId === LOCO && isWhereItStarts(setup, target);

function tracksToStayOn(layout: Layout, setup: Setup): TrackId[] {
  if (!setup.othersStay) return [];
  const withTrains = new Set(
    setup.targets
      .filter(({ carId, order, block }) => carId !== LOCO && (order ?? block) !== undefined)
      .map(({ trackId }) => trackId),
  );
  return Object.keys(setup.start).filter(
    (trackId) => !withTrains.has(trackId) && !whyNoCarsOn(layout, setup, trackId),
  );
}

function locoTargetOf({ start, targets, locoAnywhere }: Setup): Target[] {
  const asked = targetsByCar(targets).get(LOCO);
  const home = locoAnywhere ? null : positionOf(start, LOCO);
  const target = asked ?? (home && anywhereOn(home.trackId, LOCO));
  if (!target) return [];
  const front = frontOfTrain(targets, target.trackId);
  return [
    front ? { ...anywhereOn(target.trackId, LOCO), order: 1, ...countedFrom(front) } : target,
  ];
}

/** None while nothing is asked for, since the plan would then be finished before it began. */
export function allTargetsOf(layout: Layout, setup: Setup): Target[] {
  const { start, targets } = setup;
  if (targets.every((target) => isWayHome(setup, target))) return [];
  const asked = targetsByCar(targets);
  const staying = tracksToStayOn(layout, setup).flatMap((trackId) =>
    withoutLoco(carsOn(start, trackId))
      .filter((carId) => !asked.has(carId))
      .map((carId) => anywhereOn(trackId, carId)),
  );
  return [...targets.filter(({ carId }) => carId !== LOCO), ...staying, ...locoTargetOf(setup)];
}

/** Takes out what `allTargetsOf` would put back, so that it follows later changes. */
export function askedTargetsOf(layout: Layout, setup: Setup): Target[] {
  const mayStay = new Set(tracksToStayOn(layout, setup));
  const leadsTrain = ({ carId, trackId }: Target): boolean =>
    carId === LOCO && frontOfTrain(setup.targets, trackId) !== null;
  const stays = (target: Target): boolean =>
    mayStay.has(target.trackId) && isWhereItStarts(setup, target);
  return setup.targets
    .map((target) => (leadsTrain(target) ? anywhereOn(target.trackId, LOCO) : target))
    .filter((target) => !isWayHome(setup, target) && !stays(target));
}
