import type { CarId, Layout, TrackId } from '../layout';
import type { Millimetres } from '../length';
import { carsOn, freeLength, sameCars, type Yard, type YardState } from '../state';
import type { Cut, Leg, Step } from '../step';
import type { Rules } from './options';
import { isInReach, LEAD, leadUseOf } from './places';

export interface Move extends Cut {
  to: TrackId;
}

/** Why a move is refused, and on which track. */
export type Blocked = { trackId: TrackId } & (
  | { kind: 'same-track' | 'cars-not-there' }
  | { kind: 'lead-must-empty' | 'must-use-lead' | 'not-connected' }
  | { kind: 'lead-too-short'; needs: Millimetres; has: Millimetres }
  | { kind: 'track-lacks'; lacks: Millimetres }
);

/** Whether the move would be allowed on a layout with other measurements. */
export const isCuredByEditing = ({ kind }: Blocked): boolean =>
  kind === 'not-connected' || kind === 'lead-too-short' || kind === 'track-lacks';

export const tracksOfMove = ({ from, to }: Move): TrackId[] => [from, to];

export const whyNotAStart = ({ rules, state }: Yard): Blocked | null =>
  !rules.holdOnLead && carsOn(state, LEAD).length > 0
    ? { kind: 'lead-must-empty', trackId: LEAD }
    : null;

/** A step's own copy of the state, which its pull and its push change in place. */
type Draft = Record<TrackId, readonly CarId[]>;

function pull(state: Draft, { from, carIds }: Move): Leg {
  const staying = carsOn(state, from).slice(carIds.length);
  const riding = carsOn(state, LEAD).concat(carIds);
  state[from] = staying;
  state[LEAD] = riding;
  const far = staying[0];
  const uncouplings = far ? [{ near: carIds[carIds.length - 1]!, far, trackId: from }] : [];
  return { direction: 'left', tracks: [from, LEAD], carIds: riding, uncouplings };
}

function push(state: Draft, { to, carIds }: Move): Leg {
  const riding = carsOn(state, LEAD);
  const kept = riding.slice(0, -carIds.length);
  state[LEAD] = kept;
  state[to] = carIds.concat(carsOn(state, to));
  const uncouplings = [{ near: kept[kept.length - 1] ?? null, far: carIds[0]!, trackId: to }];
  return { direction: 'right', tracks: [LEAD, to], carIds: riding, uncouplings };
}

/** Faults that no measurement could cure. */
function whyNotAMove(rules: Rules, state: YardState, { from, to, carIds }: Move): Blocked | null {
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

function whyNoFit(layout: Layout, { from, to, trainLength, after }: Step): Blocked | null {
  if (!isInReach(layout, from)) return { kind: 'not-connected', trackId: from };
  if (!isInReach(layout, to)) return { kind: 'not-connected', trackId: to };
  if (from !== LEAD && trainLength > layout.leadLength) {
    return { kind: 'lead-too-short', trackId: LEAD, needs: trainLength, has: layout.leadLength };
  }
  const lacks = to === LEAD ? 0 : -freeLength(layout, after, to);
  return lacks > 0 ? { kind: 'track-lacks', trackId: to, lacks } : null;
}

/** The one place where cars move: a pull, a push, or one of each. */
export function applyMove(layout: Layout, rules: Rules, before: YardState, move: Move): Step {
  const { from, to, carIds } = move;
  const legs: Leg[] = [];
  const blocked = whyNotAMove(rules, before, move);
  const step = { move, from, to, carIds, before, after: before, legs, trainLength: 0, blocked };
  if (blocked) return step;
  const after = { ...before };
  if (from !== LEAD) legs.push(pull(after, move));
  step.trainLength = leadUseOf(layout, rules, after);
  if (to !== LEAD) legs.push(push(after, move));
  step.after = after;
  step.blocked = whyNoFit(layout, step);
  return step;
}
