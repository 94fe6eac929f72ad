import type { ReactElement } from 'react';
import { Field } from '@/ui/field';
import { TRAITS, type CarLooks } from '@/yard/car-looks';
import { LooksPicker } from './looks-picker';

interface LooksFieldsProps extends CarLooks {
  note?: string;
  noteError?: string;
  onNote: (note: string) => void;
  onLooks: (change: CarLooks) => void;
}

/** One car's note, kind and colour. It is made for a dialog. */
export function LooksFields(props: LooksFieldsProps): ReactElement {
  const { kind, colour, note = '', noteError, onNote, onLooks } = props;
  // Without the note, so that typing it draws no picture again.
  const looks = { kind, colour };
  return (
    <>
      <Field
        label="Note"
        placeholder="Such as: loose coupler"
        enterKeyHint="done"
        autoCorrect
        value={note}
        error={noteError}
        onChangeText={onNote}
      />
      {TRAITS.map((trait) => (
        <LooksPicker key={trait} trait={trait} looks={looks} onChange={onLooks} />
      ))}
    </>
  );
}
