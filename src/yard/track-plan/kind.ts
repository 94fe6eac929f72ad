import type { Kind } from '../kind';
import type { Layout, TrackId } from '../layout';
import { firstEndOf, isInReach } from './joins';
import { findFouling, whyNotAStart, withLocomotive } from './start';
import { fitsOf, freeOn, trainOf } from './train';

const placesOf = ({ tracks }: Layout): TrackId[] => tracks.map(({ id }) => id);

export const TRACK_PLAN: Kind = {
  placesOf,
  standingPlaces: placesOf,
  isInReach,
  firstEndOf,
  freeOn,
  trainOf,
  fitsOf,
  optionsOf: () => [],
  withLocomotive,
  whyNotAStart,
  findFouling,
  findObstacles: () => [],
};
