import { carLabels, trackName } from '@/wording/names';
import { cm } from '@/wording/numbers';
import type { Layout } from '@/yard/layout';
import type { Plan } from '@/yard/plan';
import { replayPlan } from '@/yard/replay';
import { tightFits } from '@/yard/rules';
import type { Step } from '@/yard/step';
import { markup, type Html } from './html';
import { masthead, REMINDER, TICK_BOX } from './parts';

const STEPS_A_PAGE = 30;
// In characters. Longer text is set in two small lines, so that every row keeps its height.
const TRACK_LINE = 15;
const CARS_LINE = 27;
const TWO_SMALL_CARS_LINES = 60;

const cell = (text: string, line: number): Html =>
  markup`<td class="${text.length > line ? 'small' : ''}">${text}</td>`;

/** A cut too long to list is named by its two ends. */
function describeCars(layout: Layout, { carIds }: Step): string {
  const all = carLabels(layout, carIds);
  if (all.length <= TWO_SMALL_CARS_LINES) return all;
  const ends = [...carIds.slice(0, 1), ...carIds.slice(-1)];
  return `${carIds.length} cars: ${carLabels(layout, ends, ' to ')}`;
}

function noteOn(layout: Layout, step: Step): string {
  if (step.blocked) return 'Needs review';
  const spares = tightFits(layout, step).map(({ spare }) => spare);
  return spares.length > 0 ? `Tight fit:\n${cm(Math.min(...spares))}` : '';
}

const row = (layout: Layout, step: Step, number: number): Html =>
  markup`<tr><th>${TICK_BOX}${number}</th>${cell(trackName(layout, step.from), TRACK_LINE)}
${cell(describeCars(layout, step), CARS_LINE)}${cell(trackName(layout, step.to), TRACK_LINE)}
<td class="small"><b>${noteOn(layout, step)}</b></td></tr>`;

/** Each page stands alone on a clipboard, with its own heading. */
export function compactSheet(layout: Layout, plan: Plan): Html[] {
  const rows = replayPlan(layout, plan).steps.map((step, index) => row(layout, step, index + 1));
  return Array.from(
    { length: Math.max(1, Math.ceil(rows.length / STEPS_A_PAGE)) },
    (_, page) => markup`<div class="compact"><h2>Switch list</h2>${masthead(layout, plan)}
<table><thead><tr><th>Step</th><th>From</th><th>Cars, from the locomotive</th><th>To</th><th>Note</th></tr></thead>
${rows.slice(page * STEPS_A_PAGE, (page + 1) * STEPS_A_PAGE)}</table>${REMINDER}</div>`,
  );
}
