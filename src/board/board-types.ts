import type { CarId, TrackId } from '@/yard/layout';
import type { Position } from '@/yard/state';

/** Stands in for a track wherever the board speaks of the cars that are not in the yard. */
export const TRAY: TrackId = '(tray)';

/** Always the same array, so that a row with nothing marked is not drawn again. */
export const NONE: readonly CarId[] = [];

/** What a row says about the chosen cars. */
export interface Verdict {
  fits: boolean;
  text: string;
}

/** The board only reports gestures. Its owner decides what they mean. */
export interface BoardInput {
  onTapCar(carId: CarId, trackId: TrackId): void;
  onTapTrack(trackId: TrackId): void;
  /** Returns what takes that back, should the drag turn out to be a pinch or a flick. */
  onPickUp(carId: CarId): (() => void) | void;
  /** `index` counts the cars that the drop lies beyond, the dragged ones included. */
  onDrop(position: Position, carId: CarId): void;
}
