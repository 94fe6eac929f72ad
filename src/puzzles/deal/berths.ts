import type { CarId, Side, Track } from '@/yard/layout';
import type { YardState } from '@/yard/state';

/** Where a train stands, and which of its ends is its front. */
export interface Berth {
  track: Track;
  front: Side;
}

/** How a train comes and goes. */
export interface Service {
  arrival: Berth;
  departure: Berth;
}

/** What an operator would use a layout's tracks for. */
export interface Station {
  /** The most lifelike first. All arrive on one track. */
  services: Service[];
  industries: Track[];
  /** The share of those tracks that cars may fill, with enough left to work them. */
  mostFill: number;
}

/** The first of the longest. */
export const longestOf = (tracks: readonly Track[]): Track =>
  tracks.reduce((a, b) => (b.length > a.length ? b : a));

/** `train` is listed from its front. */
export const standAt = ({ track, front }: Berth, train: CarId[]): YardState => ({
  [track.id]: front === 'left' ? train : [...train].reverse(),
});
