import { useDeferredValue, type ReactElement } from 'react';
import { Platform, StyleSheet, View, type ViewProps } from 'react-native';
import { toast, Toaster } from 'sonner-native';
import { announce } from './announce';
import { Icon } from './icon';
import { Text } from './text';
import { COLUMN, makeStyles, RADIUS, SPACE, TOUCH } from './theme';
import { useFrontRoom } from './toast-room';
import { Touchable } from './touchable';

interface ToastOptions {
  isProblem?: boolean;
  action?: { label: string; onPress: () => void };
}

const OFFER = 'offer';
let toastCount = 0;
let dismissedCount = 0;

/** Shows a message in place of the last one. */
export function showToast(message: string, { isProblem, action }: ToastOptions = {}): void {
  dismissToast();
  toast.custom(<ToastCard message={message} isProblem={isProblem} action={action} />, {
    id: `${action ? OFFER : 'message'}-${++toastCount}`,
    duration: action ? 10_000 : 3000 + message.length * 40,
  });
  // On the web, the live region in ToastHost reads it out.
  if (Platform.OS !== 'web') announce(message);
}

export const showProblem = (message: string): void => showToast(message, { isProblem: true });

/** Every move calls this, and the toaster would be drawn again even with nothing to dismiss. */
export function dismissToast(): void {
  if (dismissedCount < toastCount) toast.dismiss();
  dismissedCount = toastCount;
}

function ToastCard(props: ToastOptions & { message: string }): ReactElement {
  const { message, isProblem, action } = props;
  const styles = useStyles();
  const act = (): void => {
    dismissToast();
    action?.onPress();
  };
  return (
    <View style={styles.frame}>
      <View style={styles.card}>
        <Icon name={isProblem ? 'alert' : 'done'} tone="onInk" />
        <Text variant="button" tone="onInk" style={styles.message}>
          {message}
        </Text>
        {action && (
          <Touchable label={action.label} style={styles.action} onPress={act}>
            <Text variant="button" tone="onSignal">
              {action.label}
            </Text>
          </Touchable>
        )}
      </View>
    </View>
  );
}

/** A toast with nothing to press lets taps through to the board beneath it. */
function TapThrough({ toastId, children }: ViewProps & { toastId: string | number }): ReactElement {
  const styles = useStyles();
  const isOffer = String(toastId).startsWith(OFFER);
  return <View style={[styles.wrapper, !isOffer && styles.inert]}>{children}</View>;
}

export function ToastHost(): ReactElement {
  // The first screen need not wait for the toaster's code.
  const hasLaunched = useDeferredValue(true, false);
  const room = useFrontRoom() ?? StyleSheet.absoluteFill;
  return (
    <View aria-live="polite" style={[useStyles().host, room]}>
      {hasLaunched && (
        <Toaster
          position="bottom-center"
          offset={SPACE.s}
          ToastWrapper={TapThrough}
          // On iOS a window of its own would hide the rest of the app from VoiceOver.
          fullWindowOverlay={false}
        />
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  host: { position: 'absolute', pointerEvents: 'box-none' },
  wrapper: { width: '100%' },
  inert: { pointerEvents: 'none' },
  frame: { width: '100%', maxWidth: COLUMN, alignSelf: 'center', paddingHorizontal: SPACE.m },
  card: {
    minHeight: TOUCH + SPACE.s,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.m,
    paddingLeft: SPACE.l,
    paddingRight: 6,
    paddingVertical: 6,
    borderRadius: RADIUS.card,
    backgroundColor: colors.ink,
  },
  message: { flex: 1 },
  action: {
    minHeight: TOUCH,
    maxWidth: '45%',
    justifyContent: 'center',
    paddingHorizontal: SPACE.m,
    borderRadius: RADIUS.control,
    backgroundColor: colors.signal,
  },
}));
