import { useEffect, useRef, useState, type ReactElement } from 'react';
import { ScrollView, Text as NativeText, View, type ScrollViewInstance } from 'react-native';
import { paintVehicles, type Vehicle } from '@/drawing/layers';
import { Button } from '@/ui/button';
import { FONT } from '@/ui/fonts';
import { Text } from '@/ui/text';
import { makeStyles, SPACE, useTheme } from '@/ui/theme';
import { carLabel } from '@/wording/names';
import { cm } from '@/wording/numbers';
import { describeStay, HOW_TO_DRIVE } from '@/wording/track-plan/driving';
import { asSeen, carOf, lengthOfCars, LOCO } from '@/yard/layout';
import type { CarId, Layout, Side } from '@/yard/layout';
import type { Target } from '@/yard/target';
import type { Stay } from '@/yard/track-plan/lines';
import { Layers } from '../layers';
import { groundOf } from '../scene';
import { stripFont, wordsUnder } from '../strip-words';
import { Coupling, KNOB, StayButton } from './strip-buttons';

const CAR = { height: 34, mostWidth: 76 };
/** From one coupling to the next. A short train is drawn larger. */
const PITCH = { least: 72, ofShortTrain: 98, shortTrain: 3 };
/** Of a longer train, the rest is behind a button at either end. */
const MOST_SHOWN = 21;

interface TrainStripProps {
  layout: Layout;
  targets: readonly Target[];
  /** From left to right as stored, with the `LOCO` among them. */
  vehicles: readonly CarId[];
  stays: readonly (Stay & { onChange: (() => void) | undefined })[];
  /** Whether the cars on each stored side of the locomotive can be left behind. */
  canLeave: Record<Side, boolean>;
  /** The vehicle to keep in view. */
  focus: CarId;
  /** Gives the car on the side away from the locomotive. */
  onTapCoupling(outer: CarId): void;
}

