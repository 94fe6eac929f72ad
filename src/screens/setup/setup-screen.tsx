import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { newStamp } from '@/device/stamp';
import { Missing } from '@/parts/navigation/missing';
import { routes, showInPlanner } from '@/parts/navigation/routes';
import { PlanGate, type PlanProps } from '@/parts/plan-views/plan-gate';
import { usePlanNames } from '@/parts/plan-views/use-plan-names';
import { useLayout, usePlanEntries, usePlans } from '@/storage/hooks';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/notice';
import { Screen } from '@/ui/screen';
import { whyNoNextPlan } from '@/wording/steps';
import type { Layout } from '@/yard/layout';
import { LIMITS } from '@/yard/limits';
import { unusedName } from '@/yard/names';
import { newPlan, type Plan } from '@/yard/plan';
import { replayPlan, stateAt } from '@/yard/replay';
import { carriedOn, optionsAfter } from '@/yard/setup/next-plan';
import { placedCars } from '@/yard/state';
import { SetupForm } from './setup-form';

interface NewPlanProps {
  layout: Layout;
  draftOf?: { planId: string; step: number };
  earlier: Plan | undefined;
  takeOver: (earlier: Plan) => Partial<Plan>;
}

function NewPlan({ layout, draftOf, earlier, takeOver }: NewPlanProps): ReactElement {
  const names = usePlanNames(layout.id);
  const name = unusedName(`Plan ${names.length + 1}`, names, LIMITS.planName);
  return (
    <SetupForm
      layout={layout}
      draftOf={draftOf}
      firstTab="Cars"
      earlier={earlier}
      begin={() =>
        newPlan(newStamp(), { ...(earlier && takeOver(earlier)), layoutId: layout.id, name })
      }
    />
  );
}

function FromEmptyYard({ layout }: { layout: Layout }): ReactElement {
  const [lastEntry] = useState(usePlanEntries(layout.id).slice(-1));
  const plans = usePlans(lastEntry.map(({ id }) => id));
  if (!plans) return <Screen title="Opening…" />;
  return <NewPlan layout={layout} earlier={plans[0]} takeOver={optionsAfter} />;
}

/** Begins the next plan from where a step leaves the cars. */
function FromStep({ layout, plan, step }: PlanProps & { step: number }): ReactElement {
  const state = stateAt(replayPlan(layout, plan), Math.min(step, plan.moves.length));
  const refusal = whyNoNextPlan(layout, state);
  if (refusal) {
    return (
      <Screen title="Plan setup" parent={routes.planner(plan.id)}>
        <EmptyState title="No plan can start here" detail={refusal}>
          <Button label="Open the Planner" kind="primary" onPress={() => showInPlanner(plan.id)} />
        </EmptyState>
      </Screen>
    );
  }
  return (
    <NewPlan
      layout={layout}
      draftOf={{ planId: plan.id, step }}
      earlier={plan}
      takeOver={() => carriedOn(layout, plan, state)}
    />
  );
}

function FromPlan({ layout, plan }: PlanProps): ReactElement {
  const { step, tab } = useLocalSearchParams<{ step?: string; tab?: string }>();
  if (step !== undefined) return <FromStep layout={layout} plan={plan} step={Number(step)} />;
  const firstTab = tab !== 'Cars' && placedCars(plan.start).length > 0 ? 'Targets' : 'Cars';
  return (
    <SetupForm
      layout={layout}
      draftOf={{ planId: plan.id }}
      firstTab={firstTab}
      begin={() => plan}
    />
  );
}

export function SetupScreen(): ReactElement {
  const params = useLocalSearchParams<{ layout?: string; plan?: string }>();
  const layout = useLayout(params.layout);
  if (params.plan) return <PlanGate screen={FromPlan} />;
  return layout ? <FromEmptyYard layout={layout} /> : <Missing what="layout" />;
}
