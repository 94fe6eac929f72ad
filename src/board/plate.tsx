import { memo, use, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, Text, View, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { clamp } from '@/drawing/box';
import { PLATE_GAP } from '@/drawing/plate';
import { FONT_SIZE } from '@/drawing/sizes';
import { textWidth } from '@/drawing/text-width';
import { Touchable } from '@/ui/touchable';
import { useIsFirstFrame } from '@/ui/use-first-frame';
import type { TrackId } from '@/yard/layout';
import { StackedText, WideText, type PlateWords } from './plate-text';
import { GesturesContext, useScene } from './scene';

interface PlateProps extends PlateWords {
  trackId: TrackId;
  /** In the drawing. */
  x: number;
  /** In its track's area. */
  left: number;
  top: number;
  width: number;
  height: number;
  isBrief?: boolean;
  /** It lies under its rail, with others beside it. */
  isStacked?: boolean;
  /** On a drawing that pans sideways, the words stay in view. */
  scrollX?: SharedValue<number>;
}

/** What a plate under its rail needs for its words. Any more of it is theirs to slide along. */
const STACKED = { least: 84, most: 140, badge: 26 };

interface InViewProps {
  scrollX: SharedValue<number>;
  /** It begins to slide when the view has panned this far, and slides no more than `most`. */
  from?: number;
  most?: number;
  line?: StyleProp<ViewStyle>;
  children: ReactNode;
}

function InView({ scrollX, from = 0, most = Infinity, line, children }: InViewProps): ReactElement {
  const shift = useAnimatedStyle(() => ({
    transform: [{ translateX: Math.max(0, Math.min(most, scrollX.get() - from)) }],
  }));
  return <Animated.View style={[line, styles.fill, shift]}>{children}</Animated.View>;
}

function Words(props: PlateProps & { line: StyleProp<ViewStyle> }): ReactElement {
  const { x, width, isBrief, isStacked, scrollX, line } = props;
  const { sizes, type } = useScene();
  if (isBrief)
    return (
      <Text style={type.figures} allowFontScaling={false}>
        {props.name}
      </Text>
    );
  if (!isStacked) {
    const words = <WideText {...props} />;
    return scrollX ? (
      <InView scrollX={scrollX} line={line}>
        {words}
      </InView>
    ) : (
      words
    );
  }
  const nameWidth = STACKED.badge + textWidth(props.name, FONT_SIZE.stackedName);
  const needs = sizes.text * clamp(nameWidth, STACKED.least, STACKED.most);
  if (!scrollX || width <= needs) return <StackedText {...props} />;
  return (
    <InView scrollX={scrollX} from={x - sizes.margin} most={width - needs}>
      <StackedText {...props} width={needs} />
    </InView>
  );
}

/** A track's badge, name, figures and verdict, and the button that stands for the track. */
export const Plate = memo(function Plate(props: PlateProps): ReactElement {
  const { trackId, left, top, width, height, isStacked, verdict } = props;
  const { sizes } = useScene();
  const gestures = use(GesturesContext);
  const line = [styles.line, sizes.plateLines > 1 && styles.wraps];
  const content = !useIsFirstFrame() && <Words {...props} line={line} />;
  const label = verdict ? `${props.label}, ${verdict}` : props.label;
  // The button reaches behind the cars, so that it is tall enough for a thumb.
  const [above, below] = isStacked ? [sizes.captionHeight, 0] : [0, height - 2];
  const style = [
    styles.plate,
    !isStacked && line,
    { left, top: top - above, width, height: above + height + below },
    { paddingTop: above || 1, paddingBottom: below },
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
  plate: { position: 'absolute' },
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: PLATE_GAP,
  },
  wraps: { flexWrap: 'wrap' },
  fill: { flex: 1 },

  backdrop: { position: 'absolute', top: 0, left: 0, width: '100%', height: '100%' },
});
