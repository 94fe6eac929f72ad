import type { Box } from '@/drawing/box';
import type { TrackLine, WrappedDrawing } from './wrap';

/** A part of a drawing that no page break runs through. */
export interface Strip {
  box: Box;
  tracks: TrackLine[];
}

/** Any taller, and a strip that has to start a new page would leave a large gap. */
const TALLEST = 470;

/** Where to cut a drawing across: at the tops of tracks, from 0 to its foot. */
function cutsAcross({ tracks, height }: WrappedDrawing): number[] {
  const cuts = [0];
  for (const { area } of tracks) {
    if (area.y + area.height - cuts[cuts.length - 1]! > TALLEST) cuts.push(area.y);
  }
  return [...cuts, height];
}

/** A drawing from the top down. */
export function stripsOf(drawing: WrappedDrawing): Strip[] {
  const cuts = cutsAcross(drawing);
  return cuts.slice(1).map((bottom, index) => {
    const top = cuts[index]!;
    return {
      box: { x: 0, y: top, width: drawing.width, height: bottom - top },
      tracks: drawing.tracks.filter(({ area }) => area.y >= top && area.y < bottom),
    };
  });
}
