import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

export const HALF_MOVE_MS = 125;
export const GROW_MS = 140;
export const GROW_FROM = 0.7;

export interface GrowProps {
  style: StyleProp<ViewStyle>;
}

export interface SlideProps extends GrowProps {
  /** Where the slide starts: right of home after a pull, left of it before a push. */
  change: { offset: number };
  children: ReactNode;
}
