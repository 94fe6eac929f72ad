import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Point } from '@/drawing/box';
import { IconButton } from '@/ui/button';
import { Text } from '@/ui/text';
import { SPACE, TOUCH } from '@/ui/theme';
import { useIsFirstFrame } from '@/ui/use-first-frame';

export const CONTROLS_HEIGHT = TOUCH;

const PANS = [
  { label: 'Pan left', icon: 'back', x: -1, y: 0 },
  { label: 'Pan right', icon: 'forward', x: 1, y: 0 },
  { label: 'Pan up', icon: 'collapse', x: 0, y: -1 },
  { label: 'Pan down', icon: 'expand', x: 0, y: 1 },
] as const;

interface ViewControlsProps {
  pansAcross: boolean;
  pansDown: boolean;
  hasZoomOut: boolean;
  onPan(direction: Point): void;
  onZoomIn: (() => void) | undefined;
  onZoomOut: (() => void) | undefined;
}

/** What a pinch and a swipe do, as buttons. A yard that is all in view needs only one of them. */
export function ViewControls(props: ViewControlsProps): ReactElement {
  const { pansAcross, pansDown, onPan, onZoomIn, onZoomOut } = props;
  if (useIsFirstFrame()) return <View style={styles.bar} />;
  return (
    <View style={styles.bar}>
      <Text variant="bar" tone="muted" numberOfLines={2} style={styles.caption}>
        Not to scale
      </Text>
      {PANS.filter(({ x }) => (x ? pansAcross : pansDown)).map(({ label, icon, ...direction }) => (
        <IconButton
          key={label}
          label={label}
          icon={icon}
          repeats
          onPress={() => onPan(direction)}
        />
      ))}
      {props.hasZoomOut && (
        <IconButton
          label="Zoom out"
          icon="zoomOut"
          repeats
          disabled={!onZoomOut}
          onPress={() => onZoomOut?.()}
        />
      )}
      <IconButton
        label="Zoom in"
        icon="zoomIn"
        repeats
        disabled={!onZoomIn}
        onPress={() => onZoomIn?.()}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    height: CONTROLS_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACE.s,
  },
  caption: { flex: 1 },
});
