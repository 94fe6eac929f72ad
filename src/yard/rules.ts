/**
 * All that depends on a layout's kind, and the only way into a kind's folder. Outside that folder
 * a `Move` and a plan's `Rules` are opaque: read a replayed `Step`, and ask the questions here.
 */
import type { Layout } from './layout';
import { applyMove, type Move } from './one-lead/move';
import type { Rules } from './one-lead/options';
import type { YardState } from './state';
import type { Step } from './step';

export { applyChanges, extraLength, isLayoutChange } from './one-lead/change';
export type { Change, Remedy } from './one-lead/change';
export { cutAt, sendCut } from './one-lead/cut';
export { applyMove, isCuredByEditing, tracksOfMove, whyNotAStart } from './one-lead/move';
export type { Blocked, Move } from './one-lead/move';
export { findObstacles, type Obstacle } from './one-lead/obstacles';
export { DEFAULT_RULES, optionsOf, rulesNeededFor, rulesOf } from './one-lead/options';
export { sameRules, sameStepKind, type RuleOption, type Rules } from './one-lead/options';
export { freeOn, isInReach, placeOf, placesOf, standingPlaces } from './one-lead/places';
export { tightFits, trainOf } from './one-lead/train';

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
