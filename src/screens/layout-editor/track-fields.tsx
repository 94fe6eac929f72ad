import type { ReactElement } from 'react';
import { View } from 'react-native';
import { fieldKey } from '@/parts/layout-form/draft';
import {
  FormField,
  LengthField,
  TYPED_OVER,
  useNameAndLength,
} from '@/parts/layout-form/form-field';

import { useFieldError, useRow, type RowProps } from './use-rows';

/** A track's name and length, on either kind of layout. `title` begins their accessible names. */
export function TrackFields(
  props: RowProps & { title: string; hasCaptions?: boolean },
): ReactElement {
  const { store, id, title, hasCaptions } = props;
  const { item, change } = useRow(props, 'tracks');
  const nameError = useFieldError(store, id, 'name');
  const lengthError = useFieldError(store, id, 'length');
  const styles = useNameAndLength();
  // A new track comes with a name, which is only a suggestion until it is measured.
  const isSuggested = item.length === '';
  return (
    <View style={styles.line}>
      <FormField
        {...(isSuggested && TYPED_OVER)}
        name={fieldKey(id, 'name')}
        label={`${title} name`}
        {...(!hasCaptions && { caption: null, placeholder: 'Name' })}
        style={styles.name}
        value={item.name}
        error={nameError}
        onChangeText={(name) => change({ name })}
      />
      <LengthField
        name={fieldKey(id, 'length')}
        label={`${title} length`}
        {...(hasCaptions ? { caption: 'Length' } : { caption: null, placeholder: 'Length' })}
        isCompact
        style={styles.length}
        value={item.length}
        error={lengthError}
        onChangeText={(length) => change({ length })}
      />
    </View>
  );
}
