import { useRef, useState, type ReactElement, type Ref } from 'react';
import { Keyboard, TextInput, type TextInputInstance, type TextInputProps } from 'react-native';
import { followsLastPress } from './presses';

/** A controlled `TextInput` that is safe in a dialog, and takes no focus from a double tap. */
export function Input(props: TextInputProps & { ref?: Ref<TextInputInstance> }): ReactElement {
  // In a dialog `value` comes a render late, and the phone would put the old text back meanwhile.
  // `useOptimistic` will not do: under quick typing it brings older text back.
  const [typed, setTyped] = useState<{ text: string; over?: string }>();
  if (typed && typed.over !== props.value) setTyped(undefined);
  const isSecondPress = useRef(false);
  return (
    <TextInput
      {...props}
      value={typed?.text ?? props.value}
      onChangeText={(text) => {
        setTyped({ text, over: props.value });
        props.onChangeText?.(text);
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
