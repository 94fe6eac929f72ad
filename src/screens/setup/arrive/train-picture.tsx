import type { ReactElement } from 'react';
import { View } from 'react-native';
import { CarPicture } from '@/board/car-picture';
import { Text } from '@/ui/text';
import { makeStyles } from '@/ui/theme';
import { isolated } from '@/wording/names';
import { shortLabelsOf } from '@/wording/short-labels';
import { carOf, type CarId, type Layout } from '@/yard/layout';

export const CAR_WIDTH = 38;

interface TrainPictureProps {
  layout: Layout;
  /** From left to right, as they are seen. */
  carIds: readonly CarId[];
  faded?: readonly CarId[];
}

/** Cars in a line, each over the end of its label. */
export function TrainPicture({ layout, carIds, faded }: TrainPictureProps): ReactElement {
  const styles = useStyles();
  const endings = shortLabelsOf(layout.cars);
  return (
    <View aria-hidden style={styles.train}>
      {carIds.map((id) => (
        <View key={id} style={styles.car}>
          <View style={faded?.includes(id) && styles.faded}>
            <CarPicture car={carOf(layout, id)} width={CAR_WIDTH} />
          </View>
          <Text variant="bar">{isolated(endings.get(id) ?? ' ')}</Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = makeStyles(() => ({
  train: { flexDirection: 'row', gap: 1, overflow: 'hidden' },
  faded: { opacity: 0.35 },
  car: { alignItems: 'center' },
}));
