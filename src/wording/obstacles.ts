import { carOf, type CarId, type Layout } from '@/yard/layout';
import type { Obstacle } from '@/yard/obstacles';
import { listOf, trackTitle } from './names';
import { cm, countOf } from './numbers';

const MOST_CARS_NAMED = 4;

export function describeObstacle(layout: Layout, obstacle: Obstacle): string {
  const label = (carId: CarId): string => carOf(layout, carId).label;
  switch (obstacle.kind) {
    case 'not-in-yard':
      return `Car ${label(obstacle.carId)} has a target but is not in the yard`;
    case 'not-connected':
      return `${trackTitle(layout, obstacle.trackId)} is not connected to the lead`;
    case 'same-order': {
      const { carIds, order, trackId } = obstacle;
      const cars = listOf(carIds.map(label), MOST_CARS_NAMED);
      const each = carIds.length === 2 ? 'both' : 'all';
      return `Cars ${cars} cannot ${each} be in position ${order} on ${trackTitle(layout, trackId)}`;
    }
    case 'order-too-high': {
      const { carId, cars, order, trackId } = obstacle;
      const place = `position ${order} on ${trackTitle(layout, trackId)}`;
      return `Car ${label(carId)} cannot be in ${place}: only ${countOf(cars, 'car')} can end there`;
    }
    case 'too-few-spare-cars': {
      const needed = countOf(obstacle.gaps, 'car');
      return `The gaps in the orders need ${needed} with no target, and the yard has ${obstacle.spare}`;
    }
    case 'track-too-short':
      return `${trackTitle(layout, obstacle.trackId)} would need ${cm(obstacle.lacks)} more`;
    case 'lead-too-short': {
      const need = obstacle.withLoco ? 'and the locomotive need' : 'needs';
      return `Car ${label(obstacle.carId)} ${need} ${cm(obstacle.needs)} of lead`;
    }
    case 'buried':
      return `Car ${label(obstacle.carId)} can never be dug out: the other tracks lack ${cm(obstacle.lacks)}`;
    case 'boxed-in':
      return `Car ${label(obstacle.carId)} can never be dug out: however the cars are shared among the other tracks, one would need to be longer`;
  }
}
