import type { ReactElement } from 'react';
import { Banner } from '@/ui/notice';
import { describePlanFault } from '@/wording/faults';
import type { Layout } from '@/yard/layout';
import type { PlanFault } from '@/yard/replay';

export function ReviewBanner({
  layout,
  fault,
}: {
  layout: Layout;
  fault: PlanFault;
}): ReactElement {
  return <Banner mood="caution" title="Needs review" detail={describePlanFault(layout, fault)} />;
}
