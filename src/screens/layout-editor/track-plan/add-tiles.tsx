import type { ReactElement } from 'react';
import { View } from 'react-native';
import { G, Path, Svg } from 'react-native-svg';
import { newId } from '@/device/stamp';
import { Text } from '@/ui/text';
import { makeStyles, RADIUS, SPACE, useTheme } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';
import { trackTitle } from '@/wording/names';
import { asSeen, type Layout, type Side, type TrackId } from '@/yard/layout';
import { joinedAt } from '@/yard/track-plan/joins';
import { addLoop, addSpur, extend, type Outcome, type PlanDraft } from './edits';
import type { Building } from './use-building';

const [WIDTH, HEIGHT] = [44, 24];

/** Each points to the right: the rails that are there, the chosen track, and what is added. */
const SHAPES = {
  Extend: ['', 'M2 12H20', 'M24 12H42M42 8V16'],
  Insert: ['M33 12H42', 'M2 12H12', 'M16 12H29'],
  Spur: ['M2 6H42', 'M2 6H10', 'M10 6C20 6 18 18 28 18H40M40 14V22'],
  Loop: ['M2 6H42', 'M14 6H30', 'M4 6C11 6 9 18 17 18H27C35 18 33 6 40 6'],
};

interface TileProps {
  shape: keyof typeof SHAPES;
  /** As seen. */
  way?: Side;
  onPress(): void;
}

function Tile({ shape, way, onPress }: TileProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const [others, chosen, added] = SHAPES[shape];
  const words = way ? [shape, way] : [shape];
  return (
    <Touchable label={way ? words.join(' ') : 'Add a loop'} style={styles.tile} onPress={onPress}>
      <Svg width={WIDTH} height={HEIGHT} aria-hidden>
        <G
          fill="none"
          strokeWidth={2.2}
          strokeLinecap="round"
          transform={way === 'left' ? `translate(${WIDTH} 0) scale(-1 1)` : undefined}
        >
          <Path d={others} stroke={colors.rail} />
          <Path d={added} stroke={colors.ink} />
          <Path d={chosen} stroke={colors.signal} strokeWidth={3.4} />
        </G>
      </Svg>
      <Text variant="barStrong" style={styles.label}>
        {words.join('\n')}
      </Text>
    </Touchable>
  );
}

/** What can be added to a track, laid out as it will lie: from its left, past it, to its right. */
export function AddTiles(
  props: Pick<Building, 'build'> & { layout: Layout; id: TrackId },
): ReactElement {
  const { layout, id, build } = props;
  const styles = useStyles();
  function tilesTo(way: Side): ReactElement[] {
    const end = { id, side: asSeen(layout, way) };
    const beyond = joinedAt(layout, id, end.side).length > 0 ? 'Insert' : 'Extend';
    const add = (edit: typeof extend) => (): void =>
      build((draft: PlanDraft): Outcome => edit(draft, end, newId));
    return [
      <Tile key={`spur ${way}`} shape="Spur" way={way} onPress={add(addSpur)} />,
      <Tile key={`beyond ${way}`} shape={beyond} way={way} onPress={add(extend)} />,
    ];
  }
  return (
    <View style={styles.section}>
      <Text variant="smallStrong" tone="muted" numberOfLines={1}>
        {`Add to ${trackTitle(layout, id)}`}
      </Text>
      <View style={styles.tiles}>
        {tilesTo('left').reverse()}
        <Tile shape="Loop" onPress={() => build((draft) => addLoop(draft, id, newId))} />
        {tilesTo('right')}
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors, textScale }) => ({
  section: { gap: SPACE.xs },
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.xs },
  tile: {
    flexGrow: 1,
    flexBasis: 48 * Math.min(textScale, 1.3),
    alignItems: 'center',
    gap: SPACE.xs,
    paddingTop: SPACE.s,
    paddingBottom: 6,
    borderRadius: RADIUS.control,
    backgroundColor: colors.well,
  },
  label: { textAlign: 'center' },
}));
