import type { Layout } from '@/yard/layout';
import type { PlanEntry } from './library-types';

/** ISO times and ids need no locale. */
const compare = (a: string, b: string): number => Number(a > b) - Number(a < b);

/** Most recently updated first. */
export const byLastChange = (a: Layout, b: Layout): number =>
  compare(b.updatedAt, a.updatedAt) || compare(a.id, b.id);

/** Oldest first. */
export const byCreation = (a: PlanEntry, b: PlanEntry): number =>
  compare(a.createdAt, b.createdAt) || compare(a.id, b.id);
