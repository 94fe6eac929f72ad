import { lengthOfCars, type CarId, type Layout } from '../layout';
import type { Millimetres } from '../length';
import { carsOn, freeLength, type Yard } from '../state';
import type { Step, TightFit, Train } from '../step';
import { LEAD, leadUseOf } from './places';

/** Where the locomotive stands and what it holds, once it has coupled to `chosen` too. */
export function trainOf({ layout, rules, state }: Yard, chosen: readonly CarId[] = []): Train {
  const waiting = carsOn(state, LEAD);
  const coming = chosen.filter((carId) => !waiting.includes(carId));
  return {
    trackId: LEAD,
    carIds: waiting.concat(coming),
    used: leadUseOf(layout, rules, state) + lengthOfCars(layout, coming),
    room: layout.leadLength,
  };
}

/** With less than this to spare, the real layout may well disagree with the plan. */
const TIGHT: Millimetres = 10;

export function tightFits(layout: Layout, { from, to, trainLength, after }: Step): TightFit[] {
  const fits: TightFit[] = [];
  if (from !== LEAD) fits.push({ trackId: LEAD, spare: layout.leadLength - trainLength });
  if (to !== LEAD) fits.push({ trackId: to, spare: freeLength(layout, after, to) });
  return fits.filter(({ spare }) => spare >= 0 && spare < TIGHT);
}
