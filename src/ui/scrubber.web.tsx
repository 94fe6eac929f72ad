import type { ReactElement } from 'react';
import type { ScrubberProps } from './scrubber';
import { TOUCH, useTheme } from './theme';

/** The browser's own slider, which works by keyboard too. */
export function Scrubber({ label, value, max, onChange }: ScrubberProps): ReactElement {
  return (
    <input
      type="range"
      aria-label={label}
      value={value}
      max={max}
      onChange={(event) => onChange(event.target.valueAsNumber)}
      style={{ flex: 1, minWidth: 0, height: TOUCH, accentColor: useTheme().colors.ink }}
    />
  );
}
