import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';
import { sameBox, type Box } from '@/drawing/box';
import type { DrawnTrack } from '@/drawing/drawing';
import type { CarId } from '@/yard/layout';

import { Cars } from './cars';
import { placeAt } from './place';
import { Backdrop, Plate } from './plate';
import type { PlateWords } from './plate-text';

interface TrackViewProps extends PlateWords {
  track: DrawnTrack;
  isStacked: boolean | undefined;
  chosen: readonly CarId[];
  met: string;
  near: Box | undefined;
  carried: CarId | undefined;
  scrollX: SharedValue<number> | undefined;
}

/** Each position is drawn afresh, so a track that a move left alone is told by its contents. */
const looksSame = (a: DrawnTrack, b: DrawnTrack): boolean =>
  a.countsFrom === b.countsFrom &&
  sameBox(a.area, b.area) &&
  sameBox(a.plate, b.plate) &&
  a.cars.length === b.cars.length &&
  a.cars.every(({ id, caption, captionSize, ...box }, index) => {
    const other = b.cars[index]!;
    const isSameCaption = caption === other.caption && captionSize === other.captionSize;
    return id === other.id && isSameCaption && sameBox(box, other);
  });

const isUnchanged = (a: TrackViewProps, b: TrackViewProps): boolean =>
  (Object.keys({ ...a, ...b }) as (keyof TrackViewProps)[]).every((key) => {
    if (key === 'track') return looksSame(a.track, b.track);
    return a[key] === b[key];
  });

/** A track's words and buttons, over the painted yard. */
export const TrackView = memo(function TrackView(props: TrackViewProps): ReactElement {
  const { track, chosen, met, near, carried, ...words } = props;
  const { id, area, plate, cars } = track;
  return (
    <View style={[styles.track, placeAt(area)]}>
      <Backdrop trackId={id} />
      <Plate
        {...words}
        trackId={id}
        x={plate.x}
        left={plate.x - area.x}
        top={plate.y - area.y}
        height={plate.height}
        width={plate.width}
        isBrief={plate.isBrief}
      />
      {cars.length > 0 && (
        <Cars
          trackId={id}
          cars={cars}
          countsFrom={track.countsFrom}
          origin={area}
          chosen={chosen}
          met={met}
          near={near}
          carried={carried}
        />
      )}
    </View>
  );
}, isUnchanged);

const styles = StyleSheet.create({ track: { position: 'absolute' } });
