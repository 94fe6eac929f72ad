import type { ReactElement } from 'react';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import type { TrackId } from '@/yard/layout';
import type { Hand } from './use-hand';

/** Less than a scroll view needs, so that a drag that starts on a car wins. */
const DRAG_AFTER = 6;
const SCROLL_AFTER = 12;

interface DraggableProps {
  hand: Hand;
  trackId: TrackId;
  scrolls: boolean;
  children: ReactElement;
}

/** In a row that scrolls, a sideways swipe is left to the row. */
export function Draggable({ hand, trackId, scrolls, children }: DraggableProps): ReactElement {
  const pan = usePanGesture({
    testID: `drag ${trackId}`,
    disableReanimated: true,
    maxPointers: 1,
    activeOffsetY: [-DRAG_AFTER, DRAG_AFTER],
    activeOffsetX: scrolls ? [-1e4, 1e4] : [-DRAG_AFTER, DRAG_AFTER],
    failOffsetX: scrolls ? [-SCROLL_AFTER, SCROLL_AFTER] : [-1e4, 1e4],
    onBegin: (event) => hand.touch(trackId, event),
    onActivate: hand.pickUp,
    onUpdate: hand.carry,
    onDeactivate: hand.release,
  });
  return (
    <GestureDetector gesture={pan} touchAction={scrolls ? 'pan-x' : 'none'}>
      {children}
    </GestureDetector>
  );
}
