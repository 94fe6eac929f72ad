import type { MouseEvent, ReactElement, TouchEvent } from 'react';
import { StyleSheet } from 'react-native';
import { acceptPress, type Touch } from './presses';
import type { TouchableProps } from './touchable';
import { BASE, styled } from './web-style';
import { claimTap, touchOf } from './web-taps';

/**
 * The browser's own button, which the page's CSS dims while pressed or disabled. A Pressable would
 * be drawn again each time that it is hovered, pressed, focused or left.
 */
export function Touchable(props: TouchableProps): ReactElement {
  const { label, selected, style, onPress, repeats, accessibilityHint, ...attributes } = props;
  function press(event: MouseEvent | TouchEvent, touch: Touch): void {
    const repeating = repeats ? event.currentTarget : undefined;
    if (acceptPress({ ...touch, upAt: event.timeStamp, repeating })) onPress();
  }
  return (
    <button
      type="button"
      aria-label={label}
      aria-pressed={selected}
      // A click by a key or a screen reader counts no presses of the mouse.
      onClick={(event) => (event.detail === 0 ? onPress() : press(event, touchOf(event)))}
      onTouchEnd={(event) => {
        const touch = !props.disabled && claimTap(event.nativeEvent);
        if (touch) press(event, touch);
      }}
      {...attributes}
      {...styled(BASE.leanView$raw, styles.button, style)}
    />
  );
}

const styles = StyleSheet.create({ button: { cursor: 'pointer', touchAction: 'manipulation' } });
