import { mostCrowded } from '@/drawing/fit';
import { describeCar } from '@/wording/cars';
import { describeBlocked } from '@/wording/faults';
import type { Instruction } from '@/wording/instruction';
import { ordersOf } from '@/wording/orders';
import { describeTrainLength, termsFor } from '@/wording/rules';
import { describeTightFit, headingOfStep } from '@/wording/steps';
import { describeGoal, finalStatus } from '@/wording/targets';
import { unbroken } from '@/wording/unbroken';
import type { Layout } from '@/yard/layout';
import type { Plan } from '@/yard/plan';
import { replayPlan, type Replay } from '@/yard/replay';
import { tightFits } from '@/yard/rules';
import type { Yard, YardState } from '@/yard/state';
import type { Step } from '@/yard/step';
import { inYardOrder, isMet } from '@/yard/target';
import { diagram, sizesFor } from './diagram';
import { markup, type Html } from './html';
import { measurements } from './measurements';
import { actionOf, entry, masthead, REMINDER, TICK_BOX } from './parts';
import { makeStencils } from './stencils';
import { BESIDE_ORDERS, WHOLE_WIDTH } from './style';

const cautions = (layout: Layout, step: Step): string[] =>
  step.blocked
    ? [`Needs review: ${describeBlocked(layout, step.blocked)}`]
    : tightFits(layout, step).map((fit) => describeTightFit(layout, fit));

const orderLines = (order: Instruction): Html =>
  markup`<p>${actionOf(order)}</p>${[order.uncouple, order.caveat].map((detail) => !!detail && markup`<p class="detail">${detail}</p>`)}`;

function stepBlock(
  layout: Layout,
  step: Step,
  number: number,
  orders: Instruction[],
  after: Html[],
): Html {
  return markup`<div class="step"><h3>${TICK_BOX}${unbroken(headingOfStep(layout, number, step))}</h3>
<div class="orders">${orders.map(orderLines)}<p>${describeTrainLength(layout, step)}</p>${cautions(layout, step).map((text) => markup`<p class="warning">${unbroken(text)}</p>`)}</div>
<div class="after">${after}</div></div>`;
}

/** A plan that needs review cannot be run, so it meets no target. */
const targetEntries = (layout: Layout, plan: Plan, { end, fault }: Replay): Html[] =>
  inYardOrder(layout, plan.targets).map((target) =>
    entry(
      `${describeCar(layout, target.carId)} ${describeGoal(layout, target, plan.start)}`,
      fault
        ? 'Not checked'
        : isMet({ layout, state: end, targets: plan.targets }, target)
          ? 'Met'
          : 'Remaining',
    ),
  );

/** No diagram is wider than `width`, in CSS pixels. */
export function fullSheet(layout: Layout, plan: Plan, width: number): Html {
  const replay = replayPlan(layout, plan);
  const { steps, start, end, fault } = replay;
  const yardAt = (state: YardState): Yard => ({ layout, rules: plan, state });
  const stencils = makeStencils();
  const large = sizesFor([yardAt(start), yardAt(end)], { ...WHOLE_WIDTH, width });
  const small = sizesFor([yardAt(start), yardAt(mostCrowded(replay))], {
    ...BESIDE_ORDERS,
    width: Math.min(width, BESIDE_ORDERS.width),
  });
  const showsEveryTrack = layout.tracks.length <= 4 && layout.cars.length <= 16;
  const ordersAt = ordersOf(layout, plan);
  const blocks = steps.map((step, index) => {
    const only = showsEveryTrack ? undefined : step.legs.flatMap(({ tracks }) => tracks);
    const after = diagram({ ...yardAt(step.after), only }, small, stencils, step);
    return stepBlock(layout, step, index + 1, ordersAt(index), after);
  });
  const isTall = showsEveryTrack && layout.tracks.length > 2;
  const whole = (state: YardState): Html[] => diagram(yardAt(state), large, stencils);
  return markup`${masthead(layout, plan)}${measurements(layout, plan)}
<h2>Starting positions <small>${termsFor(layout).bearings} Not to scale.</small></h2>${whole(start)}
<h2>Steps <small>${steps.length ? `An outline marks the cars just moved. ${termsFor(layout).leeway}` : 'None yet.'}</small></h2>
<div class="${isTall ? 'tall' : ''}">${blocks}</div>
<h2>Final positions ${fault && markup`<small>Not reached until the plan is mended.</small>`}</h2>${whole(end)}
<section><h2>Targets <small>${finalStatus(layout, replay, plan.targets)}</small></h2>
<div class="list targets">${targetEntries(layout, plan, replay)}</div>${REMINDER}</section>
${stencils.definitions()}`;
}
