import { describePlanFault } from '@/wording/faults';
import type { Instruction } from '@/wording/instruction';
import { cm, countOf } from '@/wording/numbers';
import { describeRules, termsFor } from '@/wording/rules';
import { REAL_LAYOUT_REMINDER } from '@/wording/steps';
import { unbroken } from '@/wording/unbroken';
import { turnedAsSeen, type CarId, type Layout, type TrackId } from '@/yard/layout';
import { longestTrain } from '@/yard/metrics';
import type { Plan } from '@/yard/plan';
import { replayPlan } from '@/yard/replay';
import { carsOn, type YardState } from '@/yard/state';
import { markup, type Html } from './html';

export const TICK_BOX = markup`<span class="box"></span>`;
export const REMINDER = markup`<p class="reminder">${REAL_LAYOUT_REMINDER}</p>`;

/** Which way to drive stands out from what is done before and after. */
export const actionOf = ({ action, placard }: Instruction): Html =>
  placard?.arrow ? markup`<b>${unbroken(action)}</b>` : markup`${unbroken(action)}`;

/** A track's cars in the order in which its diagram shows them. */
export const standingAsSeen = (layout: Layout, state: YardState, trackId: TrackId): CarId[] =>
  turnedAsSeen(layout, carsOn(state, trackId));

/** A line of a list, with any details in small type below it. */
export function entry(name: string, value: string, details: readonly string[] = []): Html {
  const below = details.filter(Boolean).map((detail) => markup`<small>${detail}</small>`);
  return markup`<p><b>${unbroken(name)}</b> <span>${value}</span>${below}</p>`;
}

export function masthead(layout: Layout, plan: Plan): Html {
  const { fault } = replayPlan(layout, plan);
  const longest = longestTrain(layout, plan);
  const facts = [
    layout.name,
    countOf(plan.moves.length, 'step'),
    ...(longest > 0 ? [unbroken(`${termsFor(layout).longestTrain} ${cm(longest)}`)] : []),
    ...describeRules(plan),
  ];
  return markup`<h1>${plan.name}</h1>
<p>${facts.join(' · ')}</p>
${fault && markup`<p class="warning">Needs review. ${describePlanFault(layout, fault)}</p>`}`;
}
