import { memo, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { IconButton } from '@/ui/button';
import { Fill, Row } from '@/ui/card';
import { DRAWN_IN_VIEW } from '@/ui/containment';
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
  onChange: (id: string, change: Partial<Item>) => void;
  onDelete: (id: string) => void;
}

export const TrackRow = memo(function TrackRow(props: RowProps<TrackDraft>): ReactElement {
  const { item, index, nameError, lengthError, onChange, onDelete } = props;
  const { id } = item;
  const styles = useStyles();
  const row = `Track ${index + 1}`;
  return (
    <View style={[styles.track, DRAWN_IN_VIEW]}>
      <View style={styles.row}>
        <FormField
          name={fieldKey(id, 'name')}
          label={`${row} name`}
          caption={null}
          placeholder="Name"
          style={styles.wide}
          value={item.name}
          error={nameError}
          onChangeText={(name) => onChange(id, { name })}
        />
        <LengthField
          name={fieldKey(id, 'length')}
          label={`${row} length`}
          caption={null}
          placeholder="Length"
          style={styles.converted}
          value={item.length}
          error={lengthError}
          onChangeText={(length) => onChange(id, { length })}
        />
      </View>
      <Row>
        <Fill>
          <Toggle
            label={`${row} connected to lead`}
            caption="Connected to lead"
            value={item.connected}
            onChange={(connected) => onChange(id, { connected })}
          />
        </Fill>
        <IconButton
          icon="delete"
          label={`Delete track ${index + 1}`}
          onPress={() => onDelete(id)}
        />
      </Row>
    </View>
  );
});

export const CarRow = memo(function CarRow(props: RowProps<CarDraft>): ReactElement {
  const { item, index, isFirst, nameError, lengthError, clearanceError, onChange, onDelete } =
    props;
  const { id } = item;
  const styles = useStyles();
  const row = `Car ${index + 1}`;
  // Where a row wraps, the first one's captions no longer head columns.
  const wraps = useWindowDimensions().width < ONE_LINE * useTheme().textScale;
  const hasCaptions = isFirst || wraps;
  const caption = (text: string): string | null => (hasCaptions ? text : null);
  const fills = [
    { label: 'Use as clearance', onFill: (clearance: string) => onChange(id, { clearance }) },
    { label: 'Use as length', onFill: (length: string) => onChange(id, { length }) },
  ];
  return (
    <View style={[styles.row, wraps && styles.wrapped, DRAWN_IN_VIEW]}>
      <FormField
        name={fieldKey(id, 'label')}
        label={`${row} label`}
        caption={caption('Label')}
        autoCapitalize="characters"
        style={wraps ? styles.whole : styles.wide}
        value={item.label}
        error={nameError}
        onChangeText={(label) => onChange(id, { label })}
      />
      <FormField
        name={fieldKey(id, 'length')}
        label={`${row} length`}
        caption={caption('Length')}
        isLength
        style={styles.narrow}
        value={item.length}
        error={lengthError}
        onChangeText={(length) => onChange(id, { length })}
      />
      <FormField
        name={fieldKey(id, 'clearance')}
        label={`${row} clearance`}
        caption={caption('Clearance')}
        isLength
        style={styles.narrow}
        value={item.clearance}
        error={clearanceError}
        onChangeText={(clearance) => onChange(id, { clearance })}
      />
      <View style={[styles.buttons, hasCaptions && styles.belowCaptions]}>
        <ConvertButton of={`${row} length`} fills={fills} isCompact />
        <IconButton icon="delete" label={`Delete car ${index + 1}`} onPress={() => onDelete(id)} />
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
