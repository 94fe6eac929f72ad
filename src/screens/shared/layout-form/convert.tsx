import { useState, type ReactElement } from 'react';
import { Platform } from 'react-native';
import { create } from 'zustand';
import { Button, IconButton } from '@/ui/button';
import { Choice } from '@/ui/choice';
import { Dialog } from '@/ui/dialog';
import { Field } from '@/ui/field';
import { Text } from '@/ui/text';
import { describeLengthFault } from '@/wording/faults';
import { cm, formatLength } from '@/wording/numbers';
import { convertLength, isPrototype, type Scale, type Unit } from '@/yard/convert';
import { ScaleSelect, unitOptions } from '../measure-choice';

const UNITS = unitOptions(['in', 'mm', 'ft', 'm']);
const EXAMPLES: Partial<Record<Unit, string>> = { in: '36 1/2', mm: '140', ft: '40', m: '14' };
// A fraction needs a space and a slash, which no number pad has.
const FRACTION_KEYS = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'default';

/** Kept from one field to the next: people measure a whole yard one way. */
const useMeasure = create<{ unit: Unit; scale: Scale }>(() => ({ unit: 'in', scale: 'HO' }));

interface ConvertProps {
  /** What is being measured. */
  of: string;
  /** The fields that the result can go to, the usual one last. */
  fills: readonly { label?: string; onFill: (centimetres: string) => void }[];
}

function ConvertDialog({ of, fills, onClose }: ConvertProps & { onClose(): void }): ReactElement {
  const measure = useMeasure();
  const [text, setText] = useState('');
  const length = convertLength(text, measure);
  const usual = fills[fills.length - 1];
  function fill(target = usual): void {
    if (!length.ok) return;
    target?.onFill(formatLength(length.value));
    onClose();
  }
  const actions = fills.map((target, index) => (
    <Button
      key={index}
      label={target.label ?? 'Fill in'}
      kind={target === usual ? 'primary' : 'secondary'}
      grow={1}
      disabled={!length.ok}
      onPress={() => fill(target)}
    />
  ));
  return (
    <Dialog title={`Convert: ${of}`} onClose={onClose} actions={actions}>
      <Choice
        label="Unit"
        caption={null}
        options={UNITS}
        value={measure.unit}
        onChange={(unit) => useMeasure.setState({ unit })}
      />
      {isPrototype(measure.unit) && (
        <ScaleSelect value={measure.scale} onChange={(scale) => useMeasure.setState({ scale })} />
      )}
      <Field
        label="Amount"
        placeholder={`Such as ${EXAMPLES[measure.unit]}`}
        unit={measure.unit}
        keyboardType={measure.unit === 'in' ? FRACTION_KEYS : 'decimal-pad'}
        value={text}
        error={text && !length.ok ? describeLengthFault(length.fault) : null}
        onChangeText={setText}
        onSubmitEditing={() => fill()}
      />
      <Text variant="title" aria-live="polite" tone={length.ok ? 'ink' : 'muted'}>
        {length.ok ? `= ${cm(length.value)}` : '= … cm'}
      </Text>
    </Dialog>
  );
}

export function ConvertButton(props: ConvertProps & { isCompact: boolean }): ReactElement {
  const [isOpen, setOpen] = useState(false);
  const name = `Convert ${props.of}`;
  const open = (): void => setOpen(true);
  return (
    <>
      {props.isCompact ? (
        <IconButton icon="measure" label={name} onPress={open} />
      ) : (
        <Button icon="measure" label="Convert" name={name} kind="quiet" onPress={open} />
      )}
      {isOpen && <ConvertDialog {...props} onClose={() => setOpen(false)} />}
    </>
  );
}
