import { lengthOfCars, type CarId, type Layout } from '../layout';

import { carsOn, freeLength, type Yard } from '../state';
import type { Step, TightFit, Train } from '../step';
import { LEAD, leadUseOf } from './places';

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

/** The room left wherever the step puts anything. */
export function fitsOf(layout: Layout, { from, to, trainLength, after }: Step): TightFit[] {
  const fits: TightFit[] = [];
  if (from !== LEAD) fits.push({ trackId: LEAD, spare: layout.leadLength - trainLength });
  if (to !== LEAD) fits.push({ trackId: to, spare: freeLength(layout, after, to) });
  return fits;
}
