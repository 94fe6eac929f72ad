import type { Layout, TrackId } from './layout';
import type { Millimetres } from './length';
import type { Plan } from './plan';
import { applyMoves, findFouling, freeOn, placesOf, sameRules } from './rules';
import type { Blocked, Rules } from './rules';
import { carsOn, type Yard, type YardState } from './state';
import type { Step } from './step';

export interface Overfull {
  kind: 'overfull';
  trackId: TrackId;
  by: Millimetres;
}

/** Why a plan needs review. Step 0 is the start. */
export interface PlanFault {
  step: number;
  cause: Blocked | Overfull;
}

export interface Replay {
  start: YardState;
  end: YardState;
  /** Step n is at index n - 1. */
  steps: readonly Step[];
  fault: PlanFault | null;
}

type Replayable = Rules & Pick<Plan, 'start' | 'moves'>;

export const findOverfull = (yard: Yard): Overfull[] =>
  placesOf(yard.layout)
    .filter((trackId) => carsOn(yard.state, trackId).length > 0)
    .map((trackId): Overfull => ({ kind: 'overfull', trackId, by: -freeOn(yard, trackId) }))
    .filter(({ by }) => by > 0);

function firstFault(layout: Layout, plan: Replayable, steps: readonly Step[]): PlanFault | null {
  const start = { layout, rules: plan, state: plan.start };
  const atStart = findOverfull(start)[0] ?? findFouling(start);
  if (atStart) return { step: 0, cause: atStart };
  const index = steps.findIndex((step) => step.blocked);
  const cause = steps[index]?.blocked;
  return cause ? { step: index + 1, cause } : null;
}

interface Remembered {
  layout: Layout;
  plan: Replayable;
  replay: Replay;
}

/** Each step holds a whole state, so the replays of a large backup would not all fit in memory. */
const STEPS_REMEMBERED = 20_000;
const LEAST_WEIGHT = 20;

/** By their start, the oldest first. */
const lastReplays = new Map<YardState, Remembered>();
let totalWeight = 0;

const weightOf = ({ steps }: Replay): number => Math.max(steps.length, LEAST_WEIGHT);

function forget(start: YardState): void {
  const last = lastReplays.get(start);
  if (last) totalWeight -= weightOf(last.replay);
  lastReplays.delete(start);
}

function remember(latest: Remembered): void {
  forget(latest.plan.start);
  lastReplays.set(latest.plan.start, latest);
  totalWeight += weightOf(latest.replay);
  for (const oldest of lastReplays.keys()) {
    if (totalWeight <= STEPS_REMEMBERED) break;
    forget(oldest);
  }
}

/** Plays a plan on today's layout. Steps shared with the last replay of its start are reused. */
export function replayPlan(layout: Layout, plan: Replayable): Replay {
  const last = lastReplays.get(plan.start);
  const isReusable = last?.layout === layout && sameRules(last.plan, plan);
  if (isReusable && last.plan.moves === plan.moves) return last.replay;

  const known = isReusable ? last.replay.steps : [];
  let shared = 0;
  while (shared < known.length && known[shared]?.move === plan.moves[shared]) shared++;
  const resumeFrom = known[shared - 1]?.after ?? plan.start;
  const steps = known
    .slice(0, shared)
    .concat(applyMoves(layout, plan, resumeFrom, plan.moves.slice(shared)));
  const end = steps[steps.length - 1]?.after ?? plan.start;
  const replay = { start: plan.start, end, steps, fault: firstFault(layout, plan, steps) };
  remember({ layout, plan, replay });
  return replay;
}

export const stateAt = (replay: Replay, step: number): YardState =>
  replay.steps[step - 1]?.after ?? replay.start;
