import type { ReactElement } from 'react';
import {
  Platform,
  Pressable,
  StyleSheet,
  type KeyDownEvent,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  /** The accessible name. It should contain whatever words are on show. */
  label: string;
  /** For a button that stays down. */
  selected?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** On the web, Pressable answers the space bar only for buttons. */
const needsSpace = ({ role = 'button', disabled }: Omit<PressableProps, 'style'>): boolean =>
  Platform.OS === 'web' && role !== 'button' && !disabled;

function pressOnSpace(event: KeyDownEvent): void {
  if (event.nativeEvent.key !== ' ') return;
  event.preventDefault();
  (event.currentTarget as unknown as HTMLElement).click();
}

/** Anything that can be tapped: named, and dimmed while pressed or disabled. */
export function Touchable({ label, selected, style, ...props }: TouchableProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-pressed={selected}
      accessibilityState={{ selected }}
      style={({ pressed }) => [style, pressed && styles.pressed, props.disabled && styles.disabled]}
      onKeyDown={needsSpace(props) ? pressOnSpace : undefined}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.65 }, disabled: { opacity: 0.38 } });
