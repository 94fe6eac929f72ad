import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from './text';
import { makeStyles, RADIUS, SPACE, TOUCH } from './theme';
import { Touchable } from './touchable';

interface ChoiceProps<Value> {
  label: string;
  /** Shown above the options; the label by default, or null for nothing. */
  caption?: string | null;
  options: readonly { value: Value; label: string }[];
  value: Value | undefined;
  onChange: (value: Value) => void;
}

/** One of a few options, as chips that wrap. */
export function Choice<Value>(props: ChoiceProps<Value>): ReactElement {
  const { label, caption = label, options, value, onChange } = props;
  const styles = useStyles();
  return (
    <View style={styles.choice}>
      {caption !== null && (
        <Text variant="smallStrong" tone="muted">
          {caption}
        </Text>
      )}
      <View role="radiogroup" aria-label={label} style={styles.options}>
        {options.map((option) => (
          <Touchable
            key={String(option.value)}
            role="radio"
            label={option.label}
            aria-checked={option.value === value}
            onPress={() => onChange(option.value)}
            style={[styles.chip, option.value === value && styles.chosen]}
          >
            <Text variant="button" tone={option.value === value ? 'onInk' : 'ink'}>
              {option.label}
            </Text>
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  choice: { gap: SPACE.xs },
  options: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  chip: {
    minHeight: TOUCH,
    minWidth: TOUCH,
    maxWidth: '100%',
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACE.m,
    borderRadius: RADIUS.control,
    backgroundColor: colors.well,
  },
  chosen: { backgroundColor: colors.ink },
}));
