import { describePlanFault } from '@/wording/faults';
import {
  describeLeadUse,
  describeTightFit,
  instructionsFor,
  REAL_LAYOUT_REMINDER,
} from '@/wording/steps';
import { targetStatus } from '@/wording/targets';
import type { Layout } from '@/yard/layout';
import type { Plan } from '@/yard/plan';
import { replayPlan } from '@/yard/replay';
import type { RunPlace } from '@/yard/run-place';
import { tightFits } from '@/yard/step-details';

export interface Briefing {
  cautions: string[];
  orders: [action: string, detail: string][];
  /** Repeats the lead's gauge in words. */
  note?: string;
}

const plainly = (action: string, detail: string): Briefing => ({
  cautions: [],
  orders: [[action, detail]],
});

export function briefingAt(layout: Layout, plan: Plan, place: RunPlace): Briefing {
  const { steps, end } = replayPlan(layout, plan);
  switch (place.kind) {
    case 'check-start':
      return plainly('Check the starting positions', REAL_LAYOUT_REMINDER);
    case 'check-again':
      return plainly(
        'Put the cars as shown',
        'Steps that you had already run have been taken out of this plan.',
      );
    case 'finished':
      return plainly('All steps done', targetStatus(end, plan.targets));
    case 'stopped':
      return plainly('Needs review', describePlanFault(layout, place.fault));
    case 'step': {
      const step = steps[place.done]!;
      return {
        cautions: tightFits(layout, step).map((fit) => describeTightFit(layout, fit)),
        orders: instructionsFor(layout, step).map(({ action, uncouple }) => [action, uncouple]),
        note: describeLeadUse(layout, step),
      };
    }
  }
}
