import { memo, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { IconButton } from '@/ui/button';
import { Fill, Row } from '@/ui/card';
import { DRAWN_IN_VIEW } from '@/ui/containment';
import { Field, FieldNote } from '@/ui/field';
import { makeStyles, SPACE, TOUCH, useTheme } from '@/ui/theme';
import { Toggle } from '@/ui/toggle';
import { fieldKey, type CarDraft, type TrackDraft } from '@/parts/layout-form/draft';
import { ConvertButton } from '@/parts/layout-form/convert';
import { FormField, LengthField, useFormField } from '@/parts/layout-form/form-field';
import { CLEARANCE_RANGE } from '@/yard/length';

/** The narrowest window in which a car's fields and buttons fit on one line. */
const ONE_LINE = 384;

interface RowProps<Item> {
  item: Item;
  index: number;
  isFirst?: boolean;
  nameError?: string;
  lengthError?: string;
  clearanceError?: string;
  onChange: (id: string, change: Partial<Item>) => void;
  onDelete: (id: string) => void;
  /** What Next does in the row's last field, where that is not to go on to another. */
  onNext?: () => void;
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
  const field = (name: 'label' | 'length' | 'clearance', title: string, error?: string) => ({
    name: fieldKey(id, name),
    label: `${row} ${name}`,
    caption: hasCaptions ? title : null,
    errorId: fieldKey(id, name),
    value: item[name],
    error,
    isLength: name !== 'label',
    onChangeText: (text: string) => onChange(id, { [name]: text }),
  });
  const label = useFormField(field('label', 'Label', nameError));
  const length = useFormField(field('length', 'Length', lengthError));
  const clearance = useFormField({
    ...field('clearance', 'Clearance', clearanceError),
    onSubmitEditing: props.onNext,
  });
  const fills = [
    { label: 'Use as clearance', range: CLEARANCE_RANGE, onFill: clearance.onChangeText },
    { label: 'Use as length', onFill: length.onChangeText },
  ];
  const errors = [
    [label, ''],
    [length, 'Length: '],
    [clearance, 'Clearance: '],
  ] as const;
  return (
    <View style={[styles.car, wraps && styles.wrapped, DRAWN_IN_VIEW]}>
      <View style={styles.row}>
        <Field {...label} autoCapitalize="characters" style={wraps ? styles.whole : styles.wide} />
        <Field {...length} style={wraps ? styles.roomy : styles.length} />
        <Field {...clearance} style={wraps ? styles.roomy : styles.clearance} />
        <View style={[styles.buttons, hasCaptions && styles.belowCaptions]}>
          <ConvertButton of={`${row} length`} fills={fills} isCompact />
          <IconButton
            icon="delete"
            label={`Delete car ${index + 1}`}
            onPress={() => onDelete(id)}
          />
        </View>
      </View>
      {errors.map(([{ errorId = '', error }, prefix]) =>
        error ? <FieldNote key={errorId} id={errorId} text={prefix + error} isError /> : null,
      )}
    </View>
  );
});

const useStyles = makeStyles(({ colors, textScale }) => ({
  track: { borderBottomWidth: 1, borderColor: colors.line },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-start', gap: SPACE.xs },
  wide: { flexGrow: 3, flexBasis: 76 * textScale },
  whole: { width: '100%' },
  converted: { flexGrow: 1, flexBasis: 96 * textScale + TOUCH },
  length: { width: 56 * textScale },
  clearance: { width: 46 * textScale },
  roomy: { width: 72 * textScale },
  car: { gap: SPACE.xs },
  wrapped: { borderBottomWidth: 1, borderColor: colors.line, paddingBottom: SPACE.m },
  buttons: { flexDirection: 'row', marginLeft: 'auto', marginRight: -SPACE.s },
  belowCaptions: { marginTop: 17 * textScale + SPACE.xs },
}));
