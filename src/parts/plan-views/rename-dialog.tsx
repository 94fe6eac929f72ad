import { useState, type ReactElement } from 'react';
import { now } from '@/device/stamp';
import { useLibrary } from '@/storage/hooks';
import { Button } from '@/ui/button';
import { Dialog } from '@/ui/dialog';
import { Field } from '@/ui/field';
import { describeNameFault } from '@/wording/faults';
import { LIMITS } from '@/yard/limits';
import { isAmong, parseName } from '@/yard/names';
import type { Plan } from '@/yard/plan';
import { usePlanNames } from './use-plan-names';

export function RenameDialog({ plan, onClose }: { plan: Plan; onClose: () => void }): ReactElement {
  const library = useLibrary();
  const [text, setText] = useState(plan.name);
  const name = parseName(text, LIMITS.planName, isAmong(usePlanNames(plan.layoutId), plan.name));
  const save = (): void => {
    if (!name.ok) return;
    library.savePlan({ ...plan, name: name.value, updatedAt: now() });
    onClose();
  };
  return (
    <Dialog
      title="Rename plan"
      onClose={onClose}
      actions={<Button label="Save" kind="primary" grow={1} disabled={!name.ok} onPress={save} />}
    >
      <Field
        label="Plan name"
        value={text}
        error={name.ok ? null : describeNameFault(name.fault)}
        onChangeText={setText}
        onSubmitEditing={save}
        autoFocus
        selectTextOnFocus
      />
    </Dialog>
  );
}
