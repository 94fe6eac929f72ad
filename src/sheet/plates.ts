import type { DrawnTrack } from '@/drawing/drawing';
import { fitLine, spotChoices, spotNamesOf } from '@/drawing/plate';
import { shortenToFit, textWidth } from '@/drawing/text-width';
import { isolated } from '@/wording/names';
import { cm, countOf } from '@/wording/numbers';
import { trackOf, type TrackId } from '@/yard/layout';
import { freeOn, placeOf } from '@/yard/rules';
import type { Yard } from '@/yard/state';
import { markup, type Html } from './html';
import type { TrackLine } from './wrap';

const TYPE = { name: 11, figures: 10, line: 11.5 };

function describeFree(yard: Yard, id: TrackId): string {
  const free = freeOn(yard, id);
  return `${cm(Math.abs(free))} ${free < 0 ? 'over' : 'free'}`;
}

function figuresOf(yard: Yard, { id, plate, isContinued, leftOut }: TrackLine): string {
  if (leftOut > 0) return `with ${countOf(leftOut, 'more car')} beyond`;
  return plate.isBrief || isContinued ? '' : describeFree(yard, id);
}

/** A name and its figures in one line, over the rail. */
export function widePlate(yard: Yard, track: TrackLine): Html {
  const { id, plate, isContinued } = track;
  const suffix = isContinued ? ', continued' : '';
  const figures = figuresOf(yard, track);
  const spare = plate.width - textWidth(`${suffix}  ${figures}`, TYPE.name);
  const name = shortenToFit(placeOf(yard.layout, id).name, TYPE.name, spare);
  return markup`<text class="plate" x="${plate.x}" y="${plate.y + plate.height - 5}"><tspan font-size="${TYPE.name}" font-weight="bold">${isolated(name)}${suffix}</tspan><tspan dx="7" font-size="${TYPE.figures}">${figures}</tspan></text>`;
}

/** Under the rail: the name, and as many of its figures and its spots as there are lines for. */
export function stackedPlate(yard: Yard, { id, plate, rail, cars }: DrawnTrack): Html {
  const { name, keepClear } = trackOf(yard.layout, id);
  const spots = spotNamesOf(yard.layout, id);
  const lines = [
    [name],
    [keepClear ? 'Keep clear' : describeFree(yard, id)],
    ...(spots.length > 0 ? [spotChoices(spots)] : []),
  ];
  // With no captions between, a name keeps to its rail, and is not taken for the next row's.
  const top = cars.length > 0 ? plate.y : rail.y + 6;
  const shown = lines.slice(0, Math.max(1, Math.floor(plate.height / TYPE.line)));
  return markup`${shown.map((choices, index) => {
    const { text, size } = fitLine(choices, index ? TYPE.figures : TYPE.name, plate.width);
    return markup`<text class="plate" x="${plate.x}" y="${top + (index + 0.75) * TYPE.line}" font-size="${size}"${index === 0 && markup` font-weight="bold"`}>${isolated(text)}</text>`;
  })}`;
}
