import type { Move, Obstacle } from '@/yard/rules';

export interface Answer {
  /** `shortest` and `impossible` are proven. */
  status: 'shortest' | 'found' | 'impossible' | 'unknown';
  /** The best plan so far, already replayed through the yard's own rules. */
  moves: readonly Move[];
  /** No plan adds fewer steps than this. A first move that extends `Job.runningOn` adds none. */
  lowerBound: number;
  /** The plain causes, where there are any, of an impossible job. */
  obstacles: readonly Obstacle[];
}

export const hasPlan = (
  answer: Answer | undefined,
): answer is Answer & { status: 'shortest' | 'found' } =>
  answer?.status === 'shortest' || answer?.status === 'found';
