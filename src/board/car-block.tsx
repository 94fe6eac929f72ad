import { memo, use, type ReactElement } from 'react';
import { StyleSheet, Text, View, type ViewStyle } from 'react-native';
import { RADIUS } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';
import { trackTitle } from '@/wording/names';
import { cm } from '@/wording/numbers';
import { describeDestination } from '@/wording/targets';
import { carOf, type CarId, type TrackId } from '@/yard/layout';
import { isMetAt } from '@/yard/target';
import { TRAY } from './board-types';
import { CAR_GAP, type DrawnCar } from './geometry';
import { targetLettering } from './lettering';
import { HandContext, useScene, type Scene } from './scene';

function bodyStyle({ geometry, targets, liveryOf }: Scene, carId: CarId): ViewStyle[] {
  const width = geometry.pitchOf(carId) - CAR_GAP;
  const backgroundColor = liveryOf(targets.get(carId)?.trackId);
  return [styles.body, { width, height: geometry.carHeight, backgroundColor }];
}

function lettering({ layout, targets, type }: Scene, carId: CarId, isMet: boolean): ReactElement {
  const target = targets.get(carId);
  return (
    <>
      <Text style={type.label} numberOfLines={1} allowFontScaling={false}>
        {carOf(layout, carId).label}
      </Text>
      <Text style={type.target} numberOfLines={1} allowFontScaling={false}>
        {target ? targetLettering(layout, target, isMet) : 'no target'}
      </Text>
    </>
  );
}

/** A picture of a car that is on its way somewhere. */
export function GhostCar({ carId }: { carId: CarId }): ReactElement {
  const scene = useScene();
  return <View style={bodyStyle(scene, carId)}>{lettering(scene, carId, false)}</View>;
}

interface CarBlockProps extends DrawnCar {
  trackId: TrackId;
  isChosen: boolean;
}

export const CarBlock = memo(function CarBlock(props: CarBlockProps): ReactElement {
  const { carId, trackId, index, gap, isChosen } = props;
  const scene = useScene();
  const hand = use(HandContext);
  const { layout } = scene;
  const car = carOf(layout, carId);
  const target = scene.targets.get(carId);
  const isMet = target !== undefined && !scene.needsReview && isMetAt(target, { trackId, index });
  const name = [
    `Car ${car.label}`,
    trackId === TRAY ? 'not in the yard' : `${trackTitle(layout, trackId)} position ${index + 1}`,
    cm(car.length),
    target ? `target ${describeDestination(layout, target)}${isMet ? ', met' : ''}` : 'no target',
  ].join(', ');
  const style = [bodyStyle(scene, carId), gap > 0 && { marginLeft: gap }];
  return hand ? (
    <Touchable
      label={name}
      selected={isChosen}
      style={style}
      onPress={() => hand.tapCar(carId, trackId)}
    >
      {lettering(scene, carId, isMet)}
    </Touchable>
  ) : (
    <View accessible role="img" aria-label={isChosen ? `${name}, in the cut` : name} style={style}>
      {lettering(scene, carId, isMet)}
    </View>
  );
});

const styles = StyleSheet.create({
  body: {
    marginRight: CAR_GAP,
    borderRadius: RADIUS.small,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
