import type { ReactElement } from 'react';
import { requestOf } from '@/puzzles/deal/request';
import { Card } from '@/ui/card';
import { Heading, Text } from '@/ui/text';
import { titleOfDeal } from '@/wording/numbers';

/** A dealt job's number, to pass on. */
export function NumberCard({ number }: { number: number }): ReactElement {
  const who = requestOf(number).isShuffled ? 'this layout' : 'this layout and the same start';
  return (
    <Card>
      <Heading selectable>{titleOfDeal(number)}</Heading>
      <Text variant="small" tone="muted">
        {`Anyone with ${who} gets this job from its number, under Deal a job.`}
      </Text>
    </Card>
  );
}
