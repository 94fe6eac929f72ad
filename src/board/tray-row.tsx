import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { countOf } from '@/wording/numbers';
import type { CarId } from '@/yard/layout';
import { NONE, TRAY } from './board-types';
import { CarStrip } from './car-strip';
import { END_MARGIN, RING } from './geometry';
import { Backdrop, RowHeader } from './row-header';
import { useScene } from './scene';

interface TrayRowProps {
  carIds: readonly CarId[];
  chosen: readonly CarId[];
  carried: CarId | undefined;
}

export function TrayRow({ carIds, chosen, carried }: TrayRowProps): ReactElement {
  const { geometry, type } = useScene();
  const count = countOf(carIds.length, 'car');
  return (
    <View style={{ height: geometry.topHeight }}>
      <Backdrop trackId={TRAY} />
      <RowHeader
        trackId={TRAY}
        label={`Not in the yard, ${count}`}
        name="Not in the yard"
        figures={count}
        left={END_MARGIN}
      />
      <CarStrip
        trackId={TRAY}
        carIds={carIds}
        chosen={chosen}
        moved={NONE}
        carried={carried}
        slides={false}
        left={END_MARGIN - RING}
        beneath={<Backdrop trackId={TRAY} />}
      >
        {carIds.length === 0 && (
          <Text
            style={[type.figures, styles.prompt, { width: geometry.width - 40 }]}
            allowFontScaling={false}
          >
            Put a car here to leave it out of the plan.
          </Text>
        )}
      </CarStrip>
    </View>
  );
}

const styles = StyleSheet.create({ prompt: { alignSelf: 'center', pointerEvents: 'none' } });
