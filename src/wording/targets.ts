import type { Layout } from '@/yard/layout';
import type { Replay } from '@/yard/replay';

import { countMet, type Aim, type Target } from '@/yard/target';
import { carLabel, trackTitle } from './names';

/** "Track B, position 1" */
export const describeDestination = (layout: Layout, { trackId, order }: Target): string =>
  trackTitle(layout, trackId) + (order === null ? '' : `, position ${order}`);

/** "X to Track B, position 1" */
export const describeTarget = (layout: Layout, target: Target): string =>
  `${carLabel(layout, target.carId)} to ${describeDestination(layout, target)}`;

/** "7/9 met" */
export const targetStatus = (aim: Aim): string =>
  aim.targets.length === 0 ? 'No targets' : `${countMet(aim)}/${aim.targets.length} met`;

/** As `targetStatus` at a plan's end, which a plan that needs review never reaches. */
export const finalStatus = (
  layout: Layout,
  { end, fault }: Replay,
  targets: readonly Target[],
): string =>
  fault && targets.length > 0
    ? 'Targets not checked'
    : targetStatus({ layout, state: end, targets });
