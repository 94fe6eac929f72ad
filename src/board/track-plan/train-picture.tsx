import type { ReactElement } from 'react';
import { Text, View } from 'react-native';
import { FONT } from '@/ui/fonts';
import { makeStyles, useTheme } from '@/ui/theme';
import { carLabel } from '@/wording/names';
import { asSeen, LOCO, opposite, type CarId, type Layout, type Side } from '@/yard/layout';
import type { Stay } from '@/yard/track-plan/lines';
import { Layers } from '../layers';
import { stripFont } from '../strip-words';
import { Coupling, StayButton } from './strip-buttons';
import { CAR_HEIGHT, paintSlots, widthOf, type Slot } from './train-slots';

export interface PartingProps {
  layout: Layout;
  stays: readonly (Stay & { onChange: (() => void) | undefined })[];
  /** Whether the cars on each stored side of the locomotive can be left behind. */
  canLeave: Record<Side, boolean>;
  /** Gives the car on the side away from the locomotive. */
  onTapCoupling(outer: CarId): void;
}

interface TrainPictureProps extends PartingProps {
  slots: readonly Slot[];
  /** The locomotive's place among the slots, which may lie beyond either end of them. */
  locoIndex: number;
}

const PICTURE_HEIGHT = CAR_HEIGHT + 3;

/** The vehicles with their words, and over them the couplings and the cars that will stay. */
export function TrainPicture(props: TrainPictureProps): ReactElement {
  const { layout, slots, locoIndex, stays, canLeave, onTapCoupling } = props;
  const styles = useStyles();
  const width = widthOf(slots);
  const faded = new Set(stays.flatMap(({ carIds }) => carIds));
  const layers = paintSlots(layout, slots, faded, useTheme());
  const sideOf = (index: number): Side => (index < locoIndex ? 'left' : 'right');
  const nameOf = (id: CarId): string => (id === LOCO ? 'the locomotive' : carLabel(layout, id));

  return (
    <View style={[styles.cars, { width }]}>
      <Layers layers={layers} box={{ x: 0, y: -2, width, height: PICTURE_HEIGHT }} />
      {slots.map(
        ({ id, label, bound, left, width: pitch }) =>
          id !== LOCO && (
            <Text
              key={id}
              allowFontScaling={false}
              style={[styles.words, faded.has(id) && styles.faded, { left, width: pitch }]}
            >
              {label}
              {!faded.has(id) && <Text style={styles.bound}>{`\n${bound}`}</Text>}
            </Text>
          ),
      )}
      {stays.map((stay) => {
        const its = slots.filter(({ id }) => stay.carIds.includes(id));
        return (
          its[0] && (
            <StayButton
              key={stay.carIds[0]}
              layout={layout}
              stay={stay}
              left={its[0].left}
              width={widthOf(its)}
              locoSide={opposite(sideOf(slots.indexOf(its[0])))}
              onPress={stay.onChange}
            />
          )
        );
      })}
      {slots.slice(1).map(({ id, left }, index) => {
        const before = slots[index]!.id;
        const outer = sideOf(index) === 'left' ? before : id;
        return (
          <Coupling
            key={id}
            label={`Coupling between ${nameOf(before)} and ${nameOf(id)}`}
            x={left}
            isParted={stays.some(({ carIds }) => carIds[carIds.length - 1] === outer)}
            canPart={canLeave[asSeen(layout, sideOf(index))]}
            onPress={() => onTapCoupling(outer)}
          />
        );
      })}
    </View>
  );
}

const useStyles = makeStyles((theme) => {
  const { colors } = theme;
  const label = stripFont(theme);
  return {
    cars: { height: PICTURE_HEIGHT + 2 * label.lineHeight! + 2 },
    words: {
      ...label,
      position: 'absolute',
      top: PICTURE_HEIGHT,
      textAlign: 'center',
      color: colors.ink,
    },
    faded: { color: colors.muted },
    bound: { fontFamily: FONT.regular, color: colors.muted },
  };
});
