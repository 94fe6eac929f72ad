import { grown, overlap, type Box } from '@/drawing/box';
import type { Drawing, DrawnTrack } from '@/drawing/drawing';

/** A part of a drawing that no page break runs through. */
export interface Strip<Track> {
  box: Box;
  tracks: Track[];
}

/** Any taller, and a strip that has to start a new page would leave a large gap. */
const TALLEST = 470;
/** Any smaller, and the cars' labels could not be read. */
export const LEAST_SCALE = 0.75;

/** Where to cut a drawing across: at the tops of tracks, from 0 to its foot. */
function cutsAcross({ tracks, height }: Drawing): number[] {
  const cuts = [0];
  for (const { area } of [...tracks].sort((a, b) => a.area.y - b.area.y)) {
    if (area.y + area.height - cuts[cuts.length - 1]! > TALLEST) cuts.push(area.y);
  }
  return [...cuts, height];
}

/** Where to cut it down: before a column's turnouts, or failing that between the cars of one too long for a page. */
function cutsDown({ tracks, width }: Drawing, widest: number): number[] {
  const ends = tracks.map(({ plate }) => plate.x + plate.width);
  const isClear = (x: number): boolean =>
    tracks.every(({ plate, cars }) =>
      [plate, ...cars].every((box) => x <= box.x || x >= box.x + box.width),
    );
  const couplings = tracks.flatMap(({ cars }) => cars.map(({ x }) => x));
  const cuts = [0];
  for (let left = 0; width - left > widest; cuts.push(left)) {
    const isOnPage = (x: number): boolean => x > left + widest / 3 && x <= left + widest;
    const lastOf = (xs: number[]): number[] => xs.filter(isOnPage).sort((a, b) => b - a);
    left = lastOf(ends).find(isClear) ?? lastOf(couplings)[0] ?? left + widest;
  }
  return [...cuts, width];
}

const between = (cuts: readonly number[]): [start: number, length: number][] =>
  cuts.slice(1).map((end, index) => [cuts[index]!, end - cuts[index]!]);

/** How much a drawing is shrunk so that the page's width, or a few of them, will hold it. */
export const scaleOf = ({ width, sizes }: Drawing): number =>
  Math.max(LEAST_SCALE, Math.min(1, sizes.width / width));

/** A drawing from the top down, and then again for each further page's width of it. */
export function stripsOf<Track extends DrawnTrack>(
  drawing: Drawing & { tracks: readonly Track[] },
): Strip<Track>[][] {
  const rows = between(cutsAcross(drawing));
  const all: readonly Track[] = drawing.tracks;
  const widest = drawing.sizes.width / scaleOf(drawing) + 0.5;
  return between(cutsDown(drawing, widest)).map(([x, width]) =>
    rows
      .map(([y, height]) => {
        const box = { x, y, width, height };
        return { box, tracks: all.filter(({ area }) => overlap(area, grown(box, -0.5))) };
      })
      .filter(({ tracks }) => tracks.length > 0),
  );
}
