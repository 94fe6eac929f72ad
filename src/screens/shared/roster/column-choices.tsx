import type { ReactElement } from 'react';
import type { Columns } from '@/transfer/roster/columns';
import type { Roster } from '@/transfer/roster/roster';
import { Card, Grid } from '@/ui/card';
import { Select } from '@/ui/select';
import { Heading, Text } from '@/ui/text';
import { MeasureChoice } from '../measure-choice';
import type { Preview } from './use-preview';

const ROLES: { role: keyof Columns; label: string; isOptional?: boolean }[] = [
  { role: 'label', label: 'Label or road' },
  { role: 'number', label: 'Number', isOptional: true },
  { role: 'length', label: 'Length' },
  { role: 'clearance', label: 'Clearance', isOptional: true },
];

function columnOptions({ rows, shape, notCars }: Roster) {
  const samples = rows.filter(({ number }) => !notCars.has(number)).slice(0, 3);
  const width = Math.max(...rows.map(({ cells }) => cells.length));
  return Array.from({ length: width }, (_, index) => ({
    value: index as number | null,
    label: shape.header?.cells[index]?.slice(0, 30) || `Column ${index + 1}`,
    detail: samples.flatMap(({ cells }) => cells[index]?.slice(0, 20) || []).join(' · '),
  }));
}

function adviceFor({ shape }: Roster): string {
  if (shape.isJmri) {
    return 'This looks like JMRI’s roster, which names no unit or scale. In feet or metres, each car gets JMRI’s coupler allowance as clearance.';
  }
  return shape.header
    ? 'Read from the headings. Change any that is wrong.'
    : 'No headings were recognised, so these are a guess. Check them, and the unit.';
}

export function ColumnChoices({ preview }: { preview: Preview }): ReactElement {
  const { roster, choices, choose, rows } = preview;
  const options = columnOptions(roster);
  // A cell such as "40 ft" needs a scale whatever the unit of its column.
  const hasPrototype = rows.some(({ text }) =>
    /\d\s*(ft|feet|m|['’′])(?![a-z'])/i.test(text.length),
  );
  return (
    <Card>
      <Heading>Columns</Heading>
      <Text variant="small" tone="muted">
        {adviceFor(roster)}
      </Text>
      <Grid>
        {ROLES.map(({ role, label, isOptional }) => (
          <Select
            key={role}
            label={label}
            options={isOptional ? [{ value: null, label: 'None' }, ...options] : options}
            value={choices.columns[role]}
            onChange={(index) => choose({ columns: { ...choices.columns, [role]: index } })}
          />
        ))}
      </Grid>
      <MeasureChoice
        units={['cm', 'mm', 'in', 'ft', 'm']}
        value={choices}
        needsScale={hasPrototype || roster.shape.isJmri}
        onChange={choose}
      />
    </Card>
  );
}
