import type { Kind } from '../kind';
import { trackOf, type Layout, type TrackId } from '../layout';
import { firstEndOf, isInReach, openEndOf } from './joins';
import { findObstacles } from './obstacles';
import { findFouling, whyNotAStart, withLocomotive } from './start';
import { fitsOf, freeOn, trainOf } from './train';

const placesOf = ({ tracks }: Layout): TrackId[] => tracks.map(({ id }) => id);

export const TRACK_PLAN: Kind = {
  placesOf,
  standingPlaces: placesOf,
  isInReach,
  firstEndOf,
  openEndOf,
  exits: ['left', 'right'],
  whyNoCarsOn: (layout, _, trackId) =>
    trackOf(layout, trackId).keepClear ? { kind: 'keep-clear', trackId } : null,
  freeOn,
  trainOf,
  fitsOf,
  optionsOf: () => [],
  withLocomotive,
  whyNotAStart,
  findFouling,
  findObstacles,
};
