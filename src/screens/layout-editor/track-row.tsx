import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { IconButton } from '@/ui/button';
import { Fill, Row } from '@/ui/card';
import { makeStyles, SPACE, TOUCH } from '@/ui/theme';
import { Toggle } from '@/ui/toggle';
import { fieldKey } from '@/parts/layout-form/draft';
import { FormField, LengthField } from '@/parts/layout-form/form-field';
import { useFieldError, useRow, type RowProps } from './use-rows';

export const TrackRow = memo(function TrackRow(props: RowProps): ReactElement {
  const { store, id, index } = props;
  const { item, change, remove } = useRow(props, 'tracks');
  const nameError = useFieldError(store, id, 'name');
  const lengthError = useFieldError(store, id, 'length');
  const styles = useStyles();
  const row = `Track ${index + 1}`;
  return (
    <View style={styles.track}>
      <View style={styles.row}>
        <FormField
          name={fieldKey(id, 'name')}
          label={`${row} name`}
          caption={null}
          placeholder="Name"
          style={styles.wide}
          value={item.name}
          error={nameError}
          onChangeText={(name) => change({ name })}
        />
        <LengthField
          name={fieldKey(id, 'length')}
          label={`${row} length`}
          caption={null}
          placeholder="Length"
          style={styles.converted}
          value={item.length}
          error={lengthError}
          onChangeText={(length) => change({ length })}
        />
      </View>
      <Row>
        <Fill>
          <Toggle
            label={`${row} connected to lead`}
            caption="Connected to lead"
            value={item.connected}
            onChange={(connected) => change({ connected })}
          />
        </Fill>
        <IconButton icon="delete" label={`Delete track ${index + 1}`} onPress={remove} />
      </Row>
    </View>
  );
});

const useStyles = makeStyles(({ colors, textScale }) => ({
  track: { borderBottomWidth: 1, borderColor: colors.line },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-start', gap: SPACE.xs },
  wide: { flexGrow: 3, flexBasis: 76 * textScale },
  converted: { flexGrow: 1, flexBasis: 96 * textScale + TOUCH },
}));
