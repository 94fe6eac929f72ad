import { useDeferredValue, useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import { grown, overlap, within, type Size } from '@/drawing/box';
import type { Drawing } from '@/drawing/drawing';
import type { Ride } from '@/drawing/ride';
import type { CarId, TrackId } from '@/yard/layout';
import type { Yard } from '@/yard/state';
import type { Step } from '@/yard/step';
import { NONE, type Verdict } from './board-types';
import { PaintedYard } from './painted-yard';
import { TrackView } from './track-view';
import { wordsFor } from './track-words';
import { STRIDE, type Viewport } from './use-viewport';

/** A drawing up to this many views high or wide is drawn whole, and a larger one only near the view. */
const VIEWS_DRAWN = 2;
const LEAST_DRAWN = 900;

interface YardViewProps {
  yard: Yard;
  drawing: Drawing;
  view: Size;
  viewport: Viewport;
  step: Step | undefined;
  ride: Ride | undefined;
  chosen: readonly CarId[];
  carried: CarId | undefined;
  lifted: readonly CarId[];
  verdictFor: ((trackId: TrackId) => Verdict | undefined) | undefined;
}

/** The drawing at full size: its paint, and over that each track's words and buttons. */
export function YardView(props: YardViewProps): ReactElement {
  const { yard, drawing, view, viewport, step, ride, chosen, carried, lifted, verdictFor } = props;
  const { width, height } = drawing;
  const isLarge = (length: number, room: number): boolean =>
    length > Math.max(LEAST_DRAWN, VIEWS_DRAWN * room);
  const [isLong, isTall] = [isLarge(width, view.width), isLarge(height, view.height)];
  // What comes into view is drawn between frames, so that it never holds up the finger.
  const x = useDeferredValue(isLong ? viewport.roughCorner.x : 0);
  const y = useDeferredValue(isTall ? viewport.roughCorner.y : 0);
  const near = useMemo(
    () => grown({ x, y: 0, width: view.width, height: Number.MAX_SAFE_INTEGER }, 1.5 * STRIDE),
    [x, view.width],
  );
  const inView = {
    x,
    y,
    width: isLong ? view.width : width,
    height: isTall ? view.height : height,
  };
  const box = within(grown(inView, 1.5 * STRIDE), { x: 0, y: 0, width, height });

  const chosenIds = new Set(chosen);
  const fitting: TrackId[] = [];
  const tracks = drawing.tracks.map((track) => {
    // The track that a drag began on has to stay, or the gesture would end with it.
    const holdsCarried = track.cars.some(({ id }) => id === carried);
    if (!overlap(track.area, box) && !holdsCarried) return null;
    const verdict = verdictFor?.(track.id);
    if (verdict?.fits) fitting.push(track.id);
    return (
      <TrackView
        key={track.id}
        track={track}
        chosen={track.cars.some(({ id }) => chosenIds.has(id)) ? chosen : NONE}
        near={isLong ? near : undefined}
        carried={holdsCarried ? carried : undefined}
        scrollX={width > view.width ? viewport.scrollX : undefined}
        {...wordsFor(yard, track.id, verdict)}
      />
    );
  });
  return (
    <View style={{ width, height }}>
      <PaintedYard
        drawing={drawing}
        state={yard.state}
        box={box}
        step={step}
        ride={ride}
        chosen={chosen}
        lifted={lifted}
        fitting={fitting}
      />
      {tracks}
    </View>
  );
}
