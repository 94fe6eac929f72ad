import { LOCO, type Layout } from '@/yard/layout';
import { fromCentimetres } from '@/yard/length';
import { firstEndOf, isDrive, type Move } from '@/yard/rules';
import type { Job, Target } from '@/yard/target';

/** A job as one line of a `.jsonl` file gives it. Names serve as ids. With `joins`, a track plan. */
export interface Problem {
  name: string;
  leadCm?: number;
  locoCm: number;
  countLoco?: boolean;
  holdOnLead?: boolean;
  locoTarget?: string;
  /** Cars are listed from the lead end, or from the left with "loco" among them. */
  tracks: {
    name: string;
    lengthCm: number;
    connected?: boolean;
    keepClear?: boolean;
    cars: string[];
  }[];
  joins?: [left: string, right: string][];
  cars: {
    label: string;
    lengthCm: number;
    clearanceCm: number;
    target?: string;
    order?: number;
    block?: number;
  }[];
}

const toLayout = (problem: Problem): Layout => ({
  id: problem.name,
  name: problem.name,
  leadLength: fromCentimetres(problem.leadCm ?? 0),
  locoLength: fromCentimetres(problem.locoCm),
  tracks: problem.tracks.map(({ name, lengthCm, connected = true, keepClear }) => ({
    id: name,
    name,
    length: fromCentimetres(lengthCm),
    connected,
    keepClear: keepClear || undefined,
  })),
  joins: problem.joins?.map(([left, right]) => ({ left, right })),
  cars: problem.cars.map(({ label, lengthCm, clearanceCm }) => ({
    id: label,
    label,
    length: fromCentimetres(lengthCm),
    clearance: fromCentimetres(clearanceCm),
  })),
  createdAt: '',
  updatedAt: '',
});

export function toJob(problem: Problem): Job {
  const { joins, locoTarget } = problem;
  const layout = toLayout(problem);
  const targets = problem.cars.flatMap(({ label, target, order = null, block }): Target[] => {
    if (!target) return [];
    const fromRight = firstEndOf(layout, target) === 'right' || undefined;
    return [{ carId: label, trackId: target, order, block, fromRight }];
  });
  if (locoTarget) targets.push({ carId: LOCO, trackId: locoTarget, order: null });
  const idOf = (label: string): string => (joins && label === 'loco' ? LOCO : label);
  return {
    layout,
    rules: { countLocoOnLead: problem.countLoco ?? true, holdOnLead: problem.holdOnLead ?? false },
    state: Object.fromEntries(problem.tracks.map(({ name, cars }) => [name, cars.map(idOf)])),
    targets,
  };
}

export const printable = (move: Move) =>
  isDrive(move) ? move : { from: move.from, to: move.to, count: move.carIds.length };
