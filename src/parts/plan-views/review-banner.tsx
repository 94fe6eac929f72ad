import { router, type Href } from 'expo-router';
import type { ReactElement } from 'react';
import { Button } from '@/ui/button';
import { Banner } from '@/ui/notice';
import { describePlanFault } from '@/wording/faults';
import type { Layout } from '@/yard/layout';
import type { PlanFault } from '@/yard/replay';
import { fieldToMend } from '@/parts/layout-form/draft';
import { routes } from '@/parts/navigation/routes';

/** The editor, at the track that a plan no longer fits. */
export function editorAtFault(layout: Layout, fault: PlanFault): Href {
  return routes.layout(layout.id, fieldToMend(fault.cause), describePlanFault(layout, fault));
}

interface FaultProps {
  layout: Layout;
  fault: PlanFault;
}

export const ReviewBanner = ({ layout, fault }: FaultProps): ReactElement => (
  <Banner mood="caution" title="Needs review" detail={describePlanFault(layout, fault)} />
);

export const EditLayoutButton = ({ layout, fault }: FaultProps): ReactElement => (
  <Button
    label="Edit layout"
    icon="edit"
    kind="primary"
    onPress={() => router.push(editorAtFault(layout, fault))}
  />
);
