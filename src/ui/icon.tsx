import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Path, Svg } from 'react-native-svg';
import { outlineOf } from './icon-outline';
import { ICONS } from './icons';
import type { Tone } from './text';
import { useTheme } from './theme';

const OUTLINES = Object.fromEntries(
  Object.entries(ICONS).map(([name, icon]) => [name, outlineOf(icon)]),
);

export type IconName = keyof typeof ICONS;

interface IconProps {
  name: IconName;
  tone?: Tone;
  size?: number;
}

export function Icon({ name, tone = 'ink', size = 20 }: IconProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Svg width={size} height={size} viewBox="0 0 24 24" style={styles.rigid} aria-hidden>
      <Path
        d={OUTLINES[name]}
        fill="none"
        stroke={colors[tone]}
        strokeWidth={2}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}

const styles = StyleSheet.create({ rigid: { flexShrink: 0 } });
