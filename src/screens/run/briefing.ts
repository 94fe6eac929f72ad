import { describePlanFault } from '@/wording/faults';
import { notesOn } from '@/wording/cars';
import { describeTrainLength, instructionsFor } from '@/wording/rules';
import { describeTightFit, REAL_LAYOUT_REMINDER } from '@/wording/steps';
import { finalStatus } from '@/wording/targets';
import type { Layout } from '@/yard/layout';
import type { Plan } from '@/yard/plan';
import { replayPlan } from '@/yard/replay';
import { tightFits } from '@/yard/rules';
import type { RunPlace } from '@/yard/run-place';
import type { Uncoupling } from '@/yard/step';

export interface Order {
  action: string;
  detail: string;
  /** The coupling that `detail` speaks of. */
  parts?: Uncoupling;
}

export interface Briefing {
  cautions: string[];
  orders: Order[];
  /** The owner's notes on the cars to move. */
  notes?: string[];
  /** The room that the step needs. */
  room?: string;
}

const plainly = (action: string, detail: string): Briefing => ({
  cautions: [],
  orders: [{ action, detail }],
});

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
      return plainly('All steps done', finalStatus(layout, replay, plan.targets));
    case 'stopped':
      return plainly('Needs review', describePlanFault(layout, place.fault));
    case 'step': {
      const step = replay.steps[place.done]!;
      return {
        cautions: tightFits(layout, step).map((fit) => describeTightFit(layout, fit)),
        orders: instructionsFor(layout, step).map(({ action, uncouple = '', parts }) => ({
          action,
          detail: uncouple,
          parts,
        })),
        notes: notesOn(layout, step.carIds),
        room: describeTrainLength(layout, step),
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
