import { createContext, use, useState, type ReactElement } from 'react';
import { Platform } from 'react-native';
import { create } from 'zustand';
import { Button, IconButton } from '@/ui/button';
import { Choice } from '@/ui/choice';
import { Dialog } from '@/ui/dialog';
import { Field } from '@/ui/field';
import { Text } from '@/ui/text';
import { describeLengthFault } from '@/wording/faults';
import { cm, formatLength } from '@/wording/numbers';
import { convertTyped, isPrototype, parseAmount, type Scale, type Unit } from '@/yard/convert';
import type { LengthRange } from '@/yard/length';
import { ScaleSelect, unitOptions } from '@/parts/roster-preview/measure-choice';

const UNITS = unitOptions(['in', 'mm', 'ft', 'm']);
const EXAMPLES: Partial<Record<Unit, string>> = { in: '36 1/2', mm: '140', ft: '40', m: '14' };
// A fraction needs a space and a slash, which no number pad has.
const FRACTION_KEYS = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'default';

/** Kept from one field to the next: people measure a whole yard one way. */
const useUnit = create<{ unit?: Unit }>(() => ({}));

/** The layout's scale, which a conversion that uses another replaces. */
export const ScaleContext = createContext<{ scale?: Scale; onScale?(scale: Scale): void }>({});

interface ConvertProps {
  /** What is being measured. */
  of: string;
  /** The fields that the result can go to, the usual one last. */
  fills: readonly { label?: string; range?: LengthRange; onFill: (centimetres: string) => void }[];
}

function ConvertDialog({ of, fills, onClose }: ConvertProps & { onClose(): void }): ReactElement {
  const layout = use(ScaleContext);
  const { unit = layout.scale ? 'ft' : 'in' } = useUnit();
  const [scale, setScale] = useState(layout.scale ?? null);
  const [text, setText] = useState('');
  const typedUnit = parseAmount(text)?.unit;
  const results = fills.map((each) => ({
    ...each,
    length: convertTyped(text, { unit, scale }, each.range),
  }));
  const usual = results[results.length - 1]!;
  const { length } = results.find((result) => result.length.ok) ?? usual;
  function fill(result: typeof usual): void {
    if (!result.length.ok) return;
    if (scale && isPrototype(unit)) layout.onScale?.(scale);
    result.onFill(formatLength(result.length.value));
    onClose();
  }
  const actions = results.map((result, index) => (
    <Button
      key={index}
      label={result.label ?? 'Fill in'}
      kind={result === usual ? 'primary' : 'secondary'}
      grow={1}
      disabled={!result.length.ok}
      onPress={() => fill(result)}
    />
  ));
  return (
    <Dialog title={`Convert: ${of}`} onClose={onClose} actions={actions}>
      <Choice
        label="Unit"
        caption={null}
        options={UNITS}
        value={unit}
        onChange={(chosen) => useUnit.setState({ unit: chosen })}
      />
      {isPrototype(unit) && <ScaleSelect value={scale} onChange={setScale} />}
      <Field
        label="Amount"
        placeholder={`Such as ${EXAMPLES[unit]}`}
        unit={typedUnit ? undefined : unit}
        keyboardType={unit === 'in' ? FRACTION_KEYS : 'decimal-pad'}
        autoFocus
        value={text}
        error={text && !length.ok ? describeLengthFault(length.fault) : null}
        onChangeText={setText}
        onSubmitEditing={() => fill(usual)}
      />
      <Text variant="title" aria-live="polite" tone={length.ok ? 'ink' : 'muted'}>
        {length.ok ? `= ${cm(length.value)}` : '= … cm'}
      </Text>
      {scale && isPrototype(unit) && (
        <Text variant="small" tone={typedUnit ? 'caution' : 'muted'}>
          {`Scaled down to ${scale}. For a length measured on the model, choose Inches or Millimetres.`}
        </Text>
      )}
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
