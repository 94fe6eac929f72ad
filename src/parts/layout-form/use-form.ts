import { useEffect, useMemo, useRef, useState } from 'react';
import { Platform, type TextInputInstance } from 'react-native';
import type { Form } from './form-field';

/** The field last asked for. It is a new object each time. */
export interface Wanted {
  key: string;
  /** It comes next after the field that had the focus, so the form need not jump to it. */
  isNext?: boolean;
}

function focusOn(input: TextInputInstance | undefined, { isNext }: Wanted): void {
  input?.focus();
  // A browser scrolls no further than the field's edge, which leaves its error behind the footer.
  if (Platform.OS === 'web' && !isNext)
    (input as unknown as Element | undefined)?.scrollIntoView({ block: 'center' });
}

/** Moves the focus between fields. `goTo` also takes a field that the next render will add. */
export function useForm(
  order: () => readonly string[],
  isChecked: boolean,
  firstKey?: string,
): { form: Form; wanted: Wanted | undefined; goTo(key: string): void } {
  const [inputs] = useState(() => new Map<string, TextInputInstance>());
  const [wanted, setWanted] = useState<Wanted | undefined>(
    firstKey ? { key: firstKey } : undefined,
  );
  const latestOrder = useRef(order);
  useEffect(() => {
    latestOrder.current = order;
  }, [order]);
  useEffect(() => wanted && focusOn(inputs.get(wanted.key), wanted), [wanted, inputs]);
  const form = useMemo(
    (): Form => ({
      isChecked,
      register: (key, input) => void (input ? inputs.set(key, input) : inputs.delete(key)),
      focusAfter(key) {
        const keys = latestOrder.current();
        const next = keys[keys.indexOf(key) + 1];
        if (next) setWanted({ key: next, isNext: true });
        else inputs.get(key)?.blur();
      },
    }),
    [inputs, isChecked],
  );
  return { form, wanted, goTo: (key) => setWanted({ key }) };
}
