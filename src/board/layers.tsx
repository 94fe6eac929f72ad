import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { Path, Svg } from 'react-native-svg';
import type { Layer } from '@/drawing/layers';

interface LayersProps {
  layers: readonly Layer[];
  /** The part of the drawing to show, at its own size. */
  box: { x: number; y: number; width: number; height: number };
  style?: StyleProp<ViewStyle>;
}

/** A drawing's paths. Screen readers pass over it, so whatever holds it says what it shows. */
export function Layers({ layers, box, style }: LayersProps): ReactElement {
  const { x, y, width, height } = box;
  return (
    <Svg
      width={width}
      height={height}
      viewBox={`${x} ${y} ${width} ${height}`}
      style={style}
      aria-hidden
    >
      {layers.map(({ fill = 'none', ...layer }, index) => (
        <Path key={index} fill={fill} {...layer} />
      ))}
    </Svg>
  );
}
