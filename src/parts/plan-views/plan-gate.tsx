import { useLocalSearchParams, useNavigation } from 'expo-router';
import { useEffect, type ComponentType, type ReactElement } from 'react';
import { useLayout, useLibrary, usePlans } from '@/storage/hooks';
import { Screen } from '@/ui/screen';
import type { Layout } from '@/yard/layout';
import type { Plan } from '@/yard/plan';
import { Missing } from '@/parts/navigation/missing';

export interface PlanProps {
  layout: Layout;
  plan: Plan;
}

/** Loads the plan that the route names, and shows `screen` afresh for each plan. */
export function PlanGate({ screen: Content }: { screen: ComponentType<PlanProps> }): ReactElement {
  const { plan: id = '' } = useLocalSearchParams<{ plan?: string }>();
  const library = useLibrary();
  const navigation = useNavigation<{ setParams(params: { plan: string }): void }>();
  const plans = usePlans([id]);
  const plan = plans?.[0];
  const layout = useLayout(plan?.layoutId);

  // When this tab's work goes into a copy, the user carries on there.
  useEffect(
    () =>
      library.onNotice((notice) => {
        if (notice.kind === 'kept-as-copy' && notice.id === id)
          navigation.setParams({ plan: notice.copyId });
      }),
    [library, navigation, id],
  );

  if (!plans) return <Screen title="Opening…" />;
  return plan && layout ? (
    <Content key={plan.id} layout={layout} plan={plan} />
  ) : (
    <Missing what="plan" />
  );
}
