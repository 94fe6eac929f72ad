import { createContext, use, useMemo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useColorScheme, useWindowDimensions } from 'react-native';
import type { ImageStyle, TextStyle, ViewStyle } from 'react-native';
import { DARK, LIGHT, type Palette } from './palette';
import { useTextScale } from './text-scale';

export const SPACE = { xs: 4, s: 8, m: 12, l: 16, xl: 24 } as const;
export const RADIUS = { small: 7, control: 12, card: 16, round: 999 } as const;
/** The least size of anything that can be tapped. */
export const TOUCH = 44;
/** Lists and forms grow no wider than this. */
export const COLUMN = 720;

export interface Theme {
  colors: Palette;
  isDark: boolean;
  textScale: number;
}

const ThemeContext = createContext<Theme>({ colors: LIGHT, isDark: false, textScale: 1 });

interface ThemeProviderProps {
  alwaysDark?: boolean;
  children: ReactNode;
}

export function ThemeProvider({ alwaysDark, children }: ThemeProviderProps): ReactElement {
  const isDark = useColorScheme() === 'dark' || alwaysDark === true;
  const textScale = useTextScale();
  const theme = useMemo(
    () => ({ colors: isDark ? DARK : LIGHT, isDark, textScale }),
    [isDark, textScale],
  );
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

export const useTheme = (): Theme => use(ThemeContext);

/** Whether there is room for a board with a panel beside it. */
export function useIsWide(): boolean {
  const { width, height } = useWindowDimensions();
  return width >= 760 || (width >= 560 && width > height);
}

/** Whether there is room for extras above and below a board. */
export const useIsTall = (): boolean => useWindowDimensions().height >= 700;

type Styles = Record<string, ViewStyle | TextStyle | ImageStyle>;

/** Returns a hook for a style sheet that is built once for each theme. */
export function makeStyles<const Sheet extends Styles>(
  build: (theme: Theme) => Sheet,
): () => Sheet {
  const sheets = new WeakMap<Theme, Sheet>();
  return function useStyles(): Sheet {
    const theme = useTheme();
    const sheet = sheets.get(theme) ?? (StyleSheet.create(build(theme)) as Sheet);
    sheets.set(theme, sheet);
    return sheet;
  };
}
