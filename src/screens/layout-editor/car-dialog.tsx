import type { ReactElement } from 'react';
import { LooksPicker } from '@/parts/car-looks/looks-picker';
import type { CarDraft } from '@/parts/layout-form/draft';
import { Button } from '@/ui/button';
import { Dialog } from '@/ui/dialog';
import { Field } from '@/ui/field';
import { isolated } from '@/wording/names';
import { TRAITS } from '@/yard/car-looks';
import { LIMITS } from '@/yard/limits';

interface CarDialogProps {
  car: CarDraft;
  noteError?: string;
  onChange: (change: Partial<CarDraft>) => void;
  onClose: () => void;
}

/** One car's kind, colour and note. Each change goes straight into the draft. */
export function CarDialog({ car, noteError, onChange, onClose }: CarDialogProps): ReactElement {
  return (
    <Dialog
      title={isolated(car.label.trim()) || 'New car'}
      onClose={onClose}
      actions={<Button label="Done" kind="primary" grow={1} onPress={onClose} />}
    >
      <Field
        label="Note"
        placeholder="Such as: loose coupler"
        hint={`${LIMITS.carNote} characters at most.`}
        enterKeyHint="done"
        autoCorrect
        value={car.note ?? ''}
        error={noteError}
        onChangeText={(note) => onChange({ note: note || undefined })}
      />
      {TRAITS.map((trait) => (
        <LooksPicker key={trait} trait={trait} looks={car} onChange={onChange} />
      ))}
    </Dialog>
  );
}
