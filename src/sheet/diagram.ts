import { contains } from '@/drawing/box';
import { boxOfCars, runsOf } from '@/drawing/cars';
import type { Drawing, DrawnCar, DrawnTrack, Subject } from '@/drawing/drawing';
import { fittingPitch } from '@/drawing/fit';
import { paintDirection, paintRails, paintRoute, paintTrainLinks } from '@/drawing/paint-yard';
import { letteredSizes, type Sizes } from '@/drawing/sizes';
import { drawYard } from '@/drawing/yard';
import type { Yard } from '@/yard/state';
import type { Step } from '@/yard/step';
import { markup, type Html } from './html';
import { stackedPlate, widePlate } from './plates';
import { path, type Stencils } from './stencils';
import { LEAST_SCALE, scaleOf, stripsOf, type Strip } from './strips';
import { wrapped } from './wrap';

/** A step seldom changes the far end of a very long track, which would fill pages. */
const CARS_IN_A_STEP = 30;
const CAPTION = 10;
const ROW_GAP = 9;

/** In CSS pixels, as is all of a diagram. */
export interface DiagramRoom {
  width: number;
  /** The most that a car of the usual length may take. */
  pitch: number;
  /** The most for any car. */
  carHeight: number;
  plateHeight: number;
  lineHeight: number;
}

/** One size of car, at which all of these yards fit the room if any does. */
export function sizesFor(yards: readonly [Yard, ...Yard[]], most: DiagramRoom): Sizes {
  const room = { width: most.width, height: Infinity, hasBadges: false };
  const pitch = Math.min(...yards.map((yard) => fittingPitch(yard, room, most.pitch)));
  const sizes = letteredSizes(yards[0].layout.cars, { ...room, pitch });
  const carHeight = Math.min(sizes.carHeight, most.carHeight);
  // Nothing on paper has to be large enough for a finger.
  return {
    ...sizes,
    carHeight,
    plateHeight: most.plateHeight,
    lineHeight: most.lineHeight,
    rowGap: ROW_GAP,
    railWidth: 1.5,
  };
}

const captionOf = ({ x, y, width, caption, captionSize }: DrawnCar): Html =>
  markup`<text x="${x + width / 2}" y="${y + CAPTION + 1}" font-size="${Math.min(captionSize, CAPTION)}">${caption}</text>`;

function outlineOf(cars: DrawnCar[], sizes: Sizes): Html {
  const { x, y, width, height } = boxOfCars(cars, sizes);
  return markup`<rect class="moved" x="${x}" y="${y - 2}" width="${width}" height="${height}" rx="3"/>`;
}

/** A yard as the board draws it, in strips that fit the page. The cars that a `step` moved are outlined. */
export function diagram(subject: Subject, sizes: Sizes, stencils: Stencils, step?: Step): Html[] {
  const movedIds = new Set(step?.carIds);

  function inStrips<Track extends DrawnTrack>(
    drawing: Drawing & { tracks: readonly Track[] },
    plateOf: (yard: Yard, track: Track) => Html,
    marks: Html | false,
  ): Html[] {
    const { locomotive } = drawing;
    function svgOf({ box, tracks }: Strip<Track>): Html {
      const { x, y, width, height } = box;
      const rails = paintRails(drawing, marks ? '#777' : '#555', { ...drawing, tracks });
      const standing = tracks.map((track) => [
        plateOf(subject, track),
        track.cars.map((car) => [stencils.draw(car), car.caption !== '' && captionOf(car)]),
        runsOf(track.cars, movedIds).map((run) => outlineOf(run, sizes)),
      ]);
      const hasLocomotive = locomotive !== undefined && contains(box, locomotive);
      return markup`<svg class="yard" width="${width * scaleOf(drawing)}" viewBox="${x} ${y} ${width} ${height}">${path(rails)}${marks}${hasLocomotive && stencils.draw(locomotive)}${standing}</svg>`;
    }
    return stripsOf<Track>(drawing).flatMap((strips, part) => [
      ...(part > 0 ? [markup`<p class="onward">Further right:</p>`] : []),
      ...strips.map(svgOf),
    ]);
  }

  // Rails are drawn whole, since a track's last line may have room for them.
  const drawn = drawYard(subject, { ...sizes, spare: Infinity });
  if (!drawn.hasColumns)
    return inStrips(wrapped(drawn, step ? CARS_IN_A_STEP : Infinity), widePlate, false);
  // Columns that are too wide for the page may still be squeezed onto it, if it is all printed smaller.
  const whole =
    drawn.width > sizes.width ? drawYard(subject, { ...sizes, zoom: 1 / LEAST_SCALE }) : drawn;
  const way = step
    ? [paintRoute(whole, '#000', step.legs), paintDirection(whole, '#000', step)]
    : [];
  const marks = [...way, paintTrainLinks(whole, '#000')].filter(({ d }) => d);
  return inStrips(whole, stackedPlate, marks.length > 0 && markup`${marks.map(path)}`);
}
