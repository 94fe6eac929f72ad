import { LEAD, lengthOfCars, trackOf, type CarId, type Layout, type TrackId } from './layout';
import type { Millimetres } from './length';
import { carsOn, freeLength, sameCars, usedLength, type YardState } from './state';

export interface Rules {
  countLocoOnLead: boolean;
  /** Cars may wait on the lead: each move is then a pull (`to` the lead) or a push (`from` it). */
  holdOnLead: boolean;
}

export interface Move {
  from: TrackId;
  to: TrackId;
  /** From the locomotive outwards. */
  carIds: readonly CarId[];
}

export type Blocked =
  | { kind: 'same-track'; trackId: TrackId }
  | { kind: 'lead-must-empty' }
  | { kind: 'must-use-lead' }
  | { kind: 'cars-not-there'; trackId: TrackId }
  | { kind: 'not-connected'; trackId: TrackId }
  | { kind: 'lead-too-short'; needs: Millimetres; has: Millimetres }
  | { kind: 'track-lacks'; trackId: TrackId; lacks: Millimetres };

/** A move and all that follows from it. A blocked step still says where its cars would end up. */
export interface Step {
  move: Move;
  before: YardState;
  after: YardState;
  cutLength: Millimetres;
  /** The most that stands on the lead during the step, with the locomotive when it counts. */
  leadUse: Millimetres;
  blocked: Blocked | null;
}

export const leadUseOf = (layout: Layout, rules: Rules, state: YardState): Millimetres =>
  usedLength(layout, state, LEAD) + (rules.countLocoOnLead ? layout.locoLength : 0);

/** A step's own copy of the state, which its pull and its push change in place. */
type Draft = Record<TrackId, readonly CarId[]>;

function pull(state: Draft, from: TrackId, carIds: readonly CarId[]): void {
  state[from] = carsOn(state, from).slice(carIds.length);
  state[LEAD] = carsOn(state, LEAD).concat(carIds);
}

function push(state: Draft, to: TrackId, carIds: readonly CarId[]): void {
  state[LEAD] = carsOn(state, LEAD).slice(0, -carIds.length);
  state[to] = carIds.concat(carsOn(state, to));
}

/** Faults that no measurement could cure. */
function whyNotAMove(rules: Rules, state: YardState, { from, to, carIds }: Move): Blocked | null {
  if (from === to) return { kind: 'same-track', trackId: from };
  if (rules.holdOnLead !== (from === LEAD || to === LEAD)) {
    return { kind: rules.holdOnLead ? 'must-use-lead' : 'lead-must-empty' };
  }
  const standing = carsOn(state, from);
  const reachable =
    from === LEAD ? standing.slice(-carIds.length) : standing.slice(0, carIds.length);
  const isThere = carIds.length > 0 && sameCars(reachable, carIds);
  return isThere ? null : { kind: 'cars-not-there', trackId: from };
}

function whyNoFit(layout: Layout, move: Move, leadUse: number, after: YardState): Blocked | null {
  for (const trackId of [move.from, move.to]) {
    if (trackId !== LEAD && !trackOf(layout, trackId).connected) {
      return { kind: 'not-connected', trackId };
    }
  }
  if (move.from !== LEAD && leadUse > layout.leadLength) {
    return { kind: 'lead-too-short', needs: leadUse, has: layout.leadLength };
  }
  const lacks = move.to === LEAD ? 0 : -freeLength(layout, after, move.to);
  return lacks > 0 ? { kind: 'track-lacks', trackId: move.to, lacks } : null;
}

/** The one place where cars move: a pull, a push, or one of each. */
export function applyMove(layout: Layout, rules: Rules, before: YardState, move: Move): Step {
  const invalid = whyNotAMove(rules, before, move);
  if (invalid) return { move, before, after: before, cutLength: 0, leadUse: 0, blocked: invalid };
  const after = { ...before };
  if (move.from !== LEAD) pull(after, move.from, move.carIds);
  const leadUse = leadUseOf(layout, rules, after);
  if (move.to !== LEAD) push(after, move.to, move.carIds);
  const cutLength = lengthOfCars(layout, move.carIds);
  return {
    move,
    before,
    after,
    cutLength,
    leadUse,
    blocked: whyNoFit(layout, move, leadUse, after),
  };
}

export function applyMoves(
  layout: Layout,
  rules: Rules,
  start: YardState,
  moves: readonly Move[],
): Step[] {
  let state = start;
  return moves.map((move) => {
    const step = applyMove(layout, rules, state, move);
    state = step.after;
    return step;
  });
}
