import { startTransition, useOptimistic, useRef, type ReactElement, type Ref } from 'react';
import { Keyboard, TextInput, type TextInputInstance, type TextInputProps } from 'react-native';
import { isDialogOpen } from './dialog';
import { followsLastPress } from './presses';

/** A controlled `TextInput` that is safe in a dialog, and takes no focus from a double tap. */
export function Input(props: TextInputProps & { ref?: Ref<TextInputInstance> }): ReactElement {
  // In a dialog `value` comes a render late, and the phone would put the old text back meanwhile.
  const [text, showTyped] = useOptimistic(props.value);
  const isSecondPress = useRef(false);
  return (
    <TextInput
      {...props}
      value={text}
      onChangeText={(typed) => {
        if (isDialogOpen()) startTransition(() => showTyped(typed));
        props.onChangeText?.(typed);
      }}
      onPressIn={({ nativeEvent: { pageX, pageY, timestamp } }) => {
        isSecondPress.current = followsLastPress({ x: pageX, y: pageY, downAt: timestamp });
      }}
      onFocus={(event) => (isSecondPress.current ? Keyboard.dismiss() : props.onFocus?.(event))}
      onBlur={(event) => {
        isSecondPress.current = false;
        props.onBlur?.(event);
      }}
    />
  );
}
