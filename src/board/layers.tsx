import { memo, type ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { Path, Svg } from 'react-native-svg';
import type { Box } from '@/drawing/box';
import type { Layer } from '@/drawing/layers';

interface LayersProps {
  layers: readonly Layer[];
  /** The part of the drawing to show, at its own size. */
  box: Box;
  style?: StyleProp<ViewStyle>;
}

const LayerPath = memo(function LayerPath({ fill = 'none', ...layer }: Layer): ReactElement {
  return <Path fill={fill} {...layer} />;
});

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
      {layers.map((layer, index) => (
        <LayerPath key={index} {...layer} />
      ))}
    </Svg>
  );
}

/** As `Layers`, laid over `box` of a parent that is the whole drawing. It takes no touches. */
export const PaintedAt = ({ layers, box }: Omit<LayersProps, 'style'>): ReactElement => (
  <Layers layers={layers} box={box} style={[styles.over, { left: box.x, top: box.y }]} />
);

const styles = StyleSheet.create({ over: { position: 'absolute', pointerEvents: 'none' } });
