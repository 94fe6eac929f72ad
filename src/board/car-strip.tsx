import { use, useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Cars, type CarsProps } from './cars';
import { ALWAYS_DRAWN_CARS, END_MARGIN, RING, roughly, widthOfCars } from './geometry';
import { RowArrow } from './row-arrow';
import { HandContext, useScene } from './scene';
import { turnsFrom } from './turns';
import { Sideways, type Scroller } from './sideways';

interface CarStripProps extends CarsProps {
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
  const { trackId, carIds, chosen, slides } = cars;
  const { geometry } = useScene();
  const hand = use(HandContext);
  const scroller = useRef<Scroller>(null);
  const [scrollX, setScrollX] = useState(0);
  const offset = useRef(0);
  const width = RING + widthOfCars(geometry, carIds) + extraWidth + END_MARGIN;
  const room = geometry.width - left;
  const scrolls = width > room;
  const isLong = carIds.length > ALWAYS_DRAWN_CARS;

  useEffect(
    () =>
      hand?.register(trackId, {
        carsLeft: () => left + RING - offset.current,
        scrollBy: (dx) => scroller.current?.scrollTo(offset.current + dx, false),
      }),
    [hand, trackId, left],
  );
  // Cars come and go at the lead end, so that is the end to show after a move. A board that is only
  // looked at shows the coupling at the far end of its marked cut.
  const shownCars = hand || chosen.length === 0 ? [] : carIds.slice(0, chosen.length + 1);
  const restingX = Math.max(
    0,
    left + widthOfCars(geometry, shownCars) + END_MARGIN - geometry.width,
  );
  useEffect(() => {
    if (slides && offset.current !== restingX) scroller.current?.scrollTo(restingX, !isLong);
  }, [slides, carIds, isLong, restingX]);

  function onScroll(x: number): void {
    offset.current = x;
    setScrollX(x);
  }

  const [back, onward] = hand && scrolls ? turnsFrom(geometry, carIds, scrollX, room) : [];
  const turn = (x: number): void => scroller.current?.scrollTo(x, false);

  return (
    <>
      <Sideways
        ref={scroller}
        overflows={scrolls}
        onScroll={onScroll}
        tabIndex={scrolls && (!hand || carIds.length === 0) ? 0 : undefined}
        style={[styles.strip, { left, top: geometry.headerHeight }]}
        contentStyle={[styles.content, { minWidth: width, height: geometry.carHeight + 2 * RING }]}
      >
        {beneath}
        <Cars {...cars} roughScrollX={isLong ? roughly(scrollX) : 0} />
        {children}
      </Sideways>
      {back && (
        <RowArrow trackId={trackId} count={back.count} left={left} onPress={() => turn(back.x)} />
      )}
      {onward && <RowArrow trackId={trackId} count={onward.count} onPress={() => turn(onward.x)} />}
    </>
  );
}

const styles = StyleSheet.create({
  strip: { position: 'absolute', right: 0 },
  content: { flexGrow: 1, padding: RING },
});
