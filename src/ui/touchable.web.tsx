import type { ReactElement, TouchEvent } from 'react';
import { StyleSheet } from 'react-native';
import type { TouchableProps } from './touchable';
import { BASE, styled } from './web-style';

const root = document.documentElement;
/** With no mouse events the browser takes a tap for a key, so the page's CSS hides its focus ring. */
const TOUCHED = 'touched';
addEventListener('keydown', () => root.classList.remove(TOUCHED), { capture: true });

let isFingerStill = false;

const noteTouch = ({ type, touches }: TouchEvent): void =>
  void (isFingerStill = type === 'touchstart' && touches.length === 1);

/**
 * A browser follows a tap with a round of pretend mouse events, and only then clicks. A plain tap
 * skips them. One that stops a scroll cannot be cancelled, and one that leaves a field must blur it.
 */
function claimTap(event: TouchEvent): boolean {
  const isTyping = document.activeElement?.matches('input, textarea');
  if (!isFingerStill || !event.cancelable || isTyping) return false;
  event.preventDefault();
  root.classList.add(TOUCHED);
  return true;
}

/**
 * The browser's own button, which the page's CSS dims while pressed or disabled. A Pressable would
 * be drawn again each time that it is hovered, pressed, focused or left.
 */
export function Touchable(props: TouchableProps): ReactElement {
  const { label, selected, style, onPress, accessibilityHint, ...attributes } = props;
  return (
    <button
      type="button"
      aria-label={label}
      aria-pressed={selected}
      onClick={() => onPress()}
      onTouchStart={noteTouch}
      onTouchMove={noteTouch}
      onTouchEnd={(event) => !props.disabled && claimTap(event) && onPress()}
      {...attributes}
      {...styled(BASE.leanView$raw, styles.button, style)}
    />
  );
}

const styles = StyleSheet.create({ button: { cursor: 'pointer', touchAction: 'manipulation' } });
