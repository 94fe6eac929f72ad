import type { ReactElement } from 'react';
import { View, type DimensionValue } from 'react-native';
import { Text } from '@/ui/text';
import { makeStyles, SPACE } from '@/ui/theme';
import { trackName } from '@/wording/names';
import { cm, formatLength, percent } from '@/wording/numbers';
import { hasTrack, type Layout } from '@/yard/layout';
import type { Millimetres } from '@/yard/length';
import { percentOf } from '@/yard/metrics';
import type { Train } from '@/yard/step';

export interface GaugeProps {
  layout: Layout;
  train: Train;
  /** The longest train so far. */
  peak: Millimetres;
}

/** How much of its track the locomotive and its cars take up. */
export function Gauge({ layout, train, peak }: GaugeProps): ReactElement {
  const styles = useStyles();
  const { trackId, used, room } = train;
  const shareOf = (length: Millimetres): DimensionValue =>
    `${Math.min(100, percentOf(length, room))}%`;
  const name = trackName(layout, trackId);
  // A train that roams the yard may have been at its longest on another track.
  const marksPeak = peak > 0 && !hasTrack(layout, trackId);
  const atPeak = marksPeak
    ? `peak ${cm(peak)} (${percent(Math.round(percentOf(peak, room)))})`
    : peak > 0 && `longest train ${cm(peak)}`;
  const figures = [`${formatLength(used)} of ${cm(room)}`, atPeak].filter(Boolean);
  return (
    <View accessible role="img" aria-label={[name, ...figures].join(', ')} style={styles.gauge}>
      <View style={styles.words}>
        <Text variant="barStrong">{name}</Text>
        <Text
          variant="bar"
          tone={used > room ? 'bad' : 'muted'}
          numberOfLines={1}
          style={styles.figures}
        >
          {figures.join(' · ')}
        </Text>
      </View>
      <View style={styles.well}>
        <View style={[styles.level, used > room && styles.over, { width: shareOf(used) }]} />
        {marksPeak && <View style={[styles.peak, { left: shareOf(peak) }]} />}
      </View>
    </View>
  );
}

const BAR = { height: 6, borderRadius: 3 };

const useStyles = makeStyles(({ colors }) => ({
  gauge: { gap: 3 },
  words: { flexDirection: 'row', gap: SPACE.s },
  figures: { flex: 1 },
  well: { ...BAR, backgroundColor: colors.well },
  level: { ...BAR, backgroundColor: colors.signal },
  over: { backgroundColor: colors.bad },
  peak: {
    position: 'absolute',
    top: -2,
    marginLeft: -2,
    width: 2,
    height: 10,
    backgroundColor: colors.ink,
  },
}));
