import { describeBlocked } from '@/wording/faults';
import { titleOfTrack } from '@/wording/names';
import { cm, formatLength } from '@/wording/numbers';
import { describeLeadUse, describeStep, describeTightFit, instructionsFor } from '@/wording/steps';
import { describeTarget, finalStatus } from '@/wording/targets';
import { LEAD, type Layout, type TrackId } from '@/yard/layout';
import type { Step } from '@/yard/move';
import type { Plan } from '@/yard/plan';
import { replayPlan } from '@/yard/replay';
import { placedCars } from '@/yard/state';
import { tightFits } from '@/yard/step-details';
import { inYardOrder, isMet } from '@/yard/target';
import { diagram } from './diagram';
import { markup, type Html } from './html';
import { masthead, REMINDER, TICK_BOX } from './parts';

const allTracks = (layout: Layout, plan: Plan): TrackId[] => [
  ...(plan.holdOnLead ? [LEAD] : []),
  ...layout.tracks.map(({ id }) => id),
];

const entry = (name: string, value: string): Html =>
  markup`<p><b>${name}</b> <span>${value}</span></p>`;

function measurements(layout: Layout, plan: Plan): Html {
  const loco = `${cm(layout.locoLength)}${plan.countLocoOnLead ? '' : ', not counted on the lead'}`;
  const tracks = layout.tracks.map(({ name, length, connected }) =>
    entry(titleOfTrack(name), `${cm(length)}${connected ? '' : ', not connected'}`),
  );
  const placed = new Set(placedCars(plan.start));
  const cars = layout.cars
    .filter(({ id }) => placed.has(id))
    .map((car) => entry(car.label, `${formatLength(car.length)} + ${cm(car.clearance)}`));
  return markup`<h2>Measurements</h2>
<div class="list">${entry('Lead', cm(layout.leadLength))}${entry('Locomotive', loco)}${tracks}</div>
<h3>Cars, as length + clearance</h3><div class="list">${cars}</div>`;
}

const cautions = (layout: Layout, step: Step): string[] =>
  step.blocked
    ? [`Needs review: ${describeBlocked(layout, step.blocked)}`]
    : tightFits(layout, step).map((fit) => describeTightFit(layout, fit));

function stepWithDiagram(layout: Layout, plan: Plan, step: Step, number: number): Html {
  const { from, to, carIds } = step.move;
  const isSmall = layout.tracks.length <= 4 && layout.cars.length <= 16;
  const shown = allTracks(layout, plan).filter((id) => isSmall || id === from || id === to);
  const orders = instructionsFor(layout, step).map(
    ({ action, uncouple }) => markup`<p>${action}</p><p class="uncouple">${uncouple}</p>`,
  );
  return markup`<div class="step"><h3>${TICK_BOX}${describeStep(layout, number, step.move)}</h3>
<div class="orders">${orders}<p>${describeLeadUse(layout, step)}</p>${cautions(layout, step).map((text) => markup`<p class="warning">${text}</p>`)}</div>
<div class="after">${diagram(layout, step.after, shown, carIds)}</div></div>`;
}

export function fullSheet(layout: Layout, plan: Plan): Html {
  const replay = replayPlan(layout, plan);
  const { steps, end, fault } = replay;
  // A plan that needs review cannot be run, so it reaches no position and meets no target.
  const targets = inYardOrder(layout, plan.targets).map((target) =>
    entry(
      describeTarget(layout, target),
      fault ? 'Not checked' : isMet(end, target) ? 'Met' : 'Remaining',
    ),
  );
  return markup`${masthead(layout, plan)}${measurements(layout, plan)}
<h2>Starting positions <small>The lead is on the left. Not to scale.</small></h2>
${diagram(layout, plan.start, allTracks(layout, plan))}
<h2>Steps <small>${steps.length ? 'Heavy outlines mark the cars just moved.' : 'None yet.'}</small></h2>
${steps.map((step, index) => stepWithDiagram(layout, plan, step, index + 1))}
<section><h2>Final positions ${fault && markup`<small>Not reached until the plan is mended.</small>`}</h2>${diagram(layout, end, allTracks(layout, plan))}</section>
<section><h2>Targets <small>${finalStatus(replay, plan.targets)}</small></h2>
<div class="list targets">${targets}</div>${REMINDER}</section>`;
}
