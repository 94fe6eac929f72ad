import { useState, type ReactElement } from 'react';
import { Button } from '@/ui/button';
import { Column } from '@/ui/screen';
import { Text } from '@/ui/text';
import { makeStyles, RADIUS, SPACE } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';
import { carLabel, listOf, titleOfTrack } from '@/wording/names';
import { countOf } from '@/wording/numbers';
import { withoutLoco, turnedAsSeen, type CarId, type Layout } from '@/yard/layout';
import type { Departure } from '@/yard/setup/trains';
import { TrainPicture } from './train-picture';

const TRAINS_AT_A_TIME = 3;
const MOST_NAMED = 3;
const MOST_SHOWN = 14;

interface AwayTrainsProps {
  layout: Layout;
  trains: readonly Departure[];
  isChosen: (carIds: readonly CarId[]) => boolean;
  /** From left to right, as they are seen. */
  onToggle: (carIds: readonly CarId[]) => void;
}

/** The trains that have left, to be brought back whole. The older ones wait behind a button. */
export function AwayTrains({ trains, ...props }: AwayTrainsProps): ReactElement {
  const [shownCount, setShownCount] = useState(TRAINS_AT_A_TIME);
  return (
    <Column>
      {trains.slice(0, shownCount).map((train) => (
        <AwayTrain key={withoutLoco(train.carIds)[0]} train={train} {...props} />
      ))}
      {trains.length > shownCount && (
        <Button
          label="Earlier trains"
          icon="expand"
          kind="quiet"
          onPress={() => setShownCount(2 * shownCount)}
        />
      )}
    </Column>
  );
}

function AwayTrain(props: Omit<AwayTrainsProps, 'trains'> & { train: Departure }): ReactElement {
  const { layout, train, isChosen, onToggle } = props;
  const styles = useStyles();
  const carIds = turnedAsSeen(layout, train.carIds);
  const labels = withoutLoco(carIds).map((id) => carLabel(layout, id));
  const title = `${countOf(labels.length, 'car')} that left ${titleOfTrack(train.trackName)}`;
  return (
    <Touchable
      role="checkbox"
      label={`${title}: ${listOf(labels, MOST_NAMED)}`}
      aria-checked={isChosen(carIds)}
      style={[styles.train, isChosen(carIds) && styles.chosen]}
      onPress={() => onToggle(carIds)}
    >
      <Text variant="strong">{title}</Text>
      <TrainPicture layout={layout} carIds={carIds.slice(0, MOST_SHOWN)} />
    </Touchable>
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
