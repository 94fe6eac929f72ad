import * as v from 'valibot';
import type { Move } from '@/yard/move';

/**
 * Every move rewrites a plan's steps and every launch reads past them, so they are one short
 * string: each id once, then each step as the positions of `[fromTrackId, toTrackId, ...carIds]`.
 */
export function packSteps(moves: readonly Move[]): string {
  const positions = new Map<string, number>();
  const positionOf = (id: string): number => {
    const position = positions.get(id) ?? positions.size;
    positions.set(id, position);
    return position;
  };
  const steps = moves.map(({ from, to, carIds }) => [from, to, ...carIds].map(positionOf));
  return JSON.stringify({ ids: [...positions.keys()], steps });
}

export const PackedSteps = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({ ids: v.array(v.string()), steps: v.array(v.array(v.number())) }),
  v.transform(({ ids, steps }) => steps.map((step) => step.map((position) => ids[position]))),
  v.array(v.tupleWithRest([v.string(), v.string()], v.string())),
  v.transform((steps): Move[] => steps.map(([from, to, ...carIds]) => ({ from, to, carIds }))),
);
