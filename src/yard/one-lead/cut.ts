import type { CarId, TrackId } from '../layout';
import { fail, succeed, type Result } from '../result';
import type { Blocked, Move } from '../rules';
import { carsOn, positionOf, type Yard } from '../state';
import type { Cut, Step } from '../step';
import { applyMove } from './move';
import { LEAD } from './places';

/** On a track, the car and those between it and the lead. On the lead, the car and those beyond. */
export function cutAt({ state }: Yard, carId: CarId): Cut | null {
  const position = positionOf(state, carId);
  if (!position) return null;
  const { trackId: from, index } = position;
  const standing = carsOn(state, from);
  return { from, carIds: from === LEAD ? standing.slice(index) : standing.slice(0, index + 1) };
}

function stepsTo({ layout, rules, state }: Yard, { from, carIds }: Cut, to: TrackId): Step[] {
  const isTwoSteps = rules.holdOnLead && from !== to && from !== LEAD && to !== LEAD;
  const first = applyMove(layout, rules, state, { from, to: isTwoSteps ? LEAD : to, carIds });
  if (!isTwoSteps) return [first];
  return [first, applyMove(layout, rules, first.after, { from: LEAD, to, carIds })];
}

/** The moves that take a cut to a track or the lead: two where pulls and pushes count apart. */
export function sendCut(yard: Yard, cut: Cut, to: TrackId): Result<Move[], Blocked> {
  const steps = stepsTo(yard, cut, to);
  const faults = steps.flatMap((step) => step.blocked ?? []);
  const blocked = faults.find((fault) => fault.kind === 'not-connected') ?? faults[0];
  return blocked ? fail(blocked) : succeed(steps.map(({ move }) => move));
}
