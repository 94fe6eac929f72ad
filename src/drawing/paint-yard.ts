import type { TrackId } from '@/yard/layout';
import type { Step } from '@/yard/step';
import { clamp, CORNER, type Box } from './box';
import { drawCut, startOfCars, widthOfCars } from './cars';
import type { Drawing, DrawnCar, DrawnTrack, Subject } from './drawing';
import { paintVehicles, type Layer } from './layers';
import { linksAlong, linksUsedBy, type Line } from './line';
import type { Ground } from './paints';
import { pathOfArrow, pathOfBox, pathOfLink, pathOfTrack } from './paths';

type Rails = Pick<Drawing, 'tracks' | 'links'>;

/** Rails, turnouts and buffers as one path: all of a drawing's, or those given. */
export function paintRails(
  drawing: Drawing,
  stroke: string,
  { tracks, links }: Rails = drawing,
): Layer {
  const { railWidth, curve } = drawing.sizes;
  const strokeWidth = drawing.hasColumns ? 0.8 * railWidth : railWidth;
  const paths = [
    ...tracks.map((track) => pathOfTrack(track, strokeWidth)),
    ...links.map((link) => pathOfLink(link, curve * 1.5)),
  ];
  return { d: paths.join(''), stroke, strokeWidth };
}

/** Bold hatching would be a blur, and the plain kind shows from beneath. */
const unhatched = (track: DrawnTrack): DrawnTrack =>
  track.rail.look === 'hatched' ? { ...track, rail: { ...track.rail, look: undefined } } : track;

/** The rails of these lines. Among tracks that lie side by side they are bolder too, for the eye to follow. */
export function paintRoute(
  drawing: Drawing,
  stroke: string,
  lines: readonly Line[],
  among: Rails = drawing,
): Layer {
  const trackIds = new Set<TrackId>();
  for (const { tracks } of lines) for (const id of tracks) trackIds.add(id);
  const used = linksUsedBy(drawing, lines);
  const layer = paintRails(drawing, stroke, {
    tracks: among.tracks.filter(({ id }) => trackIds.has(id)).map(unhatched),
    links: among.links.filter((link) => used.has(link)),
  });
  return drawing.hasColumns ? { ...layer, strokeWidth: 1.25 * drawing.sizes.railWidth } : layer;
}

/** An arrowhead between each two tracks of a step, where a train could go either way. */
export function paintDirection(drawing: Drawing, fill: string, { legs }: Step): Layer {
  const links = drawing.hasColumns ? legs.flatMap((leg) => linksAlong(drawing, leg)) : [];
  const size = 5 + 3 * drawing.sizes.railWidth;
  return { d: links.map((link) => pathOfArrow(link, size)).join(''), fill };
}

export const carsOf = ({ tracks }: Drawing): DrawnCar[] => tracks.flatMap(({ cars }) => cars);

/** Dotted from car to car across each turnout that a train stands on, to show that it is one train. */
export function paintTrainLinks(drawing: Drawing, stroke: string): Layer {
  const { carHeight, curve, railWidth } = drawing.sizes;
  const links = linksAlong(drawing, { tracks: drawing.underTrain ?? [], direction: 'right' });
  const paths = links.map(({ corners, easing }) => {
    const raised = corners.map(({ x, y }) => ({ x, y: y - 0.3 * carHeight }));
    return pathOfLink({ corners: raised, easing }, curve);
  });
  return { d: paths.join(''), stroke, strokeWidth: railWidth, strokeDasharray: `${railWidth}` };
}

/** Round the cars that a step will leave where they are, and beside the cars of any other track. */
function boxesOfSetOuts({ layout }: Subject, { tracks, sizes }: Drawing, step: Step): Box[] {
  return step.legs.flatMap(({ setOuts = [], direction }) =>
    setOuts.flatMap(({ trackId, carIds }) => {
      const track = tracks.find(({ id }) => id === trackId);
      if (!track) return [];
      const { rail, area, cars, carsLeft, stand = 0, isReversed = false } = track;
      const staying = cars.filter(({ id }) => carIds.includes(id));
      const roomy = widthOfCars(drawCut(layout, carIds, CORNER, sizes));
      const width =
        staying.length > 0 ? widthOfCars(staying) : Math.min(roomy, rail.right - rail.left);
      const isFromLeft = (direction === 'right') !== isReversed;
      const behind = carsLeft + (isFromLeft ? -width : widthOfCars(cars));
      const x = staying[0]?.x ?? (cars.length > 0 ? behind : startOfCars(rail, stand, width));
      const height = sizes.carHeight + 1;
      return {
        x: clamp(x, area.x, area.x + area.width - width),
        y: rail.y - height - 2,
        width,
        height,
      };
    }),
  );
}

/** Dashed outlines where a step that is still to be made will leave cars. */
export const paintGhosts = (
  yard: Subject,
  drawing: Drawing,
  stroke: string,
  step: Step,
): Layer => ({
  d: boxesOfSetOuts(yard, drawing, step).map(pathOfBox).join(''),
  stroke,
  strokeWidth: 1.75,
  strokeDasharray: '4 3',
});

/** The locomotive and the cars, wherever the locomotive is listed. */
export const withItsLocomotive = <Car>({ locomotive }: Drawing, cars: readonly Car[]) =>
  locomotive ? [locomotive, ...cars] : cars;

/** All of a drawing but its words. */
export const paintYard = (drawing: Drawing, railColour: string, ground: Ground): Layer[] => [
  paintRails(drawing, railColour),
  ...paintVehicles(withItsLocomotive(drawing, carsOf(drawing)), ground),
];
