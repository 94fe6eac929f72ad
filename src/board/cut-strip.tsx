import { useRef, type ReactElement } from 'react';
import { ScrollView, Text as NativeText, View, type ScrollViewInstance } from 'react-native';
import { paintVehicles, type Vehicle } from '@/drawing/layers';
import { FONT } from '@/ui/fonts';
import { Icon } from '@/ui/icon';
import { Text } from '@/ui/text';
import { makeStyles, RADIUS, SPACE, TOUCH, useTheme } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';
import { carOf, type CarId } from '@/yard/layout';
import type { Target } from '@/yard/target';
import { Gauge, type GaugeProps } from './gauge';
import { Layers } from './layers';
import { groundOf } from './scene';
import { stripFont, wordsUnder } from './strip-words';

const CAR = { height: 31, leastWidth: 58 };
const LOCO_WIDTH = 56;
/** Of a longer train, the cars nearest the locomotive are only counted. */
const MOST_SHOWN = 16;

interface CutStripProps extends GaugeProps {
  chosen: readonly CarId[];
  targets: readonly Target[];
  /** Shown beside a locomotive with no cars. */
  prompt: string;
  onMore: (() => void) | undefined;
  onFewer: (() => void) | undefined;
}

function Stepper(props: {
  label: string;
  icon: 'add' | 'minus';
  onPress?: () => void;
}): ReactElement {
  const { label, icon, onPress } = props;
  return (
    <Touchable
      label={label}
      repeats
      disabled={!onPress}
      style={useStyles().stepper}
      onPress={() => onPress?.()}
    >
      <Icon name={icon} />
    </Touchable>
  );
}

/** The locomotive and the chosen cut, large and under the thumb. Its height never changes. */
export function CutStrip(props: CutStripProps): ReactElement {
  const { layout, train, peak, chosen, targets, prompt, onMore, onFewer } = props;
  const theme = useTheme();
  const styles = useStyles();
  const scroller = useRef<ScrollViewInstance>(null);
  const fontSize = stripFont(theme).fontSize!;
  const hidden = Math.max(0, train.carIds.length - MOST_SHOWN);

  const loco: Vehicle = {
    kind: 'locomotive',
    x: 0,
    y: CAR.height,
    width: LOCO_WIDTH,
    height: CAR.height,
  };
  const cars: (Vehicle & { id: CarId; label: string; bound: string })[] = [];
  let width = LOCO_WIDTH;
  for (const id of train.carIds.slice(hidden)) {
    const { kind, colour } = carOf(layout, id);
    const { label, bound, ...words } = wordsUnder(layout, targets, id, fontSize);
    const carWidth = Math.max(CAR.leastWidth, words.width);
    cars.push({ ...loco, id, label, bound, kind, colour, x: width, width: carWidth });
    width += carWidth;
  }
  const stays = (id: CarId): boolean => chosen.length > 0 && !chosen.includes(id);
  const ground = groundOf(theme);
  const layers = [
    ...paintVehicles([loco, ...cars.filter(({ id }) => !stays(id))], ground),
    ...paintVehicles(
      cars.filter(({ id }) => stays(id)),
      ground,
    ).map((layer) => ({ ...layer, opacity: 0.35 })),
  ];

  return (
    <View style={styles.strip}>
      <View style={styles.main}>
        <Gauge layout={layout} train={train} peak={peak} />
        <ScrollView
          ref={scroller}
          horizontal
          role="group"
          aria-label="Behind the locomotive"
          tabIndex={cars.length > 0 ? 0 : undefined}
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={styles.train}
          // The far end is where a near miss shows.
          onContentSizeChange={() => scroller.current?.scrollToEnd({ animated: false })}
        >
          <Layers layers={layers} box={{ x: 0, y: -1, width, height: CAR.height + 2 }} />
          {hidden > 0 && (
            <NativeText
              allowFontScaling={false}
              style={[styles.words, styles.bound, { left: 0, width: LOCO_WIDTH }]}
            >{`+${hidden} more`}</NativeText>
          )}
          {cars.map((car) => (
            <NativeText
              key={car.id}
              allowFontScaling={false}
              style={[styles.words, { left: car.x, width: car.width }]}
            >
              {car.label}
              <NativeText
                style={styles.bound}
              >{`\n${stays(car.id) ? 'stays' : car.bound}`}</NativeText>
            </NativeText>
          ))}
          {cars.length === 0 && (
            <Text variant="bar" tone="muted" numberOfLines={3} style={styles.prompt}>
              {prompt}
            </Text>
          )}
        </ScrollView>
      </View>
      <View style={styles.steppers}>
        <Stepper label="One car more" icon="add" onPress={onMore} />
        <Stepper label="One car fewer" icon="minus" onPress={onFewer} />
      </View>
    </View>
  );
}

const useStyles = makeStyles((theme) => {
  const { colors } = theme;
  const label = stripFont(theme);
  return {
    strip: { flexDirection: 'row', gap: SPACE.s },
    main: { flex: 1, gap: SPACE.xs },
    train: { flexGrow: 1, height: CAR.height + 2 + 2 * label.lineHeight! },
    words: {
      ...label,
      position: 'absolute',
      top: CAR.height + 2,
      textAlign: 'center',
      color: colors.ink,
    },
    bound: { fontFamily: FONT.regular, color: colors.muted },
    prompt: { position: 'absolute', left: LOCO_WIDTH + SPACE.m, right: 0, top: SPACE.s },
    steppers: { gap: SPACE.xs, justifyContent: 'center' },
    stepper: {
      width: TOUCH,
      height: TOUCH,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: RADIUS.control,
      backgroundColor: colors.well,
    },
  };
});
