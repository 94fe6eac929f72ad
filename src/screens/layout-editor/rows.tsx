import { memo, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { IconButton } from '@/ui/button';
import { Fill, Row } from '@/ui/card';
import { makeStyles, SPACE, TOUCH, useTheme } from '@/ui/theme';
import { Toggle } from '@/ui/toggle';
import { fieldKey, type CarDraft, type TrackDraft } from '@/screens/shared/layout-form/draft';
import { ConvertButton } from '@/screens/shared/layout-form/convert';
import { FormField, LengthField } from '@/screens/shared/layout-form/form-field';

/** The narrowest window in which a car's fields and buttons fit on one line. */
const ONE_LINE = 375;

interface RowProps<Item> {
  item: Item;
  index: number;
  isFirst?: boolean;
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
        <LengthField
          name={fieldKey(item.id, 'length')}
          label={`${row} length`}
          caption={null}
          placeholder="Length"
          style={styles.converted}
          value={item.length}
          error={lengthError}
          onChangeText={(length) => onChange({ ...item, length })}
        />
      </View>
      <Row>
        <Fill>
          <Toggle
            label={`${row} connected to lead`}
            caption="Connected to lead"
            value={item.connected}
            onChange={(connected) => onChange({ ...item, connected })}
          />
        </Fill>
        <IconButton
          icon="delete"
          label={`Delete track ${index + 1}`}
          onPress={() => onDelete(item)}
        />
      </Row>
    </View>
  );
});

export const CarRow = memo(function CarRow(props: RowProps<CarDraft>): ReactElement {
  const { item, index, isFirst, nameError, lengthError, clearanceError, onChange, onDelete } =
    props;
  const styles = useStyles();
  const row = `Car ${index + 1}`;
  // Where a row wraps, the first one's captions no longer head columns.
  const wraps = useWindowDimensions().width < ONE_LINE * useTheme().textScale;
  const hasCaptions = isFirst || wraps;
  const caption = (text: string): string | null => (hasCaptions ? text : null);
  const fills = [
    { label: 'Use as clearance', onFill: (clearance: string) => onChange({ ...item, clearance }) },
    { label: 'Use as length', onFill: (length: string) => onChange({ ...item, length }) },
  ];
  return (
    <View style={[styles.row, wraps && styles.wrapped]}>
      <FormField
        name={fieldKey(item.id, 'label')}
        label={`${row} label`}
        caption={caption('Label')}
        autoCapitalize="characters"
        style={wraps ? styles.whole : styles.wide}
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
      <View style={[styles.buttons, hasCaptions && styles.belowCaptions]}>
        <ConvertButton of={`${row} length`} fills={fills} isCompact />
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
  whole: { width: '100%' },
  converted: { flexGrow: 1, flexBasis: 96 * textScale + TOUCH },
  narrow: { flexGrow: 0, flexBasis: 66 * textScale },
  wrapped: { borderBottomWidth: 1, borderColor: colors.line, paddingBottom: SPACE.m },
  buttons: { flexDirection: 'row', marginLeft: 'auto', marginRight: -SPACE.s },
  belowCaptions: { marginTop: 17 * textScale + SPACE.xs },
}));
