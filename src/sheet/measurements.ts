import { describeLooks } from '@/wording/cars';
import { trackTitle } from '@/wording/names';
import { cm, formatLength } from '@/wording/numbers';
import { measurementsOf } from '@/wording/rules';
import { carOf, type Car, type Layout } from '@/yard/layout';
import type { Plan } from '@/yard/plan';
import { placesOf } from '@/yard/rules';
import { carsOn } from '@/yard/state';
import { markup, type Html } from './html';
import { entry, unbroken } from './parts';

/** The colour is in words too, so that a sheet printed in grey loses nothing. */
const carEntry = (car: Car): Html =>
  entry(car.label, `${formatLength(car.length)} + ${cm(car.clearance)}`, [
    describeLooks(car),
    car.note ?? '',
  ]);

/** The cars are listed as they stand, which spells out the labels that a diagram shortens. */
export function measurements(layout: Layout, plan: Plan): Html {
  const cars = placesOf(layout).map((trackId) => {
    const entries = carsOn(plan.start, trackId).map((id) => carEntry(carOf(layout, id)));
    return (
      entries.length > 0 &&
      markup`<div class="cars"><h4>${unbroken(trackTitle(layout, trackId))}</h4><div class="list">${entries}</div></div>`
    );
  });
  return markup`<h2>Measurements</h2>
<div class="list">${measurementsOf(layout, plan).map((each) => entry(...each))}</div>
<h3>Cars as they stand at the start, with length + clearance</h3>${cars}`;
}
