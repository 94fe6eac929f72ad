import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '@/ui/icon';
import { Text, useVariants, type Tone } from '@/ui/text';
import { makeStyles, RADIUS, SPACE, TOUCH } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';
import type { Side } from '@/yard/layout';

export const ARROWS = { left: 'goLeft', right: 'goRight' } as const;

interface TrackButtonProps {
  label: string;
  title: string;
  detail: string;
  tone?: Tone;
  /** As it is seen. */
  arrow?: Side;
  onPress: () => void;
}

/** A row of these keeps its height whatever it holds, so that the board above it stays still. */
export const useButtonHeight = (): number =>
  Math.max(TOUCH, 2 * useVariants().bar.lineHeight! + SPACE.s);

export function TrackButton(props: TrackButtonProps): ReactElement {
  const { label, title, detail, tone = 'muted', arrow, onPress } = props;
  const styles = useStyles();
  return (
    <Touchable label={label} style={styles.button} onPress={onPress}>
      <View style={[styles.title, arrow === 'right' && styles.reversed]}>
        {arrow && <Icon name={ARROWS[arrow]} size={15} />}
        <Text variant="barStrong" numberOfLines={1} style={styles.shrinks}>
          {title}
        </Text>
      </View>
      <Text variant="bar" tone={tone} numberOfLines={1} style={styles.detail}>
        {detail}
      </Text>
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  button: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: TOUCH,
    justifyContent: 'center',
    paddingHorizontal: SPACE.xs,
    borderRadius: RADIUS.control,
    backgroundColor: colors.well,
  },
  title: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 3 },
  reversed: { flexDirection: 'row-reverse' },
  shrinks: { flexShrink: 1 },
  detail: { textAlign: 'center' },
}));
