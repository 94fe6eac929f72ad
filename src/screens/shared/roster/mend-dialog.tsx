import { useState, type ReactElement } from 'react';
import type { CarText, PreviewRow } from '@/transfer/roster/preview';
import { Button } from '@/ui/button';
import { Dialog } from '@/ui/dialog';
import { Field } from '@/ui/field';
import { Text } from '@/ui/text';
import type { Preview } from './use-preview';

const FIELDS: { name: keyof CarText; label: string }[] = [
  { name: 'label', label: 'Car label' },
  { name: 'length', label: 'Car length' },
  { name: 'clearance', label: 'Car clearance' },
];

interface MendProps {
  preview: Preview;
  item: PreviewRow;
  onClose: () => void;
}

export function MendDialog({ preview, item, onClose }: MendProps): ReactElement {
  const { choices, choose } = preview;
  const { number, cells } = item.row;
  const [text, setText] = useState(item.text);
  function keep(): void {
    const leftOut = new Set(choices.leftOut);
    leftOut.delete(number);
    choose({ leftOut, mended: new Map(choices.mended).set(number, text) });
    onClose();
  }
  function leaveOut(): void {
    choose({ leftOut: new Set(choices.leftOut).add(number) });
    onClose();
  }
  const actions = (
    <>
      <Button label="Leave out" grow={1} onPress={leaveOut} />
      <Button label="Use this row" kind="primary" grow={1} onPress={keep} />
    </>
  );
  return (
    <Dialog title={`Row ${number}`} onClose={onClose} actions={actions}>
      <Text variant="small" tone="muted" numberOfLines={4}>
        In the file: {cells.join(' | ').slice(0, 300)}
      </Text>
      {FIELDS.map(({ name, label }) => (
        <Field
          key={name}
          label={label}
          unit={name === 'length' ? (choices.unit ?? undefined) : undefined}
          value={text[name]}
          error={text[name] === item.text[name] ? item.faults[name] : null}
          onChangeText={(typed) => setText({ ...text, [name]: typed })}
          onSubmitEditing={keep}
        />
      ))}
    </Dialog>
  );
}
