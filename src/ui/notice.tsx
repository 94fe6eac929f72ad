import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from './icon';
import { Heading, Text } from './text';
import { makeStyles, RADIUS, SPACE } from './theme';

export type Mood = 'muted' | 'good' | 'caution' | 'bad';

const ICONS: Record<Mood, IconName> = {
  muted: 'info',
  good: 'done',
  caution: 'alert',
  bad: 'alert',
};

export function Badge({ label, mood = 'muted' }: { label: string; mood?: Mood }): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.badge, styles[mood]]}>
      <Text variant="barStrong" tone={mood}>
        {label}
      </Text>
    </View>
  );
}

interface NoticeProps {
  title: string;
  detail?: string;
  children?: ReactNode;
}

export function Banner(props: NoticeProps & { mood?: Mood }): ReactElement {
  const { title, detail, mood = 'muted', children } = props;
  const styles = useStyles();
  return (
    <View style={[styles.banner, styles[mood]]} role={mood === 'bad' ? 'alert' : undefined}>
      <Icon name={ICONS[mood]} tone={mood} size={18} />
      <View style={styles.bannerText}>
        <Text variant="smallStrong" tone={mood === 'muted' ? 'ink' : mood}>
          {title}
        </Text>
        {detail ? <Text variant="small">{detail}</Text> : null}
        {children}
      </View>
    </View>
  );
}

/** Says why there is nothing to show. Its children are the buttons for what to do next. */
export function EmptyState({ title, detail, children }: NoticeProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.empty}>
      <Heading variant="title" style={styles.centred}>
        {title}
      </Heading>
      <Text tone="muted" style={styles.centred}>
        {detail}
      </Text>
      {children}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  muted: { backgroundColor: colors.well },
  good: { backgroundColor: colors.goodWash },
  caution: { backgroundColor: colors.cautionWash },
  bad: { backgroundColor: colors.badWash },
  badge: { borderRadius: RADIUS.round, paddingHorizontal: 10, paddingVertical: 5 },
  banner: { flexDirection: 'row', gap: SPACE.s, borderRadius: RADIUS.control, padding: SPACE.m },
  bannerText: { flex: 1, gap: SPACE.xs },
  empty: { alignItems: 'center', gap: SPACE.m, padding: SPACE.xl },
  centred: { textAlign: 'center', maxWidth: 420 },
}));
