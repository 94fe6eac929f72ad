import { memo, useDeferredValue, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formalTitle } from '@/wording/names';
import { cm, countOf, formatLength } from '@/wording/numbers';
import { lengthOfCars, type CarId, type Track } from '@/yard/layout';
import { LEAD } from '@/yard/one-lead/places';
import { CarStrip } from './car-strip';
import { END_MARGIN, GUTTER, RING, widthOfCars } from './geometry';
import { Ladder, RAIL } from './ladder';
import { Backdrop, RowHeader } from './row-header';
import { useScene } from './scene';

interface TrackRowProps {
  track: Track;
  index: number;
  ladderContinues: boolean;
  carIds: readonly CarId[];
  chosen: readonly CarId[];
  moved: readonly CarId[];
  carried: CarId | undefined;
  /** The last move ran over this track's turnout. */
  isOnRoute: boolean;
  slides: boolean;
  // A verdict comes in two plain values, so that a row is redrawn only when its words change.
  verdictText: string | undefined;
  fits: boolean;
}

export const TrackRow = memo(function TrackRow(props: TrackRowProps): ReactElement {
  const { track, index, carIds } = props;
  // Choosing a cut changes every row's verdict. They follow a frame later, so the cut shows at once.
  const verdictText = useDeferredValue(props.verdictText);
  const fits = useDeferredValue(props.fits);
  const { layout, geometry, colors, liveryOf } = useScene();
  const used = lengthOfCars(layout, carIds);
  const free = track.length - used;
  const room = free < 0 ? `${formatLength(-free)} over` : `${formatLength(free)} free`;
  const figures = `${cm(used)} used · ${room}`;
  const title = track.id === LEAD ? track.name : formalTitle(track.name);
  const facts = [title, countOf(carIds.length, 'car'), `${cm(used)} used`, room];

  // Free length is drawn short where it would run off the board, so only cars make a row scroll.
  const carsWidth = RING + widthOfCars(geometry, carIds);
  const trueWidth = carsWidth + Math.max(0, free) * geometry.pointsPerMillimetre;
  const railWidth = Math.min(
    trueWidth,
    Math.max(geometry.width - GUTTER - END_MARGIN, carsWidth + 6),
  );
  const color = fits ? colors.good : props.isOnRoute ? colors.ink : colors.rail;
  const rail = (
    <>
      <Backdrop trackId={track.id} />
      <View style={[styles.rail, { width: railWidth + RAIL }, !track.connected && styles.faint]}>
        <View style={[styles.line, { backgroundColor: color }]} />
        <View style={[styles.buffer, { backgroundColor: color }]} />
      </View>
    </>
  );

  return (
    <View style={[styles.row, { top: index * geometry.rowHeight, height: geometry.rowHeight }]}>
      <Backdrop trackId={track.id} />
      <Ladder
        isFirst={index === 0}
        isConnected={track.connected}
        continues={props.ladderContinues}
        color={color}
      />
      <RowHeader
        trackId={track.id}
        label={[...facts, ...(track.connected ? [] : ['not connected'])].join(', ')}
        name={track.name}
        figures={figures}
        verdict={verdictText === undefined ? undefined : { fits, text: verdictText }}
        livery={liveryOf(track.id)}
        left={GUTTER + RING}
      />
      <CarStrip
        trackId={track.id}
        carIds={carIds}
        chosen={props.chosen}
        moved={props.moved}
        carried={props.carried}
        slides={props.slides}
        left={GUTTER}
        beneath={rail}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  row: { position: 'absolute', left: 0, right: 0 },
  rail: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: 0,
    flexDirection: 'row',
    alignItems: 'center',
    pointerEvents: 'none',
  },
  line: { flex: 1, height: RAIL },
  buffer: { width: RAIL, height: 18, borderRadius: 1 },
  faint: { opacity: 0.4 },
});
