import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { Icon } from '@/ui/icon';
import { RADIUS, TOUCH } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';
import { trackTitle } from '@/wording/names';
import type { TrackId } from '@/yard/layout';
import { TRAY } from './board-types';
import { RING } from './geometry';
import { useScene } from './scene';

interface RowArrowProps {
  trackId: TrackId;
  /** The cars out of sight that way. */
  count: number;
  /** The left arrow's place. Without it, this is the right arrow. */
  left?: number;
  onPress: () => void;
}

/** Scrolls a row. A swipe cannot, where cars fill the row and each can be dragged. */
export function RowArrow({ trackId, count, left, onPress }: RowArrowProps): ReactElement {
  const { layout, geometry, colors, type } = useScene();
  const isLeft = left !== undefined;
  const place = trackId === TRAY ? 'in the tray' : `on ${trackTitle(layout, trackId)}`;
  return (
    <Touchable
      label={`${count} more to the ${isLeft ? 'left' : 'right'} ${place}`}
      repeats
      style={[
        styles.arrow,
        isLeft ? { left } : styles.right,
        {
          top: geometry.headerHeight,
          height: geometry.carHeight + 2 * RING,
          backgroundColor: colors.surface,
        },
      ]}
      onPress={onPress}
    >
      <View style={[styles.face, { backgroundColor: colors.well }]}>
        <Icon name={isLeft ? 'back' : 'forward'} size={18} />
        <Text style={[type.target, { color: colors.ink }]} allowFontScaling={false}>
          {count}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  arrow: { position: 'absolute', width: TOUCH, padding: RING },
  face: { flex: 1, borderRadius: RADIUS.small, alignItems: 'center', justifyContent: 'center' },
  right: { right: 0 },
});
