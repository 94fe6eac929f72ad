import type { ReactElement } from 'react';
import type { PlanProps } from '@/parts/plan-views/plan-gate';
import { Card } from '@/ui/card';
import { Heading, Text } from '@/ui/text';
import { describeStep } from '@/wording/steps';

const SHOWN = 3;

/** The end of the history, for a screen with room for it beside the board. */
export function LatestSteps({ layout, plan: { moves } }: PlanProps): ReactElement {
  const first = Math.max(0, moves.length - SHOWN);
  return (
    <Card>
      <Heading>Latest steps</Heading>
      {moves.length === 0 && <Text tone="muted">None yet.</Text>}
      {moves.slice(first).map((move, index) => (
        <Text key={first + index} variant="small" numberOfLines={3}>
          {describeStep(layout, first + index + 1, move)}
        </Text>
      ))}
    </Card>
  );
}
