import type { ReactElement } from 'react';
import { Grid } from '@/ui/card';
import { Select } from '@/ui/select';
import { formatNumber } from '@/wording/numbers';
import { isPrototype, SCALES, type Measure, type Scale, type Unit } from '@/yard/convert';

const UNIT_NAMES: Record<Unit, string> = {
  cm: 'Centimetres',
  mm: 'Millimetres',
  in: 'Inches',
  ft: 'Prototype feet',
  m: 'Prototype metres',
};

export const unitOptions = (units: readonly Unit[]): { value: Unit; label: string }[] =>
  units.map((value) => ({ value, label: UNIT_NAMES[value] }));

export function ScaleSelect(props: {
  value: Scale | null;
  onChange: (scale: Scale) => void;
}): ReactElement {
  const options = (Object.keys(SCALES) as Scale[]).map((value) => ({
    value,
    label: `${value} (1:${formatNumber(SCALES[value])})`,
  }));
  return (
    <Select
      label="Scale"
      options={options}
      value={props.value ?? undefined}
      onChange={props.onChange}
    />
  );
}

interface MeasureChoiceProps {
  units: readonly Unit[];
  value: Measure;
  onChange: (measure: Measure) => void;
  /** Asks for the scale whatever the unit. */
  needsScale?: boolean;
}

export function MeasureChoice(props: MeasureChoiceProps): ReactElement {
  const { units, value, onChange, needsScale } = props;
  const { unit, scale } = value;
  return (
    <Grid>
      <Select
        label="Unit"
        options={unitOptions(units)}
        value={unit ?? undefined}
        onChange={(chosen) => onChange({ unit: chosen, scale })}
      />
      {(needsScale || isPrototype(unit)) && (
        <ScaleSelect value={scale} onChange={(chosen) => onChange({ unit, scale: chosen })} />
      )}
    </Grid>
  );
}
