import { router } from 'expo-router';
import type { ReactElement } from 'react';
import type { PlanProps } from '@/screens/shared/plan-gate';
import { routes } from '@/screens/shared/routes';
import { useExportPdf } from '@/screens/shared/use-export-pdf';
import { Button, ToolButton } from '@/ui/button';
import { Fill, Row } from '@/ui/card';
import { Text } from '@/ui/text';
import { TOUCH } from '@/ui/theme';
import { REAL_LAYOUT_REMINDER } from '@/wording/steps';
import type { Planner } from './use-planner';

interface ToolbarProps extends PlanProps {
  planner: Planner;
  /** Takes the reminder's place. */
  status: string | undefined;
  hasWorkLeft: boolean;
  isThinking: boolean;
  onHint: () => void;
  onSolve: () => void;
}

export function Toolbar(props: ToolbarProps): ReactElement {
  const { layout, plan, planner, status, hasWorkLeft, isThinking, onHint, onSolve } = props;
  const { exportPdf, isBusy } = useExportPdf(layout, plan);
  return (
    <>
      <Row style={{ minHeight: TOUCH }}>
        <Fill>
          <Text
            variant={status ? 'barStrong' : 'bar'}
            tone={status ? 'ink' : 'muted'}
            numberOfLines={4}
          >
            {status ?? REAL_LAYOUT_REMINDER}
          </Text>
        </Fill>
        {planner.cut ? (
          <Button label="Cancel" kind="quiet" onPress={() => planner.choose(null)} />
        ) : (
          hasWorkLeft && (
            <Button label="Hint" icon="hint" kind="quiet" disabled={isThinking} onPress={onHint} />
          )
        )}
      </Row>
      <Row style={{ flexWrap: 'wrap', gap: 2 }}>
        <ToolButton
          label="Undo"
          icon="undo"
          disabled={plan.moves.length === 0}
          onPress={planner.undo}
        />
        <ToolButton
          label="Redo"
          icon="redo"
          disabled={!planner.redo}
          onPress={() => planner.redo?.()}
        />
        <ToolButton
          label="History"
          icon="history"
          onPress={() => router.push(routes.history(plan.id))}
        />
        <ToolButton
          label="Export PDF"
          icon="sheet"
          disabled={isBusy}
          onPress={() => void exportPdf()}
        />
        {hasWorkLeft ? (
          <Button label="Solve" kind="primary" grow={1} onPress={onSolve} />
        ) : (
          <Button
            label="Run"
            kind="signal"
            grow={1}
            onPress={() => router.push(routes.run(plan.id))}
          />
        )}
      </Row>
    </>
  );
}
