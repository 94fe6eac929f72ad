import Slider from '@react-native-community/slider';
import type { ReactElement } from 'react';
import { TOUCH, useTheme } from './theme';

export interface ScrubberProps {
  label: string;
  value: number;
  max: number;
  onChange: (value: number) => void;
}

export function Scrubber({ label, value, max, onChange }: ScrubberProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Slider
      accessibilityLabel={label}
      value={value}
      maximumValue={max}
      step={1}
      onValueChange={(next) => next !== value && onChange(next)}
      minimumTrackTintColor={colors.signal}
      maximumTrackTintColor={colors.outline}
      thumbTintColor={colors.signal}
      style={{ flex: 1, height: TOUCH }}
    />
  );
}
