import { memo, use, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { FONT_SIZE } from '@/drawing/sizes';
import { sizeToFit } from '@/drawing/text-width';
import { Touchable } from '@/ui/touchable';
import { useIsFirstFrame } from '@/ui/use-first-frame';
import { markOfPlace, markOfSpot } from '@/wording/badges';
import type { CarId } from '@/yard/layout';
import { nameOf, type CarFacts } from './car-words';
import { GesturesContext, useScene } from './scene';

const BADGE_PADDING = 4;

interface LetteringProps {
  id: CarId;
  width: number;
  caption: string;
  captionSize: number;
  isMet: boolean;
}

/** Over the car, where it is bound ("B", "B·2", "B(2)") or a tick and its spot. Under it, its caption. */
const Lettering = memo(function Lettering(props: LetteringProps): ReactNode {
  const { id, width, caption, captionSize, isMet } = props;
  const { layout, targets, badges, sizes, type, colors } = useScene();
  if (useIsFirstFrame()) return null;
  const target = targets.get(id);
  const badge = target && badges.get(target.trackId);
  const said = !badge
    ? ''
    : isMet
      ? `✓${markOfSpot(layout, target)}`
      : badge.mark + markOfPlace(layout, target);
  const fontSize = sizeToFit(said, FONT_SIZE.badge * sizes.text, width - BADGE_PADDING);
  const paint = isMet
    ? { fontSize, color: colors.good, backgroundColor: colors.goodWash }
    : { fontSize, backgroundColor: badge?.colour };
  return (
    <>
      {badge && (
        <Text style={[type.badge, paint]} allowFontScaling={false}>
          {said}
        </Text>
      )}
      {caption !== '' && (
        <Text style={[type.caption, { fontSize: captionSize }]} allowFontScaling={false}>
          {caption.replace(/ /g, '\u00a0')}
        </Text>
      )}
    </>
  );
});

interface CarButtonProps extends LetteringProps, CarFacts {
  left: number;
  top: number;
  isChosen: boolean;
}

/** What is touched, written and heard of a car. Its picture is painted beneath, with the others'. */
export const CarButton = memo(function CarButton(props: CarButtonProps): ReactElement {
  const { id, trackId, left, top, width, caption, captionSize, isChosen, isMet } = props;
  const scene = useScene();
  const gestures = use(GesturesContext);
  const { badgeHeight, carHeight, captionHeight } = scene.sizes;
  const name = nameOf(scene, props);
  const style = [styles.car, { left, top, width, height: badgeHeight + carHeight + captionHeight }];
  const lettering = (
    <Lettering id={id} width={width} caption={caption} captionSize={captionSize} isMet={isMet} />
  );
  return gestures ? (
    <Touchable
      label={name}
      selected={isChosen}
      style={style}
      onPress={() => gestures.tapCar(id, trackId)}
    >
      {lettering}
    </Touchable>
  ) : (
    <View accessible role="img" aria-label={isChosen ? `${name}, in the cut` : name} style={style}>
      {lettering}
    </View>
  );
});

const styles = StyleSheet.create({ car: { position: 'absolute', alignItems: 'center' } });
