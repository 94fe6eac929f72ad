import { use, useMemo, type ReactElement } from 'react';
import { StyleSheet, Text as NativeText, View } from 'react-native';
import { paintVehicles } from '@/drawing/layers';
import { IconButton } from '@/ui/button';
import { Row } from '@/ui/card';
import { Text } from '@/ui/text';
import { RADIUS, SPACE, TOUCH, useTheme } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';
import { countOf } from '@/wording/numbers';
import type { CarId } from '@/yard/layout';
import { TRAY } from './board-types';
import { Cars } from './cars';
import { PaintedAt } from './layers';
import { Backdrop } from './plate';
import { Rings } from './rings';
import { GesturesContext, makeScene, SceneContext, useScene } from './scene';
import type { TrayPage } from './use-tray';

interface TrayProps extends TrayPage {
  chosen: readonly CarId[];
  lifted: readonly CarId[];
}

/** The cars that are not in the yard, a page at a time, under the thumb. */
export function Tray(props: TrayProps): ReactElement {
  const { zone, sizes, carCount, page, pageCount, turnBy, chosen, lifted } = props;
  const { area, cars } = zone;
  const theme = useTheme();
  const { layout } = useScene();
  const gestures = use(GesturesContext);
  const scene = useMemo(() => makeScene(layout, [], sizes, theme), [layout, sizes, theme]);
  const count = countOf(carCount, 'car');
  const standing = cars.filter(({ id }) => !lifted.includes(id));
  return (
    <SceneContext value={scene}>
      <View style={[styles.tray, { height: area.height, backgroundColor: theme.colors.surface }]}>
        <Rings cars={cars} chosen={chosen} />
        <PaintedAt layers={paintVehicles(standing, scene.ground)} box={area} />
        {chosen.length > 1 &&
          cars.map(
            ({ id, x, y, height }) =>
              chosen.includes(id) && (
                <NativeText
                  key={id}
                  aria-hidden
                  allowFontScaling={false}
                  style={[
                    scene.type.badge,
                    styles.order,
                    {
                      left: x,
                      top: y - height - 3,
                      color: theme.colors.onSignal,
                      backgroundColor: theme.colors.signal,
                    },
                  ]}
                >
                  {chosen.indexOf(id) + 1}
                </NativeText>
              ),
          )}
        <Backdrop trackId={TRAY} />
        <Row style={styles.heading}>
          <Touchable
            label={`Not in the yard, ${count}`}
            style={styles.title}
            onPress={() => gestures?.tapTrack(TRAY)}
          >
            <Text variant="barStrong">Not in the yard</Text>
            <Text variant="bar" tone="muted" numberOfLines={2} style={styles.fill}>
              {carCount > 0 ? count : 'Put a car here to leave it out'}
            </Text>
          </Touchable>
          {pageCount > 1 && (
            <>
              <IconButton
                label="Earlier cars in the tray"
                icon="back"
                repeats
                disabled={page === 0}
                onPress={() => turnBy(-1)}
              />
              <Text variant="bar" tone="muted">{`${page + 1}/${pageCount}`}</Text>
              <IconButton
                label="More cars in the tray"
                icon="forward"
                repeats
                disabled={page === pageCount - 1}
                onPress={() => turnBy(1)}
              />
            </>
          )}
        </Row>
        {cars.length > 0 && <Cars trackId={TRAY} cars={cars} chosen={chosen} />}
      </View>
    </SceneContext>
  );
}

const styles = StyleSheet.create({
  tray: { borderRadius: RADIUS.card },
  heading: { position: 'absolute', top: 0, left: 0, right: 0, gap: 0 },
  title: {
    flex: 1,
    height: TOUCH,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.s,
    paddingLeft: SPACE.s,
  },
  fill: { flex: 1 },
  order: { position: 'absolute' },
});
