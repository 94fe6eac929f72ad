import { contains } from '@/drawing/box';
import { boxOfCars, runsOf } from '@/drawing/cars';
import type { DrawnCar, Subject } from '@/drawing/drawing';
import { fittingPitch } from '@/drawing/fit';
import { paintRails } from '@/drawing/paint-yard';
import { letteredSizes, type Sizes } from '@/drawing/sizes';
import { shortenToFit, textWidth } from '@/drawing/text-width';
import { drawYard } from '@/drawing/yard';
import { isolated } from '@/wording/names';
import { cm, countOf } from '@/wording/numbers';
import type { CarId } from '@/yard/layout';
import { freeOn, placeOf } from '@/yard/rules';
import type { Yard } from '@/yard/state';
import { markup, type Html } from './html';
import { path, type Stencils } from './stencils';
import { stripsOf } from './strips';
import { wrapped, type TrackLine } from './wrap';

/** A step seldom changes the far end of a very long track, which would fill pages. */
const CARS_IN_A_STEP = 30;
const TYPE = { name: 11, figures: 10, caption: 10 };

/** In CSS pixels, as is all of a diagram. */
export interface DiagramRoom {
  width: number;
  /** The most that a car of the usual length may take. */
  pitch: number;
  /** The most for any car. */
  carHeight: number;
  plateHeight: number;
}

/** One size of car, at which all of these yards fit the room if any does. */
export function sizesFor(yards: readonly [Yard, ...Yard[]], most: DiagramRoom): Sizes {
  const room = { width: most.width, height: Infinity, hasBadges: false };
  const pitch = Math.min(...yards.map((yard) => fittingPitch(yard, room, most.pitch)));
  const sizes = letteredSizes(yards[0].layout.cars, { ...room, pitch });
  const carHeight = Math.min(sizes.carHeight, most.carHeight);
  // Nothing on paper has to be large enough for a finger.
  return { ...sizes, carHeight, plateHeight: most.plateHeight, railWidth: 1.5 };
}

function figuresOf(yard: Yard, { id, plate, isContinued, leftOut }: TrackLine): string {
  if (leftOut > 0) return `with ${countOf(leftOut, 'more car')} beyond`;
  if (plate.isBrief || isContinued) return '';
  const free = freeOn(yard, id);
  return `${cm(Math.abs(free))} ${free < 0 ? 'over' : 'free'}`;
}

function plateOf(yard: Yard, track: TrackLine): Html {
  const { id, plate, isContinued } = track;
  const suffix = isContinued ? ', continued' : '';
  const figures = figuresOf(yard, track);
  const spare = plate.width - textWidth(`${suffix}  ${figures}`, TYPE.name);
  const name = shortenToFit(placeOf(yard.layout, id).name, TYPE.name, spare);
  return markup`<text class="plate" x="${plate.x}" y="${plate.y + plate.height - 5}"><tspan font-size="${TYPE.name}" font-weight="bold">${isolated(name)}${suffix}</tspan><tspan dx="7" font-size="${TYPE.figures}">${figures}</tspan></text>`;
}

const captionOf = ({ x, y, width, caption, captionSize }: DrawnCar): Html =>
  markup`<text x="${x + width / 2}" y="${y + TYPE.caption + 1}" font-size="${Math.min(captionSize, TYPE.caption)}">${caption}</text>`;

function outlineOf(cars: DrawnCar[], sizes: Sizes): Html {
  const { x, y, width, height } = boxOfCars(cars, sizes);
  return markup`<rect class="moved" x="${x}" y="${y - 2}" width="${width}" height="${height}" rx="3"/>`;
}

/** A yard as the board draws it, in strips that fit the page. The cars that a step `moved` are outlined. */
export function diagram(
  subject: Subject,
  sizes: Sizes,
  stencils: Stencils,
  moved?: readonly CarId[],
): Html[] {
  // Rails are drawn whole, since a track's last line may have room for them.
  const whole = drawYard(subject, { ...sizes, spare: Infinity });
  const drawing = wrapped(whole, moved ? CARS_IN_A_STEP : Infinity);
  const movedIds = new Set(moved);
  return stripsOf(drawing).map((strip) => {
    const { x, y, width, height } = strip.box;
    const tracks = strip.tracks.map((track) => [
      plateOf(subject, track),
      track.cars.map((car) => [stencils.draw(car), captionOf(car)]),
      runsOf(track.cars, movedIds).map((run) => outlineOf(run, sizes)),
    ]);
    const hasLocomotive = contains(strip.box, drawing.locomotive);
    return markup`<svg class="yard" width="${width}" viewBox="${x} ${y} ${width} ${height}">${path(paintRails(drawing, '#555', { ...drawing, ...strip }))}${hasLocomotive && stencils.draw(drawing.locomotive)}${tracks}</svg>`;
  });
}
