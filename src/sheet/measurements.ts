import { describeLooks } from '@/wording/cars';
import { isolated, titleOfTrack, trackTitle } from '@/wording/names';
import { cm, formatLength } from '@/wording/numbers';
import { describeEnd, measurementsOf, termsFor } from '@/wording/rules';
import { unbroken } from '@/wording/unbroken';
import { carOf, LOCO, type Car, type Layout } from '@/yard/layout';
import type { Plan } from '@/yard/plan';
import { placesOf } from '@/yard/rules';
import { markup, type Html } from './html';
import { entry, standingAsSeen } from './parts';

/** The colour is in words too, so that a sheet printed in grey loses nothing. */
const carEntry = (car: Car): Html =>
  entry(car.label, car.id === LOCO ? '' : `${formatLength(car.length)} + ${cm(car.clearance)}`, [
    describeLooks(car),
    car.note ?? '',
  ]);

export const spotLists = (layout: Layout): Html[] =>
  layout.tracks.flatMap(({ name, spots = [] }) => {
    const names = spots.map((spot) => isolated(spot.name)).join(', ');
    const text = `Spots on ${titleOfTrack(name)}, from ${describeEnd(layout, 'left')}: ${names}`;
    return names ? markup`<p class="spots">${unbroken(text)}</p>` : [];
  });

/** The cars are listed as they stand, which spells out the labels that a diagram shortens. */
export function measurements(layout: Layout, plan: Plan): Html {
  const cars = placesOf(layout).map((trackId) => {
    const entries = standingAsSeen(layout, plan.start, trackId).map((id) =>
      carEntry(carOf(layout, id)),
    );
    return (
      entries.length > 0 &&
      markup`<div class="cars"><h4>${unbroken(trackTitle(layout, trackId))}</h4><div class="list">${entries}</div></div>`
    );
  });
  return markup`<h2>Measurements</h2>
<div class="list">${measurementsOf(layout, plan).map((each) => entry(...each))}</div>
${spotLists(layout)}
<h3>Cars as they stand at the start, from ${termsFor(layout).firstEnd}, with length + clearance</h3>${cars}`;
}
