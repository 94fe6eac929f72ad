import { useEffect, useEffectEvent, useState } from 'react';
import { runSliced } from '@/device/run-sliced';
import { newStamp } from '@/device/stamp';
import { showInPlanner } from '@/parts/navigation/routes';
import { usePlanNames } from '@/parts/plan-views/use-plan-names';
import { saveWithUndo } from '@/parts/undo/save-with-undo';
import { dealJob, type Deal, type DealRefusal } from '@/puzzles/deal/deal';
import { drawNumber, requestOf, type DealChoices } from '@/puzzles/deal/request';
import { useLibrary } from '@/storage/hooks';
import { showToast } from '@/ui/toast';
import { LOCO, type Layout } from '@/yard/layout';
import { LIMITS } from '@/yard/limits';
import { unusedName } from '@/yard/names';
import { newPlan, type Plan } from '@/yard/plan';
import type { Result } from '@/yard/result';
import { trainsAway } from '@/yard/setup/trains';
import { positionOf, type YardState } from '@/yard/state';
import { targetsByCar } from '@/yard/target';
import { describeRefusal, headingOfDeal } from './words';

export interface Dealing {
  isDealing: boolean;
  deal(state: YardState, choices: DealChoices): void;
  dealNumber(state: YardState, number: number): void;
}

/** Deals a job in slices, and shows it in the Planner as a plan that follows `last` or replaces it. */
export function useDealing(
  layout: Layout,
  last: Plan | undefined,
  how: 'follows' | 'replaces' = 'follows',
): Dealing {
  const library = useLibrary();
  const names = usePlanNames(layout.id);
  const [asked, setAsked] = useState<{ state: YardState; number: number } | null>(null);

  const dealNumber: Dealing['dealNumber'] = (state, number) => setAsked({ state, number });
  const deal: Dealing['deal'] = (state, choices) =>
    dealNumber(state, drawNumber(layout, state, choices, Math.random()));

  function refuse(refusal: DealRefusal, choices: DealChoices): void {
    const mayShuffle =
      !choices.isShuffled && refusal !== 'too-few-tracks' && layout.cars.length > 0;
    const shuffle = { label: 'Shuffle', onPress: () => deal({}, { ...choices, isShuffled: true }) };
    showToast(describeRefusal(layout, refusal), {
      isProblem: true,
      action: mayShuffle ? shuffle : undefined,
    });
  }

  const finish = useEffectEvent((dealt: Result<Deal, DealRefusal>, number: number) => {
    setAsked(null);
    if (!dealt.ok) return refuse(dealt.fault, requestOf(number));
    const { rules, state: start, targets, par } = dealt.value;
    const name = unusedName(headingOfDeal(number), names, LIMITS.planName);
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
    if (how === 'replaces' && last) {
      const { id, createdAt } = last;
      return saveWithUndo(library, last, { ...plan, id, createdAt }, 'Dealt a different job');
    }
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

  return { isDealing: asked !== null, deal, dealNumber };
}
