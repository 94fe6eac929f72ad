import { useRef, type ReactElement } from 'react';
import { ScrollView, View, type ScrollViewInstance } from 'react-native';
import { Text } from '@/ui/text';
import { SPACE } from '@/ui/theme';
import { carLabels } from '@/wording/names';
import { cm } from '@/wording/numbers';
import { describeEnd } from '@/wording/rules';
import { asSeen, withoutLoco, type CarId, type Layout, type TrackId } from '@/yard/layout';
import type { Millimetres } from '@/yard/length';
import { firstEndOf, type Blocked } from '@/yard/rules';
import { describeBadStart } from '../warnings';
import { CAR_WIDTH, TrainPicture } from './train-picture';

const SHOWN_BEFORE = 4;

interface ArrivingTrainProps {
  layout: Layout;
  trackId: TrackId;
  /** All that will stand on the track, from left to right as it is seen. */
  carIds: readonly CarId[];
  chosen: readonly CarId[];
  /** On the track, once they stand there. */
  free: Millimetres;
  refusal: Blocked | null;
}

/** The track as it will be, and whether the cars chosen so far fit. */
export function ArrivingTrain(props: ArrivingTrainProps): ReactElement {
  const { layout, trackId, carIds, chosen, free, refusal } = props;
  const scroller = useRef<ScrollViewInstance>(null);
  const fault =
    refusal ?? (free < 0 ? { kind: 'track-lacks' as const, trackId, lacks: -free } : null);
  const standing = carIds.filter((id) => !chosen.includes(id));
  const count = withoutLoco(standing).length;
  const beside =
    count > 0
      ? `, ${firstEndOf(layout, trackId) === asSeen(layout, 'left') ? 'before' : 'after'} the ${count > 1 ? 'cars' : 'car'} there`
      : '';
  const advice = `In order from ${describeEnd(layout, asSeen(layout, 'left'), trackId)}${beside}. ${cm(free)} free.`;
  const latest = carIds.indexOf(chosen[chosen.length - 1]!);
  const showLatest = (): void =>
    scroller.current?.scrollTo({
      x: Math.max(0, latest - SHOWN_BEFORE) * CAR_WIDTH,
      animated: false,
    });
  return (
    <View style={{ width: '100%', gap: SPACE.xs }}>
      {carIds.length > 0 && (
        <ScrollView
          ref={scroller}
          horizontal
          role="group"
          aria-label={`On the track: ${carLabels(layout, carIds)}`}
          tabIndex={0}
          showsHorizontalScrollIndicator={false}
          onContentSizeChange={showLatest}
        >
          <TrainPicture layout={layout} carIds={carIds} faded={standing} />
        </ScrollView>
      )}
      <Text variant={fault ? 'barStrong' : 'bar'} tone={fault ? 'bad' : 'muted'} aria-live="polite">
        {fault ? describeBadStart(layout, fault) : advice}
      </Text>
    </View>
  );
}
