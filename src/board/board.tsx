import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View, type LayoutChangeEvent } from 'react-native';
import { fitsIn } from '@/drawing/box';
import { SPACE, useTheme } from '@/ui/theme';
import type { CarId, TrackId } from '@/yard/layout';
import type { Replay } from '@/yard/replay';
import type { Step } from '@/yard/step';
import type { Job } from '@/yard/target';
import { NONE, type BoardInput, type Verdict, type Ways } from './board-types';
import { DragLayer } from './drag-layer';
import { Frame, PictureContext } from './frame';
import { Overview } from './overview';
import { GesturesContext, makeScene, SceneContext } from './scene';
import { Tray } from './tray';
import { useDrawing } from './use-drawing';
import { useFollow } from './use-follow';
import { useGestures } from './use-gestures';
import { useRide } from './use-ride';
import { useTray } from './use-tray';
import { useViewport } from './use-viewport';
import { NATURAL, zoomTo } from './use-zoom';
import { CONTROLS_HEIGHT } from './view-controls';
import { YardView } from './yard-view';

const MARGIN = SPACE.xs;
/** The least that a header and a footer take. */
const BARS_HEIGHT = 250;

export interface BoardProps extends Job {
  /** The cars got here by a step that no longer fits, so no target counts as met. */
  needsReview?: boolean;
  /** Banded in yellow. */
  chosen?: readonly CarId[];
  /** The step that led here, or the one to make next. Its way is marked. */
  step?: Step;
  /** All the steps that may be shown, so that one scale serves them all. */
  replay?: Replay;
  /** Keeps `step` in view. */
  follows?: boolean;
  verdictFor?: (trackId: TrackId) => Verdict | undefined;
  /** The cars that will stay behind. */
  faded?: readonly CarId[];
  /** Coloured as open. */
  ways?: Ways;
  /** For setting up: the cars that are not in the yard. */
  tray?: readonly CarId[];
  /** Without it, the board is only for looking at. */
  input?: BoardInput;
  /** Cards that scroll with the tracks, below them. */
  children?: ReactNode;
}

/** The yard diagram. It fills its parent, and does its own panning and zooming. */
export function Board(props: BoardProps): ReactElement {
  const { layout, rules, state, targets, needsReview = false, chosen = NONE, step, input } = props;
  const theme = useTheme();

  const window = useWindowDimensions();
  // On an upright phone this first guess is good enough, and the cars are drawn once.
  const [width, setWidth] = useState(window.width - 2 * MARGIN);
  const [guess] = useState(window.height - BARS_HEIGHT);
  const [measured, setHeight] = useState<number>();
  const height = measured ?? guess;
  function onLayout({ nativeEvent: { layout: size } }: LayoutChangeEvent): void {
    // A screen that is hidden behind another reports no size.
    if (size.width === 0) return;
    setWidth(Math.floor(size.width));
    setHeight(Math.floor(size.height));
  }

  const yard = useMemo(() => ({ layout, rules, state }), [layout, rules, state]);
  const tray = useTray(layout, props.tray, { width, height });
  const trayTop = height - (tray?.zone.area.height ?? 0);
  const room = { width, height: tray ? trayTop - MARGIN : height };
  const [zoom, setZoom] = useState(NATURAL);
  const drawing = useDrawing(yard, room, zoom.zoom, {
    isTouched: input !== undefined,
    replay: props.replay,
  });
  const { sizes } = drawing;
  const scene = useMemo(
    () => makeScene(layout, targets, sizes, theme),
    [layout, targets, sizes, theme],
  );

  const isDocked = zoom.isOverview || zoom.zoom !== 1 || !fitsIn(drawing, room);
  const view = { width, height: room.height - (isDocked ? CONTROLS_HEIGHT : 0) };
  const [viewport, roughCorner] = useViewport();
  const ride = useRide({ drawing, state, step });
  useFollow(
    drawing,
    view,
    viewport,
    props.follows ? step : undefined,
    ride,
    measured !== undefined,
  );
  const { gestures, carried } = useGestures({
    input,
    map: { drawing, view, corner: viewport.corner, tray: tray && { ...tray, top: trayTop } },
    panTo: viewport.panTo,
  });
  const lifted = carried === undefined ? NONE : chosen.length > 0 ? chosen : [carried];

  const { width: pictureWidth, height: pictureHeight } = zoom.isOverview ? view : drawing;
  const picture = zoom.isOverview ? (
    <Overview
      yard={yard}
      hasColumns={drawing.hasColumns}
      view={view}
      step={step}
      chosen={chosen}
      onTap={(position) => setZoom(zoomTo(drawing, view, position))}
    />
  ) : (
    <YardView
      yard={yard}
      targets={needsReview ? [] : targets}
      drawing={drawing}
      view={{ ...view, ...roughCorner }}
      scrollX={viewport.scrollX}
      step={step}
      ride={ride}
      chosen={chosen}
      carried={carried}
      lifted={lifted}
      faded={props.faded ?? NONE}
      ways={props.ways}
      verdictFor={props.verdictFor}
    />
  );

  return (
    <SceneContext value={scene}>
      <GesturesContext value={input ? gestures : null}>
        <PictureContext value={picture}>
          <View role="group" aria-label="Yard diagram" style={styles.board} onLayout={onLayout}>
            <Frame
              viewport={viewport}
              viewWidth={view.width}
              viewHeight={view.height}
              width={pictureWidth}
              height={pictureHeight}
              zoom={zoom}
              onZoom={setZoom}
              isDocked={isDocked}
              isFocusable={!input}
            >
              {props.children}
            </Frame>
            {tray && <Tray {...tray} chosen={chosen} lifted={lifted} />}
            {carried !== undefined && (
              <DragLayer marks={gestures.marks} carIds={lifted} showsGap={tray !== undefined} />
            )}
          </View>
        </PictureContext>
      </GesturesContext>
    </SceneContext>
  );
}

const styles = StyleSheet.create({
  board: { flex: 1, marginHorizontal: MARGIN, marginBottom: MARGIN, gap: MARGIN },
});
