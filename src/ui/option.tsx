import type { ReactElement } from 'react';
import { Fill } from './card';
import { Icon, type IconName } from './icon';
import { Text, type Tone } from './text';
import { makeStyles, SPACE, TOUCH } from './theme';
import { Touchable } from './touchable';

interface OptionProps {
  label: string;
  detail?: string;
  icon: IconName;
  tone?: Tone;
  /** Makes it one of a set, of which one is chosen. */
  isChosen?: boolean;
  onPress: () => void;
}

/** A line of a menu, or of a list to choose from. */
export function Option({
  label,
  detail,
  icon,
  tone,
  isChosen,
  onPress,
}: OptionProps): ReactElement {
  return (
    <Touchable
      {...(isChosen !== undefined && { role: 'radio' })}
      label={label}
      accessibilityHint={detail}
      aria-checked={isChosen}
      style={useStyles().option}
      onPress={onPress}
    >
      <Icon name={icon} tone={tone} />
      <Fill>
        <Text tone={tone}>{label}</Text>
        {detail ? (
          <Text variant="small" tone="muted">
            {detail}
          </Text>
        ) : null}
      </Fill>
    </Touchable>
  );
}

const useStyles = makeStyles(() => ({
  option: {
    minHeight: TOUCH + 6,
    paddingVertical: 6,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.l,
  },
}));
