import type { Kind } from '../kind';
import { whyNotAStart } from './move';
import { findObstacles } from './obstacles';
import { optionsOf } from './options';
import { freeOn, isInReach, placesOf, standingPlaces } from './places';
import { fitsOf, trainOf } from './train';

export const ONE_LEAD: Kind = {
  placesOf,
  standingPlaces,
  isInReach,
  firstEndOf: () => 'left',
  openEndOf: () => 'left',
  exits: ['left'],
  whyNoCarsOn: (layout, rules, trackId) =>
    standingPlaces(layout, rules).includes(trackId) ? null : { kind: 'lead-must-empty', trackId },
  freeOn,
  trainOf,
  fitsOf,
  optionsOf,
  withLocomotive: (_, state) => state,
  whyNotAStart,
  findFouling: () => null,
  findObstacles,
};
