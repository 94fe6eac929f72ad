import type { ReactElement } from 'react';
import { Column } from '@/ui/screen';
import { Text } from '@/ui/text';
import { makeStyles, RADIUS, SPACE } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';
import { carLabel, listOf, titleOfTrack } from '@/wording/names';
import { countOf } from '@/wording/numbers';
import { withoutLoco, type Layout } from '@/yard/layout';
import { turnedAsSeen } from '@/yard/setup/placing';
import type { Departure } from '@/yard/setup/trains';
import { TrainPicture } from './train-picture';

const MOST_NAMED = 3;
const MOST_SHOWN = 14;

interface AwayTrainProps {
  layout: Layout;
  train: Departure;
  isChosen: boolean;
  onPress: () => void;
}

/** A train that has left, to be brought back whole. */
export function AwayTrain({ layout, train, isChosen, onPress }: AwayTrainProps): ReactElement {
  const styles = useStyles();
  const carIds = turnedAsSeen(layout, train.carIds);
  const labels = withoutLoco(carIds).map((id) => carLabel(layout, id));
  const title = `${countOf(labels.length, 'car')} that left ${titleOfTrack(train.trackName)}`;
  return (
    <Column>
      <Touchable
        role="checkbox"
        label={`${title}: ${listOf(labels, MOST_NAMED)}`}
        aria-checked={isChosen}
        style={[styles.train, isChosen && styles.chosen]}
        onPress={onPress}
      >
        <Text variant="strong">{title}</Text>
        <TrainPicture layout={layout} carIds={carIds.slice(0, MOST_SHOWN)} />
      </Touchable>
    </Column>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  train: {
    gap: SPACE.xs,
    marginBottom: SPACE.xs,
    paddingVertical: SPACE.s,
    paddingHorizontal: SPACE.m,
    borderRadius: RADIUS.control,
    backgroundColor: colors.surface,
  },
  chosen: { backgroundColor: colors.cautionWash },
}));
