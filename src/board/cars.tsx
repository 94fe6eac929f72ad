import { memo, use, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { CarId, TrackId } from '@/yard/layout';
import { CarBlock, GhostCar } from './car-block';
import { Draggable } from './draggable';
import { carsNear } from './geometry';
import { Slide } from './motion';
import { Rings } from './rings';
import { HandContext, useScene } from './scene';
import { useSlide } from './use-slide';

export interface CarsProps {
  trackId: TrackId;
  carIds: readonly CarId[];
  chosen: readonly CarId[];
  moved: readonly CarId[];
  /** The car that a drag began on, if it stands in this row. */
  carried?: CarId;
  slides: boolean;
}

export const Cars = memo(function Cars(props: CarsProps & { roughScrollX: number }): ReactElement {
  const { trackId, carIds, chosen, moved, carried, slides, roughScrollX } = props;
  const hand = use(HandContext);
  const { geometry } = useScene();
  const { departed, change } = useSlide(geometry, carIds, slides);
  const chosenIds = new Set(chosen);
  const cars = (
    <Slide change={change} style={styles.cars}>
      {departed.length > 0 && (
        <View aria-hidden style={styles.departed}>
          {departed.map((carId) => (
            <GhostCar key={carId} carId={carId} />
          ))}
        </View>
      )}
      <Rings carIds={carIds} chosen={chosen} moved={moved} />
      {carsNear(geometry, carIds, roughScrollX, carried).map((car) => (
        <CarBlock key={car.carId} {...car} trackId={trackId} isChosen={chosenIds.has(car.carId)} />
      ))}
    </Slide>
  );
  return hand ? (
    <Draggable hand={hand} trackId={trackId}>
      {cars}
    </Draggable>
  ) : (
    cars
  );
});

const styles = StyleSheet.create({
  cars: { flexDirection: 'row' },
  departed: { position: 'absolute', right: '100%', flexDirection: 'row' },
});
