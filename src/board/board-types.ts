import type { CarId, TrackId } from '@/yard/layout';
import type { Position } from '@/yard/state';

/** Stands in for a track wherever the board speaks of the cars that are not in the yard. */
export const TRAY: TrackId = '(tray)';

/** Always the same array, so that a row with nothing marked is not drawn again. */
export const NONE: readonly CarId[] = [];

/** Lines of joined tracks, each in the order of travel. */
export type Ways = readonly (readonly TrackId[])[];

/** What a row says about the chosen cars. */
export interface Verdict {
  fits: boolean;
  /** It fits, but with a drawback. */
  isCaution?: boolean;
  text: string;
}

/** The board only reports gestures. Its owner decides what they mean. */
export interface BoardInput {
  onTapCar(carId: CarId, trackId: TrackId): void;
  onTapTrack(trackId: TrackId): void;
  /** Returns what takes that back, should the drag turn out to be a pinch or a flick. */
  onPickUp(carId: CarId): (() => void) | void;
  /** `index` is a place in the state's list, which still holds the dragged cars. */
  onDrop(position: Position, carId: CarId): void;
}
