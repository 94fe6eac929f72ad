import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { overlap, type Box } from '@/drawing/box';
import { boxOfCars } from '@/drawing/cars';
import type { Drawing } from '@/drawing/drawing';
import { paintVehicles, type Layer } from '@/drawing/layers';
import { carsOf, paintRails, paintRoute } from '@/drawing/paint-yard';
import type { Ride } from '@/drawing/ride';
import type { Palette } from '@/ui/palette';
import type { CarId, TrackId } from '@/yard/layout';
import type { YardState } from '@/yard/state';
import type { Step } from '@/yard/step';
import { Layers } from './layers';
import { placeAt } from './place';
import { RidingCut } from './riding-cut';
import { Rings } from './rings';
import { useScene } from './scene';
import { linesOf } from './use-ride';

/** A step that is still to be made has its way in yellow, and one just made in ink. */
export const paintStep = (drawing: Drawing, step: Step, state: YardState, colors: Palette): Layer =>
  paintRoute(drawing, step.before === state ? colors.signal : colors.ink, linesOf(step));

interface PaintedYardProps {
  drawing: Drawing;
  state: YardState;
  /** The part to paint. */
  box: Box;
  step: Step | undefined;
  ride: Ride | undefined;
  chosen: readonly CarId[];
  /** These are in the user's hand, and so not on the rails. */
  lifted: readonly CarId[];
  fitting: readonly TrackId[];
}

/** Every rail and car in a handful of paths, however many there are. */
export function PaintedYard(props: PaintedYardProps): ReactElement {
  const { drawing, state, box, step, chosen, lifted, fitting } = props;
  const { colors, ground, sizes } = useScene();
  const tracks = drawing.tracks.filter(({ area }) => overlap(area, box));
  const cars = carsOf({ ...drawing, tracks }).filter((car) =>
    overlap(boxOfCars([car], sizes), box),
  );
  const ride =
    lifted.length > 0 && props.ride?.cars.some(({ id }) => lifted.includes(id))
      ? undefined
      : props.ride;
  const elsewhere = new Set([...lifted, ...(ride?.cars ?? []).map(({ id }) => id)]);
  const standing = cars.filter(({ id }) => !elsewhere.has(id));
  const isMade = step?.after === state && chosen.length === 0;
  const layers = [
    paintRails(drawing, colors.rail, { tracks, links: drawing.links }),
    paintRails(drawing, colors.good, {
      tracks: tracks.filter(({ id }) => fitting.includes(id)),
      links: [],
    }),
    step && (isMade || step.before === state) ? paintStep(drawing, step, state, colors) : { d: '' },
    ...paintVehicles([drawing.locomotive, ...standing], ground),
  ];
  return (
    <>
      <Rings cars={cars} chosen={chosen} moved={isMade ? step.carIds : undefined} />
      <View style={[styles.paint, placeAt(box)]}>
        <Layers layers={layers} box={box} />
      </View>
      {ride && <RidingCut ride={ride} />}
    </>
  );
}

const styles = StyleSheet.create({ paint: { position: 'absolute', pointerEvents: 'none' } });
