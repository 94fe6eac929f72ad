import type { ReactElement } from 'react';
import { scaleName, UNIT_NAMES } from '@/transfer/measure-names';
import { Select } from '@/ui/select';
import { SCALES, type Scale } from '@/yard/convert';

export const unitOptions = <Unit extends keyof typeof UNIT_NAMES>(
  units: readonly Unit[],
): { value: Unit; label: string }[] => units.map((value) => ({ value, label: UNIT_NAMES[value] }));

export const scaleOptions = (): { value: Scale; label: string }[] =>
  (Object.keys(SCALES) as Scale[]).map((value) => ({ value, label: scaleName(value) }));

export const ScaleSelect = (props: {
  value: Scale | null;
  onChange: (scale: Scale) => void;
}): ReactElement => (
  <Select
    label="Scale"
    options={scaleOptions()}
    value={props.value ?? undefined}
    onChange={props.onChange}
  />
);
