import { useState, type ReactElement } from 'react';
import { useLibrary, usePlanEntries } from '@/storage/hooks';
import { Button } from '@/ui/button';
import { Menu } from '@/ui/menu';
import { quoted } from '@/wording/names';
import type { SetupDraft } from './use-setup-draft';

/** Offers the start of an earlier plan, so that nobody places thirty cars twice. */
export function CopyStart({ draft }: { draft: SetupDraft }): ReactElement | null {
  const library = useLibrary();
  const entries = usePlanEntries(draft.job.layout.id);
  const [isOpen, setOpen] = useState(false);
  if (entries.length === 0) return null;
  const copy = (id: string): void =>
    void library.loadPlans([id]).then(
      ([plan]) =>
        plan && draft.change({ start: plan.start }, `Cars placed as in ${quoted(plan.name)}`),
      () => draft.refuse('That plan could not be opened'),
    );
  return (
    <>
      <Button label="Copy a start" onPress={() => setOpen(true)} />
      {isOpen && (
        <Menu
          title="Start as an earlier plan does"
          items={entries.map(({ id, name }) => ({
            label: name,
            icon: 'copy',
            onPress: () => copy(id),
          }))}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
