import { describeBlocked } from '@/wording/faults';
import { describeObstacle } from '@/wording/obstacles';
import { findOverfull } from '@/yard/replay';
import { findFouling, findObstacles } from '@/yard/rules';
import type { Job } from '@/yard/target';

/** The faults of the start, which keep a plan from starting, and then targets that cannot be met. */
export function warningsFor(job: Job): { hasFaults: boolean; warnings: string[] } {
  const faults = [findOverfull(job), findFouling(job) ?? []].flat();
  const warnings = [
    ...faults.map((fault) => describeBlocked(job.layout, fault)),
    ...findObstacles(job).map((obstacle) => describeObstacle(job.layout, obstacle)),
  ];
  return { hasFaults: faults.length > 0, warnings };
}
