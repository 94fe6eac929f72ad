import { memo, use, useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View, type ScrollViewInstance } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import type { CarId, TrackId } from '@/yard/layout';
import { CarBlock, GhostCar } from './car-block';
import { END_MARGIN, RING, widthOfCars } from './geometry';
import { Rings } from './rings';
import { HandContext, useScene } from './scene';
import type { Hand } from './use-hand';
import { useSlide } from './use-slide';

/** Less than a scroll view needs, so that a drag that starts on a car wins. */
const DRAG_AFTER = 6;
const SCROLL_AFTER = 12;

interface DraggableProps {
  hand: Hand;
  trackId: TrackId;
  scrolls: boolean;
  children: ReactElement;
}

/** In a row that scrolls, a sideways swipe is left to the row. */
function Draggable({ hand, trackId, scrolls, children }: DraggableProps): ReactElement {
  const pan = usePanGesture({
    testID: `drag ${trackId}`,
    disableReanimated: true,
    maxPointers: 1,
    activeOffsetY: [-DRAG_AFTER, DRAG_AFTER],
    activeOffsetX: scrolls ? [-1e4, 1e4] : [-DRAG_AFTER, DRAG_AFTER],
    failOffsetX: scrolls ? [-SCROLL_AFTER, SCROLL_AFTER] : [-1e4, 1e4],
    onBegin: (event) => hand.touch(trackId, event),
    onActivate: hand.pickUp,
    onUpdate: hand.carry,
    onDeactivate: hand.release,
  });
  return (
    <GestureDetector gesture={pan} touchAction={scrolls ? 'pan-x' : 'none'}>
      {children}
    </GestureDetector>
  );
}

interface CarsProps {
  trackId: TrackId;
  carIds: readonly CarId[];
  chosen: readonly CarId[];
  moved: readonly CarId[];
  slides: boolean;
  scrolls: boolean;
}

const Cars = memo(function Cars(props: CarsProps): ReactElement {
  const { trackId, carIds, chosen, moved, slides, scrolls } = props;
  const hand = use(HandContext);
  const { departed, slide } = useSlide(useScene().geometry, carIds, slides);
  const cars = (
    <Animated.View style={[styles.cars, slide]} collapsable={false}>
      {departed.length > 0 && (
        <View aria-hidden style={styles.departed}>
          {departed.map((carId) => (
            <GhostCar key={carId} carId={carId} />
          ))}
        </View>
      )}
      <Rings carIds={carIds} chosen={chosen} moved={moved} />
      {carIds.map((carId, index) => (
        <CarBlock
          key={carId}
          carId={carId}
          trackId={trackId}
          index={index}
          isChosen={chosen.includes(carId)}
        />
      ))}
    </Animated.View>
  );
  return hand ? (
    <Draggable hand={hand} trackId={trackId} scrolls={scrolls}>
      {cars}
    </Draggable>
  ) : (
    cars
  );
});

interface CarStripProps extends Omit<CarsProps, 'scrolls'> {
  /** Where the strip starts, from the board's left edge. */
  left: number;
  /** Drawn under the cars. */
  beneath?: ReactNode;
  /** Drawn after the cars, and `extraWidth` wide. */
  children?: ReactNode;
  extraWidth?: number;
}

/** A row's cars, which scroll sideways when there are more than the board is wide. */
export function CarStrip(props: CarStripProps): ReactElement {
  const { left, beneath, children, extraWidth = 0, ...cars } = props;
  const { trackId, carIds, slides } = cars;
  const { geometry } = useScene();
  const hand = use(HandContext);
  const scrollView = useRef<ScrollViewInstance>(null);
  const offset = useRef(0);
  const width = RING + widthOfCars(geometry, carIds) + extraWidth + END_MARGIN;
  const scrolls = width > geometry.width - left;

  useEffect(
    () =>
      hand?.register(trackId, {
        carsLeft: () => left + RING - offset.current,
        scrollBy: (dx) => scrollView.current?.scrollTo({ x: offset.current + dx, animated: false }),
      }),
    [hand, trackId, left],
  );
  // Cars come and go at the lead end, so that is the end to show after a move.
  useEffect(() => {
    if (slides && offset.current > 0) scrollView.current?.scrollTo({ x: 0 });
  }, [slides, carIds]);

  return (
    <ScrollView
      ref={scrollView}
      horizontal
      bounces={false}
      showsHorizontalScrollIndicator={scrolls}
      scrollEventThrottle={16}
      onScroll={(event) => void (offset.current = event.nativeEvent.contentOffset.x)}
      tabIndex={scrolls && (!hand || carIds.length === 0) ? 0 : undefined}
      style={[styles.strip, { left, top: geometry.headerHeight }]}
      contentContainerStyle={[
        styles.content,
        { minWidth: width, height: geometry.carHeight + 2 * RING },
      ]}
    >
      {beneath}
      <Cars {...cars} scrolls={scrolls} />
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { position: 'absolute', right: 0 },
  content: { flexGrow: 1, padding: RING },
  cars: { flexDirection: 'row' },
  departed: { position: 'absolute', right: '100%', flexDirection: 'row' },
});
