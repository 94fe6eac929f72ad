import type { ReactElement, ReactNode } from 'react';
import { StepList } from '@/parts/plan-views/step-list';
import { Button, ButtonRow } from '@/ui/button';
import { countOf } from '@/wording/numbers';
import type { Layout } from '@/yard/layout';
import type { Solving } from './use-solving';

interface FoundStepsProps {
  layout: Layout;
  solving: Solving;
  /** The buttons that take the steps. */
  children: ReactNode;
}

/** What a search has found, to preview and to take. */
export function FoundSteps({ layout, solving, children }: FoundStepsProps): ReactElement | null {
  const { steps, added, fewest, stepsBefore, previewed, preview } = solving;
  if (steps.length === 0) return null;
  return (
    <>
      {fewest < added && (
        <Button
          label={`Show a shorter plan, of ${countOf(fewest, 'move')}`}
          onPress={() => preview(0)}
        />
      )}
      <StepList
        layout={layout}
        steps={steps}
        stepsBefore={stepsBefore}
        startTitle={
          added < steps.length
            ? `Now. The first drive is part of step ${stepsBefore + 1}.`
            : 'Now. Tap a step to preview it.'
        }
        selected={previewed}
        onSelect={preview}
      />
      <ButtonRow>{children}</ButtonRow>
    </>
  );
}
