import { describeBlocked } from '@/wording/faults';
import { describeObstacle } from '@/wording/obstacles';
import type { Layout } from '@/yard/layout';
import { findOverfull, type Overfull } from '@/yard/replay';
import { findFouling, findObstacles, type Blocked } from '@/yard/rules';
import type { Job } from '@/yard/target';

/** Why cars cannot start so, with the way round it where there is one. */
export const describeBadStart = (layout: Layout, fault: Blocked | Overfull): string =>
  describeBlocked(layout, fault) +
  (fault.kind === 'keep-clear' ? ', unless the locomotive is with the cars' : '');

/** The faults of the start, which keep a plan from starting, and then targets that cannot be met. */
export function warningsFor(job: Job): { hasFaults: boolean; warnings: string[] } {
  const faults = [findOverfull(job), findFouling(job) ?? []].flat();
  const warnings = [
    ...faults.map((fault) => describeBadStart(job.layout, fault)),
    ...findObstacles(job).map((obstacle) => describeObstacle(job.layout, obstacle)),
  ];
  return { hasFaults: faults.length > 0, warnings };
}
