import { useRef, type ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { GestureDetector, useTapGesture } from 'react-native-gesture-handler';
import { centreOf, clamp, grown, overlap, type Box, type Size } from '@/drawing/box';
import { boxOfCars, runsOf } from '@/drawing/cars';
import type { Drawing, DrawnTrack } from '@/drawing/drawing';
import { drawPicture } from '@/drawing/fit';
import { carsOf, paintYard } from '@/drawing/paint-yard';
import { pathOfBox } from '@/drawing/paths';
import { FONT_SIZE } from '@/drawing/sizes';
import { shortenToFit, textWidth } from '@/drawing/text-width';
import { Touchable } from '@/ui/touchable';
import type { CarId, TrackId } from '@/yard/layout';
import { placeOf } from '@/yard/rules';
import type { Position, Yard } from '@/yard/state';
import type { Step } from '@/yard/step';
import { Layers } from './layers';
import { paintStep } from './painted-rails';
import { placeAt } from './place';
import { useScene } from './scene';

const TALLEST_ROW = 44;
const NAMES_WIDTH = 84;
const LINE = 12;

/** As many names as there is room for: in a margin of `namesWidth`, or with none each under its rail. */
function namesOf({ layout }: Yard, drawing: Drawing, namesWidth: number) {
  const names: (Box & { id: TrackId; name: string })[] = [];
  for (const { id, plate, rail } of drawing.tracks) {
    const name = shortenToFit(placeOf(layout, id).name, FONT_SIZE.leastCaption, NAMES_WIDTH - 6);
    const width = namesWidth || textWidth(name, FONT_SIZE.leastCaption) + 4;
    const box = namesWidth
      ? { x: 0, y: rail.y - LINE * 0.75, width, height: LINE }
      : { x: Math.min(rail.left, drawing.width - width), y: rail.y + 2, width, height: LINE };
    if (!plate.isBrief && !names.some((other) => overlap(other, box)))
      names.push({ ...box, id, name });
  }
  return names;
}

interface OverviewProps {
  yard: Yard;
  hasColumns: boolean | undefined;
  view: Size;
  step: Step | undefined;
  chosen: readonly CarId[];
  /** The track that was tapped, and how many of its cars lie before the tap. */
  onTap(position: Position): void;
}

/** A yard too large to read at once, as a map to tap. */
export function Overview(props: OverviewProps): ReactElement {
  const { yard, hasColumns, view, step, chosen, onTap } = props;
  const { colors, ground, type } = useScene();
  const namesWidth = hasColumns ? 0 : NAMES_WIDTH;
  const size = {
    width: view.width - namesWidth,
    height: view.height - (hasColumns ? LINE : LINE / 2),
  };
  const drawing = drawPicture(yard, size, TALLEST_ROW);
  const [rails, ...vehicles] = paintYard(drawing, colors.rail, ground);
  const way = step ? paintStep(yard, drawing, step, colors) : [];
  // A button is not told where it was pressed, and a key presses it nowhere.
  const touched = useRef(centreOf({ ...view, x: 0, y: 0 }));
  const touch = useTapGesture({
    disableReanimated: true,
    cancelsJSResponder: false,
    onBegin: ({ x, y }) => void (touched.current = { x, y }),
  });
  function goThere(): void {
    const at = { x: touched.current.x - namesWidth, y: touched.current.y };
    const distanceTo = ({ area }: DrawnTrack): number =>
      Math.hypot(at.x - clamp(at.x, area.x, area.x + area.width), at.y - centreOf(area).y);
    const { id, cars } = drawing.tracks.reduce((a, b) => (distanceTo(b) < distanceTo(a) ? b : a));
    onTap({ trackId: id, index: cars.filter(({ x, width }) => x + width < at.x).length });
  }
  const bands = runsOf(carsOf(drawing), new Set(chosen)).map((run) => {
    const d = pathOfBox(grown(boxOfCars(run, drawing.sizes), 2));
    return { d, stroke: colors.signal, strokeWidth: 3 };
  });
  return (
    <GestureDetector gesture={touch} touchAction="pan-y">
      <View collapsable={false}>
        <Touchable label="The whole yard. Press to zoom in." style={view} onPress={goThere}>
          <Layers
            layers={[rails!, ...way, ...vehicles, ...bands]}
            box={{ ...view, x: -namesWidth, y: 0 }}
          />
          {namesOf(yard, drawing, namesWidth).map(({ id, name, ...box }) => (
            <Text
              key={id}
              style={[
                type.figures,
                styles.name,
                placeAt(box),
                hasColumns ? { backgroundColor: colors.surface } : styles.beside,
              ]}
              numberOfLines={1}
              allowFontScaling={false}
            >
              {name}
            </Text>
          ))}
        </Touchable>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  name: { position: 'absolute', fontSize: FONT_SIZE.leastCaption, lineHeight: LINE },
  beside: { textAlign: 'right' },
});
