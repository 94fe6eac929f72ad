import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { newStamp } from '@/device/stamp';
import { Missing } from '@/parts/navigation/missing';
import { PlanGate, type PlanProps } from '@/parts/plan-views/plan-gate';
import { usePlanNames } from '@/parts/plan-views/use-plan-names';
import { useLayout } from '@/storage/hooks';
import type { Layout } from '@/yard/layout';
import { LIMITS } from '@/yard/limits';
import { unusedName } from '@/yard/names';
import { newPlan, type Plan } from '@/yard/plan';
import { replayPlan, stateAt } from '@/yard/replay';
import { rulesOf } from '@/yard/rules';
import { SetupForm } from './setup-form';

interface NewPlanProps {
  layout: Layout;
  draftName?: string;
  fields?: Partial<Plan>;
}

function NewPlan({ layout, draftName, fields }: NewPlanProps): ReactElement {
  const names = usePlanNames(layout.id);
  const name = unusedName(`Plan ${names.length + 1}`, names, LIMITS.planName);
  return (
    <SetupForm
      layout={layout}
      draftName={draftName}
      begin={() => newPlan(newStamp(), { ...fields, layoutId: layout.id, name })}
    />
  );
}

/** Edits a plan or, given a step, begins the next plan from where that step leaves the cars. */
function FromPlan({ layout, plan }: PlanProps): ReactElement {
  const { step } = useLocalSearchParams<{ step?: string }>();
  if (step === undefined)
    return <SetupForm layout={layout} draftName={plan.id} begin={() => plan} />;
  const start = stateAt(replayPlan(layout, plan), Math.min(Number(step), plan.moves.length));
  return (
    <NewPlan
      layout={layout}
      draftName={`${plan.id}/after/${step}`}
      fields={{ ...rulesOf(plan), start }}
    />
  );
}

export function SetupScreen(): ReactElement {
  const params = useLocalSearchParams<{ layout?: string; plan?: string }>();
  const layout = useLayout(params.layout);
  if (params.plan) return <PlanGate screen={FromPlan} />;
  return layout ? <NewPlan layout={layout} /> : <Missing what="layout" />;
}
