import { use, type ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { TOUCH } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';
import type { TrackId } from '@/yard/layout';
import type { Verdict } from './board-types';
import { END_MARGIN } from './geometry';
import { HandContext, useScene } from './scene';

interface RowHeaderProps {
  trackId: TrackId;
  /** The accessible name of the whole row. */
  label: string;
  name: string;
  figures: string;
  verdict?: Verdict;
  livery?: string;
  left: number;
}

/** A row's name and figures, and the button that stands for the row. */
export function RowHeader(props: RowHeaderProps): ReactElement {
  const { trackId, name, figures, verdict, livery, left } = props;
  const { geometry, type, colors } = useScene();
  const hand = use(HandContext);
  const label = verdict ? `${props.label}, ${verdict.text}` : props.label;
  const size = { paddingLeft: left, height: Math.max(TOUCH, geometry.headerHeight) };
  const figuresText = (
    <Text style={[type.figures, styles.shrinks]} numberOfLines={1} allowFontScaling={false}>
      {figures}
    </Text>
  );
  const content = (
    <>
      <View style={styles.line}>
        {livery && <View style={[styles.swatch, { backgroundColor: livery }]} />}
        <Text
          style={[type.name, geometry.isStacked && styles.shrinks]}
          numberOfLines={1}
          ellipsizeMode="middle"
          allowFontScaling={false}
        >
          {name}
        </Text>
        {!geometry.isStacked && figuresText}
        {verdict && (
          <Text
            style={[type.name, styles.verdict, { color: verdict.fits ? colors.good : colors.bad }]}
            allowFontScaling={false}
          >
            {verdict.text}
          </Text>
        )}
      </View>
      {geometry.isStacked && figuresText}
    </>
  );
  return hand ? (
    <Touchable label={label} style={[styles.header, size]} onPress={() => hand.tapTrack(trackId)}>
      {content}
    </Touchable>
  ) : (
    <View accessible role="img" aria-label={label} style={[styles.header, size]}>
      {content}
    </View>
  );
}

/** Makes the blank parts of a row answer to a tap as its header does. */
export function Backdrop({ trackId }: { trackId: TrackId }): ReactElement | null {
  const hand = use(HandContext);
  if (!hand) return null;
  const onPress = (): void => hand.tapTrack(trackId);
  return <Touchable label="" aria-hidden tabIndex={-1} style={styles.backdrop} onPress={onPress} />;
}

const styles = StyleSheet.create({
  backdrop: { position: 'absolute', top: 0, left: 0, width: '100%', height: '100%' },
  header: { paddingTop: 8, paddingRight: END_MARGIN },
  line: { flexDirection: 'row', alignItems: 'center', gap: 5 },
  swatch: { width: 8, height: 8, borderRadius: 2 },
  shrinks: { flexShrink: 1 },
  verdict: { marginLeft: 'auto', flexShrink: 0 },
});
