import { createContext, use, useState, type ReactElement } from 'react';
import { Platform, type TextInputInstance } from 'react-native';
import { Field, type FieldProps } from '@/ui/field';
import { makeStyles, SPACE, TOUCH, useTheme } from '@/ui/theme';
import { ConvertButton } from './convert';
import { useHasPaused } from './use-pause';

export interface Form {
  register(key: string, input: TextInputInstance | null): void;
  focusAfter(key: string): void;
  /** The fields that held up a save. They show their errors even while blank. */
  refused: ReadonlySet<string>;
}

export const FormContext = createContext<Form | null>(null);

// iOS's decimal pad has no Next key.
const LENGTH_KEYS = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'decimal-pad';
// A new car comes with the last one's lengths, which typing must replace and not add to. On the
// web `selectTextOnFocus` acts a moment late, and would swallow a quick first key.
export const TYPED_OVER: Partial<FieldProps> =
  Platform.OS === 'web'
    ? { onFocus: ({ target }) => (target as unknown as HTMLInputElement).select() }
    : { selectTextOnFocus: true };
/** "0" on the way to "0.5" is no mistake, unless the typing stops there. */
const UNFINISHED = /^(0?[.,]|0)$/;

type FormFieldProps = FieldProps & {
  name: string;
  value: string;
  onChangeText: (text: string) => void;
};

/** The props of a `Field` in a form, with the error only once it is time to show it. */
export function useFormField(
  props: FormFieldProps & { isLength?: boolean },
): Omit<FormFieldProps, 'name'> {
  const form = use(FormContext);
  const [wasTypedIn, setTypedIn] = useState(false);
  const isUnfinished = Boolean(props.error) && UNFINISHED.test(props.value);
  const hasPaused = useHasPaused(props.value, isUnfinished);
  // After the hooks, so that the compiler keeps the result while the props stay the same.
  const { name, isLength, error, ...field } = props;
  const isDue = isUnfinished ? hasPaused : wasTypedIn || field.value !== '';
  return {
    ...field,
    ...(isLength && TYPED_OVER),
    ref: (input) => form?.register(name, input),
    error: form?.refused.has(name) || isDue ? error : null,
    onChangeText(text) {
      setTypedIn(true);
      field.onChangeText(text);
    },
    keyboardType: isLength ? LENGTH_KEYS : 'default',
    enterKeyHint: 'next',
    submitBehavior: 'submit',
    blurOnSubmit: false,
    onSubmitEditing: field.onSubmitEditing ?? (() => form?.focusAfter(name)),
  };
}

export function FormField(props: FormFieldProps & { isLength?: boolean }): ReactElement {
  return <Field {...useFormField(props)} />;
}

/** Centimetres, with Convert beside them. */
export function LengthField({
  isCompact,
  ...props
}: FormFieldProps & { isCompact?: boolean }): ReactElement {
  const isLarge = useTheme().textScale > 1.3;
  return (
    <FormField
      {...props}
      isLength
      unit="cm"
      accessory={
        <ConvertButton
          of={props.label}
          isCompact={isCompact || isLarge || props.caption === null}
          fills={[{ onFill: props.onChangeText }]}
        />
      }
    />
  );
}

/** Styles for a name and a length that share a line while there is room. */
export const useNameAndLength = makeStyles(({ textScale }) => ({
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-start', gap: SPACE.xs },
  name: { flexGrow: 3, flexBasis: 76 * textScale },
  length: { flexGrow: 1, flexBasis: 96 * textScale + TOUCH },
}));
