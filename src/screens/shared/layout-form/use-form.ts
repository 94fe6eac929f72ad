import { useEffect, useMemo, useRef, useState } from 'react';
import type { TextInputInstance } from 'react-native';
import type { Form } from './form-field';

/** The field last asked for. It is a new object each time. */
export interface Wanted {
  key: string;
}

/** Moves the focus between fields. `goTo` also takes a field that the next render will add. */
export function useForm(
  order: () => readonly string[],
  isChecked: boolean,
): { form: Form; wanted: Wanted | undefined; goTo(key: string): void } {
  const [inputs] = useState(() => new Map<string, TextInputInstance>());
  const [wanted, setWanted] = useState<Wanted>();
  const latestOrder = useRef(order);
  useEffect(() => {
    latestOrder.current = order;
  }, [order]);
  useEffect(() => wanted && inputs.get(wanted.key)?.focus(), [wanted, inputs]);
  const form = useMemo(
    (): Form => ({
      isChecked,
      register: (key, input) => void (input ? inputs.set(key, input) : inputs.delete(key)),
      focusAfter(key) {
        const keys = latestOrder.current();
        const next = keys[keys.indexOf(key) + 1];
        if (next) setWanted({ key: next });
        else inputs.get(key)?.blur();
      },
    }),
    [inputs, isChecked],
  );
  return { form, wanted, goTo: (key) => setWanted({ key }) };
}
