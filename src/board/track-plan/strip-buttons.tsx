import type { ReactElement } from 'react';
import { Text, View } from 'react-native';
import { shortenToFit, textWidth } from '@/drawing/text-width';
import { FONT } from '@/ui/fonts';
import { Icon } from '@/ui/icon';
import { makeStyles, RADIUS, TOUCH, useTheme } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';
import { trackName } from '@/wording/names';
import { describeStay } from '@/wording/track-plan/driving';
import type { Layout, Side } from '@/yard/layout';
import type { Stay } from '@/yard/track-plan/lines';
import { stripFont } from '../strip-words';
import { KNOB } from './train-slots';

const PILL = { padding: 5, icon: 12 };

interface CouplingProps {
  label: string;
  x: number;
  isParted: boolean;
  /** One that cannot be parted is drawn plain, and still answers a tap with the reason. */
  canPart: boolean;
  onPress: () => void;
}

export function Coupling({ label, x, isParted, canPart, onPress }: CouplingProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      label={label}
      selected={isParted}
      style={[styles.coupling, { left: x - TOUCH / 2 }]}
      onPress={onPress}
    >
      <View style={isParted ? styles.gap : styles.link} />
      {canPart && (
        <View style={[styles.knob, isParted && styles.parted]}>
          <Icon name="part" size={12} tone={isParted ? 'onSignal' : 'ink'} />
        </View>
      )}
    </Touchable>
  );
}

interface StayButtonProps {
  layout: Layout;
  stay: Stay;
  left: number;
  width: number;
  /** The end at which the words stand, so that they show beside the parting. */
  locoSide: Side;
  /** Undefined where no other track would do. */
  onPress: (() => void) | undefined;
}

/** Lies over the cars that will stay, and says where. */
export function StayButton(props: StayButtonProps): ReactElement {
  const { layout, stay, left, width, locoSide, onPress } = props;
  const styles = useStyles();
  const fontSize = 0.9 * stripFont(useTheme()).fontSize!;
  const room = width - (onPress ? 2 * PILL.padding + PILL.icon : 0);
  const label = describeStay(layout, stay);
  const name = trackName(layout, stay.trackId);
  const text =
    [`${stay.carIds.length > 1 ? 'stay' : 'stays'} on ${name}`, `on ${name}`].find(
      (words) => textWidth(words, fontSize) <= room,
    ) ?? shortenToFit(name, fontSize, room);
  const isOneCar = stay.carIds.length === 1;
  const end = locoSide === 'left' ? 'flex-start' : 'flex-end';
  const style = [styles.stay, { left, width, alignItems: isOneCar ? 'center' : end } as const];
  const words = (
    <View style={[styles.pill, onPress && styles.changeable]}>
      <Text allowFontScaling={false} numberOfLines={1} style={styles.words}>
        {text}
      </Text>
      {onPress && <Icon name="change" size={PILL.icon - 1} />}
    </View>
  );
  return onPress ? (
    <Touchable label={`${label}, change the track`} style={style} onPress={onPress}>
      {words}
    </Touchable>
  ) : (
    <View accessible role="img" aria-label={label} style={style}>
      {words}
    </View>
  );
}

const useStyles = makeStyles((theme) => {
  const { colors } = theme;
  return {
    coupling: { position: 'absolute', top: 0, width: TOUCH, height: TOUCH, alignItems: 'center' },
    link: {
      position: 'absolute',
      top: 27,
      width: KNOB + 6,
      height: 2,
      backgroundColor: colors.rail,
    },
    gap: { position: 'absolute', width: 2, height: TOUCH - 6, backgroundColor: colors.signal },
    knob: {
      marginTop: 8,
      width: KNOB - 2,
      height: KNOB - 2,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: RADIUS.round,
      backgroundColor: colors.well,
    },
    parted: { backgroundColor: colors.signal },
    stay: { position: 'absolute', top: 0, bottom: 0, justifyContent: 'flex-end' },
    pill: { flexDirection: 'row', alignItems: 'center', gap: 2, paddingVertical: 1 },
    changeable: {
      paddingHorizontal: PILL.padding,
      borderRadius: RADIUS.round,
      backgroundColor: colors.cautionWash,
    },
    words: { ...stripFont(theme), fontFamily: FONT.strong, color: colors.ink },
  };
});
