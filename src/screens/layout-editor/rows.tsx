import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { IconButton } from '@/ui/button';
import { makeStyles, SPACE } from '@/ui/theme';
import { Toggle } from '@/ui/toggle';
import { fieldKey, type CarDraft, type TrackDraft } from './draft';
import { FormField } from './form-field';

interface RowProps<Item> {
  item: Item;
  index: number;
  nameError?: string;
  lengthError?: string;
  clearanceError?: string;
  onChange: (item: Item) => void;
  onDelete: (item: Item) => void;
}

export const TrackRow = memo(function TrackRow(props: RowProps<TrackDraft>): ReactElement {
  const { item, index, nameError, lengthError, onChange, onDelete } = props;
  const styles = useStyles();
  const row = `Track ${index + 1}`;
  return (
    <View style={styles.track}>
      <View style={styles.row}>
        <FormField
          name={fieldKey(item.id, 'name')}
          label={`${row} name`}
          caption={null}
          placeholder="Name"
          style={styles.wide}
          value={item.name}
          error={nameError}
          onChangeText={(name) => onChange({ ...item, name })}
        />
        <FormField
          name={fieldKey(item.id, 'length')}
          label={`${row} length`}
          caption={null}
          placeholder="Length"
          unit="cm"
          isLength
          style={styles.wide}
          value={item.length}
          error={lengthError}
          onChangeText={(length) => onChange({ ...item, length })}
        />
        <IconButton
          icon="delete"
          label={`Delete track ${index + 1}`}
          onPress={() => onDelete(item)}
        />
      </View>
      <Toggle
        label={`${row} connected to lead`}
        caption="Connected to lead"
        value={item.connected}
        onChange={(connected) => onChange({ ...item, connected })}
      />
    </View>
  );
});

export const CarRow = memo(function CarRow(props: RowProps<CarDraft>): ReactElement {
  const { item, index, nameError, lengthError, clearanceError, onChange, onDelete } = props;
  const styles = useStyles();
  const row = `Car ${index + 1}`;
  const caption = (text: string): string | null => (index === 0 ? text : null);
  return (
    <View style={styles.row}>
      <FormField
        name={fieldKey(item.id, 'label')}
        label={`${row} label`}
        caption={caption('Label')}
        autoCapitalize="characters"
        style={styles.wide}
        value={item.label}
        error={nameError}
        onChangeText={(label) => onChange({ ...item, label })}
      />
      <FormField
        name={fieldKey(item.id, 'length')}
        label={`${row} length`}
        caption={caption('Length')}
        isLength
        style={styles.narrow}
        value={item.length}
        error={lengthError}
        onChangeText={(length) => onChange({ ...item, length })}
      />
      <FormField
        name={fieldKey(item.id, 'clearance')}
        label={`${row} clearance`}
        caption={caption('Clearance')}
        isLength
        style={styles.narrow}
        value={item.clearance}
        error={clearanceError}
        onChangeText={(clearance) => onChange({ ...item, clearance })}
      />
      <View style={index === 0 && styles.belowCaptions}>
        <IconButton
          icon="delete"
          label={`Delete car ${index + 1}`}
          onPress={() => onDelete(item)}
        />
      </View>
    </View>
  );
});

const useStyles = makeStyles(({ colors, textScale }) => ({
  track: { borderBottomWidth: 1, borderColor: colors.line },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-start', gap: SPACE.xs },
  wide: { flexGrow: 3, flexBasis: 76 * textScale },
  narrow: { flexGrow: 1, flexBasis: 66 * textScale },
  belowCaptions: { marginTop: 17 * textScale + SPACE.xs },
}));
