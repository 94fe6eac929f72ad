import { useEffect, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';
import { AboveKeyboard } from './above-keyboard';
import { ButtonRow, IconButton } from './button';
import { Fill, Row } from './card';
import { Overlay } from './overlay';
import { Heading } from './text';
import { makeStyles, RADIUS, SPACE } from './theme';
import { dismissToast } from './toast';
import { ToastRoom } from './toast-room';
import { Touchable } from './touchable';

interface DialogProps {
  title: string;
  onClose: () => void;
  /** Buttons that stay in view below the scrolling content. */
  actions?: ReactNode;
  /** For a child that is a list, and scrolls by itself. */
  holdsList?: boolean;
  children?: ReactNode;
}

const useOpenCount = create(() => 0);

export const useIsDialogOpen = (): boolean => useOpenCount((count) => count > 0);

/** A sheet that rises from the bottom. Render it only while it is open. */
export function Dialog(props: DialogProps): ReactElement {
  const { title, onClose, actions, holdsList, children } = props;
  const styles = useStyles();
  const { top, bottom, left, right } = useSafeAreaInsets();
  useEffect(() => {
    dismissToast();
    useOpenCount.setState((count) => count + 1, true);
    return () => useOpenCount.setState((count) => count - 1, true);
  }, []);
  return (
    <Overlay label={title} onClose={onClose}>
      <AboveKeyboard style={[styles.scrim, { paddingLeft: left, paddingRight: right }]}>
        <View
          style={[
            styles.sheet,
            holdsList && styles.tall,
            { marginTop: top + SPACE.l, paddingBottom: bottom + SPACE.m },
          ]}
          onAccessibilityEscape={onClose}
        >
          <Row style={styles.header}>
            <Fill>
              <Heading variant="title" numberOfLines={3}>
                {title}
              </Heading>
            </Fill>
            <IconButton icon="close" label="Close" onPress={onClose} />
          </Row>
          <View style={holdsList ? styles.list : styles.body}>
            {holdsList ? (
              children
            ) : (
              <ScrollView
                contentContainerStyle={styles.content}
                keyboardShouldPersistTaps="handled"
                tabIndex={0}
              >
                {children}
              </ScrollView>
            )}
            <ToastRoom />
          </View>
          {actions ? (
            <View style={styles.actions}>
              <ButtonRow>{actions}</ButtonRow>
            </View>
          ) : null}
        </View>
        <Touchable
          label=""
          aria-hidden
          tabIndex={-1}
          onPress={onClose}
          style={StyleSheet.absoluteFill}
        />
      </AboveKeyboard>
    </Overlay>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  scrim: { flex: 1, justifyContent: 'flex-end', backgroundColor: colors.scrim },
  sheet: {
    zIndex: 1,
    flexShrink: 1,
    width: '100%',
    maxWidth: 560,
    alignSelf: 'center',
    backgroundColor: colors.surface,
    borderTopLeftRadius: RADIUS.card + 6,
    borderTopRightRadius: RADIUS.card + 6,
  },
  tall: { flexGrow: 1, backgroundColor: colors.ground },
  header: { paddingLeft: SPACE.l, paddingRight: SPACE.xs, paddingTop: SPACE.s },
  list: { flex: 1 },
  body: { flexShrink: 1 },
  content: { paddingHorizontal: SPACE.l, paddingVertical: SPACE.xs, gap: SPACE.m },
  actions: { paddingHorizontal: SPACE.l, paddingTop: SPACE.m },
}));
