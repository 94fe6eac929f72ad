import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Banner } from '@/ui/notice';
import { SPACE } from '@/ui/theme';
import { parseLength } from '@/yard/length';
import type { Draft } from './draft';
import { FormField, LengthField, useNameAndLength } from './form-field';
import { useHasPaused } from './use-pause';

export type Basics = Pick<Draft, 'name' | 'loco' | 'lead'>;

interface BasicFieldsProps {
  value: Basics;
  errors: ReadonlyMap<string, string>;
  onChange: (change: Partial<Basics>) => void;
}

/** Measurements that can be saved, but are most likely a slip. */
export function warningOn({ loco, lead = '' }: Basics): string | null {
  const [locoLength, leadLength] = [parseLength(loco), parseLength(lead)];
  return locoLength.ok && leadLength.ok && locoLength.value >= leadLength.value
    ? 'The locomotive leaves no room on the lead. No car can move in a plan that counts it there.'
    : null;
}

function LeadWarning(basics: Basics): ReactElement | null {
  const warning = warningOn(basics);
  const hasPaused = useHasPaused(`${basics.loco} ${basics.lead}`, warning !== null);
  return warning && hasPaused ? <Banner mood="caution" title={warning} /> : null;
}

/** What every layout needs, and no roster or JMRI file has. */
export function BasicFields({ value, errors, onChange }: BasicFieldsProps): ReactElement {
  const styles = useNameAndLength();
  // With no lead the two share a line, which leaves the drawing more room.
  const isPair = value.lead === undefined;
  return (
    <View style={isPair ? styles.line : { gap: SPACE.s }}>
      <FormField
        name="name"
        label="Layout name"
        style={isPair && styles.name}
        value={value.name}
        error={errors.get('name')}
        onChangeText={(name) => onChange({ name })}
      />
      <LengthField
        name="loco"
        label="Locomotive length"
        isCompact={isPair}
        style={isPair && styles.length}
        value={value.loco}
        error={errors.get('loco')}
        onChangeText={(loco) => onChange({ loco })}
      />
      {value.lead !== undefined && (
        <LengthField
          name="lead"
          label="Lead length"
          hint="The track that the locomotive pulls cars onto."
          value={value.lead}
          error={errors.get('lead')}
          onChangeText={(lead) => onChange({ lead })}
        />
      )}
      <LeadWarning {...value} />
    </View>
  );
}
