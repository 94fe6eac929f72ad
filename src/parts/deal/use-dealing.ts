import { useEffect, useEffectEvent, useState } from 'react';
import { runSliced } from '@/device/run-sliced';
import { newStamp } from '@/device/stamp';
import { showInPlanner } from '@/parts/navigation/routes';
import { usePlanNames } from '@/parts/plan-views/use-plan-names';
import { dealJob, type Deal, type DealRefusal } from '@/puzzles/deal/deal';
import { drawNumber, requestOf, type DealChoices } from '@/puzzles/deal/request';
import { useLibrary } from '@/storage/hooks';
import { showProblem } from '@/ui/toast';
import { LOCO, type Layout } from '@/yard/layout';
import { LIMITS } from '@/yard/limits';
import { unusedName } from '@/yard/names';
import { newPlan, type Plan } from '@/yard/plan';
import type { Result } from '@/yard/result';
import { trainsAway } from '@/yard/setup/trains';
import { positionOf, type YardState } from '@/yard/state';
import { targetsByCar } from '@/yard/target';
import { describeRefusal, nameOfDeal } from './words';

export interface Dealing {
  isDealing: boolean;
  deal(state: YardState, choices: DealChoices): void;
  dealNumber(state: YardState, number: number): void;
}

/** Deals a job in slices, saves it as the plan that follows `last`, and opens it in the Planner. */
export function useDealing(layout: Layout, last: Plan | undefined): Dealing {
  const library = useLibrary();
  const names = usePlanNames(layout.id);
  const [asked, setAsked] = useState<{ state: YardState; number: number } | null>(null);

  const finish = useEffectEvent((dealt: Result<Deal, DealRefusal>, number: number) => {
    setAsked(null);
    if (!dealt.ok) return showProblem(describeRefusal(layout, dealt.fault));
    const { rules, state: start, targets, par } = dealt.value;
    const name = unusedName(nameOfDeal(requestOf(number)), names, LIMITS.planName);
    const away = trainsAway(layout, start, last?.departed ?? []);
    const departed = away.length > 0 ? away : undefined;
    const isLocoFree = positionOf(start, LOCO) !== null && !targetsByCar(targets).has(LOCO);
    const locoAnywhere = isLocoFree || undefined;
    const fields = {
      ...rules,
      layoutId: layout.id,
      name,
      start,
      targets,
      par,
      departed,
      locoAnywhere,
    };
    const plan = newPlan(newStamp(), fields);
    library.savePlan(plan);
    showInPlanner(plan.id);
  });
  useEffect(() => {
    if (!asked) return;
    const { state, number } = asked;
    return runSliced(
      dealJob(layout, state, number),
      (latest) => latest.done && finish(latest.value, number),
    );
  }, [layout, asked]);

  const dealNumber: Dealing['dealNumber'] = (state, number) => setAsked({ state, number });
  return {
    isDealing: asked !== null,
    deal: (state, choices) => dealNumber(state, drawNumber(layout, state, choices, Math.random())),
    dealNumber,
  };
}
