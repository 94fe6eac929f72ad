import { router, useIsFocused, type Href } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { createContext, use, type ReactElement, type ReactNode } from 'react';
import { ScrollView, View, type ScrollViewProps, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AboveKeyboard } from './above-keyboard';
import { IconButton } from './button';
import { useIsDialogOpen } from './dialog';
import { Text } from './text';
import { COLUMN, makeStyles, SPACE, useTheme } from './theme';
import { ToastRoom, UNDER_TOAST } from './toast-room';

/** Goes back, or to `parent` when the screen was opened by a link and has nothing behind it. */
export function goBack(parent: Href = '/'): void {
  if (router.canGoBack()) router.back();
  else router.replace(parent);
}

/** Shown under the header of every screen. */
export const AppNoticeContext = createContext<ReactNode>(null);

export interface ScreenProps {
  title: string;
  subtitle?: string;
  /** Where Back leads with no history; null for no Back button. */
  parent?: Href | null;
  /** Shows a cross in place of the arrow, where Back means something else. */
  closes?: boolean;
  /** Beside the title. */
  actions?: ReactNode;
  /** The main actions, in a bar under the thumb. */
  footer?: ReactNode;
  /** The width of a panel on the right that holds the main actions instead. */
  panelWidth?: number;
  children?: ReactNode;
}

export function Screen(props: ScreenProps): ReactElement {
  const { title, subtitle, parent = '/', closes, actions, footer, panelWidth, children } = props;
  const styles = useStyles();
  const { top, bottom, left, right } = useSafeAreaInsets();
  const { isDark } = useTheme();
  const sides = { paddingLeft: left, paddingRight: right };
  return (
    <View role="main" style={[styles.screen, { paddingTop: top }]}>
      <WhileFocused>
        <StatusBar style={isDark ? 'light' : 'dark'} />
      </WhileFocused>
      <ClearOfKeyboard>
        <View style={[styles.fill, sides, !footer && { paddingBottom: bottom }]}>
          <View style={[styles.header, parent === null && styles.inset]}>
            {parent !== null && (
              <IconButton
                icon={closes ? 'close' : 'back'}
                label={closes ? 'Close' : 'Back'}
                onPress={() => goBack(parent)}
              />
            )}
            <View style={styles.fill}>
              <Text variant="title" role="heading" aria-level={1} numberOfLines={1}>
                {title}
              </Text>
              {subtitle ? (
                <Text variant="bar" tone="muted" numberOfLines={1} ellipsizeMode="middle">
                  {subtitle}
                </Text>
              ) : null}
            </View>
            {actions}
          </View>
          {use(AppNoticeContext)}
          <View style={styles.fill}>
            {children}
            <WhileFocused>
              <ToastRoom right={panelWidth} />
            </WhileFocused>
          </View>
        </View>
        {footer ? (
          <View style={[styles.footer, sides, { paddingBottom: bottom }]}>
            <View style={styles.footerColumn}>{footer}</View>
          </View>
        ) : null}
      </ClearOfKeyboard>
    </View>
  );
}

const WhileFocused = ({ children }: { children: ReactNode }): ReactNode =>
  useIsFocused() && children;

/** On a phone held sideways, the footer would take all the room that the keyboard leaves. */
const LOWEST_TO_LIFT = 500;

function ClearOfKeyboard({ children }: { children: ReactNode }): ReactElement {
  const isFocused = useIsFocused();
  const isCovered = useIsDialogOpen();
  return (
    <AboveKeyboard
      isOn={isFocused && !isCovered}
      leastHeight={LOWEST_TO_LIFT}
      style={useStyles().fill}
    >
      {children}
    </AboveKeyboard>
  );
}

/** Centres a list item or a form at a readable width, with the screen's side margins. */
export function Column({ style, ...props }: ViewProps): ReactElement {
  return <View style={[useStyles().column, style]} {...props} />;
}

/** A scrolling column of cards. */
export function Scroll({ children, ...props }: ScrollViewProps): ReactElement {
  return (
    <ScrollView keyboardShouldPersistTaps="handled" tabIndex={0} {...props}>
      <Column style={useStyles().cards}>{children}</Column>
    </ScrollView>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  fill: { flex: 1 },
  screen: { flex: 1, backgroundColor: colors.ground },
  header: { minHeight: 56, flexDirection: 'row', alignItems: 'center', gap: 2, padding: SPACE.xs },
  inset: { paddingLeft: SPACE.l },
  footer: {
    maxHeight: '62%',
    backgroundColor: colors.surface,
    borderTopWidth: 1,
    borderColor: colors.line,
  },
  footerColumn: {
    flexShrink: 1,
    width: '100%',
    maxWidth: COLUMN,
    alignSelf: 'center',
    paddingHorizontal: SPACE.m,
    paddingVertical: SPACE.s,
    gap: SPACE.s,
  },
  column: { width: '100%', maxWidth: COLUMN, alignSelf: 'center', paddingHorizontal: SPACE.m },
  cards: { gap: SPACE.m, paddingTop: SPACE.xs, paddingBottom: UNDER_TOAST },
}));
