import { useEffect, useEffectEvent, useMemo, useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { CORNER } from '@/drawing/box';
import type { DrawnTrack } from '@/drawing/drawing';
import { paintRails, paintRoute } from '@/drawing/paint-yard';
import { drawBarePlan } from '@/drawing/track-plan/bare';
import { Icon } from '@/ui/icon';
import { RADIUS, SPACE, TOUCH, useTheme } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';
import { formalTitle } from '@/wording/names';
import { cm } from '@/wording/numbers';
import { asSeen, trackOf, type Layout, type Side, type TrackId } from '@/yard/layout';
import type { Verdict } from '../board-types';
import { PaintedAt } from '../layers';
import { placeAt } from '../place';
import { StackedText } from '../plate-text';
import { makeScene, SceneContext, useScene } from '../scene';
import { factsOf, verdictOn } from '../track-words';
import { textScaleIn } from '../use-drawing';
import { cornerToShow, useViewport } from '../use-viewport';

const DISC = 24;
const SIDES = ['left', 'right'] as const;

interface PlanPictureProps {
  /** Its cars are left out, and its lengths only written. */
  layout: Layout;
  chosen?: TrackId;
  onTapTrack(trackId: TrackId): void;
  verdictFor?: (trackId: TrackId) => Verdict | undefined;
  /** A button on each end of the chosen track. The sides are as they are stored. */
  ends?: { labelFor(side: Side): string; onPress(side: Side): void };
  /** A higher drawing pans. */
  maxHeight: number;
}

interface TrackButtonProps {
  track: DrawnTrack;
  isChosen: boolean;
  given: Verdict | undefined;
  onTap(trackId: TrackId): void;
}

function TrackButton({ track, isChosen, given, onTap }: TrackButtonProps): ReactElement {
  const { layout } = useScene();
  const { id, area, plate } = track;
  const { name, length } = trackOf(layout, id);
  const note = length > 0 ? cm(length) : 'No length';
  const said = verdictOn(layout, track, given);
  const facts = [formalTitle(name), note, ...factsOf(layout, track), said.verdict];
  return (
    <Touchable
      label={facts.filter(Boolean).join(', ')}
      selected={isChosen}
      style={[styles.over, placeAt(area)]}
      onPress={() => onTap(id)}
    >
      <View style={[styles.over, placeAt(plate, area)]}>
        <StackedText trackId={id} width={plate.width} name={name} note={note} {...said} />
      </View>
    </Touchable>
  );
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

  const [viewport] = useViewport();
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
              <PaintedAt layers={layers} box={{ ...CORNER, ...size }} />
              {drawing.tracks.map((track) => (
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
                  <Touchable
                    key={seen}
                    label={ends.labelFor(asSeen(layout, seen))}
                    style={[
                      styles.end,
                      {
                        left: chosenTrack.rail[seen] - TOUCH / 2,
                        top: chosenTrack.rail.y - TOUCH / 2,
                      },
                    ]}
                    onPress={() => ends.onPress(asSeen(layout, seen))}
                  >
                    <View style={[styles.disc, { backgroundColor: colors.signal }]}>
                      <Icon name="add" size={16} tone="onSignal" />
                    </View>
                  </Touchable>
                ))}
            </View>
          </ScrollView>
        </ScrollView>
      </View>
    </SceneContext>
  );
}

const centred = { alignItems: 'center', justifyContent: 'center' } as const;
const styles = StyleSheet.create({
  card: { overflow: 'hidden', borderRadius: RADIUS.card },
  over: { position: 'absolute' },
  end: { position: 'absolute', width: TOUCH, height: TOUCH, ...centred },
  disc: { width: DISC, height: DISC, borderRadius: DISC / 2, ...centred },
});
