import type { ReactElement } from 'react';
import { lengthKey } from '@/transfer/roster/answers';
import type { Table } from '@/transfer/roster/outcome';
import { cellOf } from '@/transfer/roster/settle';
import { Card } from '@/ui/card';
import { Select } from '@/ui/select';
import { Heading, Text } from '@/ui/text';
import { describeLengthFault } from '@/wording/faults';
import { countOf } from '@/wording/numbers';
import { parseLength } from '@/yard/length';
import { fieldKey } from '@/parts/layout-form/draft';
import { FormContext, LengthField } from '@/parts/layout-form/form-field';
import { Pages } from '@/parts/layout-form/pages';
import { useForm } from '@/parts/layout-form/use-form';
import { columnOptions } from './column-choices';
import type { Preview } from './use-preview';

/** The commonest first. */
function typesIn({ unmeasured, settled }: Table): { id: string; name: string; count: number }[] {
  const types = new Map<string, { id: string; name: string; count: number }>();
  for (const row of unmeasured) {
    const name = cellOf(row, settled.columns.type);
    const type = types.get(lengthKey(name)) ?? { id: lengthKey(name), name, count: 0 };
    if (name) types.set(type.id, { ...type, count: type.count + 1 });
  }
  return [...types.values()].sort((a, b) => b.count - a.count);
}

/** For rows with no length: one for all, or one for each type. */
export function TypedLengths({ preview, table }: { preview: Preview; table: Table }): ReactElement {
  const { answers, answer } = preview;
  const { subject, columns } = table.settled;
  const types = typesIn(table);
  const ids = [lengthKey(), ...types.map(({ id }) => id)];
  const { form, wanted } = useForm(() => ids.map((id) => fieldKey(id, 'cm')));
  function field(id: string) {
    const value = answers.lengths?.[id] ?? '';
    const length = parseLength(value);
    return {
      name: fieldKey(id, 'cm'),
      value,
      error: value.trim() && !length.ok ? describeLengthFault(length.fault) : null,
      onChangeText: (text: string) => answer({ lengths: { ...answers.lengths, [id]: text } }),
    };
  }
  const count = countOf(table.unmeasured.length, subject);
  return (
    <FormContext value={form}>
      <Card>
        <Heading variant="title">How long are the {subject}s?</Heading>
        <Text tone="muted">The file gives no length for {count}.</Text>
        <LengthField label="One length for all" {...field(lengthKey())} />
        {table.roster.columns.length > 1 && (
          <Select
            label="Or one for each"
            options={[{ value: null, label: 'No column' }, ...columnOptions(table)]}
            value={columns.type?.index ?? null}
            onChange={(type) => answer({ type })}
          />
        )}
        <Pages
          noun="Types"
          items={types}
          wanted={wanted}
          renderRow={({ id, name, count: size }) => (
            <LengthField
              key={id}
              label={`Length of ${name.slice(0, 60)}`}
              caption={`${name.slice(0, 60)} · ${countOf(size, subject)}`}
              placeholder={answers.lengths?.[lengthKey()]}
              {...field(id)}
            />
          )}
        />
      </Card>
    </FormContext>
  );
}
