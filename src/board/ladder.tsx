import { memo, type ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { GUTTER, RING } from './geometry';
import { useScene } from './scene';

export const RAIL = 3;
const SPINE_X = 34;
const CURVE = 14;

interface LadderProps {
  isFirst: boolean;
  isConnected: boolean;
  /** A connected track lies further down. */
  continues: boolean;
  color: string;
}

/** One row's share of the turnouts that join the tracks to the lead on the left. */
export const Ladder = memo(function Ladder(props: LadderProps): ReactElement {
  const { isFirst, isConnected, continues, color } = props;
  const { geometry, colors, type } = useScene();
  const railTop = geometry.headerHeight + RING + (geometry.carHeight - RAIL) / 2;
  const rail = colors.rail;
  return (
    <View aria-hidden style={styles.ladder}>
      {continues && (
        <View
          style={
            isFirst
              ? [styles.firstSpine, { top: railTop, borderColor: rail }]
              : [styles.spine, { backgroundColor: rail }]
          }
        />
      )}
      {isConnected && (
        <View
          style={
            isFirst
              ? [styles.straight, { top: railTop, backgroundColor: color }]
              : [styles.branch, { top: railTop + RAIL - 2 * CURVE, borderColor: color }]
          }
        />
      )}
      {isConnected && !isFirst && !continues && (
        <View style={[styles.spine, { height: railTop - CURVE, backgroundColor: rail }]} />
      )}
      {isFirst && (
        <>
          <Text
            style={[type.figures, styles.caption, { top: railTop - 25 }]}
            allowFontScaling={false}
          >
            Lead
          </Text>
          <View style={[styles.loco, { top: railTop - 6, backgroundColor: colors.ink }]} />
        </>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  ladder: { position: 'absolute', top: 0, bottom: 0, width: GUTTER, pointerEvents: 'none' },
  spine: { position: 'absolute', left: SPINE_X, width: RAIL, height: '100%' },
  firstSpine: {
    position: 'absolute',
    left: SPINE_X + RAIL - CURVE,
    bottom: 0,
    width: CURVE,
    borderTopWidth: RAIL,
    borderRightWidth: RAIL,
    borderTopRightRadius: CURVE,
  },
  straight: { position: 'absolute', left: 20, right: 0, height: RAIL },
  branch: {
    position: 'absolute',
    left: SPINE_X,
    right: 0,
    height: 2 * CURVE,
    borderLeftWidth: RAIL,
    borderBottomWidth: RAIL,
    borderBottomLeftRadius: CURVE,
  },
  caption: { position: 'absolute', left: 6, fontSize: 11, lineHeight: 16 },
  loco: { position: 'absolute', left: 6, width: 20, height: 15, borderRadius: 3 },
});
