import type { Replay } from '@/yard/replay';
import { carsOn, type YardState } from '@/yard/state';
import type { Step } from '@/yard/step';
import { fitsIn, type Size } from './box';
import type { Drawing, Subject } from './drawing';
import { letteredSizes, pictureSizes, SQUEEZED_PITCH } from './sizes';
import { drawYard } from './yard';

/** Widths for a car of the usual length, from a tablet's down to what a finger needs. */
const PITCHES = [96, 84, 74, 66, 58, 52, 47, 42, 38, 34, 30, 28, 27, 26, 25, 24, 22, 20];
/** Cars this wide are as low as any, so narrower ones save no height. */
const LOW_PITCH = 34;
/** For a yard that must be panned anyway. */
const PANNED_PITCH = 30;
/** Room for this many more cars is kept where it can be, so that few moves change the scale. */
const SPARE_CARS = 2;

export interface Room extends Size {
  text?: number;
  hasBadges?: boolean;
}

/** The widest cars, up to `most`, with which the whole yard shows. */
export function fittingPitch(subject: Subject, room: Room, most = Infinity): number {
  const text = room.text ?? 1;
  function fits(pitch: number): boolean {
    const isLow = pitch <= LOW_PITCH * text;
    const sizes = letteredSizes(subject.layout.cars, { ...room, pitch });
    const drawing = drawYard(subject, { ...sizes, spare: isLow ? 0 : SPARE_CARS * pitch });
    const hasRoomOnRails =
      (drawing.scaledWidth ?? 0) <= room.width || pitch <= SQUEEZED_PITCH * text;
    return hasRoomOnRails && (isLow ? drawing.width <= room.width : fitsIn(drawing, room));
  }
  const pitches = PITCHES.map((pitch) => pitch * text).filter((pitch) => pitch <= most);
  // Whatever fits does so with narrower cars too, so the choices can be halved.
  let [tooWide, narrowEnough] = [-1, pitches.length - 1];
  if (narrowEnough < 0 || !fits(pitches[narrowEnough]!)) return PANNED_PITCH * text;
  while (narrowEnough - tooWide > 1) {
    const middle = (tooWide + narrowEnough) >> 1;
    if (fits(pitches[middle]!)) narrowEnough = middle;
    else tooWide = middle;
  }
  return pitches[narrowEnough]!;
}

/** The position after the step that leaves most cars on one track. */
export function mostCrowded({ steps, start }: Replay): YardState {
  const crowd = ({ after, to }: Step): number => carsOn(after, to).length;
  return steps.length ? steps.reduce((a, b) => (crowd(b) > crowd(a) ? b : a)).after : start;
}

/** A little less than 1 where that shows the whole yard, and otherwise 1. */
export const fittingZoom = (subject: Subject, room: Room, pitch: number): number =>
  [1, 0.9, 0.8].find((zoom) =>
    fitsIn(drawYard(subject, letteredSizes(subject.layout.cars, { ...room, pitch, zoom })), room),
  ) ?? 1;

/** In rows' heights. */
const WIDEST_PITCH = 1.6;
const LEAST_SIZE = 0.05;

/** Shrinks a size until what is drawn with it takes no more than its room, a `share` of 1. */
function shrunk(size: number, shareWith: (size: number) => number): number {
  const share = shareWith(size);
  return share <= 1 || size < LEAST_SIZE ? size : shrunk((0.98 * size) / share, shareWith);
}

/** The whole yard within `size`, however large, with no words. Rows are `tallest` high at most. */
export function drawPicture(subject: Subject, size: Size, tallest: number): Drawing {
  const { cars } = subject.layout;
  const hasCars = Object.values(subject.state).some((carIds) => carIds.length > 0);
  const draw = (pitch: number, rowHeight: number, width = 0): Drawing =>
    drawYard(subject, {
      ...pictureSizes(cars, pitch, rowHeight),
      width,
      spare: hasCars ? 2 * SPARE_CARS * pitch : Infinity,
    });
  const rowHeight = shrunk(tallest, (height) => draw(height, height).height / size.height);
  const pitch = shrunk(
    WIDEST_PITCH * rowHeight,
    (width) => draw(width, rowHeight).width / size.width,
  );
  return draw(pitch, rowHeight, size.width);
}
