import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Fill } from './card';
import { Text } from './text';
import { makeStyles, RADIUS, SPACE, TOUCH } from './theme';
import { Touchable } from './touchable';

interface ToggleProps {
  /** The accessible name, and the caption unless `caption` gives a shorter one or null. */
  label: string;
  caption?: string | null;
  hint?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

/** A switch whose whole row is the target. */
export function Toggle(props: ToggleProps): ReactElement {
  const { label, caption = label, hint, value, onChange, disabled } = props;
  const styles = useStyles();
  return (
    <View>
      <Touchable
        role="switch"
        label={label}
        aria-checked={value}
        disabled={disabled}
        onPress={() => onChange(!value)}
        style={styles.row}
      >
        {caption !== null && (
          <Fill>
            <Text>{caption}</Text>
          </Fill>
        )}
        <View style={[styles.slot, value && styles.slotOn]}>
          <View style={styles.knob} />
        </View>
      </Touchable>
      {hint ? (
        <Text variant="small" tone="muted">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  row: { minHeight: TOUCH, flexDirection: 'row', alignItems: 'center', gap: SPACE.m },
  slot: { width: 48, padding: 3, borderRadius: RADIUS.round, backgroundColor: colors.outline },
  slotOn: { alignItems: 'flex-end', backgroundColor: colors.good },
  knob: { width: 22, height: 22, borderRadius: RADIUS.round, backgroundColor: colors.surface },
}));
