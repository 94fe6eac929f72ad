import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Fill } from './card';
import { Dialog } from './dialog';
import { Icon } from './icon';
import { Option } from './option';
import { Text } from './text';
import { makeStyles, RADIUS, SPACE, TOUCH } from './theme';
import { Touchable } from './touchable';

interface SelectProps<Value> {
  label: string;
  options: readonly { value: Value; label: string; detail?: string }[];
  /** Shows "Choose" when no option has it. */
  value: Value | undefined;
  onChange: (value: Value) => void;
}

/** One of more options than fit as chips. It looks like a field, and opens a list. */
export function Select<Value>(props: SelectProps<Value>): ReactElement {
  const { label, options, value, onChange } = props;
  const styles = useStyles();
  const [isOpen, setOpen] = useState(false);
  const chosen = options.find((option) => option.value === value);
  const shown = chosen?.label ?? 'Choose';
  return (
    <View style={styles.select}>
      <Text variant="smallStrong" tone="muted" aria-hidden>
        {label}
      </Text>
      <Touchable
        label={`${label}: ${shown}`}
        style={[styles.box, !chosen && styles.wanting]}
        onPress={() => setOpen(true)}
      >
        <Fill>
          <Text numberOfLines={2}>{shown}</Text>
        </Fill>
        <Icon name="expand" tone="muted" />
      </Touchable>
      {isOpen && (
        <Dialog title={label} onClose={() => setOpen(false)}>
          <View role="radiogroup" aria-label={label}>
            {options.map((option, index) => (
              <Option
                key={index}
                label={option.label}
                detail={option.detail}
                icon={option === chosen ? 'done' : 'open'}
                isChosen={option === chosen}
                onPress={() => {
                  setOpen(false);
                  onChange(option.value);
                }}
              />
            ))}
          </View>
        </Dialog>
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  select: { gap: SPACE.xs },
  box: {
    minHeight: TOUCH + 2,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: 10,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: RADIUS.control - 2,
    backgroundColor: colors.surface,
  },
  wanting: { borderColor: colors.caution, backgroundColor: colors.cautionWash },
}));
