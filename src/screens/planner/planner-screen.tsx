import type { ReactElement } from 'react';
import { PlanGate, type PlanProps } from '@/parts/plan-views/plan-gate';
import { isTrackPlan } from '@/yard/layout';
import { Planner } from './planner';
import { useDriving } from './track-plan/use-driving';
import { useCuts } from './use-cuts';
import { useEditing } from './use-editing';

function ByCuts(props: PlanProps): ReactElement {
  const editing = useEditing(props);
  return <Planner editing={editing} planning={useCuts(editing)} help="planner" />;
}

function ByDriving(props: PlanProps): ReactElement {
  const editing = useEditing(props);
  return <Planner editing={editing} planning={useDriving(editing)} help="driving" />;
}

const ByKind = (props: PlanProps): ReactElement =>
  isTrackPlan(props.layout) ? <ByDriving {...props} /> : <ByCuts {...props} />;

export const PlannerScreen = (): ReactElement => <PlanGate screen={ByKind} />;
