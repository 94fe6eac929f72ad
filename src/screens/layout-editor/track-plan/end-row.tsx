import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '@/ui/icon';
import { Menu, type MenuItem } from '@/ui/menu';
import { Text } from '@/ui/text';
import { makeStyles, RADIUS, SPACE, TOUCH } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';
import { listOf, trackName, trackTitle } from '@/wording/names';
import { asSeen, opposite, type Layout, type TrackId } from '@/yard/layout';
import { joinedAt } from '@/yard/track-plan/joins';
import { join, unjoin, type End } from './edits';
import type { Building } from './use-building';

interface ChipProps {
  text: string;
  label: string;
  /** It offers a join, where the others remove one. */
  isOffer?: boolean;
  onPress(): void;
}

function Chip({ text, isOffer, ...action }: ChipProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable style={[styles.chip, isOffer && styles.offer]} {...action}>
      <Text variant="button" numberOfLines={1} style={styles.name}>
        {text}
      </Text>
      {!isOffer && <Icon name="close" size={16} tone="muted" />}
    </Touchable>
  );
}

/** The tracks from which a train runs straight through to this end. A join to one makes an oval. */
function tracksBehind(layout: Layout, { id, side }: End): Set<TrackId> {
  const behind = new Set([id]);
  for (const each of behind)
    for (const next of joinedAt(layout, each, opposite(side))) behind.add(next);
  return behind;
}

/** "To its left end, which joins West" */
function describeFarEnd(layout: Layout, { id, side }: End): string {
  const titles = joinedAt(layout, id, side).map((other) => trackTitle(layout, other));
  const now = titles.length > 0 ? `which joins ${listOf(titles, 3)}` : 'now a buffer';
  return `To its ${asSeen(layout, side)} end, ${now}`;
}

/** What one end of the chosen track leads to. */
export function EndRow(
  props: Pick<Building, 'build'> & { layout: Layout; end: End },
): ReactElement {
  const { layout, end, build } = props;
  const styles = useStyles();
  const [isJoining, setJoining] = useState(false);
  const seen = asSeen(layout, end.side);
  const title = seen === 'left' ? 'Left end' : 'Right end';
  const joined = joinedAt(layout, end.id, end.side);
  const others = layout.tracks.filter(({ id }) => id !== end.id && !joined.includes(id));

  function listOthers(): MenuItem[] {
    const behind = tracksBehind(layout, end);
    return others.map(({ id }) => ({
      label: trackTitle(layout, id),
      detail:
        describeFarEnd(layout, { id, side: opposite(end.side) }) +
        (behind.has(id) ? '. Makes an oval' : ''),
      icon: behind.has(id) ? 'oval' : 'join',
      onPress: () => build((draft) => join(draft, end, id)),
    }));
  }

  return (
    <View style={styles.row}>
      <Text variant="smallStrong" tone="muted" style={styles.title}>
        {title}
      </Text>
      <View style={styles.chips}>
        {joined.length === 0 && (
          <Text tone="muted" style={styles.buffer}>
            Buffer
          </Text>
        )}
        {joined.map((id) => (
          <Chip
            key={id}
            text={trackName(layout, id)}
            label={`${title}: remove the join to ${trackName(layout, id)}`}

            onPress={() => build((draft) => unjoin(draft, end, id))}
          />
        ))}
        {others.length > 0 && (
          <Chip
            text="Join…"
            label={`${title}: Join…`}

            isOffer
            onPress={() => setJoining(true)}
          />
        )}
      </View>
      {isJoining && (
        <Menu
          title={`Join the ${seen} end of ${trackTitle(layout, end.id)}`}
          items={listOthers()}
          onClose={() => setJoining(false)}
        />
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors, textScale }) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-start', columnGap: SPACE.xs },
  title: { width: 64 * textScale, lineHeight: Math.max(TOUCH, 18 * textScale) },
  chips: {
    flexGrow: 1,
    flexBasis: 190,
    minHeight: TOUCH,
    alignContent: 'center',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACE.xs,
  },
  buffer: { paddingHorizontal: SPACE.s },
  chip: {
    minHeight: TOUCH,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    paddingLeft: SPACE.m,
    paddingRight: SPACE.s,
    borderWidth: 1,
    borderColor: colors.well,
    borderRadius: RADIUS.round,
    backgroundColor: colors.well,
  },
  offer: { paddingRight: SPACE.m, borderColor: colors.outline, backgroundColor: colors.surface },
  name: { flexShrink: 1 },
}));
