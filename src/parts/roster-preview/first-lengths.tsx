import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { NewCar } from '@/transfer/roster/preview';
import { Fill, Row } from '@/ui/card';
import { Text } from '@/ui/text';
import { isolated } from '@/wording/names';
import { cm } from '@/wording/numbers';

const SHOWN = 3;

/** Stands beside Add, so that a wrong unit is seen before it is stored. */
export function FirstLengths({ cars }: { cars: readonly NewCar[] }): ReactElement | null {
  const first = cars.slice(0, SHOWN);
  if (first.length === 0) return null;
  const words = first.map(({ label, length }) => `${isolated(label)}, ${cm(length)}`).join('; ');
  return (
    <View role="group" accessible aria-label={`First lengths: ${words}`} style={{ width: '100%' }}>
      <Text variant="bar" tone="muted" numberOfLines={1} style={{ textAlign: 'center' }}>
        Do the first lengths look right?
      </Text>
      <Row>
        {first.map(({ label, length }, index) => (
          <Fill key={index} style={{ alignItems: 'center' }}>
            <Text variant="bar" numberOfLines={1}>
              {label}
            </Text>
            <Text variant="button" numberOfLines={1}>
              {cm(length)}
            </Text>
          </Fill>
        ))}
      </Row>
    </View>
  );
}
