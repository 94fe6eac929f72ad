import type { CarId, TrackId } from '@/yard/layout';
import type { Yard } from '@/yard/state';
import type { Box, Point, Size } from './box';
import type { Vehicle } from './layers';
import type { Sizes } from './sizes';

/** What a drawing is of. */
export interface Subject extends Yard {
  /** Leaves the other tracks out. */
  only?: readonly TrackId[];
}

export interface DrawnCar extends Vehicle {
  id: CarId;
  /** What is written under it: its label, or an ending of that. */
  caption: string;
  captionSize: number;
}

export interface DrawnTrack {
  id: TrackId;
  /** All that belongs to the track: its plate, its cars, and what is written round them. */
  area: Box;
  /** Where its name and figures go. A brief one has room for a short name alone. */
  plate: Box & { isBrief?: boolean };
  /** A shortened rail has more free length than is drawn. */
  rail: { left: number; right: number; y: number; isShortened: boolean };
  /** The ends that lead nowhere. */
  buffers: readonly ('left' | 'right')[];
  /** From left to right. */
  cars: readonly DrawnCar[];
  /** Where a first car would begin. */
  carsLeft: number;
}

/** Turnouts and curves, from one track's right end to another's left end. */
export interface DrawnLink {
  from: TrackId;
  to: TrackId;
  corners: readonly Point[];
}

/** A yard laid out in points. The board, thumbnails and sheets all render from this. */
export interface Drawing extends Size {
  sizes: Sizes;
  tracks: readonly DrawnTrack[];
  links: readonly DrawnLink[];
  locomotive: Vehicle;
}
