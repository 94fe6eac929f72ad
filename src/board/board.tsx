import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { useWindowDimensions, View, type LayoutChangeEvent } from 'react-native';
import { centreOf, fitsIn, type Point } from '@/drawing/box';
import { makeStyles, RADIUS, SPACE, useTheme } from '@/ui/theme';
import type { CarId, TrackId } from '@/yard/layout';
import type { Step } from '@/yard/step';
import type { Job } from '@/yard/target';
import { NONE, type BoardInput, type Verdict } from './board-types';
import { DragLayer } from './drag-layer';
import { Overview } from './overview';
import { PanAndPinch } from './pan-and-pinch';
import { GesturesContext, makeScene, SceneContext } from './scene';
import { Tray } from './tray';
import { useDrawing } from './use-drawing';
import { useFollow } from './use-follow';
import { useGestures } from './use-gestures';
import { useRide } from './use-ride';
import { useTray } from './use-tray';
import { useViewport } from './use-viewport';
import { MOST_ZOOM, NATURAL, useAnchor, useZoom, ZOOM_FACTOR, zoomedBy } from './use-zoom';
import { CONTROLS_HEIGHT, ViewControls } from './view-controls';
import { YardView } from './yard-view';

const MARGIN = SPACE.xs;
/** The least that a header and a footer take. */
const BARS_HEIGHT = 250;
/** The share of the view that a button pans by. */
const PAGE = 0.7;

export interface BoardProps extends Job {
  /** The cars got here by a step that no longer fits, so no target counts as met. */
  needsReview?: boolean;
  /** Banded in yellow. */
  chosen?: readonly CarId[];
  /** The step that led here, or the one to make next. Its way is marked. */
  step?: Step;
  /** Keeps `step` in view. */
  follows?: boolean;
  verdictFor?: (trackId: TrackId) => Verdict | undefined;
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
  const styles = useStyles();
  const window = useWindowDimensions();
  // On an upright phone this first guess is good enough, and the cars are drawn once.
  const [width, setWidth] = useState(window.width - 2 * MARGIN);
  const [height, setHeight] = useState(window.height - BARS_HEIGHT);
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
  const [zoom, setZoom] = useZoom();
  const drawing = useDrawing(yard, room, zoom.zoom);
  const { sizes } = drawing;
  const scene = useMemo(
    () => makeScene(layout, targets, needsReview, sizes, theme),
    [layout, targets, needsReview, sizes, theme],
  );

  const isDocked = zoom.isOverview || zoom.zoom !== 1 || !fitsIn(drawing, room);
  const view = { width, height: room.height - (isDocked ? CONTROLS_HEIGHT : 0) };
  const viewport = useViewport();
  const ride = useRide({ drawing, state, step });
  useFollow(drawing, view, viewport, props.follows ? step : undefined, ride);
  const onResize = useAnchor(zoom.anchor, drawing, viewport);
  function panBy({ x, y }: Point, animated = false): void {
    const corner = viewport.corner();
    viewport.panTo({ x: corner.x + x, y: corner.y + y }, animated);
  }
  const { gestures, carried } = useGestures({
    input,
    map: { drawing, view, corner: viewport.corner, tray: tray && { ...tray, top: trayTop } },
    panBy,
  });
  const lifted = carried === undefined ? NONE : chosen.length > 0 ? chosen : [carried];

  const isWhole = zoom.isOverview || fitsIn(drawing, zoom.zoom === 1 ? room : view);
  function zoomBy(factor: number, from = centreOf({ x: 0, y: 0, ...view }), to = from): void {
    const shown = zoom.isOverview ? view : drawing;
    const corner = viewport.corner();
    const share = { x: (corner.x + from.x) / shown.width, y: (corner.y + from.y) / shown.height };
    setZoom(zoomedBy(zoom, factor, isWhole), { share, at: to });
  }
  const pansAcross = !isWhole && drawing.width > view.width;
  const controls = (
    <ViewControls
      pansAcross={pansAcross}
      pansDown={!isWhole && drawing.height > view.height}
      hasZoomOut={isDocked}
      onPan={({ x, y }) => panBy({ x: x * PAGE * view.width, y: y * PAGE * view.height }, true)}
      onZoomIn={zoom.zoom < MOST_ZOOM ? () => zoomBy(ZOOM_FACTOR.in) : undefined}
      onZoomOut={zoom.zoom > 1 || !isWhole ? () => zoomBy(ZOOM_FACTOR.out) : undefined}
    />
  );

  return (
    <SceneContext value={scene}>
      <GesturesContext value={input ? gestures : null}>
        <View role="group" aria-label="Yard diagram" style={styles.board} onLayout={onLayout}>
          <View style={styles.card}>
            <PanAndPinch
              viewport={viewport}
              zoom={zoom}
              pansAcross={pansAcross}
              isFocusable={!input}
              onPinch={zoomBy}
              onResize={onResize}
              below={
                <>
                  {!isDocked &&
                    (props.children || drawing.height + CONTROLS_HEIGHT <= view.height) &&
                    controls}
                  {props.children && !zoom.isOverview ? (
                    <View style={styles.below}>{props.children}</View>
                  ) : null}
                </>
              }
            >
              {zoom.isOverview ? (
                <Overview
                  yard={yard}
                  view={view}
                  step={step}
                  onTap={(share, at) => setZoom(NATURAL, { share, at })}
                />
              ) : (
                <YardView
                  yard={yard}
                  drawing={drawing}
                  view={view}
                  viewport={viewport}
                  step={step}
                  ride={ride}
                  chosen={chosen}
                  carried={carried}
                  lifted={lifted}
                  verdictFor={props.verdictFor}
                />
              )}
            </PanAndPinch>
            {isDocked && <View style={styles.dock}>{controls}</View>}
          </View>
          {tray && <Tray {...tray} chosen={chosen} lifted={lifted} />}
          {carried !== undefined && (
            <DragLayer marks={gestures.marks} carIds={lifted} showsGap={tray !== undefined} />
          )}
        </View>
      </GesturesContext>
    </SceneContext>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  board: { flex: 1, marginHorizontal: MARGIN, marginBottom: MARGIN, gap: MARGIN },
  card: { flex: 1, overflow: 'hidden', borderRadius: RADIUS.card, backgroundColor: colors.surface },
  dock: { marginTop: -1, borderTopWidth: 1, borderColor: colors.line },
  below: { gap: SPACE.s, borderTopWidth: 1, borderColor: colors.line },
}));
