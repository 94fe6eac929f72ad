import { useId, type ReactElement, type ReactNode, type Ref } from 'react';
import {
  View,
  type StyleProp,
  type TextInputProps,
  type ViewStyle,
  type TextInputInstance,
} from 'react-native';
import { FONT } from './fonts';
import { Input } from './input';
import { font, Text } from './text';
import { makeStyles, RADIUS, SPACE, TOUCH, useTheme } from './theme';

export interface FieldProps extends Omit<TextInputProps, 'style'> {
  /** The accessible name, and the caption unless `caption` gives a shorter one or null. */
  label: string;
  caption?: string | null;
  hint?: string;
  error?: string | null;
  unit?: string;
  /** One of several on a line. It leaves its error for the line to show, under this id. */
  errorId?: string;
  /** A button beside the input. */
  accessory?: ReactNode;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<TextInputInstance>;
}

export const FieldNote = (props: { id: string; text: string; isError: boolean }): ReactElement => (
  <Text id={props.id} variant="small" tone={props.isError ? 'bad' : 'muted'} aria-live="polite">
    {props.text}
  </Text>
);

export function Field(props: FieldProps): ReactElement {
  const { label, caption = label, hint, error, errorId, unit, accessory, style, ...input } = props;
  const styles = useStyles();
  const ownId = useId();
  const noteId = errorId ?? ownId;
  const note = error ?? hint;
  return (
    <View style={[styles.field, style]}>
      {caption !== null && (
        <Text variant="smallStrong" tone="muted" style={styles.caption} aria-hidden>
          {caption}
        </Text>
      )}
      <View style={styles.line}>
        <View style={[styles.box, error ? styles.invalid : null]}>
          <Input
            aria-label={label}
            aria-invalid={Boolean(error)}
            aria-describedby={note ? noteId : undefined}
            accessibilityHint={note}
            allowFontScaling={false}
            autoCorrect={false}
            autoComplete="off"
            placeholderTextColor={useTheme().colors.muted}
            style={[
              styles.input,
              input.multiline && styles.lines,
              errorId !== undefined && styles.tight,
              unit ? styles.beforeUnit : null,
            ]}
            {...input}
          />
          {unit ? (
            <Text variant="small" tone="muted" style={styles.unit} aria-hidden>
              {unit}
            </Text>
          ) : null}
        </View>
        {accessory}
      </View>
      {note && !errorId ? <FieldNote id={noteId} text={note} isError={Boolean(error)} /> : null}
    </View>
  );
}

const useStyles = makeStyles(({ colors, textScale }) => ({
  field: { gap: SPACE.xs },
  // Over a narrow field, it runs on and does not break in mid-word.
  caption: { minWidth: 80 * textScale },
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
  box: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: RADIUS.control - 2,
    backgroundColor: colors.surface,
  },
  invalid: { borderColor: colors.bad, backgroundColor: colors.badWash },
  input: {
    ...font(FONT.regular, 16, textScale),
    // A line height makes iOS draw a single-line input's text too low.
    lineHeight: undefined,
    flex: 1,
    minWidth: 0,
    width: '100%',
    height: Math.max(TOUCH, 26 * textScale),
    paddingVertical: 0,
    paddingHorizontal: SPACE.s,
    borderRadius: RADIUS.control - 3,
    color: colors.ink,
  },
  tight: { paddingLeft: 5, paddingRight: 0 },
  lines: { height: 132, paddingVertical: SPACE.s, textAlignVertical: 'top' },
  // The unit lies over the input, so that the focus ring and a tap take in the whole box.
  beforeUnit: { paddingRight: 14 + 24 * textScale },
  unit: { position: 'absolute', right: 10, pointerEvents: 'none' },
}));
