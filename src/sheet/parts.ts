import { describePlanFault } from '@/wording/faults';
import { countOf } from '@/wording/numbers';
import { REAL_LAYOUT_REMINDER } from '@/wording/steps';
import type { Layout } from '@/yard/layout';
import type { Plan } from '@/yard/plan';
import { replayPlan } from '@/yard/replay';
import { markup, type Html } from './html';

export const TICK_BOX = markup`<span class="box"></span>`;
export const REMINDER = markup`<p class="reminder">${REAL_LAYOUT_REMINDER}</p>`;

export function masthead(layout: Layout, plan: Plan): Html {
  const { fault } = replayPlan(layout, plan);
  return markup`<h1>${plan.name}</h1>
<p>${layout.name} · ${countOf(plan.moves.length, 'step')}${plan.holdOnLead && ' · cars may wait on the lead'}</p>
${fault && markup`<p class="warning">Needs review. ${describePlanFault(layout, fault)}</p>`}`;
}
