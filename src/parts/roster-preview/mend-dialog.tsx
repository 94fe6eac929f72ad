import { useState, type ReactElement } from 'react';
import { LooksFields } from '@/parts/car-looks/looks-fields';
import type { Mend } from '@/transfer/roster/answers';
import type { CarText, PreviewRow } from '@/transfer/roster/preview';
import type { Settled } from '@/transfer/roster/settle';
import { Button } from '@/ui/button';
import { confirmDiscard } from '@/ui/confirm';
import { Dialog } from '@/ui/dialog';
import { Field } from '@/ui/field';
import { Text } from '@/ui/text';
import type { CarLooks } from '@/yard/car-looks';
import { parseAmount } from '@/yard/convert';
import type { Preview } from './use-preview';

const FIELDS: Record<Settled['subject'], Partial<CarText>> = {
  car: { label: 'Car label', length: 'Car length', clearance: 'Car clearance' },
  track: { label: 'Track name', length: 'Track length' },
};

interface MendProps {
  preview: Preview;
  settled: Settled;
  item: PreviewRow;
  onClose: () => void;
}

export function MendDialog({ preview, settled, item, onClose }: MendProps): ReactElement {
  const { answers, answer } = preview;
  const { number, cells } = item.row;
  const [typed, setTyped] = useState<Partial<CarText>>({});
  const [chosen, setChosen] = useState<Pick<Mend, 'kind' | 'colour' | 'note'>>({});
  const looks = { ...item.looks, ...chosen };
  function choose(change: CarLooks): void {
    const choices = Object.entries(change).map(([trait, value]) => [trait, value ?? null]);
    setChosen((old) => ({ ...old, ...Object.fromEntries(choices) }));
  }
  const unitOf = (name: keyof CarText): string | undefined =>
    name === 'label' ? undefined : (settled.units[name] ?? 'cm').replace('prototype ', '');
  function mend(change: Mend): void {
    answer({ mends: { ...answers.mends, [number]: { ...answers.mends?.[number], ...change } } });
    onClose();
  }
  /** A number keeps the unit that it was typed in, whatever becomes of the columns. */
  function keep(): void {
    const changes = (Object.entries(typed) as [keyof CarText, string][]).map(([name, text]) => {
      const isBare = name !== 'label' && parseAmount(text) && !parseAmount(text)?.unit;
      return [name, isBare ? `${text.trim()} ${unitOf(name)}` : text.trim()];
    });
    mend({ ...Object.fromEntries(changes), ...chosen, isLeftOut: false });
  }
  async function close(): Promise<void> {
    if (Object.keys({ ...typed, ...chosen }).length === 0 || (await confirmDiscard())) onClose();
  }
  const actions = (
    <>
      <Button label="Leave out" grow={1} onPress={() => mend({ isLeftOut: true })} />
      <Button label="Use this row" kind="primary" grow={1} onPress={keep} />
    </>
  );
  return (
    <Dialog title={`Row ${number}`} onClose={() => void close()} actions={actions}>
      <Text variant="small" tone="muted" numberOfLines={4}>
        In the file: {cells.join(' | ').slice(0, 300)}
      </Text>
      {(Object.entries(FIELDS[settled.subject]) as [keyof CarText, string][]).map(
        ([name, label]) => {
          const value = typed[name] ?? item.text[name];
          return (
            <Field
              key={name}
              label={label}
              unit={parseAmount(value)?.unit ? undefined : unitOf(name)}
              value={value}
              error={item.fate === 'bad' && !(name in typed) ? item.faults[name] : null}
              onChangeText={(text) => setTyped({ ...typed, [name]: text })}
              onSubmitEditing={keep}
            />
          );
        },
      )}
      {settled.subject === 'car' && (
        <LooksFields
          kind={looks.kind ?? undefined}
          colour={looks.colour ?? undefined}
          note={looks.note}
          onNote={(note) => setChosen((old) => ({ ...old, note }))}
          onLooks={choose}
        />
      )}
    </Dialog>
  );
}
