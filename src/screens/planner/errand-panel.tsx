import type { ReactElement } from 'react';
import { feelMove } from '@/device/haptics';
import { hasPlan } from '@/solver/answer';
import { announce } from '@/ui/announce';
import { Button } from '@/ui/button';
import { Text, type Tone } from '@/ui/text';
import { countOf } from '@/wording/numbers';
import { describeObstacle } from '@/wording/obstacles';
import { describeAdded } from '@/wording/progress';
import { FoundSteps } from './found-steps';
import { PanelHeading } from './panel-heading';
import type { Errand } from './planning';
import type { Editing } from './use-editing';
import type { Solving } from './use-solving';

function summarise(errand: Errand, solving: Solving): { detail: string; tone?: Tone } {
  const { search, steps, added, lowerBound } = solving;
  if (search.latest?.status === 'impossible') return { detail: errand.refusal, tone: 'bad' };
  if (search.isWorking) return { detail: 'Working out the moves…' };
  if (!hasPlan(search.latest)) return { detail: 'No way has been found yet.' };
  if (added === 0) return { detail: 'By driving on', tone: 'good' };
  const moves = countOf(added, added < steps.length ? 'more move' : 'move');
  return added === lowerBound
    ? { detail: `${moves}, the fewest possible`, tone: 'good' }
    : { detail: moves };
}

interface ErrandPanelProps {
  editing: Editing;
  errand: Errand;
  solving: Solving;
  onClose: () => void;
}

/** The moves that a gesture asked for. One tap adds them all, and one Undo takes them back. */
export function ErrandPanel({ editing, errand, solving, onClose }: ErrandPanelProps): ReactElement {
  const { layout, plan } = editing;
  const { search, steps } = solving;
  const rest = search.isWorking ? undefined : errand.describeRest(steps);
  const [obstacle] = search.latest?.obstacles ?? [];

  function add(): void {
    const moves = steps.map(({ move }) => move);
    const next = editing.add(moves, { isOneUndo: true });
    if (!next) return;
    errand.onAdded(next);
    feelMove();
    announce(`${describeAdded(plan, next)}: ${errand.title}`);
  }

  return (
    <>
      <PanelHeading
        title={errand.title}
        {...summarise(errand, solving)}
        work={search}
        onClose={onClose}
      />
      {rest && (
        <Text variant="barStrong" tone="caution" numberOfLines={3} aria-live="polite">
          {rest}
        </Text>
      )}
      {obstacle && <Text variant="small">{describeObstacle(layout, obstacle)}</Text>}
      {/* The search soon ends, and its earlier plans disturb more cars. */}
      {!search.isWorking && (
        <FoundSteps layout={layout} solving={solving}>
          <Button
            label={steps.length > 1 ? 'Add these moves' : 'Add this move'}
            kind="primary"
            grow={1}
            onPress={add}
          />
        </FoundSteps>
      )}
    </>
  );
}
