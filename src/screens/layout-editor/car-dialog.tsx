import type { ReactElement } from 'react';
import { LooksFields } from '@/parts/car-looks/looks-fields';
import { Button } from '@/ui/button';
import { Dialog } from '@/ui/dialog';
import { isolated } from '@/wording/names';
import { useFieldError, useRow, type RowProps } from './use-rows';

/** One car's kind, colour and note. Each change goes straight into the draft. */
export function CarDialog({ onClose, ...row }: RowProps & { onClose(): void }): ReactElement {
  const { item: car, change } = useRow(row, 'cars');
  const noteError = useFieldError(row.store, row.id, 'note');
  return (
    <Dialog
      title={isolated(car.label.trim()) || 'New car'}
      onClose={onClose}
      actions={<Button label="Done" kind="primary" grow={1} onPress={onClose} />}
    >
      <LooksFields
        kind={car.kind}
        colour={car.colour}
        note={car.note}
        noteError={noteError}
        onNote={(note) => change({ note: note || undefined })}
        onLooks={change}
      />
    </Dialog>
  );
}
