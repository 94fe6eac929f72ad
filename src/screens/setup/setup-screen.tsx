import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { newStamp } from '@/device/stamp';
import { Missing } from '@/screens/shared/missing';
import { PlanGate, type PlanProps } from '@/screens/shared/plan-gate';
import { useLayout, usePlanEntries } from '@/storage/hooks';
import type { Layout } from '@/yard/layout';
import { LIMITS } from '@/yard/limits';
import { unusedName } from '@/yard/names';
import { newPlan, type Plan } from '@/yard/plan';
import { replayPlan, stateAt } from '@/yard/replay';
import { SetupForm } from './setup-form';

function NewPlan({ layout, fields }: { layout: Layout; fields?: Partial<Plan> }): ReactElement {
  const names = usePlanEntries(layout.id).map(({ name }) => name);
  const name = unusedName(`Plan ${names.length + 1}`, names, LIMITS.planName);
  return (
    <SetupForm
      layout={layout}
      begin={() => newPlan(newStamp(), { ...fields, layoutId: layout.id, name })}
    />
  );
}

/** Edits a plan or, given a step, begins the next plan from where that step leaves the cars. */
function FromPlan({ layout, plan }: PlanProps): ReactElement {
  const { step } = useLocalSearchParams<{ step?: string }>();
  if (step === undefined) return <SetupForm layout={layout} begin={() => plan} />;
  const { countLocoOnLead, holdOnLead } = plan;
  const start = stateAt(replayPlan(layout, plan), Math.min(Number(step), plan.moves.length));
  return <NewPlan layout={layout} fields={{ countLocoOnLead, holdOnLead, start }} />;
}

export function SetupScreen(): ReactElement {
  const params = useLocalSearchParams<{ layout?: string; plan?: string }>();
  const layout = useLayout(params.layout);
  if (params.plan) return <PlanGate screen={FromPlan} />;
  return layout ? <NewPlan layout={layout} /> : <Missing what="layout" />;
}
