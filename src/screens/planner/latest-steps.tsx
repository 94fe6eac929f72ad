import type { ReactElement } from 'react';
import type { PlanProps } from '@/parts/plan-views/plan-gate';
import { Card } from '@/ui/card';
import { Heading, Text } from '@/ui/text';
import { describeStep } from '@/wording/steps';
import { replayPlan } from '@/yard/replay';

const SHOWN = 3;

/** The end of the history, for a screen with room for it beside the board. */
export function LatestSteps({ layout, plan }: PlanProps): ReactElement {
  const { steps } = replayPlan(layout, plan);
  const first = Math.max(0, steps.length - SHOWN);
  return (
    <Card>
      <Heading>Latest steps</Heading>
      {steps.length === 0 && <Text tone="muted">None yet.</Text>}
      {steps.slice(first).map((step, index) => (
        <Text key={first + index} variant="small" numberOfLines={3}>
          {describeStep(layout, first + index + 1, step)}
        </Text>
      ))}
    </Card>
  );
}
