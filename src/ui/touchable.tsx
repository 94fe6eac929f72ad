import type { ReactElement, ReactNode } from 'react';
import { Pressable, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

export interface TouchableProps {
  /** The accessible name. It should contain whatever words are on show. */
  label: string;
  /** For a button that stays down. */
  selected?: boolean;
  onPress: () => void;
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

/** Anything that can be tapped: named, and dimmed while pressed or disabled. */
export function Touchable({ label, selected, style, ...props }: TouchableProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-pressed={selected}
      accessibilityState={{ selected }}
      style={({ pressed }) => [style, pressed && styles.pressed, props.disabled && styles.disabled]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.65 }, disabled: { opacity: 0.38 } });
