import { LEAD, type CarId, type Layout, type TrackId } from './layout';
import { applyMoves, type Blocked, type Move, type Rules } from './move';
import { fail, succeed, type Result } from './result';
import { carsOn, positionOf, type YardState } from './state';

/** Coupled cars that move as one. */
export type Cut = Pick<Move, 'from' | 'carIds'>;

/** On a track, the car and those between it and the lead. On the lead, the car and those beyond. */
export function cutAt(state: YardState, carId: CarId): Cut | null {
  const position = positionOf(state, carId);
  if (!position) return null;
  const { trackId: from, index } = position;
  const standing = carsOn(state, from);
  return { from, carIds: from === LEAD ? standing.slice(index) : standing.slice(0, index + 1) };
}

/** The moves that take a cut to a track or the lead: two where pulls and pushes count apart. */
export function sendCut(
  layout: Layout,
  rules: Rules,
  state: YardState,
  { from, carIds }: Cut,
  to: TrackId,
): Result<Move[], Blocked> {
  const isTwoSteps = rules.holdOnLead && from !== to && from !== LEAD && to !== LEAD;
  const moves = isTwoSteps
    ? [
        { from, to: LEAD, carIds },
        { from: LEAD, to, carIds },
      ]
    : [{ from, to, carIds }];
  const faults = applyMoves(layout, rules, state, moves).flatMap((step) => step.blocked ?? []);
  const blocked = faults.find((fault) => fault.kind === 'not-connected') ?? faults[0];
  return blocked ? fail(blocked) : succeed(moves);
}
