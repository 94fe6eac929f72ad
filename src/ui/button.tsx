import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from './icon';
import { Text, type Tone } from './text';
import { makeStyles, RADIUS, SPACE, TOUCH } from './theme';
import { Touchable } from './touchable';

const TONES = {
  primary: 'onInk',
  secondary: 'ink',
  quiet: 'ink',
  danger: 'bad',
  signal: 'onSignal',
} satisfies Record<string, Tone>;

interface Action {
  label: string;
  onPress: () => void;
  repeats?: boolean;
  disabled?: boolean;
}

interface ButtonProps extends Action {
  kind?: keyof typeof TONES;
  icon?: IconName;
  /** A fuller accessible name, where the label alone would not say what it acts on. */
  name?: string;
  /** Its share of the spare width in a `ButtonRow`. */
  grow?: number;
  large?: boolean;
}

export function Button(props: ButtonProps): ReactElement {
  const { label, name = label, kind = 'secondary', icon, grow = 0, large, ...action } = props;
  const styles = useStyles();
  return (
    <Touchable
      label={name}
      style={[styles.button, styles[kind], large && styles.large, { flexGrow: grow }]}
      {...action}
    >
      {icon && <Icon name={icon} tone={TONES[kind]} size={18} />}
      <Text variant={large ? 'title' : 'button'} tone={TONES[kind]} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

export function IconButton({ icon, ...action }: Action & { icon: IconName }): ReactElement {
  return (
    <Touchable style={useStyles().icon} {...action}>
      <Icon name={icon} size={22} />
    </Touchable>
  );
}

/** An icon over a short label, for a toolbar. */
export function ToolButton(props: Action & { icon: IconName; name?: string }): ReactElement {
  const { icon, label, name = label, ...action } = props;
  return (
    <Touchable label={name} style={useStyles().tool} {...action}>
      <Icon name={icon} />
      <Text variant="barStrong">{label}</Text>
    </Touchable>
  );
}

/** Buttons side by side, wrapping when large text leaves no room. */
export function ButtonRow({ children }: { children: ReactNode }): ReactElement {
  return <View style={useStyles().row}>{children}</View>;
}

const useStyles = makeStyles(({ colors }) => ({
  button: {
    minHeight: TOUCH + 4,
    maxWidth: '100%',
    paddingHorizontal: SPACE.l,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.s,
  },
  label: { flexShrink: 1, textAlign: 'center' },
  large: { minHeight: 72, borderRadius: RADIUS.card },
  primary: { backgroundColor: colors.ink },
  secondary: { backgroundColor: colors.well },
  quiet: { paddingHorizontal: SPACE.m, minHeight: TOUCH },
  danger: { backgroundColor: colors.badWash },
  signal: { backgroundColor: colors.signal },
  icon: { width: TOUCH, height: TOUCH, alignItems: 'center', justifyContent: 'center' },
  tool: {
    minWidth: TOUCH,
    minHeight: TOUCH + 4,
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
  },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACE.s },
}));
