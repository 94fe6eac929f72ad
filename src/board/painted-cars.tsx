import { memo, type ReactElement } from 'react';
import { clamp, overlap, type Box } from '@/drawing/box';
import type { Drawing } from '@/drawing/drawing';
import { paintVehicles, type Layer, type Vehicle } from '@/drawing/layers';
import { carsOf, withItsLocomotive } from '@/drawing/paint-yard';
import type { Ride } from '@/drawing/ride';
import type { CarId } from '@/yard/layout';
import { PaintedAt } from './layers';
import { RidingCut } from './riding-cut';
import { useScene } from './scene';

const FADED = 0.35;
/** A cut is simply carried across. A train that gathers and leaves cars takes longer, so that it can be followed. */
const RIDE_MS = { least: 260, most: 640, aPoint: 1.4 };

interface PaintedCarsProps {
  drawing: Drawing;
  /** The part to paint. */
  box: Box;
  ride: Ride | undefined;
  /** These are being dragged, and so are not on the rails. */
  lifted: readonly CarId[];
  faded: readonly CarId[];
}

/** The locomotive and every car in a handful of paths, however many there are. */
export const PaintedCars = memo(function PaintedCars(props: PaintedCarsProps): ReactElement {
  const { drawing, box, ride, lifted, faded } = props;
  const { ground } = useScene();
  const [liftedIds, fadedIds] = [
    new Set<CarId | undefined>(lifted),
    new Set<CarId | undefined>(faded),
  ];
  function paint(vehicles: readonly (Vehicle & { id?: CarId })[]): Layer[] {
    const layersOf = (isFaded: boolean): Layer[] =>
      paintVehicles(
        vehicles.filter(({ id }) => !liftedIds.has(id) && fadedIds.has(id) === isFaded),
        ground,
      );
    const pale = layersOf(true).map((layer) => ({
      ...layer,
      opacity: FADED * (layer.opacity ?? 1),
    }));
    return [...layersOf(false), ...pale];
  }
  const riding = new Set(ride?.cars);
  const standing = carsOf(drawing).filter((car) => !riding.has(car) && overlap(car, box));
  const way = ride && drawing.hasColumns ? ride.length : 0;
  const duration = clamp(way * RIDE_MS.aPoint, RIDE_MS.least, RIDE_MS.most);
  return (
    <>
      <PaintedAt layers={paint(withItsLocomotive(drawing, standing))} box={box} />
      {ride?.cuts.map((cut, index) => (
        <RidingCut key={index} cut={cut} duration={duration} paint={paint} />
      ))}
    </>
  );
});
