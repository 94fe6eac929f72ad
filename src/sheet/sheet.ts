import { describeBlocked, describePlanFault } from '@/wording/faults';
import { titleOfTrack } from '@/wording/names';
import { cm, countOf, formatLength } from '@/wording/numbers';
import {
  describeLeadUse,
  describeStep,
  describeTightFit,
  instructionsFor,
  REAL_LAYOUT_REMINDER,
} from '@/wording/steps';
import { describeTarget, targetStatus } from '@/wording/targets';
import { LEAD, type Layout, type TrackId } from '@/yard/layout';
import type { Step } from '@/yard/move';
import { usesCar, type Plan } from '@/yard/plan';
import { replayPlan } from '@/yard/replay';
import { tightFits } from '@/yard/step-details';
import { isMet } from '@/yard/target';
import { diagram } from './diagram';
import { markup, type Html } from './html';
import { styleFor, type Paper } from './style';

export type SheetKind = 'full' | 'compact';

const STEPS_A_PAGE = 30;
const BOX = markup`<span class="box"></span>`;

const allTracks = (layout: Layout, plan: Plan): TrackId[] => [
  ...(plan.holdOnLead ? [LEAD] : []),
  ...layout.tracks.map(({ id }) => id),
];

function measurements(layout: Layout, plan: Plan): Html {
  const tracks = layout.tracks.map(
    ({ name, length, connected }) =>
      markup`<p><b>${titleOfTrack(name)}</b> ${cm(length)}${connected ? '' : ', not connected'}</p>`,
  );
  const cars = layout.cars
    .filter(({ id }) => usesCar(plan, id))
    .map(
      ({ label, length, clearance }) =>
        markup`<p><b>${label}</b> ${formatLength(length)} + ${cm(clearance)}</p>`,
    );
  return markup`<h2>Measurements</h2>
<p><b>Lead</b> ${cm(layout.leadLength)} · <b>Locomotive</b> ${cm(layout.locoLength)}, ${plan.countLocoOnLead ? 'counted' : 'not counted'} on the lead</p>
<div class="list">${tracks}</div><p>Cars, as length + clearance:</p><div class="list">${cars}</div>`;
}

const cautions = (layout: Layout, step: Step): string[] =>
  step.blocked
    ? [`Needs review: ${describeBlocked(layout, step.blocked)}`]
    : tightFits(layout, step).map((fit) => describeTightFit(layout, fit));

function fullStep(layout: Layout, plan: Plan, step: Step, number: number): Html {
  const { from, to, carIds } = step.move;
  const isSmall = layout.tracks.length <= 4 && layout.cars.length <= 16;
  const shown = allTracks(layout, plan).filter((id) => isSmall || id === from || id === to);
  const orders = instructionsFor(layout, step).map(
    ({ action, uncouple }) => markup`<p>${action}. ${uncouple}.</p>`,
  );
  return markup`<div class="step">${BOX}<div><p><b>${describeStep(layout, number, step.move)}</b></p>${orders}
<p>${describeLeadUse(layout, step)}.</p>${cautions(layout, step).map((text) => markup`<p><b>! ${text}</b></p>`)}</div>
<div>${diagram(layout, step.after, shown, carIds)}</div></div>`;
}

function fullSheet(layout: Layout, plan: Plan): Html {
  const { steps, end } = replayPlan(layout, plan);
  const targets = plan.targets.map(
    (target) =>
      markup`<p><b>${isMet(end, target) ? 'Met' : 'Remaining'}:</b> ${describeTarget(layout, target)}</p>`,
  );
  return markup`${measurements(layout, plan)}
<h2>Starting positions</h2><p>The lead is on the left. Not to scale.</p>${diagram(layout, plan.start, allTracks(layout, plan))}
<h2>Steps</h2>${steps.length === 0 && markup`<p>No steps yet.</p>`}${steps.map((step, index) => fullStep(layout, plan, step, index + 1))}
<h2>Final positions</h2>${diagram(layout, end, allTracks(layout, plan))}
<h2>Targets</h2><p><b>${targetStatus(end, plan.targets)}</b></p><div class="list">${targets}</div>`;
}

function compactSheet(layout: Layout, plan: Plan): Html {
  const rows = replayPlan(layout, plan).steps.map(
    (step, index) =>
      markup`<div class="step">${BOX}<div>${describeStep(layout, index + 1, step.move)}${cautions(layout, step).map((text) => markup` <b>! ${text}</b>`)}</div></div>`,
  );
  const pages = Array.from(
    { length: Math.ceil(rows.length / STEPS_A_PAGE) },
    (_, page) =>
      markup`<div class="compact">${rows.slice(page * STEPS_A_PAGE, (page + 1) * STEPS_A_PAGE)}</div>`,
  );
  return markup`<h2>Switch list</h2>${pages}`;
}

export function sheetHtml(layout: Layout, plan: Plan, kind: SheetKind, paper: Paper): string {
  const { fault } = replayPlan(layout, plan);
  return markup`<!doctype html><html lang="en"><head><meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${layout.name} - ${plan.name}</title><style>${{ markup: styleFor(paper) }}</style></head><body>
<h1>${plan.name}</h1><p>${layout.name} · ${countOf(plan.moves.length, 'step')}${plan.holdOnLead && ' · cars may wait on the lead'}</p>
${fault && markup`<p class="warning">Needs review. ${describePlanFault(layout, fault)}</p>`}
${kind === 'full' ? fullSheet(layout, plan) : compactSheet(layout, plan)}
<p class="warning">${REAL_LAYOUT_REMINDER}</p></body></html>`.markup;
}
