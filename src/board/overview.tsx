import { useRef, type ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { GestureDetector, useTapGesture } from 'react-native-gesture-handler';
import { centreOf, clamp, grown, type Size } from '@/drawing/box';
import { boxOfCars, runsOf } from '@/drawing/cars';
import type { DrawnTrack } from '@/drawing/drawing';
import { drawPicture } from '@/drawing/fit';
import { carsOf, paintYard } from '@/drawing/paint-yard';
import { FONT_SIZE } from '@/drawing/sizes';
import { shortenToFit } from '@/drawing/text-width';
import { Touchable } from '@/ui/touchable';
import type { CarId } from '@/yard/layout';
import { placeOf } from '@/yard/rules';
import type { Position, Yard } from '@/yard/state';
import type { Step } from '@/yard/step';
import { Layers } from './layers';
import { paintStep } from './painted-rails';
import { useScene } from './scene';

const TALLEST_ROW = 44;
const NAMES_WIDTH = 84;
const LINE = 12;

interface OverviewProps {
  yard: Yard;
  view: Size;
  step: Step | undefined;
  chosen: readonly CarId[];
  /** The track that was tapped, and how many of its cars lie before the tap. */
  onTap(position: Position): void;
}

/** A yard too large to read at once, as a map to tap. */
export function Overview({ yard, view, step, chosen, onTap }: OverviewProps): ReactElement {
  const { colors, ground, type } = useScene();
  const size = { width: view.width - NAMES_WIDTH, height: view.height - LINE / 2 };
  const drawing = drawPicture(yard, size, TALLEST_ROW);
  const [rails, ...vehicles] = paintYard(drawing, colors.rail, ground);
  const way = step ? [paintStep(drawing, step, yard.state, colors)] : [];
  // A button is not told where it was pressed, and a key presses it nowhere.
  const touched = useRef(centreOf({ ...view, x: 0, y: 0 }));
  const touch = useTapGesture({
    disableReanimated: true,
    cancelsJSResponder: false,
    onBegin: ({ x, y }) => void (touched.current = { x, y }),
  });
  function goThere(): void {
    const at = { x: touched.current.x - NAMES_WIDTH, y: touched.current.y };
    const distanceTo = ({ area }: DrawnTrack): number =>
      Math.hypot(at.x - clamp(at.x, area.x, area.x + area.width), at.y - centreOf(area).y);
    const { id, cars } = drawing.tracks.reduce((a, b) => (distanceTo(b) < distanceTo(a) ? b : a));
    onTap({ trackId: id, index: cars.filter(({ x, width }) => x + width < at.x).length });
  }
  const bands = runsOf(carsOf(drawing), new Set(chosen)).map((run) => {
    const { x, y, width, height } = grown(boxOfCars(run, drawing.sizes), 2);
    return { d: `M${x} ${y}h${width}v${height}h${-width}z`, stroke: colors.signal, strokeWidth: 3 };
  });
  const named = drawing.tracks.filter(({ plate }) => !plate.isBrief);
  const every = Math.ceil(LINE / (named[0]?.area.height ?? LINE));
  return (
    <GestureDetector gesture={touch} touchAction="pan-y">
      <View collapsable={false}>
        <Touchable label="The whole yard. Press to zoom in." style={view} onPress={goThere}>
          <Layers
            layers={[rails!, ...way, ...vehicles, ...bands]}
            box={{ ...view, x: -NAMES_WIDTH, y: 0 }}
          />
          {named.map(
            ({ id, rail }, index) =>
              index % every === 0 && (
                <Text
                  key={id}
                  style={[type.figures, styles.name, { top: rail.y - LINE * 0.75 }]}
                  numberOfLines={1}
                  allowFontScaling={false}
                >
                  {shortenToFit(
                    placeOf(yard.layout, id).name,
                    FONT_SIZE.leastCaption,
                    NAMES_WIDTH - 6,
                  )}
                </Text>
              ),
          )}
        </Touchable>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  name: {
    position: 'absolute',
    width: NAMES_WIDTH,
    textAlign: 'right',
    fontSize: FONT_SIZE.leastCaption,
    lineHeight: LINE,
  },
});