/** The train, large and under the thumb, with its couplings to tap. Its height never changes. */
export function TrainStrip(props: TrainStripProps): ReactElement {
  const { layout, targets, vehicles, stays, canLeave, focus, onTapCoupling } = props;
  const theme = useTheme();
  const styles = useStyles();
  const seen = layout.isFlipped ? [...vehicles].reverse() : vehicles;
  const train = `${focus} ${vehicles.join()}`;
  const [paged, setPaged] = useState<{ train: string; to: CarId }>();
  const middle = seen.indexOf(paged?.train === train ? paged.to : focus);
  const first = Math.max(0, Math.min(middle - (MOST_SHOWN - 1) / 2, seen.length - MOST_SHOWN));
  const shown = seen.slice(first, first + MOST_SHOWN);
  const hiddenRight = seen.length - first - shown.length;

  const stayOf = (id: CarId) => stays.find(({ carIds }) => carIds.includes(id));
  const leastPitch = seen.length > PITCH.shortTrain ? PITCH.least : PITCH.ofShortTrain;
  const slots: { id: CarId; left: number; width: number; label: string; bound: string }[] = [];
  let width = 0;
  for (const id of shown) {
    const words = wordsUnder(layout, targets, id, stripFont(theme).fontSize!);
    const pitch = id === LOCO ? leastPitch : Math.max(leastPitch, words.width);
    slots.push({ ...words, id, left: width, width: pitch });
    width += pitch;
  }
  function vehicleIn({ id, left, width: pitch }: (typeof slots)[number]): Vehicle {
    const { kind, colour } = carOf(layout, id);
    const size = { width: Math.min(CAR.mostWidth, pitch - KNOB), height: CAR.height };
    const x = left + (pitch - size.width) / 2;
    return { ...size, x, y: CAR.height, kind: id === LOCO ? 'locomotive' : kind, colour };
  }
  const paint = (isStaying: boolean) =>
    paintVehicles(
      slots.filter(({ id }) => (stayOf(id) !== undefined) === isStaying).map(vehicleIn),
      groundOf(theme),
    );
  const layers = [...paint(false), ...paint(true).map((layer) => ({ ...layer, opacity: 0.35 }))];

  const scroller = useRef<ScrollViewInstance>(null);
  const [viewWidth, setViewWidth] = useState(0);
  const { left: middleLeft, width: middleWidth } = slots[middle - first]!;
  const offset = middleLeft + (middleWidth - viewWidth) / 2;
  useEffect(() => {
    scroller.current?.scrollTo({ x: Math.max(0, offset), animated: false });
  }, [offset, first, train]);

  const going = vehicles.filter((id) => !stayOf(id));
  const canPart = seen.length > 1 && stays.length === 0;
  const pageButton = (count: number, to: CarId, side: Side): ReactElement => (
    <Button
      label={`+${count}`}
      name={`+${count} cars on the ${side}`}
      kind="quiet"
      onPress={() => setPaged({ train, to })}
    />
  );

  return (
    <View role="group" aria-label="Train" style={styles.strip}>
      <Text variant="bar" tone="muted" numberOfLines={1}>
        <Text variant="barStrong">{`Train ${cm(lengthOfCars(layout, going))}`}</Text>
        {` · ${canPart ? 'Tap a track, or a coupling to part it' : HOW_TO_DRIVE}`}
      </Text>
      <ScrollView
        ref={scroller}
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.train}
        onLayout={({ nativeEvent }) => setViewWidth(nativeEvent.layout.width)}
      >
        {first > 0 && pageButton(first, shown[0]!, 'left')}
        <View style={[styles.cars, { width }]}>
          <Layers layers={layers} box={{ x: 0, y: -2, width, height: CAR.height + 3 }} />
          {slots.map(({ id, left, width: pitch, label, bound }) => (
            <NativeText
              key={id}
              allowFontScaling={false}
              style={[styles.words, stayOf(id) && styles.faded, { left, width: pitch }]}
            >
              {id === LOCO ? '' : label}
              {id !== LOCO && !stayOf(id) && (
                <NativeText style={styles.bound}>{`\n${bound}`}</NativeText>
              )}
            </NativeText>
          ))}
          {stays.map((stay) => {
            const its = slots.filter(({ id }) => stay.carIds.includes(id));
            return (
              its.length > 0 && (
                <StayButton
                  key={stay.carIds[0]}
                  layout={layout}
                  stay={stay}
                  label={describeStay(layout, stay)}
                  left={its[0]!.left}
                  width={its.reduce((sum, slot) => sum + slot.width, 0)}
                  locoSide={seen.indexOf(stay.carIds[0]!) < seen.indexOf(LOCO) ? 'right' : 'left'}
                  onPress={stay.onChange}
                />
              )
            );
          })}
          {slots.slice(1).map(({ id, left }, index) => {
            const pair = [slots[index]!.id, id];
            const side = first + index < seen.indexOf(LOCO) ? 'left' : 'right';
            const outer = pair[side === 'left' ? 0 : 1]!;
            const names = pair.map((each) =>
              each === LOCO ? 'the locomotive' : carLabel(layout, each),
            );
            return (
              <Coupling
                key={id}
                label={`Coupling between ${names.join(' and ')}`}
                x={left}
                isParted={stays.some(({ carIds }) => carIds[carIds.length - 1] === outer)}
                canPart={canLeave[asSeen(layout, side)]}
                onPress={() => onTapCoupling(outer)}
              />
            );
          })}
        </View>
        {hiddenRight > 0 && pageButton(hiddenRight, shown[shown.length - 1]!, 'right')}
      </ScrollView>
    </View>
  );
}

const useStyles = makeStyles((theme) => {
  const { colors } = theme;
  const label = stripFont(theme);
  const top = CAR.height + 3;
  return {
    strip: { gap: SPACE.xs },
    train: { flexGrow: 1, justifyContent: 'center' },
    cars: { height: top + 2 * label.lineHeight! + 2 },
    words: { ...label, position: 'absolute', top, textAlign: 'center', color: colors.ink },
    faded: { color: colors.muted },
    bound: { fontFamily: FONT.regular, color: colors.muted },
  };
});
