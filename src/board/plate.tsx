import { memo, use, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, Text, View, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { fitPlate, PLATE_GAP } from '@/drawing/plate';
import { Touchable } from '@/ui/touchable';
import { useIsFirstFrame } from '@/ui/use-first-frame';
import type { TrackId } from '@/yard/layout';
import { GesturesContext, useScene } from './scene';

export interface PlateWords {
  /** The accessible name of the whole track. */
  label: string;
  name: string;
  /** In centimetres, with no unit. */
  used: string;
  free: string;
  isOverfull: boolean;
  verdict?: string;
  fits?: boolean;
}

interface PlateProps extends PlateWords {
  trackId: TrackId;
  left: number;
  width: number;
  isBrief?: boolean;
  /** On a drawing that pans sideways, the words stay in view. */
  scrollX?: SharedValue<number>;
}

function InView(props: {
  scrollX: SharedValue<number>;
  line: StyleProp<ViewStyle>;
  children: ReactNode;
}): ReactElement {
  const { scrollX, line, children } = props;
  const shift = useAnimatedStyle(() => ({ transform: [{ translateX: scrollX.get() }] }));
  return <Animated.View style={[line, styles.fill, shift]}>{children}</Animated.View>;
}

/** A track's badge, name, figures and verdict, and the button that stands for the track. */
export const Plate = memo(function Plate(props: PlateProps): ReactElement {
  const { trackId, left, width, isBrief, name, used, free, verdict, fits, scrollX } = props;
  const { sizes, type, colors, badges } = useScene();
  const gestures = use(GesturesContext);
  const badge = badges.get(trackId);
  const { plateHeight, plateLines } = sizes;
  const choices = [`${used} cm used · ${free}`, `${used} used · ${free}`, free];
  const [shortName, figures] = fitPlate(
    { badge: badge?.mark, name, figures: choices, verdict },
    width,
    sizes,
  );
  const figuresText = (
    <Text
      style={[
        type.figures,
        plateLines > 1 && styles.secondLine,
        props.isOverfull && { color: colors.bad },
      ]}
      allowFontScaling={false}
    >
      {figures}
    </Text>
  );

  const words = isBrief ? (
    <Text style={type.figures} allowFontScaling={false}>
      {name}
    </Text>
  ) : (
    <>
      {badge && (
        <Text style={[type.badge, { backgroundColor: badge.colour }]} allowFontScaling={false}>
          {badge.mark}
        </Text>
      )}
      <Text style={type.name} allowFontScaling={false}>
        {shortName}
      </Text>
      {plateLines === 1 && figuresText}
      {verdict && (
        <Text
          style={[type.name, styles.verdict, { color: fits ? colors.good : colors.bad }]}
          allowFontScaling={false}
        >
          {verdict}
        </Text>
      )}
      {plateLines > 1 && figuresText}
    </>
  );
  const line = [styles.line, plateLines > 1 && styles.wraps];
  const content =
    scrollX && !isBrief ? (
      <InView scrollX={scrollX} line={line}>
        {words}
      </InView>
    ) : (
      words
    );
  const label = verdict ? `${props.label}, ${verdict}` : props.label;
  // The button reaches down behind the cars, so that it is tall enough for a thumb.
  const below = plateHeight - 2;
  const style = [
    styles.plate,
    line,
    { left, width, height: plateHeight + below, paddingTop: 1, paddingBottom: below },
  ];
  return gestures ? (
    <Touchable label={label} style={style} onPress={() => gestures.tapTrack(trackId)}>
      {content}
    </Touchable>
  ) : (
    <View accessible role="img" aria-label={label} style={style}>
      {content}
    </View>
  );
});

/** Makes the blank parts of a track's area answer to a tap as its plate does. */
export const Backdrop = memo(function Backdrop({ trackId }: { trackId: TrackId }): ReactNode {
  const gestures = use(GesturesContext);
  if (useIsFirstFrame() || !gestures) return null;
  const onPress = (): void => gestures.tapTrack(trackId);
  return <Touchable label="" aria-hidden tabIndex={-1} style={styles.backdrop} onPress={onPress} />;
});

const styles = StyleSheet.create({
  plate: { position: 'absolute', top: 0 },
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: PLATE_GAP,
  },
  wraps: { flexWrap: 'wrap' },
  fill: { flex: 1 },
  secondLine: { width: '100%' },
  verdict: { marginLeft: 'auto' },
  backdrop: { position: 'absolute', top: 0, left: 0, width: '100%', height: '100%' },
});
