import { lengthOfCars, trackOf, type CarId, type Layout } from '@/yard/layout';
import type { Obstacle } from '@/yard/rules';
import { carLabel, isolated, listOf, trackTitle } from './names';
import { cm, countOf } from './numbers';
import { describeLeadObstacle } from './one-lead';

const MOST_CARS_NAMED = 4;

const each = (carIds: readonly CarId[]): string => (carIds.length === 2 ? 'both' : 'all');

/** States what is so, and never what would help: only a remedy that has been tried says that. */
export function describeObstacle(layout: Layout, obstacle: Obstacle): string {
  const cars = (...carIds: readonly CarId[]): string => {
    const labels = carIds.map((carId) => carLabel(layout, carId));
    return `${labels.length === 1 ? 'Car' : 'Cars'} ${listOf(labels, MOST_CARS_NAMED)}`;
  };

  switch (obstacle.kind) {
    case 'not-in-yard':
      return `${cars(obstacle.carId)} has a target but is not in the yard`;
    case 'same-order': {
      const { carIds, order, trackId } = obstacle;
      return `${cars(...carIds)} cannot ${each(carIds)} be in position ${order} on ${trackTitle(layout, trackId)}`;
    }
    case 'same-spot': {
      const { carIds, spotId, trackId } = obstacle;
      const spot = trackOf(layout, trackId).spots!.find(({ id }) => id === spotId)!;
      return `${cars(...carIds)} cannot ${each(carIds)} be at ${isolated(spot.name)} on ${trackTitle(layout, trackId)}: a spot takes one car`;
    }
    case 'blocks-both-ways':
      return `${cars(...obstacle.carIds)} are in blocks that count from opposite ends of ${trackTitle(layout, obstacle.trackId)}`;
    case 'no-room-for-others':
      return `A track with blocks takes no other cars, and the rest of the yard is ${cm(obstacle.lacks)} too short for those with no target`;
    case 'order-too-high': {
      const place = `position ${obstacle.order} on ${trackTitle(layout, obstacle.trackId)}`;
      return `${cars(obstacle.carId)} cannot be in ${place}: at most ${countOf(obstacle.cars, 'car')} can end there`;
    }
    case 'too-few-spare-cars': {
      const needed = countOf(obstacle.gaps, 'car');
      return `The gaps in the orders need ${needed} with no target, and the yard has ${obstacle.spare} within reach`;
    }
    case 'track-too-short':
      return `${trackTitle(layout, obstacle.trackId)} is ${cm(obstacle.lacks)} too short for the ${obstacle.withLoco ? 'locomotive and any ' : ''}cars that must end there`;
    case 'no-room': {
      const { carIds, trackId, free } = obstacle;
      const needs = lengthOfCars(layout, carIds);
      const room =
        free >= needs
          ? `the ${cm(free)} free within reach is in pieces too short`
          : `${free === 0 ? 'nothing' : `only ${cm(free)}`} is free within reach`;
      const inFront = carIds.length - 1;
      const others = inFront
        ? ` and the ${inFront === 1 ? 'car' : `${inFront} cars`} in front of it`
        : '';
      return `${cars(carIds[inFront]!)}${others} must come off ${trackTitle(layout, trackId)}: that takes ${cm(needs)}, and ${room}`;
    }
    case 'may-not-wait':
      return `${cars(...obstacle.carIds)} must end on the lead, where this plan lets no car wait`;
    case 'not-joined':
      return `No joins lead from the locomotive to ${trackTitle(layout, obstacle.trackId)}`;
    case 'keep-clear':
      return `${cars(...obstacle.carIds)} cannot be left on ${trackTitle(layout, obstacle.trackId)}, which must be kept clear`;
    case 'stranded': {
      const { carId, trackId, endsOn, mustGetAway, cannotRunRound } = obstacle;
      const ending = endsOn === null ? '' : ` and end on ${trackTitle(layout, endsOn)}`;
      const aim = `on ${trackTitle(layout, trackId)}${mustGetAway ? ' and get away' : ending}`;
      const car = `car ${carLabel(layout, carId)}`;
      return cannotRunRound
        ? `The locomotive has no way to run round ${car}, so it cannot put it ${aim}`
        : `The tracks are too short for the locomotive to put ${car} ${aim}, even with no other cars about`;
    }
    default:
      return describeLeadObstacle(layout, obstacle);
  }
}
