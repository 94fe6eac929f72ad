import type { ReactElement } from 'react';
import type { PlanProps } from '@/parts/plan-views/plan-gate';
import { requestOf } from '@/puzzles/deal/request';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { Heading, Text } from '@/ui/text';
import { isUnworkedDeal } from '@/yard/plan';
import { useDealing } from './use-dealing';
import { describeArrival, headingOfDeal } from './words';

const UNPROVEN =
  'Par is unproven: it is the fewest moves that the app found, and there may be a shorter way.';

/** What a dealt job is, and its number to pass on. */
export function DealCard({ layout, plan, number }: PlanProps & { number: number }): ReactElement {
  const { isDealing, deal } = useDealing(layout, plan, 'replaces');
  const request = requestOf(number);
  const who = request.isShuffled ? 'this layout' : 'this layout and the same start';
  return (
    <Card>
      <Heading selectable>{headingOfDeal(number)}</Heading>
      {request.kind === 'local' && <Text>{describeArrival(layout, plan.start)}</Text>}
      <Text variant="small" tone="muted">
        {`${plan.par?.proven ? '' : `${UNPROVEN} `}Anyone with ${who} gets this job from its number.`}
      </Text>
      {isUnworkedDeal(plan) && (
        <Button
          label={isDealing ? 'Dealing…' : 'Deal a different one'}
          icon="deal"
          disabled={isDealing}
          onPress={() => deal(plan.start, request)}
        />
      )}
    </Card>
  );
}
