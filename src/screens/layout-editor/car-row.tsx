import { memo, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { CarPicture } from '@/board/car-picture';
import { ConvertButton } from '@/parts/layout-form/convert';
import { fieldKey, type CarDraft } from '@/parts/layout-form/draft';
import { useFormField } from '@/parts/layout-form/form-field';
import { IconButton } from '@/ui/button';
import { DRAWN_IN_VIEW } from '@/ui/containment';
import { Field, FieldNote } from '@/ui/field';
import { Text } from '@/ui/text';
import { makeStyles, SPACE, TOUCH, useTheme } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';
import { describeLooks } from '@/wording/cars';
import { CLEARANCE_RANGE } from '@/yard/length';
import type { RowProps } from './use-rows';

/** The narrowest window in which a car's fields and buttons fit on one line. */
const ONE_LINE = 384;

interface CarRowProps extends RowProps<CarDraft> {
  isFirst: boolean;
  clearanceError?: string;
  noteError?: string;
  /** Opens its kind, colour and note. */
  onOpen: (id: string) => void;
  /** What Next does in the row's last field, where that is not to go on to another. */
  onNext?: () => void;
}

export const CarRow = memo(function CarRow(props: CarRowProps): ReactElement {
  const { item, index, isFirst, nameError, lengthError, clearanceError, noteError } = props;
  const { onChange, onDelete, onOpen } = props;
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
    [{ errorId: fieldKey(id, 'note'), error: noteError }, 'Note: '],
  ] as const;
  return (
    <View style={[styles.car, wraps && styles.wrapped, DRAWN_IN_VIEW]}>
      <View style={styles.row}>
        <View style={[styles.name, wraps ? styles.whole : styles.wide]}>
          <Touchable
            label={`${row} kind, colour and note: ${describeLooks(item) || 'plain'}`}
            style={styles.picture}
            onPress={() => onOpen(id)}
          >
            <CarPicture car={item} width={38} />
          </Touchable>
          <Field {...label} autoCapitalize="characters" style={styles.label} />
        </View>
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
      {item.note ? (
        <Text variant="small" tone="muted" numberOfLines={1}>
          {item.note}
        </Text>
      ) : null}
      {errors.map(([{ errorId = '', error }, prefix]) =>
        error ? <FieldNote key={errorId} id={errorId} text={prefix + error} isError /> : null,
      )}
    </View>
  );
});

const useStyles = makeStyles(({ colors, textScale }) => ({
  car: { gap: SPACE.xs },
  wrapped: { borderBottomWidth: 1, borderColor: colors.line, paddingBottom: SPACE.m },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-start', gap: SPACE.xs },
  name: { flexDirection: 'row', alignItems: 'flex-end' },
  picture: { width: TOUCH, height: TOUCH, marginLeft: -SPACE.s, justifyContent: 'center' },
  label: { flex: 1 },
  wide: { flexGrow: 3, flexBasis: 76 * textScale + TOUCH },
  whole: { width: '100%' },
  length: { width: 54 * textScale },
  clearance: { width: 44 * textScale },
  roomy: { width: 72 * textScale },
  buttons: { flexDirection: 'row', marginLeft: 'auto', marginRight: -SPACE.m },
  belowCaptions: { marginTop: 17 * textScale + SPACE.xs },
}));
