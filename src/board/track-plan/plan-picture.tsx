import { useEffect, useEffectEvent, useMemo, useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { CORNER, grown, overlap, within } from '@/drawing/box';
import type { DrawnTrack } from '@/drawing/drawing';
import { paintRails, paintRoute } from '@/drawing/paint-yard';
import { drawBarePlan } from '@/drawing/track-plan/bare';
import { RADIUS, SPACE, useTheme } from '@/ui/theme';
import type { Layout, TrackId } from '@/yard/layout';
import type { Verdict } from '../board-types';
import { PaintedAt } from '../layers';
import { makeScene, SceneContext } from '../scene';
import { textScaleIn } from '../use-drawing';
import { cornerToShow, STRIDE, useViewport } from '../use-viewport';
import { EndButton, TrackButton, type Ends } from './plan-buttons';

/** Only what is this near to the view is drawn, since all of it is drawn again as a name is typed. */
const NEAR = 3 * STRIDE;
const SIDES = ['left', 'right'] as const;

interface PlanPictureProps {
  /** Its cars are left out, and its lengths only written. */
  layout: Layout;
  chosen?: TrackId;
  onTapTrack(trackId: TrackId): void;
  verdictFor?: (trackId: TrackId) => Verdict | undefined;
  /** A button on each end of the chosen track. */
  ends?: Ends;
  /** A higher drawing pans. */
  maxHeight: number;
}

/** A track plan as it is being built. It is as high as it needs, and keeps the chosen track in view. */
export function PlanPicture(props: PlanPictureProps): ReactElement {
  const { layout, chosen, onTapTrack, verdictFor, ends, maxHeight } = props;
  const theme = useTheme();
  const { colors } = theme;
  const [width, setWidth] = useState(useWindowDimensions().width - 2 * SPACE.m);
  const text = textScaleIn(width, theme.textScale);
  const drawing = useMemo(() => drawBarePlan(layout, width, text), [layout, width, text]);
  const scene = useMemo(
    () => makeScene(layout, [], drawing.sizes, theme),
    [layout, drawing, theme],
  );
  const height = Math.min(maxHeight, drawing.height);
  const chosenTrack = drawing.tracks.find(({ id }) => id === chosen);

  const [viewport, corner] = useViewport();
  const { across, down, onScrollAcross, onScrollDown } = viewport;
  function showChosen(): void {
    if (!chosenTrack) return;
    viewport.panTo(cornerToShow(chosenTrack.area, { width, height }, viewport.corner()), true);
  }
  const onChosenMoved = useEffectEvent(showChosen);
  useEffect(() => onChosenMoved(), [chosenTrack?.area.x, chosenTrack?.area.y, height]);

  const alone = (tracks: readonly DrawnTrack[]) => tracks.map(({ id }) => ({ tracks: [id] }));
  const layers = [
    paintRails(drawing, colors.rail),
    paintRoute(
      drawing,
      colors.good,
      alone(drawing.tracks.filter(({ id }) => verdictFor?.(id)?.fits)),
    ),
    paintRoute(drawing, colors.signal, alone(chosenTrack ? [chosenTrack] : [])),
  ];
  const size = { width: drawing.width, height: drawing.height };
  const near = within(grown({ ...corner, width, height }, NEAR), { ...CORNER, ...size });
  const shown = drawing.tracks.filter(
    (track) => track === chosenTrack || overlap(track.area, near),
  );
  const scrolling = {
    scrollEventThrottle: 16,
    keyboardShouldPersistTaps: 'handled',
    onContentSizeChange: showChosen,
  } as const;
  return (
    <SceneContext value={scene}>
      <View
        role="group"
        aria-label="Track plan"
        style={[styles.card, { height, backgroundColor: colors.surface }]}
        onLayout={({ nativeEvent }) => setWidth(Math.floor(nativeEvent.layout.width) || width)}
      >
        <ScrollView ref={down} nestedScrollEnabled onScroll={onScrollDown} {...scrolling}>
          <ScrollView
            ref={across}
            horizontal
            bounces={false}
            onScroll={onScrollAcross}
            {...scrolling}
          >
            <View style={size}>
              <PaintedAt layers={layers} box={near} />
              {shown.map((track) => (
                <TrackButton
                  key={track.id}
                  track={track}
                  isChosen={track === chosenTrack}
                  given={verdictFor?.(track.id)}
                  onTap={onTapTrack}
                />
              ))}
              {chosenTrack &&
                ends &&
                SIDES.map((seen) => (
                  <EndButton key={seen} rail={chosenTrack.rail} seen={seen} ends={ends} />
                ))}
            </View>
          </ScrollView>
        </ScrollView>
      </View>
    </SceneContext>
  );
}

const styles = StyleSheet.create({ card: { overflow: 'hidden', borderRadius: RADIUS.card } });
