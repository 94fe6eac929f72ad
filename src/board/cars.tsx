import { use, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { overlap, type Box, type Point } from '@/drawing/box';
import { boxOfCars } from '@/drawing/cars';
import type { DrawnCar } from '@/drawing/drawing';
import type { CarId, Side, TrackId } from '@/yard/layout';
import { CarButton } from './car-button';
import { placesOf } from './car-words';
import { placeAt } from './place';
import { GesturesContext, PinchContext, useScene } from './scene';
import type { Gestures } from './use-gestures';

/** Less than a scroll view needs, so that a touch that starts on a car never scrolls. */
const CLAIM_AFTER = 6;

interface DraggableProps {
  gestures: Gestures;
  trackId: TrackId;
  children: ReactElement;
}

function Draggable({ gestures, trackId, children }: DraggableProps): ReactElement {
  const pan = usePanGesture({
    testID: `drag ${trackId}`,
    disableReanimated: true,
    maxPointers: 1,
    simultaneousWith: use(PinchContext),
    minDistance: CLAIM_AFTER,
    // The car's own button goes on listening, in case this is only a tap that slips.
    cancelsJSResponder: false,
    onBegin: (event) => gestures.touch(trackId, event),
    onActivate: gestures.carry,
    onUpdate: gestures.carry,
    onDeactivate: gestures.release,
  });
  return (
    <GestureDetector gesture={pan} touchAction="none">
      {children}
    </GestureDetector>
  );
}

interface CarsProps {
  trackId: TrackId;
  cars: readonly DrawnCar[];
  countsFrom?: Side;
  /** The parent's corner. */
  origin?: Point;
  chosen: readonly CarId[];
  /** The cars that stand where their targets say, with spaces between. As text, it compares by value. */
  met?: string;
  /** Cars outside this are not drawn, but for the one that a drag began on. */
  near?: Box;
  carried?: CarId;
}

/** The buttons of one track's cars, or of the tray's. */
export function Cars(props: CarsProps): ReactElement {
  const { trackId, cars, origin, chosen, met, near, carried } = props;
  const { sizes } = useScene();
  const gestures = use(GesturesContext);
  const box = boxOfCars(cars, sizes);
  const chosenIds = new Set(chosen);
  const metIds = new Set(met?.split(' '));
  const places = placesOf(cars, props.countsFrom);
  const buttons = (
    <View collapsable={false} style={[styles.cars, placeAt(box, origin)]}>
      {cars.map(
        (car, index) =>
          (!near || car.id === carried || overlap(boxOfCars([car], sizes), near)) && (
            <CarButton
              key={car.id}
              id={car.id}
              trackId={trackId}
              place={places[index]!}
              left={car.x - box.x}
              top={car.y - cars[0]!.y}
              width={car.width}
              caption={car.caption}
              captionSize={car.captionSize}
              isChosen={chosenIds.has(car.id)}
              isMet={metIds.has(car.id)}
            />
          ),
      )}
    </View>
  );
  return gestures ? (
    <Draggable gestures={gestures} trackId={trackId}>
      {buttons}
    </Draggable>
  ) : (
    buttons
  );
}

const styles = StyleSheet.create({ cars: { position: 'absolute' } });
