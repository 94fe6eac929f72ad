import { fromCentimetres } from '@/yard/length';
import type { Job } from '@/yard/target';

/** A job as one line of a `.jsonl` file gives it. Names serve as ids. */
export interface Problem {
  name: string;
  leadCm: number;
  locoCm: number;
  countLoco?: boolean;
  holdOnLead?: boolean;
  /** Cars are listed from the lead end. */
  tracks: { name: string; lengthCm: number; connected: boolean; cars: string[] }[];
  cars: { label: string; lengthCm: number; clearanceCm: number; target?: string; order?: number }[];
}

export const toJob = (problem: Problem): Job => ({
  layout: {
    id: problem.name,
    name: problem.name,
    leadLength: fromCentimetres(problem.leadCm),
    locoLength: fromCentimetres(problem.locoCm),
    tracks: problem.tracks.map(({ name, lengthCm, connected }) => ({
      id: name,
      name,
      length: fromCentimetres(lengthCm),
      connected,
    })),
    cars: problem.cars.map(({ label, lengthCm, clearanceCm }) => ({
      id: label,
      label,
      length: fromCentimetres(lengthCm),
      clearance: fromCentimetres(clearanceCm),
    })),
    createdAt: '',
    updatedAt: '',
  },
  rules: { countLocoOnLead: problem.countLoco ?? true, holdOnLead: problem.holdOnLead ?? false },
  state: Object.fromEntries(problem.tracks.map(({ name, cars }) => [name, cars])),
  targets: problem.cars.flatMap(({ label, target, order }) =>
    target ? [{ carId: label, trackId: target, order: order ?? null }] : [],
  ),
});
