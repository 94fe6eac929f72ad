import { useEffect, useRef, useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import type { ScrollViewInstance } from 'react-native';
import { Button } from '@/ui/button';
import { Text } from '@/ui/text';
import { SPACE, useTheme } from '@/ui/theme';
import { cm } from '@/wording/numbers';
import { HOW_TO_DRIVE } from '@/wording/track-plan/driving';
import { lengthOfCars, LOCO, type CarId, type Side } from '@/yard/layout';
import type { Target } from '@/yard/target';
import { TrainPicture, type PartingProps } from './train-picture';
import { slotsOf } from './train-slots';

/** Of a longer train, the rest is behind a button at either end. */
const MOST_SHOWN = 21;

interface TrainStripProps extends PartingProps {
  targets: readonly Target[];
  /** From left to right as stored, with the `LOCO` among them. */
  vehicles: readonly CarId[];
  /** The vehicle to keep in view. */
  focus: CarId;
}

/** The train, large and under the thumb, with its couplings to tap. Its height never changes. */
export function TrainStrip({
  targets,
  vehicles,
  focus,
  ...parting
}: TrainStripProps): ReactElement {
  const { layout, stays, canLeave } = parting;
  const seen = layout.isFlipped ? [...vehicles].reverse() : vehicles;
  const train = `${focus} ${vehicles.join()}`;
  const [paged, setPaged] = useState<{ train: string; to: CarId }>();
  const middle = seen.indexOf(paged?.train === train ? paged.to : focus);
  const first = Math.max(0, Math.min(middle - (MOST_SHOWN - 1) / 2, seen.length - MOST_SHOWN));
  const shown = seen.slice(first, first + MOST_SHOWN);
  const [room, setRoom] = useState(useWindowDimensions().width - 2 * SPACE.m);
  const slots = slotsOf(layout, targets, shown, room, useTheme());

  const scroller = useRef<ScrollViewInstance>(null);
  const { left, width } = slots[middle - first]!;
  const offset = Math.max(0, left + (width - room) / 2);
  useEffect(() => {
    scroller.current?.scrollTo({ x: offset, animated: false });
  }, [offset, first, train]);

  const staying = stays.flatMap(({ carIds }) => carIds);
  const length = lengthOfCars(layout, vehicles) - lengthOfCars(layout, staying);
  const canPart =
    (canLeave.left && vehicles[0] !== LOCO) ||
    (canLeave.right && vehicles[vehicles.length - 1] !== LOCO);
  const pageButton = (count: number, to: CarId, side: Side): ReactElement | false =>
    count > 0 && (
      <Button
        label={`+${count}`}
        name={`+${count} on the ${side}`}
        kind="quiet"
        onPress={() => setPaged({ train, to })}
      />
    );

  return (
    <View role="group" aria-label="Train" style={styles.strip}>
      <Text variant="bar" tone="muted" numberOfLines={1}>
        <Text variant="barStrong">{`Train ${cm(length)}`}</Text>
        {` · ${canPart && stays.length === 0 ? 'Tap a track or a coupling' : HOW_TO_DRIVE}`}
      </Text>
      <ScrollView
        ref={scroller}
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.train}
        // A screen that is hidden behind another reports no size.
        onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout.width || room)}
      >
        {pageButton(first, shown[0]!, 'left')}
        <TrainPicture {...parting} slots={slots} locoIndex={seen.indexOf(LOCO) - first} />
        {pageButton(seen.length - first - shown.length, shown[shown.length - 1]!, 'right')}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { gap: SPACE.xs },
  train: { flexGrow: 1, justifyContent: 'center' },
});
