import { startTransition, useMemo, useRef, useState, type RefObject } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent, ScrollViewInstance } from 'react-native';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { clamp, type Box, type Point, type Size } from '@/drawing/box';

/** Panning redraws the board only each time that it has gone this far. */
export const STRIDE = 120;

type OnScroll = (event: NativeSyntheticEvent<NativeScrollEvent>) => void;

/** The two scroll views that pan a drawing: one across, inside one down. */
export interface Viewport {
  across: RefObject<ScrollViewInstance | null>;
  down: RefObject<ScrollViewInstance | null>;
  onScrollAcross: OnScroll;
  onScrollDown: OnScroll;

  scrollX: SharedValue<number>;
  corner(): Point;
  panTo(corner: Point, animated: boolean): void;
}

const roughly = (offset: number): number => Math.round(offset / STRIDE) * STRIDE;

/** Gives the viewport, which never changes, and the corner of what is in view, rounded to a stride. */
export function useViewport(): [Viewport, Point] {
  const across = useRef<ScrollViewInstance>(null);
  const down = useRef<ScrollViewInstance>(null);
  const corner = useRef({ x: 0, y: 0 });
  const scrollX = useSharedValue(0);
  const [x, setX] = useState(0);
  const [y, setY] = useState(0);
  const viewport = useMemo(
    (): Viewport => ({
      across,
      down,
      scrollX,
      corner: () => corner.current,
      // What comes into view is drawn between frames, so that it never holds up the finger.
      onScrollAcross: ({ nativeEvent: { contentOffset } }) => {
        corner.current = { ...corner.current, x: contentOffset.x };
        scrollX.set(contentOffset.x);
        startTransition(() => setX(roughly(contentOffset.x)));
      },
      onScrollDown: ({ nativeEvent: { contentOffset } }) => {
        corner.current = { ...corner.current, y: contentOffset.y };
        startTransition(() => setY(roughly(contentOffset.y)));
      },
      panTo: (to, animated) => {
        if (to.x !== corner.current.x) across.current?.scrollTo({ x: Math.max(0, to.x), animated });
        if (to.y !== corner.current.y) down.current?.scrollTo({ y: Math.max(0, to.y), animated });
      },
    }),
    [scrollX],
  );
  return [viewport, { x, y }];
}

/** The nearest corner from which `box` is in a view of this size. Of a larger box, its far end is. */
export function cornerToShow(box: Box, view: Size, from: Point): Point {
  const along = (start: number, length: number, room: number, now: number): number =>
    Math.max(0, clamp(now, start + length - room, start));
  return {
    x: along(box.x, box.width, view.width, from.x),
    y: along(box.y, box.height, view.height, from.y),
  };
}
