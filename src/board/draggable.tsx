import type { ReactElement } from 'react';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import type { TrackId } from '@/yard/layout';
import type { Hand } from './use-hand';

/** Less than a scroll view needs, so that a touch that starts on a car never scrolls. */
const CLAIM_AFTER = 6;

interface DraggableProps {
  hand: Hand;
  trackId: TrackId;
  children: ReactElement;
}

export function Draggable({ hand, trackId, children }: DraggableProps): ReactElement {
  const pan = usePanGesture({
    testID: `drag ${trackId}`,
    disableReanimated: true,
    maxPointers: 1,
    minDistance: CLAIM_AFTER,
    // The car's own button goes on listening, in case this is only a tap that slips.
    cancelsJSResponder: false,
    onBegin: (event) => hand.touch(trackId, event),
    onActivate: hand.carry,
    onUpdate: hand.carry,
    onDeactivate: hand.release,
  });
  return (
    <GestureDetector gesture={pan} touchAction="none">
      {children}
    </GestureDetector>
  );
}
