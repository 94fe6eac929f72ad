import { termsFor } from '@/wording/rules';
import { isTrackPlan, type Layout } from '@/yard/layout';
import type { Plan } from '@/yard/plan';
import { replayPlan } from '@/yard/replay';
import { cutList } from './cut-list';
import { markup, type Html } from './html';
import { noteCell, ROW_HEIGHT } from './list';
import { masthead, REMINDER, TICK_BOX } from './parts';
import { driveList } from './track-plan/drive-list';

const ROOM_ON_A_PAGE = 30 * ROW_HEIGHT;

/** Each page stands alone on a clipboard, with its own heading. */
export function compactSheet(layout: Layout, plan: Plan): Html {
  const { headings, rowFor } = (isTrackPlan(layout) ? driveList : cutList)(layout, plan);
  const { leeway } = termsFor(layout);
  const pages: Html[][] = [[]];
  let used = 0;
  replayPlan(layout, plan).steps.forEach((step, index) => {
    const { cells, height, below = null } = rowFor(step, index);
    if (used > 0 && used + height > ROOM_ON_A_PAGE) {
      pages.push([]);
      used = 0;
    }
    used += height;
    pages[pages.length - 1]!.push(
      markup`<tbody><tr><th>${TICK_BOX}${index + 1}</th>${cells}${noteCell(layout, step)}</tr>${below}</tbody>`,
    );
  });
  return markup`${pages.map(
    (rows) => markup`<div class="compact"><h2>Switch list</h2>${masthead(layout, plan)}
<table><thead><tr><th>Step</th>${headings}<th>Note</th></tr></thead>${rows}</table>${!!leeway && markup`<p>${leeway}</p>`}${REMINDER}</div>`,
  )}`;
}
