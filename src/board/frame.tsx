import { createContext, memo, use, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { CORNER, type Point } from '@/drawing/box';
import { makeStyles, RADIUS, SPACE } from '@/ui/theme';
import { PanAndPinch } from './pan-and-pinch';
import type { Viewport } from './use-viewport';
import { MOST_ZOOM, useAnchor, ZOOM_FACTOR, zoomedBy, type Anchor, type Zoom } from './use-zoom';
import { CONTROLS_HEIGHT, ViewControls } from './view-controls';

/** The share of the view that a button pans by. */
const PAGE = 0.7;

/** What the frame shows comes by context, so that a move does not redraw the frame too. */
export const PictureContext = createContext<ReactNode>(null);
const Picture = (): ReactNode => use(PictureContext);

interface FrameProps {
  viewport: Viewport;
  viewWidth: number;
  viewHeight: number;
  /** The picture's size. */
  width: number;
  height: number;
  zoom: Zoom;
  onZoom(zoom: Zoom): void;
  /** The controls have a bar of their own under the view. */
  isDocked: boolean;
  isFocusable: boolean;
  /** Cards that scroll with the picture, below it. */
  children: ReactNode;
}

/** The card round the yard, with all that pans and zooms it. */
export const Frame = memo(function Frame(props: FrameProps): ReactElement {
  const { viewport, viewWidth, viewHeight, width, height, zoom, onZoom, isDocked } = props;
  const styles = useStyles();
  const onResize = useAnchor(zoom, { width, height }, viewport);
  const [pansAcross, pansDown] = [width > viewWidth, height > viewHeight];
  const isWhole = !pansAcross && !pansDown;

  function anchorOf(from: Point, at: Point): Anchor {
    const corner = viewport.corner();
    return { share: { x: (corner.x + from.x) / width, y: (corner.y + from.y) / height }, at };
  }

  // The overview's rails are drawn at another scale, so only how far down it was pinched tells.
  function pinch(factor: number, from: Point, to: Point): void {
    const anchor = anchorOf(zoom.isOverview ? { ...from, x: 0 } : from, to);
    onZoom({ ...zoomedBy(zoom, factor, isWhole), anchor });
  }

  // Buttons hold the view's corner still, so that out and in again is where it began.
  function zoomBy(factor: number): void {
    const anchor = zoom.isOverview ? zoom.anchor : anchorOf(CORNER, CORNER);
    onZoom({ ...zoomedBy(zoom, factor, isWhole), anchor });
  }

  function pan({ x, y }: Point): void {
    const from = viewport.corner();
    viewport.panTo({ x: from.x + x * PAGE * viewWidth, y: from.y + y * PAGE * viewHeight }, true);
  }

  const controls = (
    <ViewControls
      pansAcross={pansAcross}
      pansDown={pansDown}
      hasZoomOut={isDocked}
      onPan={pan}
      onZoomIn={zoom.zoom < MOST_ZOOM ? () => zoomBy(ZOOM_FACTOR.in) : undefined}
      onZoomOut={zoom.zoom > 1 || !isWhole ? () => zoomBy(ZOOM_FACTOR.out) : undefined}
    />
  );
  const cards = !zoom.isOverview && props.children;
  // A bar that would be cut in half goes after the cards instead.
  const hasRoomBelow = height + CONTROLS_HEIGHT <= viewHeight;
  return (
    <View style={styles.card}>
      <PanAndPinch
        viewport={viewport}
        zoom={zoom}
        pansAcross={pansAcross}
        isFocusable={props.isFocusable}
        onPinch={pinch}
        onResize={onResize}
        below={
          <>
            {!isDocked && hasRoomBelow && controls}
            {cards ? <View style={styles.cards}>{cards}</View> : null}
            {!isDocked && !hasRoomBelow && cards ? controls : null}
          </>
        }
      >
        <Picture />
      </PanAndPinch>
      {isDocked && <View style={styles.dock}>{controls}</View>}
    </View>
  );
});

const useStyles = makeStyles(({ colors }) => ({
  card: { flex: 1, overflow: 'hidden', borderRadius: RADIUS.card, backgroundColor: colors.surface },
  dock: { marginTop: -1, borderTopWidth: 1, borderColor: colors.line },
  cards: { gap: SPACE.s, borderTopWidth: 1, borderColor: colors.line },
}));
