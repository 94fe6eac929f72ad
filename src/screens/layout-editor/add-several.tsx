import { useState, type ReactElement } from 'react';
import { LooksPicker } from '@/parts/car-looks/looks-picker';
import { Button } from '@/ui/button';
import { Dialog } from '@/ui/dialog';
import { Field } from '@/ui/field';
import { TRAITS, type CarLooks } from '@/yard/car-looks';

interface AddSeveralProps {
  /** How many more cars the layout can hold. */
  room: number;
  /** The last car's, which the new ones take unless others are picked. */
  like: CarLooks;
  onAdd: (count: number, looks: CarLooks) => void;
  onClose: () => void;
}

export function AddSeveral({ room, like, onAdd, onClose }: AddSeveralProps): ReactElement {
  const [text, setText] = useState('5');
  const [looks, setLooks] = useState<CarLooks>({ kind: like.kind, colour: like.colour });
  const count = /^\d+$/.test(text.trim()) ? Number(text) : 0;
  const isValid = count >= 1 && count <= room;
  function add(): void {
    if (!isValid) return;
    onAdd(count, looks);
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
