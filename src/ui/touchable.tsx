import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { mouseTapOf } from './clicks';
import { acceptPress, type Tap } from './presses';
import { beginTap, endTap, followTap, mayGiveUpTap } from './taps';

interface TouchableProps {
  /** The accessible name. It should contain whatever words are on show. */
  label: string;
  /** For a button that stays down. */
  selected?: boolean;
  onPress: () => void;
  /** It is meant to be pressed in quick succession, as Undo is. */
  repeats?: boolean;
  disabled?: boolean;
  role?: 'checkbox' | 'radio' | 'switch';
  'aria-checked'?: boolean;
  'aria-expanded'?: boolean;
  'aria-hidden'?: boolean;
  accessibilityHint?: string;
  tabIndex?: 0 | -1;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/**
 * Anything that can be tapped: named, and dimmed while pressed or disabled. It is no `Pressable`,
 * which costs twice as much to draw and, in a browser, drops a tap that slips.
 */
export function Touchable(props: TouchableProps): ReactElement {
  const { label, selected, disabled, style, onPress, repeats, ...attributes } = props;
  const [isDown, setDown] = useState(false);

  /** A press by a screen reader or a key is no tap, and always counts. */
  function press(tap?: Tap, control?: unknown): void {
    if (disabled) return;
    if (!tap || acceptPress({ ...tap, repeating: repeats ? control : undefined })) onPress();
  }

  return (
    <View
      accessible
      role="button"
      tabIndex={disabled ? -1 : 0}
      aria-label={label}
      aria-pressed={selected}
      aria-disabled={disabled}
      accessibilityState={{ selected }}
      style={[styles.control, style, isDown && styles.pressed, disabled && styles.disabled]}
      onStartShouldSetResponder={() => !disabled}
      onResponderGrant={(event) => {
        beginTap(event);
        setDown(true);
      }}
      onResponderMove={(event) => setDown(followTap(event))}
      onResponderTerminationRequest={mayGiveUpTap}
      onResponderTerminate={() => setDown(false)}
      onResponderRelease={(event) => {
        setDown(false);
        const tap = endTap(event);
        if (tap) press(tap, event.currentTarget);
      }}
      onClick={(event) => press(mouseTapOf(event.nativeEvent), event.currentTarget)}
      onAccessibilityTap={() => press()}
      {...attributes}
    />
  );
}

const styles = StyleSheet.create({
  control: { cursor: 'pointer' },
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.38, cursor: 'auto' },
});
