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

export interface Focus {
  form: Form;
  wanted: Wanted | undefined;
  /** Also takes a field that the next render will add. */
  goTo(key: string): void;
  /** Marks the fields that need mending, and goes to the first. False when there are none. */
  refuse(keys: readonly string[]): boolean;
}

/** Moves the focus between fields. */
export function useForm(
  order: () => readonly string[],

  firstKey?: string,
): Focus {
  const [refused, setRefused] = useState<ReadonlySet<string>>(new Set());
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
      refused,
      register: (key, input) => void (input ? inputs.set(key, input) : inputs.delete(key)),
      focusAfter(key) {
        const keys = latestOrder.current();
        const next = keys[keys.indexOf(key) + 1];
        if (next) setWanted({ key: next, isNext: true });
        else inputs.get(key)?.blur();
      },
    }),
    [inputs, refused],
  );
  const goTo = (key: string): void => setWanted({ key });
  function refuse(keys: readonly string[]): boolean {
    if (keys[0] === undefined) return false;
    setRefused(new Set(keys));
    goTo(keys[0]);
    return true;
  }
  return { form, wanted, goTo, refuse };
}
