import { clamp } from '@/drawing/box';
import { textWidth } from '@/drawing/text-width';
import { carInOrder } from '@/wording/instruction';
import { carLabel, trackName } from '@/wording/names';
import { cm } from '@/wording/numbers';
import { describeSpotting } from '@/wording/orders';
import { unbroken } from '@/wording/unbroken';
import { lengthOfCars, type CarId, type Layout } from '@/yard/layout';
import type { Plan } from '@/yard/plan';
import { spottingsOf } from '@/yard/spotting';
import { markup, type Html } from './html';
import { heightOf, LINE_FILL, ROW_HEIGHT, TYPE, type ListForm } from './list';
import { END_COLUMN, TEXT_WIDTH } from './style';

const TRACK_COLUMN = { least: 50, most: 113 };

/** Text too long for its cell is set in two small lines, so that every row keeps its height. */
const cell = (column: 'from' | 'cut' | 'to', text: string, width: number): Html =>
  markup`<td class="${column} ${textWidth(`${text} `, TYPE.usual) > width ? 'small' : ''}">${unbroken(text)}</td>`;

/** A cut too long to list is named by its two ends, and failing that by their labels alone. */
function describeCars(layout: Layout, carIds: readonly CarId[], width: number): string {
  const ends = [...carIds.slice(0, 1), ...carIds.slice(-1)];
  const byEnds = (name: typeof carLabel): string =>
    `${carIds.length} cars: ${ends.map((id) => name(layout, id)).join(' to ')}`;
  const fuller = [carIds.map((id) => carInOrder(layout, id)).join(', '), byEnds(carInOrder)];
  const fits = (text: string): boolean => textWidth(text, TYPE.small) <= 2 * LINE_FILL * width;
  return fuller.find(fits) ?? byEnds(carLabel);
}

/** A switch list whose steps each take one cut from one track to another. */
export function cutList(layout: Layout, plan: Plan): ListForm {
  const names = layout.tracks.map(({ name }) => textWidth(`${name}  `, TYPE.usual));
  const track = Math.ceil(clamp(Math.max(0, ...names), TRACK_COLUMN.least, TRACK_COLUMN.most));
  // The cars get whatever room the tracks' names leave.
  const cars = TEXT_WIDTH - 2 * track - 3 * END_COLUMN;
  const trackHeading = (text: string): Html => markup`<th style="width: ${track}pt">${text}</th>`;
  const spottings = spottingsOf(layout, plan);
  return {
    headings: markup`${trackHeading('From')}<th class="cut">Cars, from the locomotive</th>${trackHeading('To')}<th class="length">Length</th>`,
    rowFor({ from, to, carIds }, index) {
      const spots = spottings
        .filter((spotting) => spotting.index === index)
        .map((spotting) => `${describeSpotting(layout, spotting).action}.`)
        .join(' ');
      const cells = markup`${cell('from', trackName(layout, from), track)}
${cell('cut', describeCars(layout, carIds, cars), cars)}${cell('to', trackName(layout, to), track)}
<td class="length">${cm(lengthOfCars(layout, carIds))}</td>`;
      if (!spots) return { cells, height: ROW_HEIGHT };
      return {
        cells,
        height: ROW_HEIGHT + heightOf(spots, TEXT_WIDTH - END_COLUMN),
        below: markup`<tr class="spots"><th></th><td class="words" colspan="5">${unbroken(spots)}</td></tr>`,
      };
    },
  };
}
