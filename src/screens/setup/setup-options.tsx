import type { ReactElement } from 'react';
import { Card } from '@/ui/card';
import { Field } from '@/ui/field';
import { Scroll } from '@/ui/screen';
import { Toggle } from '@/ui/toggle';
import { LEAD } from '@/yard/layout';
import type { Plan } from '@/yard/plan';
import { carsOn } from '@/yard/state';
import type { Changes } from './use-setup-draft';

interface SetupOptionsProps {
  draft: Plan;
  nameError: string | null;
  onChange: (change: Changes) => void;
}

export function SetupOptions({ draft, nameError, onChange }: SetupOptionsProps): ReactElement {
  const whyFixed =
    (draft.moves.length > 0 && 'This is fixed once a plan has steps.') ||
    (carsOn(draft.start, LEAD).length > 0 && 'Take the cars off the lead to turn this off.');
  return (
    <Scroll>
      <Card>
        <Field
          label="Plan name"
          value={draft.name}
          error={nameError}
          onChangeText={(name) => onChange({ name })}
        />
        <Toggle
          label="Count the locomotive on the lead"
          hint="Turn this off if the locomotive can stand beyond the length you measured."
          value={draft.countLocoOnLead}
          onChange={(countLocoOnLead) => onChange({ countLocoOnLead })}
        />
        <Toggle
          label="Cars may wait on the lead"
          hint={
            whyFixed ||
            'Pull a long cut and drop it off track by track. Each pull and each push is a step.'
          }
          disabled={whyFixed !== false}
          value={draft.holdOnLead}
          onChange={(holdOnLead) => onChange({ holdOnLead })}
        />
      </Card>
    </Scroll>
  );
}
