import type { ViewStyle } from 'react-native';
import type { Box, Point } from '@/drawing/box';

const CORNER: Point = { x: 0, y: 0 };

/** The style that puts an absolute view over `box`, in a parent whose corner is at `origin`. */
export const placeAt = ({ x, y, width, height }: Box, origin = CORNER): ViewStyle => ({
  left: x - origin.x,
  top: y - origin.y,
  width,
  height,
});
