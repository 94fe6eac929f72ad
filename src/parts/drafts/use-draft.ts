import { useState } from 'react';
import type { GenericSchema } from 'valibot';
import { keepDraft, loadDraft } from './drafts';

/** State that survives a restart. Set it to undefined once it is saved or discarded. */
export function useDraft<Draft>(
  key: string,
  schema: GenericSchema<unknown, Draft>,
): [draft: Draft | undefined, setDraft: (draft: Draft | undefined) => void] {
  const [draft, setDraft] = useState(() => loadDraft(key, schema));
  return [
    draft,
    (next) => {
      setDraft(next);
      keepDraft(key, next);
    },
  ];
}
