import { useState, type ReactElement } from 'react';
import { LooksPicker } from '@/parts/car-looks/looks-picker';
import type { CarDraft } from '@/parts/layout-form/draft';
import { Button } from '@/ui/button';
import { Dialog } from '@/ui/dialog';
import { Field } from '@/ui/field';
import { TRAITS, type CarLooks } from '@/yard/car-looks';
import { LIMITS } from '@/yard/limits';
import type { DraftStore } from './draft-store';

interface AddSeveralProps {
  store: DraftStore;
  onAdd: (count: number, last: CarDraft, looks: CarLooks) => void;
  onClose: () => void;
}

export function AddSeveral({ store, onAdd, onClose }: AddSeveralProps): ReactElement {
  const [{ cars }] = useState(() => store.getState().draft);
  const last = cars[cars.length - 1]!;
  const room = LIMITS.cars - cars.length;
  const [text, setText] = useState('5');
  const [looks, setLooks] = useState<CarLooks>({ kind: last.kind, colour: last.colour });
  const count = /^\d+$/.test(text.trim()) ? Number(text) : 0;
  const isValid = count >= 1 && count <= room;
  function add(): void {
    if (!isValid) return;
    onAdd(count, last, looks);
    onClose();
  }
  return (
    <Dialog
      title="Add several like this"
      onClose={onClose}
      actions={<Button label="Add" kind="primary" grow={1} disabled={!isValid} onPress={add} />}
    >
      <Field
        label="How many"
        hint="They take the last car's length and clearance, and are numbered on from its label."
        error={isValid ? null : `Enter a whole number from 1 to ${room}`}
        inputMode="numeric"
        selectTextOnFocus
        value={text}
        onChangeText={setText}
        onSubmitEditing={add}
      />
      {TRAITS.map((trait) => (
        <LooksPicker
          key={trait}
          trait={trait}
          looks={looks}
          onChange={(change) => setLooks({ ...looks, ...change })}
        />
      ))}
    </Dialog>
  );
}
