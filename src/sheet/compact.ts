import { clamp } from '@/drawing/box';
import { textWidth } from '@/drawing/text-width';
import { carLabel, trackName } from '@/wording/names';
import { cm } from '@/wording/numbers';
import { carInOrder } from '@/wording/instruction';
import type { CarId, Layout } from '@/yard/layout';
import type { Plan } from '@/yard/plan';
import { replayPlan } from '@/yard/replay';
import { tightFits } from '@/yard/rules';
import type { Step } from '@/yard/step';
import { markup, type Html } from './html';
import { masthead, REMINDER, TICK_BOX, unbroken } from './parts';
import { END_COLUMN, TEXT_WIDTH } from './style';

const STEPS_A_PAGE = 30;
// In points. Text too long for its cell is set in two small lines, so that every row keeps its height.
const TYPE = { usual: 9, small: 7 };
const TRACK_COLUMN = { least: 50, most: 113 };
/** Words seldom fill a line to its end. */
const TWO_LINES = 1.7;

interface Columns {
  track: number;
  cars: number;
}

/** The cars get whatever room the tracks' names leave. */
function columnsFor({ tracks }: Layout): Columns {
  const longest = Math.max(0, ...tracks.map(({ name }) => textWidth(`${name}  `, TYPE.usual)));
  const track = Math.ceil(clamp(longest, TRACK_COLUMN.least, TRACK_COLUMN.most));
  return { track, cars: TEXT_WIDTH - 2 * (track + END_COLUMN) };
}

const cell = (column: 'from' | 'cut' | 'to', text: string, width: number): Html =>
  markup`<td class="${column} ${textWidth(`${text} `, TYPE.usual) > width ? 'small' : ''}">${unbroken(text)}</td>`;

/** A cut too long to list is named by its two ends, and failing that by their labels alone. */
function describeCars(layout: Layout, carIds: readonly CarId[], width: number): string {
  const ends = [...carIds.slice(0, 1), ...carIds.slice(-1)];
  const byEnds = (name: typeof carLabel): string =>
    `${carIds.length} cars: ${ends.map((id) => name(layout, id)).join(' to ')}`;
  const fuller = [carIds.map((id) => carInOrder(layout, id)).join(', '), byEnds(carInOrder)];
  return (
    fuller.find((text) => textWidth(text, TYPE.small) <= TWO_LINES * width) ?? byEnds(carLabel)
  );
}

function noteOn(layout: Layout, step: Step): string {
  if (step.blocked) return 'Needs review';
  const spares = tightFits(layout, step).map(({ spare }) => spare);
  return spares.length > 0 ? `Tight fit:\n${cm(Math.min(...spares))}` : '';
}

const row = (layout: Layout, step: Step, number: number, { track, cars }: Columns): Html =>
  markup`<tr><th>${TICK_BOX}${number}</th>${cell('from', trackName(layout, step.from), track)}
${cell('cut', describeCars(layout, step.carIds, cars), cars)}${cell('to', trackName(layout, step.to), track)}
<td class="note small"><b>${noteOn(layout, step)}</b></td></tr>`;

/** Each page stands alone on a clipboard, with its own heading. */
export function compactSheet(layout: Layout, plan: Plan): Html[] {
  const columns = columnsFor(layout);
  const trackHeading = (text: string): Html =>
    markup`<th style="width: ${columns.track}pt">${text}</th>`;
  const rows = replayPlan(layout, plan).steps.map((step, index) =>
    row(layout, step, index + 1, columns),
  );
  return Array.from(
    { length: Math.max(1, Math.ceil(rows.length / STEPS_A_PAGE)) },
    (_, page) => markup`<div class="compact"><h2>Switch list</h2>${masthead(layout, plan)}
<table><thead><tr><th>Step</th>${trackHeading('From')}<th class="cut">Cars, from the locomotive</th>${trackHeading('To')}<th>Note</th></tr></thead>
${rows.slice(page * STEPS_A_PAGE, (page + 1) * STEPS_A_PAGE)}</table>${REMINDER}</div>`,
  );
}
