import type { ReactElement, ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import type { GestureResponderEvent, StyleProp, ViewStyle } from 'react-native';
import { acceptPress, type Touch } from './presses';

export interface TouchableProps {
  /** The accessible name. It should contain whatever words are on show. */
  label: string;
  /** For a button that stays down. */
  selected?: boolean;
  onPress: () => void;
  /** It is meant to be pressed in quick succession, as Undo is. */
  repeats?: boolean;
  disabled?: boolean;
  role?: 'checkbox' | 'link' | 'radio' | 'switch' | 'tab';
  'aria-checked'?: boolean;
  'aria-expanded'?: boolean;
  'aria-hidden'?: boolean;
  accessibilityHint?: string;
  tabIndex?: 0 | -1;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

let touch: Touch | undefined;

function noteTouch({ nativeEvent: { pageX, pageY, timestamp } }: GestureResponderEvent): void {
  touch = { x: pageX, y: pageY, downAt: timestamp };
}

/** A press by a screen reader or a key has no touch, and always counts. */
function counts(event: GestureResponderEvent, repeats = false): boolean {
  const began = touch;
  touch = undefined;
  const repeating = repeats ? event.currentTarget : undefined;
  return !began || acceptPress({ ...began, upAt: event.nativeEvent.timestamp, repeating });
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
      onPressIn={noteTouch}
      onPress={(event) => counts(event, repeats) && onPress()}
      {...attributes}
    />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.65 }, disabled: { opacity: 0.38 } });
