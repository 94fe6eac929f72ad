import type { ViewStyle } from 'react-native';
import { CORNER, type Box } from '@/drawing/box';

/** The style that puts an absolute view over `box`, in a parent whose corner is at `origin`. */
export const placeAt = ({ x, y, width, height }: Box, origin = CORNER): ViewStyle => ({
  left: x - origin.x,
  top: y - origin.y,
  width,
  height,
});
