import type { Move } from './model';

/** Shared by the searches: each shortens the plan or raises the lower bound. */
export interface Progress {
  plan: readonly Move[];
  /** The plan's length, or Infinity while there is none. */
  upperBound: number;
  /** Infinity when no plan can exist. */
  lowerBound: number;
}

export function offerPlan(progress: Progress, plan: readonly Move[]): void {
  if (plan.length >= progress.upperBound) return;
  progress.plan = plan;
  progress.upperBound = plan.length;
}

export function raiseLowerBound(progress: Progress, moves: number): void {
  progress.lowerBound = Math.max(progress.lowerBound, Math.min(moves, progress.upperBound));
}
