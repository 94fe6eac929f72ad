import { useCallback, useRef, useState, type RefObject } from 'react';
import {
  useWindowDimensions,
  type LayoutChangeEvent,
  type ScrollViewInstance,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
} from 'react-native';
import { SPACE } from '@/ui/theme';
import { roughly } from './geometry';

export interface Viewport {
  width: number;
  height: number;
  /** The scroll position, rounded to a stride. */
  roughScrollY: number;
  scrollView: RefObject<ScrollViewInstance | null>;
  scrollY: () => number;
  scrollTo: (y: number, animated: boolean) => void;
  onLayout: (event: LayoutChangeEvent) => void;
  onScroll: (event: NativeSyntheticEvent<NativeScrollEvent>) => void;
}

export function useViewport(): Viewport {
  const window = useWindowDimensions();
  // On an upright phone this first guess at the width is right, and the cars are drawn once.
  const [size, setSize] = useState({ width: window.width - 2 * SPACE.s, height: window.height });
  const [roughScrollY, setRoughScrollY] = useState(0);
  const scrollView = useRef<ScrollViewInstance>(null);
  const offset = useRef(0);
  return {
    ...size,
    roughScrollY,
    scrollView,
    scrollY: useCallback(() => offset.current, []),
    scrollTo: useCallback(
      (y, animated) => scrollView.current?.scrollTo({ y: Math.max(0, y), animated }),
      [],
    ),
    onLayout: ({ nativeEvent: { layout } }) => {
      // A screen that is hidden behind another reports no size.
      if (layout.width > 0) setSize({ width: Math.round(layout.width), height: layout.height });
    },
    onScroll: ({ nativeEvent: { contentOffset } }) => {
      offset.current = contentOffset.y;
      setRoughScrollY(roughly(contentOffset.y));
    },
  };
}
