import { createContext, use, useState, type ReactElement } from 'react';
import { Platform, type TextInputInstance } from 'react-native';
import { Field, type FieldProps } from '@/ui/field';

export interface Form {
  register(key: string, input: TextInputInstance | null): void;
  focusAfter(key: string): void;
  /** After a refused save, blank fields show their errors too. */
  isChecked: boolean;
}

export const FormContext = createContext<Form | null>(null);

// iOS's decimal pad has no Next key.
const LENGTH_KEYS = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'decimal-pad';

export function FormField(props: FieldProps & { name: string; isLength?: boolean }): ReactElement {
  const { name, isLength, error, ...field } = props;
  const form = use(FormContext);
  const [isEdited, setEdited] = useState(false);
  return (
    <Field
      {...field}
      ref={(input) => form?.register(name, input)}
      error={form?.isChecked || isEdited ? error : null}
      onChangeText={(text) => {
        setEdited(true);
        field.onChangeText?.(text);
      }}
      keyboardType={isLength ? LENGTH_KEYS : 'default'}
      enterKeyHint="next"
      submitBehavior="submit"
      blurOnSubmit={false}
      onSubmitEditing={() => form?.focusAfter(name)}
    />
  );
}
