import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import {
  badgeWidthOf,
  fitLine,
  fitPlate,
  spotChoices,
  spotNamesOf,
  STACKED_GAP,
} from '@/drawing/plate';
import { FONT_SIZE } from '@/drawing/sizes';
import { FONT } from '@/ui/fonts';
import { hasTrack, type TrackId } from '@/yard/layout';
import { useScene } from './scene';

export interface PlateWords {
  /** The accessible name of the whole track. */
  label: string;
  name: string;
  /** In centimetres, with no unit. */
  used: string;
  free: string;
  /** For a plate with room for one figure: "8 cm free", or "Keep clear". */
  note: string;
  isOverfull: boolean;
  verdict?: string;
  /** The verdict's. */
  tone: 'good' | 'caution' | 'bad';
}

type PlateTextProps = { trackId: TrackId; width: number };

/** For a track that has a row to itself: all in one line, or in two on a narrow board. */
export function WideText(props: PlateTextProps & PlateWords): ReactElement {
  const { trackId, width, name, used, free, verdict, tone } = props;
  const { layout, sizes, type, colors, badges } = useScene();
  const badge = hasTrack(layout, trackId) ? badges.get(trackId) : undefined;
  const choices = [`${used} cm used · ${free}`, `${used} used · ${free}`, free];
  const spots = spotNamesOf(layout, trackId);
  const [shortName, figures] = fitPlate(
    { badge: badge?.mark, name, figures: choices, verdict, spots },
    width,
    sizes,
  );
  const isTwoLines = sizes.plateLines > 1;
  const figuresText = (
    <Text
      style={[
        type.figures,
        isTwoLines && styles.secondLine,
        props.isOverfull && { color: colors.bad },
      ]}
      allowFontScaling={false}
    >
      {figures}
    </Text>
  );
  return (
    <>
      {badge && (
        <Text style={[type.badge, { backgroundColor: badge.colour }]} allowFontScaling={false}>
          {badge.mark}
        </Text>
      )}
      <Text style={type.name} allowFontScaling={false}>
        {shortName}
      </Text>
      {!isTwoLines && figuresText}
      {verdict && (
        <Text style={[type.name, styles.verdict, { color: colors[tone] }]} allowFontScaling={false}>
          {verdict}
        </Text>
      )}
      {isTwoLines && figuresText}
    </>
  );
}

type StackedWords = Pick<PlateWords, 'name' | 'note' | 'verdict' | 'tone'> & {
  isOverfull?: boolean;
};

/** For a track with others beside it: its name, then its note or its verdict, then any spots. */
export function StackedText(props: PlateTextProps & StackedWords): ReactElement {
  const { trackId, width, note, verdict, tone, isOverfull } = props;
  const { layout, sizes, type, colors, badges } = useScene();
  const { text, lineHeight } = sizes;
  const badge = badges.get(trackId)!;
  const nameRoom = width - badgeWidthOf(badge.mark, sizes);
  const name = fitLine([props.name], FONT_SIZE.stackedName * text, nameRoom);
  const said = verdict ?? note;
  const line = fitLine([said, said.replace(/\scm/, '')], FONT_SIZE.stackedNote * text, width);
  const colour = verdict ? colors[tone] : isOverfull ? colors.bad : colors.muted;
  const spotNames = spotNamesOf(layout, trackId);
  const spots =
    spotNames.length > 0 && fitLine(spotChoices(spotNames), FONT_SIZE.caption * text, width);
  return (
    <>
      <View style={styles.heading}>
        <Text style={[type.badge, { backgroundColor: badge.colour }]} allowFontScaling={false}>
          {badge.mark}
        </Text>
        <Text style={[type.name, { fontSize: name.size, lineHeight }]} allowFontScaling={false}>
          {name.text}
        </Text>
      </View>
      <Text
        style={[
          type.figures,
          { fontSize: line.size, lineHeight, color: colour },
          verdict ? styles.bold : null,
        ]}
        allowFontScaling={false}
      >
        {line.text}
      </Text>
      {spots && (
        <Text style={[type.figures, { fontSize: spots.size, lineHeight }]} allowFontScaling={false}>
          {spots.text}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  secondLine: { width: '100%' },
  verdict: { marginLeft: 'auto' },
  heading: { flexDirection: 'row', alignItems: 'center', columnGap: STACKED_GAP },
  bold: { fontFamily: FONT.bold },
});
