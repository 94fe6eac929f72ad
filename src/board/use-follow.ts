import { useEffect, useEffectEvent } from 'react';
import { around, fitsIn, grown, type Box, type Size } from '@/drawing/box';
import { boxOfCars } from '@/drawing/cars';
import type { Drawing, DrawnCar } from '@/drawing/drawing';
import { findCars, type Ride } from '@/drawing/ride';
import { LOCO } from '@/yard/layout';
import type { Step } from '@/yard/step';
import { cornerToShow, type Viewport } from './use-viewport';

/** The cars with their track's plate, and the other ends of their way where the view has room. */
function boxToShow(drawing: Drawing, cars: readonly DrawnCar[], view: Size, step?: Step): Box {
  const { tracks, sizes, hasColumns } = drawing;
  const first = cars.find(({ id }) => id === LOCO) ?? cars[0]!;
  const track = tracks.find((each) => each.cars.includes(first))!;
  const here = track.cars.filter((car) => cars.includes(car));
  const { x, width } = grown(boxOfCars(here, sizes), 3 * sizes.leastCarWidth);
  const cut = { ...track.area, x, width };
  const ends = tracks.filter(({ id }) => id === step?.from || id === step?.to);
  const all = around([cut, ...ends.map(({ area }) => (hasColumns ? area : { ...area, x, width }))]);
  return fitsIn(hasColumns ? all : { ...all, width: 0 }, view) ? all : cut;
}

/** Keeps in view the step to `follow`, or else the cars that have just ridden, and at first the train. */
export function useFollow(
  drawing: Drawing,
  view: Size,
  viewport: Viewport,
  follow: Step | undefined,
  ride: Ride | undefined,
  isMeasured: boolean,
): void {
  const show = useEffectEvent((cars: readonly DrawnCar[]) => {
    if (cars.length === 0 || (fitsIn(drawing, view) && viewport.corner().y === 0)) return;
    const from = viewport.corner();
    const to = cornerToShow(boxToShow(drawing, cars, view, follow), view, from);
    // A long way would be a blur of tracks, each drawn only to be dropped.
    viewport.panTo(to, Math.hypot(to.x - from.x, to.y - from.y) < view.height);
  });
  const showStep = useEffectEvent((step?: Step) => show(findCars(drawing, step?.carIds ?? [])));
  useEffect(() => showStep(), [isMeasured]);
  useEffect(() => follow && showStep(follow), [follow, view.height]);
  useEffect(() => void (ride && !follow && show(ride.cars)), [ride, follow]);
}
