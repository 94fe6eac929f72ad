import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { DealCard } from '@/parts/deal/deal-card';
import { routes } from '@/parts/navigation/routes';
import type { PlanProps } from '@/parts/plan-views/plan-gate';
import { TargetsCard } from '@/parts/plan-views/targets-card';
import { Button } from '@/ui/button';
import { Text } from '@/ui/text';
import { useIsWide } from '@/ui/theme';
import type { YardState } from '@/yard/state';
import { LatestSteps } from './latest-steps';

interface CardsProps extends PlanProps {
  state: YardState;
  needsReview: boolean;
}

/** What stands below the tracks, or beside them. */
export function Cards({ layout, plan, state, needsReview }: CardsProps): ReactElement {
  const { height } = useWindowDimensions();
  // A phone on its side has room for the targets alone.
  const isRoomy = useIsWide() && height >= 600;
  const number = plan.par?.dealNumber;
  const deal = number !== undefined && <DealCard layout={layout} plan={plan} number={number} />;
  // Before the first move, what has arrived matters more than the targets.
  const isBegun = plan.moves.length > 0;
  return (
    <>
      {!isBegun && deal}
      {isRoomy && <LatestSteps layout={layout} plan={plan} />}
      <TargetsCard
        layout={layout}
        start={plan.start}
        state={state}
        targets={plan.targets}
        needsReview={needsReview}
      >
        <Text tone="muted">Give cars a target track, and Solve can find the moves.</Text>
        <Button
          label="Set targets"
          icon="target"
          onPress={() => router.push(routes.setup(plan.id))}
        />
      </TargetsCard>
      {isBegun && deal}
    </>
  );
}
