import { useRef, type ReactElement } from 'react';
import { ScrollView, View, type ScrollViewInstance } from 'react-native';
import { Text } from '@/ui/text';
import { SPACE } from '@/ui/theme';
import { carLabels } from '@/wording/names';
import { cm } from '@/wording/numbers';
import { describeEnd } from '@/wording/rules';
import { asSeen, type CarId, type Layout, type TrackId } from '@/yard/layout';
import type { Millimetres } from '@/yard/length';
import type { Blocked } from '@/yard/rules';
import { describeBadStart } from '../warnings';
import { TrainPicture } from './train-picture';

interface ArrivingTrainProps {
  layout: Layout;
  trackId: TrackId;
  carIds: readonly CarId[];
  /** On the track, once they stand there. */
  free: Millimetres;
  refusal: Blocked | null;
}

/** The cars chosen so far, and whether they fit. */
export function ArrivingTrain(props: ArrivingTrainProps): ReactElement {
  const { layout, trackId, carIds, free, refusal } = props;
  const scroller = useRef<ScrollViewInstance>(null);
  const fault =
    refusal ?? (free < 0 ? { kind: 'track-lacks' as const, trackId, lacks: -free } : null);
  const advice = `In order from ${describeEnd(layout, asSeen(layout, 'left'))}. ${cm(free)} free.`;
  return (
    <View style={{ width: '100%', gap: SPACE.xs }}>
      {carIds.length > 0 && (
        <ScrollView
          ref={scroller}
          horizontal
          role="group"
          aria-label={`Arriving: ${carLabels(layout, carIds)}`}
          tabIndex={0}
          showsHorizontalScrollIndicator={false}
          onContentSizeChange={() => scroller.current?.scrollToEnd({ animated: false })}
        >
          <TrainPicture layout={layout} carIds={carIds} />
        </ScrollView>
      )}
      <Text variant={fault ? 'barStrong' : 'bar'} tone={fault ? 'bad' : 'muted'} aria-live="polite">
        {fault ? describeBadStart(layout, fault) : advice}
      </Text>
    </View>
  );
}
