import type { CarId, Side, TrackId } from '@/yard/layout';
import type { Yard } from '@/yard/state';
import type { Box, Point, Size } from './box';
import type { Vehicle } from './layers';
import type { Sizes } from './sizes';

/** What a drawing is of. */
export interface Subject extends Yard {
  /** The other tracks may be left out. */
  only?: readonly TrackId[];
}

export interface DrawnCar extends Vehicle {
  id: CarId;
  /** What is written under it: its label, or an ending of that. */
  caption: string;
  captionSize: number;
}

export interface Rail {
  left: number;
  right: number;
  y: number;
  /** It has more free length than is drawn. */
  isShortened: boolean;
  /** A heavy rail stands out from the links at its ends. A hatched one must be kept clear. */
  look?: 'heavy' | 'hatched';
}

/** Its left and right are as they are seen. */
export interface DrawnTrack {
  id: TrackId;
  /** All that belongs to the track: its plate, its cars, and what is written round them. */
  area: Box;
  /** Where its name and figures go. A brief one has room for a short name alone. */
  plate: Box & { isBrief?: boolean };
  rail: Rail;
  /** The ends that lead nowhere. */
  buffers: readonly Side[];
  /** What each end leads to, where tracks differ in that. */
  joins?: Record<Side, readonly TrackId[]>;
  /** From left to right. */
  cars: readonly DrawnCar[];
  /** Where a first car would begin. */
  carsLeft: number;
  /** Where on the rail cars stand, from 0 at its left, as is usual, to 1 at its right. */
  stand?: number;
  /** A state lists its cars from the right. */
  isReversed?: boolean;
  /** The end from which its positions count, if that can be the right. */
  countsFrom?: Side;
}

/** Turnouts and curves, from one track's right end to another's left end as they are stored. */
export interface DrawnLink {
  from: TrackId;
  to: TrackId;
  corners: readonly Point[];
  /** How far a curve runs from its corner, along the level and along a slope. */
  easing?: { level: number; slope: number };
}

/** A yard laid out in points. The board, thumbnails and sheets all render from this. */
export interface Drawing extends Size {
  sizes: Sizes;
  tracks: readonly DrawnTrack[];
  links: readonly DrawnLink[];
  /** Where it is not among a track's cars. */
  locomotive?: Vehicle;
  /** Tracks lie side by side, with their plates under them. Otherwise each has a row to itself. */
  hasColumns?: boolean;
  /** With less room than this, rails are drawn shorter than their cars' scale. */
  scaledWidth?: number;
  /** The tracks of a train that stands over several, in their stored order. */
  underTrain?: readonly TrackId[];
}
