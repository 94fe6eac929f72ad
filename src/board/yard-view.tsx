import { use, useDeferredValue, useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';
import { grown, overlap, within, type Box } from '@/drawing/box';
import type { Drawing } from '@/drawing/drawing';
import { carsOf } from '@/drawing/paint-yard';
import type { Ride } from '@/drawing/ride';
import { useIsFirstFrame } from '@/ui/use-first-frame';
import type { CarId, TrackId } from '@/yard/layout';
import type { Yard } from '@/yard/state';
import type { Step } from '@/yard/step';
import { isMet, targetsByCar, type Target } from '@/yard/target';
import { NONE, type Verdict, type Ways } from './board-types';
import { PaintedCars } from './painted-cars';
import { PaintedRails } from './painted-rails';
import { Rings } from './rings';
import { GesturesContext } from './scene';
import { TrackView } from './track-view';
import { wordsFor } from './track-words';
import { STRIDE } from './use-viewport';

/** A drawing up to this many views high or wide is drawn whole, and a larger one only near the view. */
const VIEWS_DRAWN = 2;
const LEAST_DRAWN = 900;
const MARGIN = 1.25 * STRIDE;

interface YardViewProps {
  yard: Yard;
  /** Those that can count as met. */
  targets: readonly Target[];
  drawing: Drawing;
  /** What is in view, to within a stride. */
  view: Box;
  scrollX: SharedValue<number>;
  step: Step | undefined;
  ride: Ride | undefined;
  chosen: readonly CarId[];
  carried: CarId | undefined;
  lifted: readonly CarId[];
  faded: readonly CarId[];
  ways: Ways | undefined;
  verdictFor: ((trackId: TrackId) => Verdict | undefined) | undefined;
}

/** The drawing at full size: its paint, and over that each track's words and buttons. */
export function YardView(props: YardViewProps): ReactElement {
  const { yard, drawing, view, scrollX, step, ride, chosen, carried, lifted, verdictFor } = props;
  const { faded, ways } = props;
  const { width, height, hasColumns } = drawing;
  const isTouched = use(GesturesContext) !== null;
  const isLarge = (length: number, room: number): boolean =>
    length > Math.max(LEAST_DRAWN, VIEWS_DRAWN * room);
  const [isLong, isTall] = [isLarge(width, view.width), isLarge(height, view.height)];
  const [x, shownWidth] = isLong ? [view.x, view.width] : [0, width];
  const [y, shownHeight] = isTall
    ? [view.y, Math.round(view.height / STRIDE) * STRIDE]
    : [0, height];
  const box = useMemo(
    () =>
      within(grown({ x, y, width: shownWidth, height: shownHeight }, MARGIN), {
        x: 0,
        y: 0,
        width,
        height,
      }),
    [x, y, shownWidth, shownHeight, width, height],
  );
  const near = useMemo(
    () => grown({ x, y: 0, width: shownWidth, height }, MARGIN),
    [x, shownWidth, height],
  );
  // The cars answer a tap at once. Every track's words and colour may change too, and follow them.
  const now = useMemo(
    () => ({ yard, step, verdictFor, ways, chosen }),
    [yard, step, verdictFor, ways, chosen],
  );
  const deferred = useDeferredValue(now);
  const later = deferred.yard.layout === yard.layout ? deferred : now;

  const aim = { ...yard, targets: props.targets };
  const isPlaced = (carId: CarId): boolean => {
    const target = targetsByCar(aim.targets).get(carId);
    return target !== undefined && isMet(aim, target);
  };
  const chosenIds = new Set(chosen);
  const fitting: TrackId[] = [];
  // With nothing to tap, the first frame needs only the paint.
  const isPaintAlone = useIsFirstFrame() && !isTouched;
  const tracks = (isPaintAlone ? [] : drawing.tracks).map((track) => {
    // The track that a drag began on has to stay, or the gesture would end with it.
    const holdsCarried = track.cars.some(({ id }) => id === carried);
    if (!overlap(track.area, box) && !holdsCarried) return null;
    const verdict = later.verdictFor?.(track.id);
    if (verdict?.fits) fitting.push(track.id);
    return (
      <TrackView
        key={track.id}
        track={track}
        chosen={track.cars.some(({ id }) => chosenIds.has(id)) ? chosen : NONE}
        met={track.cars
          .map(({ id }) => id)
          .filter(isPlaced)
          .join(' ')}
        near={isLong ? near : undefined}
        carried={holdsCarried ? carried : undefined}
        isStacked={hasColumns}
        scrollX={width > view.width ? scrollX : undefined}
        {...wordsFor(later.yard, track, verdict)}
      />
    );
  });
  return (
    <View style={{ width, height }}>
      <Rings
        cars={carsOf(drawing)}
        chosen={chosen}
        moved={step?.after === yard.state && later.chosen.length === 0 ? step.carIds : undefined}
      />
      <PaintedRails
        drawing={drawing}
        box={box}
        yard={later.yard}
        ways={later.ways}
        step={later.step}
        fitting={fitting}
      />
      <PaintedCars drawing={drawing} box={box} ride={ride} lifted={lifted} faded={faded} />
      {tracks}
    </View>
  );
}
