import { textWidth } from '@/drawing/text-width';
import { cm } from '@/wording/numbers';
import type { Layout } from '@/yard/layout';
import { tightFits } from '@/yard/rules';
import type { Step } from '@/yard/step';
import { markup, type Html } from './html';

/** In points, as are all heights and widths of a switch list. */
export const TYPE = { usual: 9, small: 7 };
export const ROW_HEIGHT = 19;
const LINE_HEIGHT = 11.5;
const PADDING = 6;
/** Words seldom fill a line to its end. */
export const LINE_FILL = 0.85;

/** A step's row, between its number and its note. */
export interface ListRow {
  cells: Html;
  height: number;
  /** A row of its own that follows. */
  below?: Html;
}

/** The columns that a kind of layout has between the step's number and its note. */
export interface ListForm {
  headings: Html;
  rowFor(step: Step, index: number): ListRow;
}

/** Of a cell in which these words run on for as many lines as they need. */
export const heightOf = (text: string, width: number): number =>
  Math.max(
    ROW_HEIGHT,
    Math.ceil(textWidth(text, TYPE.usual) / (LINE_FILL * width)) * LINE_HEIGHT + PADDING,
  );

export function noteCell(layout: Layout, step: Step): Html {
  const spares = tightFits(layout, step).map(({ spare }) => spare);
  const fit = spares.length > 0 ? `Tight fit:\n${cm(Math.min(...spares))}` : '';
  return markup`<td class="note small"><b>${step.blocked ? 'Needs review' : fit}</b></td>`;
}
