/**
 * All that depends on a layout's kind, and the only way into a kind's folder. Outside that folder
 * a `Move` and a plan's `Rules` are opaque: read a replayed `Step`, and ask the questions here.
 */
import type { Clash } from './clashes';
import type { Kind } from './kind';
import { isTrackPlan, type CarId, type Layout, type Side, type TrackId } from './layout';
import type { Millimetres } from './length';
import { ONE_LEAD } from './one-lead/kind';
import { applyMove as applyLeadMove, type LeadBlocked, type LeadMove } from './one-lead/move';
import type { LeadObstacle } from './one-lead/obstacles';
import type { RuleOption, Rules } from './one-lead/options';
import type { Shortage } from './shortages';
import type { Yard, YardState } from './state';
import { unmadeStep, type Step, type TightFit, type Train } from './step';
import type { Job } from './target';
import { applyDrive, type Drive, type DriveBlocked } from './track-plan/drive';
import { canDriveOn, extendDrive } from './track-plan/extend';
import { TRACK_PLAN } from './track-plan/kind';
import type { PlanObstacle } from './track-plan/obstacles';

export { applyChanges, extraLength, isLayoutChange } from './change';
export type { Change, Remedy } from './change';
export { cutAt, sendCut } from './one-lead/cut';
export { DEFAULT_RULES, rulesNeededFor, rulesOf } from './one-lead/options';
export { EVERY_RULES, sameRules, sameStepKind } from './one-lead/options';
export { placeOf } from './one-lead/places';
export { findUnsoundness, type Unsoundness } from './track-plan/soundness';
export type { RuleOption, Rules };

export type Move = LeadMove | Drive;
export type Blocked = LeadBlocked | DriveBlocked;
/** A plain proof that no sequence of moves meets every target. */
export type Obstacle = Clash | Shortage | LeadObstacle | PlanObstacle;

const kindOf = (layout: Layout): Kind => (isTrackPlan(layout) ? TRACK_PLAN : ONE_LEAD);

export const isDrive = (move: Move): move is Drive => 'line' in move;

/** Every id that a state or a move may name. */
export const placesOf = (layout: Layout): TrackId[] => kindOf(layout).placesOf(layout);

/** Where cars may stand between steps. */
export const standingPlaces = (layout: Layout, rules: Rules): TrackId[] =>
  kindOf(layout).standingPlaces(layout, rules);

/** Whether the locomotive can get there. */
export const isInReach = (layout: Layout, trackId: TrackId): boolean =>
  kindOf(layout).isInReach(layout, trackId);

/** The end from which a new target's order counts. */
export const firstEndOf = (layout: Layout, trackId: TrackId): Side =>
  kindOf(layout).firstEndOf(layout, trackId);

/** A dead end's one way in. */
export const openEndOf = (layout: Layout, trackId: TrackId): Side | null =>
  kindOf(layout).openEndOf(layout, trackId);

/** The sides by which a finished train may leave. */
export const exitsOf = (layout: Layout): readonly Side[] => kindOf(layout).exits;

/** Why no car may be left on a track, or sent there. */
export const whyNoCarsOn = (layout: Layout, rules: Rules, trackId: TrackId): Blocked | null =>
  kindOf(layout).whyNoCarsOn(layout, rules, trackId);

/** The length left for more cars. Negative when overfull. */
export const freeOn = (yard: Yard, trackId: TrackId): Millimetres =>
  kindOf(yard.layout).freeOn(yard, trackId);

/** Where the locomotive stands and what it holds, with a `chosen` cut where it fetches cuts. */
export const trainOf = (yard: Yard, chosen?: readonly CarId[]): Train =>
  kindOf(yard.layout).trainOf(yard, chosen);

/** With less than this to spare, the real layout may well disagree with the plan. */
const TIGHT: Millimetres = 10;

export const tightFits = (layout: Layout, step: Step): TightFit[] =>
  kindOf(layout)
    .fitsOf(layout, step)
    .filter(({ spare }) => spare >= 0 && spare < TIGHT);

/** The switches for a plan that sets out to do this job. */
export const optionsOf = (job: Job, hasSteps: boolean): RuleOption[] =>
  kindOf(job.layout).optionsOf(job, hasSteps);

/** Places the locomotive, on a layout where a start must say where it stands. */
export const withLocomotive = (layout: Layout, state: YardState): YardState =>
  kindOf(layout).withLocomotive(layout, state);

export const whyNotAStart = (yard: Yard): Blocked | null => kindOf(yard.layout).whyNotAStart(yard);

/** Cars that stand where none may be left. */
export const findFouling = (yard: Yard): Blocked | null => kindOf(yard.layout).findFouling(yard);

/** Plain proofs that no moves meet every target. */
export const findObstacles = (job: Job): Obstacle[] => kindOf(job.layout).findObstacles(job);

export const tracksOfMove = (move: Move): readonly TrackId[] =>
  isDrive(move) ? move.line : [move.from, move.to];

const CURED_BY_EDITING: readonly Blocked['kind'][] = [
  'not-connected',
  'lead-too-short',
  'track-lacks',
  'not-joined',
  'keep-clear',
  'across-turnout',
  'cannot-clear',
];

/** Whether the move would be allowed on a layout with other measurements or joins. */
export const isCuredByEditing = ({ kind }: Blocked): boolean => CURED_BY_EDITING.includes(kind);

export function applyMove(layout: Layout, rules: Rules, before: YardState, move: Move): Step {
  if (isDrive(move) !== isTrackPlan(layout)) {
    const trackId = tracksOfMove(move)[0]!;
    const asked = { move, from: trackId, to: trackId, carIds: [], before };
    return unmadeStep(asked, { kind: 'not-a-line', trackId });
  }
  return isDrive(move)
    ? applyDrive(layout, before, move)
    : applyLeadMove(layout, rules, before, move);
}

/** Whether some move could become part of this step. */
export const canExtend = (layout: Layout, last: Step): boolean =>
  isDrive(last.move) && canDriveOn(layout, last, last.move);

/** One move that does just what a step and the move after it do, where the two count as one. */
export const extendMove = (layout: Layout, last: Step, next: Move): Move | null =>
  isDrive(last.move) && isDrive(next) ? extendDrive(layout, last, last.move, next) : null;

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
