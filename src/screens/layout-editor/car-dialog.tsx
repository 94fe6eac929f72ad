import type { ReactElement } from 'react';
import { LooksPicker } from '@/parts/car-looks/looks-picker';
import { Button } from '@/ui/button';
import { Dialog } from '@/ui/dialog';
import { Field } from '@/ui/field';
import { isolated } from '@/wording/names';
import { TRAITS } from '@/yard/car-looks';
import { useFieldError, useRow, type RowProps } from './use-rows';

/** One car's kind, colour and note. Each change goes straight into the draft. */
export function CarDialog({ onClose, ...row }: RowProps & { onClose(): void }): ReactElement {
  const { item: car, change } = useRow(row, 'cars');
  const noteError = useFieldError(row.store, row.id, 'note');
  // Without the note, so that typing it draws no picture again.
  const looks = { kind: car.kind, colour: car.colour };
  return (
    <Dialog
      title={isolated(car.label.trim()) || 'New car'}
      onClose={onClose}
      actions={<Button label="Done" kind="primary" grow={1} onPress={onClose} />}
    >
      <Field
        label="Note"
        placeholder="Such as: loose coupler"
        enterKeyHint="done"
        autoCorrect
        value={car.note ?? ''}
        error={noteError}
        onChangeText={(note) => change({ note: note || undefined })}
      />
      {TRAITS.map((trait) => (
        <LooksPicker key={trait} trait={trait} looks={looks} onChange={change} />
      ))}
    </Dialog>
  );
}
