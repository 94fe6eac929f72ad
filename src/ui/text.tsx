import type { ReactElement } from 'react';
import { Text as NativeText } from 'react-native';
import type { TextProps as NativeTextProps, TextStyle } from 'react-native';
import { FONT } from './fonts';
import { makeStyles } from './theme';

/** `maxScale` keeps text that is already large, or sits in a fixed bar, from crowding out the rest. */
export function font(family: string, size: number, scale: number, maxScale = 2.4): TextStyle {
  const fontSize = size * Math.min(scale, maxScale);
  return { fontFamily: family, fontSize, lineHeight: Math.round(fontSize * 1.32) };
}

export const useVariants = makeStyles(({ textScale }) => ({
  display: font(FONT.bold, 24, textScale, 1.4),
  title: font(FONT.bold, 19, textScale, 1.5),
  heading: font(FONT.bold, 16, textScale),
  body: font(FONT.regular, 16, textScale),
  strong: font(FONT.strong, 16, textScale),
  small: font(FONT.regular, 13, textScale),
  smallStrong: font(FONT.strong, 13, textScale),
  button: font(FONT.strong, 15, textScale, 1.6),
  bar: font(FONT.regular, 12.5, textScale, 1.4),
  barStrong: font(FONT.strong, 12.5, textScale, 1.4),
}));

const useTones = makeStyles(({ colors }) => ({
  ink: { color: colors.ink },
  muted: { color: colors.muted },
  good: { color: colors.good },
  bad: { color: colors.bad },
  caution: { color: colors.caution },
  onInk: { color: colors.onInk },
  onSignal: { color: colors.onSignal },
}));

export type Tone = keyof ReturnType<typeof useTones>;

interface TextProps extends NativeTextProps {
  variant?: keyof ReturnType<typeof useVariants>;
  tone?: Tone;
}

export function Text({ variant = 'body', tone = 'ink', style, ...props }: TextProps): ReactElement {
  const styles = [useVariants()[variant], useTones()[tone], style];
  return <NativeText allowFontScaling={false} style={styles} {...props} />;
}

/** The heading of a card or a section. */
export const Heading = (props: TextProps): ReactElement => (
  <Text variant="heading" role="heading" aria-level={2} {...props} />
);
