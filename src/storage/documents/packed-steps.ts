import * as v from 'valibot';
import { StepRecord } from '@/records/plan';
import { isDrive, type Move } from '@/yard/rules';

const hasOnly = (record: object, keys: readonly string[]): boolean =>
  Object.keys(record).every((key) => keys.includes(key));

/** Undefined for a step that has more to it than the short forms can say. */
function packStep(move: Move, positionOf: (id: string) => number): unknown[] | undefined {
  if (!isDrive(move)) {
    return hasOnly(move, ['from', 'to', 'carIds'])
      ? [move.from, move.to, ...move.carIds].map(positionOf)
      : undefined;
  }
  const { go, line, leave } = move;
  if (!hasOnly(move, ['go', 'line', 'leave']) || !hasOnly(leave, line)) return undefined;
  return [go, ...line.map((id) => (id in leave ? [positionOf(id), leave[id]] : positionOf(id)))];
}

/**
 * Every move rewrites a plan's steps and every launch reads past them, so they are one short
 * string: each id once, then each step with positions in place of ids. A move off one lead is
 * `[from, to, ...cars]`. A drive is `[go, ...line]`, with `[track, count]` where it leaves cars.
 */
export function packSteps(moves: readonly Move[]): string {
  const positions = new Map<string, number>();
  const positionOf = (id: string): number => {
    const position = positions.get(id) ?? positions.size;
    positions.set(id, position);
    return position;
  };
  const steps = moves.map((move) => packStep(move, positionOf) ?? StepRecord.write(move));
  return JSON.stringify({ ids: [...positions.keys()], steps });
}

function unpackStep(step: unknown, ids: readonly string[]): unknown {
  if (!Array.isArray(step)) return step;
  if (typeof step[0] !== 'string') {
    const [fromTrackId, toTrackId, ...carIds] = step.map((position) => ids[position]);
    return { fromTrackId, toTrackId, carIds };
  }
  const [go, ...tracks] = step;
  const stops = tracks.filter(Array.isArray).map(([position, count]) => [ids[position], count]);
  const line = tracks.map((track) => ids[Array.isArray(track) ? track[0] : track]);
  return { go, line, leave: Object.fromEntries(stops) };
}

/** Gives the steps' records, which are still to be checked. */
export const PackedSteps = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({ ids: v.array(v.string()), steps: v.array(v.unknown()) }),
  v.transform(({ ids, steps }) => steps.map((step) => unpackStep(step, ids))),
);
