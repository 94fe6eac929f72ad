import { memo, type ReactElement } from 'react';
import { overlap, type Box } from '@/drawing/box';
import type { Drawing } from '@/drawing/drawing';
import { paintVehicles } from '@/drawing/layers';
import { carsOf } from '@/drawing/paint-yard';
import type { Ride } from '@/drawing/ride';
import type { CarId } from '@/yard/layout';
import { PaintedAt } from './layers';
import { RidingCut } from './riding-cut';
import { useScene } from './scene';

interface PaintedCarsProps {
  drawing: Drawing;
  /** The part to paint. */
  box: Box;
  ride: Ride | undefined;
  /** These are being dragged, and so are not on the rails. */
  lifted: readonly CarId[];
}

/** The locomotive and every car in a handful of paths, however many there are. */
export const PaintedCars = memo(function PaintedCars(props: PaintedCarsProps): ReactElement {
  const { drawing, box, ride, lifted } = props;
  const { ground } = useScene();
  const away = new Set([...lifted, ...(ride?.cars ?? []).map(({ id }) => id)]);
  const standing = carsOf(drawing).filter((car) => !away.has(car.id) && overlap(car, box));
  return (
    <>
      <PaintedAt layers={paintVehicles([drawing.locomotive, ...standing], ground)} box={box} />
      {ride && <RidingCut ride={ride} lifted={lifted} />}
    </>
  );
});
