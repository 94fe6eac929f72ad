import { describePlanFault } from '@/wording/faults';
import { notesOn } from '@/wording/cars';
import type { Instruction } from '@/wording/instruction';
import { ordersOf } from '@/wording/orders';
import { describeTrainLength } from '@/wording/rules';
import { describeTightFit, REAL_LAYOUT_REMINDER, whyNoNextPlan } from '@/wording/steps';
import { finalStatus } from '@/wording/targets';
import type { Layout } from '@/yard/layout';
import type { Plan } from '@/yard/plan';
import { replayPlan, type Replay } from '@/yard/replay';
import { tightFits } from '@/yard/rules';
import type { RunPlace } from '@/yard/run-place';

export interface Order extends Pick<Instruction, 'action' | 'parts' | 'placard'> {
  detail?: string;
}

export interface Briefing {
  cautions: string[];
  orders: Order[];
  /** The owner's notes on the cars to move. */
  notes?: string[];
  /** Such as the room that the step needs. */
  footnote?: string;
}

const NEXT_NIGHT =
  'The next plan starts with the cars where they stand now. Trains can depart and arrive there.';

const plainly = (action: string, detail: string): Briefing => ({
  cautions: [],
  orders: [{ action, detail }],
});

function finish(layout: Layout, plan: Plan, replay: Replay): Briefing {
  const done = plainly('All steps done', finalStatus(layout, replay, plan.targets));
  const refusal = whyNoNextPlan(layout, replay.end);
  return refusal ? { ...done, cautions: [refusal] } : { ...done, footnote: NEXT_NIGHT };
}

function ordersAt(layout: Layout, plan: Plan, place: RunPlace): Briefing {
  const replay = replayPlan(layout, plan);
  switch (place.kind) {
    case 'check-start':
      return plainly('Check the starting positions', REAL_LAYOUT_REMINDER);
    case 'check-again':
      return plainly(
        'Put the cars as shown',
        'Steps that you had already run have been taken out of this plan.',
      );
    case 'finished':
      return finish(layout, plan, replay);
    case 'stopped':
      return plainly('Needs review', describePlanFault(layout, place.fault));
    case 'step': {
      const step = replay.steps[place.done]!;
      return {
        cautions: tightFits(layout, step).map((fit) => describeTightFit(layout, fit)),
        orders: ordersOf(
          layout,
          plan,
        )(place.done).map(({ action, uncouple, caveat, parts, placard }) => ({
          action,
          detail: uncouple ?? caveat,
          parts,
          placard,
        })),
        notes: notesOn(layout, step.carIds),
        footnote: describeTrainLength(layout, step),
      };
    }
  }
}

/** A plan that will stop short says so from the first, before any car has been moved for it. */
export function briefingAt(layout: Layout, plan: Plan, place: RunPlace): Briefing {
  const { fault } = replayPlan(layout, plan);
  const briefing = ordersAt(layout, plan, place);
  if (!fault || place.kind === 'stopped') return briefing;
  const review = `Needs review. ${describePlanFault(layout, fault)}`;
  return { ...briefing, cautions: [review, ...briefing.cautions] };
}
