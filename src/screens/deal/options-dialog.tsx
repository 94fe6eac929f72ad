import type { ReactElement } from 'react';
import type { DealChoices } from '@/puzzles/deal/request';
import { Button } from '@/ui/button';
import { Dialog } from '@/ui/dialog';
import { Toggle } from '@/ui/toggle';
import { describeOption } from '@/wording/rules';
import { optionsOf } from '@/yard/rules';
import type { Yard } from '@/yard/state';

interface OptionsDialogProps {
  /** As the job will start. */
  yard: Yard;
  isShuffled: boolean;
  onChange: (change: Partial<DealChoices>) => void;
  onClose: () => void;
}

export function OptionsDialog({
  yard,
  isShuffled,
  onChange,
  onClose,
}: OptionsDialogProps): ReactElement {
  return (
    <Dialog
      title="Options"
      onClose={onClose}
      actions={<Button label="Done" kind="primary" grow={1} onPress={onClose} />}
    >
      <Toggle
        label="Shuffle the cars first"
        hint="The job gets a short number, which gives the same job to everyone who has this layout."
        value={isShuffled}
        onChange={(isOn) => onChange({ isShuffled: isOn })}
      />
      {optionsOf({ ...yard, targets: [] }, false).map((option) => (
        <Toggle
          key={option.key}
          {...describeOption(option)}
          disabled={option.fixedBy !== undefined}
          value={option.isOn}
          onChange={(isOn) => onChange({ rules: { ...yard.rules, [option.key]: isOn } })}
        />
      ))}
    </Dialog>
  );
}
