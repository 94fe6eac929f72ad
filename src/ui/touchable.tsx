import type { ReactElement, ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import type { GestureResponderEvent, StyleProp, ViewStyle } from 'react-native';
import { acceptPress } from './presses';
import { notePressIn, tapBehind } from './taps';

export interface TouchableProps {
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

/** A press by a screen reader or a key is no tap, and always counts. */
function counts(press: GestureResponderEvent, repeats = false): boolean {
  const tap = tapBehind(press);
  return !tap || acceptPress({ ...tap, repeating: repeats ? press.currentTarget : undefined });
}

/** Anything that can be tapped: named, and dimmed while pressed or disabled. */
export function Touchable(props: TouchableProps): ReactElement {
  const { label, selected, style, onPress, repeats, ...attributes } = props;
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-pressed={selected}
      accessibilityState={{ selected }}
      style={({ pressed }) => [style, pressed && styles.pressed, props.disabled && styles.disabled]}
      onPressIn={notePressIn}
      onPress={(event) => counts(event, repeats) && onPress()}
      {...attributes}
    />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.65 }, disabled: { opacity: 0.38 } });
