import * as v from 'valibot';
import { StepRecord } from '@/records/plan';
import { isDrive, type Move } from '@/yard/rules';

/**
 * Every move rewrites a plan's steps and every launch reads past them, so they are one short
 * string: each id once, then each step as the positions of `[fromTrackId, toTrackId, ...carIds]`.
 * A step that has any other field is kept as its whole record.
 */
export function packSteps(moves: readonly Move[]): string {
  const positions = new Map<string, number>();
  const positionOf = (id: string): number => {
    const position = positions.get(id) ?? positions.size;
    positions.set(id, position);
    return position;
  };
  const steps = moves.map((move) =>
    !isDrive(move) &&
    Object.keys(move).every((key) => key === 'from' || key === 'to' || key === 'carIds')
      ? [move.from, move.to, ...move.carIds].map(positionOf)
      : StepRecord.write(move),
  );
  return JSON.stringify({ ids: [...positions.keys()], steps });
}

function unpackStep(step: unknown, ids: readonly string[]): unknown {
  if (!Array.isArray(step)) return step;
  const [fromTrackId, toTrackId, ...carIds] = step.map((position) => ids[position]);
  return { fromTrackId, toTrackId, carIds };
}

/** Gives the steps' records, which are still to be checked. */
export const PackedSteps = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({ ids: v.array(v.string()), steps: v.array(v.unknown()) }),
  v.transform(({ ids, steps }) => steps.map((step) => unpackStep(step, ids))),
);
