import type { ReactElement } from 'react';
import { Card } from '@/ui/card';
import { Field } from '@/ui/field';
import { Scroll } from '@/ui/screen';
import { Toggle } from '@/ui/toggle';
import { describeOption } from '@/wording/rules';
import { optionsOf } from '@/yard/rules';
import { setOthersStay } from './targeting-prompt';
import type { SetupDraft } from './use-setup-draft';

interface SetupOptionsProps {
  draft: SetupDraft;
  hasSteps: boolean;
  nameError: string | null;
}

export function SetupOptions({ draft, hasSteps, nameError }: SetupOptionsProps): ReactElement {
  return (
    <Scroll>
      <Card>
        <Field
          label="Plan name"
          value={draft.setup.name}
          error={nameError}
          onChangeText={(name) => draft.change({ name })}
        />
        {optionsOf(draft.job, hasSteps).map((option) => (
          <Toggle
            key={option.key}
            {...describeOption(option)}
            disabled={option.fixedBy !== undefined}
            value={option.isOn}
            onChange={(isOn) => draft.change({ [option.key]: isOn })}
          />
        ))}
        <Toggle
          label="Others stay"
          hint="Each car with no target must end on the track where it starts."
          value={draft.setup.othersStay}
          onChange={(isOn) => setOthersStay(draft, isOn)}
        />
      </Card>
    </Scroll>
  );
}
