import type { ReactElement } from 'react';
import { scaleName, UNIT_NAMES } from '@/transfer/measure-names';
import { COLUMN_UNITS, type Answers, type Role } from '@/transfer/roster/answers';
import type { Table } from '@/transfer/roster/outcome';
import { firstCells } from '@/transfer/roster/questions';
import { Button } from '@/ui/button';
import { Card, Fill, Grid, Row } from '@/ui/card';
import { Select } from '@/ui/select';
import { Text } from '@/ui/text';
import { TRAIT_NAMES } from '@/wording/cars';
import { listOf } from '@/wording/names';
import { scaleOptions, unitOptions } from './measure-choice';
import type { Preview } from './use-preview';

/** The type has its place beside the lengths that are typed for it. */
const ROLE_NAMES = {
  label: 'Label or road',
  number: 'Number',
  length: 'Length',
  clearance: 'Clearance',
  ...TRAIT_NAMES,
  note: 'Note',
} satisfies Partial<Record<Role, string>>;
const UNIT_LABELS = { length: 'Unit', clearance: 'Clearance unit' };
const SUBJECTS = [
  { value: 'car', label: 'Cars' },
  { value: 'track', label: 'Tracks' },
] as const;

export const columnOptions = ({ roster }: Table) =>
  roster.columns.map(({ index, title, cells }) => ({
    value: index as number | null,
    label: title,
    detail: firstCells(cells),
  }));

/** A line for each thing that is read, such as "Length: Size, inches". */
function summaryOf({ roster, settled }: Table): string {
  const { columns, units, isScaled, scaleOf } = settled;
  const measured = (['length', 'clearance'] as const).flatMap((role) => {
    const [column, unit] = [columns[role], units[role]];
    const unstated = unit && unit !== column?.unit ? `, ${UNIT_NAMES[unit].toLowerCase()}` : '';
    return column ? `${ROLE_NAMES[role]}: ${column.title}${unstated}` : [];
  });
  const looks = (['kind', 'colour', 'note'] as const).flatMap((role) =>
    columns[role] ? `${ROLE_NAMES[role]}: ${columns[role].title}` : [],
  );
  const scales = new Set(isScaled ? roster.body.flatMap((row) => scaleOf(row) ?? []) : []);
  return [
    `Label: ${[columns.label?.title, columns.number?.title].filter(Boolean).join(' + ')}`,
    ...measured,
    ...(scales.size > 0 ? [`Scale: ${listOf([...scales].map(scaleName))}`] : []),
    ...(looks.length > 0 ? [looks.join(' · ')] : []),
  ].join('\n');
}

function Choices({ preview, table }: { preview: Preview; table: Table }): ReactElement {
  const { sheets, answers, answer } = preview;
  const { subject, columns, units, isScaled, scaleOf } = table.settled;
  const options = columnOptions(table);
  const roles = (Object.keys(ROLE_NAMES) as (keyof typeof ROLE_NAMES)[]).filter(
    (role) => subject === 'car' || ['label', 'number', 'length'].includes(role),
  );
  // What is on show stays as it is, but for the one that is changed.
  const shown: Answers = Object.fromEntries(
    roles.flatMap((role) => (columns[role] ? [[role, columns[role].index]] : [])),
  );
  return (
    <Grid>
      {sheets.length > 1 && (
        <Select
          label="Sheet"
          options={sheets.map(({ name }) => ({ value: name, label: name }))}
          value={answers.sheet}
          onChange={(sheet) => answer({ sheet })}
        />
      )}
      {roles.map((role) => (
        <Select
          key={role}
          label={ROLE_NAMES[role]}
          options={role === 'label' ? options : [{ value: null, label: 'None' }, ...options]}
          value={columns[role]?.index ?? null}
          onChange={(index) => answer({ ...shown, [role]: index })}
        />
      ))}
      {(['length', 'clearance'] as const).map((role) => {
        const column = columns[role];
        return (
          column && (
            <Select
              key={role}
              label={UNIT_LABELS[role]}
              options={unitOptions(COLUMN_UNITS)}
              value={units[role] ?? undefined}
              onChange={(unit) => answer({ units: { ...answers.units, [column.index]: unit } })}
            />
          )
        );
      })}
      {isScaled && (
        <Select
          label="Scale"
          options={[...scaleOptions(), { value: 'model' as const, label: scaleName('model') }]}
          value={scaleOf(table.roster.body[0]!)}
          onChange={(scale) => answer({ scale })}
        />
      )}
      <Select
        label="The rows are"
        options={SUBJECTS}
        value={subject}
        onChange={(chosen) => answer({ subject: chosen })}
      />
    </Grid>
  );
}

interface ColumnChoicesProps {
  preview: Preview;
  table: Table;
  isOpen: boolean;
  setOpen: (isOpen: boolean) => void;
}

/** Says which columns are read, and opens to change them. */
export function ColumnChoices({ isOpen, setOpen, ...props }: ColumnChoicesProps): ReactElement {
  const isAsking = props.preview.question !== null;
  if (isAsking && !isOpen) {
    return <Button label="Choose the columns myself" kind="quiet" onPress={() => setOpen(true)} />;
  }
  return (
    <Card>
      <Row>
        <Fill>
          <Text variant="smallStrong" tone="muted">
            Columns
          </Text>
          {!isAsking && <Text variant="small">{summaryOf(props.table)}</Text>}
        </Fill>
        <Button
          label={isOpen ? 'Done' : 'Change'}
          name={isOpen ? 'Done' : 'Change columns'}
          onPress={() => setOpen(!isOpen)}
        />
      </Row>
      {isOpen && <Choices {...props} />}
    </Card>
  );
}
