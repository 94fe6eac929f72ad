import { memo, useState, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { CarPicture } from '@/board/car-picture';
import { ConvertButton } from '@/parts/layout-form/convert';
import { fieldKey, type CarDraft } from '@/parts/layout-form/draft';
import { TYPED_OVER, useFormField } from '@/parts/layout-form/form-field';
import { IconButton } from '@/ui/button';
import { Field, FieldNote } from '@/ui/field';
import { Text } from '@/ui/text';
import { makeStyles, SPACE, TOUCH, useTheme } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';
import { describeLooks } from '@/wording/cars';
import type { CarLooks } from '@/yard/car-looks';
import { CLEARANCE_RANGE } from '@/yard/length';
import { useFieldError, useRow, type RowProps } from './use-rows';

/** The narrowest window in which a car's fields and buttons fit on one line. */
const ONE_LINE = 384;

const CAPTIONS = { label: 'Label', length: 'Length', clearance: 'Clearance' };

/** A new car comes with a number, which typing replaces. */
const SUGGESTED = /^\d{1,4}$/;

interface CarRowProps extends RowProps {
  isFirst: boolean;
  /** Opens its kind, colour and note. */
  onOpen: (id: string) => void;
  /** What Next does in the row's last field once it has a label, where no other field follows. */
  onNext?: () => void;
}

/** Takes only its own value, so that the row's other fields stay as they are while it is typed in. */
function useCarField(
  { store, id, index }: RowProps,
  name: keyof typeof CAPTIONS,
  value: string,
  change: (change: Partial<CarDraft>) => void,
  hasCaption: boolean,
  onSubmitEditing?: () => void,
) {
  const error = useFieldError(store, id, name);
  return useFormField({
    name: fieldKey(id, name),
    label: `Car ${index + 1} ${name}`,
    caption: hasCaption ? CAPTIONS[name] : null,
    errorId: fieldKey(id, name),
    value,
    error,
    isLength: name !== 'label',
    onChangeText: (text) => change({ [name]: text }),
    onSubmitEditing,
  });
}

type LooksButtonProps = CarLooks &
  Pick<CarRowProps, 'id' | 'index' | 'onOpen'> & { wraps: boolean };

const LooksButton = ({ id, index, onOpen, wraps, ...looks }: LooksButtonProps): ReactElement => (
  <Touchable
    label={`Car ${index + 1} kind, colour and note: ${describeLooks(looks) || 'plain'}`}
    style={useStyles()[wraps ? 'roomyPicture' : 'picture']}
    onPress={() => onOpen(id)}
  >
    <CarPicture car={looks} width={wraps ? 60 : 32} />
  </Touchable>
);

export const CarRow = memo(function CarRow(props: CarRowProps): ReactElement {
  const { store, id, index, isFirst, onOpen } = props;
  const { item, change, remove } = useRow(props, 'cars');
  const noteError = useFieldError(store, id, 'note');
  const styles = useStyles();
  // Where a row wraps, the first one's captions no longer head columns.
  const wraps = useWindowDimensions().width < ONE_LINE * useTheme().textScale;
  // Decided once: Android would select the text as soon as typing made it a number.
  const [isSuggested] = useState(() => SUGGESTED.test(item.label));
  const hasCaptions = isFirst || wraps;
  const onNext = item.label.trim() ? props.onNext : undefined;
  const label = useCarField(props, 'label', item.label, change, isFirst && !wraps);
  const length = useCarField(props, 'length', item.length, change, hasCaptions);
  const clearance = useCarField(props, 'clearance', item.clearance, change, hasCaptions, onNext);
  const fills = [
    {
      label: 'Use as clearance',
      range: CLEARANCE_RANGE,
      onFill: (cm: string) => change({ clearance: cm }),
    },
    { label: 'Use as length', onFill: (cm: string) => change({ length: cm }) },
  ];
  const errors = [
    [label, ''],
    [length, 'Length: '],
    [clearance, 'Clearance: '],
    [{ errorId: fieldKey(id, 'note'), error: noteError }, 'Note: '],
  ] as const;
  return (
    <View style={[styles.car, wraps && styles.wrapped]}>
      <View style={styles.row}>
        <View style={[styles.name, wraps ? styles.whole : styles.wide]}>
          <LooksButton {...{ id, index, onOpen, wraps }} kind={item.kind} colour={item.colour} />
          <Field
            {...(isSuggested && TYPED_OVER)}
            {...label}
            placeholder="Label"
            autoCapitalize="characters"
            style={styles.label}
          />
        </View>
        <Field {...length} style={wraps ? styles.roomy : styles.length} />
        <Field {...clearance} style={wraps ? styles.roomy : styles.clearance} />
        <View style={[styles.buttons, wraps && styles.atEnd, hasCaptions && styles.belowCaptions]}>
          <ConvertButton of={`Car ${index + 1} length`} fills={fills} isCompact />
          <IconButton icon="delete" label={`Delete car ${index + 1}`} onPress={remove} />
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
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-start', gap: 2 },
  name: { flexDirection: 'row', alignItems: 'flex-end' },
  // Only the blank edges of the picture's and the bin's buttons reach into the card's margins.
  picture: {
    width: TOUCH,
    height: TOUCH,
    marginLeft: -10,
    paddingRight: 2,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
  roomyPicture: { height: TOUCH, paddingRight: SPACE.s, justifyContent: 'center' },
  label: { flex: 1 },
  wide: { flexGrow: 3, flexBasis: 76 * textScale + TOUCH },
  whole: { width: '100%' },
  length: { width: 50 * textScale },
  clearance: { width: TOUCH * textScale },
  roomy: { flexGrow: 1, flexBasis: 56 * textScale, maxWidth: 80 * textScale },
  buttons: { flexDirection: 'row', marginLeft: -2, marginRight: -SPACE.m - 2 },
  atEnd: { marginLeft: 'auto', marginRight: -SPACE.xs },
  belowCaptions: { marginTop: 17 * textScale + SPACE.xs },
}));
