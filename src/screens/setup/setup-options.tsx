import type { ReactElement } from 'react';
import type { SetupChanges } from '@/records/plan';
import { Card } from '@/ui/card';
import { Field } from '@/ui/field';
import { Scroll } from '@/ui/screen';
import { Toggle } from '@/ui/toggle';
import { describeOption } from '@/wording/rules';
import type { Layout } from '@/yard/layout';
import type { Plan } from '@/yard/plan';
import { optionsOf } from '@/yard/rules';

interface SetupOptionsProps {
  layout: Layout;
  draft: Plan;
  nameError: string | null;
  onChange: (change: SetupChanges) => void;
}

export function SetupOptions({
  layout,
  draft,
  nameError,
  onChange,
}: SetupOptionsProps): ReactElement {
  const options = optionsOf({ layout, rules: draft, state: draft.start }, draft.moves.length > 0);
  return (
    <Scroll>
      <Card>
        <Field
          label="Plan name"
          value={draft.name}
          error={nameError}
          onChangeText={(name) => onChange({ name })}
        />
        {options.map((option) => (
          <Toggle
            key={option.key}
            {...describeOption(option)}
            disabled={option.fixedBy !== undefined}
            value={option.isOn}
            onChange={(isOn) => onChange({ [option.key]: isOn })}
          />
        ))}
      </Card>
    </Scroll>
  );
}
