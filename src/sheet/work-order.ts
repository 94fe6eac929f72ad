import { describeLooks } from '@/wording/cars';
import { describePlanFault } from '@/wording/faults';
import { carLabel, trackTitle } from '@/wording/names';
import { cm, titleOfDeal } from '@/wording/numbers';
import { describePar } from '@/wording/progress';
import { describeWorking, measurementsOf, termsFor } from '@/wording/rules';
import { unbroken } from '@/wording/unbroken';
import { describeDeparture, describeErrand, lineupsOf } from '@/wording/work-order';
import { carOf, LOCO, spaceFor, type CarId, type Layout, type TrackId } from '@/yard/layout';
import type { Plan } from '@/yard/plan';
import { replayPlan } from '@/yard/replay';
import { placesOf } from '@/yard/rules';
import { targetsByCar } from '@/yard/target';
import { diagram, sizesFor } from './diagram';
import { markup, type Html } from './html';
import { spotLists } from './measurements';
import { entry, REMINDER, standingAsSeen, TICK_BOX } from './parts';
import { makeStencils, type Stencils } from './stencils';
import { BESIDE_ORDERS, WHOLE_WIDTH } from './style';

const PICTURE = { width: 46, height: 26 };

interface Page {
  layout: Layout;
  plan: Plan;
  stencils: Stencils;
}

function picture({ layout, stencils }: Page, carId: CarId): Html {
  const { kind, colour } = carOf(layout, carId);
  const vehicle = { ...PICTURE, x: 0, y: PICTURE.height + 1, colour };
  const drawn = stencils.draw({ ...vehicle, kind: carId === LOCO ? 'locomotive' : kind });
  return markup`<svg class="picture" width="${PICTURE.width}" height="${PICTURE.height + 2}" aria-hidden="true">${drawn}</svg>`;
}

function errand(page: Page, trackId: TrackId, carId: CarId): Html {
  const { layout, plan } = page;
  const car = carOf(layout, carId);
  const target = targetsByCar(plan.targets).get(carId);
  const details = [describeLooks(car), car.note].filter(Boolean).join(' · ');
  return markup`<div class="errand ${target ? '' : 'free'}">${TICK_BOX}${picture(page, carId)}
<p><b>${unbroken(carLabel(layout, carId))}</b> <span>${unbroken(cm(spaceFor(car)))}</span> <small>${details}</small></p>
<p class="goes">${unbroken(describeErrand(layout, trackId, target))}</p></div>`;
}

const trackGroup = ({ layout }: Page, trackId: TrackId, lines: Html[]): Html | false =>
  lines.length > 0 &&
  markup`<div class="group"><h3>${unbroken(trackTitle(layout, trackId))}</h3>${lines}</div>`;

function lineups(page: Page, trackId: TrackId): Html[] {
  const { layout, plan } = page;
  const vehicle = (carId: CarId): Html =>
    markup`<span>${picture(page, carId)} ${unbroken(carLabel(layout, carId))}</span> `;
  return lineupsOf(layout, trackId, plan.targets).map(
    ({ rule, from, places }) =>
      markup`<section><p>${rule}</p><div class="lineup from-${from}">${places.map(
        ({ name, targets }) =>
          markup`<div><b>${unbroken(name)}</b> ${targets.map(({ carId }) => vehicle(carId))}</div>`,
      )}</div></section>`,
  );
}

/** The job without its solution. Nothing on it depends on the plan's steps. */
export function workOrder(layout: Layout, plan: Plan, width: number): Html {
  const page = { layout, plan, stencils: makeStencils() };
  const yard = { layout, rules: plan, state: plan.start };
  const { fault } = replayPlan(layout, plan);
  const { par } = plan;
  const deal = par?.dealNumber !== undefined && titleOfDeal(par.dealNumber);
  const facts = [layout.name, deal, par && describePar(par)].filter(Boolean);
  const departures = placesOf(layout)
    .flatMap((trackId) => describeDeparture(layout, trackId, plan.targets) ?? [])
    .map((text) => markup`<p><b>${unbroken(text)}</b></p>`);
  const errands = placesOf(layout).map((trackId) => {
    const standing = standingAsSeen(layout, plan.start, trackId);
    return trackGroup(
      page,
      trackId,
      standing.map((carId) => errand(page, trackId, carId)),
    );
  });
  const finish = placesOf(layout).map((id) => trackGroup(page, id, lineups(page, id)));
  const { bearings, firstEnd } = termsFor(layout);
  return markup`<div class="work"><h2 class="sort">Work order</h2><h1>${plan.name}</h1><p>${facts.join(' · ')}</p>${departures}
${fault?.step === 0 && markup`<p class="warning">Needs review. ${describePlanFault(layout, fault)}</p>`}
<h2>At the start <small>${bearings} Not to scale.</small></h2>
${diagram(yard, sizesFor([yard], { ...WHOLE_WIDTH, carHeight: BESIDE_ORDERS.carHeight, width }), page.stencils)}
<h2>Where each car goes <small>By the track where it stands, from ${firstEnd}. Lengths include clearance.</small></h2><div class="errands">${errands}</div>
${finish.some(Boolean) && markup`<h2>Order at the finish</h2>${finish}`}
<section><h2>Rules and lengths</h2><p>${unbroken(describeWorking(layout, plan).join(' '))}</p>
<div class="list">${measurementsOf(layout, plan).map(([name, value]) => entry(name, value))}</div>${spotLists(layout)}${REMINDER}</section>
</div>${page.stencils.definitions()}`;
}
