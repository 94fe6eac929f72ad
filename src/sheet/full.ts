import { describeBlocked } from '@/wording/faults';
import { cm, formatLength } from '@/wording/numbers';
import { describeTrainLength, measurementsOf, termsFor } from '@/wording/rules';
import { describeStep, describeTightFit, instructionsFor } from '@/wording/steps';
import { describeTarget, finalStatus } from '@/wording/targets';
import type { Layout } from '@/yard/layout';
import type { Plan } from '@/yard/plan';
import { replayPlan } from '@/yard/replay';
import { standingPlaces, tightFits } from '@/yard/rules';
import { placedCars } from '@/yard/state';
import type { Step } from '@/yard/step';
import { inYardOrder, isMet } from '@/yard/target';
import { diagram } from './diagram';
import { markup, type Html } from './html';
import { masthead, REMINDER, TICK_BOX } from './parts';

const entry = (name: string, value: string): Html =>
  markup`<p><b>${name}</b> <span>${value}</span></p>`;

function measurements(layout: Layout, plan: Plan): Html {
  const tracks = measurementsOf(layout, plan).map(([name, value]) => entry(name, value));
  const placed = new Set(placedCars(plan.start));
  const cars = layout.cars
    .filter(({ id }) => placed.has(id))
    .map((car) => entry(car.label, `${formatLength(car.length)} + ${cm(car.clearance)}`));
  return markup`<h2>Measurements</h2>
<div class="list">${tracks}</div>
<h3>Cars, as length + clearance</h3><div class="list">${cars}</div>`;
}

const cautions = (layout: Layout, step: Step): string[] =>
  step.blocked
    ? [`Needs review: ${describeBlocked(layout, step.blocked)}`]
    : tightFits(layout, step).map((fit) => describeTightFit(layout, fit));

function stepWithDiagram(layout: Layout, plan: Plan, step: Step, number: number): Html {
  const { from, to, carIds } = step;
  const isSmall = layout.tracks.length <= 4 && layout.cars.length <= 16;
  const shown = standingPlaces(layout, plan).filter((id) => isSmall || id === from || id === to);
  const orders = instructionsFor(layout, step).map(
    ({ action, uncouple }) => markup`<p>${action}</p><p class="uncouple">${uncouple}</p>`,
  );
  return markup`<div class="step"><h3>${TICK_BOX}${describeStep(layout, number, step)}</h3>
<div class="orders">${orders}<p>${describeTrainLength(layout, step)}</p>${cautions(layout, step).map((text) => markup`<p class="warning">${text}</p>`)}</div>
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
<h2>Starting positions <small>${termsFor(layout).bearings} Not to scale.</small></h2>
${diagram(layout, plan.start, standingPlaces(layout, plan))}
<h2>Steps <small>${steps.length ? 'Heavy outlines mark the cars just moved.' : 'None yet.'}</small></h2>
${steps.map((step, index) => stepWithDiagram(layout, plan, step, index + 1))}
<section><h2>Final positions ${fault && markup`<small>Not reached until the plan is mended.</small>`}</h2>${diagram(layout, end, standingPlaces(layout, plan))}</section>
<section><h2>Targets <small>${finalStatus(replay, plan.targets)}</small></h2>
<div class="list targets">${targets}</div>${REMINDER}</section>`;
}
