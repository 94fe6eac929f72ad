import type { ReactElement } from 'react';
import { View } from 'react-native';
import { fieldKey, type Draft } from '@/parts/layout-form/draft';
import { FormField, LengthField } from '@/parts/layout-form/form-field';
import { Section } from '@/parts/layout-form/form-scroll';
import { Pages } from '@/parts/layout-form/pages';
import type { Wanted } from '@/parts/layout-form/use-form';
import type { JmriYard } from '@/transfer/jmri/yard';
import { Card, Fill, Row } from '@/ui/card';
import { Banner } from '@/ui/notice';
import { Text } from '@/ui/text';
import { carMeasurements, listOf } from '@/wording/names';
import { cm, countOf } from '@/wording/numbers';
import { LIMITS } from '@/yard/limits';
import { carsOn } from '@/yard/state';
import { typedKey } from './jmri-draft';

const MOST_NOTES = 12;

interface JmriPreviewProps {
  yard: JmriYard;
  draft: Draft;
  errors: ReadonlyMap<string, string>;
  wanted: Wanted | undefined;
  onType: (key: string, text: string) => void;
}

/** "14 cars: 16.1 cm + 1.1 cm clearance", once for each size. */
function carSizes({ cars }: JmriYard): string[] {
  const counts = new Map<string, number>();
  for (const size of cars.map(carMeasurements)) counts.set(size, (counts.get(size) ?? 0) + 1);
  return [...counts].map(([size, count]) => `${countOf(count, 'car')}: ${size}`);
}

export function JmriPreview(props: JmriPreviewProps): ReactElement {
  const { yard, draft, errors, wanted, onType } = props;
  const labels = new Map(draft.cars.map(({ id, label }) => [id, label]));
  const field = (id: string, part: 'length' | 'label', name: string, value = '') => ({
    name: fieldKey(id, part),
    value,
    error: errors.get(fieldKey(id, part)),
    onChangeText: (text: string) => onType(typedKey(part, name), text),
  });
  const shortened = yard.cars.filter(({ fullName }) => fullName);
  const hidden = yard.notes.length - MOST_NOTES;
  const notes = [
    ...yard.notes.slice(0, MOST_NOTES),
    ...(hidden > 0 ? [`And ${hidden} more.`] : []),
  ];
  return (
    <>
      <Banner
        mood="caution"
        title="Check the order on each track"
        detail={`${yard.isDated ? 'The cars that arrived last are put nearest the lead.' : 'JMRI does not record it.'} Plan setup opens next, where you can put the cars as they stand.`}
      />
      {notes.length > 0 && <Banner title="Changed on the way" detail={notes.join('\n')} />}
      <Card>
        <Section
          title={countOf(yard.tracks.length, 'track')}
          advice={
            yard.tracks.some(({ length }) => length === null)
              ? 'JMRI’s car CSV gives no track lengths. Type them, or add OperationsLocationRoster.xml.'
              : 'Each is taken to be connected to the lead.'
          }
        />
        {yard.tracks.map(({ id, name, length }, index) => (
          <View key={id}>
            {length === null ? (
              <LengthField
                label={`${name} length`}
                {...field(id, 'length', name, draft.tracks[index]?.length)}
              />
            ) : (
              <Row aria-label={`${name}, ${cm(length)}`} role="group" accessible>
                <Fill>
                  <Text variant="strong">{name}</Text>
                </Fill>
                <Text>{cm(length)}</Text>
              </Row>
            )}
            <Text variant="small" tone="muted">
              {listOf(carsOn(yard.start, id).map((carId) => labels.get(carId)!)) || 'Empty'}
            </Text>
          </View>
        ))}
      </Card>
      <Card>
        <Section
          title={countOf(yard.cars.length, 'car')}
          advice={`Clearance is JMRI’s coupler allowance. Their destinations here give ${countOf(yard.targets.length, 'target')}.`}
        />
        {yard.cars.length > 0 && <Text>{carSizes(yard).join('\n')}</Text>}
        <Pages
          noun="Long labels"
          items={shortened}
          wanted={wanted}
          renderRow={({ id, fullName }) => (
            <FormField
              key={id}
              label={`Short label for ${fullName}`}
              hint={`A label has ${LIMITS.carLabel} characters at most.`}
              {...field(id, 'label', fullName!, labels.get(id))}
            />
          )}
        />
      </Card>
    </>
  );
}
