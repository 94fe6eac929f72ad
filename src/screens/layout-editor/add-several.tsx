import { useState, type ReactElement } from 'react';
import { Button } from '@/ui/button';
import { Dialog } from '@/ui/dialog';
import { Field } from '@/ui/field';

interface AddSeveralProps {
  /** How many more cars the layout can hold. */
  room: number;
  onAdd: (count: number) => void;
  onClose: () => void;
}

export function AddSeveral({ room, onAdd, onClose }: AddSeveralProps): ReactElement {
  const [text, setText] = useState('5');
  const count = /^\d+$/.test(text.trim()) ? Number(text) : 0;
  const isValid = count >= 1 && count <= room;
  function add(): void {
    if (!isValid) return;
    onAdd(count);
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
    </Dialog>
  );
}
