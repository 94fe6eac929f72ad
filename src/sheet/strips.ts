import type { Box } from '@/drawing/box';
import type { Drawing, DrawnCar, DrawnLink, DrawnTrack } from '@/drawing/drawing';

export interface TrackPiece extends DrawnTrack {
  isContinued: boolean;
  goesOn: boolean;
  /** How many cars lie beyond this piece, and are in no other. */
  leftOut: number;
}

/** A part of a drawing that fits across a page, and that no page break runs through. */
export interface Strip {
  box: Box;
  tracks: TrackPiece[];
  links: readonly DrawnLink[];
}

/** Any taller, and a strip that has to start a new page would leave a large gap. */
const TALLEST = 470;
/** The rail that shows before a continued track's first car. */
const INDENT = 24;
/** Kept clear at the right, for a buffer. */
const END_ROOM = 8;

/** A track in pieces no wider than `width`, parted between cars. */
function piecesOf(track: DrawnTrack, width: number, most: number): TrackPiece[] {
  const lines: { left: number; cars: DrawnCar[] }[] = [{ left: 0, cars: [] }];
  for (const car of track.cars) {
    const line = lines[lines.length - 1]!;
    if (car.x + car.width <= line.left + width - END_ROOM) line.cars.push(car);
    else lines.push({ left: car.x - INDENT, cars: [car] });
  }
  const { area, plate, rail, buffers } = track;
  const leftOut = lines.slice(most).reduce((sum, { cars }) => sum + cars.length, 0);
  return lines.slice(0, most).map(({ left, cars }, index) => {
    const isContinued = index > 0;
    const goesOn = index < lines.length - 1;
    const right = Math.min(rail.right, left + width - END_ROOM);
    const plateRight = left + plate.x + plate.width;
    return {
      ...track,
      isContinued,
      goesOn,
      leftOut: index === most - 1 ? leftOut : 0,
      cars,
      area: { ...area, x: left, width },
      plate: isContinued
        ? { ...plate, x: left + INDENT, width: plateRight - left - INDENT }
        : plate,
      rail: { ...rail, left: Math.max(rail.left, left), right: goesOn ? left + width : right },
      buffers: buffers.filter((end) => (end === 'left' ? !isContinued : !goesOn)),
    };
  });
}

/** Where to cut a drawing across: at the tops of tracks, from 0 to its foot. */
function cutsAcross({ tracks, height }: Drawing): number[] {
  const cuts = [0];
  for (const { area } of tracks) {
    if (area.y + area.height - cuts[cuts.length - 1]! > TALLEST) cuts.push(area.y);
  }
  return [...cuts, height];
}

/**
 * A drawing from the top down. Cars that lie beyond `width` follow the strip that has their track,
 * in `mostPieces` of a track at most.
 */
export function stripsOf(drawing: Drawing, width: number, mostPieces: number): Strip[] {
  const cuts = cutsAcross(drawing);
  return cuts.slice(1).flatMap((bottom, index) => {
    const top = cuts[index]!;
    const pieces = drawing.tracks
      .filter(({ area }) => area.y >= top && area.y < bottom)
      .flatMap((track) => piecesOf(track, width, mostPieces));
    const first: Strip = {
      box: { x: 0, y: top, width, height: bottom - top },
      tracks: pieces.filter(({ isContinued }) => !isContinued),
      links: drawing.links,
    };
    const rest = pieces.filter(({ isContinued }) => isContinued);
    return [first, ...rest.map((piece) => ({ box: piece.area, tracks: [piece], links: [] }))];
  });
}
