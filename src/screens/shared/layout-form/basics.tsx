import type { ReactElement } from 'react';
import type { Draft } from './draft';
import { FormField, LengthField } from './form-field';

export type Basics = Pick<Draft, 'name' | 'loco' | 'lead'>;

interface BasicFieldsProps {
  value: Basics;
  errors: ReadonlyMap<string, string>;
  onChange: (change: Partial<Basics>) => void;
}

/** What every layout needs, and no roster or JMRI file has. */
export const BasicFields = ({ value, errors, onChange }: BasicFieldsProps): ReactElement => (
  <>
    <FormField
      name="name"
      label="Layout name"
      value={value.name}
      error={errors.get('name')}
      onChangeText={(name) => onChange({ name })}
    />
    <LengthField
      name="loco"
      label="Locomotive length"
      value={value.loco}
      error={errors.get('loco')}
      onChangeText={(loco) => onChange({ loco })}
    />
    <LengthField
      name="lead"
      label="Lead length"
      hint="The track that the locomotive pulls cars onto."
      value={value.lead}
      error={errors.get('lead')}
      onChangeText={(lead) => onChange({ lead })}
    />
  </>
);
