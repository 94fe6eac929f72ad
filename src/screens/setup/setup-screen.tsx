import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { newStamp } from '@/device/stamp';
import { Missing } from '@/parts/navigation/missing';
import { routes, showInPlanner } from '@/parts/navigation/routes';
import { PlanGate, type PlanProps } from '@/parts/plan-views/plan-gate';
import { usePlanNames } from '@/parts/plan-views/use-plan-names';
import { useLayout, usePlanEntries, usePlans } from '@/storage/hooks';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/notice';
import { Screen, Scroll } from '@/ui/screen';
import { describeBlocked } from '@/wording/faults';
import type { Layout } from '@/yard/layout';
import { LIMITS } from '@/yard/limits';
import { unusedName } from '@/yard/names';
import { newPlan, type Plan } from '@/yard/plan';
import { replayPlan, stateAt } from '@/yard/replay';
import { whyNotAStart } from '@/yard/rules';
import { carriedOn, optionsAfter } from '@/yard/setup/next-plan';
import { placedCars } from '@/yard/state';
import { SetupForm } from './setup-form';

interface NewPlanProps {
  layout: Layout;
  draftName?: string;
  takesOver: () => Partial<Plan> | undefined;
}

function NewPlan({ layout, draftName, takesOver }: NewPlanProps): ReactElement {
  const names = usePlanNames(layout.id);
  const name = unusedName(`Plan ${names.length + 1}`, names, LIMITS.planName);
  return (
    <SetupForm
      layout={layout}
      draftName={draftName}
      firstTab="Cars"
      begin={() => newPlan(newStamp(), { ...takesOver(), layoutId: layout.id, name })}
    />
  );
}

function FromEmptyYard({ layout }: { layout: Layout }): ReactElement {
  const [lastEntry] = useState(usePlanEntries(layout.id).slice(-1));
  const plans = usePlans(lastEntry.map(({ id }) => id));
  if (!plans) return <Screen title="Opening…" />;
  return <NewPlan layout={layout} takesOver={() => plans.map(optionsAfter)[0]} />;
}

/** Begins the next plan from where a step leaves the cars. */
function FromStep({ layout, plan, step }: PlanProps & { step: number }): ReactElement {
  const replay = replayPlan(layout, plan);
  const refusalAt = (at: number) =>
    whyNotAStart({ layout, rules: plan, state: stateAt(replay, at) });
  const refusal = refusalAt(step);
  if (!refusal) {
    return (
      <NewPlan
        layout={layout}
        draftName={`${plan.id}/after/${step}`}
        takesOver={() => carriedOn(layout, plan, stateAt(replay, step))}
      />
    );
  }
  let earlier = step - 1;
  while (earlier > 0 && refusalAt(earlier)) earlier--;
  return (
    <Screen title="Plan setup" parent={routes.planner(plan.id)}>
      <Scroll>
        <EmptyState
          title="A plan cannot start here"
          detail={`${describeBlocked(layout, refusal)}. Drive it onto one track first.`}
        >
          <Button label="Open the Planner" kind="primary" onPress={() => showInPlanner(plan.id)} />
          <Button
            label={`Start from step ${earlier}`}
            onPress={() => router.replace(routes.nextPlan(plan.id, earlier))}
          />
        </EmptyState>
      </Scroll>
    </Screen>
  );
}

function FromPlan({ layout, plan }: PlanProps): ReactElement {
  const { step, tab } = useLocalSearchParams<{ step?: string; tab?: string }>();
  if (step !== undefined)
    return (
      <FromStep layout={layout} plan={plan} step={Math.min(Number(step), plan.moves.length)} />
    );
  const firstTab = tab !== 'Cars' && placedCars(plan.start).length > 0 ? 'Targets' : 'Cars';
  return <SetupForm layout={layout} draftName={plan.id} firstTab={firstTab} begin={() => plan} />;
}

export function SetupScreen(): ReactElement {
  const params = useLocalSearchParams<{ layout?: string; plan?: string }>();
  const layout = useLayout(params.layout);
  if (params.plan) return <PlanGate screen={FromPlan} />;
  return layout ? <FromEmptyYard layout={layout} /> : <Missing what="layout" />;
}
