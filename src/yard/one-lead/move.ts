import type { CarId, Layout, TrackId } from '../layout';
import type { Millimetres } from '../length';
import { carsOn, freeLength, sameCars, type Yard, type YardState } from '../state';
import { unmadeStep, type Cut, type Leg, type Step } from '../step';
import type { Rules } from './options';
import { isInReach, LEAD, leadUseOf } from './places';

export interface LeadMove extends Cut {
  to: TrackId;
}

/** Why a move is refused, and on which track. */
export type LeadBlocked = { trackId: TrackId } & (
  | { kind: 'same-track' | 'cars-not-there' }
  | { kind: 'lead-must-empty' | 'must-use-lead' | 'not-connected' }
  | { kind: 'lead-too-short'; needs: Millimetres; has: Millimetres }
  | { kind: 'track-lacks'; lacks: Millimetres }
);

export const whyNotAStart = ({ rules, state }: Yard): LeadBlocked | null =>
  !rules.holdOnLead && carsOn(state, LEAD).length > 0
    ? { kind: 'lead-must-empty', trackId: LEAD }
    : null;

/** A step's own copy of the state, which its pull and its push change in place. */
type Draft = Record<TrackId, readonly CarId[]>;

function pull(state: Draft, { from, carIds }: LeadMove): Leg {
  const staying = carsOn(state, from).slice(carIds.length);
  const riding = carsOn(state, LEAD).concat(carIds);
  state[from] = staying;
  state[LEAD] = riding;
  const far = staying[0];
  const uncouplings = far ? [{ near: carIds[carIds.length - 1]!, far, trackId: from }] : [];
  return { direction: 'left', tracks: [from, LEAD], carIds: riding, uncouplings };
}

function push(state: Draft, { to, carIds }: LeadMove): Leg {
  const riding = carsOn(state, LEAD);
  const kept = riding.slice(0, -carIds.length);
  state[LEAD] = kept;
  state[to] = carIds.concat(carsOn(state, to));
  const uncouplings = [{ near: kept[kept.length - 1] ?? null, far: carIds[0]!, trackId: to }];
  return { direction: 'right', tracks: [LEAD, to], carIds: riding, uncouplings };
}

/** Faults that no measurement could cure. */
function whyNotAMove(
  rules: Rules,
  state: YardState,
  { from, to, carIds }: LeadMove,
): LeadBlocked | null {
  if (from === to) return { kind: 'same-track', trackId: from };
  if (rules.holdOnLead !== (from === LEAD || to === LEAD)) {
    return { kind: rules.holdOnLead ? 'must-use-lead' : 'lead-must-empty', trackId: LEAD };
  }
  const standing = carsOn(state, from);
  const reachable =
    from === LEAD ? standing.slice(-carIds.length) : standing.slice(0, carIds.length);
  const isThere = carIds.length > 0 && sameCars(reachable, carIds);
  return isThere ? null : { kind: 'cars-not-there', trackId: from };
}

function whyNoFit(layout: Layout, { from, to, trainLength, after }: Step): LeadBlocked | null {
  if (!isInReach(layout, from)) return { kind: 'not-connected', trackId: from };
  if (!isInReach(layout, to)) return { kind: 'not-connected', trackId: to };
  if (from !== LEAD && trainLength > layout.leadLength) {
    return { kind: 'lead-too-short', trackId: LEAD, needs: trainLength, has: layout.leadLength };
  }
  const lacks = to === LEAD ? 0 : -freeLength(layout, after, to);
  return lacks > 0 ? { kind: 'track-lacks', trackId: to, lacks } : null;
}

/** The one place where cars move: a pull, a push, or one of each. */
export function applyMove(layout: Layout, rules: Rules, before: YardState, move: LeadMove): Step {
  const { from, to, carIds } = move;
  const refusal = whyNotAMove(rules, before, move);
  if (refusal) return unmadeStep({ move, from, to, carIds, before }, refusal);
  const legs: Leg[] = [];
  const after: Draft = { ...before };
  if (from !== LEAD) legs.push(pull(after, move));
  const trainLength = leadUseOf(layout, rules, after);
  if (to !== LEAD) legs.push(push(after, move));
  const step: Step = { move, from, to, carIds, before, after, legs, trainLength, blocked: null };
  step.blocked = whyNoFit(layout, step);
  return step;
}
